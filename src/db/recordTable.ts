import { zip } from 'd3-array';
import { ValidationError } from '../domain/validation';
import type { SqlExecutor, SqlRow, SqlValue } from '../services/sql';
import { selectTuples } from './selectTuples';

/** How each field of an entity is stored. Column names equal field names. */
export type ColumnEncodings<Entity> = Record<keyof Entity & string, 'plain' | 'boolean' | 'json'>;

export function encodeField(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

export function decodeRow<Entity>(row: SqlRow, encodings: ColumnEncodings<Entity>): Entity {
  const entity: Record<string, unknown> = { ...row };
  for (const [column, encoding] of Object.entries(encodings)) {
    const value = row[column];
    if (encoding === 'boolean') {
      entity[column] = value === 1;
    } else if (encoding === 'json' && typeof value === 'string') {
      entity[column] = JSON.parse(value);
    }
  }
  return entity as Entity;
}

export interface RecordTable<Entity> {
  list(db: SqlExecutor): Promise<Entity[]>;
  find(db: SqlExecutor, id: string): Promise<Entity | null>;
  /** Rejects with `recordMissing` when `entity` references a deleted record. */
  upsert(db: SqlExecutor, entity: Entity): Promise<void>;
  delete(db: SqlExecutor, id: string): Promise<void>;
}

/** The statements shared by the small tables whose rows have an `id`. */
export function defineRecordTable<Entity extends { id: string }>(
  tableName: string,
  orderBy: string,
  encodings: ColumnEncodings<Entity>,
): RecordTable<Entity> {
  const columns = Object.keys(encodings) as (keyof Entity & string)[];
  const selectSql = `SELECT ${columns.join(', ')} FROM ${tableName}`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  // INSERT OR REPLACE would delete the old row and cascade to its children.
  const upsertSql = `INSERT INTO ${tableName} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;

  return {
    async list(db) {
      const tuples = await selectTuples(db, columns.join(), `${selectSql} ORDER BY ${orderBy}`, []);
      return tuples.map(tuple => decodeRow(Object.fromEntries(zip(columns, tuple)), encodings));
    },
    async find(db, id) {
      const [row] = await db.execute(`${selectSql} WHERE id = ?`, [id]);
      return row ? decodeRow(row, encodings) : null;
    },
    async upsert(db, entity) {
      const values = columns.map(column => encodeField(entity[column]));
      try {
        await db.execute(upsertSql, values);
      } catch (error) {
        // The phone's SQLite driver reports errors as text without a code.
        const isParentMissing = String(error).includes('FOREIGN KEY constraint failed');
        throw isParentMissing ? new ValidationError({ code: 'recordMissing' }) : error;
      }
    },
    async delete(db, id) {
      await db.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
    },
  };
}
