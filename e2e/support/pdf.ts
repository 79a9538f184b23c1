import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { MAP_COLORS } from '../../src/services/map/mapStyle';
import type { AppDriver } from './app';

/** Runs unpdf in the page, because its PDF.js needs iterator helpers, which Node 20 lacks. */
async function readPdf(page: Page, path: string) {
  const moduleUrls = { unpdf: '/unpdf/index.mjs', pdfjs: '/unpdf/pdfjs.mjs' };
  await page.route(moduleUrls.unpdf, route => route.fulfill({ path: require.resolve('unpdf') }));
  await page.route(moduleUrls.pdfjs, route =>
    route.fulfill({ path: require.resolve('unpdf/pdfjs') }),
  );
  const options = {
    moduleUrls,
    bytes: new Uint8Array(await readFile(path)),
    routeColor: [...Buffer.from(MAP_COLORS.light.route.slice(1), 'hex')],
  };

  return page.evaluate(async ({ moduleUrls: urls, bytes, routeColor }) => {
    const unpdf: typeof import('unpdf') = await import(urls.unpdf);
    await unpdf.definePDFJSModule(() => import(urls.pdfjs));
    const pdf = await unpdf.getDocumentProxy(bytes, {
      // Either option would give images as bitmaps, which extractImages skips.
      isOffscreenCanvasSupported: false,
      isImageDecoderSupported: false,
    });
    const { text } = await unpdf.extractText(pdf);
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    const images = (await unpdf.extractImages(pdf, 1)).map(({ data }) => {
      const bytesPerPixel = 4;
      const startsRoutePixel = (_: number, offset: number) =>
        offset % bytesPerPixel === 0 &&
        routeColor.every((byte, index) => data[offset + index] === byte);
      return { routePixelCount: data.filter(startsRoutePixel).length };
    });
    return {
      pages: text.map(pageText => pageText.replace(/\s+/g, ' ')),
      sizeMm: [width, height].map(points => Math.round((points / 72) * 25.4)),
      /** The images of the first page. */
      images,
    };
  }, options);
}

/** Presses `buttonName` and reads the PDF that the preview then downloads. */
export async function downloadPdf(app: AppDriver, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 60_000 }),
    app.press(buttonName),
  ]);
  const pdf = await readPdf(app.page, await download.path());
  return { ...pdf, name: download.suggestedFilename(), text: pdf.pages.join(' ') };
}
