import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Controls } from '../../dev/preview/controls';
import type { SeedData } from '../../dev/sampleData';
import { TEST_TIME } from '../../src/testing/records';

/** The steps of a user, by accessible name. Only the visible screen is searched. */
export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getInput = (name: string) => page.getByRole('textbox', { name, exact: true });
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  async function restart() {
    await page.reload();
    await page.getByRole('tablist').waitFor();
  }

  return {
    page,
    getButton,
    getInput,
    getText,
    restart,
    press: (name: string | RegExp) => getButton(name).click(),
    fill: (name: string, text: string) => getInput(name).fill(text),
    choose: (name: string | RegExp) => page.getByRole('radio', { name }).first().click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    swipeLeft: (rowName: RegExp) =>
      getButton(rowName).dragTo(getButton(rowName), {
        sourcePosition: { x: 250, y: 30 },
        targetPosition: { x: 70, y: 30 },
        steps: 12,
      }),
    setControls: (controls: Partial<Controls>) =>
      page.evaluate(values => window.preview.setControls(values), controls),
    getShared: () => page.evaluate(() => window.preview.getShared()),

    /** Opens a fresh install whose clock starts at `TEST_TIME`. */
    async open(url = '/') {
      await page.addInitScript(startTime => {
        const key = 'previewControls';
        const initialValue = JSON.stringify({ state: { startTime }, version: 0 });
        if (window === window.top) {
          sessionStorage.setItem(key, sessionStorage.getItem(key) ?? initialValue);
        }
      }, TEST_TIME);
      await page.goto(url);
      await page.getByRole('tablist').waitFor();
    },

    /** Stores records and restarts the app. */
    async seed(data: SeedData) {
      await page.evaluate(
        json => window.preview.seedRecords(JSON.parse(json)),
        JSON.stringify(data),
      );
      await restart();
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Gives each test a fresh install, and fails it on any uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    const app = createAppDriver(page);
    await app.open();
    await provideFixture(app);
    expect(pageErrors).toEqual([]);
  },
});
