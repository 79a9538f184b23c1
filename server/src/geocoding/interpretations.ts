/** Splits a query into the name of a place and the state, municipality and number around it. */
import { STATE_CODES, STATE_NAMES, type StateCode } from '../states';
import type { MunicipalityMatcher } from './municipalityMatcher';
import type { IndexedPlace } from './placeIndex';
import { matchesWholeName, type Term } from './terms';
import { splitWords } from './words';

const MAX_MUNICIPALITY_WORD_COUNT = 5;
const MAX_SCOPE_MUNICIPALITY_COUNT = 10;
const MAX_HOUSE_NUMBER_SPLIT_COUNT = 2;

const STATE_SPELLINGS = STATE_CODES.flatMap(state => [
  { state, words: [state.toLowerCase()] },
  { state, words: splitWords(STATE_NAMES[state]) },
]);

export interface StateSplit {
  terms: Term[];
  state?: StateCode;
}

export interface MunicipalitySplit {
  terms: Term[];
  municipalities: IndexedPlace[];
  /** Whether the query has the municipality's whole name. */
  isExact: boolean;
}

export interface HouseNumberSplit {
  nameTerms: Term[];
  /** What follows the number, such as a unit or a neighbourhood. */
  complementTerms: Term[];
}

/** Always includes the unsplit query, because "porto al" is not a search in Alagoas. */
export function listStateSplits(terms: Term[]): StateSplit[] {
  const splits = STATE_SPELLINGS.filter(
    ({ words }) =>
      terms.length > words.length && matchesWholeName(terms.slice(-words.length), words),
  ).map(({ state, words }) => ({ terms: terms.slice(0, -words.length), state }));
  return [{ terms }, ...splits];
}

/** Lists the ways in which the query ends or starts with the name of a municipality. */
export function listMunicipalitySplits(
  { terms, state }: StateSplit,
  matcher: MunicipalityMatcher,
): MunicipalitySplit[] {
  const splits: MunicipalitySplit[] = [];

  function addSplit(municipalityTerms: Term[], remainingTerms: Term[], allowsInexact: boolean) {
    const matches = matcher.findMatches(municipalityTerms, state);
    const exactMatches = matches.filter(match => match.type === 'exact');
    const isExact = exactMatches.length > 0;
    const acceptedMatches = isExact || !allowsInexact ? exactMatches : matches;
    if (acceptedMatches.length > 0) {
      const municipalities = acceptedMatches
        .slice(0, MAX_SCOPE_MUNICIPALITY_COUNT)
        .map(match => match.place);
      splits.push({ terms: remainingTerms, municipalities, isExact });
    }
  }

  for (let count = Math.min(terms.length - 1, MAX_MUNICIPALITY_WORD_COUNT); count > 0; count--) {
    addSplit(terms.slice(-count), terms.slice(0, -count), true);
    addSplit(terms.slice(0, count), terms.slice(count), false);
  }
  return splits;
}

/** A number may belong to the name ("rua 25 de março 100"), so each one is tried. */
export function listHouseNumberSplits(terms: Term[]): HouseNumberSplit[] {
  return terms
    .flatMap((term, index) =>
      index > 1 && /^\d/.test(term.word)
        ? [{ nameTerms: terms.slice(0, index), complementTerms: terms.slice(index + 1) }]
        : [],
    )
    .slice(0, MAX_HOUSE_NUMBER_SPLIT_COUNT);
}
