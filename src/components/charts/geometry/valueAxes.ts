import { groups, max, rollup, sum } from 'd3-array';
import { estimateTextWidth } from './labels';
import type { AxisTick, ChartSeries, ChartSpec, ValueScale } from './types';
import { listValueTicks } from './valueTicks';

export const AXIS_LABEL_GAP = 6;
const MIN_DUAL_PLOT_WIDTH = 80;
const MAX_INTERVAL_COUNTS = { shared: 5, dual: 4, lanes: 3 };
// A lower chart has only as many ticks as a lane.
const MIN_FULL_HEIGHT_EMS = 13;

export type AxisArrangement = keyof typeof MAX_INTERVAL_COUNTS;

interface ScaleGroup {
  scale: ValueScale;
  series: ChartSeries[];
}

export interface ValueAxis extends ScaleGroup {
  ticks: AxisTick[];
  /** The space that the tick labels need beside the plot. */
  width: number;
}

export function isBarMark(mark: ChartSpec['mark']): boolean {
  return mark === 'bar' || mark === 'stackedBar';
}

function listPlottedValues({ series }: ScaleGroup, mark: ChartSpec['mark']): number[] {
  const points = series.flatMap(item => [...item.points, ...(item.trend ?? [])]);
  const values =
    mark === 'stackedBar'
      ? rollup(
          points,
          stack => sum(stack, point => Number(point.value)),
          point => point.start,
        ).values()
      : points.map(point => Number(point.value));
  return [...values, ...series.flatMap(item => item.target ?? [])];
}

function createAxes(
  scaleGroups: ScaleGroup[],
  mark: ChartSpec['mark'],
  arrangement: AxisArrangement,
  maxIntervalCount: number,
) {
  const listTicks = (group: ScaleGroup, minIntervalCount = 1) =>
    listValueTicks(listPlottedValues(group, mark), group.scale.kind, {
      // Lines on two axes compare shapes, which zero would flatten.
      includesZero: isBarMark(mark) || (group.scale.isTotal && arrangement !== 'dual'),
      maxIntervalCount: Math.max(maxIntervalCount, minIntervalCount),
      minIntervalCount,
    });
  const sharedIntervalCount =
    arrangement === 'dual' ? max(scaleGroups, group => listTicks(group).length - 1) : undefined;
  return scaleGroups.map(group => ({
    ...group,
    ticks: group.scale.formatTicks(listTicks(group, sharedIntervalCount)),
  }));
}

/** One scale has one axis, two have a left and a right axis, and more have a lane each. */
export function arrangeValueAxes(
  { mark, series }: ChartSpec,
  { width, height, fontSize }: { width: number; height: number; fontSize: number },
): { arrangement: AxisArrangement; axes: ValueAxis[] } {
  const scaleGroups = groups(
    series.filter(({ points }) => points.length > 0),
    ({ scale }) => scale.key,
  ).flatMap(([, members]) => (members[0] ? { scale: members[0].scale, series: members } : []));

  function applyArrangement(arrangement: AxisArrangement) {
    const isLow = height < fontSize * MIN_FULL_HEIGHT_EMS;
    const maxIntervalCount = MAX_INTERVAL_COUNTS[isLow ? 'lanes' : arrangement];
    const axes = createAxes(scaleGroups, mark, arrangement, maxIntervalCount).map(axis => ({
      ...axis,
      width:
        AXIS_LABEL_GAP + (max(axis.ticks, ({ label }) => estimateTextWidth(label, fontSize)) ?? 0),
    }));
    return { arrangement, axes };
  }

  if (scaleGroups.length !== 2) {
    return applyArrangement(scaleGroups.length < 2 ? 'shared' : 'lanes');
  }
  const dual = applyArrangement('dual');
  const isTooNarrow = width - sum(dual.axes, axis => axis.width) < MIN_DUAL_PLOT_WIDTH;
  // Grouped bars need one baseline, which two axes have only when both start at zero.
  const hasNegativeBars = isBarMark(mark) && dual.axes.some(axis => axis.ticks[0]?.value !== 0);
  return isTooNarrow || hasNegativeBars ? applyArrangement('lanes') : dual;
}
