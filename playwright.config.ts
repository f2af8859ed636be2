import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/findChromium';
import { VIEWPORTS } from './test/e2e/support/viewports';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: VIEWPORTS.tabletLandscape,
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.shots.ts',
    },
    {
      name: 'bench',
      testDir: 'test/bench',
      testMatch: '*.bench.ts',
      timeout: 600_000,
      workers: 1,
    },
  ],
  webServer: [
    {
      command: `vite build dev/preview --logLevel error && vite preview dev/preview --host 127.0.0.1 --port ${previewPort} --strictPort`,
      port: previewPort,
      timeout: 300_000,
    },
  ],
});
