import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/ErrorText';
import { Section } from '../../components/Section';
import { getNextSortKey } from '../../domain/ordering';
import { SPACE } from '../../theme';
import { FormCard } from './FormCard';
import type { FormSectionProps } from './formValues';
import { useFocusOnError } from './useFocusOnError';

interface OptionsSectionProps extends FormSectionProps {
  hasEntries: boolean;
  error: string | null;
}

export function OptionsSection({
  values: { options },
  hasEntries,
  error,
  onChange,
}: OptionsSectionProps) {
  const { t } = useTranslation();
  const firstInputRef = useFocusOnError(error);
  const [addedKey, setAddedKey] = useState<number | null>(null);

  function addOption(): void {
    const key = getNextSortKey(options.map(option => option.key));
    setAddedKey(key);
    onChange({ options: [...options, { key, storedName: null, name: '' }] });
  }

  function renameOption(key: number, name: string): void {
    onChange({
      options: options.map(option => (option.key === key ? { ...option, name } : option)),
    });
  }

  return (
    <Section title={t('editor.options.title')}>
      <FormCard footnote={hasEntries ? t('editor.options.historyHint') : null}>
        <ErrorText message={error} />
        {options.map(({ key, name }, index) => (
          <View key={key} style={styles.row}>
            <TextField
              ref={index === 0 ? firstInputRef : undefined}
              autoFocus={key === addedKey}
              label={t('editor.options.label', { position: index + 1 })}
              value={name}
              style={styles.field}
              onChangeText={text => renameOption(key, text)}
            />
            <IconButton
              icon="close"
              isPlain
              label={t('editor.options.remove', { position: index + 1 })}
              disabled={options.length === 1}
              onPress={() => onChange({ options: options.filter(option => option.key !== key) })}
            />
          </View>
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label={t('editor.options.add')}
          onPress={addOption}
        />
      </FormCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs, marginRight: -SPACE.sm },
  field: { flex: 1 },
});
