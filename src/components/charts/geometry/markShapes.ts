import { getReadableColor } from '../../../theme/contrast';
import type { Palette } from '../../../theme/palettes';
import type { ChartLayout, PlottedAxis, PlottedSeries } from './layout';
import {
  createAreaPath,
  createBarPath,
  createDotsPath,
  createHorizontalPath,
  createLinePath,
  createPolylinePath,
} from './paths';
import type { Position, Shape } from './types';
import { isBarMark } from './valueAxes';

export const END_DOT_RADIUS = 3.5;
const MIN_DOT_SPACING = 9;
const DOT_STYLES = { plain: { radius: 2.75, opacity: 1 }, underTrend: { radius: 2, opacity: 0.7 } };
const NOTE_OFFSET = 7;
const MIN_OUTLINED_BAR_WIDTH = 4;

interface LineOptions {
  points: readonly Position[];
  trend: readonly Position[];
  color: string;
  /** The bottom of the gradient below the line; `null` omits it. */
  areaBaseY: number | null;
}

/** A line that ends in a dot. With a trend, `points` become a thin line under it. */
export function listLineShapes({ points, trend, color, areaBaseY }: LineOptions): Shape[] {
  const hasTrend = trend.length > 1;
  const mainLine = hasTrend ? trend : points;
  const shapes: Shape[] = [];
  if (mainLine.length > 1 && areaBaseY !== null) {
    shapes.push({ kind: 'gradient', d: createAreaPath(mainLine, areaBaseY), color });
  }
  if (hasTrend) {
    shapes.push({
      kind: 'path',
      d: createPolylinePath(points),
      stroke: color,
      strokeWidth: 1,
      opacity: 0.5,
    });
  }
  if (mainLine.length > 1) {
    shapes.push({ kind: 'path', d: createLinePath(mainLine), stroke: color, strokeWidth: 2.25 });
  }
  if (mainLine.length > 0) {
    shapes.push({
      kind: 'path',
      d: createDotsPath(mainLine.slice(-1), END_DOT_RADIUS),
      fill: color,
    });
  }
  return shapes;
}

function listDataShapes(
  plot: PlottedSeries,
  axis: PlottedAxis,
  layout: ChartLayout,
  palette: Palette,
): Shape[] {
  const { points, trend } = plot;
  const color = getReadableColor(plot.series.color, palette);
  if (layout.mark === 'scatter') {
    const dots: Shape = { kind: 'path', d: createDotsPath(points, 3), fill: color, opacity: 0.65 };
    const d = createLinePath(trend);
    return d ? [dots, { kind: 'path', d, stroke: palette.textStrong, strokeWidth: 2 }] : [dots];
  }
  if (isBarMark(layout.mark)) {
    const d = points
      .map(point => createBarPath(point, { isRounded: layout.mark === 'bar' }))
      .join('');
    // An outline in the card's colour separates bars that touch.
    const isOutlined =
      axis.plots.length > 1 && points.every(point => point.barWidth >= MIN_OUTLINED_BAR_WIDTH);
    return [
      { kind: 'path', d, fill: color, ...(isOutlined && { stroke: palette.card, strokeWidth: 1 }) },
    ];
  }
  // A line would claim an answer for the unlogged days between two entries.
  if (plot.series.scale.kind === 'yesNo') {
    return [{ kind: 'path', d: createDotsPath(points, END_DOT_RADIUS), fill: color }];
  }
  const isAlone = axis.plots.length === 1 && layout.arrangement !== 'dual';
  const hasArea = isAlone && axis.ticks.every(({ value }) => value >= 0);
  const shapes = listLineShapes({ points, trend, color, areaBaseY: hasArea ? axis.bottom : null });
  const plotWidth = layout.plotArea.right - layout.plotArea.left;
  if (points.length * MIN_DOT_SPACING * (isAlone ? 1 : 2) <= plotWidth) {
    const { radius, opacity } = trend.length > 0 ? DOT_STYLES.underTrend : DOT_STYLES.plain;
    shapes.push({ kind: 'path', d: createDotsPath(points, radius), fill: color, opacity });
  }
  return shapes;
}

function listAnnotationShapes(plot: PlottedSeries, layout: ChartLayout, palette: Palette): Shape[] {
  const shapes: Shape[] = [];
  if (plot.targetY !== null) {
    const d = createHorizontalPath(layout.plotArea.left, layout.plotArea.right, plot.targetY);
    shapes.push({
      kind: 'path',
      d,
      stroke: palette.textNormal,
      strokeWidth: 1.25,
      strokeDasharray: '4 5',
    });
  }
  const notePositions = plot.points
    .filter(({ point }) => point.note)
    .map(({ x, y, baseY }) => ({
      x,
      y: isBarMark(layout.mark) ? Math.min(y, baseY) - NOTE_OFFSET : y,
    }));
  if (notePositions.length > 0) {
    const plotWidth = layout.plotArea.right - layout.plotArea.left;
    const radius = notePositions.length * MIN_DOT_SPACING <= plotWidth ? 3 : 1.5;
    const d = createDotsPath(notePositions, radius);
    shapes.push({
      kind: 'path',
      d,
      fill: palette.card,
      stroke: palette.textNormal,
      strokeWidth: radius / 2,
    });
  }
  return shapes;
}

/** The lines, bars or dots of all series, with target lines and note markers above them. */
export function listMarkShapes(layout: ChartLayout, palette: Palette): Shape[] {
  return [
    ...layout.axes.flatMap(axis =>
      axis.plots.flatMap(plot => listDataShapes(plot, axis, layout, palette)),
    ),
    ...layout.axes.flatMap(axis =>
      axis.plots.flatMap(plot => listAnnotationShapes(plot, layout, palette)),
    ),
  ];
}
