import type { PlaceIndex } from './placeIndex';
import { expandNickname, listSpellings } from './synonyms';
import type { Term } from './terms';
import { listSingleEdits } from './typos';
import { splitWords } from './words';

/** These bound the work that one query can cause. */
const MAX_TERM_COUNT = 20;
const MAX_CORRECTED_WORD_COUNT = 2;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,20}$/;

const MAX_RARE_WORD_PLACE_COUNT = 50;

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

function isCorrectable({ word, spellings }: Term): boolean {
  return spellings.length === 1 && CORRECTABLE_WORD_PATTERN.test(word);
}

function addCorrections(terms: Term[], suspectTerms: Term[], index: PlaceIndex): Term[] {
  return terms.map(term =>
    suspectTerms.includes(term)
      ? { ...term, spellings: [term.word, ...index.filterKnownWords(listSingleEdits(term.word))] }
      : term,
  );
}

/** Adds the indexed words one edit away to each term that occurs in no place name. */
export function correctUnknownTerms(terms: Term[], index: PlaceIndex): Term[] {
  const unknownTerms = terms
    .filter(term => isCorrectable(term) && !index.hasWord(term.word, term.isPrefix))
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  return addCorrections(terms, unknownTerms, index);
}

/**
 * Adds corrections to the terms that are rare in place names. With a million streets, many
 * typos ("rau", "jotao") are themselves the name of something.
 */
export function correctRareTerms(terms: Term[], index: PlaceIndex): Term[] | undefined {
  const rareTerms = terms
    .filter(
      term => isCorrectable(term) && index.countPlaces(term.word) <= MAX_RARE_WORD_PLACE_COUNT,
    )
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  return rareTerms.length > 0 ? addCorrections(terms, rareTerms, index) : undefined;
}
