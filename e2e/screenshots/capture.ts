import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';
import type { Language } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { test as appTest } from '../support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const MAX_HEIGHT = 2600;
const MIN_TARGET_SIZE = 48;
/** Longer than a sheet's slide and the relayout after a resize. */
const SETTLE_DELAY_MS = 300;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scope = [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
    const scrollers = [...scope.querySelectorAll('div')].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollers.map(element => element.scrollHeight - element.clientHeight));
  });
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const selector = '[role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]';
    return [...document.querySelectorAll(selector)]
      .filter(element => {
        const { width, height } = element.getBoundingClientRect();
        return width > 0 && Math.round(Math.min(width, height)) < minSize;
      })
      .map(element => element.ariaLabel ?? element.textContent ?? '');
  }, MIN_TARGET_SIZE);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The report preview is a sandboxed frame, in which axe cannot run.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const { violations } = await builder.include('#phone').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the whole scrollable content at both widths and in both schemes, and audits it. */
async function captureState(page: Page, language: string, name: string) {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const fullHeight = Math.min(MAX_HEIGHT, height + (await measureHiddenHeight(page)));
    await page.setViewportSize({ width, height: fullHeight });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${language}-${colorScheme}-${width}/${name}.png`,
      });
      if (width === VIEWPORTS[0].width) {
        expect
          .soft(await listSeriousViolations(page), `axe in ${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
    expect.soft(await listSmallTargets(page), `small targets in ${name} at ${width}`).toEqual([]);
  }
  await page.setViewportSize(VIEWPORTS[1]);
}

export const test = appTest.extend<{ t: TFunction; capture(name: string): Promise<void> }>({
  t: async ({ locale }, provideFixture) => {
    const language: Language = locale === 'pt-BR' ? 'pt-BR' : 'en';
    await provideFixture(createI18n(language).t);
  },
  capture: async ({ page }, provideFixture, { project }) => {
    await provideFixture(name => captureState(page, project.name, name));
  },
});
