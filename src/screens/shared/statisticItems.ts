import type { Fraction } from 'fraction.js';
import type { ExtendedStatistics, ParameterDetail } from '../../actions/parameterDetail';
import { MAX_DECIMALS } from '../../domain/decimal';
import { isQuantity } from '../../domain/parameterTypes';
import { countDays } from '../../domain/periods';
import { getDailyMean } from '../../domain/periodStatistics';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { EMPTY_VALUE, type FormattedValue } from '../../i18n/valueFormat';
import type { Aggregation, DayNumber, Parameter } from '../../types';

const MAIN_AGGREGATIONS = ['count', 'sum', 'avg', 'min', 'max', 'last'] as const;
const LOADING_VALUE: FormattedValue = { text: '…', unit: null };

export interface StatisticItem {
  label: string;
  value: FormattedValue;
}

/** The six statistics, or the three of a choice. The headline already shows the unit. */
export function listMainStatistics(
  { parameter, summary, mostFrequentChoices }: ParameterDetail,
  formatter: Formatter,
): StatisticItem[] {
  const { t } = i18n;
  function createItem(aggregation: Aggregation): StatisticItem {
    const { text } = formatter.formatExactSummary(parameter, summary, aggregation);
    const countsYes =
      summary && parameter.type === 'boolean' && ['sum', 'avg'].includes(aggregation);
    return {
      label: t(`detail.statistics.${aggregation}`),
      value: { text, unit: countsYes ? t('detail.statistics.yesUnit') : null },
    };
  }
  if (parameter.type !== 'choice') {
    return MAIN_AGGREGATIONS.map(createItem);
  }
  const value = summary ? { text: mostFrequentChoices.join(', '), unit: null } : EMPTY_VALUE;
  return [
    createItem('count'),
    createItem('last'),
    { label: t('detail.statistics.mostFrequent'), value },
  ];
}

function listDailyStatistics(
  { parameter, range, days }: ParameterDetail,
  today: DayNumber,
  formatter: Formatter,
): StatisticItem[] {
  const { t } = i18n;
  const { aggregation } = parameter;
  const endDay = Math.min(range.endDay, Math.max(today, days.at(-1)?.day ?? today));
  const total = formatter.formatNumber(countDays({ ...range, endDay }));
  const items: StatisticItem[] = [
    {
      label: t('detail.statistics.daysLogged'),
      value: {
        text: formatter.formatNumber(days.length),
        unit: t('detail.statistics.ofDays', { total }),
      },
    },
  ];
  const hasRepeatedEntries = aggregation === 'count' && days.some(({ count }) => count > 1);
  if (hasRepeatedEntries || (aggregation === 'sum' && parameter.type !== 'boolean')) {
    // A mean of daily rating totals is a plain number, not a rating.
    const value = formatter.formatAggregate(
      { ...parameter, type: 'number' },
      getDailyMean(days, aggregation),
      aggregation === 'sum' ? 'avg' : 'count',
    );
    items.push({ label: t('detail.statistics.perLoggedDay'), value });
  }
  return items;
}

function listSpreadStatistics(
  parameter: Parameter,
  statistics: ExtendedStatistics | undefined,
  formatter: Formatter,
): StatisticItem[] {
  const formatValue = (value: Fraction | null | undefined, maxDecimals: number) =>
    value
      ? {
          text: formatter.formatQuantity(value, parameter.duration, maxDecimals),
          unit: parameter.unit,
        }
      : LOADING_VALUE;
  const deviation = statistics?.standardDeviation;
  // A small deviation gets more places, or it would be rounded to one digit or to 0.
  const deviationDecimals = deviation?.lt(0.1) ? MAX_DECIMALS : Math.max(2, parameter.decimals);
  return [
    // Halfway between two stored values there is one more decimal place.
    {
      label: i18n.t('detail.statistics.median'),
      value: formatValue(statistics?.median, MAX_DECIMALS + 1),
    },
    {
      label: i18n.t('detail.statistics.standardDeviation'),
      value: formatValue(deviation, deviationDecimals),
    },
  ];
}

function listStreakStatistics(
  parameter: Parameter,
  statistics: ExtendedStatistics | undefined,
  formatter: Formatter,
): StatisticItem[] {
  const { t } = i18n;
  const streaks = statistics?.streaks;
  const unitKey = parameter.type === 'boolean' ? 'yesDayUnit' : 'dayUnit';
  const formatDays = (count: number) => ({
    text: formatter.formatNumber(count),
    unit: t(`detail.statistics.${unitKey}`, { count }),
  });
  return [
    {
      label: t('detail.statistics.currentStreak'),
      value: streaks ? formatDays(streaks.currentDayCount) : LOADING_VALUE,
    },
    {
      label: t('detail.statistics.longestStreak'),
      value: streaks ? formatDays(streaks.longestDayCount) : LOADING_VALUE,
    },
  ];
}

/** The further statistics that mean something for this parameter and period. */
export function listFurtherStatistics(
  detail: ParameterDetail,
  statistics: ExtendedStatistics | undefined,
  today: DayNumber,
  formatter: Formatter,
): StatisticItem[] {
  const { parameter, range, summary } = detail;
  if (summary === null) {
    return [];
  }
  const spansDays = countDays(range) > 1;
  return [
    ...(spansDays ? listDailyStatistics(detail, today, formatter) : []),
    ...(isQuantity(parameter) && summary.count > 1
      ? listSpreadStatistics(parameter, statistics, formatter)
      : []),
    ...(spansDays ? listStreakStatistics(parameter, statistics, formatter) : []),
  ];
}
