import { insertParameterTag, listParameterTags } from '../db/parameterTags';
import { groupTable, reminderTable, tagTable } from '../db/tables';
import { getNextSortKey } from '../domain/ordering';
import { TEXT_LIMITS } from '../domain/text';
import { validateName } from '../domain/validation';
import type { SqlExecutor } from '../services/sql';
import type { Group, ParameterTag, Tag } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
import { requireRecord } from './requireRecord';
import { saveOrder } from './saveOrder';

/** Groups and tags have the same fields and share their actions as "categories". */
export type Category = Group | Tag;
export type CategoryKind = 'group' | 'tag';

/** Without `id` it describes a new category. */
export type CategoryDraft = Pick<Category, 'name' | 'color'> & { id?: string };

const TABLES = { group: groupTable, tag: tagTable };

/** Validates and stores `draft` inside the caller's transaction. */
export async function upsertCategory(
  db: SqlExecutor,
  kind: CategoryKind,
  { id, name, color }: CategoryDraft,
  nowMs: number,
): Promise<Category> {
  const categories = await TABLES[kind].list(db);
  const otherNames = categories.filter(other => other.id !== id).map(other => other.name);
  const identity =
    id === undefined
      ? { id: createId(nowMs), sortOrder: getNextSortKey(categories.map(other => other.sortOrder)) }
      : requireRecord(categories.find(stored => stored.id === id));
  const category = {
    ...identity,
    name: validateName(name, TEXT_LIMITS[`${kind}Name`], otherNames),
    color,
    updatedAt: nowMs,
  };
  await TABLES[kind].upsert(db, category);
  return category;
}

export function saveCategory(
  { store, services }: ActionContext,
  kind: CategoryKind,
  draft: CategoryDraft,
): Promise<Category> {
  return store.write(db => upsertCategory(db, kind, draft, services.clock.getNowMs()));
}

export function reorderCategories(
  context: ActionContext,
  kind: CategoryKind,
  orderedIds: readonly string[],
): Promise<void> {
  return saveOrder(context, TABLES[kind], 'sortOrder', orderedIds);
}

export async function countGroupReminders(db: SqlExecutor, groupId: string): Promise<number> {
  return (await reminderTable.list(db)).filter(reminder => reminder.groupId === groupId).length;
}

/** The foreign keys ungroup the group's parameters and delete its reminders. */
export function deleteGroup({ store }: ActionContext, groupId: string): Promise<void> {
  return store.write(db => groupTable.delete(db, groupId));
}

function restoreTag({ store }: ActionContext, tag: Tag, links: ParameterTag[]): Promise<void> {
  return store.write(async db => {
    const otherNames = (await tagTable.list(db)).map(other => other.name);
    validateName(tag.name, TEXT_LIMITS.tagName, otherNames);
    await tagTable.upsert(db, tag);
    for (const link of links) {
      await insertParameterTag(db, link);
    }
  });
}

export function deleteTag(context: ActionContext, tagId: string): Promise<Undo> {
  return context.store.write(async db => {
    const tag = requireRecord(await tagTable.find(db, tagId));
    const links = (await listParameterTags(db)).filter(link => link.tagId === tagId);
    await tagTable.delete(db, tagId);
    return () => restoreTag(context, tag, links);
  });
}
