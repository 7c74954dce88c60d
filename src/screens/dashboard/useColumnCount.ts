import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../context/layout';

const MIN_FOUR_COLUMN_WIDTH = 1000;

export const CARD_GAP = 10;

/** Two columns on a phone, three or four when wide, and fewer as the system's text grows. */
export function useColumnCount(): number {
  const { width, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const wideCount = width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  return Math.max(1, Math.round((isWide ? wideCount : 2) / Math.max(1, fontScale)));
}
