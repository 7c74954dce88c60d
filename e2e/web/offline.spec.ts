import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openTab } from '../support/controls';
import { test as base, expect } from '../support/fixtures';
import { serveDirectory } from '../support/staticServer';

/** Serves a private copy of dist/ from a plain file server that has no fallback route. */
const test = base.extend<{ siteDirectory: string }>({
  siteDirectory: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath('site');
    cpSync(join(__dirname, '../../dist'), directory, { recursive: true });
    await provide(directory);
  },
  baseURL: async ({ siteDirectory }, provide) => {
    const server = await serveDirectory(siteDirectory);
    await provide(server.url);
    server.close();
  },
});

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
});

test('any address opens offline after the first visit, with the stored data', async ({
  page,
  context,
}) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.close();

  await context.setOffline(true);
  const offlinePage = await context.newPage();
  await offlinePage.goto('/settings');
  await expect(offlinePage.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('an update keeps what is being typed and runs on the next load', async ({
  page,
  siteDirectory,
}) => {
  await page.goto('/parameters/new');
  await page.getByLabel('Name', { exact: true }).fill('Half typ');

  const replaceInFile = (fileName, pattern, replacement) => {
    const path = join(siteDirectory, fileName);
    writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
  };
  replaceInFile('index.html', '<body>', '<body data-version="next">');
  replaceInFile('sw.js', /(index\.html",revision:")/, '$1next');
  await page.evaluate(async () => {
    const controllerChange = new Promise(resolve =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await controllerChange;
  });

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Half typ');
  await page.goto('/');
  await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
});

test('Chromium finds the app installable', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every test context is a private window, which cannot install anything.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Daynotch', display: 'standalone' });
});
