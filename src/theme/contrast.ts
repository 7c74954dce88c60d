import tinycolor from 'tinycolor2';
import type { Palette } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const readableColorCache = new Map<string, string>();

// `brighten` shifts all channels alike and keeps the chroma; HSL darkening makes pastels garish.
function adjustBrightness(color: string, palette: Palette): string {
  const adjusted = tinycolor(color).setAlpha(1);
  while (tinycolor.readability(adjusted, palette.control) < MIN_CONTRAST_RATIO) {
    adjusted.brighten(palette.colorScheme === 'dark' ? 2 : -2);
  }
  return adjusted.toHexString();
}

/** Lightens or darkens a user's `color` until it has text contrast on the page, cards and controls. */
export function getReadableColor(color: string, palette: Palette): string {
  const cacheKey = `${palette.colorScheme}:${color}`;
  const readableColor = readableColorCache.get(cacheKey) ?? adjustBrightness(color, palette);
  readableColorCache.set(cacheKey, readableColor);
  return readableColor;
}

export function applyOpacity(color: string, opacity: number): string {
  return tinycolor(color).setAlpha(opacity).toRgbString();
}
