import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';

const parameters = [
  { name: 'Weight', entries: [['2027-01-20T06:30', 72]] },
  {
    name: 'Systolic',
    group: 'Blood pressure',
    entries: [
      ['2027-01-20T07:00', 128, 'left arm'],
      ['2026-06-01T07:00', 150],
    ],
  },
  { name: 'Diastolic', group: 'Blood pressure', entries: [['2027-01-20T07:00', 82]] },
];

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: '/report', parameters });
  await page.getByRole('radio', { name: 'Blood pressure' }).click();
  await expect(page.getByText('23 Dec 2026 – 21 Jan 2027 · 2 entries')).toBeVisible();
});

test('the report of a group has one row per reading', async ({ page, context }) => {
  await page.getByRole('switch', { name: 'Include notes' }).click();
  const { text: html } = await downloadFile(page, 'Download');
  const reportPage = await context.newPage();
  await reportPage.setContent(html);
  await expect(reportPage.getByRole('cell')).toHaveText([
    'Wed 20 Jan 2027',
    '07:00',
    '128',
    '82',
    'left arm',
  ]);
});

test('the same selection exports as CSV, without notes by default', async ({ page }) => {
  const lines = (await downloadFile(page, 'Export CSV')).text.trim().split('\r\n');
  expect(lines.slice(1)).toEqual([
    'Systolic,2027-01-20T07:00:00+01:00,128,',
    'Diastolic,2027-01-20T07:00:00+01:00,82,',
  ]);
});
