/**
 * Ranks candidates on one scale. A municipality adds the decimal logarithm of its population
 * (3 to 7) to its base score; any other place adds a fraction of its municipality's.
 */
import type { MunicipalityMatch } from './municipalityMatcher';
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

export const EXACT_MUNICIPALITY_BONUS = 0.5;
export const INEXACT_MUNICIPALITY_PENALTY = 3;
export const HOUSE_NUMBER_PENALTY = 0.5;

export interface Candidate {
  place: IndexedPlace;
  score: number;
}

function getPopulationScore(place: IndexedPlace): number {
  return Math.log10(Math.max(place.population, 1_000));
}

export function scoreMunicipality(
  place: IndexedPlace,
  matchType: MunicipalityMatch['type'] | 'enclosing',
): Candidate {
  return { place, score: MUNICIPALITY_SCORES[matchType] + getPopulationScore(place) };
}

/** Drivers omit the generic first word: "suape" for "Porto de Suape", "paulista" for the avenue. */
function hasGenericFirstWord(place: IndexedPlace): boolean {
  return place.kind === 'street' || (place.kind === 'port' && place.nameWords.startsWith('porto '));
}

export function scorePlace(
  place: IndexedPlace,
  terms: Term[],
  complementTerms: Term[] = [],
): number {
  if (place.kind === 'municipality') {
    return -Infinity;
  }
  const words = place.nameWords.split(' ');
  const isExact =
    matchesWholeName(terms, words) ||
    (hasGenericFirstWord(place) && matchesWholeName(terms, words.slice(1)));
  const unmatchedWordCount = words.filter(
    word => !terms.some(term => matchesWord(term, word)),
  ).length;
  const neighbourhoodWordCount =
    complementTerms.length === 0
      ? 0
      : splitWords(place.neighbourhood).filter(word =>
          complementTerms.some(term => matchesWord(term, word)),
        ).length;

  return (
    PLACE_SCORES[place.kind][isExact ? 'exact' : 'partial'] +
    POPULATION_WEIGHT * getPopulationScore(place) -
    UNMATCHED_WORD_PENALTY * unmatchedWordCount +
    NEIGHBOURHOOD_WORD_BONUS * neighbourhoodWordCount
  );
}
