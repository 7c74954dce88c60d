import { useTranslation } from 'react-i18next';
import { SelectRow } from '../../components/controls/SelectRow';
import { useCatalog } from '../../context/catalog';
import { canLogTarget, type ReminderTarget } from '../../domain/reminderPlan';

function getTargetKey({ parameterId, groupId }: ReminderTarget): string {
  return groupId ? `group:${groupId}` : `parameter:${parameterId}`;
}

interface TargetRowProps {
  target: ReminderTarget;
  onChange(target: ReminderTarget): void;
}

/** Chooses an active parameter, or a group that has one. */
export function TargetRow({ target, onChange }: TargetRowProps) {
  const { t } = useTranslation();
  const { parameters, activeParameters, groups } = useCatalog();
  const parameterChoices = parameters
    .filter(({ id, archived }) => id === target.parameterId || !archived)
    .map(({ id, name, color }) => ({
      label: name,
      dotColor: color,
      parameterId: id,
      groupId: null,
    }));
  const groupChoices = groups
    .map(({ id, name, color }) => ({
      label: name,
      description: t('reminders.groupOption'),
      dotColor: color,
      parameterId: null,
      groupId: id,
    }))
    .filter(choice => choice.groupId === target.groupId || canLogTarget(choice, activeParameters));
  const options = [...parameterChoices, ...groupChoices].map(choice => ({
    ...choice,
    value: getTargetKey(choice),
  }));

  function selectOption(key: string): void {
    const { parameterId, groupId } = options.find(({ value }) => value === key) ?? target;
    onChange({ parameterId, groupId });
  }

  return (
    <SelectRow
      label={t('reminders.target')}
      options={options}
      value={getTargetKey(target)}
      onChange={selectOption}
    />
  );
}
