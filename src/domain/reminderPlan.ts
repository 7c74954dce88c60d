import { range, sort } from 'd3-array';
import {
  type Group,
  type Parameter,
  type Reminder,
  type TimeZone,
  type Weekday,
  WEEKDAYS,
} from '../types';
import { createTimestamp, getDay, getWeekday, parseClockTime, resolveTimeOnDay } from './time';

/** Android keeps 50 pending triggers per app, and iOS 64. */
export const MAX_TRIGGER_COUNT = 50;

export type ReminderTarget = Pick<Reminder, 'parameterId' | 'groupId'>;

/** One repeating notification. Equal rules have equal ids, so that a rebuild overwrites in place. */
export interface ReminderTrigger {
  id: string;
  minuteOfDay: number;
  /** `null` repeats daily. */
  weekday: Weekday | null;
}

export interface PlannedReminder {
  reminder: Reminder;
  /** The parameter or group to log. */
  subject: Pick<Group, 'name' | 'color'> & { isYesNo: boolean };
  status: 'active' | 'disabled' | 'emptyGroup' | 'overLimit';
  /** Empty unless `status` is `active`. */
  triggers: ReminderTrigger[];
}

function listTriggers({ id, time, weekdays }: Reminder): ReminderTrigger[] {
  const uniqueWeekdays = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  const repeats = uniqueWeekdays.length === WEEKDAYS.length ? [null] : uniqueWeekdays;
  return repeats.map(weekday => ({
    id: `${id}/${time}/${weekday ?? 'daily'}`,
    minuteOfDay: parseClockTime(time),
    weekday,
  }));
}

/** The first instant after `afterMs` at which the wall clock in `zone` matches `trigger`. */
export function getNextFireMs(trigger: ReminderTrigger, afterMs: number, zone: TimeZone): number {
  const firstDay = getDay(createTimestamp(afterMs, zone), 0);
  const instants = range(firstDay, firstDay + WEEKDAYS.length + 1)
    .filter(day => trigger.weekday === null || trigger.weekday === getWeekday(day))
    .map(day => resolveTimeOnDay(day, trigger.minuteOfDay, 0, zone).instantMs);
  return Math.min(...instants.filter(instantMs => instantMs > afterMs));
}

/** Whether `target` is an active parameter, or a group that has one. */
export function canLogTarget(target: ReminderTarget, parameters: readonly Parameter[]): boolean {
  return parameters.some(
    ({ id, groupId, archived }) =>
      !archived && (target.groupId ? groupId === target.groupId : id === target.parameterId),
  );
}

/**
 * Decides what each reminder schedules, in order of time. Those of archived parameters are omitted.
 * Beyond the trigger limit the most recently edited reminders are the ones that must wait.
 */
export function planReminders(
  reminders: readonly Reminder[],
  parameters: readonly Parameter[],
  groups: readonly Group[],
): PlannedReminder[] {
  const plan: PlannedReminder[] = [];
  let triggerCount = 0;

  function getStatus(reminder: Reminder): PlannedReminder['status'] {
    if (!reminder.enabled || reminder.weekdays.length === 0) {
      return 'disabled';
    }
    if (!canLogTarget(reminder, parameters)) {
      return 'emptyGroup';
    }
    return triggerCount + listTriggers(reminder).length > MAX_TRIGGER_COUNT
      ? 'overLimit'
      : 'active';
  }

  for (const reminder of sort(reminders, ({ updatedAt }) => updatedAt)) {
    const parameter = parameters.find(
      ({ id, archived }) => id === reminder.parameterId && !archived,
    );
    const record = parameter ?? groups.find(({ id }) => id === reminder.groupId);
    if (record) {
      const status = getStatus(reminder);
      const triggers = status === 'active' ? listTriggers(reminder) : [];
      const subject = {
        name: record.name,
        color: record.color,
        isYesNo: parameter?.type === 'boolean',
      };
      plan.push({ reminder, subject, status, triggers });
      triggerCount += triggers.length;
    }
  }
  return sort(
    plan,
    planned => planned.reminder.time,
    planned => planned.reminder.id,
  );
}
