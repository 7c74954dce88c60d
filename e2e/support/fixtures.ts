import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { Seed } from '../../dev/seed';
import { installClock } from './clock';

export { expect };

interface OpenAppOptions extends Seed {
  path?: string;
  /** The page's clock starts here and keeps running. The default is a Thursday. */
  now?: string;
  isPro?: boolean;
  withSampleHistory?: boolean;
  /** Shows the wide layout on a wide viewport, in place of the phone frame and dev panel. */
  fillsWindow?: boolean;
}

export const test = base.extend<{
  openApp(options?: OpenAppOptions): Promise<void>;
  browserErrors: string[];
}>({
  /** Fails a test on any console error, uncaught exception or request to another origin. */
  browserErrors: [
    async ({ context, baseURL }, provide) => {
      const errors: string[] = [];
      context.on('weberror', error => errors.push(String(error.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      context.on('request', request => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) {
          errors.push(`Request to another origin: ${request.url()}`);
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens the dev entry as a fresh install that holds the seed in `options`. */
  openApp: async ({ page }, provide) => {
    await provide(async ({ path = '/', now = '2027-01-21T14:30:00+01:00', ...data } = {}) => {
      await installClock(page, now);
      await page.addInitScript(initialData => {
        // Only the first load is seeded, so that a reload shows what the app stored.
        if (!sessionStorage.getItem('isSeeded')) {
          sessionStorage.setItem('isSeeded', 'true');
          window.initialData = initialData;
        }
      }, data);
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 45_000 });
    });
  },
});

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`,
    ),
  ).toEqual([]);
}
