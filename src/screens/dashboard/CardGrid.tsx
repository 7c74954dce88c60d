import { type ReactElement, useCallback, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import type { DashboardContent, StoredCardContent } from '../../actions/dashboard';
import { type GridCell, packGridRows } from '../../domain/gridRows';
import { SPACE } from '../../theme';
import { BackupNudge } from '../shared/BackupNudge';
import { useQuickLog } from '../shared/useQuickLog';
import { CARD_GAP, getMinSpan, useColumnCount } from './cardLayout';
import { ParameterCard } from './ParameterCard';
import { TodayHero } from './TodayHero';

const INITIAL_ROW_COUNT = 6;
const RENDERED_VIEWPORT_COUNT = 5;
/** Lets the last row scroll clear of a toast. */
const BOTTOM_PADDING = 88;

type CardRow = GridCell<StoredCardContent>[];

function getRowKey(row: CardRow): string {
  return row.map(({ item }) => item.id).join();
}

interface CardGridProps {
  content: DashboardContent;
  emptyState: ReactElement;
  onLoadMore(): void;
}

export function CardGrid({ content, emptyState, onLoadMore }: CardGridProps) {
  const { cards, hasMoreCards, unloggedParameters, parameterCount } = content;
  const columnCount = useColumnCount();
  const quickLog = useQuickLog();
  const rows = useMemo(() => packGridRows(cards, columnCount, getMinSpan), [cards, columnCount]);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<CardRow>) => (
      <View style={styles.row}>
        {row.map(({ item: card, span }) => (
          <View key={card.id} style={[styles.cell, { width: `${(100 * span) / columnCount}%` }]}>
            <ParameterCard card={card} isWide={span > 1} onQuickLog={quickLog} />
          </View>
        ))}
      </View>
    ),
    [columnCount, quickLog],
  );

  const header = (
    <View style={styles.header}>
      <TodayHero unloggedParameters={unloggedParameters} parameterCount={parameterCount} />
    </View>
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={BackupNudge}
      ListFooterComponentStyle={styles.cell}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      contentContainerStyle={styles.content}
      onEndReached={hasMoreCards ? onLoadMore : null}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg - CARD_GAP / 2,
    paddingBottom: BOTTOM_PADDING,
  },
  header: { padding: CARD_GAP / 2, paddingTop: 0 },
  row: { flexDirection: 'row' },
  cell: { padding: CARD_GAP / 2 },
});
