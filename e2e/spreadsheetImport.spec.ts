import { chooseFile, createFile } from './support/files';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const FIXTURE_DIRECTORY = 'src/domain/spreadsheet/__tests__/fixtures';
const PATH = '/import';

test('asks what the file cannot settle before it imports', async ({ page, openApp }) => {
  await openApp({ path: PATH });
  await chooseFile(page, `${FIXTURE_DIRECTORY}/tabs-durations.csv`);
  await expect(page.getByRole('button', { name: 'Answer 2 questions to import' })).toBeDisabled();

  await page.getByRole('radio', { name: '12480 Thousands mark' }).click();
  await page.getByRole('radio', { name: '7 h 30 min' }).click();
  await expect(page.getByRole('button', { name: 'Import 9 entries' })).toBeEnabled();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Import 9 entries' }).click();

  await expect(page.getByRole('dialog', { name: 'Import complete' })).toContainText(
    '9entries added',
  );
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Stretched/ }).first()).toBeVisible();
});

test('names the unreadable lines and offers the rest', async ({ page, openApp }) => {
  await openApp({ path: PATH });
  await chooseFile(page, `${FIXTURE_DIRECTORY}/two-bad-rows.csv`);

  await expect(page.getByText('Line 3“2024-02-30” isn’t a valid date')).toBeVisible();
  await expect(page.getByText('Line 4 · weight“seventy” isn’t a number')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 3 entries' })).toBeEnabled();
});

test('a column can be left out, and another renamed', async ({ page, openApp }) => {
  await openApp({ path: PATH });
  await chooseFile(page, `${FIXTURE_DIRECTORY}/pressure-mdy.csv`);
  await page.getByRole('switch', { name: 'Include Pulse' }).click();
  await page.getByRole('button', { name: 'Change SYS' }).click();
  await page.getByLabel('Name').fill('dia');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('This name is already in use')).toBeVisible();
  await page.getByLabel('Name').fill('Systolic');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('group', { name: 'Systolic' })).toContainText('from “SYS”');
  await expect(page.getByRole('button', { name: 'Import 8 entries' })).toBeEnabled();
});

test('a column sent to an existing parameter skips what that holds', async ({ page, openApp }) => {
  await openApp({
    path: PATH,
    parameters: [{ name: 'Weight', entries: [['2024-03-05T07:00', 70]] }],
  });
  await chooseFile(
    page,
    createFile('scale.csv', 'date,mass\n2024-03-05 07:00,70\n2024-03-06 07:00,71'),
  );
  await page.getByRole('button', { name: 'Change Mass' }).click();
  await page.getByRole('radio', { name: 'Existing' }).click();
  await page.getByRole('radio', { name: 'Weight' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('1 entry is already stored')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
});

test('Undo leaves the app empty again', async ({ page, openApp }) => {
  await openApp({ path: PATH });
  await chooseFile(page, `${FIXTURE_DIRECTORY}/title-semicolons.csv`);
  await page.getByRole('button', { name: 'Import 3 entries' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Import undone')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Create your first parameter').first()).toBeVisible();
});

test('says how to save a workbook as CSV', async ({ page, openApp }) => {
  await openApp({ path: PATH });
  await chooseFile(page, createFile('weights.xlsx', [0x50, 0x4b, 0x03, 0x04, 0x00, 0xff]));

  await expect(page.getByRole('alert')).toContainText('save the sheet as “CSV UTF-8”');
});
