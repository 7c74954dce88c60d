import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PeriodStepper } from '../../components/controls/PeriodStepper';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { getPeriodPage } from '../../domain/calendar';
import { SPACE } from '../../theme';
import { type CalendarPeriod, PERIODS } from '../../types';
import { ParameterCard } from './ParameterCard';
import { PeriodHeadings } from './PeriodCells';

const VIEWS = [...PERIODS, 'year'] as const;
const MONTHS_PER_YEAR = 12;
const MIN_REGULAR_WIDTH = 360;
const COLUMN_COUNTS = {
  narrow: { day: 5, week: 5, month: 4 },
  regular: { day: 7, week: 6, month: 6 },
  wide: { day: 14, week: 12, month: 12 },
};

export function OverviewList() {
  const { t } = useTranslation();
  const { formatDay, formatDayRange } = useFormatter();
  const { today, activeParameters, settings } = useCatalog();
  const { width, isWide } = useLayout();
  const [view, setView] = useState<CalendarPeriod>('day');
  const [pageOffset, setPageOffset] = useState(0);
  const phoneSize = width < MIN_REGULAR_WIDTH ? 'narrow' : 'regular';
  const isYear = view === 'year';
  const period = isYear ? 'month' : view;
  const periodCount = isYear ? MONTHS_PER_YEAR : COLUMN_COUNTS[isWide ? 'wide' : phoneSize][view];
  const range = useMemo(
    () => getPeriodPage(today, period, periodCount, pageOffset, settings.weekStart),
    [pageOffset, period, periodCount, settings.weekStart, today],
  );
  const rangeText =
    period === 'month'
      ? t('overview.monthRange', {
          first: formatDay(range.startDay, 'shortMonthYear'),
          last: formatDay(range.endDay, 'shortMonthYear'),
        })
      : formatDayRange(range, today);

  function changeView(newView: CalendarPeriod): void {
    setView(newView);
    setPageOffset(0);
  }

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('overview.view')}
          options={VIEWS.map(value => ({ value, label: t(`common.periods.${value}`) }))}
          value={view}
          onChange={changeView}
        />
        <View style={styles.rangeRow}>
          <AppText role="heading" aria-level={2} variant="subheading" style={styles.rangeText}>
            {rangeText}
          </AppText>
          <PeriodStepper
            period="range"
            hasNext={pageOffset < 0}
            onStep={direction => setPageOffset(pageOffset + direction)}
          />
        </View>
        {!isYear && <PeriodHeadings range={range} period={view} />}
      </View>
      <FlatList
        // A table's buckets cannot be drawn as a heat map, so the cards start again without data.
        key={isYear ? 'heatMaps' : 'table'}
        data={activeParameters}
        renderItem={({ item }) => <ParameterCard parameter={item} range={range} view={view} />}
        initialNumToRender={isYear ? 4 : 8}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  rangeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rangeText: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
