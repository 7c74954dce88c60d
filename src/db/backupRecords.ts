import { type BackupRecords, TABLE_NAMES } from '../domain/backup/format';
import type { SqlExecutor } from '../services/sql';
import { insertParameterTag, listParameterTags } from './parameterTags';
import type { RecordTable } from './recordTable';
import {
  chartPresetTable,
  dashboardCardTable,
  goalTable,
  groupTable,
  parameterTable,
  reminderTable,
  tagTable,
  widgetConfigTable,
} from './tables';

const TABLES: Record<(typeof TABLE_NAMES)[number], RecordTable<{ id: string }>> = {
  groups: groupTable,
  tags: tagTable,
  parameters: parameterTable,
  goals: goalTable,
  reminders: reminderTable,
  dashboardCards: dashboardCardTable,
  chartPresets: chartPresetTable,
  widgetConfigs: widgetConfigTable,
};

export async function listBackupRecords(db: SqlExecutor): Promise<BackupRecords> {
  const tables = await Promise.all(
    TABLE_NAMES.map(async name => [name, await TABLES[name].list(db)]),
  );
  return { ...Object.fromEntries(tables), parameterTags: await listParameterTags(db) };
}

/** Writes the difference between two states. An unchanged record is the same object in both. */
export async function writeRecordChanges(
  db: SqlExecutor,
  oldRecords: BackupRecords,
  newRecords: BackupRecords,
): Promise<void> {
  for (const name of TABLE_NAMES) {
    const unchangedRecords = new Set<object>(oldRecords[name]);
    for (const record of newRecords[name].filter(other => !unchangedRecords.has(other))) {
      await TABLES[name].upsert(db, record);
    }
  }
  for (const link of newRecords.parameterTags) {
    await insertParameterTag(db, link);
  }
  // Deletions come last, so that they cascade to no record that has moved to another parent.
  for (const name of TABLE_NAMES) {
    const keptIds = new Set(newRecords[name].map(({ id }) => id));
    for (const record of oldRecords[name].filter(({ id }) => !keptIds.has(id))) {
      await TABLES[name].delete(db, record.id);
    }
  }
}
