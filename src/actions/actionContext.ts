import type { Store } from '../db/store';
import type { Services } from '../services';

/** The first argument of every action. */
export interface ActionContext {
  store: Store;
  services: Services;
}

/** Reverts the action that returned it. */
export type Undo = () => Promise<void>;
