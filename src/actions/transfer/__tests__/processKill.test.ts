import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildBackupText, buildFileEntries } from '../../../test-utils/backupFiles';
import { openFileConnection } from '../../../test-utils/crash/fileConnection';
import { dumpDatabase } from '../../../test-utils/transfer';

const CHILD_SCRIPT = require.resolve('../../../test-utils/crash/childProcess');
const TRAVELLER_PATH = require.resolve('../../../test-utils/fixtures/traveller.backup.json');
const PAUSE_COUNT = 7;
const WRITE_STATEMENT = /^(WITH|INSERT|UPDATE|CREATE|DROP|COMMIT|VACUUM)/;
const LONG_STATEMENT = /^(WITH|DROP TABLE entries|COMMIT|VACUUM)/;

const directory = mkdtempSync(join(tmpdir(), 'daynotch-'));
const emptyPath = join(directory, 'empty.sqlite');
const filledPath = join(directory, 'filled.sqlite');
const backupPath = join(directory, 'backup.json');

/** Sends SIGKILL when the child reports the statement at `killIndex`. Resolves to the reported ones. */
async function runChild({ killIndex, ...options }) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', CHILD_SCRIPT, JSON.stringify({ backupPath, ...options })],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const statements = [];
  createInterface({ input: child.stdout }).on('line', statement => {
    if (statements.length === killIndex) {
      child.kill('SIGKILL');
    }
    statements.push(statement);
  });
  const [exitCode] = await once(child, 'close');
  expect(exitCode ?? 0).toBe(0);
  return statements;
}

function copyDatabase(sourcePath) {
  const path = join(mkdtempSync(join(directory, 'run-')), 'database.sqlite');
  copyFileSync(sourcePath, path);
  return path;
}

async function readState(databasePath) {
  const db = openFileConnection(databasePath);
  const [{ integrity_check: integrity }] = await db.execute('PRAGMA integrity_check');
  const content = [await db.execute('PRAGMA user_version'), await dumpDatabase(db)];
  await db.close();
  // `erasePending` only tells the next start to clear what lies outside the database.
  const json = JSON.stringify(content).replace(/"erasePending":\d/, '');
  return { integrity, hash: createHash('sha256').update(json).digest('hex') };
}

function findIndexes(statements, pattern) {
  return [...statements.keys()].filter(index => pattern.test(statements[index]));
}

/** Before evenly spaced writes up to the last, and while each long statement runs. */
function listKillPoints(statements) {
  const writeIndexes = findIndexes(statements, WRITE_STATEMENT);
  const pauseIndexes = Array.from(
    { length: PAUSE_COUNT },
    (_, step) => writeIndexes[Math.ceil(((step + 1) * writeIndexes.length) / PAUSE_COUNT) - 1],
  );
  return [
    ...pauseIndexes.map(index => ({ killIndex: index, pauseIndex: index })),
    ...findIndexes(statements, LONG_STATEMENT).map(index => ({ killIndex: index })),
  ];
}

beforeAll(async () => {
  writeFileSync(emptyPath, '');
  writeFileSync(backupPath, buildBackupText({ entries: buildFileEntries(6000) }));
  await runChild({ operation: 'import', databasePath: filledPath, backupPath: TRAVELLER_PATH });
});

afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['import', filledPath],
  ['deleteAll', filledPath],
  ['schemaStep', emptyPath],
])(
  'a process killed during %s leaves the old or the new state, intact',
  async (operation, sourcePath) => {
    const completedPath = copyDatabase(sourcePath);
    const statements = await runChild({ operation, databasePath: completedPath });
    const oldState = await readState(copyDatabase(sourcePath));
    const newState = await readState(completedPath);
    let rollbackCount = 0;

    for (const killPoint of listKillPoints(statements)) {
      const databasePath = copyDatabase(sourcePath);
      await runChild({ operation, databasePath, ...killPoint });
      const isFileModified = !readFileSync(databasePath).equals(readFileSync(sourcePath));
      const { integrity, hash } = await readState(databasePath);
      expect(integrity).toBe('ok');
      expect([oldState.hash, newState.hash]).toContain(hash);
      rollbackCount += Number(isFileModified && hash !== newState.hash);
    }

    // Proves that some kills left uncommitted pages in the file, which the journal then undid.
    expect(rollbackCount).toBeGreaterThan(0);
  },
);
