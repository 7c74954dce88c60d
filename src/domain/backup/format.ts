import type {
  ChartPreset,
  DashboardCard,
  EntryRecord,
  Goal,
  Group,
  Parameter,
  ParameterTag,
  Reminder,
  Settings,
  Tag,
  WidgetConfig,
} from '../../types';
import { formatIsoInstant, formatIsoTimestamp } from '../isoTimestamp';

export const BACKUP_SCHEMA_VERSION = 1;

/** The records of a backup other than its entries and settings. */
export interface BackupRecords {
  groups: Group[];
  tags: Tag[];
  parameters: Parameter[];
  goals: Goal[];
  reminders: Reminder[];
  dashboardCards: DashboardCard[];
  chartPresets: ChartPreset[];
  widgetConfigs: WidgetConfig[];
  parameterTags: ParameterTag[];
}

/** The tables whose records have an id. Each references only earlier ones. */
export const TABLE_NAMES = [
  'groups',
  'tags',
  'parameters',
  'goals',
  'reminders',
  'dashboardCards',
  'chartPresets',
  'widgetConfigs',
] as const;

function replaceField(field: string, value: unknown): unknown {
  if (field === 'notificationIds') {
    return undefined;
  }
  const isInstant = field === 'createdAt' || field === 'updatedAt';
  return isInstant && typeof value === 'number' ? formatIsoInstant(value) : value;
}

function formatTable(name: string, records: readonly object[]): string {
  const lines = records.map(record => `\n${JSON.stringify(record, replaceField)}`);
  return `"${name}":[${lines.join(',')}]`;
}

/** A backup is this head, the output of `formatBackupEntries` for each page, and `BACKUP_TAIL`. */
export function formatBackupHead(
  records: BackupRecords,
  { theme, weekStart, dayStartHour, updatedAt }: Settings,
  exportedAt: number,
): string {
  return [
    `{"schemaVersion":${BACKUP_SCHEMA_VERSION}`,
    `"exportedAt":"${formatIsoInstant(exportedAt)}"`,
    `"settings":${JSON.stringify({ theme, weekStart, dayStartHour, updatedAt }, replaceField)}`,
    ...Object.entries(records).map(([name, table]) => formatTable(name, table)),
    '"entries":[',
  ].join(',\n');
}

export const BACKUP_TAIL = ']}\n';

/** A template is up to twice as fast here as `JSON.stringify` of an object. */
function formatEntry(entry: EntryRecord): string {
  const createdAt = formatIsoInstant(entry.createdAt);
  const updatedAt =
    entry.updatedAt === entry.createdAt ? createdAt : formatIsoInstant(entry.updatedAt);
  return (
    `{"id":${JSON.stringify(entry.id)},"parameterId":${JSON.stringify(entry.parameterId)}` +
    `,"timestamp":"${formatIsoTimestamp(entry)}"${entry.dateOnly ? ',"dateOnly":true' : ''}` +
    `,"numValue":${entry.numValue},"textValue":${JSON.stringify(entry.textValue)}` +
    `,"note":${JSON.stringify(entry.note)},"createdAt":"${createdAt}","updatedAt":"${updatedAt}"}`
  );
}

/** `entries` must not be empty. */
export function formatBackupEntries(entries: readonly EntryRecord[], isFirstPage: boolean): string {
  return (isFirstPage ? '\n' : ',\n') + entries.map(formatEntry).join(',\n');
}
