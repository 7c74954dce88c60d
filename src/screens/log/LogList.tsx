import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DayLog } from '../../actions/dayLog';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog, useParameter } from '../../context/catalog';
import { useLayout } from '../../context/layout';
import { groupIntoSections, type LogSection } from '../../domain/logFilter';
import { SPACE } from '../../theme';
import type { DayNumber, Group, Parameter } from '../../types';
import { useQuickLog } from '../shared/useQuickLog';
import { DayEntriesSheet } from './DayEntriesSheet';
import { LogRow } from './LogRow';
import { LogSectionHeader } from './LogSectionHeader';

const MIN_COLUMN_WIDTH = 410;
const MAX_COLUMN_COUNT = 3;
const MIN_INLINE_CONTROL_WIDTH = 350;
const RENDERED_VIEWPORT_COUNT = 5;
/** Lets the last row scroll clear of the toast. */
const BOTTOM_PADDING = 128;

/** One line of the list: a section header, or as many parameters as there are columns. */
type LogItem =
  | { kind: 'header'; key: string; group: Group | null }
  | { kind: 'parameters'; key: string; parameters: Parameter[] };

function listLogItems(sections: readonly LogSection[], columnCount: number): LogItem[] {
  const hasHeaders = sections.some(({ group }) => group !== null);
  return sections.flatMap(({ group, parameters: members }): LogItem[] => {
    const lines = range(0, members.length, columnCount).map((startIndex): LogItem => {
      const parameters = members.slice(startIndex, startIndex + columnCount);
      return { kind: 'parameters', key: `parameter:${parameters[0]?.id}`, parameters };
    });
    return hasHeaders ? [{ kind: 'header', key: `group:${group?.id}`, group }, ...lines] : lines;
  });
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
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
  const items = useMemo(
    () => listLogItems(groupIntoSections(parameters, groups), columnCount),
    [columnCount, groups, parameters],
  );

  function renderRow(parameter: Parameter | undefined) {
    // A new parameter reaches the catalog one query before it reaches the day log.
    const log = parameter && dayLog[parameter.id];
    return (
      parameter &&
      log && (
        <LogRow
          parameter={parameter}
          log={log}
          day={day}
          isNarrow={width / columnCount / fontScale < MIN_INLINE_CONTROL_WIDTH}
          onLog={logValue}
          onShowEntries={setListedParameterId}
        />
      )
    );
  }

  function renderItem({ item }: { item: LogItem }) {
    return item.kind === 'header' ? (
      <View style={styles.header}>
        <LogSectionHeader group={item.group} day={day} />
      </View>
    ) : (
      <View style={styles.line}>
        {range(columnCount).map(columnIndex => (
          <View key={columnIndex} style={styles.cell}>
            {renderRow(item.parameters[columnIndex])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={RENDERED_VIEWPORT_COUNT}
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
  content: { paddingHorizontal: SPACE.lg, paddingBottom: BOTTOM_PADDING },
  header: { justifyContent: 'center', minHeight: 36 },
  line: { flexDirection: 'row', gap: SPACE.sm, paddingBottom: SPACE.sm },
  cell: { flex: 1 },
});
