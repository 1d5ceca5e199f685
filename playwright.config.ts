import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  databaseName,
  previewPort,
  serverPort,
  START_TIME,
  VIEWPORTS,
} from './e2e/support/environment';

const viteOptions = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 300_000 },
    ...Object.entries(VIEWPORTS).map(([size, viewport]) => ({
      name: `screenshots-${size}`,
      testMatch: '*.screens.ts',
      metadata: { size },
      use: { viewport },
    })),
  ],
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: VIEWPORTS.landscape,
    hasTouch: true,
    // Differs from the clinics' time zone, which must decide every date and time on screen.
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: [
    {
      command: `go -C server run ./dev -address 127.0.0.1:${serverPort} -temporary-database ${databaseName} -start-time ${START_TIME} -log-level warn -default-clinic-code=`,
      port: serverPort,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${previewPort} --strictPort`,
      env: { SERVER_URL: `http://127.0.0.1:${serverPort}` },
      port: previewPort,
      timeout: 300_000,
    },
  ],
});
