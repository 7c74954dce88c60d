import type { TFunction } from 'i18next';
import type { CardContent } from '../../actions/dashboard';
import type { Formatter } from '../../i18n/formatter';
import { EMPTY_VALUE, type FormattedValue, joinCaption } from '../../i18n/valueFormat';
import type { DayNumber } from '../../types';

interface TextContext {
  t: TFunction;
  formatter: Formatter;
  today: DayNumber;
}

interface Figure {
  value: FormattedValue;
  /** Names the window and the method: "This week · total". */
  caption: string;
}

function formatLatestFigure(
  { parameter, latestEntry }: CardContent,
  { t, formatter, today }: TextContext,
): Figure {
  const method = t('format.aggregation.last');
  if (!latestEntry) {
    return { value: EMPTY_VALUE, caption: method };
  }
  const time = latestEntry.day === today ? formatter.formatEntryTime(latestEntry) : null;
  return {
    value: formatter.formatEntryValue(parameter, latestEntry),
    caption: joinCaption(method, time ?? formatter.formatDaysAgo(latestEntry.day, today)),
  };
}

export function formatCardFigure(card: CardContent, context: TextContext): Figure {
  if (card.kind === 'latest') {
    return formatLatestFigure(card, context);
  }
  const { t, formatter } = context;
  return {
    value: formatter.formatSummary(card.parameter, card.current),
    caption: joinCaption(
      t(`format.currentPeriod.${card.period}`),
      formatter.formatAggregationName(card.parameter).toLowerCase(),
    ),
  };
}

function formatEmptyPeriod(
  { kind, period, latestEntry }: CardContent,
  { t, formatter, today }: TextContext,
): string {
  if (!latestEntry) {
    return t('dashboard.card.noEntries');
  }
  return kind === 'latest'
    ? t(`dashboard.card.emptyPeriod.${period}`)
    : t('dashboard.card.lastLogged', { day: formatter.formatDaysAgo(latestEntry.day, today) });
}

/** Never empty, so that a first entry does not move the card's buttons under the user's finger. */
export function formatCardChange(card: CardContent, context: TextContext): string {
  const { t, formatter } = context;
  const { parameter, kind, current, previous } = card;
  const aggregation = kind === 'latest' ? 'last' : parameter.aggregation;
  if (!current) {
    return formatEmptyPeriod(card, context);
  }
  if (parameter.type === 'text' && aggregation === 'last') {
    const entries = formatter.formatEntryCount(current.count);
    return t(`dashboard.card.entriesInPeriod.${card.period}`, { entries });
  }
  if (!previous) {
    return t('dashboard.card.noComparison');
  }
  const period = t(`dashboard.card.previousPeriod.${card.period}`);
  const previousText = formatter.formatSummary(parameter, previous, aggregation).text;
  if (previousText === formatter.formatSummary(parameter, current, aggregation).text) {
    return t('dashboard.card.unchanged', { period });
  }
  const change = formatter.formatChange(parameter, current, previous, aggregation);
  return change
    ? t('dashboard.card.change', { change, period })
    : t('dashboard.card.previousValue', { value: previousText, period });
}
