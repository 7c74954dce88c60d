import { scrollUntilRendered } from './support/controls';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { saveValue } from './support/logging';

const WEIGHT = {
  name: 'Weight',
  unit: 'kg',
  entries: [
    ['2026-12-10T07:00', 74],
    ['2026-12-28T07:00', 90],
    ['2027-01-01T07:00', 73.5, 'Hotel scale'],
    ['2027-01-21T07:00', 73.3],
  ],
};

function getStatistic(page, name) {
  return page.getByRole('region', { name: 'Statistics' }).getByRole('group', { name, exact: true });
}

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('acceptance 5: entries of 2, 3 and 5 give the statistics of the day', async ({
  page,
  openApp,
}) => {
  const entries = [
    ['2027-01-21T08:00', 2],
    ['2027-01-21T10:00', 3],
    ['2027-01-21T12:00', 5],
  ];
  await openApp({
    path: '/parameters/laps',
    parameters: [{ name: 'Laps', aggregation: 'sum', entries }],
  });
  await selectOption(page, 'Day');
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeVisible();
  for (const name of ['Count: 3', 'Sum: 10', 'Average: 3.33', 'Min: 2', 'Max: 5', 'Latest: 5']) {
    await expect(getStatistic(page, name)).toBeVisible();
  }
});

test('acceptance 6: Sunday and Monday fall into different weeks', async ({ page, openApp }) => {
  const entries = [
    ['2027-01-17T23:30', 4],
    ['2027-01-18T00:30', 1],
  ];
  await openApp({
    path: '/parameters/laps',
    settings: { weekStart: 1 },
    parameters: [{ name: 'Laps', aggregation: 'sum', entries }],
  });
  await selectOption(page, 'Week');
  await expect(getStatistic(page, 'Sum: 1')).toBeVisible();
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(getStatistic(page, 'Sum: 4')).toBeVisible();
});

test('a running month is compared with the same days of the month before', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/parameters/weight', parameters: [WEIGHT] });
  await expect(page.getByText('January 2027 · ↓ 0.6 vs 1 Dec – 21 Dec 2026')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a custom range survives a reload', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight', parameters: [WEIGHT] });
  await selectOption(page, 'Custom');
  await page.getByRole('dialog').getByLabel('From').fill('2026-12-20');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page).toHaveURL(/period=custom&date=2026-12-20&endDate=2027-01-21/);
  await page.reload();
  await expect(getStatistic(page, 'Count: 3')).toBeVisible();
});

test('a tapped point shows its note and opens its day', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight', parameters: [WEIGHT] });
  await page.getByRole('slider', { name: 'Read the chart' }).click({ position: { x: 50, y: 90 } });
  const readout = page.getByRole('button', { name: 'Open 1 Jan · 73.5 kg' });
  await expect(readout).toContainText('Hotel scale');
  await readout.click();
  await expect(page).toHaveURL(/period=day&date=2027-01-01/);
  await expect(getStatistic(page, 'Latest: 73.5')).toBeVisible();
});

test('the arrow keys read the points of the chart', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight', parameters: [WEIGHT] });
  const cursor = page.getByRole('slider', { name: 'Read the chart' });
  await cursor.press('ArrowLeft');
  await expect(cursor).toHaveAttribute('aria-valuetext', '21 Jan · 73.3 kg');
  await cursor.press('ArrowLeft');
  await expect(cursor).toHaveAttribute('aria-valuetext', '1 Jan · 73.5 kg');
});

test('an empty period leads to the latest entry', async ({ page, openApp }) => {
  await openApp({
    path: '/parameters/run',
    parameters: [{ name: 'Run', entries: [['2021-06-30T07:00', 5.5]] }],
  });
  await expect(getStatistic(page, 'Sum: —')).toBeVisible();
  await page.getByRole('button', { name: 'Go to the latest entry' }).click();
  await expect(getStatistic(page, 'Sum: 5.5')).toBeVisible();
});

test('the entry list scrolls to its last page and follows an edit there', async ({
  page,
  openApp,
}) => {
  const entries = Array.from({ length: 260 }, (_, index) => ['2027-01-05T08:00', index + 1]);
  await openApp({ path: '/parameters/dose', parameters: [{ name: 'Dose', unit: 'mg', entries }] });
  const oldestRow = page.getByRole('button', { name: /08:00 1 mg/ });
  await page.mouse.move(200, 700);
  await scrollUntilRendered(page, oldestRow, 3000);
  await oldestRow.click();
  await saveValue(page, '999');
  await expect(page.getByRole('button', { name: /08:00 999 mg/ })).toBeInViewport();
});
