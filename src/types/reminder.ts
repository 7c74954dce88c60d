import type { Weekday } from './time';

/** Exactly one of `parameterId` and `groupId` is set. */
export interface Reminder {
  id: string;
  parameterId: string | null;
  groupId: string | null;
  /** `HH:mm` on the device's wall clock. */
  time: string;
  weekdays: Weekday[];
  enabled: boolean;
  notificationIds: string[];
  updatedAt: number;
}
