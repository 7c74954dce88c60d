import { useTranslation } from 'react-i18next';
import type { ActionContext } from '../../../actions/actionContext';
import { deleteGoal, saveGoal } from '../../../actions/goals';
import { SelectRow } from '../../../components/controls/SelectRow';
import { RowCard } from '../../../components/ListRow';
import { EditorSheet } from '../../../components/sheets/EditorSheet';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { useShowToast } from '../../../context/toast';
import { useSubmission } from '../../../context/useSubmission';
import { canHaveGoal } from '../../../domain/goals';
import { parseGoalTarget } from '../../../domain/goalTarget';
import { formatIsoDate } from '../../../domain/time';
import type { Goal, Parameter } from '../../../types';
import { listParameterOptions } from '../parameterOptions';
import { GoalScheduleFields } from './GoalScheduleFields';
import { GoalTargetFields } from './GoalTargetFields';
import { type GoalForm, useGoalForm } from './useGoalForm';

/** Without `goal`, the editor creates one with `parameter` preselected. */
export interface GoalEditorSubject {
  parameter: Parameter;
  goal?: Goal;
}

interface GoalEditorSheetProps {
  subject: GoalEditorSubject;
  onClose(): void;
}

/** Render it in a `SheetPortal`. */
export function GoalEditorSheet({ subject: { parameter, goal }, onClose }: GoalEditorSheetProps) {
  const { t } = useTranslation();
  const parameters = useCatalog().parameters.filter(canHaveGoal);
  const { marks } = useFormatter();
  const showToast = useShowToast();
  const { form, hasTypedText, updateForm } = useGoalForm(parameter, goal);
  const { submit, getError, clearError } = useSubmission();

  function changeForm(changes: Partial<GoalForm>): void {
    clearError();
    updateForm(changes);
  }

  async function saveForm(context: ActionContext): Promise<void> {
    const draft = {
      parameterId: form.parameter.id,
      comparison: form.comparison,
      target: parseGoalTarget(form.targetText, form.parameter, form.comparison, marks),
      period: form.period,
      startDate: formatIsoDate(form.startDay),
      endDate: form.endDay === null ? null : formatIsoDate(form.endDay),
      active: form.active,
    };
    await saveGoal(context, draft, goal?.id);
    context.services.haptics?.trigger('success');
    showToast({ message: t('goals.editor.saved') });
    onClose();
  }

  async function removeGoal(context: ActionContext, goalId: string): Promise<void> {
    const undo = await deleteGoal(context, goalId);
    showToast({ message: t('goals.editor.deleted'), undo });
    onClose();
  }

  const deleteAction = goal && {
    label: t('goals.editor.delete'),
    onPress: () => submit(context => removeGoal(context, goal.id)),
  };

  return (
    <EditorSheet
      title={t(goal ? 'goals.editGoal' : 'goals.newGoal')}
      error={getError() ?? getError('endDate')}
      hasTypedText={hasTypedText}
      deleteAction={deleteAction}
      onSave={() => submit(saveForm)}
      onClose={onClose}
    >
      <RowCard>
        <SelectRow
          label={t('goals.editor.parameter')}
          options={listParameterOptions(parameters)}
          value={form.parameter.id}
          onChange={parameterId =>
            changeForm({ parameter: parameters.find(({ id }) => id === parameterId) ?? parameter })
          }
        />
      </RowCard>
      <GoalTargetFields form={form} error={getError('value')} onChange={changeForm} />
      <GoalScheduleFields form={form} canPause={goal !== undefined} onChange={changeForm} />
    </EditorSheet>
  );
}
