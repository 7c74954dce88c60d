import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('the sample history shows what goes with Mood, and nothing for Water', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/insights?parameterId=mood', withSampleHistory: true });
  await expect(
    page.getByRole('article').filter({ hasText: 'Higher Mood with Workout' }),
  ).toContainText(/Mood averaged [\d.]+ on the \d+ days with Workout.*95% interval/);
  await expect(page.getByRole('img', { name: 'when Sleep was higher' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'What goes with' }).click();
  await page.getByRole('radio', { name: 'Water' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing stands out' })).toBeVisible();
});

test('the choice about unlogged days changes the result and survives a reload', async ({
  page,
  openApp,
}) => {
  const moodEntries = [16, 17, 18, 19, 20].map(date => [`2027-01-${date}T20:00`, 3]);
  await openApp({
    path: '/insights',
    parameters: [
      { name: 'Mood', type: 'rating', entries: moodEntries },
      { name: 'Workout', type: 'boolean', entries: [['2027-01-16T18:00', 1]] },
    ],
  });
  await expect(page.getByRole('heading', { name: 'At least 16 more days' })).toBeVisible();
  await page.getByRole('button', { name: 'Unlogged days count as “no” For Workout' }).click();
  await page.getByRole('checkbox', { name: 'Workout' }).uncheck();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'At least 20 more days' })).toBeVisible();
});
