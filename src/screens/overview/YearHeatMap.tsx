import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShadedSeries } from '../../actions/shadedSeries';
import { AppText } from '../../components/AppText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { listCalendarWeeks } from '../../domain/calendar';
import { addPeriods } from '../../domain/periods';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import type { DayNumber, DayRange } from '../../types';
import { describeBucket } from '../shared/BucketValue';
import { ShadeLegend } from '../shared/ShadeLegend';
import { HeatMapBlock } from './HeatMapBlock';

function splitIntoHalfYears({ startDay, endDay }: DayRange): DayRange[] {
  const middleDay = addPeriods(startDay, 'month', 6);
  return [
    { startDay, endDay: middleDay - 1 },
    { startDay: middleDay, endDay },
  ];
}

/** Twelve months of days; a phone shows them in two blocks, so that each day stays legible. */
export function YearHeatMap({ series }: { series: ShadedSeries }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today, settings } = useCatalog();
  const { isWide } = useLayout();
  const [selectedDay, setSelectedDay] = useState<DayNumber | null>(null);
  const { parameter, range, buckets } = series;
  const blocks = isWide ? [range] : splitIntoHalfYears(range);
  const columnCount = Math.max(
    ...blocks.map(block => listCalendarWeeks(block, settings.weekStart).length),
  );
  const selectedBucket = buckets.find(({ startDay }) => startDay === selectedDay);
  const selectionCaption =
    selectedBucket &&
    joinCaption(
      formatter.formatDay(selectedBucket.startDay, 'weekdayDayMonth'),
      describeBucket(parameter, selectedBucket, formatter) ?? t('calendar.nothingLogged'),
    );

  return (
    <View style={styles.stack}>
      <View
        accessible
        role="img"
        aria-label={t('overview.heatMapLabel', {
          name: parameter.name,
          period: formatter.formatDayRange(range, today),
          daysLogged: t('calendar.daysLogged', { count: series.loggedDayCount }),
        })}
        style={styles.stack}
      >
        {blocks.map((block, blockIndex) => (
          <HeatMapBlock
            key={blockIndex}
            range={block}
            columnCount={columnCount}
            buckets={buckets}
            color={parameter.color}
            selectedDay={selectedDay}
            onSelectDay={setSelectedDay}
          />
        ))}
      </View>
      {selectionCaption ? (
        <AppText variant="captionBold" aria-live="polite">
          {selectionCaption}
        </AppText>
      ) : (
        <ShadeLegend series={series} intensity="full" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
