import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import {
  type ChartConfig,
  getCustomRange,
  listChartParameters,
  WHOLE_HISTORY,
} from '../../domain/chartConfig';
import { joinCaption } from '../../i18n/valueFormat';

/** For example "Sleep, Mood" and "Line · Last 90 days". */
export function useChartDescription(config: ChartConfig): { defaultName: string; caption: string } {
  const { t } = useTranslation();
  const { parameters, today } = useCatalog();
  const { formatDayRange } = useFormatter();
  const customRange = getCustomRange(config);
  const relativeRangeText =
    config.rangeDays === WHOLE_HISTORY
      ? t('compare.ranges.all.long')
      : t('compare.lastDays', { count: config.rangeDays });
  return {
    defaultName: listChartParameters(config, parameters)
      .map(({ name }) => name)
      .join(', '),
    caption: joinCaption(
      t(`chart.types.${config.chartType}`),
      customRange ? formatDayRange(customRange, today) : relativeRangeText,
    ),
  };
}
