import type { SearchPattern } from '../domain/search';
import type { SqlExecutor } from '../services/sql';
import type { Entry } from '../types';
import { selectEntries } from './entries';

/** The newest `limit` entries whose note or free text matches one pattern of every list. */
export function listMatchingEntries(
  db: SqlExecutor,
  patternLists: readonly SearchPattern[][],
  limit: number,
): Promise<Entry[]> {
  // Reading each parameter's index backwards ends the scan as soon as `limit` rows match.
  function createMatchSql(column: string, indexName: string, keySql: string): string {
    const conditions = patternLists.map(
      patterns =>
        `AND (${patterns.map(() => `${column} LIKE ? AND ${column} GLOB ?`).join(' OR ')})`,
    );
    return `SELECT sequence FROM (
      SELECT sequence FROM entries INDEXED BY ${indexName}
      WHERE parameterKey = ${keySql} AND ${column} IS NOT NULL ${conditions.join(' ')}
      ORDER BY day DESC, instantMs DESC, sequence DESC LIMIT ?)`;
  }

  const matchParams = [...patternLists.flat().flatMap(({ like, glob }) => [like, glob]), limit];
  return selectEntries(
    db,
    `FROM parameters p CROSS JOIN entries e ON e.sequence IN (
       ${createMatchSql('note', 'entriesWithNote', 'p.parameterKey')}
       UNION ALL
       ${createMatchSql('textValue', 'entriesWithText', "iif(p.type = 'text', p.parameterKey, NULL)")})
     ORDER BY e.day DESC, e.instantMs DESC, e.sequence DESC LIMIT ?`,
    [...matchParams, ...matchParams, limit],
  );
}
