import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { listStoredEntries, pressKeys } from './support/logging';

const getRow = (page, name) => page.getByRole('group', { name, exact: true });
const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('each tap adds an entry, and Undo removes the last one', async ({ page, openApp }) => {
  const entries = [['2027-01-21T08:05', 1]];
  await openApp({ path: '/log', parameters: [{ name: 'Medication', type: 'boolean', entries }] });
  await pressButton(page, 'Log Medication: No');
  await expect(getRow(page, 'Medication')).toContainText('2 entries · Yes at 08:05, No at 14:30');

  await pressButton(page, 'Undo');
  await expect(getRow(page, 'Medication')).toContainText('Yes · 08:05');
  await expectNoAxeViolations(page);
});

test('the day switcher logs on a past day and leaves today unchecked', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/log', parameters: [{ name: 'Pain', min: 0, max: 10, decimals: 0 }] });
  await pressButton(page, 'Previous day');
  await expect(page.getByText('Logging for yesterday')).toBeVisible();
  await pressButton(page, 'Log Pain: 5');
  await expect(page.getByText('1 of 1 logged')).toBeVisible();
  await page.getByLabel(/^Day:/).fill('2027-01-03');
  await expect(page.getByText('0 of 1 logged')).toBeVisible();
  await pressButton(page, 'Log Pain: 7');
  await pressButton(page, 'Back to today');
  await expect(getRow(page, 'Pain')).toContainText('5 · yesterday');
  await expect(page.getByText('0 of 1 logged')).toBeVisible();
});

test('the checks follow the day start and clear when the day ends', async ({ page, openApp }) => {
  await openApp({
    path: '/log',
    now: '2027-01-11T01:30:00+01:00',
    settings: { dayStartHour: 4 },
    parameters: [{ name: 'Coffee', aggregation: 'sum', entries: [['2027-01-10T23:00', 2]] }],
  });
  await pressButton(page, 'Other Coffee value');
  await pressKeys(page, '3');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Coffee')).toContainText('5 · 2 entries · last at 01:30');
  await page.clock.fastForward('02:30:00');
  await expect(page.getByText('0 of 1 logged')).toBeVisible();
});

test('the check leads to the entries of the day, where one can be deleted', async ({
  page,
  openApp,
}) => {
  const entries = [
    ['2027-01-21T08:00', 250],
    ['2027-01-21T10:00', 5000],
  ];
  await openApp({ path: '/log', parameters: [{ name: 'Water', aggregation: 'sum', entries }] });
  await pressButton(page, 'Water is logged');
  await page.getByRole('dialog').getByRole('button', { name: '10:00' }).click();
  await pressButton(page, 'Delete entry');
  await expect(page.getByRole('status')).toContainText('Entry deleted');
  expect(await listStoredEntries(page)).toMatchObject([{ value: 250 }]);
});

test('durations are typed with the colon key and totalled', async ({ page, openApp }) => {
  const entries = [['2027-01-21T08:00', 1800]];
  await openApp({
    path: '/log',
    parameters: [{ name: 'Run', duration: true, aggregation: 'sum', entries }],
  });
  await pressButton(page, 'Add Run entry');
  await pressKeys(page, 'Colon', '4', '7', 'Colon', '3', '0');
  await expect(page.getByText('Saved as 0 h 47 min 30 s')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Run')).toContainText('1:17:30 · 2 entries');
});

test('group and tag chips combine and survive a reload', async ({ page, openApp }) => {
  const parameters = [
    { name: 'Weight', group: 'Body', tags: ['morning'] },
    { name: 'Steps', group: 'Body' },
    { name: 'Sleep', group: 'Mind', tags: ['morning'] },
  ];
  await openApp({ path: '/log', parameters });
  await page.getByRole('checkbox', { name: 'Body' }).click();
  await page.getByRole('checkbox', { name: '#morning' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Add .* entry$/ })).toHaveAccessibleName(
    'Add Weight entry',
  );
});

test('a parameter that is created under a filter is listed', async ({ page, openApp }) => {
  await openApp({ path: '/log', parameters: [{ name: 'Weight', tags: ['morning'] }] });
  await page.getByRole('checkbox', { name: '#morning' }).click();
  await pressButton(page, 'New parameter');
  await pressButton(page, 'Start with Mood');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Mood')).toBeVisible();
});

test('200 parameters are virtualized and can be searched', async ({ page, openApp }) => {
  const parameters = Array.from({ length: 200 }, (_, index) => ({
    name: `Habit ${index}`,
    type: 'rating',
  }));
  await openApp({ path: '/log', parameters });
  await expect(getRow(page, 'Habit 0')).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(30);
  await page.getByRole('searchbox').fill('habit 187');
  await pressButton(page, 'Log Habit 187: 4 of 5');
  await expect(page.getByText('1 of 1 logged')).toBeVisible();
});

test('a blood pressure reading is one sheet and one Save', async ({ page, openApp }) => {
  const parameters = ['Systolic', 'Diastolic', 'Pulse'].map(name => ({
    name,
    group: 'Blood pressure',
  }));
  await openApp({ path: '/log', parameters });
  await pressButton(page, 'Log all of Blood pressure');
  await pressKeys(page, '1', '2', '0');
  await pressButton(page, 'Next field');
  await pressKeys(page, '8', '0');
  await pressButton(page, 'Save');
  await expect(page.getByText('2 of 3 logged')).toBeVisible();
  const entries = await listStoredEntries(page);
  expect(entries).toMatchObject([
    { parameterId: 'systolic', value: 120 },
    { parameterId: 'diastolic', value: 80, localTime: entries[0].localTime },
  ]);
});

test('100 quick taps on top of 12,000 entries all survive a restart', async ({ page, openApp }) => {
  const entries = Array(12_000).fill(['2026-06-01T08:00Z', 1]);
  await openApp({ path: '/log', parameters: [{ name: 'Stretch', type: 'boolean', entries }] });
  await page.getByRole('button', { name: 'Log Stretch: Yes' }).evaluate(button => {
    for (let tapCount = 0; tapCount < 100; tapCount++) {
      button.click();
    }
  });
  await expect(getRow(page, 'Stretch')).toContainText('100 entries', { timeout: 60_000 });
  await page.goto('/parameters/stretch?period=all');
  await expect(page.getByRole('group', { name: 'Count: 12,100' })).toBeVisible();
});
