import type { SqlExecutor } from '../services/sql';
import type { Settings } from '../types';
import { type ColumnEncodings, decodeRow, encodeField } from './recordTable';

const ENCODINGS: ColumnEncodings<Settings> = {
  theme: 'plain',
  weekStart: 'plain',
  dayStartHour: 'plain',
  updatedAt: 'plain',
  proActive: 'boolean',
  proCheckedAt: 'plain',
  lastBackupAt: 'plain',
  unexportedSince: 'plain',
  erasePending: 'boolean',
};
const COLUMNS = Object.keys(ENCODINGS) as (keyof Settings)[];

export async function getSettings(db: SqlExecutor): Promise<Settings> {
  const [row] = await db.execute(`SELECT ${COLUMNS.join(', ')} FROM settings`);
  if (!row) {
    throw new Error('The settings table has no row');
  }
  return decodeRow(row, ENCODINGS);
}

/** Only entries whose hour lies between the two day starts change their day. */
async function shiftEntryDays(
  db: SqlExecutor,
  oldStartHour: number,
  newStartHour: number,
): Promise<void> {
  await db.execute('UPDATE entries SET day = day + ? WHERE hour >= ? AND hour < ?', [
    Math.sign(oldStartHour - newStartHour),
    Math.min(oldStartHour, newStartHour),
    Math.max(oldStartHour, newStartHour),
  ]);
}

/** Must run in a transaction, because a new `dayStartHour` also rewrites `entries.day`. */
export async function updateSettings(db: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  const oldSettings = await getSettings(db);
  const newSettings = { ...oldSettings, ...changes };
  await db.execute(
    `UPDATE settings SET ${COLUMNS.map(column => `${column} = ?`).join(', ')}`,
    COLUMNS.map(column => encodeField(newSettings[column])),
  );
  if (newSettings.dayStartHour !== oldSettings.dayStartHour) {
    await shiftEntryDays(db, oldSettings.dayStartHour, newSettings.dayStartHour);
  }
}
