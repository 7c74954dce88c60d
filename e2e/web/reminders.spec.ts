import { installClock } from '../support/clock';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';

test.use({ permissions: ['notifications'] });

test('a reminder appears as a browser notification that opens its Entry sheet', async ({
  page,
  context,
}) => {
  await installClock(page, '2027-01-21T07:30:00+01:00');
  await page.goto('/parameters/new');
  await page.getByLabel('Name', { exact: true }).fill('Weight');
  await page.getByRole('button', { name: 'Save' }).click();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expect(page.getByText('only while Daynotch is open')).toBeVisible();
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  // The timer starts after the save has reached the screen, but before a later query completes.
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Reminders' }).click();
  await expect(page.getByText('Next: today')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.clock.fastForward('30:00');
  const listTitles = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      return (await registration.getNotifications()).map(({ title }) => title);
    });
  await expect.poll(listTitles).toEqual(['Weight']);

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
