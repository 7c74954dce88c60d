import { rollups } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { createNumberAxis } from '../../components/charts/builders/axes';
import { positionAxisLabels } from '../../components/charts/geometry/labels';
import { AXIS_FONT_SIZE, getBarWidth } from '../../components/charts/geometry/layout';
import {
  createBarPath,
  createDotsPath,
  createHorizontalPath,
} from '../../components/charts/geometry/paths';
import type { Shape, ValueScale } from '../../components/charts/geometry/types';
import type { DayGroup, GroupEvidence } from '../../domain/insights/evidence';
import type { Palette } from '../../theme';

const MAX_BIN_COUNT = 20;
const BASELINE_Y = 36;
const MEAN_DOT_RADIUS = 5;
export const HISTOGRAM_HEIGHT = BASELINE_Y + MEAN_DOT_RADIUS + 2;
export const HISTOGRAM_AXIS_HEIGHT = AXIS_FONT_SIZE + 4;

/** Histograms of both groups on one axis, each with a dot at its mean. */
export function createHistogramLayout(
  { withEvent, withoutEvent }: GroupEvidence,
  scale: ValueScale,
  width: number,
  palette: Palette,
) {
  const values = [...withEvent.values, ...withoutEvent.values];
  const axis = createNumberAxis(values, scale);
  const { start, end } = axis.domain;
  const minBinWidth = (end - start) / MAX_BIN_COUNT;
  const binWidth = values.every(Number.isInteger) ? Math.ceil(minBinWidth) : minBinWidth;
  const getBinCenter = (value: number) => start + Math.round((value - start) / binWidth) * binWidth;
  const domain = [start - binWidth / 2, getBinCenter(end) + binWidth / 2];
  const getX = scaleLinear(domain, [0, width]);
  const barWidth = getBarWidth(getX(start + binWidth) - getX(start), 1);

  function listGroupShapes(group: DayGroup, color: string): Shape[] {
    const bins = rollups(group.values, binValues => binValues.length, getBinCenter);
    const getY = scaleLinear([0, Math.max(...bins.map(([, count]) => count))], [BASELINE_Y, 0]);
    const bars = bins.map(([center, count]) =>
      createBarPath({ x: getX(center), y: getY(count), baseY: BASELINE_Y, barWidth }),
    );
    const baseline = createHorizontalPath(0, width, BASELINE_Y);
    const meanDot = createDotsPath([{ x: getX(group.mean), y: BASELINE_Y }], MEAN_DOT_RADIUS + 1);
    return [
      { kind: 'path', d: baseline, stroke: palette.hairline, strokeWidth: 1 },
      { kind: 'path', d: bars.join(''), fill: color, opacity: 0.8 },
      { kind: 'path', d: meanDot, fill: palette.textStrong, stroke: palette.card, strokeWidth: 2 },
    ];
  }

  const axisShapes = positionAxisLabels(axis, getX, width, AXIS_FONT_SIZE).map(
    ({ label, x }): Shape => ({
      kind: 'text',
      text: label,
      x,
      y: AXIS_FONT_SIZE,
      textAnchor: 'middle',
      fontSize: AXIS_FONT_SIZE,
      fill: palette.textQuiet,
    }),
  );
  return { listGroupShapes, axisShapes };
}
