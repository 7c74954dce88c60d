import { scrollUntilRendered } from './support/controls';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const PARAMETERS = [
  {
    name: 'Coffee',
    unit: 'cups',
    aggregation: 'sum',
    entries: [
      ['2026-12-28T09:00', 2],
      ['2026-12-31T09:00', 3],
      ['2027-01-01T09:00', 4],
    ],
  },
];

test('a link shows a free user the lock and no figures', async ({ page, openApp }) => {
  await openApp({ path: '/overview', parameters: PARAMETERS });
  await expect(page.getByRole('heading', { name: 'Overview is part of Pro' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Coffee' })).toBeHidden();
  await page.getByRole('button', { name: 'See Daynotch Pro' }).click();
  await expect(page.getByRole('dialog', { name: 'Daynotch Pro' })).toBeVisible();
});

test('weeks, months and the heat map split entries around New Year', async ({ page, openApp }) => {
  await openApp({ path: '/overview', isPro: true, parameters: PARAMETERS });
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page.getByRole('img', { name: '28 Dec 2026 – 3 Jan 2027: 9 cups' })).toHaveText('9');
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByRole('img', { name: '1 Dec – 31 Dec 2026' })).toHaveText('5');
  await expect(page.getByRole('img', { name: '1 Jan – 31 Jan' })).toHaveText('4');
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByRole('img', { name: /Heat map of Coffee.*3 days logged/ })).toBeVisible();
});

test('the last of 200 parameters can be reached', async ({ page, openApp }) => {
  const parameters = Array.from({ length: 200 }, (_, index) => ({
    name: `P${index}`,
    cards: [],
    entries: [['2027-01-20T08:00', index]],
  }));
  await openApp({ path: '/overview', isPro: true, parameters });
  await page.getByRole('img', { name: 'P0, 20 Jan: 0' }).hover();
  await scrollUntilRendered(page, page.getByLabel('P199, 20 Jan: 199'), 30_000);
});

test('an empty day of a counted parameter shows a plain dash', async ({ page, openApp }) => {
  const parameters = [{ name: 'Coffee', aggregation: 'count', entries: [['2027-01-20T08:00', 1]] }];
  await openApp({ path: '/overview', isPro: true, parameters });
  await expect(page.getByText('—', { exact: true }).filter({ visible: true })).toHaveCount(6);
});
