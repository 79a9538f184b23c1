/** Folds case, accents and runs of whitespace, so that "sao  paulo" matches "São Paulo". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a test of whether a normalized text holds every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return normalizedText => words.every(word => normalizedText.includes(word));
}
