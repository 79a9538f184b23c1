import type { Feature, LineString } from 'geojson';

export type RoadRank = 'corridor' | 'highway' | 'unpaved' | 'secondary';

/** `number` is the text on the road's signs, or null when the map does not show it. */
export type Road = Feature<LineString, { rank: RoadRank; number: string | null }>;

export type FederalRoad = Feature<
  LineString,
  {
    ref: string;
    status: string;
    surface: string;
    /** The state highway that the segment runs on, as in `SP-330 (DUP)`, or empty. */
    state_ref: string;
    length_km: number;
    /** Vehicles a day. */
    aadt_2025: number | null;
  }
>;

export type StateRoad = Feature<LineString, { ref: string | null; surface: string }>;

const CORRIDOR_COUNT = 26;
const STATE_NUMBER_PATTERN = /^[A-Z]{2}-\d{3}$/;

/** Ranks whole highways, not segments, so that a corridor has no gaps at low zooms. */
function findCorridorNumbers(roads: FederalRoad[]): Set<string> {
  const scores = new Map<string, number>();
  for (const { ref, length_km, aadt_2025 } of roads.map(road => road.properties)) {
    // The square root keeps long, quiet highways of the North in the ranking.
    scores.set(ref, (scores.get(ref) ?? 0) + length_km * Math.sqrt(aadt_2025 ?? 0));
  }
  const ranking = [...scores].sort(([, first], [, second]) => second - first);
  return new Set(ranking.slice(0, CORRIDOR_COUNT).map(([ref]) => ref));
}

/** Leaves out planned segments with no state highway under them, as no road exists there. */
export function rankFederalRoads(roads: FederalRoad[]): Road[] {
  const builtRoads = roads.filter(
    ({ properties }) => properties.status !== 'Planejada' || properties.state_ref,
  );
  const corridorNumbers = findCorridorNumbers(builtRoads);
  return builtRoads.map(road => {
    const { ref, surface, state_ref } = road.properties;
    const isUnpaved = surface === 'N_PAV' || /\((IMP|LEN|EOI|PLA)\)/.test(state_ref);
    const pavedRank = corridorNumbers.has(ref) ? 'corridor' : 'highway';
    return {
      ...road,
      properties: { rank: isUnpaved ? 'unpaved' : pavedRank, number: state_ref ? null : ref },
    };
  });
}

/** Dual carriageways rank with the federal highways. */
export function rankStateRoads(roads: StateRoad[]): Road[] {
  return roads.map(road => {
    const { ref, surface } = road.properties;
    const isDual = surface === 'DUP';
    const number = isDual && STATE_NUMBER_PATTERN.test(ref ?? '') ? ref : null;
    return { ...road, properties: { rank: isDual ? 'highway' : 'secondary', number } };
  });
}
