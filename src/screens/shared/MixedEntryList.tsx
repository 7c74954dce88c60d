import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { Divider } from '../../components/ListRow';
import { useCatalog } from '../../context/catalog';
import { createThemedStyles } from '../../context/theme';
import { RADIUS, SPACE } from '../../theme';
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
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <EntryRow {...rowProps} />
    </View>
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
  const styles = useStyles();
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

const useStyles = createThemedStyles(palette => ({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
