import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadChartPresets } from '../../actions/chartPresets';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { LoadFailure } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import { type ChartConfig, listChartParameters } from '../../domain/chartConfig';
import { canUseChartType } from '../../domain/entitlement';
import type { ChartPreset } from '../../types';
import { PresetCard } from './PresetCard';
import { SavePresetSheet } from './SavePresetSheet';

// Each card runs the queries of a whole chart, so further cards load on request.
const COLLAPSED_CARD_COUNT = 5;

interface SavedChartsProps {
  config: ChartConfig;
  openPresetId: string | null;
  onOpen(preset: ChartPreset): void;
  onSaved(presetId: string): void;
}

export function SavedCharts({ config, openPresetId, onOpen, onSaved }: SavedChartsProps) {
  const { t } = useTranslation();
  const { isPro, parameters } = useCatalog();
  const query = useLiveQuery(loadChartPresets);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const presets = (query.data ?? []).filter(({ chartType }) => canUseChartType(chartType, isPro));
  const visiblePresets = isExpanded ? presets : presets.slice(0, COLLAPSED_CARD_COUNT);
  const canSave = listChartParameters(config, parameters).length > 0;
  if (!canSave && presets.length === 0) {
    return null;
  }

  const saveButton = (
    <Button
      variant="text"
      icon="plus"
      label={t('compare.presets.save')}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <Section title={t('compare.presets.title')} action={canSave && saveButton}>
      {query.hasFailed && <LoadFailure onRetry={query.retry} />}
      {query.data && presets.length === 0 && (
        <Card>
          <AppText variant="caption" tone="quiet" isCentered>
            {t('compare.presets.empty')}
          </AppText>
        </Card>
      )}
      {visiblePresets.map(preset => (
        <PresetCard key={preset.id} preset={preset} onOpen={onOpen} />
      ))}
      {visiblePresets.length < presets.length && (
        <Button
          variant="text"
          label={t('compare.presets.showAll', { count: presets.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isSheetOpen && (
        <SheetPortal>
          <SavePresetSheet
            config={config}
            openPreset={presets.find(({ id }) => id === openPresetId)}
            onSaved={onSaved}
            onClose={() => setIsSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </Section>
  );
}
