import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../actions/actionContext';
import {
  deleteParameter,
  type ParameterInput,
  type ParameterUsage,
  updateParameter,
} from '../../actions/parameters';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { ConfirmationDialog } from '../../components/sheets/ConfirmationDialog';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useShowToast } from '../../context/toast';
import { getTargetKind } from '../../domain/goalTarget';
import { hasSameValueType } from '../../domain/parameterTypes';
import type { Parameter } from '../../types';
import { useToggleArchived } from '../shared/useToggleArchived';
import { createFormValues } from './formValues';
import { ParameterForm } from './ParameterForm';
import { useParameterForm } from './useParameterForm';

interface StoredParameterFormProps {
  parameter: Parameter;
  usage: ParameterUsage;
}

export function StoredParameterForm({ parameter, usage }: StoredParameterFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parameterTags } = useCatalog();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const toggleArchived = useToggleArchived();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, name, archived } = parameter;
  const form = useParameterForm(() => {
    const tagIds = parameterTags.filter(link => link.parameterId === id).map(link => link.tagId);
    return createFormValues(parameter, formatter, tagIds);
  });
  const isTypeChanged = !hasSameValueType(form.values, parameter);
  const archiveKey = archived ? 'unarchive' : 'archive';

  function getGoalWarning(): string | null {
    if (isTypeChanged) {
      return t('editor.typeChangeRemovesGoals');
    }
    const keepsTargetKind = getTargetKind(form.values) === getTargetKind(parameter);
    return keepsTargetKind ? null : t('editor.aggregationChangePausesGoals');
  }

  async function saveParameter(context: ActionContext, input: ParameterInput): Promise<void> {
    await updateParameter(context, id, input);
    showToast({ message: t('editor.saved', { name: input.name.trim() }) });
  }

  /** Closes this screen and those below it that show the parameter, such as its Detail. */
  function closeParameterScreens(): void {
    navigation.dispatch(({ routes }) => {
      const firstIndex = routes.findIndex(
        ({ params }) => params && 'parameterId' in params && params.parameterId === id,
      );
      return StackActions.pop(routes.length - firstIndex);
    });
  }

  async function confirmDelete(context: ActionContext): Promise<void> {
    await deleteParameter(context, id);
    closeParameterScreens();
    showToast({ message: t('editor.delete.done', { name }) });
  }

  return (
    <ParameterForm
      title={t('screens.ParameterEdit')}
      form={form}
      hasEntries={usage.entryCount > 0}
      warning={usage.goalCount > 0 ? getGoalWarning() : null}
      onSave={() => form.submitValues(saveParameter)}
    >
      <RowCard>
        <ListRow
          title={t(`editor.${archiveKey}.action`)}
          subtitle={t(`editor.${archiveKey}.hint`)}
          leading={<IconBadge name={archived ? 'restore' : 'archive'} />}
          onPress={() => toggleArchived(parameter)}
        />
        <ListRow
          title={t('editor.delete.action')}
          leading={<IconBadge name="trash" tone="danger" />}
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </RowCard>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges && !isConfirmingDelete} />
      {isConfirmingDelete && (
        <SheetPortal>
          <ConfirmationDialog
            title={t('editor.delete.title', { name })}
            message={t('editor.delete.message', {
              entries: formatter.formatEntryCount(usage.entryCount),
            })}
            confirmLabel={t('common.delete')}
            onConfirm={confirmDelete}
            onClose={() => setIsConfirmingDelete(false)}
          >
            {usage.entryCount > 0 && !archived && (
              <AppText tone="normal">{t('editor.delete.archiveAdvice')}</AppText>
            )}
          </ConfirmationDialog>
        </SheetPortal>
      )}
    </ParameterForm>
  );
}
