import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { useCatalog } from '../../context/catalog';
import { useProGate } from '../../context/proGate';
import { canUseChartType, isProChartType } from '../../domain/entitlement';
import type { ChartType } from '../../types';

interface ChartTypeChipsProps {
  chartTypes: readonly ChartType[];
  value: ChartType;
  isScrollable?: boolean;
  onChange(chartType: ChartType): void;
}

/** Selects a chart type. For a free user the Pro types show a lock and open the Upgrade sheet. */
export function ChartTypeChips({ chartTypes, value, isScrollable, onChange }: ChartTypeChipsProps) {
  const { t } = useTranslation();
  const { isPro } = useCatalog();
  const { requirePro } = useProGate();
  return (
    <ChipGroup role="radiogroup" label={t('chart.typeLabel')} isScrollable={isScrollable}>
      {chartTypes.map(chartType => (
        <Chip
          key={chartType}
          role="radio"
          label={t(`chart.types.${chartType}`)}
          isSelected={chartType === value}
          isLocked={!canUseChartType(chartType, isPro)}
          onPress={() =>
            isProChartType(chartType)
              ? requirePro(chartType, () => onChange(chartType))
              : onChange(chartType)
          }
        />
      ))}
    </ChipGroup>
  );
}
