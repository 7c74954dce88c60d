import { groupIntoBuckets, summarizeRange } from '../../domain/aggregation';
import { getProExpiryMs, hasProEntitlement } from '../../domain/entitlement';
import { createTimestamp, getDay, getDayEndMs, getMinuteOfDay } from '../../domain/time';
import {
  getTotalAggregation,
  getWidgetChartRange,
  getWidgetFills,
  selectValueFontSize,
} from '../../domain/widgets';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { EMPTY_VALUE, type FormattedValue, joinCaption } from '../../i18n/valueFormat';
import { DARK_PALETTE, getReadableColor, LIGHT_PALETTE } from '../../theme';
import type {
  DayNumber,
  DaySummary,
  Entry,
  Parameter,
  Settings,
  TimeZone,
  WidgetColumn,
  WidgetConfig,
  WidgetReading,
  WidgetSetup,
  WidgetSnapshot,
} from '../../types';

/** The stored data behind one setup. */
export interface WidgetSource extends Pick<WidgetConfig, 'id' | 'display'> {
  parameter: Parameter;
  today: DayNumber;
  latestEntry: Entry | undefined;
  /** The days with entries in `getWidgetChartRange(today)`. */
  days: DaySummary[];
}

type Readings = Pick<WidgetSetup, 'current' | 'stale'>;

function createReading({ text, unit }: FormattedValue, caption: string): WidgetReading {
  return {
    value: text,
    unit: unit ?? '',
    fontSize: selectValueFontSize(text, unit ?? ''),
    caption,
  };
}

function buildLatestReadings(
  { parameter, latestEntry, today }: WidgetSource,
  formatter: Formatter,
): Readings {
  if (!latestEntry) {
    const reading = createReading(EMPTY_VALUE, i18n.t('widgets.snapshot.noEntries'));
    return { current: reading, stale: reading };
  }
  const value = formatter.formatEntryValue(parameter, latestEntry);
  const label = i18n.t('format.aggregation.last');
  const date = formatter.formatShortDay(latestEntry.day, today);
  const timeToday = latestEntry.day === today ? formatter.formatEntryTime(latestEntry) : null;
  return {
    current: createReading(value, joinCaption(label, timeToday ?? date)),
    stale: createReading(value, joinCaption(label, date)),
  };
}

function buildTotalReadings(
  { parameter, days, today }: WidgetSource,
  formatter: Formatter,
): Readings {
  const aggregation = getTotalAggregation(parameter);
  const summary = summarizeRange(days, { startDay: today, endDay: today });
  const formatCaption = (day: string) => i18n.t('widgets.snapshot.dayTotal', { day });
  return {
    // The caption names the weekday, so that it stays true when the system redraws late.
    current: createReading(
      formatter.formatSummary(parameter, summary, aggregation),
      formatCaption(formatter.formatDay(today, 'longWeekday')),
    ),
    stale: createReading(EMPTY_VALUE, formatCaption(i18n.t('format.today'))),
  };
}

function buildColumns(
  { parameter, display, days, today }: WidgetSource,
  formatter: Formatter,
): WidgetColumn[] {
  const buckets = groupIntoBuckets(days, getWidgetChartRange(today), 'day', 0);
  const summaries = buckets.map(bucket => bucket.summary);
  const fills = getWidgetFills(parameter, display, summaries);
  return buckets.map((bucket, index) => ({
    label: formatter.formatDay(bucket.startDay, 'narrowWeekday'),
    fill: fills[index] ?? null,
  }));
}

export function buildWidgetSetup(source: WidgetSource, formatter: Formatter): WidgetSetup {
  const { id, parameter, display } = source;
  const buildReadings = display === 'latest' ? buildLatestReadings : buildTotalReadings;
  return {
    id,
    parameter: parameter.name,
    display,
    title: joinCaption(parameter.name, i18n.t(`widgets.displays.${display}`)),
    url: `daynotch://parameters/${encodeURIComponent(parameter.id)}/entry`,
    lightColor: getReadableColor(parameter.color, LIGHT_PALETTE),
    darkColor: getReadableColor(parameter.color, DARK_PALETTE),
    ...buildReadings(source, formatter),
    columns: buildColumns(source, formatter),
  };
}

export interface SnapshotInput {
  nowMs: number;
  settings: Settings;
  sources: WidgetSource[];
}

export function buildWidgetSnapshot(
  { nowMs, settings, sources }: SnapshotInput,
  zone: TimeZone,
  formatter: Formatter,
): WidgetSnapshot {
  const { dayStartHour } = settings;
  const now = createTimestamp(nowMs, zone);
  const proExpiryMs = hasProEntitlement(settings, nowMs) ? getProExpiryMs(settings) : null;
  return {
    writtenAt: nowMs,
    todayEndsAt: getDayEndMs(getDay(now, dayStartHour), dayStartHour, zone),
    proExpiresAt: proExpiryMs ?? 0,
    staleNote: i18n.t('widgets.snapshot.staleNote', {
      date: formatter.formatDay(getDay(now, 0), 'dayMonth'),
      time: formatter.formatTime(getMinuteOfDay(now)),
    }),
    lockedMessage: i18n.t('widgets.snapshot.locked'),
    missingMessage: i18n.t('widgets.snapshot.missing'),
    setups: sources.map(source => buildWidgetSetup(source, formatter)),
  };
}
