import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import { countGroupReminders, deleteGroup } from '../../actions/categories';
import { AppText } from '../../components/AppText';
import { LoadFailure } from '../../components/QueryView';
import { ConfirmationDialog } from '../../components/sheets/ConfirmationDialog';
import { useShowToast } from '../../context/toast';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { SqlExecutor } from '../../services/sql';
import type { Group } from '../../types';

interface DeleteGroupDialogProps {
  group: Group;
  parameterCount: number;
  onClose(): void;
}

export function DeleteGroupDialog({
  group: { id, name },
  parameterCount,
  onClose,
}: DeleteGroupDialogProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const {
    data: reminderCount,
    hasFailed,
    retry,
  } = useLiveQuery(useCallback((db: SqlExecutor) => countGroupReminders(db, id), [id]));

  async function confirmDelete(context: ActionContext): Promise<void> {
    await deleteGroup(context, id);
    onClose();
    showToast({ message: t('organize.deleted', { name }) });
  }

  return (
    <ConfirmationDialog
      title={t('organize.deleteGroup.title', { name })}
      message={t('organize.deleteGroup.message', { count: parameterCount })}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={reminderCount === undefined}
      onConfirm={confirmDelete}
      onClose={onClose}
    >
      {hasFailed && <LoadFailure onRetry={retry} />}
      {reminderCount ? (
        <AppText tone="normal">
          {t('organize.deleteGroup.reminders', { count: reminderCount })}
        </AppText>
      ) : null}
    </ConfirmationDialog>
  );
}
