import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RowCardSegment } from '../../components/ListRow';
import { useCatalog } from '../../context/catalog';
import { SPACE } from '../../theme';
import type { Entry, Parameter } from '../../types';
import { EntryRow } from './EntryRow';

type RowLabel = 'parameter' | 'both';

interface CardRowProps {
  entry: Entry;
  parameter: Parameter;
  labelledBy: RowLabel;
  isFirst: boolean;
  isLast: boolean;
}

const CardRow = memo(function EntryCardRow({ isFirst, isLast, ...rowProps }: CardRowProps) {
  return (
    <RowCardSegment isFirst={isFirst} isLast={isLast}>
      <EntryRow {...rowProps} />
    </RowCardSegment>
  );
});

interface MixedEntryListProps {
  entries: readonly Entry[];
  labelledBy: RowLabel;
  header: ReactElement | null;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** A virtualized card of entries that belong to several parameters. */
export function MixedEntryList({
  entries,
  labelledBy,
  header,
  emptyState,
  onEndReached,
}: MixedEntryListProps) {
  const { parameters } = useCatalog();
  const parametersById = useMemo(
    () => new Map(parameters.map(parameter => [parameter.id, parameter])),
    [parameters],
  );

  function renderEntry({ item: entry, index }: { item: Entry; index: number }) {
    const parameter = parametersById.get(entry.parameterId);
    return parameter ? (
      <CardRow
        entry={entry}
        parameter={parameter}
        labelledBy={labelledBy}
        isFirst={index === 0}
        isLast={index === entries.length - 1}
      />
    ) : null;
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
});
