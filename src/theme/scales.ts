import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 22, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Limits text in headers, which do not scroll and would otherwise crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;
export const MOTION_DURATION_MS = 200;

/** SVG text does not inherit the system font in a browser. */
export const SVG_FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
});

export const TEXT_STYLES = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  value: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyBold: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionBold: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
