import { sum } from 'd3-array';
import { Fraction } from 'fraction.js';
import type { Report, ReportSection, ReportTable } from '../../actions/report';
import { listRingSlices } from '../../components/charts/builders/categories';
import type { ChartContext } from '../../components/charts/builders/chartContext';
import type { ChartSpec } from '../../components/charts/geometry/types';
import { isMeasurement } from '../../domain/aggregation';
import { MAX_TABLE_ENTRIES, type Moment } from '../../domain/report';
import { memoize } from '../../domain/memoize';
import { TYPE_CAPABILITIES } from '../../domain/parameterTypes';
import { getDay, getMinuteOfDay } from '../../domain/time';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { DayNumber, Group, Parameter } from '../../types';
import { buildDetailChartSpec } from '../shared/detailChartSpec';
import { listMainStatistics } from '../shared/statisticItems';

// The report as formatted text and chart specs, which both the preview and the HTML file render.

const MAX_TITLE_PARAMETERS = 3;

export interface Figure {
  label: string;
  value: string;
  caption?: string;
}

/** A value's share of the entries. Labelled bars, unlike a ring, stay legible in black and white. */
export interface Share extends Figure {
  ratio: number;
}

export interface SectionContent {
  id: string;
  title: string;
  color: string;
  caption: string;
  chart: ChartSpec | null;
  shares: Share[];
  statistics: Figure[];
  dayParts: Figure[];
}

export interface TableContent {
  /** `date` is never wrapped, and `number` is also aligned to the right. */
  columns: { title: string; kind: 'date' | 'number' | 'text' }[];
  rows: string[][];
}

export interface ReportContent {
  title: string;
  subtitle: string;
  sections: SectionContent[];
  tables: TableContent[];
  footer: string;
}

function formatParameterTitle({ name, unit }: Parameter): string {
  return unit ? `${name} (${unit})` : name;
}

/** Notes, goals and the trend are left out, because the printed chart has no legend for them. */
function buildPlainChart(section: ReportSection, context: ChartContext): ChartSpec {
  const chartedEntries = section.chartedEntries.map(entry => ({ ...entry, note: null }));
  return buildDetailChartSpec(
    { ...section, chartedEntries, dayNotes: [], target: undefined },
    { chartType: 'line', hourlyMetric: 'count', showsTrend: false },
    context,
  );
}

function listShares({ parameter, valueCounts }: ReportSection, formatter: Formatter): Share[] {
  const totalCount = sum(valueCounts, ({ count }) => count);
  return listRingSlices(parameter, valueCounts, formatter).map(({ name, count }) => ({
    label: name,
    value: joinCaption(
      formatter.formatNumber(count),
      formatter.formatPercent(new Fraction(count, totalCount)),
    ),
    ratio: count / totalCount,
  }));
}

function listDayParts(
  { parameter, dayPartAverages }: ReportSection,
  formatter: Formatter,
): Figure[] {
  return dayPartAverages.map(({ name, startHour, endHour, count, average }) => ({
    label: i18n.t(`report.document.dayParts.${name}`),
    value: formatter.formatAggregate(parameter, average, 'avg').text,
    caption: joinCaption(
      i18n.t('report.document.timeRange', {
        start: formatter.formatTime(startHour * 60),
        end: formatter.formatTime(endHour * 60),
      }),
      formatter.formatEntryCount(count),
    ),
  }));
}

