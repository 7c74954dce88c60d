import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShadedSeries } from '../../actions/shadedSeries';
import { AppText } from '../../components/AppText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { usePalette } from '../../context/theme';
import { containsDay, splitRange } from '../../domain/periods';
import type { DateStyle } from '../../i18n/dateFormat';
import { SPACE } from '../../theme';
import { getShadeColors } from '../../theme/shades';
import type { DayRange, Period } from '../../types';
import { BucketValue, describeBucket, MAX_CELL_FONT_SCALE } from '../shared/BucketValue';

export const PERIOD_CELL_HEIGHT = 34;

const HEADING_STYLES: Record<Period, [DateStyle, DateStyle]> = {
  day: ['shortWeekday', 'day'],
  week: ['shortMonth', 'day'],
  month: ['year', 'shortMonth'],
};

/** The headings above the columns of every `PeriodCells` row. */
export function PeriodHeadings({ range, period }: { range: DayRange; period: Period }) {
  const { today, settings } = useCatalog();
  const { formatDay } = useFormatter();
  const [upperStyle, lowerStyle] = HEADING_STYLES[period];
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {splitRange(range, period, settings.weekStart).map(column => (
        <View key={column.startDay} style={styles.cell}>
          <AppText variant="micro" tone="quiet" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {formatDay(column.startDay, upperStyle)}
          </AppText>
          <AppText
            variant="captionBold"
            tone={containsDay(column, today) ? 'action' : 'strong'}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {formatDay(column.startDay, lowerStyle)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PeriodCells({ series: { parameter, buckets } }: { series: ShadedSeries }) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const formatter = useFormatter();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {buckets.map((bucket, columnIndex) => {
        const colors = getShadeColors(parameter.color, bucket.shade, palette);
        return (
          <View
            key={columnIndex}
            accessible
            role="img"
            aria-label={t('overview.cellLabel', {
              name: parameter.name,
              period: formatter.formatDayRange(bucket, today),
              value: describeBucket(parameter, bucket, formatter) ?? t('calendar.nothingLogged'),
            })}
            style={[styles.cell, { backgroundColor: colors.fill }]}
          >
            <BucketValue parameter={parameter} bucket={bucket} color={colors.text} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  headings: { paddingHorizontal: SPACE.md + 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: PERIOD_CELL_HEIGHT,
    borderRadius: SPACE.sm,
  },
});
