import { createPdfFileName } from '../fileName';

test.each([
  ['São Paulo → Rio', 'Report - São Paulo - Rio.pdf'],
  ['Sa\u0303o Paulo', 'Report - São Paulo.pdf'],
  ['<b>SC→SP & "cia"</b>', 'Report - b SC-SP cia b.pdf'],
  ['../a/b', 'Report - a b.pdf'],
  ['50% #1?\n\u0000C:\\x', 'Report - 50 1 C x.pdf'],
  ['🚚🚚', 'Report.pdf'],
])('names the subject %j as %s', (subject, expected) => {
  expect(createPdfFileName('Report', subject)).toBe(expected);
});

test('stays under the 255-byte limit of a file name', () => {
  expect(Buffer.byteLength(createPdfFileName('Report', 'ã'.repeat(300)))).toBeLessThan(255);
});