function buildSection(section: ReportSection, context: ChartContext): SectionContent {
  const { parameter, summary, chartType, bucket } = section;
  const { formatter } = context;
  const emptySection = {
    id: parameter.id,
    title: formatParameterTitle(parameter),
    color: parameter.color,
    caption: i18n.t('report.document.noEntries'),
    chart: null,
    shares: [],
    statistics: [],
    dayParts: [],
  };
  if (!summary) {
    return emptySection;
  }
  const caption = formatter.formatEntryCount(summary.count);
  if (!chartType) {
    return { ...emptySection, caption };
  }
  // A sum of readings such as blood pressure means nothing to the report's reader.
  const omittedLabel = isMeasurement(parameter) && i18n.t('detail.statistics.sum');
  const statistics = listMainStatistics(section, formatter)
    .filter(({ label }) => label !== omittedLabel)
    .map(({ label, value }) => ({
      label,
      value: joinValue(value),
    }));
  if (chartType === 'pie') {
    return { ...emptySection, caption, statistics, shares: listShares(section, formatter) };
  }
  return {
    ...emptySection,
    caption: i18n.t(`report.document.chartCaption.${bucket}`, {
      aggregation: formatter.formatAggregationName(parameter),
    }),
    statistics,
    chart: buildPlainChart(section, context),
    dayParts: listDayParts(section, formatter),
  };
}

function joinNotes(moment: Moment): string {
  return joinCaption(...new Set(moment.map(entry => entry.note)));
}

function buildTable(
  { parameters, moments }: ReportTable,
  includesNotes: boolean,
  formatter: Formatter,
): TableContent {
  const formatDate = memoize(
    (day: DayNumber) =>
      `${formatter.formatDay(day, 'shortWeekday')} ${formatter.formatDay(day, 'dayMonthYear')}`,
  );
  const formatTime = memoize(formatter.formatTime);
  const hasNotes = includesNotes && moments.some(moment => moment.some(entry => entry.note));

  function buildRow(moment: Moment): string[] {
    const [firstEntry] = moment;
    const values = parameters.map(parameter => {
      const entry = moment.find(({ parameterId }) => parameterId === parameter.id);
      return entry ? formatter.formatEntryValue(parameter, entry).text : '';
    });
    // The reader does not know the day start, so a row has its calendar date.
    return [
      formatDate(getDay(firstEntry, 0)),
      firstEntry.dateOnly ? '' : formatTime(getMinuteOfDay(firstEntry)),
      ...values,
      ...(hasNotes ? [joinNotes(moment)] : []),
    ];
  }

  return {
    columns: [
      { title: i18n.t('report.document.date'), kind: 'date' },
      { title: i18n.t('report.document.time'), kind: 'date' },
      ...parameters.map(
        parameter =>
          ({
            title: formatParameterTitle(parameter),
            kind: TYPE_CAPABILITIES[parameter.type].isNumeric ? 'number' : 'text',
          }) as const,
      ),
      ...(hasNotes ? [{ title: i18n.t('report.document.notes'), kind: 'text' } as const] : []),
    ],
    rows: moments.map(buildRow),
  };
}

/** The name of the group that all parameters share, or the names of a few parameters. */
function getTitle(parameters: readonly Parameter[], groups: readonly Group[]): string {
  const sharedGroup = groups.find(group => parameters.every(({ groupId }) => groupId === group.id));
  if (sharedGroup && parameters.length > 1) {
    return sharedGroup.name;
  }
  return parameters.length <= MAX_TITLE_PARAMETERS
    ? parameters.map(({ name }) => name).join(', ')
    : i18n.t('report.document.defaultTitle');
}

export function buildReportContent(
  report: Report,
  groups: readonly Group[],
  context: ChartContext,
): ReportContent {
  const { formatter, today } = context;
  const dates = [...new Set([report.range.startDay, report.range.endDay])].map(day =>
    formatter.formatDay(day, 'dayMonthYear'),
  );
  return {
    title: getTitle(
      report.sections.map(section => section.parameter),
      groups,
    ),
    subtitle: joinCaption(dates.join(' – '), formatter.formatEntryCount(report.entryCount)),
    sections: report.sections.map(section => buildSection(section, context)),
    tables: report.tables.map(table => buildTable(table, report.includesNotes, formatter)),
    footer: [
      report.entryCount > MAX_TABLE_ENTRIES ? i18n.t('report.document.tableOmitted') : '',
      i18n.t('report.document.createdOn', { date: formatter.formatDay(today, 'dayMonthYear') }),
    ]
      .join(' ')
      .trim(),
  };
}
