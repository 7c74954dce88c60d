import { useWindowDimensions } from 'react-native';
import type { CardContent } from '../../actions/dashboard';
import { useLayout } from '../../context/layout';

const MIN_FOUR_COLUMN_WIDTH = 1000;
const MAX_NARROW_NAME_LENGTH = 22;

export const CARD_GAP = 10;

/** Two columns on a phone, three or four when wide, and fewer as the system's text grows. */
export function useColumnCount(): number {
  const { width, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const wideCount = width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  return Math.max(1, Math.round((isWide ? wideCount : 2) / Math.max(1, fontScale)));
}

/** A scale of 44-point buttons and a long name each need two columns. */
export function getMinSpan({ parameter, quickValues }: CardContent): 1 | 2 {
  return quickValues?.kind === 'scale' || parameter.name.length > MAX_NARROW_NAME_LENGTH ? 2 : 1;
}
