import type { Page } from '@playwright/test';

/** Starts the page's clock at `now`. Use this in place of `page.clock.install`. */
export async function installClock(page: Page, now: string) {
  await page.clock.install({ time: new Date(now) });
  // Playwright's Date ignores new.target, so the app's UTC subclass would compute in local time.
  await page.context().addInitScript(() => {
    globalThis.Date = new Proxy(Date, {
      construct: (target, args, newTarget) =>
        Object.setPrototypeOf(Reflect.construct(target, args), newTarget.prototype),
    });
  });
}
