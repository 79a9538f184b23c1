import { chromium } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';

/** Prints `html` through Chromium, with JavaScript and the network off. */
export async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
