import { MS_PER_DAY } from './time';

const NUDGE_INTERVAL_MS = 30 * MS_PER_DAY;

/** Due 30 days after the first unexported entry, and again 30 days after each dismissal. */
export function isBackupNudgeDue(
  unexportedSince: number,
  dismissedAt: number | null,
  nowMs: number,
): boolean {
  return nowMs - Math.max(unexportedSince, dismissedAt ?? 0) >= NUDGE_INTERVAL_MS;
}
