import type { StateCode } from '../states';
import type { IndexedPlace } from './placeIndex';
import { matchesWholeName, matchesWholeWord, type Term } from './terms';
import { createPhoneticKey, isWithinOneEdit, MIN_TYPO_WORD_LENGTH } from './typos';
import { foldText } from './words';

const WORD_START_LENGTH = 3;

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

function joinTerms(terms: Term[]): string {
  return terms.map(term => term.word).join('');
}

/** One edit leaves the first letter of a name or its last two as they were. */
function listEnds(name: string): string[] {
  return [`${name.slice(0, 1)}-`, `-${name.slice(-2)}`];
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

function getMatchType(terms: Term[], joinedTerms: string, { words, joinedName }: Municipality) {
  // A final two-letter term is a state code: "aracatu ba" is not Araçatuba.
  const matchesJoinedName = joinedName === joinedTerms && terms.at(-1)?.word.length !== 2;
  if (matchesJoinedName || matchesWholeName(terms, words)) {
    return 'exact';
  }
  if (!matchesSubsequence(terms, words)) {
    return undefined;
  }
  return terms.every((term, index) => matchesWordStart(term, words[index])) ? 'prefix' : 'partial';
}

function groupByKeys<Key>(items: Municipality[], listKeys: (item: Municipality) => Key[]) {
  const groups = new Map<Key, Municipality[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}

/** Returns the municipalities under any of `keys`, each once, optionally of one state. */
function selectGroups<Key>(groups: Map<Key, Municipality[]>, keys: Key[], state?: StateCode) {
  const selected = new Set<Municipality>();
  for (const key of new Set(keys)) {
    for (const municipality of groups.get(key) ?? []) {
      if (!state || municipality.place.state === state) {
        selected.add(municipality);
      }
    }
  }
  return [...selected];
}

function sortByPopulation(matches: MunicipalityMatch[]): MunicipalityMatch[] {
  return matches.sort((first, second) => second.place.population - first.place.population);
}

export type MunicipalityMatcher = ReturnType<typeof createMunicipalityMatcher>;

/** Matches municipality names in memory. Results come most populous first. */
export function createMunicipalityMatcher(places: IndexedPlace[]) {
  const municipalities: Municipality[] = places.map(place => ({
    place,
    words: place.nameWords.split(' '),
    joinedName: foldText(place.name).replaceAll(' ', ''),
    phoneticKey: createPhoneticKey(place.nameWords.replaceAll(' ', '')),
  }));
  const byWordStart = groupByKeys(municipalities, ({ words, joinedName }) =>
    [...words, joinedName].flatMap(word =>
      [1, 2, WORD_START_LENGTH].map(end => word.slice(0, end)),
    ),
  );
  const byPhoneticEnds = groupByKeys(municipalities, ({ phoneticKey }) => listEnds(phoneticKey));

  function findMatches(terms: Term[], state?: StateCode): MunicipalityMatch[] {
    const joinedTerms = joinTerms(terms);
    const wordStarts = terms[0]?.spellings.map(word => word.slice(0, WORD_START_LENGTH)) ?? [];
    const matches: MunicipalityMatch[] = [];
    for (const municipality of selectGroups(byWordStart, wordStarts, state)) {
      const type = getMatchType(terms, joinedTerms, municipality);
      if (type) {
        matches.push({ place: municipality.place, type });
      }
    }
    return sortByPopulation(matches);
  }

  function findTypoMatches(terms: Term[], state?: StateCode): MunicipalityMatch[] {
    const joinedTerms = joinTerms(terms);
    if (joinedTerms.length < MIN_TYPO_WORD_LENGTH) {
      return [];
    }
    const key = createPhoneticKey(joinedTerms);
    return sortByPopulation(
      selectGroups(byPhoneticEnds, listEnds(key), state)
        .filter(
          // `joinedName` keeps the connectives, and so catches a mistyped one.
          ({ phoneticKey, joinedName }) =>
            isWithinOneEdit(key, phoneticKey) || isWithinOneEdit(joinedTerms, joinedName),
        )
        .map(({ place }) => ({ place, type: 'typo' })),
    );
  }

  return { findMatches, findTypoMatches };
}
