// Runs one operation on a database file and prints the first line of each statement before it runs.
// At `pauseIndex` it blocks, so that the parent can kill it at exactly that statement.
import { readFileSync, writeSync } from 'node:fs';
import { deleteAllData } from '../../actions/deleteAllData';
import { openStore } from '../../db/openStore';
import { createMemoryFiles } from '../memoryFiles';
import { createTestClock } from '../testClock';
import { importBackupText } from '../transfer';
import { openFileConnection } from './fileConnection';

const { operation, databasePath, backupPath, pauseIndex } = JSON.parse(process.argv[2]);

const OPERATIONS = {
  // Opening the store applies the pending schema steps.
  schemaStep: async () => {},
  import: context => importBackupText(context, readFileSync(backupPath)),
  deleteAll: deleteAllData,
};

async function openReportingConnection() {
  const connection = openFileConnection(databasePath);
  // Spills uncommitted pages to the file early, as a transaction larger than the cache does.
  await connection.execute('PRAGMA cache_size = 10');
  let statementIndex = 0;
  return {
    ...connection,
    async execute(sql, params) {
      writeSync(1, `${sql.split('\n')[0]}\n`);
      if (statementIndex++ === pauseIndex) {
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
      }
      return sql.startsWith('PRAGMA cache_size') ? [] : connection.execute(sql, params);
    },
  };
}

const services = {
  clock: createTestClock('2027-01-21T14:30:00Z', 'UTC'),
  files: createMemoryFiles(),
  flags: { clear: async () => {} },
};
openStore({ open: openReportingConnection }).then(store =>
  OPERATIONS[operation]({ store, services }),
);
