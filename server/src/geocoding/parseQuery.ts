import type { PlaceIndex } from './placeIndex';
import { expandNickname, listSpellings } from './synonyms';
import type { Term } from './terms';
import { listSingleEdits, MIN_TYPO_WORD_LENGTH } from './typos';
import { splitWords } from './words';

/** These bound the work that one query can cause. */
const MAX_TERM_COUNT = 20;
const MAX_CORRECTED_WORD_COUNT = 2;
const MAX_TYPO_WORD_LENGTH = 20;

const POSTAL_CODE_PATTERN = /(?:\bcep\W*|\b)(\d{2})\.?(\d{3})[\s.\p{Pd}]*(\d{3})\b/iu;
const PARTIAL_POSTAL_CODE_PATTERN = /^\s*(?:cep\W*)?(\d{2})\.?(\d{3})[\s.\p{Pd}]*(\d{0,2})\s*$/iu;

/** "nº 100" and "km 20" become the bare number, and "s/n" (no number) becomes 0. */
const NUMBER_MARKER_PATTERN = /(?<=[\s,])(?:n[oº°]?|n[uú]m(?:ero)?|km)[.\s]*(?=\d)/gi;
const NO_NUMBER_PATTERN = /\bs\/n[oº°]?(?![a-z])/gi;
const COUNTRY_SUFFIX_PATTERN = /[,-]\s*bra[sz]il\s*$/i;

/** Separates a CEP, or the first 5 to 7 digits of one, from the rest of `query`. */
export function extractPostalCode(query: string): { postalCode?: string; text: string } {
  const match = POSTAL_CODE_PATTERN.exec(query) ?? PARTIAL_POSTAL_CODE_PATTERN.exec(query);
  return match
    ? { postalCode: match.slice(1).join(''), text: query.replace(match[0], ' ') }
    : { text: query };
}

export function parseTerms(text: string): Term[] {
  const addressText = text
    .replace(COUNTRY_SUFFIX_PATTERN, '')
    .replace(NO_NUMBER_PATTERN, ' 0 ')
    .replace(NUMBER_MARKER_PATTERN, ' ');
  const words = splitWords(addressText).flatMap(expandNickname).slice(0, MAX_TERM_COUNT);
  return words.map((word, index) => ({
    word,
    spellings: listSpellings(word),
    isPrefix: index === words.length - 1 && !/^\d/.test(word),
  }));
}

/**
 * Adds the indexed words one edit away to each term that occurs in no place name. Returns
 * undefined when there is nothing to correct.
 */
export function correctTerms(terms: Term[], index: PlaceIndex): Term[] | undefined {
  const unknownTerms = terms
    .filter(
      ({ word }) => word.length >= MIN_TYPO_WORD_LENGTH && word.length <= MAX_TYPO_WORD_LENGTH,
    )
    .filter(({ word, spellings }) => /^[a-z]/.test(word) && spellings.length === 1)
    .filter(({ word, isPrefix }) => !index.hasWord(word, isPrefix))
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  if (unknownTerms.length === 0) {
    return undefined;
  }
  return terms.map(term =>
    unknownTerms.includes(term)
      ? { ...term, spellings: [term.word, ...index.filterKnownWords(listSingleEdits(term.word))] }
      : term,
  );
}
