import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { PeriodStepper } from '../../components/controls/PeriodStepper';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLiveQuery } from '../../context/useLiveQuery';
import { getLoggedRange } from '../../db/entries';
import { addPeriods, containsDay, getPeriodRange, splitRange } from '../../domain/periods';
import { MIN_PICKER_DAY } from '../../domain/time';
import { SPACE } from '../../theme';
import type { DayNumber } from '../../types';

interface MonthSheetProps {
  selectedDay: DayNumber;
  /** Receives a day of the chosen month. */
  onSelect(day: DayNumber): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function MonthSheet({ selectedDay, onSelect, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { today, parameters, settings } = useCatalog();
  const { weekStart } = settings;
  const [dayInYear, setDayInYear] = useState(selectedDay);
  const year = getPeriodRange(dayInYear, 'year', weekStart);
  const { data: loggedRange } = useLiveQuery(
    useCallback(
      db =>
        getLoggedRange(
          db,
          parameters.map(({ id }) => id),
        ),
      [parameters],
    ),
  );
  const firstDay = Math.max(loggedRange?.startDay ?? today, MIN_PICKER_DAY);
  const loggedYears = splitRange(
    { startDay: firstDay, endDay: today },
    'year',
    weekStart,
  ).reverse();

  function selectMonth(day: DayNumber): void {
    onSelect(day);
    onClose();
  }

  return (
    <Sheet
      title={t('calendar.chooseMonth')}
      footer={
        <Button label={t('calendar.goToToday')} variant="text" onPress={() => selectMonth(today)} />
      }
      onClose={onClose}
    >
      {loggedYears.length > 2 && (
        <ChipGroup role="radiogroup" label={t('calendar.yearsWithEntries')} isScrollable>
          {loggedYears.map(({ startDay }) => (
            <Chip
              key={startDay}
              role="radio"
              label={formatDay(startDay, 'year')}
              isSelected={containsDay(year, startDay)}
              onPress={() => setDayInYear(startDay)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.yearRow}>
        <AppText variant="value" aria-live="polite">
          {formatDay(dayInYear, 'year')}
        </AppText>
        <PeriodStepper
          period="year"
          hasNext
          onStep={direction => setDayInYear(addPeriods(dayInYear, 'year', direction))}
        />
      </View>
      <View style={styles.months}>
        {splitRange(year, 'month', weekStart).map(month => (
          <Button
            key={month.startDay}
            label={formatDay(month.startDay, 'shortMonth')}
            accessibilityLabel={formatDay(month.startDay, 'monthYear')}
            variant={containsDay(month, selectedDay) ? 'primary' : 'secondary'}
            style={styles.month}
            onPress={() => selectMonth(month.startDay)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
});
