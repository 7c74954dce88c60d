import type { ActionContext } from '../src/actions/actionContext';
import { deleteAllData } from '../src/actions/deleteAllData';
import { openStore } from '../src/db/openStore';
import type { Services } from '../src/services';
import { createSampleHistory } from './sampleHistory';
import { applySeed, type Seed } from './seed';

/** Adds the stand-ins to a platform's services, with the controls that the panel and tests use. */
export function createDevTools(platformServices: Services) {
  const services: Services = { ...platformServices };

  async function getContext(): Promise<ActionContext> {
    return { store: await openStore(services.sql), services };
  }

  async function loadSeed(seed: Seed): Promise<void> {
    await applySeed(await getContext(), seed);
  }

  return {
    services,
    getContext,
    loadSeed,
    /** Replaces all data. */
    async loadSampleHistory(): Promise<void> {
      await deleteAllData(await getContext());
      await loadSeed(createSampleHistory(services.clock));
    },
    setPro: (proActive: boolean) =>
      loadSeed({ settings: { proActive, proCheckedAt: services.clock.getNowMs() } }),
  };
}

export type DevTools = ReturnType<typeof createDevTools>;
