import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/findChromium';
import { getDatabaseUrl } from './test/e2e/support/getDatabaseUrl';
import { VIEWPORTS } from './test/e2e/support/viewports';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
// The port and the database differ from those of `npm run dev`, so both can run at once.
const apiPort = process.env.API_PORT ?? String(previewPort + 4000);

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
      command: 'cargo run --locked --example dev',
      cwd: 'server',
      env: {
        SERVER_PORT: apiPort,
        RUST_LOG: 'warn',
        DATABASE_URL: getDatabaseUrl('strumleaf_e2e'),
      },
      url: `http://127.0.0.1:${apiPort}/health`,
      reuseExistingServer: process.env.API_PORT !== undefined,
      // Includes a cold Rust build.
      timeout: 900_000,
    },
    {
      command: `vite build dev/preview --logLevel error && vite preview dev/preview --host 127.0.0.1 --port ${previewPort} --strictPort`,
      env: { API_PORT: apiPort },
      port: previewPort,
      timeout: 300_000,
    },
  ],
});
