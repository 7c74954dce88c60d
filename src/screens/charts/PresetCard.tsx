import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteChartPreset } from '../../actions/chartPresets';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { useShowToast } from '../../context/toast';
import { useRunAction } from '../../context/useRunAction';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import type { ChartPreset } from '../../types';
import { PresetPreview, PREVIEW_HEIGHT } from './PresetPreview';
import { useChartDescription } from './useChartDescription';
import { useComparison } from './useComparison';

interface PresetCardProps {
  preset: ChartPreset;
  onOpen(preset: ChartPreset): void;
}

export const PresetCard = memo(function SavedChartCard({ preset, onOpen }: PresetCardProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { data: comparison, hasFailed } = useComparison(preset);
  const { defaultName, caption } = useChartDescription(preset);
  const name = preset.name ?? defaultName;

  function deletePreset(): void {
    runAction(async context => {
      const undo = await deleteChartPreset(context, preset.id);
      showToast({ message: t('compare.presets.deleted'), undo });
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={t('compare.presets.open', { name, caption })}
        onPress={() => onOpen(preset)}
        style={styles.content}
      >
        <View style={styles.titles}>
          <AppText variant="bodyBold">{name}</AppText>
          <AppText variant="caption" tone="quiet">
            {caption}
          </AppText>
        </View>
        <View aria-hidden style={styles.preview}>
          {hasFailed ? (
            <AppText tone="quiet">{t('common.loadFailedTitle')}</AppText>
          ) : (
            comparison && <PresetPreview comparison={comparison} />
          )}
        </View>
      </Touchable>
      <View style={styles.deleteButton}>
        <IconButton
          icon="trash"
          tone="quiet"
          isPlain
          label={t('compare.presets.delete', { name })}
          onPress={deletePreset}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md },
  titles: { paddingRight: MIN_TOUCH_SIZE },
  preview: { minHeight: PREVIEW_HEIGHT },
  deleteButton: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
