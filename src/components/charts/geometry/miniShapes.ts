import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { getMidpoint, type Interval, type SeriesPoint } from '../../../domain/series';
import { getBarWidth } from './layout';
import { END_DOT_RADIUS, listLineShapes } from './markShapes';
import { createBarPath, createDotsPath } from './paths';
import type { PathShape, Shape } from './types';

const DOT_RADIUS = 2.25;
const LINE_INSET = END_DOT_RADIUS + 1;

interface MiniPlot {
  width: number;
  height: number;
  color: string;
  /** Every bucket of the range, empty ones included. */
  intervals: readonly Interval[];
  points: readonly SeriesPoint[];
}

export function listMiniLineShapes(
  { width, height, color, intervals, points }: MiniPlot,
  trend: readonly SeriesPoint[],
  { isConnected = true } = {},
): Shape[] {
  const [firstX = 0, lastX = 0] = extent(intervals, getMidpoint);
  const [min = 0, max = 0] = extent([...points, ...trend], point => Number(point.value));
  // d3 maps a domain of one value to the middle of the range.
  const getX = scaleLinear([firstX, lastX], [LINE_INSET, width - LINE_INSET]);
  const getY = scaleLinear([min, max], [height * 0.8, LINE_INSET]);
  const projectPoint = (point: SeriesPoint) => ({
    x: getX(getMidpoint(point)),
    y: getY(Number(point.value)),
  });
  if (!isConnected) {
    return [{ kind: 'path', d: createDotsPath(points.map(projectPoint), DOT_RADIUS), fill: color }];
  }
  return listLineShapes({
    points: points.map(projectPoint),
    trend: trend.map(projectPoint),
    color,
    areaBaseY: height,
  });
}

/** The bar that contains `currentPosition` is solid, and an empty bucket is a dash in `emptyColor`. */
export function listMiniBarShapes(
  { width, height, color, intervals, points }: MiniPlot,
  currentPosition: number,
  emptyColor: string,
): Shape[] {
  const [min = 0, max = 0] = extent([0, ...points.map(point => Number(point.value))]);
  const getY = scaleLinear([min, min === max ? 1 : max], [height, 2]);
  const slotWidth = width / intervals.length;
  const valuesByStart = new Map(points.map(point => [point.start, Number(point.value)]));
  const paths = { empty: '', past: '', current: '' };
  intervals.forEach(({ start, end }, index) => {
    const value = valuesByStart.get(start);
    const period = start <= currentPosition && currentPosition < end ? 'current' : 'past';
    paths[value === undefined ? 'empty' : period] += createBarPath({
      x: (index + 0.5) * slotWidth,
      y: getY(value ?? 0),
      baseY: getY(0),
      barWidth: getBarWidth(slotWidth, 1),
    });
  });
  const shapes: PathShape[] = [
    { kind: 'path', d: paths.empty, fill: emptyColor },
    { kind: 'path', d: paths.past, fill: color, opacity: 0.45 },
    { kind: 'path', d: paths.current, fill: color },
  ];
  return shapes.filter(({ d }) => d !== '');
}
