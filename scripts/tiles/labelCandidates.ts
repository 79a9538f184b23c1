import {
  getWorldSize,
  projectCoordinate,
  type Coordinate,
} from '../../src/services/map/projection';
import { measureTextWidth } from './fonts';
import type { LabelCandidate } from './placeLabels';
import type { Road, RoadRank } from './roads';
import type { Town } from './sourceFiles';
import { LABEL_STYLES, type LabelKind } from './tileStyle';

interface NamedCoordinate extends Coordinate {
  name: string;
}

export interface LabelSources {
  /** Most populous first. */
  towns: Town[];
  roads: Road[];
  countries: NamedCoordinate[];
  states: NamedCoordinate[];
}

interface LevelRules {
  /** Towns of this population or more get the larger style and may stand closer together. */
  cityPopulation: number;
  townPopulation: number;
  /** The clear distance around a town's name, in dp. */
  townSpacing: number;
  regions?: ('countries' | 'states')[];
  numberedRanks?: RoadRank[];
}

const ALL_NUMBERED_RANKS: RoadRank[] = ['corridor', 'highway', 'unpaved'];

const LEVEL_RULES: Partial<Record<number, LevelRules>> = {
  2: { cityPopulation: Infinity, townPopulation: 2_200_000, townSpacing: 2 },
  3: {
    cityPopulation: Infinity,
    townPopulation: 1_300_000,
    townSpacing: 2,
    regions: ['countries'],
  },
  4: {
    cityPopulation: 2_000_000,
    townPopulation: 300_000,
    townSpacing: 5,
    regions: ['states', 'countries'],
  },
  5: {
    cityPopulation: 600_000,
    townPopulation: 70_000,
    townSpacing: 12,
    regions: ['states', 'countries'],
    numberedRanks: ['corridor'],
  },
  6: {
    cityPopulation: 400_000,
    townPopulation: 25_000,
    townSpacing: 14,
    regions: ['countries'],
    numberedRanks: ['corridor'],
  },
  7: {
    cityPopulation: 250_000,
    townPopulation: 8_000,
    townSpacing: 15,
    numberedRanks: ['corridor', 'unpaved'],
  },
  8: {
    cityPopulation: 150_000,
    townPopulation: 0,
    townSpacing: 15,
    numberedRanks: ALL_NUMBERED_RANKS,
  },
  9: {
    cityPopulation: 100_000,
    townPopulation: 0,
    townSpacing: 6,
    numberedRanks: ALL_NUMBERED_RANKS,
  },
};

const REGION_SPACING = 2;
const SHIELD_SPACING = 5;
const SHIELD_VERTEX_INTERVAL = 3;
const SHIELD_PADDING = 3;
const SHIELD_REPEAT_DISTANCE = 190;
const LINE_HEIGHT = 1.2;

function createCandidate(
  place: NamedCoordinate,
  kind: LabelKind,
  spacing: number,
  z: number,
): LabelCandidate {
  const { x, y } = projectCoordinate(place);
  const padding = kind === 'shield' ? SHIELD_PADDING : 0;
  return {
    text: place.name,
    kind,
    anchor: { x: x * getWorldSize(z), y: y * getWorldSize(z) },
    width: measureTextWidth(place.name, kind) + 2 * padding,
    height: LABEL_STYLES[kind].size * LINE_HEIGHT + padding / 2,
    spacing,
    repeatDistance: kind === 'shield' ? SHIELD_REPEAT_DISTANCE : 0,
  };
}

/** Returns points along the numbered roads of `rank`, leaving out the junctions at their ends. */
function listShieldPlaces(roads: Road[], rank: RoadRank): NamedCoordinate[] {
  return roads.flatMap(({ properties: { rank: roadRank, number }, geometry }) =>
    roadRank === rank && number
      ? geometry.coordinates
          .slice(1, -1)
          .filter((_, index) => index % SHIELD_VERTEX_INTERVAL === 0)
          .map(([lon = 0, lat = 0]) => ({ name: number, lat, lon }))
      : [],
  );
}

/** Returns the labels that level `z` may show, highest priority first. */
export function listLabelCandidates(sources: LabelSources, z: number): LabelCandidate[] {
  const rules = LEVEL_RULES[z];
  if (!rules) {
    return [];
  }
  const { cityPopulation, townPopulation, townSpacing, regions = [], numberedRanks = [] } = rules;
  const cities = sources.towns.filter(town => town.population >= cityPopulation);
  const towns = sources.towns.filter(
    ({ population }) => population >= townPopulation && population < cityPopulation,
  );
  return [
    ...cities.map(city => createCandidate(city, 'city', townSpacing * 0.7, z)),
    ...towns.map(town => createCandidate(town, 'town', townSpacing, z)),
    ...regions
      .flatMap(region => sources[region])
      .map(place =>
        createCandidate({ ...place, name: place.name.toUpperCase() }, 'region', REGION_SPACING, z),
      ),
    ...numberedRanks
      .flatMap(rank => listShieldPlaces(sources.roads, rank))
      .map(place => createCandidate(place, 'shield', SHIELD_SPACING, z)),
  ];
}
