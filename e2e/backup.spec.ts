import { createFirstParameter, deleteAllData, openTab } from './support/controls';
import { runSql } from './support/database';
import { downloadFile, LARGE_BACKUP, pickBackup, startPausedImport } from './support/files';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { listStoredEntries, pressKeys } from './support/logging';

const WATER = { name: 'Water', entries: [['2026-12-01T08:00', 250]] };

test('acceptance 7: create, log, chart and export all work offline', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await createFirstParameter(page, 'Weight');
  await page.getByRole('button', { name: 'Log Weight' }).click();
  await pressKeys(page, '7', '2');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await openTab(page, 'Charts');
  await expect(page.getByLabel(/chart.*Weight.*72/i)).toBeVisible();
  await openTab(page, 'Settings');

  const { text } = await downloadFile(page, 'Export backup');
  expect(JSON.parse(text).entries).toMatchObject([{ numValue: 72 }]);
});

test('acceptance 10: export, delete all and import restores every record', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings', withSampleHistory: true });
  const { text } = await downloadFile(page, 'Export backup');
  const original = JSON.parse(text);
  await deleteAllData(page);

  await openTab(page, 'Settings');
  await pickBackup(page, text);
  await expect(page.getByRole('dialog', { name: 'Import complete' })).toContainText(
    `${original.entries.length.toLocaleString('en-GB')}entries added`,
  );
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Done' }).click();

  const restored = JSON.parse((await downloadFile(page, 'Export backup')).text);
  expect(restored).toEqual({ ...original, exportedAt: restored.exportedAt });
});

test('acceptance 12: a truncated file shows an error and changes nothing', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings', parameters: [WATER] });
  await pickBackup(page, LARGE_BACKUP.slice(0, 100_000));
  await expect(page.getByRole('status')).toContainText('The file ends early');
  expect(await listStoredEntries(page)).toMatchObject([{ value: 250 }]);
  expect(await runSql(page, 'SELECT name FROM parameters')).toEqual([{ name: 'Water' }]);
});

test('closing the tab during an import leaves the old data intact', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ path: '/settings', parameters: [WATER] });
  // Spills uncommitted pages to the file early, as an import larger than the cache does.
  await runSql(page, 'PRAGMA cache_size = 10');
  await startPausedImport(page);
  await page.close();

  const newPage = await context.newPage();
  await newPage.goto('/settings');
  await expect(newPage.getByRole('heading', { name: 'Your data' })).toBeVisible();
  expect(await runSql(newPage, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await listStoredEntries(newPage)).toMatchObject([{ value: 250 }]);
  expect(await runSql(newPage, 'SELECT name FROM parameters')).toEqual([{ name: 'Water' }]);
});

test('a long import shows progress and can be cancelled', async ({ page, openApp }) => {
  await openApp({ path: '/settings', parameters: [WATER] });
  await startPausedImport(page);
  await expect(page.getByRole('progressbar', { name: 'Importing backup' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.evaluate(() => window.resumeImport());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('status')).toBeEmpty();
  expect(await listStoredEntries(page)).toMatchObject([{ value: 250 }]);
});

test('Export CSV downloads a dated file and does not count as a backup', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings', parameters: [WATER] });
  expect(await downloadFile(page, 'Export CSV')).toEqual({
    name: 'daynotch-entries-2027-01-21.csv',
    text: '\uFEFFparameter,timestamp,value,note\r\nWater,2026-12-01T08:00:00+01:00,250,\r\n',
  });
  await expect(page.getByText('No backup yet')).toBeVisible();
});

test("the Dashboard's nudge exports a backup, whose time Settings shows", async ({
  page,
  openApp,
}) => {
  await openApp({ parameters: [WATER] });
  await downloadFile(page, 'Export backup');
  await expect(page.getByText('Time for a backup')).toBeHidden();
  await openTab(page, 'Settings');
  await expect(page.getByText(/Last backup: today, 14:3\d/)).toBeVisible();
});

test('the nudge can be dismissed', async ({ page, openApp }) => {
  await openApp({ parameters: [WATER] });
  await page.getByRole('button', { name: 'Dismiss backup reminder' }).click();
  await expect(page.getByText('Time for a backup')).toBeHidden();
});
