import { expect, test } from './support/fixtures';
import { listStoredEntries, pressKeys } from './support/logging';

const PARAMETERS = [
  { name: 'Vitamin D', type: 'boolean' },
  { name: 'Mood', type: 'rating' },
  { name: 'Weight' },
  { name: 'Water', unit: 'ml', aggregation: 'sum', entries: [['2027-01-19T08:00', 250]] },
];

// Each flow starts when the app opens. Typed digits are not counted as taps.
const FLOWS = [
  { title: 'a yes takes 1 tap', taps: ['Log Vitamin D: Yes'], value: 1 },
  { title: 'a rating takes 1 tap', taps: ['Log Mood: 4 of 5'], value: 4 },
  { title: 'a usual amount takes 1 tap', taps: ['Log Water: +250 ml'], value: 250 },
  { title: 'a new number takes 2 taps', taps: ['Log Weight', 'Save'], digits: '72', value: 72 },
  {
    title: 'yesterday’s number takes 3 taps',
    taps: ['Log Weight', 'Yesterday', 'Save'],
    digits: '72',
    value: 72,
    date: '2027-01-20',
  },
];

test.use({ hasTouch: true });

for (const { title, taps, digits = '', value, date = '2027-01-21' } of FLOWS) {
  test(title, async ({ page, openApp }) => {
    async function tapWithoutScrolling(name) {
      const button = page.getByRole('button', { name, exact: true });
      await expect(button).toBeInViewport();
      await button.tap();
    }

    await openApp({ parameters: PARAMETERS });
    const [firstTap, ...laterTaps] = taps;
    await tapWithoutScrolling(firstTap);
    await pressKeys(page, ...digits);
    for (const name of laterTaps) {
      await tapWithoutScrolling(name);
    }
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    const newEntries = (await listStoredEntries(page)).slice(1);
    expect(newEntries).toMatchObject([{ value, localTime: expect.stringContaining(date) }]);
  });
}
