import { area, curveMonotoneX, line } from 'd3-shape';
import type { Position } from './types';

const MAX_BAR_RADIUS = 4;

export interface BarBounds extends Position {
  baseY: number;
  barWidth: number;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

/** A monotone curve never rises above or falls below the points that it joins. */
export function createLinePath(positions: readonly Position[]): string {
  return (
    line<Position>(
      ({ x }) => x,
      ({ y }) => y,
    ).curve(curveMonotoneX)(positions) ?? ''
  );
}

export function createPolylinePath(positions: readonly Position[]): string {
  return line()(positions.map(({ x, y }) => [x, y])) ?? '';
}

export function createAreaPath(positions: readonly Position[], baseY: number): string {
  return (
    area<Position>(
      ({ x }) => x,
      baseY,
      ({ y }) => y,
    ).curve(curveMonotoneX)(positions) ?? ''
  );
}

export function createHorizontalPath(left: number, right: number, y: number): string {
  return `M${roundCoordinate(left)},${roundCoordinate(y)}H${roundCoordinate(right)}`;
}

/** All circles in one path, which renders much faster than an element for each. */
export function createDotsPath(centers: readonly Position[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return centers
    .map(
      ({ x, y }) =>
        `M${roundCoordinate(x - radius)},${roundCoordinate(y)}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
    )
    .join('');
}

/** A bar centred on `x`. It is at least `minHeight` tall, so that a logged zero is visible. */
export function createBarPath(
  { x, y, baseY, barWidth }: BarBounds,
  { isRounded = true, minHeight = 2 } = {},
): string {
  const direction = y > baseY ? 1 : -1;
  const height = Math.max(Math.abs(y - baseY), minHeight);
  const radius = isRounded ? roundCoordinate(Math.min(MAX_BAR_RADIUS, barWidth / 2, height)) : 0;
  const corner = `a${radius},${radius} 0 0 ${direction < 0 ? 1 : 0} ${radius}`;
  return [
    `M${roundCoordinate(x - barWidth / 2)},${roundCoordinate(baseY)}`,
    `v${roundCoordinate(direction * (height - radius))}`,
    isRounded ? `${corner},${direction * radius}` : '',
    `h${roundCoordinate(barWidth - 2 * radius)}`,
    isRounded ? `${corner},${-direction * radius}` : '',
    `V${roundCoordinate(baseY)}Z`,
  ].join('');
}
