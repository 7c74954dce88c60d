import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ColorPicker } from '../../components/controls/ColorPicker';
import { SegmentedField } from '../../components/controls/SegmentedControl';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import {
  type ChartConfig,
  listChartParameters,
  resolveLegendPosition,
  setSeriesColor,
} from '../../domain/chartConfig';
import { LEGEND_POSITIONS } from '../../types';

interface ChartSettingsSheetProps {
  config: ChartConfig;
  onChange(config: ChartConfig): void;
  onClose(): void;
}

export function ChartSettingsSheet({ config, onChange, onClose }: ChartSettingsSheetProps) {
  const { t } = useTranslation();
  const { parameters } = useCatalog();
  return (
    <Sheet
      title={t('compare.settings.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SegmentedField
        label={t('compare.settings.legend')}
        options={LEGEND_POSITIONS.map(value => ({
          value,
          label: t(`compare.settings.legendPositions.${value}`),
        }))}
        value={resolveLegendPosition(config)}
        onChange={legendPosition => onChange({ ...config, legendPosition })}
      />
      {listChartParameters(config, parameters).map(({ id, name, color }) => (
        <ColorPicker
          key={id}
          label={t('compare.settings.seriesColor', { name })}
          color={color}
          onChange={newColor => onChange(setSeriesColor(config, id, newColor))}
        />
      ))}
    </Sheet>
  );
}
