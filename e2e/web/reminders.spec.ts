import { installClock } from '../support/clock';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';

test.use({ permissions: ['notifications'] });

test('a reminder appears as a browser notification that opens its Entry sheet', async ({
  page,
  context,
}) => {
  await installClock(page, '2027-01-21T07:30:00+01:00');
  // Polling getNotifications would run concurrently with the notification that is being shown.
  await page.addInitScript(() => {
    const { prototype } = window.ServiceWorkerRegistration;
    const { showNotification } = prototype;
    prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      window.shownTitle = title;
    };
  });
  await page.goto('/parameters/new');
  await page.getByLabel('Name', { exact: true }).fill('Weight');
  await page.getByRole('button', { name: 'Save' }).click();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expect(page.getByText('only while Daynotch is open')).toBeVisible();
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Next: today')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  // The schedule is built shortly after the save, so the first attempt can precede it.
  await expect(async () => {
    await page.clock.fastForward('24:00:00');
    await expect
      .poll(() => page.evaluate(() => window.shownTitle), { timeout: 10_000 })
      .toBe('Weight');
  }).toPass();

  // A test cannot click the system's notification. A scripted event may not focus the window.
  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await globalThis.registration.getNotifications();
    const waitUntil = promise => promise.catch(() => {});
    globalThis.dispatchEvent(
      Object.assign(new Event('notificationclick'), { notification, waitUntil }),
    );
  });
  await expect(page.getByRole('dialog', { name: 'Weight' })).toBeVisible();
});
