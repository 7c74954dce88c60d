import { sort } from 'd3-array';
import { useSyncExternalStore } from 'react';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/controls/Button';
import { Field } from '../../src/components/controls/Field';
import { SegmentedControl } from '../../src/components/controls/SegmentedControl';
import { ListRow, RowCard } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import type { DevTools } from '../devTools';

const PERMISSIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

const FIRE_TIME_FORMAT = { weekday: 'short', hour: '2-digit', minute: '2-digit' } as const;

export function ReminderSection({ devTools }: { devTools: DevTools }) {
  const { reminders, services, setNotificationPermission } = devTools;
  const { permission, pending } = useSyncExternalStore(reminders.subscribe, reminders.getState);
  if (services.reminders !== reminders.scheduler) {
    return null;
  }
  return (
    <Section title="Notifications">
      <Field label="Permission">
        <SegmentedControl
          label="Notification permission"
          options={PERMISSIONS}
          value={permission}
          onChange={setNotificationPermission}
        />
      </Field>
      {pending.length === 0 ? (
        <AppText variant="caption" tone="quiet">
          Nothing is scheduled.
        </AppText>
      ) : (
        <RowCard>
          {sort(pending, ({ fireMs }) => fireMs).map(pendingTrigger => {
            const { trigger, content, fireMs } = pendingTrigger;
            const fireTime = new Date(fireMs).toLocaleString(undefined, FIRE_TIME_FORMAT);
            const fireNow = () => reminders.showNotification(pendingTrigger);
            return (
              <ListRow
                key={trigger.id}
                title={content.title}
                subtitle={`${fireTime}, then ${trigger.weekday === null ? 'daily' : 'weekly'}`}
                trailing={<Button label="Fire now" variant="text" onPress={fireNow} />}
              />
            );
          })}
        </RowCard>
      )}
    </Section>
  );
}
