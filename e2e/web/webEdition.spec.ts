import { createFirstParameter, openTab } from '../support/controls';
import { downloadFile, pickBackup, startPausedImport } from '../support/files';
import { expect, test } from '../support/fixtures';

async function logFirstWeight(page) {
  await page.goto('/');
  await createFirstParameter(page, 'Weight');
  await page.getByRole('button', { name: 'Log Weight' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('72.5');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toContainText('72.5');
}

test('a logged value is in the statistics after a reload', async ({ page }) => {
  await logFirstWeight(page);
  await page.getByRole('button', { name: 'Weight 72.5' }).click();
  await page.waitForURL('/parameters/*');
  await page.reload();
  await expect(page.getByRole('group', { name: 'Average: 72.5' })).toBeVisible();
});

test('a takeover during an import leaves the data as it was', async ({ page, context }) => {
  await logFirstWeight(page);
  await openTab(page, 'Settings');
  await startPausedImport(page);

  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await secondPage.getByRole('button', { name: 'Use here' }).click();
  await expect(page.getByText('Daynotch is open in another tab')).toBeVisible();
  await page.evaluate(() => window.resumeImport());

  const backup = JSON.parse((await downloadFile(secondPage, 'Export backup')).text);
  expect(backup).toMatchObject({ parameters: [{ name: 'Weight' }], entries: [{ numValue: 72.5 }] });
});

test('a backup goes from the dev app to the web edition and back unchanged', async ({
  page,
  browser,
}, testInfo) => {
  const openDevApp = async () => {
    const devPage = await browser.newPage();
    await devPage.goto(`${testInfo.config.metadata.devUrl}/settings`);
    await expect(devPage.getByRole('heading', { name: 'Your data' })).toBeVisible();
    return devPage;
  };
  const importAndExport = async (targetPage, text) => {
    await pickBackup(targetPage, text);
    await targetPage.getByRole('button', { name: 'Done' }).click();
    return (await downloadFile(targetPage, 'Export backup')).text;
  };

  const sourcePage = await openDevApp();
  await sourcePage.evaluate(() => window.devTools.loadSampleHistory());
  const { text: originalText } = await downloadFile(sourcePage, 'Export backup');
  await sourcePage.close();
  await page.goto('/settings');
  const webText = await importAndExport(page, originalText);
  const destinationPage = await openDevApp();
  const finalText = await importAndExport(destinationPage, webText);
  await destinationPage.close();

  expect(JSON.parse(finalText)).toEqual({
    ...JSON.parse(originalText),
    exportedAt: expect.any(String),
  });
});

test('Print sends the report, and not the app, to the printer', async ({ page }) => {
  await logFirstWeight(page);
  await page.goto('/report');
  // The load event of the print frame is captured before the app's own listener calls print.
  await page.evaluate(() => {
    document.addEventListener(
      'load',
      ({ target: frame }) =>
        frame.contentWindow?.addEventListener(
          'beforeprint',
          () => (window.printedTitle = frame.contentDocument.title),
        ),
      { capture: true },
    );
  });
  await page.getByRole('button', { name: 'Print' }).click();
  await expect.poll(() => page.evaluate(() => window.printedTitle)).toBe('Weight');
});

test('there are no widgets and no purchases', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Goals' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Purchases aren.t available/);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Reminders' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Widgets' })).toHaveCount(0);
});

test('the content security policy blocks another origin', async ({
  page,
  browserErrors,
}, testInfo) => {
  await page.goto('/');
  const outcome = await page.evaluate(
    url =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'blocked',
      ),
    testInfo.config.metadata.devUrl,
  );
  expect(outcome).toBe('blocked');
  await page.close();
  expect(browserErrors.splice(0).join()).toContain('Content Security Policy');
});
