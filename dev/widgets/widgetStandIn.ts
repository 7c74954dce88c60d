import type { WidgetHost } from '../../src/services/widgets';
import type { WidgetSnapshot } from '../../src/types';

export interface PlacedWidgetState {
  snapshot: WidgetSnapshot | null;
  /** The setup of the one placed widget; `null` shows the first setup. */
  configId: string | null;
}

/** Records the snapshot for the panel. On a phone it also forwards each call to `platformHost`. */
export function createWidgetStandIn(platformHost?: WidgetHost) {
  const listeners = new Set<() => void>();
  let state: PlacedWidgetState = { snapshot: null, configId: null };

  function updateState(changes: Partial<PlacedWidgetState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  const selectSetup = async (configId: string) => updateState({ configId });

  const host: WidgetHost = {
    ...(platformHost ?? { platform: 'android', requestPin: selectSetup }),
    async publish(snapshot) {
      // The native widgets see only what survives JSON.
      updateState({ snapshot: JSON.parse(JSON.stringify(snapshot)) });
      await platformHost?.publish(snapshot);
    },
    async clear() {
      updateState({ snapshot: null, configId: null });
      await platformHost?.clear();
    },
  };

  return {
    host,
    selectSetup,
    getState: () => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
