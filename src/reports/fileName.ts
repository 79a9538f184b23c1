const MAX_BASE_NAME_LENGTH = 80;

/** Keeps Latin letters, digits, commas and hyphens, which every file system and messenger accepts. */
function sanitizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[→–—]/g, '-')
    .replace(/[^0-9A-Za-zÀ-ÖØ-öø-ÿ,-]+/g, ' ')
    .replace(/^[ ,-]+|[ ,-]+$/g, '');
}

/** Returns a name such as "Freight report - Sorriso - Miritituba.pdf". */
export function createPdfFileName(documentName: string, subject: string): string {
  const baseName = `${documentName} - ${sanitizeName(subject)}`.slice(0, MAX_BASE_NAME_LENGTH);
  return `${sanitizeName(baseName)}.pdf`;
}
