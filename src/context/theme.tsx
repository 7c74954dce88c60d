import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, getReadableColor, LIGHT_PALETTE, type Palette } from '../theme';
import type { ThemePreference } from '../types';

const PaletteContext = createContext(LIGHT_PALETTE);

interface PaletteProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function PaletteProvider({ preference, children }: PaletteProviderProps) {
  const systemScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <PaletteContext value={colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** The stored colour of a parameter, group or tag, adjusted for the current theme. */
export function useReadableColor(color: string): string {
  return getReadableColor(color, usePalette());
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Palette['colorScheme'], Styles>> = {};
  return function useStyles() {
    const palette = usePalette();
    return (stylesByScheme[palette.colorScheme] ??= StyleSheet.create(defineStyles(palette)));
  };
}
