import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('the chosen theme survives a reload', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(21, 23, 24)');
});

test('any weekday can start the week', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Week starts on: Monday' }).click();
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await expect(page.getByRole('button', { name: 'Week starts on: Saturday' })).toBeVisible();
});

test('Delete all data needs the keyword and lands on the Dashboard', async ({ page, openApp }) => {
  await openApp({ path: '/settings', withSampleHistory: true });
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('status')).toHaveText('All data deleted');
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});

test('Escape closes a sheet', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Day starts at' }).click();
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the Privacy page states the three promises', async ({ page, openApp }) => {
  await openApp({ path: '/privacy' });
  await expect(page.getByRole('main')).toContainText(/No ads.*No account.*No tracking/);
});
