/**
 * Ranks candidates on one scale. A municipality adds the decimal logarithm of its population
 * (3 to 7) to its base score; any other place adds a fraction of its municipality's.
 */
import type { HouseNumberSplit } from './interpretations';
import type { MunicipalityMatchType } from './municipalityMatcher';
import type { IndexedPlace } from './placeIndex';
import { matchesWholeName, matchesWord, type Term } from './terms';
import { splitWords } from './words';

const MUNICIPALITY_SCORES = { exact: 20, prefix: 12, partial: 11, typo: 8.5, enclosing: -3 };

const PLACE_SCORES = {
  port: { exact: 16, partial: 11 },
  locality: { exact: 13, partial: 8 },
  neighbourhood: { exact: 12, partial: 7.5 },
  street: { exact: 10.5, partial: 6.5 },
};

const POPULATION_WEIGHT = 0.3;
const UNMATCHED_WORD_PENALTY = 0.2;
const NEIGHBOURHOOD_WORD_BONUS = 0.3;
const HOUSE_NUMBER_PENALTY = 0.5;
/** Ranks any street below an enclosing municipality. */
const UNEXPLAINED_COMPLEMENT_PENALTY = 13;

export const EXACT_MUNICIPALITY_BONUS = 0.5;
export const INEXACT_MUNICIPALITY_PENALTY = 3;

/** A lower score means that the query's own name was not found, only what surrounds it. */
export const MIN_NAME_MATCH_SCORE = 5;

export interface Candidate {
  place: IndexedPlace;
  score: number;
}

function getPopulationScore(place: IndexedPlace): number {
  return Math.log10(Math.max(place.population, 1_000));
}

export function scoreMunicipality(
  place: IndexedPlace,
  matchType: MunicipalityMatchType | 'enclosing',
): Candidate {
  return { place, score: MUNICIPALITY_SCORES[matchType] + getPopulationScore(place) };
}

function countMatchedWords(terms: Term[], words: string[]): number {
  return words.filter(word => terms.some(term => matchesWord(term, word))).length;
}

/** Drivers omit the generic first word: "suape" for "Porto de Suape", "paulista" for the avenue. */
function hasGenericFirstWord(place: IndexedPlace): boolean {
  return place.kind === 'street' || (place.kind === 'port' && place.nameWords.startsWith('porto '));
}

export function scorePlace(place: IndexedPlace, terms: Term[]): Candidate {
  if (place.kind === 'municipality') {
    return scoreMunicipality(place, 'partial');
  }
  const words = place.nameWords.split(' ');
  // Any terms beyond the name have matched the neighbourhood.
  const isExact =
    matchesWholeName(terms.slice(0, words.length), words) ||
    (hasGenericFirstWord(place) && matchesWholeName(terms, words.slice(1)));
  const score =
    PLACE_SCORES[place.kind][isExact ? 'exact' : 'partial'] +
    POPULATION_WEIGHT * getPopulationScore(place) -
    UNMATCHED_WORD_PENALTY * (words.length - countMatchedWords(terms, words));
  return { place, score };
}

/**
 * Scores a street for a query with a house number. Unless the search is within one named
 * municipality, an unexplained complement may be the name of a town other than the street's.
 */
export function scoreAddress(
  street: IndexedPlace,
  { nameTerms, complementTerms }: HouseNumberSplit,
  isMunicipalityNamed: boolean,
): Candidate {
  const neighbourhoodWordCount = countMatchedWords(
    complementTerms,
    splitWords(street.neighbourhood),
  );
  const mayBeElsewhere = !isMunicipalityNamed && neighbourhoodWordCount < complementTerms.length;
  const score =
    scorePlace(street, nameTerms).score -
    HOUSE_NUMBER_PENALTY +
    NEIGHBOURHOOD_WORD_BONUS * neighbourhoodWordCount -
    (mayBeElsewhere ? UNEXPLAINED_COMPLEMENT_PENALTY : 0);
  return { place: street, score };
}
