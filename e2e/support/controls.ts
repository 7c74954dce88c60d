import { expect, type Locator, type Page } from '@playwright/test';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Starts on the empty Dashboard. */
export async function createFirstParameter(page: Page, name: string) {
  await page.getByRole('button', { name: 'Create your first parameter' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Starts on Settings. */
export async function deleteAllData(page: Page) {
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('status')).toHaveText('All data deleted');
}

/** Scrolls the virtualized list under the mouse in steps of `distance` until it renders `row`. */
export function scrollUntilRendered(page: Page, row: Locator, distance: number) {
  return expect(async () => {
    await page.mouse.wheel(0, distance);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [100] });
}
