import { exportBackup } from '../actions/transfer/exportBackup';
import { importBackup } from '../actions/transfer/importBackup';
import { buildBackupText } from './backupFiles';

export async function deliverText({ services }, file) {
  await file.deliver('share');
  return services.files.deliveredFiles.at(-1).text;
}

export async function exportBackupText(context) {
  return deliverText(context, await exportBackup(context));
}

export function importBackupText(context, text, { monitor = {}, ...fileOverrides } = {}) {
  context.services.files.setPickedFile('backup.json', text, fileOverrides);
  return importBackup(context, monitor);
}

export function importSections(context, sections) {
  return importBackupText(context, buildBackupText(sections));
}

/** Every row of every table, by table name. It uses none of the app's own queries. */
export async function dumpDatabase(db) {
  const tables = await db.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const dump = {};
  for (const { name } of tables) {
    dump[name] = await db.execute(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return dump;
}
