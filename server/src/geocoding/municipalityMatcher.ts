import type { StateCode } from '../states';
import type { IndexedPlace } from './placeIndex';
import { matchesWholeName, matchesWholeWord, type Term } from './terms';
import { createPhoneticKey, isWithinOneEdit, MIN_TYPO_WORD_LENGTH } from './typos';
import { foldText } from './words';

export type MunicipalityMatchType = 'exact' | 'prefix' | 'partial' | 'typo';

export interface MunicipalityMatch {
  place: IndexedPlace;
  type: MunicipalityMatchType;
}

interface Municipality {
  place: IndexedPlace;
  words: string[];
  /** The name without spaces, so that "jiparana" and "dias davila" match. */
  joinedName: string;
  phoneticKey: string;
}

/** Any term may be cut short, as in "s j dos campos". */
function matchesWordStart(term: Term, word: string | undefined): boolean {
  return word !== undefined && (word.startsWith(term.word) || matchesWholeWord(term, word));
}

/** Whether `terms` occur in `words` in order, as "rio preto" does in "São José do Rio Preto". */
function matchesSubsequence(terms: Term[], words: string[]): boolean {
  let matchedCount = 0;
  for (const word of words) {
    const term = terms[matchedCount];
    if (term && matchesWordStart(term, word)) {
      matchedCount += 1;
    }
  }
  return matchedCount === terms.length;
}

export type MunicipalityMatcher = ReturnType<typeof createMunicipalityMatcher>;

/** Matches names in memory. Results keep the order of `places`. */
export function createMunicipalityMatcher(places: IndexedPlace[]) {
  const municipalities: Municipality[] = places.map(place => ({
    place,
    words: place.nameWords.split(' '),
    joinedName: foldText(place.name).replaceAll(' ', ''),
    phoneticKey: createPhoneticKey(place.nameWords.replaceAll(' ', '')),
  }));

  function findMatches(terms: Term[], state?: StateCode): MunicipalityMatch[] {
    const joinedTerms = terms.map(term => term.word).join('');
    const phoneticKey = createPhoneticKey(joinedTerms);

    function getMatchType(municipality: Municipality): MunicipalityMatchType | undefined {
      const { words, joinedName } = municipality;
      if (joinedName === joinedTerms || matchesWholeName(terms, words)) {
        return 'exact';
      }
      if (matchesSubsequence(terms, words)) {
        return terms.every((term, index) => matchesWordStart(term, words[index]))
          ? 'prefix'
          : 'partial';
      }
      const isTypo =
        joinedTerms.length >= MIN_TYPO_WORD_LENGTH &&
        isWithinOneEdit(phoneticKey, municipality.phoneticKey);
      return isTypo ? 'typo' : undefined;
    }

    const matches: MunicipalityMatch[] = [];
    for (const municipality of municipalities) {
      const type = (!state || municipality.place.state === state) && getMatchType(municipality);
      if (type) {
        matches.push({ place: municipality.place, type });
      }
    }
    return matches;
  }

  return { findMatches };
}
