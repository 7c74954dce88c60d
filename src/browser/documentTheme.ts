import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palettes';
import type { ThemePreference } from '../types';

/** Themes what the browser draws: its toolbar, the page background, scrollbars and pickers. */
export function applyDocumentTheme(theme: ThemePreference): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.querySelectorAll<HTMLMetaElement>('meta[name="theme-color"]').forEach(meta => {
    const isDark = theme === 'system' ? meta.media.includes('dark') : theme === 'dark';
    meta.content = (isDark ? DARK_PALETTE : LIGHT_PALETTE).page;
  });
}
