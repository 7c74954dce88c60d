import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChartPreset } from '../../actions/chartPresets';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { EditorSheet } from '../../components/sheets/EditorSheet';
import { useShowToast } from '../../context/toast';
import { useSubmission } from '../../context/useSubmission';
import { type ChartConfig, getCustomRange } from '../../domain/chartConfig';
import type { ChartPreset } from '../../types';
import { useChartDescription } from './useChartDescription';

interface SavePresetSheetProps {
  config: ChartConfig;
  /** The preset that the chart came from, which can be updated. */
  openPreset: ChartPreset | undefined;
  onSaved(presetId: string): void;
  /** Also called after `onSaved`. */
  onClose(): void;
}

export function SavePresetSheet({ config, openPreset, onSaved, onClose }: SavePresetSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { submit, getError, clearError } = useSubmission();
  const { defaultName, caption } = useChartDescription(config);
  const initialName = openPreset?.name ?? '';
  const [name, setName] = useState(initialName);

  function savePreset(presetId: string | null): void {
    submit(async context => {
      const { id, undo } = await saveChartPreset(context, config, name, presetId);
      showToast({
        message: t(presetId ? 'compare.presets.updated' : 'compare.presets.saved'),
        undo,
      });
      onSaved(id);
      onClose();
    });
  }

  function changeName(text: string): void {
    setName(text);
    clearError();
  }

  const updateButton = openPreset && (
    <Button
      variant="secondary"
      label={
        openPreset.name
          ? t('compare.presets.updateNamed', { name: openPreset.name })
          : t('compare.presets.update')
      }
      onPress={() => savePreset(openPreset.id)}
    />
  );

  return (
    <EditorSheet
      title={t('compare.presets.save')}
      subtitle={caption}
      error={getError()}
      hasTypedText={name !== initialName}
      saveLabel={openPreset && t('compare.presets.saveAsNew')}
      secondaryButton={updateButton}
      onSave={() => savePreset(null)}
      onClose={onClose}
    >
      <TextField
        label={t('compare.presets.name')}
        placeholder={defaultName}
        hint={getCustomRange(config) ? null : t('compare.presets.relativeRangeHint')}
        error={getError('name')}
        value={name}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={openPreset ? undefined : () => savePreset(null)}
      />
    </EditorSheet>
  );
}
