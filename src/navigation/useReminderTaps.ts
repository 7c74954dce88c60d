import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/services';
import { useRunAction } from '../context/useRunAction';
import { parameterTable } from '../db/tables';
import { canLogTarget, type ReminderTarget } from '../domain/reminderPlan';

/** Opens the sheet for a tapped reminder, or the Log tab when its target no longer exists. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const runAction = useRunAction();

  function openSheet({ parameterId, groupId }: ReminderTarget): void {
    if (groupId) {
      navigation.navigate('GroupEntry', { groupId });
    } else if (parameterId) {
      navigation.navigate('Entry', { parameterId });
    }
  }

  const handleTap = useEffectEvent((target: ReminderTarget) =>
    runAction(async ({ store }) => {
      if (canLogTarget(target, await store.read(parameterTable.list))) {
        openSheet(target);
      } else {
        navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
      }
    }),
  );

  useEffect(() => reminders?.subscribeToTaps(target => handleTap(target)), [reminders]);
}
