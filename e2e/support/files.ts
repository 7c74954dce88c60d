import { readFileSync } from 'node:fs';
import { buildBackupText, buildFileEntries } from '../../src/test-utils/backupFiles';

export const LARGE_BACKUP = buildBackupText({ entries: buildFileEntries(15_000) });

export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** `file` is a path or the result of `createFile`. */
export async function chooseFile(page, file, buttonName = 'Choose file') {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserEvent).setFiles(file);
}

export function pickBackup(page, text) {
  return chooseFile(page, createFile('backup.json', text), 'Import backup');
}

/** Starts importing `LARGE_BACKUP` and withholds its last batch until `window.resumeImport()`. */
export async function startPausedImport(page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    // Later requests wait too, because statements must reach the worker in order.
    let resumption = Promise.resolve();
    Worker.prototype.postMessage = function (request) {
      if (String(request.params).includes('entry-14999')) {
        resumption = new Promise(resolve => (window.resumeImport = resolve));
      }
      resumption.then(() => postMessage.call(this, request));
    };
  });
  await pickBackup(page, LARGE_BACKUP);
  await page.waitForFunction(() => 'resumeImport' in window);
}
