import { StackActions, useNavigation } from '@react-navigation/native';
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
    const [name, params] = groupId ? ['GroupEntry', { groupId }] : ['Entry', { parameterId }];
    const topRoute = navigation.getState()?.routes.at(-1);
    const isOpen =
      topRoute?.name === name && JSON.stringify(topRoute.params) === JSON.stringify(params);
    // A push keeps what was typed into another open sheet, whose params `navigate` would replace.
    if (!isOpen) {
      navigation.dispatch(StackActions.push(name, params));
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
