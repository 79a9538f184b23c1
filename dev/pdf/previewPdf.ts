import type { PdfService } from '../../src/services/types';
import { createBlobFile } from '../services/browserFiles';
import { PDF_ENDPOINT_PATH } from './pdfEndpoint.mts';

export const previewPdfService: PdfService = {
  async createPdf(html, fileName) {
    const response = await fetch(PDF_ENDPOINT_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'text/html' },
      body: html,
    });
    if (!response.ok) {
      throw new Error(`POST ${PDF_ENDPOINT_PATH} responded with status ${response.status}`);
    }
    return createBlobFile(await response.blob(), fileName);
  },
};
