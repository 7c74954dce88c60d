import type { SqlExecutor } from '../services/sql';
import type { ParameterTag } from '../types';

export function listParameterTags(db: SqlExecutor): Promise<ParameterTag[]> {
  return db.execute<ParameterTag>('SELECT parameterId, tagId FROM parameterTags ORDER BY rowid');
}

/** Does nothing when the link exists, or when its parameter or tag has been deleted. */
export async function insertParameterTag(db: SqlExecutor, link: ParameterTag): Promise<void> {
  await db.execute(
    `INSERT OR IGNORE INTO parameterTags (parameterId, tagId)
    SELECT p.id, t.id FROM parameters p, tags t WHERE p.id = ? AND t.id = ?`,
    [link.parameterId, link.tagId],
  );
}

export async function replaceParameterTags(
  db: SqlExecutor,
  parameterId: string,
  tagIds: readonly string[],
): Promise<void> {
  await db.execute('DELETE FROM parameterTags WHERE parameterId = ?', [parameterId]);
  for (const tagId of tagIds) {
    await insertParameterTag(db, { parameterId, tagId });
  }
}
