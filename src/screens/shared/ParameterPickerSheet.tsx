import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/ErrorText';
import { OptionRow } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { toggleItem } from '../../domain/lists';
import { matchesName } from '../../domain/text';
import type { Parameter } from '../../types';

const MIN_SEARCHABLE_COUNT = 13;

interface ParameterPickerSheetProps {
  parameters: readonly Parameter[];
  selectedIds: readonly string[];
  /** One more is refused with a message. Defaults to all of `parameters`. */
  maxCount?: number;
  /** Called for each toggle; a newly selected id comes last. */
  onChange(selectedIds: string[]): void;
  onClose(): void;
}

/** Chooses several parameters. Render it in a `SheetPortal`. */
export function ParameterPickerSheet({
  parameters,
  selectedIds,
  maxCount = parameters.length,
  onChange,
  onClose,
}: ParameterPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const matches = parameters.filter(({ name }) => matchesName(name, searchText));

  function toggleParameter(parameterId: string): void {
    const newIds = toggleItem(selectedIds, parameterId);
    setIsRefused(newIds.length > maxCount);
    if (newIds.length <= maxCount) {
      onChange(newIds);
    }
  }

  return (
    <Sheet
      title={t('compare.picker.title')}
      subtitle={t('compare.picker.selectedCount', { count: selectedIds.length, maxCount })}
      footer={
        <>
          <ErrorText message={isRefused ? t('compare.picker.limit', { maxCount }) : null} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      {parameters.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('compare.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="group" aria-label={t('screens.Parameters')} style={styles.rows}>
        {matches.map(({ id, name, color, archived }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={name}
            description={archived ? t('compare.picker.archived') : undefined}
            dotColor={color}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleParameter(id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText tone="quiet" isCentered>
          {t('compare.picker.noMatch')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 2 } });
