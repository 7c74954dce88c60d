import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderDraft } from '../../actions/reminders/editReminders';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useServices } from '../../context/services';
import { type Parameter, WEEKDAYS } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RootRoutes, RouteProps } from '../routes';
import { CreateButton } from '../shared/CreateButton';
import { ReminderBanners } from './ReminderBanners';
import { ReminderCard } from './ReminderCard';
import { ReminderEditorSheet } from './ReminderEditorSheet';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useReminderOverview } from './useReminderOverview';

function createDraft({ id }: Parameter): ReminderDraft {
  return { parameterId: id, groupId: null, time: '08:00', weekdays: [...WEEKDAYS], enabled: true };
}

export function RemindersPage({ route }: RouteProps<'Reminders'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'Reminders'>>();
  const { activeParameters } = useCatalog();
  const scheduler = useServices().reminders;
  const query = useReminderOverview();
  const nowMs = useCurrentMinuteMs();
  const [chosenDraft, setChosenDraft] = useState<ReminderDraft | null>(null);
  const linkedId = route.params?.parameterId;
  const linkedParameter = activeParameters.find(({ id }) => id === linkedId);
  const editorDraft = chosenDraft ?? (linkedParameter && createDraft(linkedParameter));
  const [firstParameter] = activeParameters;
  const createReminder = firstParameter && (() => setChosenDraft(createDraft(firstParameter)));
  const emptyState = createReminder ? 'empty' : 'noParameters';

  function closeEditor(): void {
    setChosenDraft(null);
    navigation.replaceParams({});
  }

  if (linkedId !== undefined && !linkedParameter) {
    return <NotFoundPage />;
  }
  return (
    <StackScreen
      title={t('screens.Reminders')}
      actions={
        createReminder && (
          <IconButton icon="plus" label={t('reminders.newReminder')} onPress={createReminder} />
        )
      }
    >
      {scheduler?.firesOnlyWhileOpen && (
        <AppText variant="caption" tone="quiet" isCentered>
          {t('reminders.onlyWhileOpen')}
        </AppText>
      )}
      <QueryView query={query}>
        {overview => (
          <>
            <ReminderBanners {...overview} />
            {overview.plan.map(planned => (
              <ReminderCard
                key={planned.reminder.id}
                planned={planned}
                canNotify={overview.permission === 'granted'}
                nowMs={nowMs}
                onEdit={() => setChosenDraft(planned.reminder)}
              />
            ))}
            {overview.plan.length === 0 && (
              <EmptyState
                icon="bell"
                title={t(`reminders.${emptyState}.title`)}
                message={t(`reminders.${emptyState}.message`)}
              >
                <CreateButton
                  action={
                    createReminder && {
                      label: t('reminders.empty.action'),
                      onPress: createReminder,
                    }
                  }
                />
              </EmptyState>
            )}
          </>
        )}
      </QueryView>
      {editorDraft && (
        <SheetPortal>
          <ReminderEditorSheet initialDraft={editorDraft} onClose={closeEditor} />
        </SheetPortal>
      )}
    </StackScreen>
  );
}
