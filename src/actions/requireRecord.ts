import { ValidationError } from '../domain/validation';

/** For a record that may have been deleted since the screen read it. */
export function requireRecord<Entity>(record: Entity | null | undefined): Entity {
  if (!record) {
    throw new ValidationError({ code: 'recordMissing' });
  }
  return record;
}
