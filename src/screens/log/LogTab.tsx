import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { loadDayLog } from '../../actions/dayLog';
import { Button, IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure, LoadingSkeleton } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';
import { useCatalog } from '../../context/catalog';
import { useLayout } from '../../context/layout';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { SqlExecutor } from '../../services/sql';
import { SPACE } from '../../theme';
import type { DayNumber } from '../../types';
import { CreateButton } from '../shared/CreateButton';
import { useOpenNewParameter } from '../shared/useOpenNewParameter';
import { DaySwitcher, PastDayBanner } from './DaySwitcher';
import { LogFilterBar } from './LogFilterBar';
import { LogList } from './LogList';
import { useLogFilter } from './useLogFilter';

const MIN_FULL_SUBTITLE_WIDTH = 360;

/** A selection expires when the day ends, so that a morning never starts on a past day. */
function useSelectedDay(today: DayNumber): [DayNumber, (day: DayNumber) => void] {
  const [selection, setSelection] = useState({ day: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.day : today,
    day => setSelection({ day, selectedOn: today }),
  ];
}

export function LogTab() {
  const { t } = useTranslation();
  const { activeParameters, today } = useCatalog();
  const openNewParameter = useOpenNewParameter();
  const filterState = useLogFilter();
  const { parameters } = filterState;
  const [day, selectDay] = useSelectedDay(today);
  const {
    data: dayLog,
    hasFailed,
    retry,
  } = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => loadDayLog(db, activeParameters, day),
      [activeParameters, day],
    ),
  );
  const isNarrow = useLayout().width < MIN_FULL_SUBTITLE_WIDTH;
  const hasParameters = activeParameters.length > 0;
  const isListReady = dayLog && !hasFailed && filterState.isLoaded && parameters.length > 0;
  const progress = {
    loggedCount: parameters.filter(({ id }) => dayLog?.[id]?.summary).length,
    totalCount: parameters.length,
  };

  // A filter would hide the new parameter.
  function clearFilterAndCreate(): void {
    filterState.clearFilter();
    openNewParameter();
  }

  function renderPlaceholder() {
    if (parameters.length > 0) {
      return hasFailed ? <LoadFailure onRetry={retry} /> : <LoadingSkeleton />;
    }
    const state = hasParameters ? 'noMatch' : 'empty';
    return (
      <EmptyState
        icon={hasParameters ? 'search' : 'plusCircle'}
        title={t(`log.${state}.title`)}
        message={t(`log.${state}.message`)}
      >
        {hasParameters ? (
          <Button label={t('log.noMatch.action')} onPress={filterState.clearFilter} />
        ) : (
          <CreateButton />
        )}
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title={t('screens.Log')}
      subtitle={
        hasParameters ? t(isNarrow ? 'log.shortProgress' : 'log.progress', progress) : undefined
      }
      width="panes"
      isScrollable={false}
      actions={
        <>
          {hasParameters && <DaySwitcher day={day} onChange={selectDay} />}
          <IconButton
            icon="plus"
            label={t('screens.ParameterCreate')}
            onPress={clearFilterAndCreate}
          />
        </>
      }
    >
      <View style={styles.toolbar}>
        {day !== today && <PastDayBanner day={day} onChange={selectDay} />}
        <LogFilterBar state={filterState} />
      </View>
      {isListReady ? (
        <LogList parameters={parameters} day={day} dayLog={dayLog} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  placeholder: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
