import { useCallback, useEffect, useState } from 'react';
import { finishErase } from '../actions/deleteAllData';
import { openStore } from '../db/openStore';
import { getSettings } from '../db/settings';
import type { Store } from '../db/store';
import type { Services } from '../services';
import { DatabaseOpenError } from '../services/sql';

export type OpenFailure = DatabaseOpenError['reason'] | 'unknown';

type ConnectionState =
  | { status: 'opening' }
  | { status: 'failed'; failure: OpenFailure }
  | { status: 'ready'; store: Store };

export function useStoreConnection(services: Services): ConnectionState & { retry(): void } {
  const [state, setState] = useState<ConnectionState>({ status: 'opening' });

  const connectStore = useCallback(
    async (takeOver: boolean) => {
      try {
        const onRevoked = () => setState({ status: 'failed', failure: 'inUse' });
        const store = await openStore(services.sql, { takeOver, onRevoked });
        if ((await store.read(getSettings)).erasePending) {
          await finishErase({ store, services });
        }
        setState({ status: 'ready', store });
      } catch (error) {
        console.warn('Cannot open the store', error);
        setState({
          status: 'failed',
          failure: error instanceof DatabaseOpenError ? error.reason : 'unknown',
        });
      }
    },
    [services],
  );

  useEffect(() => {
    connectStore(false);
  }, [connectStore]);

  function retry(): void {
    setState({ status: 'opening' });
    connectStore(true);
  }

  return { ...state, retry };
}
