import type { OptionRename } from '../domain/parameterDraft';
import type { SqlExecutor } from '../services/sql';
import { PARAMETER_KEY_SQL } from './entries';

/** Applies all `renames` in one statement, so that two options can exchange their names. */
export async function renameEntryOptions(
  db: SqlExecutor,
  parameterId: string,
  renames: readonly OptionRename[],
  updatedAt: number,
): Promise<void> {
  if (renames.length === 0) {
    return;
  }
  await db.execute(
    `UPDATE entries SET textValue = renames.value ->> 'newName', updatedAt = ?3
     FROM json_each(?2) AS renames
     WHERE parameterKey = ${PARAMETER_KEY_SQL} AND textValue = renames.value ->> 'oldName'`,
    [parameterId, JSON.stringify(renames), updatedAt],
  );
}
