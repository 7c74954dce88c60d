import { defineConfig } from '@playwright/test';
import devConfig from '../../playwright.config';

const webPort = devConfig.webServer.port + 1;

/** Runs against the built web edition, with the dev entry beside it for the backup round trip. */
export default defineConfig({
  ...devConfig,
  testDir: '.',
  testIgnore: [],
  metadata: { devUrl: devConfig.use.baseURL },
  use: { ...devConfig.use, baseURL: `http://127.0.0.1:${webPort}` },
  webServer: [
    { ...devConfig.webServer, cwd: '../..' },
    {
      command: `npm run build:web -- --logLevel error && npm run preview -- --port ${webPort} --strictPort`,
      cwd: '../..',
      port: webPort,
      timeout: devConfig.webServer.timeout,
    },
  ],
});
