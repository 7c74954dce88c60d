import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { SHADE_LEVELS } from '../../domain/shading';
import { DARK_PALETTE, LIGHT_PALETTE } from '../palettes';
import { getShadeColors } from '../shades';

test('text reaches a contrast of 4.5 on every shade of any colour', () => {
  fc.assert(
    fc.property(
      fc.nat(0xffffff).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`),
      fc.constantFrom(...SHADE_LEVELS, 'no', 'empty'),
      fc.constantFrom(DARK_PALETTE, LIGHT_PALETTE),
      (color, shade, palette) => {
        const { fill, text } = getShadeColors(color, shade, palette);
        expect(tinycolor.readability(fill, text)).toBeGreaterThanOrEqual(4.5);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
