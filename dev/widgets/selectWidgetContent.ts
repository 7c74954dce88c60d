import type { WidgetSetup } from '../../src/types';
import type { PlacedWidgetState } from './widgetStandIn';

export type WidgetContent = { message: string } | { setup: WidgetSetup; staleNote: string | null };

/** What the native widgets draw at `nowMs`; it follows their `selectContent`. */
export function selectWidgetContent(
  { snapshot, configId }: PlacedWidgetState,
  nowMs: number,
): WidgetContent {
  if (!snapshot) {
    return { message: 'Open Daynotch to set up this widget.' };
  }
  if (nowMs >= snapshot.proExpiresAt) {
    return { message: snapshot.lockedMessage };
  }
  const setup = snapshot.setups.find(({ id }) => configId === null || id === configId);
  if (!setup) {
    return { message: snapshot.missingMessage };
  }
  return { setup, staleNote: nowMs >= snapshot.todayEndsAt ? snapshot.staleNote : null };
}
