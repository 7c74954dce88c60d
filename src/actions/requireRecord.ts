import { parameterTable } from '../db/tables';
import { hasSameValueType } from '../domain/parameterTypes';
import { ValidationError } from '../domain/validation';
import type { SqlExecutor } from '../services/sql';
import type { Parameter } from '../types';

/** For a record that may have been deleted since the screen read it. */
export function requireRecord<Entity>(record: Entity | null | undefined): Entity {
  if (!record) {
    throw new ValidationError({ code: 'recordMissing' });
  }
  return record;
}

/** For Undo: a value of the earlier type would make every later backup invalid. */
export async function assertTypeUnchanged(db: SqlExecutor, parameter: Parameter): Promise<void> {
  if (!hasSameValueType(parameter, requireRecord(await parameterTable.find(db, parameter.id)))) {
    throw new ValidationError({ code: 'typeChanged' });
  }
}
