import { deleteAllData } from './support/controls';
import { chooseFile, createFile } from './support/files';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { listStoredEntries, saveValue } from './support/logging';

const WATER = {
  name: 'Water',
  unit: 'ml',
  aggregation: 'sum',
  entries: [['2027-01-21T09:00', 500]],
};
const WATER_WITH_WIDGET = { isPro: true, parameters: [{ ...WATER, widgets: ['todayTotal'] }] };

const getSnapshot = page => page.evaluate(() => window.devTools.widgets.getState().snapshot);

function expectSnapshot(page, expectedFields) {
  return expect.poll(async () => (await getSnapshot(page)) ?? {}).toMatchObject(expectedFields);
}

const expectTotal = (page, value) => expectSnapshot(page, { setups: [{ current: { value } }] });

test('a setup is previewed, saved, edited and removed', async ({ page, openApp }) => {
  await openApp({ path: '/widgets', isPro: true, parameters: [WATER] });
  await page.getByRole('button', { name: 'Set up a widget' }).click();
  await expect(page.getByRole('img', { name: 'Water · 500 ml · Thursday · total' })).toHaveCount(2);
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expectSnapshot(page, { setups: [{ parameter: 'Water', display: 'todayTotal' }] });

  await page.getByRole('button', { name: 'Edit Water' }).click();
  await page.getByRole('radio', { name: 'Latest value' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectSnapshot(page, { setups: [{ parameter: 'Water', display: 'latest' }] });

  await page.getByRole('button', { name: 'Edit Water' }).click();
  await page.getByRole('button', { name: 'Remove widget' }).click();
  await expectSnapshot(page, { setups: [] });
});

test('the snapshot follows an entry logged through its link', async ({ page, openApp }) => {
  await openApp(WATER_WITH_WIDGET);
  await expectTotal(page, '500');
  const { setups } = await getSnapshot(page);
  await page.goto(setups[0].url.replace('daynotch://', '/'));
  await saveValue(page, '250');
  await expectTotal(page, '750');
});

test('the snapshot follows an edit', async ({ page, openApp }) => {
  await openApp(WATER_WITH_WIDGET);
  const [entry] = await listStoredEntries(page);
  await page.goto(`/parameters/water/entry?entryId=${entry.id}`);
  await saveValue(page, '330');
  await expectTotal(page, '330');
});

test('the snapshot follows an import', async ({ page, openApp }) => {
  await openApp({ ...WATER_WITH_WIDGET, path: '/import' });
  const csv = 'parameter,timestamp,value,note\nWater,2027-01-21T11:00:00+01:00,700,\n';
  await chooseFile(page, createFile('water.csv', csv));
  await page.getByRole('button', { name: /^Import/ }).click();
  await expectTotal(page, '1,200');
});

test('the snapshot follows the end of the day', async ({ page, openApp }) => {
  await openApp(WATER_WITH_WIDGET);
  await expectTotal(page, '500');
  await page.clock.setSystemTime(new Date('2027-01-22T00:00:01+01:00'));
  await expectSnapshot(page, { setups: [{ current: { value: '—', caption: 'Friday · total' } }] });
});

test('a stale snapshot shows its time and no total', async ({ page, openApp }) => {
  await openApp(WATER_WITH_WIDGET);
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await page.getByRole('radio', { name: 'A day old' }).click();
  await expect(
    page.getByRole('img', { name: /widget: Water · — · Today · total · As of 21 Jan, 14:3\d/ }),
  ).toHaveCount(2);
});

test('a lapse replaces the widgets with a placeholder', async ({ page, openApp }) => {
  await openApp(WATER_WITH_WIDGET);
  await expectTotal(page, '500');
  await page.evaluate(() => window.devTools.setPro(false));
  await expectSnapshot(page, { setups: [] });
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await expect(page.getByRole('img', { name: 'Widgets need Pro' })).toHaveCount(2);
});

test('Delete all data leaves nothing in the snapshot', async ({ page, openApp }) => {
  await openApp({ ...WATER_WITH_WIDGET, path: '/settings' });
  await expectTotal(page, '500');
  await deleteAllData(page);
  expect(JSON.stringify(await getSnapshot(page))).not.toContain('Water');
});
