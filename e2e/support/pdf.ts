import { readFile } from 'node:fs/promises';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import type { AppDriver } from './app';

/** Presses `buttonName` and reads the PDF that the preview then downloads. */
export async function downloadPdf(app: AppDriver, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 60_000 }),
    app.press(buttonName),
  ]);
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(await download.path())));
  const { text } = await extractText(pdf);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pages = text.map(pageText => pageText.replace(/\s+/g, ' '));
  return {
    name: download.suggestedFilename(),
    pages,
    text: pages.join(' '),
    sizeMm: [width, height].map(points => Math.round((points / 72) * 25.4)),
    images: await extractImages(pdf, 1),
  };
}

type PdfImage = Awaited<ReturnType<typeof extractImages>>[number];

/** Counts the pixels of exactly `color`, given as #RRGGBB. */
export function countPixels({ data, channels }: PdfImage, color: string): number {
  const expectedBytes = Buffer.from(color.slice(1), 'hex');
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += channels) {
    if (expectedBytes.every((byte, index) => data[offset + index] === byte)) {
      pixelCount++;
    }
  }
  return pixelCount;
}
