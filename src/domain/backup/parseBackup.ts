import * as v from 'valibot';
import type { EntryRecord, EntryValue, ParameterType, Preferences } from '../../types';
import { RATINGS } from '../entryValue';
import { TYPE_CAPABILITIES } from '../parameterTypes';
import { FileError, type RecordFault, type RecordKind } from '../transfer/fileError';
import { BACKUP_SCHEMA_VERSION, type BackupRecords, TABLE_NAMES } from './format';
import {
  ChartPresetSchema,
  DashboardCardSchema,
  EntrySchema,
  GoalSchema,
  GroupSchema,
  ParameterSchema,
  ParameterTagSchema,
  ReminderSchema,
  SettingsSchema,
  TagSchema,
  WidgetConfigSchema,
} from './recordSchemas';

export interface Backup {
  records: BackupRecords;
  settings: Preferences & { updatedAt: number | null };
  /** Not validated yet: `createEntryParser` does that while earlier entries are being written. */
  rawEntries: readonly unknown[];
}

const EnvelopeSchema = v.looseObject({ schemaVersion: v.unknown() });
const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const PARSE_CONFIG = { abortEarly: true, message: 'invalidField' };
const REFERENCED_TABLES = {
  groupId: 'groups',
  tagId: 'tags',
  parameterId: 'parameters',
  parameterIds: 'parameters',
} as const;

function rejectRecord(kind: RecordKind, index: number, fault: RecordFault, field = ''): never {
  throw new FileError({ code: 'invalidRecord', kind, index, fault, field });
}

function parseRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  kind: RecordKind,
  index: number,
): Output {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (result.success) {
    return result.output;
  }
  const [{ path, message }] = result.issues;
  if (!path) {
    rejectRecord(kind, index, 'notRecord');
  }
  const [{ key, value }] = path;
  const fault = value === undefined || value === null ? 'missingField' : (message as RecordFault);
  return rejectRecord(kind, index, fault, String(key));
}

function assertUniqueIds(records: BackupRecords): void {
  for (const kind of TABLE_NAMES) {
    const ids = new Set<string>();
    records[kind].forEach(({ id }, index) => {
      if (ids.has(id)) {
        rejectRecord(kind, index, 'repeatedId');
      }
      ids.add(id);
    });
  }
}

function assertReferencesExist(records: BackupRecords): void {
  const tables = Object.entries(records) as [RecordKind, Record<string, unknown>[]][];
  for (const [field, tableName] of Object.entries(REFERENCED_TABLES)) {
    const existingIds = new Set<unknown>(records[tableName].map(({ id }) => id));
    for (const [kind, table] of tables) {
      table.forEach((record, index) => {
        const referencedIds = [record[field] ?? []].flat();
        if (!referencedIds.every(id => existingIds.has(id))) {
          rejectRecord(kind, index, 'danglingReference', field);
        }
      });
    }
  }
}

function assertGoalsAreNumeric({ goals, parameters }: BackupRecords): void {
  const numericIds = new Set(
    parameters.filter(({ type }) => TYPE_CAPABILITIES[type].isNumeric).map(({ id }) => id),
  );
  const index = goals.findIndex(goal => !numericIds.has(goal.parameterId));
  if (index !== -1) {
    rejectRecord('goals', index, 'wrongValueType');
  }
}

/** Validates everything in the parsed JSON `content` except the entries. */
export function parseBackup(content: unknown): Backup {
  if (!v.is(EnvelopeSchema, content)) {
    throw new FileError({ code: 'notBackup' });
  }
  if (!v.is(VersionSchema, content.schemaVersion)) {
    throw new FileError({ code: 'missingSection', section: 'schemaVersion' });
  }
  if (content.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new FileError({ code: 'newerVersion' });
  }
  const sections: Record<string, unknown> = content;

  function getSection(section: RecordKind): unknown[] {
    const inputs = sections[section];
    if (!Array.isArray(inputs)) {
      throw new FileError({ code: 'missingSection', section });
    }
    return inputs;
  }

  function parseSection<Output>(kind: RecordKind, schema: v.GenericSchema<unknown, Output>) {
    return getSection(kind).map((input, index) => parseRecord(schema, input, kind, index));
  }

  const records: BackupRecords = {
    parameters: parseSection('parameters', ParameterSchema),
    groups: parseSection('groups', GroupSchema),
    tags: parseSection('tags', TagSchema),
    parameterTags: parseSection('parameterTags', ParameterTagSchema),
    goals: parseSection('goals', GoalSchema),
    reminders: parseSection('reminders', ReminderSchema),
    dashboardCards: parseSection('dashboardCards', DashboardCardSchema),
    chartPresets: parseSection('chartPresets', ChartPresetSchema),
    widgetConfigs: parseSection('widgetConfigs', WidgetConfigSchema),
  };
  assertUniqueIds(records);
  assertReferencesExist(records);
  assertGoalsAreNumeric(records);
  return {
    records,
    settings: parseRecord(SettingsSchema, sections.settings, 'settings', 0),
    rawEntries: getSection('entries'),
  };
}

/** Today's min, max, decimals and options do not apply: older entries may predate them. */
function isValueOfType({ numValue, textValue }: EntryValue, type: ParameterType): boolean {
  if (!TYPE_CAPABILITIES[type].isNumeric) {
    return numValue === null && textValue !== null;
  }
  if (numValue === null || textValue !== null) {
    return false;
  }
  if (type === 'boolean') {
    return numValue === 0 || numValue === 1;
  }
  return type === 'number' || RATINGS.includes(numValue);
}

export function hasEntriesOfParameter({ rawEntries }: Backup, parameterId: string): boolean {
  return rawEntries.some(input => (input as EntryRecord | null)?.parameterId === parameterId);
}

/**
 * Returns a function that validates one raw entry; call it once for each. `parameterAliases` maps a
 * parameter id of the file to the id under which that parameter is stored.
 */
export function createEntryParser(backup: Backup, parameterAliases: ReadonlyMap<string, string>) {
  const targets = new Map(
    backup.records.parameters.map(({ id, type }) => [
      id,
      { type, parameterId: parameterAliases.get(id) ?? id },
    ]),
  );
  const entryIds = new Set<string>();

  return function parseEntry(input: unknown, index: number): EntryRecord {
    const entry = parseRecord(EntrySchema, input, 'entries', index);
    const target =
      targets.get(entry.parameterId) ??
      rejectRecord('entries', index, 'danglingReference', 'parameterId');
    const valueField = TYPE_CAPABILITIES[target.type].isNumeric ? 'numValue' : 'textValue';
    if (entry.numValue === null && entry.textValue === null) {
      rejectRecord('entries', index, 'missingField', valueField);
    }
    if (!isValueOfType(entry, target.type)) {
      rejectRecord('entries', index, 'wrongValueType');
    }
    if (entryIds.has(entry.id)) {
      rejectRecord('entries', index, 'repeatedId');
    }
    entryIds.add(entry.id);
    return {
      id: entry.id,
      parameterId: target.parameterId,
      instantMs: entry.timestamp.instantMs,
      offsetMinutes: entry.timestamp.offsetMinutes,
      dateOnly: entry.dateOnly,
      numValue: entry.numValue,
      textValue: entry.textValue,
      note: entry.note,
      createdAt: entry.createdAt,
      updatedAt: entry.updatedAt ?? entry.createdAt,
    };
  };
}
