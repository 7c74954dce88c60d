import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadRangeSummary, type ParameterDetail } from '../../actions/parameterDetail';
import { AppText } from '../../components/AppText';
import { PeriodStepper } from '../../components/controls/PeriodStepper';
import { ValueText } from '../../components/ValueText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLiveQuery } from '../../context/useLiveQuery';
import { summarizeRange } from '../../domain/aggregation';
import { isSameRange } from '../../domain/periods';
import { getElapsedRange, getPreviousRange } from '../../domain/periodSelection';
import type { Formatter } from '../../i18n/formatter';
import { type FormattedValue, joinCaption } from '../../i18n/valueFormat';
import type { SqlExecutor } from '../../services/sql';
import { SPACE } from '../../theme';

const MAX_DISPLAY_LENGTH = 7;
const MAX_VALUE_LENGTH = 11;

/** "72.9 kg average", "17 times yes" or "12 entries". */
function formatHeadline(
  { parameter, summary }: ParameterDetail,
  formatter: Formatter,
): FormattedValue {
  const aggregation = parameter.type === 'text' ? 'count' : parameter.aggregation;
  const { text, unit } = formatter.formatSummary(parameter, summary, aggregation);
  if (summary === null || aggregation === 'count') {
    return { text, unit };
  }
  const method = formatter.formatAggregationName(parameter).toLowerCase();
  return { text, unit: unit && parameter.type !== 'boolean' ? `${unit} ${method}` : method };
}

/** "↓ 0.6 vs 1 Dec – 21 Dec"; `null` while it loads and when either period is empty. */
function useChangeCaption({ parameter, period, range, days }: ParameterDetail): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const { data: previous } = useLiveQuery(
    useCallback(
      async (db: SqlExecutor) => {
        const previousRange = getPreviousRange(period, range, today);
        return (
          previousRange && {
            ...previousRange,
            summary: await loadRangeSummary(db, parameter.id, previousRange),
          }
        );
      },
      [parameter.id, period, range, today],
    ),
  );
  const expectedRange = getPreviousRange(period, range, today);
  if (!previous || !expectedRange || !isSameRange(previous, expectedRange)) {
    return null;
  }
  const current = summarizeRange(days, getElapsedRange(range, today));
  const change = formatter.formatChange(parameter, current, previous.summary);
  const hasPeriodName =
    (period === 'month' || period === 'year') && previous.endDay === range.startDay - 1;
  const rangeText = hasPeriodName
    ? formatter.formatPeriod(previous, period, today)
    : formatter.formatDayRange(previous, today);
  return change && t('detail.change', { change, range: rangeText });
}

interface HeadlineProps {
  detail: ParameterDetail;
  onStep(direction: -1 | 1): void;
}

export function Headline({ detail, onStep }: HeadlineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const { period, range, summary, lastLoggedDay } = detail;
  const changeCaption = useChangeCaption(detail);
  const value = formatHeadline(detail, formatter);
  const longValueVariant = value.text.length > MAX_VALUE_LENGTH ? 'subheading' : 'value';

  function formatPeriodName(): string {
    if (period === 'all') {
      const since = t('detail.since', { day: formatter.formatShortDay(range.startDay, today) });
      return joinCaption(t('detail.allTime'), summary && since);
    }
    return period === 'custom'
      ? formatter.formatDayRange(range, today)
      : formatter.formatPeriod(range, period, today);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ValueText
            value={value}
            variant={value.text.length > MAX_DISPLAY_LENGTH ? longValueVariant : 'display'}
          />
        </View>
        {period !== 'all' && (
          <PeriodStepper
            period={period === 'custom' ? 'range' : period}
            hasNext={range.endDay < Math.max(today, lastLoggedDay ?? today)}
            onStep={onStep}
          />
        )}
      </View>
      <AppText variant="caption" tone="quiet" aria-live="polite">
        {joinCaption(formatPeriodName(), changeCaption)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 48 },
  fill: { flex: 1 },
});
