import { runSql } from './support/database';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { listStoredEntries, pressKeys } from './support/logging';

const getValueField = page => page.getByRole('textbox', { name: 'Value' });
const getSaveButton = page => page.getByRole('button', { name: 'Save' });

async function openFirstEntry(page) {
  const [{ id, parameterId }] = await listStoredEntries(page);
  await page.goto(`/parameters/${parameterId}/entry?entryId=${id}`);
}

test('acceptance 3: a value above the maximum is blocked with the range', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/parameters/pain/entry',
    parameters: [{ name: 'Pain', min: 0, max: 10 }],
  });
  await pressKeys(page, '1', '2');
  await getSaveButton(page).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a value between 0 and 10');
  await expect(getValueField(page)).toHaveValue('12');
  expect(await listStoredEntries(page)).toEqual([]);
  await expectNoAxeViolations(page);
});

test('a hardware keyboard types a value that is announced and stored rounded', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/parameters/weight/entry',
    parameters: [{ name: 'Weight', decimals: 1 }],
  });
  await expect(getValueField(page)).toBeFocused();
  await page.keyboard.type('72.46');
  await expect(page.getByText('Saved as 72.5')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listStoredEntries(page)).toMatchObject([{ value: 72.5 }]);
});

test('the keypad alone logs a negative value, and a double tap on Save stores it once', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/parameters/energy/entry',
    parameters: [{ name: 'Energy', min: -5, max: 5 }],
  });
  await pressKeys(page, 'Minus', '6');
  await getSaveButton(page).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a value between −5 and 5');
  await pressKeys(page, 'Backspace', '5');
  await getSaveButton(page).dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  expect(await listStoredEntries(page)).toMatchObject([{ value: -5 }]);
});

test('the keypad continues after pasted text', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight/entry', parameters: [{ name: 'Weight' }] });
  await expect(getValueField(page)).toBeFocused();
  await page.keyboard.insertText('72');
  await pressKeys(page, 'Decimal point', '5');
  await expect(getValueField(page)).toHaveValue('72.5');
});

test('a failed save says so and keeps the input', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/weight/entry', parameters: [{ name: 'Weight' }] });
  await runSql(page, 'PRAGMA query_only = ON');
  await getValueField(page).fill('70');
  await getSaveButton(page).click();
  await expect(page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect(getValueField(page)).toHaveValue('70');
});

test('closing the sheet with a typed note asks first', async ({ page, openApp }) => {
  await openApp({ path: '/parameters/mood/entry', parameters: [{ name: 'Mood', type: 'rating' }] });
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Slept badly');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('radio', { name: '2 of 5' }).click();
  await getSaveButton(page).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listStoredEntries(page)).toMatchObject([{ value: 2, note: 'Slept badly' }]);
});

test('editing the date keeps the time, and a value that the current rules would reject', async ({
  page,
  openApp,
}) => {
  const entries = [['2026-05-03T07:10', 68.25]];
  await openApp({ parameters: [{ name: 'Weight', decimals: 0, max: 60, entries }] });
  await openFirstEntry(page);
  await expect(page.getByLabel(/^Date:/)).toHaveValue('2026-05-03');
  await page.getByLabel(/^Date:/).fill('2026-05-04');
  await getSaveButton(page).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listStoredEntries(page)).toMatchObject([
    { value: 68.25, localTime: '2026-05-04 07:10:00' },
  ]);
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('a backdated entry keeps the offset of its date when its value is edited', async ({
    page,
    openApp,
  }) => {
    await openApp({
      path: '/parameters/weight/entry',
      now: '2026-04-14T12:00:00+02:00',
      parameters: [{ name: 'Weight' }],
    });
    await pressKeys(page, '6', '8', 'Decimal point', '2');
    await page.getByLabel(/^Time:/).fill('18:40');
    await page.getByLabel(/^Date:/).fill('2026-03-20');
    await getSaveButton(page).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await openFirstEntry(page);
    await expect(getValueField(page)).toHaveValue('68,2');
    await pressKeys(page, '6', '8', 'Decimal point', '7');
    await getSaveButton(page).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await listStoredEntries(page)).toMatchObject([
      { value: 68.7, localTime: '2026-03-20 18:40:00', offsetMinutes: 60 },
    ]);
  });
});
