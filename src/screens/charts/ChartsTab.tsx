import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useLayout } from '../../context/layout';
import { useMotion } from '../../context/motion';
import {
  type ChartConfig,
  DEFAULT_CHART_CONFIG,
  MAX_CHART_PARAMETERS,
} from '../../domain/chartConfig';
import { canUseChartType } from '../../domain/entitlement';
import { SPACE } from '../../theme';
import type { ChartPreset } from '../../types';
import { AnalysisLinks } from './AnalysisLinks';
import { ChartEditor } from './ChartEditor';
import { ChartSettingsSheet } from './ChartSettingsSheet';
import { SavedCharts } from './SavedCharts';
import { useChartState } from './useChartState';

const MIN_TWO_PANE_WIDTH = 1000;

export function ChartsTab() {
  const { t } = useTranslation();
  const { isPro } = useCatalog();
  const hasTwoPanes = useLayout().width >= MIN_TWO_PANE_WIDTH;
  const isAnimated = useMotion().duration > 0;
  const scrollView = useRef<ScrollView>(null);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [stateQuery, saveState] = useChartState();
  const storedConfig = stateQuery.data?.config ?? DEFAULT_CHART_CONFIG;
  const presetId = stateQuery.data?.presetId ?? null;
  const config = useMemo<ChartConfig>(
    () =>
      canUseChartType(storedConfig.chartType, isPro)
        ? storedConfig
        : { ...storedConfig, chartType: 'line' },
    [isPro, storedConfig],
  );

  const openPreset = useCallback(
    (preset: ChartPreset) => {
      saveState({ config: preset, presetId: preset.id });
      scrollView.current?.scrollTo({ y: 0, animated: isAnimated });
    },
    [isAnimated, saveState],
  );

  function changeConfig(newConfig: ChartConfig): void {
    saveState({ config: newConfig, presetId });
  }

  return (
    <TabScreen
      title={t('screens.Charts')}
      subtitle={t('compare.subtitle', { maxCount: MAX_CHART_PARAMETERS })}
      actions={
        config.parameterIds.length > 0 && (
          <IconButton
            icon="sliders"
            label={t('compare.settings.title')}
            onPress={() => setIsSettingsOpen(true)}
          />
        )
      }
      width="panes"
      isScrollable={false}
    >
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <QueryView query={stateQuery}>
          {() => (
            <View style={hasTwoPanes ? styles.panes : styles.stack}>
              <View style={[styles.stack, hasTwoPanes && styles.chartPane]}>
                <ChartEditor config={config} onChange={changeConfig} />
              </View>
              <View style={[styles.stack, hasTwoPanes && styles.sidePane]}>
                <SavedCharts
                  config={config}
                  openPresetId={presetId}
                  onOpen={openPreset}
                  onSaved={savedId => saveState({ config, presetId: savedId })}
                />
                <AnalysisLinks />
              </View>
            </View>
          )}
        </QueryView>
      </ScrollView>
      {isSettingsOpen && (
        <SheetPortal>
          <ChartSettingsSheet
            config={config}
            onChange={changeConfig}
            onClose={() => setIsSettingsOpen(false)}
          />
        </SheetPortal>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  stack: { gap: SPACE.md },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl },
  chartPane: { flex: 1 },
  sidePane: { width: 360 },
});
