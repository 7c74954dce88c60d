import { readFileSync } from 'node:fs';
import { buildBackupText, buildFileEntries } from '../../src/test-utils/backupFiles';

export const LARGE_BACKUP = buildBackupText({ entries: buildFileEntries(15_000) });

export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

export async function pickBackup(page, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import backup' }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Starts importing `LARGE_BACKUP` and withholds its last batch until `window.resumeImport()`. */
export async function startPausedImport(page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (String(request.params).includes('entry-14999')) {
        window.resumeImport = () => postMessage.call(this, request);
      } else {
        postMessage.call(this, request);
      }
    };
  });
  await pickBackup(page, LARGE_BACKUP);
  await page.waitForFunction(() => 'resumeImport' in window);
}
