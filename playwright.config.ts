import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const previewPort = Number(process.env.E2E_PORT ?? 5273);
const backendPort = previewPort + 1;
const backendUrl = `http://127.0.0.1:${backendPort}`;
const workDirectory = `${__dirname}/dist/e2e-${previewPort}`;
// Each run has its own port and output directory, so Vite's one-process-per-project lock is off.
const viteOptions = `--bypass-lock --config dev/vite.config.mts --outDir "${workDirectory}/preview"`;

/** The tests drive a production build of the preview, over the real backend on its test network. */
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `${workDirectory}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Gestures depend on timing, so a busy machine gets a second attempt, reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'npm run geodata:build -- server/fixtures/testNetwork && npm run server',
      cwd: __dirname,
      env: { GEODATA_DIRECTORY: `${workDirectory}/geodata`, PORT: String(backendPort) },
      url: `${backendUrl}/health`,
      timeout: 180_000,
    },
    {
      command: `npx vite build ${viteOptions} --logLevel error && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${previewPort}`,
      cwd: __dirname,
      env: { PREVIEW_BACKEND_URL: backendUrl },
      url: `http://127.0.0.1:${previewPort}`,
      timeout: 300_000,
    },
  ],
});
