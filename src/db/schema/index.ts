import { DatabaseOpenError, type SqlExecutor } from '../../services/sql';
import { runInTransaction } from '../transaction';
import { STEP_001 } from './step001';

/** The step at index N upgrades version N to version N + 1. */
const SCHEMA_STEPS = [STEP_001];

async function applyStep(db: SqlExecutor, stepIndex: number): Promise<void> {
  for (const statement of SCHEMA_STEPS[stepIndex] ?? []) {
    await db.execute(statement);
  }
  await db.execute(`PRAGMA user_version = ${stepIndex + 1}`);
}

export async function upgradeSchema(db: SqlExecutor): Promise<void> {
  const [row] = await db.execute<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_STEPS.length) {
    throw new DatabaseOpenError('newerVersion');
  }
  for (let stepIndex = version; stepIndex < SCHEMA_STEPS.length; stepIndex++) {
    await runInTransaction(db, () => applyStep(db, stepIndex));
  }
}

/** Replaces every table with an empty one, inside the caller's transaction. */
export async function recreateSchema(db: SqlExecutor): Promise<void> {
  // Reverse creation order drops child tables first, which avoids row-by-row cascades.
  const tables = await db.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC",
  );
  for (const { name } of tables) {
    await db.execute(`DROP TABLE ${name}`);
  }
  for (const stepIndex of SCHEMA_STEPS.keys()) {
    await applyStep(db, stepIndex);
  }
}
