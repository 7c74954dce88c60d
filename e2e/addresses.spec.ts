import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';

const parameters = [{ name: 'Weight', unit: 'kg', entries: [['2027-01-20T08:00', 72.5]] }];

async function expectAddress(page, path, title) {
  await expect(page).toHaveURL(path);
  await expect(page).toHaveTitle(`${title} · Daynotch`);
}

test('Back and Forward retrace tabs and pages', async ({ page, openApp }) => {
  await openApp({ parameters });
  await openTab(page, 'Settings');
  await expectAddress(page, '/settings', 'Settings');
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expectAddress(page, '/reminders', 'Reminders');

  await page.goBack();
  await expectAddress(page, '/settings', 'Settings');
  await page.goBack();
  await expectAddress(page, '/', 'Dashboard');
  await page.goForward();
  await expectAddress(page, '/settings', 'Settings');
  await page.goForward();
  await expectAddress(page, '/reminders', 'Reminders');
});

test('Back after a reload restores the previous tab and its title', async ({ page, openApp }) => {
  await openApp({ path: '/log' });
  await openTab(page, 'Settings');
  await expectAddress(page, '/settings', 'Settings');
  await page.reload();
  await expectAddress(page, '/settings', 'Settings');

  await page.goBack();
  await expectAddress(page, '/log', 'Log');
});

test('Back closes the Entry sheet', async ({ page, openApp }) => {
  await openApp({ parameters });
  await page.getByRole('button', { name: 'Log Weight' }).first().click();
  await expectAddress(page, '/parameters/weight/entry', 'Entry');

  await page.goBack();
  await expectAddress(page, '/', 'Dashboard');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reload keeps the page and its period', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight', parameters });
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page).toHaveURL(/period=year/);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Year' })).toBeChecked();
});

test('an unknown id gets a page that leads to the Dashboard', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/unknown', parameters });
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();

  await page.getByRole('button', { name: 'Go to Dashboard' }).click();
  await expectAddress(page, '/', 'Dashboard');
});

test('a wide window keeps the side rail on a pushed page', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp({ path: '/settings', fillsWindow: true, parameters });
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expectAddress(page, '/reminders', 'Reminders');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Settings');

  await openTab(page, 'Calendar');
  await expectAddress(page, '/calendar', 'Calendar');
  await page.goBack();
  await expectAddress(page, '/settings', 'Settings');
});
