/** Text normalization shared by the index build and the search. */

const CONNECTIVES = new Set(['d', 'da', 'das', 'de', 'do', 'dos', 'e']);

/** The words that open a street name, with their abbreviations. */
export const STREET_TYPES = new Set(
  'rua r avenida av travessa tv alameda praca estrada rodovia rod quadra'.split(' '),
);

/** Every port is indexed under this word, since drivers call any terminal a port. */
export const PORT_WORD = 'porto';

const UNIT_NAMES = 'um dois tres quatro cinco seis sete oito nove'.split(' ');
const COMPOUND_NUMBER_PATTERN = new RegExp(`\\b(vinte|trinta) e (${UNIT_NAMES.join('|')})\\b`, 'g');

/** Lower-cases `text`, strips accents and reduces everything else to single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/**
 * Splits `text` into search words of `[a-z0-9]`: "BR163" gives "br" and "163", "vinte e cinco"
 * gives "25", and connectives are dropped unless nothing else remains.
 */
export function splitWords(text: string): string[] {
  const words =
    foldText(text)
      .replace(
        COMPOUND_NUMBER_PATTERN,
        (_, tens, unit) => `${tens === 'vinte' ? 2 : 3}${UNIT_NAMES.indexOf(unit) + 1}`,
      )
      .match(/[a-z]+|\d+/g) ?? [];
  // The letter in "Rua D" or "Quadra E" is the name.
  const significantWords = words.filter(
    (word, index) =>
      !CONNECTIVES.has(word) || (word.length === 1 && STREET_TYPES.has(words[index - 1] ?? '')),
  );
  return significantWords.length > 0 ? significantWords : words;
}

/** The index token that restricts a search to one state. */
export function createStateToken(state: string): string {
  return `0${state.toLowerCase()}`;
}

/** The index token that restricts a search to one municipality. */
export function createMunicipalityToken(place: { municipality: string; state: string }): string {
  return `1${place.state.toLowerCase()}${foldText(place.municipality).replaceAll(' ', '')}`;
}
