import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf';
import { createTaskQueue } from '../taskQueue';
import type { GeneratedFile, PdfService } from '../types';
import { createGeneratedFile } from './generatedFiles';

/** Exceeds the Android module's own 30 s timeout, so that it accepts a retry. iOS has no timeout. */
export const PDF_TIMEOUT_MS = 35_000;

const A4_SIZE_PT = { width: 595, height: 842 };

/** 12 mm, the margin that the documents declare in `@page`. */
const PAGE_MARGIN_PT = 34;

/**
 * Page margins come from a different source on each platform:
 * - Android ignores the library's `padding` options. It prints through Chromium with no minimum
 *   margins, so the document's `@page` margin applies.
 * - iOS insets the printable area by `padding` (10 pt by default). Older WebKit versions ignore the
 *   `@page` margin and newer ones read it, so it is reset to `auto`, which leaves `padding` as the
 *   only margin on every version.
 *
 * WebKit also prints 1.25 CSS px per pt where Chromium prints 4/3. The zoom is their ratio, so a page
 * holds the same content on both platforms.
 */
const IOS_PRINT_STYLE = '<style>@page { margin: auto } html { zoom: 0.9375 }</style>';

function getPdfOptions(html: string): PDFOptions {
  if (Platform.OS === 'android') {
    return { html, ...A4_SIZE_PT };
  }
  return {
    html: html + IOS_PRINT_STYLE,
    ...A4_SIZE_PT,
    padding: PAGE_MARGIN_PT,
    // The default page is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`PDF generation timed out after ${PDF_TIMEOUT_MS} ms.`)),
      PDF_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function renderPdf(html: string, fileName: string): Promise<GeneratedFile> {
  // The library writes to a temporary file with a random name. iOS resolves even when that write
  // failed, in which case moveFile rejects.
  const { filePath } = await generateWithTimeout(getPdfOptions(html));
  return createGeneratedFile(fileName, 'application/pdf', path => moveFile(filePath, path));
}

/** Jobs are queued: Android rejects a concurrent job, and on iOS it replaces the running one. */
export function createNativePdfService(): PdfService {
  const enqueue = createTaskQueue();
  return { createPdf: (html, fileName) => enqueue(() => renderPdf(html, fileName)) };
}
