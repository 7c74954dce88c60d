import type { Parameter, PurchaseState } from '../types';
import { MS_PER_DAY } from './time';

export const FREE_PARAMETER_LIMIT = 10;
const GRACE_PERIOD_MS = 7 * MS_PER_DAY;
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/** The last instant at which `state` grants Pro without a new check, or `null` for a free user. */
export function getProExpiryMs({ proActive, proCheckedAt }: PurchaseState): number | null {
  return proActive && proCheckedAt !== null ? proCheckedAt + GRACE_PERIOD_MS : null;
}

export function hasProEntitlement(state: PurchaseState, nowMs: number): boolean {
  const expiryMs = getProExpiryMs(state);
  const isCheckedInFuture = (state.proCheckedAt ?? 0) > nowMs + MAX_CLOCK_SKEW_MS;
  return expiryMs !== null && nowMs <= expiryMs && !isCheckedInFuture;
}

/** How many more parameters may be created or unarchived; `Infinity` with Pro. */
export function countAvailableSlots(parameters: readonly Parameter[], isPro: boolean): number {
  const activeCount = parameters.filter(parameter => !parameter.archived).length;
  return isPro ? Infinity : Math.max(0, FREE_PARAMETER_LIMIT - activeCount);
}
