import tinycolor from 'tinycolor2';
import type { Shade, ShadeLevel } from '../domain/shading';
import { getReadableColor } from './contrast';
import type { Palette } from './palettes';

/** `soft` goes behind text; `full` keeps the small squares of a heat map apart. */
export type ShadeIntensity = 'soft' | 'full';

const MIX_PERCENTAGES: Record<ShadeIntensity, Record<ShadeLevel, number>> = {
  soft: { 1: 12, 2: 25, 3: 39, 4: 54 },
  full: { 1: 28, 2: 50, 3: 75, 4: 100 },
};

interface ShadeColors {
  fill: string;
  /** Reaches a contrast of 4.5:1 on `fill`. */
  text: string;
}

const shadeCache = new Map<string, ShadeColors>();

function mixShadeColors(color: string, percentage: number, palette: Palette): ShadeColors {
  const fill = tinycolor
    .mix(palette.card, getReadableColor(color, palette), percentage)
    .toHexString();
  const text = tinycolor.mostReadable(fill, [palette.textStrong, palette.onAction], {
    includeFallbackColors: true,
  });
  return { fill, text: text.toHexString() };
}

/** The colours of a cell on a card, for a parameter's stored `color`. */
export function getShadeColors(
  color: string,
  shade: Shade,
  palette: Palette,
  intensity: ShadeIntensity = 'soft',
): ShadeColors {
  if (shade === 'empty' || shade === 'no') {
    return { fill: palette.control, text: shade === 'no' ? palette.textNormal : palette.textQuiet };
  }
  const percentage = MIX_PERCENTAGES[intensity][shade];
  const cacheKey = `${palette.colorScheme}:${color}:${percentage}`;
  const colors = shadeCache.get(cacheKey) ?? mixShadeColors(color, percentage, palette);
  shadeCache.set(cacheKey, colors);
  return colors;
}
