import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { RowCardSegment } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SPACE } from '../../theme';
import type { DayRange, Entry, Parameter } from '../../types';
import { EntryRow } from '../shared/EntryRow';
import { useEntryWindow } from './useEntryWindow';

// In screen heights; the loaded pages must cover them.
const RENDER_WINDOW_SIZE = 5;
const INITIAL_ROW_COUNTS = { belowHeader: 8, fullHeight: 18 };

interface EntryCellProps {
  /** `undefined` while its page loads. */
  entry: Entry | undefined;
  parameter: Parameter;
  isFirst: boolean;
  isLast: boolean;
}

/** A row with its part of the card that surrounds the list. */
const EntryCell = memo(function EntryCardSegment({
  entry,
  parameter,
  isFirst,
  isLast,
}: EntryCellProps) {
  return (
    <RowCardSegment isFirst={isFirst} isLast={isLast}>
      {entry ? (
        <EntryRow entry={entry} parameter={parameter} labelledBy="day" />
      ) : (
        <View style={styles.placeholder} />
      )}
    </RowCardSegment>
  );
});

interface EntryListProps {
  parameter: Parameter;
  range: DayRange;
  /** Scrolls with the list, above its title. */
  header?: ReactNode;
  onAdd?(): void;
}

export function EntryList({ parameter, range, header, onAdd }: EntryListProps) {
  const { t } = useTranslation();
  const { query: entryQuery, followVisibleRows } = useEntryWindow(parameter.id, range);
  // The chart and the statistics render before the rows.
  const query = { ...entryQuery, data: useDeferredValue(entryQuery.data) };
  const { offset = 0, entries = [] } = query.data ?? {};
  const rowCount = query.hasFailed ? 0 : offset + entries.length;
  const addButton = onAdd && (
    <Button
      variant="text"
      icon="plus"
      label={t('common.add')}
      accessibilityLabel={t('detail.entries.add')}
      onPress={onAdd}
    />
  );
  const emptyCard = (
    <Card>
      <AppText tone="quiet" isCentered>
        {t('detail.entries.empty')}
      </AppText>
    </Card>
  );
  return (
    <VirtualizedList<number>
      data={query.data ?? null}
      getItemCount={() => rowCount}
      getItem={(_, index) => index}
      keyExtractor={String}
      renderItem={({ index }) => (
        <EntryCell
          entry={entries[index - offset]}
          parameter={parameter}
          isFirst={index === 0}
          isLast={index === rowCount - 1}
        />
      )}
      initialNumToRender={header ? INITIAL_ROW_COUNTS.belowHeader : INITIAL_ROW_COUNTS.fullHeight}
      windowSize={RENDER_WINDOW_SIZE}
      onViewableItemsChanged={followVisibleRows}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.title}>
            <Section title={t('detail.entries.title')} action={addButton} />
          </View>
        </>
      }
      ListEmptyComponent={<QueryView query={query}>{() => emptyCard}</QueryView>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  title: { justifyContent: 'center', minHeight: 46 },
  placeholder: { height: 56 },
});
