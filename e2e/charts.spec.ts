import { expect, expectNoAxeViolations, test } from './support/fixtures';

const PARAMETERS = [
  {
    name: 'Steps',
    aggregation: 'sum',
    entries: [
      ['2027-01-18T20:00', 4000],
      ['2027-01-19T20:00', 12_000],
      ['2027-01-20T20:00', 8000],
    ],
  },
  { name: 'Mood', type: 'rating', entries: [['2027-01-19T21:00', 4]] },
  { name: 'Weight', unit: 'kg' },
  { name: 'Workout', type: 'choice', options: ['Run'], entries: [['2027-01-19T18:00', 'Run']] },
  { name: 'Pulse' },
  { name: 'Water' },
  { name: 'Journal', type: 'text' },
];

function getLegendItems(page) {
  return page.getByRole('list', { name: 'Legend' }).getByRole('listitem');
}

async function addParameters(page, names) {
  await page.getByRole('button', { name: 'Add a parameter' }).click();
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

async function saveChart(page, name) {
  await page.getByRole('button', { name: 'Save this chart' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: `Open ${name}` })).toBeVisible();
}

test('Charts opens on Steps and Mood, each on its own labelled axis', async ({ page, openApp }) => {
  await openApp({ path: '/charts', parameters: PARAMETERS });
  await expect(getLegendItems(page)).toHaveText(['Steps (left)', 'Mood (1–5, right)']);
  await expect(page.getByRole('button', { name: /Steps · Total\s*24,000/ })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a sixth parameter is refused, and text is not offered', async ({ page, openApp }) => {
  await openApp({ path: '/charts', parameters: PARAMETERS });
  await addParameters(page, ['Weight', 'Workout', 'Pulse']);
  await page.getByRole('button', { name: 'Add a parameter' }).click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('up to 5 parameters');
  await expect(page.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Journal' })).toBeHidden();
});

test('Pie draws a ring per eligible parameter and survives a reload', async ({ page, openApp }) => {
  await openApp({ path: '/charts', parameters: PARAMETERS });
  await page.getByRole('radio', { name: 'Pie' }).click();
  await addParameters(page, ['Workout']);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Pie chart' })).toHaveCount(2);
  await expect(page.getByText('Not shown: Steps.')).toBeVisible();
});

test('settings recolour a series and hide the legend', async ({ page, openApp }) => {
  await openApp({ path: '/charts', parameters: PARAMETERS, settings: { theme: 'dark' } });
  await page.getByRole('button', { name: 'Chart settings' }).click();
  await page.getByRole('radiogroup', { name: 'Colour of Steps' }).getByLabel('Rose').click();
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  const chart = page.getByRole('img', { name: 'Line chart' });
  await expect(chart.locator('path[stroke="#e0697e"]').first()).toBeVisible();
  await expect(getLegendItems(page)).toHaveCount(0);
});

test('a saved chart is reopened, updated, deleted and restored', async ({ page, openApp }) => {
  await openApp({ path: '/charts', parameters: PARAMETERS });
  await saveChart(page, 'Walks');
  await page.getByRole('button', { name: 'Remove Mood' }).click();
  await page.getByRole('button', { name: 'Open Walks' }).click();
  await expect(getLegendItems(page)).toHaveCount(2);

  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Save this chart' }).click();
  await page.getByRole('button', { name: 'Update “Walks”' }).click();
  const card = page.getByRole('button', { name: 'Open Walks' });
  await expect(card).toContainText('Last 7 days');

  await page.getByRole('button', { name: 'Delete Walks' }).click();
  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(card).toContainText('Last 7 days');
});

test('a saved bar chart is hidden during a lapse and returns with Pro', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/charts', parameters: PARAMETERS, isPro: true });
  await page.getByRole('radio', { name: 'Bar' }).click();
  await saveChart(page, 'Bars');
  await page.evaluate(() => window.devTools.setPro(false));
  await expect(page.getByRole('img', { name: 'Line chart' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Bars' })).toBeHidden();
  await page.evaluate(() => window.devTools.setPro(true));
  await expect(page.getByRole('button', { name: 'Open Bars, Bar' })).toBeVisible();
});
