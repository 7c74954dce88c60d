import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const devPort = Number(process.env.E2E_PORT ?? 4310);
const devConfig = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/web/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${devPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: {
    // A development build, because React reports many faults as console errors only there.
    command: `npx vite build ${devConfig} --mode development && npx vite preview ${devConfig} --port ${devPort} --strictPort`,
    env: { NODE_ENV: 'development' },
    port: devPort,
    timeout: 180_000,
  },
});
