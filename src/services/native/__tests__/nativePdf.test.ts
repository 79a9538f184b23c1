import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createNativePdfService, PDF_TIMEOUT_MS } from '../nativePdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  readDir: async () => [],
  moveFile: jest.fn(),
}));

const HTML = '<html><body>Frete</body></html>';
const LIBRARY_RESULT = { filePath: '/tmp/PDF_1.pdf' };

let pdfService;

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue(LIBRARY_RESULT);
  moveFile.mockReset();
  pdfService = createNativePdfService();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on Android, prints A4 and leaves the margins to the document', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pdfService.createPdf(HTML, 'frete.pdf');
  expect(generatePDF).toHaveBeenCalledWith({ html: HTML, width: 595, height: 842 });
});

test('on iOS, prints white A4 with 12 mm of padding in place of the CSS margins', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await pdfService.createPdf(HTML, 'frete.pdf');
  expect(generatePDF).toHaveBeenCalledWith({
    html: `${HTML}<style>@page { margin: auto } html { zoom: 0.9375 }</style>`,
    width: 595,
    height: 842,
    padding: 34,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('moves the output to fileName in the cache', async () => {
  const file = await pdfService.createPdf(HTML, 'frete.pdf');
  expect(file).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\/.+\/frete\.pdf$/),
    name: 'frete.pdf',
    mimeType: 'application/pdf',
  });
  expect(moveFile).toHaveBeenCalledWith('/tmp/PDF_1.pdf', file.uri.replace('file://', ''));
});

test('starts a job only after the previous one has finished', async () => {
  generatePDF.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 1000, LIBRARY_RESULT)),
  );
  pdfService.createPdf(HTML, 'first.pdf');
  pdfService.createPdf(HTML, 'second.pdf');

  await jest.advanceTimersByTimeAsync(999);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(generatePDF).toHaveBeenCalledTimes(2);
});

test('rejects when the library fails', async () => {
  generatePDF.mockRejectedValue(new Error('Layout failed'));
  await expect(pdfService.createPdf(HTML, 'frete.pdf')).rejects.toThrow('Layout failed');
});

test('rejects when the library resolves without having written the file', async () => {
  moveFile.mockRejectedValue(new Error('ENOENT'));
  await expect(pdfService.createPdf(HTML, 'frete.pdf')).rejects.toThrow('ENOENT');
});

test('rejects when the library does not answer within the timeout', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));
  const result = pdfService.createPdf(HTML, 'frete.pdf').catch(error => error.message);
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);
  expect(await result).toBe('PDF generation timed out after 35000 ms.');
});

test('runs the next job after one has timed out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([
    pdfService.createPdf(HTML, 'first.pdf'),
    pdfService.createPdf(HTML, 'second.pdf'),
  ]);
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);
  expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
