import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadDayEntries } from '../../actions/calendar';
import { QueryView } from '../../components/QueryView';
import { useCatalog } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import { SPACE } from '../../theme';
import type { DayNumber, Parameter } from '../../types';
import { MixedEntryList } from '../shared/MixedEntryList';
import { useRowLimit } from '../shared/useRowLimit';
import { DayHeader } from './DayHeader';
import { EmptyDay } from './EmptyDay';

interface DayEntriesProps {
  selectedDay: DayNumber;
  parameters: readonly Parameter[];
  /** Scrolls with the list, above its title. */
  header: ReactNode;
  onGoToToday(): void;
}

export function DayEntries({ selectedDay, parameters, header, onGoToToday }: DayEntriesProps) {
  const { today } = useCatalog();
  const { rowLimit, loadMoreRows } = useRowLimit(selectedDay);
  const query = useLiveQuery(
    useCallback(
      db => loadDayEntries(db, parameters, selectedDay, rowLimit),
      [parameters, rowLimit, selectedDay],
    ),
  );
  const page = query.hasFailed ? undefined : query.data;
  const day = page?.day ?? selectedDay;
  const loggableParameters = day > today ? [] : parameters.filter(({ archived }) => !archived);
  return (
    <MixedEntryList
      entries={page?.entries ?? []}
      labelledBy="parameter"
      header={
        <View style={styles.header}>
          {header}
          <DayHeader day={day} loggableParameters={loggableParameters} onGoToToday={onGoToToday} />
        </View>
      }
      emptyState={
        <QueryView query={query}>
          {() => <EmptyDay day={day} canAddEntry={loggableParameters.length > 0} />}
        </QueryView>
      }
      onEndReached={page?.hasMore ? () => loadMoreRows(page.entries.length) : undefined}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.xs } });
