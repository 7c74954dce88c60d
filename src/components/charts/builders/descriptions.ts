import { greatest, least } from 'd3-array';
import { i18n } from '../../../i18n';
import type { ChartLayout } from '../geometry/layout';
import type { ChartSeries, ChartSpec, HorizontalAxis } from '../geometry/types';

export interface LegendItem {
  label: string;
  /** Follows the label in quiet text: "(kg, left)". */
  qualifier?: string;
  symbol: 'dot' | 'line' | 'dashes' | 'circle';
  /** A stored colour; the default is the text colour. */
  color?: string;
  opacity?: number;
  /** A figure at the end of the row. */
  value?: string;
}

function describeSeries({ name, points, scale }: ChartSeries, xAxis: HorizontalAxis): string {
  const { t } = i18n;
  const [first] = points;
  if (!first) {
    return t('common.labelledValue', { label: name, value: t('chart.noData') });
  }
  if (points.length === 1) {
    return t('chart.summary.onePoint', {
      name,
      value: scale.formatValue(first.value),
      position: xAxis.formatInterval(first),
    });
  }
  const lowest = least(points, point => Number(point.value)) ?? first;
  const highest = greatest(points, point => Number(point.value)) ?? first;
  return t('chart.summary.series', {
    name,
    pointCount: points.length,
    first: scale.formatValue(first.value),
    last: scale.formatValue((points.at(-1) ?? first).value),
    min: scale.formatValue(lowest.value),
    minPosition: xAxis.formatInterval(lowest),
    max: scale.formatValue(highest.value),
    maxPosition: xAxis.formatInterval(highest),
  });
}

/** The summary that a screen reader speaks in place of the drawing. */
export function describeChart({ mark, series, xAxis }: ChartSpec): string {
  return [i18n.t(`chart.summary.${mark}`), ...series.map(item => describeSeries(item, xAxis))].join(
    '. ',
  );
}

/** "Sleep (h, left)" or "Mood (no data)" for each series. */
export function listSeriesLegend(
  { mark, series }: ChartSpec,
  layout: ChartLayout | null,
): LegendItem[] {
  const { t } = i18n;
  return series.map(item => {
    const side =
      layout?.arrangement === 'dual' && layout.axes.find(axis => axis.series.includes(item))?.side;
    const qualifiers =
      item.points.length === 0
        ? t('chart.noData')
        : [item.scale.unit, side && t(`chart.sides.${side}`)].filter(Boolean).join(', ');
    const isQualified = qualifiers !== '' && mark !== 'stackedBar';
    return {
      label: item.name,
      qualifier: isQualified ? t('chart.qualifiers', { qualifiers }) : undefined,
      symbol: 'dot',
      color: item.color,
    };
  });
}

/** Explains the trend lines, target lines and note markers that `spec` has. */
export function listAnnotationLegend({ series }: ChartSpec): LegendItem[] {
  const { t } = i18n;
  const items: LegendItem[] = [];
  for (const { trend, target, scale, color } of series.filter(({ points }) => points.length > 0)) {
    if (trend && trend.length > 1) {
      items.push({ label: t('chart.trend'), symbol: 'line', color });
    }
    if (target !== undefined) {
      items.push({
        label: t('chart.target', { value: scale.formatValue(target) }),
        symbol: 'dashes',
      });
    }
  }
  if (series.some(({ points }) => points.some(point => point.note))) {
    items.push({ label: t('chart.note'), symbol: 'circle' });
  }
  return items;
}
