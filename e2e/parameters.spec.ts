import { expect, test } from './support/fixtures';
import { saveValue } from './support/logging';

test('acceptance 2: 72.46 logged for a new Weight parameter is stored as 72.5', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Create your first parameter' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Weight');
  await page.getByRole('textbox', { name: 'Unit' }).fill('kg');
  await page.getByRole('radio', { name: '1 decimal' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Log Weight' }).click();
  await saveValue(page, '72.46');
  await page.getByRole('button', { name: 'Weight 72.5 kg' }).click();
  await page.getByRole('button', { name: /^Today 14:3\d 72\.5 kg/ }).click();
  await expect(page.getByRole('textbox', { name: 'Value' })).toHaveValue('72.5');
});

test('a link to the editor opens the Upgrade sheet at the free limit, and so does Save', async ({
  page,
  openApp,
}) => {
  const parameters = Array.from({ length: 10 }, (_, index) => ({ name: `P${index}` }));
  await openApp({ path: '/parameters/new?starter=water', parameters });
  const upgradeSheet = page.getByRole('dialog', { name: 'Daynotch Pro' });
  await upgradeSheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(upgradeSheet).toBeVisible();
});

test('deleting a parameter from its Detail confirms the entry count and closes Detail', async ({
  page,
  openApp,
}) => {
  const entries = [
    ['2027-01-20T07:00', 72],
    ['2027-01-21T07:00', 73],
  ];
  await openApp({ path: '/parameters/weight', parameters: [{ name: 'Weight', entries }] });
  await page.getByRole('button', { name: 'Edit parameter' }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('unsaved');
  await page.getByRole('button', { name: 'Delete parameter' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 entries');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Create your first parameter' })).toBeVisible();
});

test('a group and a tag created in the editor are saved with the parameter', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/parameters', parameters: [{ name: 'Weight' }] });
  await page.getByRole('button', { name: 'Edit Weight' }).click();
  for (const [buttonName, name] of [
    ['New group', 'Body'],
    ['New tag', 'morning'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit Weight' }).click();
  await expect(page.getByRole('radio', { name: 'Body' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: '#morning' })).toBeChecked();
});

test('a group can be moved without dragging', async ({ page, openApp }) => {
  await openApp({
    path: '/groups',
    parameters: [
      { name: 'Weight', group: 'Body' },
      { name: 'Mood', group: 'Mind' },
    ],
  });
  await page.getByRole('button', { name: 'Move Mind' }).click();
  await page.getByRole('button', { name: 'Move earlier' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^Edit/ })).toContainText(['Mind', 'Body']);
});

test('a starter asks before it replaces a typed name', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/new' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Tinnitus');
  await page.getByRole('button', { name: 'Weight' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Tinnitus');
});

test('closing the group editor with a typed name asks first', async ({ page, openApp }) => {
  await openApp({ path: '/groups' });
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Body');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Body');
});
