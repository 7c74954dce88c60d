import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { listStoredEntries } from './support/logging';

const PARAMETERS = [
  { name: 'Weight', group: 'Body' },
  { name: 'Vitamin D', type: 'boolean', group: 'Body' },
];

const getStandInState = page => page.evaluate(() => window.devTools.reminders.getState());
const emitTap = (page, parameterId) =>
  page.evaluate(
    id => window.devTools.reminders.emitTap({ parameterId: id, groupId: null }),
    parameterId,
  );

async function saveReminderAt(page, time) {
  await page.getByLabel(/^Time:/).fill(time);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function waitForPendingCount(page, count) {
  await expect.poll(async () => (await getStandInState(page)).pending).toHaveLength(count);
}

async function fireReminderNextMinute(page) {
  await saveReminderAt(page, '14:31');
  await waitForPendingCount(page, 1);
  await expect(page.getByRole('region', { name: 'Notifications' })).toBeHidden();
  await page.clock.fastForward('01:00');
}

test('acceptance 8: a reminder fires at the next minute and opens its Entry sheet', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/reminders', parameters: PARAMETERS });
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  expect((await getStandInState(page)).permission).toBe('undetermined');
  await fireReminderNextMinute(page);
  await expect(page.getByText('Every day · Next: tomorrow')).toBeVisible();
  await page.getByRole('button', { name: 'Notification: Weight' }).click();
  await expect(page.getByRole('dialog', { name: 'Weight' }).getByLabel('Value')).toBeFocused();
});

test('acceptance 9: a denied permission shows a banner that leads to the settings', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings', parameters: PARAMETERS });
  await page.evaluate(() => window.devTools.setNotificationPermission('denied'));
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await page.getByRole('button', { name: 'New reminder' }).click();
  await saveReminderAt(page, '20:00');
  await expect(page.getByText('Every day · Not scheduled')).toBeVisible();
  await expectNoAxeViolations(page);
  await waitForPendingCount(page, 0);

  await page.getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await waitForPendingCount(page, 1);
});

test('the editor needs at least one weekday', async ({ page, openApp }) => {
  await openApp({ path: '/reminders?parameterId=weight', parameters: PARAMETERS });
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one day');
  await expectNoAxeViolations(page);
});

test('Yes on a notification logs without opening a sheet', async ({ page, openApp }) => {
  await openApp({ path: '/reminders?parameterId=vitamin-d', parameters: PARAMETERS });
  await fireReminderNextMinute(page);
  await page.getByRole('button', { name: 'Yes', exact: true }).click();
  await expect
    .poll(() => listStoredEntries(page))
    .toMatchObject([{ parameterId: 'vitamin-d', value: 1 }]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a group reminder opens the group sheet', async ({ page, openApp }) => {
  await openApp({ path: '/reminders?parameterId=weight', parameters: PARAMETERS });
  await page.getByRole('button', { name: 'Remind me to log' }).click();
  await page.getByRole('radio', { name: 'Body' }).click();
  await fireReminderNextMinute(page);
  await page.getByRole('button', { name: 'Notification: Body' }).click();
  await expect(page.getByRole('dialog', { name: 'Body' })).toBeVisible();
});

test('two taps open one sheet, and a tap for a deleted parameter opens Log', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/reminders', parameters: PARAMETERS });
  await emitTap(page, 'weight');
  await page.getByLabel('Value').fill('70');
  await emitTap(page, 'weight');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await emitTap(page, 'deleted');
  await expect(page.getByRole('tab', { name: 'Log', selected: true })).toBeVisible();
});
