import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test('card, Detail and goal follow a new week start together', async ({ page, openApp }) => {
  const laps = {
    name: 'Laps',
    aggregation: 'sum',
    goals: [{ comparison: 'atLeast', target: 10, period: 'week' }],
    entries: [
      ['2026-06-07T12:00', 4],
      ['2026-06-08T08:00', 1],
    ],
  };

  async function expectWeekFigures(total, percent) {
    await openTab(page, 'Dashboard');
    await page.getByRole('button', { name: `Laps ${total} This week · ${percent}% of 10` }).click();
    await expect(page.getByRole('group', { name: `Sum: ${total}`, exact: true })).toBeVisible();
    const goalBar = page.getByRole('progressbar', { name: 'Goal progress' });
    await expect(goalBar).toHaveAttribute('aria-valuenow', String(percent));
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await openApp({ now: '2026-06-08T12:00:00+02:00', isPro: true, parameters: [laps] });
  await expectWeekFigures(1, 10);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Week starts on' }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await expectWeekFigures(5, 50);
});
