import { expect, test } from '../support/fixtures';

test('a second tab waits, then takes over with the first tab’s data', async ({ page, context }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await secondPage.getByRole('button', { name: 'Use here' }).click();
  await expect(secondPage.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await secondPage.getByRole('radio', { name: 'Light' }).click();
  await expect(secondPage.getByRole('radio', { name: 'Light' })).toBeChecked();

  await page.getByRole('button', { name: 'Use here' }).click();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expect(secondPage.getByText('Daynotch is open in another tab')).toBeVisible();
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});

test.describe('without site storage', () => {
  test.use({ serviceWorkers: 'block' });

  test('the app says so and offers no screen to type into', async ({ page }) => {
    // Private browsing in Firefox and Safari rejects getDirectory in the same way.
    const denyStorage =
      "navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));";
    await page.route('**/sqlWorker-*.js', async route => {
      const response = await route.fetch();
      await route.fulfill({ response, body: denyStorage + (await response.text()) });
    });
    await page.goto('/');
    await expect(page.getByText('This browser can’t store your data')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
});
