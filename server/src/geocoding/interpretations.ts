/** Splits a query into the name of a place and the state, municipality and number around it. */
import { STATE_CODES, STATE_NAMES, type StateCode } from '../states';
import type { MunicipalityMatch, MunicipalityMatcher } from './municipalityMatcher';
import type { IndexedPlace } from './placeIndex';
import { matchesWholeName, type Term } from './terms';
import { PORT_WORD, splitWords, STREET_TYPES } from './words';

const MAX_MUNICIPALITY_WORD_COUNT = 5;
const MAX_SCOPE_MUNICIPALITY_COUNT = 10;
const MAX_HOUSE_NUMBER_SPLIT_COUNT = 3;

const ROAD_PREFIXES = new Set(['br', ...STATE_CODES.map(state => state.toLowerCase())]);

const STATE_SPELLINGS: { state: StateCode; words: string[] }[] = [
  ...STATE_CODES.map(state => ({ state, words: [state.toLowerCase()] })),
  ...STATE_CODES.map(state => ({ state, words: splitWords(STATE_NAMES[state]) })),
  { state: 'MG', words: ['minas'] },
];

export interface StateSplit {
  terms: Term[];
  state?: StateCode;
}

interface MunicipalitySplit {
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
  const splits: StateSplit[] = [{ terms }];
  for (const { state, words } of STATE_SPELLINGS) {
    if (terms.length > words.length && matchesWholeName(terms.slice(-words.length), words)) {
      splits.push({ terms: terms.slice(0, -words.length), state });
    }
  }
  return splits;
}

/** "Avenida Paulista" is not a search for any avenue in the town of Paulista. */
function isStreetTypeOnly(terms: Term[]): boolean {
  return terms.every(term => STREET_TYPES.has(term.word));
}

/** The number in "BR 163" or "rodovia SP 330" is not a house number. */
function isRoadPrefixOnly(terms: Term[]): boolean {
  return ROAD_PREFIXES.has(terms.at(-1)?.word ?? '') && isStreetTypeOnly(terms.slice(0, -1));
}

function isExactMatch(match: MunicipalityMatch): boolean {
  return match.type === 'exact';
}

/** Lists the ways in which the query ends or starts with the name of a municipality. */
export function listMunicipalitySplits(
  { terms, state }: StateSplit,
  matcher: MunicipalityMatcher,
): MunicipalitySplit[] {
  const splits: MunicipalitySplit[] = [];

  function addSplit(remainingTerms: Term[], matches: MunicipalityMatch[]): void {
    if (matches.length > 0 && !isStreetTypeOnly(remainingTerms)) {
      splits.push({
        terms: remainingTerms,
        municipalities: matches.slice(0, MAX_SCOPE_MUNICIPALITY_COUNT).map(match => match.place),
        isExact: matches.every(isExactMatch),
      });
    }
  }

  function findTrailingMatches(trailingTerms: Term[]): MunicipalityMatch[] {
    const matches = matcher.findMatches(trailingTerms, state);
    if (matches.some(isExactMatch)) {
      return matches.filter(isExactMatch);
    }
    return matches.length > 0 ? matches : matcher.findTypoMatches(trailingTerms, state);
  }

  for (let count = Math.min(terms.length - 1, MAX_MUNICIPALITY_WORD_COUNT); count > 0; count--) {
    addSplit(terms.slice(0, -count), findTrailingMatches(terms.slice(-count)));
    // A leading "porto" asks for a port, not for the town of Porto, PI.
    if (count > 1 || terms[0]?.word !== PORT_WORD) {
      const leadingMatches = matcher.findMatches(terms.slice(0, count), state);
      addSplit(terms.slice(count), leadingMatches.filter(isExactMatch));
    }
  }
  return splits;
}

/** A number may belong to the name ("rua 25 de março 100"), so each one is tried. */
export function listHouseNumberSplits(terms: Term[]): HouseNumberSplit[] {
  return terms
    .flatMap((term, index) =>
      /^\d/.test(term.word)
        ? [{ nameTerms: terms.slice(0, index), complementTerms: terms.slice(index + 1) }]
        : [],
    )
    .filter(({ nameTerms }) => !isStreetTypeOnly(nameTerms) && !isRoadPrefixOnly(nameTerms))
    .slice(0, MAX_HOUSE_NUMBER_SPLIT_COUNT);
}
