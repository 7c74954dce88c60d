import type { Page } from '@playwright/test';
import { runSql } from './database';

/** Presses keys of the on-screen keypad by their accessible names. */
export async function pressKeys(page: Page, ...keyNames: string[]) {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  for (const name of keyNames) {
    await keypad.getByRole('button', { name, exact: true }).click();
  }
}

/** Types `text` into the open Entry sheet and saves it. */
export async function saveValue(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Value' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** All committed entries, in insertion order. */
export function listStoredEntries(page: Page) {
  return runSql(
    page,
    `SELECT e.id, p.id AS parameterId, coalesce(textValue, scaledValue / 10000.0) AS value, note,
           datetime(instantMs / 1000 + offsetMinutes * 60, 'unixepoch') AS localTime, offsetMinutes
         FROM entries e JOIN parameters p USING (parameterKey) ORDER BY sequence`,
  );
}
