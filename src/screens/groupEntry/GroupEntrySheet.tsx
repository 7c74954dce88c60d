import { useTranslation } from 'react-i18next';
import { addEntries } from '../../actions/entries';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useGoBack } from '../../context/useGoBack';
import { parseGroupFields } from '../../domain/valueText';
import type { Group, IsoDate, Parameter } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RouteProps } from '../routes';
import { EntryFormSheet } from '../shared/entryForm/EntryFormSheet';
import { useEntryForm } from '../shared/entryForm/useEntryForm';
import { useLogConfirmation } from '../shared/useQuickLog';
import { GroupField } from './GroupField';

interface GroupFormProps {
  group: Group;
  parameters: Parameter[];
  date?: IsoDate;
}

function GroupForm({ group, parameters, date }: GroupFormProps) {
  const { t } = useTranslation();
  const { marks, formatEntryCount } = useFormatter();
  const goBack = useGoBack();
  const confirmLog = useLogConfirmation();
  const form = useEntryForm({ parameters, date });
  const { activateField, keypadParameter } = form;
  const numberFieldIds = parameters.filter(({ type }) => type === 'number').map(({ id }) => id);
  const nextFieldId =
    keypadParameter && numberFieldIds[numberFieldIds.indexOf(keypadParameter.id) + 1];

  function saveEntries(): void {
    form.submit(async context => {
      const fields = parameters.map(parameter => ({ parameter, ...form.getDraft(parameter) }));
      const newEntries = parseGroupFields(fields, marks).map(field => ({
        ...field,
        note: form.note,
      }));
      const time = form.getTime();
      const { entries, undo } = await addEntries(context, newEntries, time);
      const value = formatEntryCount(entries.length);
      confirmLog(t('entry.savedToast', { name: group.name, value }), time, undo);
      goBack();
    });
  }

  const activateNextField = () => activateField(nextFieldId ?? null);
  const nextButton = keypadParameter && numberFieldIds.length > 1 && (
    <Button
      label={t('entry.group.next')}
      accessibilityLabel={t('entry.group.nextLabel')}
      variant="secondary"
      disabled={!nextFieldId}
      onPress={activateNextField}
    />
  );

  return (
    <EntryFormSheet
      form={form}
      title={group.name}
      subtitle={t('entry.group.subtitle')}
      dotColor={group.color}
      secondaryButton={nextButton}
      onSave={saveEntries}
      onClose={goBack}
    >
      {parameters.map(parameter => (
        <GroupField
          key={parameter.id}
          form={form}
          parameter={parameter}
          onSubmit={nextFieldId ? activateNextField : saveEntries}
        />
      ))}
    </EntryFormSheet>
  );
}

export function GroupEntrySheet({ route }: RouteProps<'GroupEntry'>) {
  const { t } = useTranslation();
  const { groupId, date } = route.params;
  const { groups, activeParameters } = useCatalog();
  const goBack = useGoBack();
  const group = groups.find(({ id }) => id === groupId);
  const parameters = activeParameters.filter(parameter => parameter.groupId === groupId);
  if (!group) {
    return <NotFoundPage />;
  }
  if (parameters.length === 0) {
    return (
      <Sheet title={group.name} dotColor={group.color} onClose={goBack}>
        <EmptyState
          icon="group"
          title={t('entry.group.emptyTitle')}
          message={t('entry.group.emptyMessage')}
        />
      </Sheet>
    );
  }
  return <GroupForm key={groupId} group={group} parameters={parameters} date={date} />;
}
