import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

/** Runs each scenario once per language. A capture covers both schemes and both widths. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: [
    { name: 'pt-BR', use: { locale: 'pt-BR' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});
