import { MAX_SUGGESTION_COUNT, MIN_QUERY_LENGTH, type Place } from '../../../src/domain/routingApi';
import {
  listHouseNumberSplits,
  listMunicipalitySplits,
  listStateSplits,
  type StateSplit,
} from './interpretations';
import { createMunicipalityMatcher } from './municipalityMatcher';
import { correctRareTerms, correctUnknownTerms, extractPostalCode, parseTerms } from './parseQuery';
import type { IndexedPlace, PlaceIndex, PlaceSearch } from './placeIndex';
import {
  EXACT_MUNICIPALITY_BONUS,
  INEXACT_MUNICIPALITY_PENALTY,
  MIN_NAME_MATCH_SCORE,
  scoreAddress,
  scoreMunicipality,
  scorePlace,
  type Candidate,
} from './scoring';
import { createMunicipalityToken, createStateToken, foldText } from './words';

/** The leading digits of a CEP that identify its sector, which lies in one municipality. */
const POSTAL_SECTOR_LENGTH = 5;

function formatLabel({ kind, name, neighbourhood, municipality, state }: IndexedPlace): string {
  const isMunicipality = kind === 'municipality' || name === municipality;
  const parts = isMunicipality ? [name, state] : [name, neighbourhood, municipality, state];
  return parts.filter(Boolean).join(', ');
}

function toSuggestions(places: IndexedPlace[]): Place[] {
  const suggestions = new Map<string, Place>();
  for (const place of places) {
    const label = formatLabel(place);
    const key = foldText(label);
    if (!suggestions.has(key)) {
      suggestions.set(key, { label, lat: place.lat, lon: place.lon });
    }
    if (suggestions.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...suggestions.values()];
}

function adjustScores(candidates: Candidate[], adjustment: number): Candidate[] {
  return candidates.map(({ place, score }) => ({ place, score: score + adjustment }));
}

export type Geocoder = ReturnType<typeof createGeocoder>;

export function createGeocoder(index: PlaceIndex) {
  const municipalities = index.listPlaces('municipality');
  const matcher = createMunicipalityMatcher(municipalities);

  function findPlaces(search: PlaceSearch, isMunicipalityNamed: boolean): Candidate[] {
    const { terms, scopeTokens } = search;
    const namedPlaces = [...index.searchAreas(search), ...index.searchStreets(search)];
    const places =
      namedPlaces.length === 0 && terms.length > 1
        ? index.searchStreetsWithNeighbourhood(search)
        : namedPlaces;

    const addresses = listHouseNumberSplits(terms).flatMap(split =>
      index
        .searchStreets({ terms: split.nameTerms, scopeTokens })
        .map(street => scoreAddress(street, split, isMunicipalityNamed)),
    );
    return [...places.map(place => scorePlace(place, terms)), ...addresses];
  }

  function findPlacesInNamedMunicipality(stateSplit: StateSplit): Candidate[] {
    return listMunicipalitySplits(stateSplit, matcher).flatMap(split => {
      const scopeTokens = split.municipalities.map(createMunicipalityToken);
      const candidates = findPlaces({ terms: split.terms, scopeTokens }, true);
      if (!split.isExact) {
        return adjustScores(candidates, -INEXACT_MUNICIPALITY_PENALTY);
      }
      // A farm or a warehouse is in no index, but its municipality is a usable answer.
      return [
        ...adjustScores(candidates, EXACT_MUNICIPALITY_BONUS),
        ...split.municipalities.map(place => scoreMunicipality(place, 'enclosing')),
      ];
    });
  }

  function findCandidates(stateSplit: StateSplit): Candidate[] {
    const { terms, state } = stateSplit;
    const matches = [
      ...matcher.findMatches(terms, state),
      ...matcher.findTypoMatches(terms, state),
    ];
    return [
      ...matches.map(({ place, type }) => scoreMunicipality(place, type)),
      ...findPlaces({ terms, scopeTokens: state ? [createStateToken(state)] : [] }, false),
      ...findPlacesInNamedMunicipality(stateSplit),
    ];
  }

  function searchText(text: string): IndexedPlace[] {
    const terms = correctUnknownTerms(parseTerms(text), index);
    if (terms.length === 0) {
      return [];
    }
    const candidates = listStateSplits(terms).flatMap(findCandidates);
    const isNameFound = candidates.some(candidate => candidate.score >= MIN_NAME_MATCH_SCORE);
    const retryTerms = isNameFound ? undefined : correctRareTerms(terms, index);
    if (retryTerms) {
      candidates.push(...listStateSplits(retryTerms).flatMap(findCandidates));
    }
    return candidates
      .sort((first, second) => second.score - first.score)
      .map(candidate => candidate.place);
  }

  function findPostalSectorMunicipalities(postalCode: string): IndexedPlace[] {
    const sectorPlaces = index.searchPostalCodes(postalCode.slice(0, POSTAL_SECTOR_LENGTH));
    return municipalities.filter(({ name, state }) =>
      sectorPlaces.some(place => place.municipality === name && place.state === state),
    );
  }

  function searchPlaces(query: string): Place[] {
    if (query.trim().length < MIN_QUERY_LENGTH) {
      return [];
    }
    const { postalCode, text } = extractPostalCode(query);
    if (!postalCode) {
      return toSuggestions(searchText(text));
    }
    const postalPlaces = index.searchPostalCodes(postalCode);
    return toSuggestions(
      postalPlaces.length > 0
        ? postalPlaces
        : [...searchText(text), ...findPostalSectorMunicipalities(postalCode)],
    );
  }

  return { searchPlaces };
}
