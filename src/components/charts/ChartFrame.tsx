import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../context/layout';
import { SPACE } from '../../theme';
import type { LegendPosition } from '../../types';
import { AppText } from '../AppText';
import { IconBadge } from '../icons/IconBadge';
import type { IconName } from '../icons/iconPaths';
import type { LegendItem } from './builders/descriptions';
import { ChartLegend } from './ChartLegend';

const SIDE_POSITIONS: LegendPosition[] = ['left', 'right'];

interface ChartFrameProps {
  legendItems: readonly LegendItem[];
  legendPosition: LegendPosition;
  /** The share of the width that a legend at the left or right takes. */
  sideLegendWidth: `${number}%`;
  /** Replaces `children` when the chart has nothing to draw. */
  emptyState: { icon: IconName; minHeight: number; message?: string } | null;
  children: ReactNode;
}

/** Positions the legend around a drawing, or around the empty state that replaces it. */
export function ChartFrame({
  legendItems,
  legendPosition,
  sideLegendWidth,
  emptyState,
  children,
}: ChartFrameProps) {
  const { t } = useTranslation();
  const position =
    useHasLargeText() && SIDE_POSITIONS.includes(legendPosition) ? 'bottom' : legendPosition;
  const isSideLegend = SIDE_POSITIONS.includes(position);
  return (
    <View style={[styles.frame, styles[position]]}>
      <View style={isSideLegend && styles.fill}>
        {emptyState ? (
          <View key="empty" style={[styles.empty, { minHeight: emptyState.minHeight }]}>
            <IconBadge name={emptyState.icon} size={48} tone="quiet" />
            <AppText tone="quiet" isCentered>
              {emptyState.message ?? t('chart.empty')}
            </AppText>
          </View>
        ) : (
          children
        )}
      </View>
      {position !== 'hidden' && legendItems.length > 0 && (
        <View style={isSideLegend && [styles.sideLegend, { width: sideLegendWidth }]}>
          <ChartLegend items={legendItems} isVertical={isSideLegend} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { rowGap: SPACE.sm, columnGap: SPACE.md },
  top: { flexDirection: 'column-reverse' },
  bottom: { flexDirection: 'column' },
  hidden: { flexDirection: 'column' },
  left: { flexDirection: 'row-reverse', alignItems: 'center' },
  right: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  sideLegend: { minWidth: 88, maxWidth: 240 },
  empty: { alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
