import type { Page } from '@playwright/test';

/** Runs `sql` on the database of the dev entry. */
export function runSql(page: Page, sql: string) {
  return page.evaluate(async statement => {
    const { store } = await window.devTools.getContext();
    return store.read(db => db.execute(statement));
  }, sql);
}
