import { groups, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { getMidpoint, type Interval, type SeriesPoint } from '../../../domain/series';
import { positionAxisLabels, type PositionedLabel } from './labels';
import type { ChartSeries, ChartSpec, Position } from './types';
import { arrangeValueAxes, type AxisArrangement, isBarMark, type ValueAxis } from './valueAxes';

export const AXIS_FONT_SIZE = 11;
// Room for a dot or a note marker at the edge of the plot.
const PLOT_INSET = { top: 12, right: 6 };
const MIN_LANE_HEIGHT_EMS = 9;
const BAR_FILL_RATIO = 0.72;
const BAR_WIDTHS = { min: 0.75, instant: 6, max: 32 };

export interface PlottedPoint extends Position {
  point: SeriesPoint;
  series: ChartSeries;
  /** Where a bar or the area below a line starts. */
  baseY: number;
  barWidth: number;
}

export interface PlottedSeries {
  series: ChartSeries;
  points: PlottedPoint[];
  trend: Position[];
  targetY: number | null;
}

export interface PlottedAxis extends ValueAxis {
  side: 'left' | 'right';
  top: number;
  bottom: number;
  getY(value: number): number;
  plots: PlottedSeries[];
}

export interface ChartLayout {
  mark: ChartSpec['mark'];
  arrangement: AxisArrangement;
  width: number;
  height: number;
  fontSize: number;
  plotArea: { left: number; right: number; bottom: number };
  axes: PlottedAxis[];
  xLabels: PositionedLabel[];
  getX(value: number): number;
}

/** The points of all series that share one interval. */
export interface CursorStop extends Interval {
  x: number;
  points: PlottedPoint[];
}

type Projection = Pick<ChartLayout, 'getX'> & Pick<PlottedAxis, 'getY' | 'bottom'>;

export function getBarWidth(slotWidth: number, barCount: number): number {
  const width = slotWidth === 0 ? BAR_WIDTHS.instant : (slotWidth * BAR_FILL_RATIO) / barCount;
  return Math.max(BAR_WIDTHS.min, Math.min(width, BAR_WIDTHS.max));
}

/** `laneSeries` are all series of the lane, whose bars stand side by side across both axes. */
function plotSeries(
  seriesList: readonly ChartSeries[],
  laneSeries: readonly ChartSeries[],
  mark: ChartSpec['mark'],
  { getX, getY, bottom }: Projection,
): PlottedSeries[] {
  const stackTotals = new Map<number, number>();
  const barCount = mark === 'bar' ? laneSeries.length : 1;
  return seriesList.map(series => {
    const barOffset = mark === 'bar' ? laneSeries.indexOf(series) - (barCount - 1) / 2 : 0;
    const points = series.points.map(point => {
      const baseValue = stackTotals.get(point.start) ?? 0;
      const topValue = baseValue + Number(point.value);
      if (mark === 'stackedBar') {
        stackTotals.set(point.start, topValue);
      }
      const barWidth = getBarWidth(getX(point.end) - getX(point.start), barCount);
      return {
        point,
        series,
        x: getX(getMidpoint(point)) + barOffset * barWidth,
        y: getY(topValue),
        baseY: isBarMark(mark) ? getY(baseValue) : bottom,
        barWidth,
      };
    });
    const trend = (series.trend ?? []).map(point => ({
      x: getX(getMidpoint(point)),
      y: getY(Number(point.value)),
    }));
    return {
      series,
      points,
      trend,
      targetY: series.target === undefined ? null : getY(series.target),
    };
  });
}

/** Converts `spec` to pixel positions. Lanes make the result taller than `size.height`. */
export function computeChartLayout(
  spec: ChartSpec,
  size: { width: number; height: number; fontSize?: number },
): ChartLayout {
  const { width, fontSize = AXIS_FONT_SIZE } = size;
  const { arrangement, axes } = arrangeValueAxes(spec, { ...size, fontSize });
  const rightAxis = arrangement === 'dual' ? axes[1] : undefined;
  const left = Math.max(0, ...axes.filter(axis => axis !== rightAxis).map(axis => axis.width));
  const right = Math.max(left + 1, width - (rightAxis?.width ?? PLOT_INSET.right));
  const getX = scaleLinear([spec.xAxis.domain.start, spec.xAxis.domain.end], [left, right]);

  const xAxisHeight = fontSize * 2;
  const titleHeight =
    arrangement === 'shared' ? 0 : fontSize * (arrangement === 'lanes' ? 2.4 : 1.4);
  const laneCount = arrangement === 'lanes' ? axes.length : 1;
  const laneHeight = Math.max(
    (size.height - xAxisHeight) / laneCount,
    fontSize * MIN_LANE_HEIGHT_EMS,
  );

  const plottedAxes = axes.map((axis, axisIndex): PlottedAxis => {
    const laneTop = arrangement === 'lanes' ? axisIndex * laneHeight : 0;
    const top = laneTop + titleHeight + PLOT_INSET.top;
    const bottom = laneTop + laneHeight;
    const domain = [axis.ticks[0]?.value ?? 0, axis.ticks.at(-1)?.value ?? 1];
    // A target may lie outside a fixed scale, such as 0 for a rating.
    const getY = scaleLinear(domain, [bottom, top]).clamp(true);
    const laneSeries = arrangement === 'lanes' ? axis.series : axes.flatMap(({ series }) => series);
    const plots = plotSeries(axis.series, laneSeries, spec.mark, { getX, getY, bottom });
    return { ...axis, side: axis === rightAxis ? 'right' : 'left', top, bottom, getY, plots };
  });

  return {
    mark: spec.mark,
    arrangement,
    width,
    height: laneCount * laneHeight + xAxisHeight,
    fontSize,
    plotArea: { left, right, bottom: laneCount * laneHeight },
    axes: plottedAxes,
    xLabels: positionAxisLabels(spec.xAxis, getX, width, fontSize),
    getX,
  };
}

/** From left to right. */
export function listCursorStops({ axes, getX }: ChartLayout): CursorStop[] {
  const allPoints = axes.flatMap(axis => axis.plots.flatMap(plot => plot.points));
  const stops = groups(
    allPoints,
    ({ point }) => point.start,
    ({ point }) => point.end,
  ).flatMap(([start, pointsByEnd]) =>
    pointsByEnd.map(([end, points]) => ({
      start,
      end,
      points,
      x: getX(getMidpoint({ start, end })),
    })),
  );
  return sort(stops, stop => stop.x);
}
