import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import { deleteAllData } from '../../actions/deleteAllData';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/controls/TextField';
import { ConfirmationDialog } from '../../components/sheets/ConfirmationDialog';
import { useShowToast } from '../../context/toast';

export function DeleteAllSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [keyword, setKeyword] = useState('');

  async function deleteEverything(context: ActionContext): Promise<void> {
    const isComplete = await deleteAllData(context);
    // New route keys remount every screen, which discards the data that they hold in memory.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({
      message: t(isComplete ? 'settings.deleteAll.done' : 'settings.deleteAll.incomplete'),
      isError: !isComplete,
    });
  }

  return (
    <ConfirmationDialog
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isConfirmDisabled={keyword.trim() !== t('settings.deleteAll.keyword')}
      onConfirm={deleteEverything}
      onClose={onClose}
    >
      <AppText tone="normal">{t('settings.deleteAll.keptMessage')}</AppText>
      <TextField
        label={t('settings.deleteAll.keywordLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={keyword}
        onChangeText={setKeyword}
      />
    </ConfirmationDialog>
  );
}
