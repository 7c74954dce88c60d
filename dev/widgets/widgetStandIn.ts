import type { WidgetHost } from '../../src/services/widgets';
import type { WidgetSnapshot } from '../../src/types';
import { createObservableState } from '../observableState';

export interface PlacedWidgetState {
  snapshot: WidgetSnapshot | null;
  /** The setup of the one placed widget; `null` shows the first setup. */
  configId: string | null;
}

/** Records the snapshot for the panel. On a phone it also forwards each call to `platformHost`. */
export function createWidgetStandIn(platformHost?: WidgetHost) {
  const { getState, setState, subscribe } = createObservableState<PlacedWidgetState>({
    snapshot: null,
    configId: null,
  });

  const selectSetup = async (configId: string) => setState({ configId });

  const host: WidgetHost = {
    ...(platformHost ?? { platform: 'android', requestPin: selectSetup }),
    async publish(snapshot) {
      // The native widgets see only what survives JSON.
      setState({ snapshot: JSON.parse(JSON.stringify(snapshot)) });
      await platformHost?.publish(snapshot);
    },
    async clear() {
      setState({ snapshot: null, configId: null });
      await platformHost?.clear();
    },
  };

  return {
    host,
    selectSetup,
    getState,
    subscribe,
  };
}
