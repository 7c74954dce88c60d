import { getReadableColor } from '../../../theme/contrast';
import type { Palette } from '../../../theme/palettes';
import { estimateTextWidth, truncateToWidth } from './labels';
import type { ChartLayout, PlottedAxis } from './layout';
import { listMarkShapes } from './markShapes';
import { createHorizontalPath } from './paths';
import type { Shape, TextShape } from './types';
import { AXIS_LABEL_GAP } from './valueAxes';

// From the vertical centre of a digit to its baseline.
const BASELINE_OFFSET_EMS = 0.35;

function listGridShapes(axis: PlottedAxis, { plotArea }: ChartLayout, palette: Palette): Shape[] {
  const createGridPath = (value: number) =>
    createHorizontalPath(plotArea.left, plotArea.right, axis.getY(value));
  const values = axis.ticks.map(tick => tick.value);
  const shapes: Shape[] = [
    {
      kind: 'path',
      d: values.map(createGridPath).join(''),
      stroke: palette.hairline,
      strokeWidth: 1,
    },
  ];
  if (values.indexOf(0) > 0) {
    shapes.push({
      kind: 'path',
      d: createGridPath(0),
      stroke: palette.textQuiet,
      strokeWidth: 1,
      opacity: 0.6,
    });
  }
  return shapes;
}

/** "Sleep (h)". The names are truncated before the unit is. */
function getAxisTitle(
  { series, scale }: PlottedAxis,
  { arrangement, width, fontSize }: ChartLayout,
): string {
  const maxWidth = arrangement === 'dual' ? width / 2 - AXIS_LABEL_GAP : width;
  const suffix = scale.unit ? ` (${truncateToWidth(scale.unit, maxWidth / 2, fontSize)})` : '';
  const names = series.map(({ name }) => name).join(', ');
  return truncateToWidth(names, maxWidth - estimateTextWidth(suffix, fontSize), fontSize) + suffix;
}

function listAxisLabels(axis: PlottedAxis, layout: ChartLayout, palette: Palette): TextShape[] {
  const { plotArea, fontSize } = layout;
  const isLeft = axis.side === 'left';
  const labels = axis.ticks.map(({ value, label }): TextShape => ({
    kind: 'text',
    text: label,
    x: isLeft ? plotArea.left - AXIS_LABEL_GAP : plotArea.right + AXIS_LABEL_GAP,
    y: axis.getY(value) + fontSize * BASELINE_OFFSET_EMS,
    textAnchor: isLeft ? 'end' : 'start',
    fontSize,
    fill: palette.textQuiet,
  }));
  if (layout.arrangement !== 'shared') {
    const onlySeries = axis.series.length === 1 ? axis.series[0] : undefined;
    labels.push({
      kind: 'text',
      text: getAxisTitle(axis, layout),
      x: isLeft ? 0 : layout.width,
      y: axis.top - fontSize * 1.2,
      textAnchor: isLeft ? 'start' : 'end',
      fontSize,
      fill: onlySeries ? getReadableColor(onlySeries.color, palette) : palette.textNormal,
    });
  }
  return labels;
}

/** The whole drawing of a chart: grid, marks and labels. */
export function listChartShapes(layout: ChartLayout, palette: Palette): Shape[] {
  const { axes, plotArea, fontSize } = layout;
  const xLabels = layout.xLabels.map(({ label, x }): TextShape => ({
    kind: 'text',
    text: label,
    x,
    y: plotArea.bottom + fontSize * 1.65,
    textAnchor: 'middle',
    fontSize,
    fill: palette.textQuiet,
  }));
  return [
    ...axes
      .filter(axis => axis.side === 'left')
      .flatMap(axis => listGridShapes(axis, layout, palette)),
    ...listMarkShapes(layout, palette),
    ...axes.flatMap(axis => listAxisLabels(axis, layout, palette)),
    ...xLabels,
  ];
}
