import { mountApp } from '../src/browser/mountApp';
import { createBrowserServices } from '../src/browser/services';
import { startWorkerSqlDriver } from '../src/browser/sql/workerSqlDriver';
import { DevApp } from './DevApp';
import { createDevTools, type DevTools } from './devTools';
import type { Seed } from './seed';

type InitialData = Seed & { isPro?: boolean; withSampleHistory?: boolean; fillsWindow?: boolean };

// Browser tests arrange their data and control the stand-ins through these globals.
declare global {
  interface Window {
    devTools: DevTools;
    initialData?: InitialData;
  }
}

const devTools = createDevTools(createBrowserServices(await startWorkerSqlDriver()), localStorage);
window.devTools = devTools;

async function loadInitialData({ isPro, withSampleHistory, ...seed }: InitialData): Promise<void> {
  if (withSampleHistory) {
    await devTools.loadSampleHistory();
  }
  await devTools.loadSeed(seed);
  if (isPro) {
    await devTools.setPro(true);
  }
}

if (window.initialData) {
  await loadInitialData(window.initialData);
}
mountApp(<DevApp devTools={devTools} fillsWindow={window.initialData?.fillsWindow} />);
