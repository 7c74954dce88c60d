import { type ChartType, type Parameter, type PurchaseState } from '../types';
import { MS_PER_DAY } from './time';

export const FREE_PARAMETER_LIMIT = 10;
export const BILLING_TIMEOUT_MS = 10_000;
const GRACE_PERIOD_MS = 7 * MS_PER_DAY;
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/** The last instant at which `state` grants Pro without a new check, or `null` for a free user. */
export function getProExpiryMs({ proActive, proCheckedAt }: PurchaseState): number | null {
  return proActive && proCheckedAt !== null ? proCheckedAt + GRACE_PERIOD_MS : null;
}

function isCheckedInFuture({ proCheckedAt }: PurchaseState, nowMs: number): boolean {
  return (proCheckedAt ?? 0) > nowMs + MAX_CLOCK_SKEW_MS;
}

export function hasProEntitlement(state: PurchaseState, nowMs: number): boolean {
  const expiryMs = getProExpiryMs(state);
  return expiryMs !== null && nowMs <= expiryMs && !isCheckedInFuture(state, nowMs);
}

/**
 * Whether the `response` to a status request must not replace the `current` state: it was checked
 * earlier, or it would revoke a purchase that was stored after the request was sent.
 */
export function isStaleResponse(
  response: PurchaseState,
  { atRequest, current }: { atRequest: PurchaseState; current: PurchaseState },
  nowMs: number,
): boolean {
  const isOlder = (response.proCheckedAt ?? 0) < (current.proCheckedAt ?? 0);
  const wasGrantedSinceRequest =
    current.proActive && getProExpiryMs(current) !== getProExpiryMs(atRequest);
  return (
    (isOlder && !isCheckedInFuture(current, nowMs)) ||
    (wasGrantedSinceRequest && !response.proActive)
  );
}

/** How many more parameters may be created or unarchived; `Infinity` with Pro. */
export function countAvailableSlots(parameters: readonly Parameter[], isPro: boolean): number {
  const activeCount = parameters.filter(parameter => !parameter.archived).length;
  return isPro ? Infinity : Math.max(0, FREE_PARAMETER_LIMIT - activeCount);
}

export function isProChartType(chartType: ChartType): chartType is 'bar' | 'timeOfDay' {
  return chartType === 'bar' || chartType === 'timeOfDay';
}

export function canUseChartType(chartType: ChartType, isPro: boolean): boolean {
  return isPro || !isProChartType(chartType);
}
