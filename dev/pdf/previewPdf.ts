import type { PdfService } from '../../src/services/types';

export const previewPdfService: PdfService = {
  createPdf: () => Promise.reject(new Error('Not implemented')),
};
