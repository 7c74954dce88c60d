import { replaceEqualDeep } from '@tanstack/query-core';
import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import type { DbTask } from '../db/store';
import { useActionContext } from './services';

/** False inside a screen that another screen or tab covers. A sheet does not cover a screen. */
export const ScreenVisibleContext = createContext(true);

export interface LiveQuery<Data> {
  /** `undefined` until the first result. The previous result stays while a newer one loads. */
  data: Data | undefined;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Runs `query` on each store revision while the screen is visible. `query` must be memoized.
 * Because old data outlives a change of `query`, it should return the inputs that label its data.
 * Unchanged parts of a result keep their identity, so memoized rows skip rendering.
 */
export function useLiveQuery<Data>(query: DbTask<Data>): LiveQuery<Data> {
  const { store } = useActionContext();
  const isVisible = useContext(ScreenVisibleContext);
  const [state, setState] = useState<Omit<LiveQuery<Data>, 'retry'>>({
    data: undefined,
    hasFailed: false,
  });
  const loadedRun = useRef<{ query: DbTask<Data>; revision: number } | null>(null);
  const lastRun = useRef(Promise.resolve());

  // A layout effect starts the query before the first paint, so SQLite works during it.
  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let isSubscribed = true;

    async function runQuery(revision: number): Promise<void> {
      try {
        await store.read(async db => {
          if (!isSubscribed || revision !== store.getRevision()) {
            return;
          }
          const data = await query(db);
          if (isSubscribed) {
            loadedRun.current = { query, revision };
            setState(previous => replaceEqualDeep(previous, { data, hasFailed: false }));
          }
        });
      } catch (error) {
        if (isSubscribed) {
          console.warn('A live query failed', error);
          loadedRun.current = null;
          setState(previous => ({ ...previous, hasFailed: true }));
        }
      }
    }

    /** One run at a time, so that a run which is superseded while it waits reads nothing. */
    function enqueueRun(): void {
      const revision = store.getRevision();
      lastRun.current = lastRun.current.then(() => runQuery(revision));
    }

    if (loadedRun.current?.query !== query || loadedRun.current.revision !== store.getRevision()) {
      enqueueRun();
    }
    const unsubscribe = store.subscribe(enqueueRun);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [isVisible, query, store]);

  return { ...state, retry: store.invalidate };
}
