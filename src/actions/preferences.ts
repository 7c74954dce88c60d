import { updateSettings } from '../db/settings';
import type { Preferences } from '../types';
import type { ActionContext } from './actionContext';

export function savePreferences(
  { store, services }: ActionContext,
  changes: Partial<Preferences>,
): Promise<void> {
  return store.write(db =>
    updateSettings(db, { ...changes, updatedAt: services.clock.getNowMs() }),
  );
}
