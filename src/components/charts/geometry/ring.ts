import { arc, pie } from 'd3-shape';
import { getModulo } from '../../../domain/time';
import { getReadableColor } from '../../../theme/contrast';
import type { Palette } from '../../../theme/palettes';
import type { PathShape, Position, RingSlice } from './types';

export const RING_HOLE_RATIO = 0.62;
const PAD_ANGLE = 0.035;
const SELECTION_GROWTH = 4;

function listAngles(slices: readonly RingSlice[]) {
  return pie().sortValues(null)(slices.map(slice => slice.count));
}

/** Clockwise from the top, centred on the origin: the view box starts at `-diameter / 2`. */
export function listRingShapes(
  slices: readonly RingSlice[],
  diameter: number,
  palette: Palette,
  selectedIndex: number | null = null,
): PathShape[] {
  const radius = diameter / 2;
  const paths = listAngles(slices).map(({ startAngle, endAngle }, index) =>
    arc().cornerRadius(3)({
      startAngle,
      endAngle,
      // A thin slice keeps at least half of its angle.
      padAngle: Math.min(PAD_ANGLE, (endAngle - startAngle) / 4),
      innerRadius: radius * RING_HOLE_RATIO,
      outerRadius: index === selectedIndex ? radius : radius - SELECTION_GROWTH,
    }),
  );
  return slices.map(({ color, opacity }, index) => ({
    kind: 'path',
    d: paths[index] ?? '',
    fill: getReadableColor(color, palette),
    opacity,
  }));
}

/** The slice in the direction of `position` from the ring's centre. */
export function findSliceIndex(slices: readonly RingSlice[], { x, y }: Position): number {
  const angle = getModulo(Math.atan2(x, -y), 2 * Math.PI);
  return listAngles(slices).findLastIndex(({ startAngle }) => startAngle <= angle);
}
