import { startWorkerSqlDriver } from '../src/browser/sql/workerSqlDriver';

async function startWebEdition(): Promise<void> {
  // A worker cannot start while the page's thread is busy, so the app's modules are evaluated later.
  const sql = await startWorkerSqlDriver();
  const { startApp } = await import('./startApp');
  startApp(sql);

  // Without this grant the browser may evict the database when the device runs low on space.
  // The API is absent on insecure origins, where the app reports that it cannot store data.
  navigator.storage
    ?.persist()
    .catch(error => console.warn('Cannot request persistent storage', error));
}

// Browser APIs can capture a stack trace, and a top-level frame makes V8 reparse the whole bundle.
queueMicrotask(startWebEdition);
