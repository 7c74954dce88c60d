import { createWorkerSqlDriver } from '../src/browser/sql/workerSqlDriver';
import '../src/browser/styles.css';

// The worker starts SQLite while the page loads the app's code.
const sql = createWorkerSqlDriver();
import('./startApp').then(({ startApp }) => startApp(sql));

// Without this grant the browser may evict the database when the device runs low on space.
// The API is absent on insecure origins, where the app reports that it cannot store data.
navigator.storage
  ?.persist()
  .catch(error => console.warn('Cannot request persistent storage', error));
