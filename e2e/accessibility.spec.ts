import { expect, expectNoAxeViolations, test } from './support/fixtures';

/** Every address on the sample history, with its title and a text that appears once it has loaded. */
const SCREENS = [
  { path: '/', title: 'Dashboard', text: 'This week · total' },
  { path: '/log', title: 'Log', text: 'Log all' },
  { path: '/calendar', title: 'Calendar', text: '250 ml' },
  { path: '/charts', title: 'Charts', text: ', left)' },
  { path: '/settings', title: 'Settings', text: 'Export backup' },
  { path: '/parameters', title: 'Parameters', text: '8 parameters' },
  { path: '/parameters/new', title: 'New parameter', text: 'Start from an idea' },
  { path: '/parameters/water', title: 'Parameter', text: 'Days logged' },
  { path: '/parameters/workout/edit', title: 'Edit parameter', text: 'Add option' },
  { path: '/parameters/weight/entry', title: 'Entry', text: 'Last:' },
  { path: '/groups', title: 'Groups & Tags', text: 'New group' },
  { path: '/groups/body/entry', title: 'Log a group', text: 'Blank fields' },
  { path: '/goals', title: 'Goals', text: 'Running' },
  { path: '/reminders', title: 'Reminders', text: 'No reminders yet' },
  { path: '/widgets', title: 'Widgets', text: 'Set up a widget' },
  { path: '/privacy', title: 'Privacy', text: 'No account' },
  { path: '/search', title: 'Search', text: 'Latest notes' },
  { path: '/overview', title: 'Overview', text: '1,000' },
  { path: '/report', title: 'Report', text: 'Weight (kg)' },
  { path: '/insights', title: 'Insights', text: '95% interval' },
  { path: '/import', title: 'Import spreadsheet', text: 'Choose file' },
  { path: '/upgrade', title: 'Daynotch Pro', text: 'Unlimited parameters' },
  { path: '/unknown', title: 'Not found', text: 'Nothing here' },
];

const SHEET_BUTTONS = {
  '/calendar': ['January 2027, go to another month'],
  '/charts': ['Chart settings', 'Add a parameter'],
  '/settings': ['Week starts on: Monday', 'Delete all data'],
  '/groups': ['New group'],
  '/goals': ['New goal'],
  '/reminders': ['New reminder'],
  '/widgets': ['Set up a widget'],
};

/** Changes the address without a reload, which takes several times as long. */
function openAddress(page, path) {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

for (const [theme, width] of [
  ['light', 390],
  ['dark', 820],
]) {
  test(`every screen and its sheets pass axe in the ${theme} theme at ${width} px`, async ({
    page,
    openApp,
  }) => {
    test.slow();
    // The height makes pages and sheets overflow, which axe's rule on scrolling needs.
    await page.setViewportSize({ width, height: 640 });
    await openApp({ withSampleHistory: true, isPro: true, fillsWindow: true, settings: { theme } });

    for (const { path, title, text } of SCREENS) {
      await test.step(path, async () => {
        await openAddress(page, path);
        await expect(page).toHaveTitle(`${title} · Daynotch`);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        await expectNoAxeViolations(page);

        for (const buttonName of SHEET_BUTTONS[path] ?? []) {
          await page.getByRole('button', { name: buttonName }).click();
          await expect(page.getByRole('dialog')).toBeVisible();
          await expectNoAxeViolations(page);
          await page.keyboard.press('Escape');
          await expect(page.getByRole('dialog')).toBeHidden();
        }
      });
    }
  });
}

test('a dialog holds the focus, and Escape returns it to its button', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  const button = page.getByRole('button', { name: 'Week starts on: Monday' });
  await button.press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();

  await page.getByRole('radio', { name: 'Sunday' }).press('Tab');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(button).toBeFocused();
  await expect(button).toHaveCSS('outline-style', 'solid');
});

test('the page background follows the theme chosen in Settings', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(21, 23, 24)');
});
