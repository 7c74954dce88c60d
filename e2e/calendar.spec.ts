import { scrollUntilRendered } from './support/controls';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const PARAMETERS = [
  {
    name: 'Weight',
    unit: 'kg',
    group: 'Body',
    entries: [
      ['2024-03-05T07:00', 75, 'Hotel scale, 100% wrong'],
      ['2027-01-20T07:40', 72.9, 'After a late dinner'],
    ],
  },
  {
    name: 'Meditated',
    type: 'boolean',
    group: 'Mind',
    entries: [
      ['2027-01-19T08:00', 0],
      ['2027-01-20T08:00', 1],
    ],
  },
];

test('a group filter applies to the grid and to the entries of a day', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/calendar', parameters: PARAMETERS });
  await page.getByRole('radio', { name: '20 January: Weight, Meditated' }).click();
  await expect(page.getByRole('button', { name: /Weight.*late dinner.*72.9 kg/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Mind group' }).click();
  await expect(page.getByRole('radio', { name: '20 January: Yes' })).toBeChecked();
  await expect(page.getByRole('radio', { name: /19 January: No$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Weight/ })).toBeHidden();
  await expectNoAxeViolations(page);
});

test('a day with more parameters than dots shows how many more', async ({ page, openApp }) => {
  const parameters = Array.from({ length: 10 }, (_, index) => ({
    name: `P${index}`,
    entries: [['2027-01-05T08:00', 1]],
  }));
  await openApp({ path: '/calendar', parameters });
  await expect(page.getByRole('radio', { name: /Tuesday,? 5 January/ })).toHaveText('5+6');
});

test('the month changes by swipe, arrow, jump and Today', async ({ page, openApp }) => {
  // At this width the swipe starts and ends on one day.
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp({ path: '/calendar', parameters: PARAMETERS, fillsWindow: true });
  const cell = await page.getByRole('radio', { name: '13 January' }).boundingBox();
  await page.mouse.move(cell.x + 4, cell.y + 20);
  await page.mouse.down();
  await page.mouse.move(cell.x + 90, cell.y + 20, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('radiogroup', { name: 'December 2026' })).toBeVisible();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'November 2026, go to another month' }).click();
  await page.getByRole('radio', { name: '2024' }).click();
  await page.getByRole('button', { name: 'March 2024' }).click();
  await expect(page.getByRole('radio', { name: '5 March: Weight' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(page.getByRole('radio', { name: /^Today/ })).toBeChecked();
});

test('an entry added from a past day is stored on that day', async ({ page, openApp }) => {
  await openApp({ path: '/calendar', parameters: PARAMETERS });
  await page.getByRole('radio', { name: '12 January' }).click();
  await page.getByRole('button', { name: 'Add an entry on' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Weight' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '7', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: '12 January: Weight' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Weight.*7 kg/ })).toBeVisible();
});

test('search finds a note from years ago', async ({ page, openApp }) => {
  await openApp({ path: '/calendar', parameters: PARAMETERS });
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('%');
  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  await expect(page.getByRole('button', { name: /5 Mar 2024.*Hotel scale/ })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('search loads more results at the end of the list', async ({ page, openApp }) => {
  const entries = Array.from({ length: 60 }, (_, index) => ['2026-05-01T08:00', `Line ${index}`]);
  await openApp({ path: '/search', parameters: [{ name: 'Journal', type: 'text', entries }] });
  await page.getByRole('searchbox').fill('line');
  await page.getByRole('heading', { name: 'More than 50 results' }).hover();
  await scrollUntilRendered(page, page.getByRole('button', { name: 'Line 0' }), 5000);
});
