import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { loadCalendarMonth } from '../../actions/calendar';
import { IconButton } from '../../components/controls/Button';
import { PeriodStepper } from '../../components/controls/PeriodStepper';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog, useParameter } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { useLiveQuery } from '../../context/useLiveQuery';
import { addPeriods, containsDay, getPeriodRange } from '../../domain/periods';
import { SPACE } from '../../theme';
import type { DayNumber } from '../../types';
import { type CalendarFilter, CalendarFilters } from './CalendarFilters';
import { DayEntries } from './DayEntries';
import { MonthCard } from './MonthCard';
import { MonthSheet } from './MonthSheet';

// "September" and the three header buttons need this width at a font scale of 1.
const MIN_LONG_TITLE_WIDTH = 350;

export function CalendarTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { width, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { today, groups, parameters, settings } = useCatalog();
  const { weekStart } = settings;
  // `null` follows today when the day rolls over.
  const [chosenDay, setChosenDay] = useState<DayNumber | null>(null);
  const [filter, setFilter] = useState<CalendarFilter>({});
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const selectedDay = chosenDay ?? today;
  const selectedParameter = useParameter(filter.parameterId);
  const selectedGroup = groups.find(({ id }) => id === filter.groupId);

  const visibleParameters = useMemo(() => {
    if (selectedGroup) {
      return parameters.filter(({ groupId }) => groupId === selectedGroup.id);
    }
    return selectedParameter ? [selectedParameter] : parameters;
  }, [parameters, selectedGroup, selectedParameter]);

  const monthStartDay = getPeriodRange(selectedDay, 'month', weekStart).startDay;
  const monthQuery = useLiveQuery(
    useCallback(
      db => loadCalendarMonth(db, visibleParameters, monthStartDay, weekStart),
      [monthStartDay, visibleParameters, weekStart],
    ),
  );

  // A browser ends a mouse swipe with a click on the outgoing grid, which must not undo the swipe.
  const selectDay = useCallback(
    (day: DayNumber) =>
      setChosenDay(currentDay =>
        containsDay(getPeriodRange(currentDay ?? today, 'month', weekStart), day)
          ? day
          : currentDay,
      ),
    [today, weekStart],
  );

  function showMonth(day: DayNumber): void {
    const range = getPeriodRange(day, 'month', weekStart);
    setChosenDay(containsDay(range, today) ? null : range.startDay);
  }

  function stepMonth(direction: -1 | 1): void {
    showMonth(addPeriods(selectedDay, 'month', direction));
  }

  const monthCard = (
    <QueryView query={monthQuery}>
      {month => (
        <MonthCard
          month={month}
          selectedDay={selectedDay}
          onSelectDay={selectDay}
          onSwipe={stepMonth}
        />
      )}
    </QueryView>
  );

  return (
    <TabScreen
      title={formatDay(
        selectedDay,
        width / fontScale < MIN_LONG_TITLE_WIDTH ? 'shortMonth' : 'month',
      )}
      subtitle={formatDay(selectedDay, 'year')}
      titleAction={{
        label: t('calendar.chooseMonthLabel', { month: formatDay(selectedDay, 'monthYear') }),
        onPress: () => setIsMonthSheetOpen(true),
      }}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('screens.Search')}
            onPress={() => navigation.navigate('Search')}
          />
          <PeriodStepper period="month" hasNext onStep={stepMonth} />
        </>
      }
      width="panes"
      isScrollable={false}
    >
      <View style={styles.body}>
        <CalendarFilters
          selectedGroup={selectedGroup}
          selectedParameter={selectedParameter}
          onChange={setFilter}
        />
        <View style={styles.panes}>
          {isWide && (
            <View style={styles.monthPane}>
              <ScrollView contentContainerStyle={styles.monthContent}>{monthCard}</ScrollView>
            </View>
          )}
          <View style={styles.dayPane}>
            <DayEntries
              selectedDay={selectedDay}
              parameters={visibleParameters}
              header={!isWide && monthCard}
              onGoToToday={() => setChosenDay(null)}
            />
          </View>
        </View>
      </View>
      {isMonthSheetOpen && (
        <SheetPortal>
          <MonthSheet
            selectedDay={selectedDay}
            onSelect={showMonth}
            onClose={() => setIsMonthSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  panes: { flex: 1, flexDirection: 'row', marginHorizontal: -SPACE.lg },
  monthPane: { flex: 4 },
  monthContent: { paddingLeft: SPACE.lg, paddingBottom: SPACE.lg },
  dayPane: { flex: 3 },
});
