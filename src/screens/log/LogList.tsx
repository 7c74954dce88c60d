import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DayLog } from '../../actions/dayLog';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog, useParameter } from '../../context/catalog';
import { useLayout } from '../../context/layout';
import { groupIntoSections } from '../../domain/logFilter';
import { SPACE } from '../../theme';
import type { DayNumber, Group, Parameter } from '../../types';
import { useQuickLog } from '../shared/useQuickLog';
import { DayEntriesSheet } from './DayEntriesSheet';
import { LogRow } from './LogRow';
import { LogSectionHeader } from './LogSectionHeader';

const MIN_COLUMN_WIDTH = 410;
const MAX_COLUMN_COUNT = 3;
const MIN_INLINE_CONTROL_WIDTH = 350;
/** Lets the last row scroll clear of the toast. */
const BOTTOM_PADDING = 80;

type LogItem =
  | { kind: 'header'; key: string; group: Group | null }
  | { kind: 'row'; key: string; parameter: Parameter };

function listLogItems(parameters: readonly Parameter[], groups: readonly Group[]): LogItem[] {
  const sections = groupIntoSections(parameters, groups);
  const hasHeaders = sections.some(({ group }) => group !== null);
  return sections.flatMap(({ group, parameters: members }): LogItem[] => {
    const rows = members.map(parameter => ({ kind: 'row' as const, key: parameter.id, parameter }));
    return hasHeaders ? [{ kind: 'header', key: `group:${group?.id}`, group }, ...rows] : rows;
  });
}

const getItemKey = (item: LogItem) => item.key;
const getItemType = (item: LogItem) => (item.kind === 'row' ? item.parameter.type : item.kind);

function setItemSpan(
  layout: { span?: number },
  item: LogItem,
  _index: number,
  columnCount: number,
) {
  layout.span = item.kind === 'header' ? columnCount : 1;
}

interface LogListProps {
  parameters: readonly Parameter[];
  day: DayNumber;
  dayLog: DayLog;
}

export function LogList({ parameters, day, dayLog }: LogListProps) {
  const { groups } = useCatalog();
  const { width } = useLayout();
  const { fontScale } = useWindowDimensions();
  const logValue = useQuickLog();
  const [listedParameterId, setListedParameterId] = useState<string>();
  const listedParameter = useParameter(listedParameterId);
  const items = useMemo(() => listLogItems(parameters, groups), [groups, parameters]);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));

  function renderItem({ item }: ListRenderItemInfo<LogItem>) {
    if (item.kind === 'header') {
      return (
        <View style={styles.headerCell}>
          <LogSectionHeader group={item.group} day={day} />
        </View>
      );
    }
    // A new parameter reaches the catalog one query before it reaches the day log.
    const log = dayLog[item.parameter.id];
    return log ? (
      <View style={styles.rowCell}>
        <LogRow
          parameter={item.parameter}
          log={log}
          day={day}
          isNarrow={width / columnCount / fontScale < MIN_INLINE_CONTROL_WIDTH}
          onLog={logValue}
          onShowEntries={setListedParameterId}
        />
      </View>
    ) : null;
  }

  return (
    <>
      <FlashList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        overrideItemLayout={setItemSpan}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {listedParameter && (
        <SheetPortal>
          <DayEntriesSheet
            parameter={listedParameter}
            day={day}
            entryCount={dayLog[listedParameter.id]?.summary?.count ?? 0}
            onClose={() => setListedParameterId(undefined)}
          />
        </SheetPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: BOTTOM_PADDING },
  headerCell: { justifyContent: 'center', minHeight: 36, paddingHorizontal: SPACE.xs },
  rowCell: { flexGrow: 1, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
