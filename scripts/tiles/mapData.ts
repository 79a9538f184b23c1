import type { Feature, FeatureCollection, Geometry } from 'geojson';
import GeoJsonIndex from 'geojson-vt';
import { mesh } from 'topojson-client';
import { TILE_SIZE } from '../../src/services/map/projection';
import { MAX_TILE_ZOOM } from '../../src/services/map/tileSet';
import type { LabelSources } from './labelCandidates';
import {
  rankFederalRoads,
  rankStateRoads,
  type FederalRoad,
  type RoadRank,
  type StateRoad,
} from './roads';
import { readJsonSource, readTowns } from './sourceFiles';

/** The side of a tile in the units of an index's geometry. */
export const TILE_EXTENT = 16 * TILE_SIZE;

const MAX_MAJOR_RIVER_RANK = 5;

type Topology = Parameters<typeof mesh>[0];
type MeshObject = NonNullable<Parameters<typeof mesh>[1]>;

function createIndex(features: (Feature | Geometry)[]) {
  const collection: FeatureCollection = {
    type: 'FeatureCollection',
    features: features.map(item =>
      item.type === 'Feature' ? item : { type: 'Feature', properties: null, geometry: item },
    ),
  };
  return new GeoJsonIndex(collection, {
    maxZoom: MAX_TILE_ZOOM,
    extent: TILE_EXTENT,
    tolerance: 4,
    buffer: 128,
  });
}

/** Returns the inland borders only. A municipality's code starts with its state's two digits. */
function createStateBorders(topology: Topology) {
  const getStateCode = ({ properties }: MeshObject) =>
    (properties as { id: string }).id.slice(0, 2);
  return mesh(
    topology,
    topology.objects.mun as MeshObject,
    (first, second) => getStateCode(first) !== getStateCode(second),
  );
}

export async function loadMapData(sourceDirectory: string) {
  function readFeatures<Item = Feature>(name: Parameters<typeof readJsonSource>[1]) {
    return readJsonSource<{ features: Item[] }>(sourceDirectory, name).features;
  }
  type Country = Feature<
    Geometry,
    { ISO_A2: string; NAME_PT: string; LABEL_X: number; LABEL_Y: number }
  >;
  type State = Feature<Geometry, { sigla: string; label: [number, number] }>;

  const rivers = readFeatures<Feature<Geometry, { scalerank: number }>>('rivers');
  const neighbors = readFeatures<Country>('countries').filter(
    country => country.properties.ISO_A2 !== 'BR',
  );
  const roads = [
    ...rankFederalRoads(readFeatures<FederalRoad>('federalRoads')),
    ...rankStateRoads(readFeatures<StateRoad>('stateRoads')),
  ];
  const createRoadIndex = (rank: RoadRank) =>
    createIndex(roads.filter(road => road.properties.rank === rank));

  const layers = {
    land: createIndex(readFeatures('land')),
    lakes: createIndex(readFeatures('lakes')),
    majorRivers: createIndex(
      rivers.filter(river => river.properties.scalerank <= MAX_MAJOR_RIVER_RANK),
    ),
    minorRivers: createIndex(
      rivers.filter(river => river.properties.scalerank > MAX_MAJOR_RIVER_RANK),
    ),
    neighbors: createIndex(neighbors),
    urbanAreas: createIndex(readFeatures('urbanAreas')),
    countryBorders: createIndex(readFeatures('countryBorders')),
    stateBorders: createIndex([
      createStateBorders(readJsonSource(sourceDirectory, 'municipalities')),
    ]),
    corridor: createRoadIndex('corridor'),
    highway: createRoadIndex('highway'),
    unpaved: createRoadIndex('unpaved'),
    secondary: createRoadIndex('secondary'),
  };

  const labelSources: LabelSources = {
    towns: await readTowns(sourceDirectory),
    roads,
    countries: neighbors.map(({ properties: { NAME_PT, LABEL_X, LABEL_Y } }) => ({
      name: NAME_PT,
      lon: LABEL_X,
      lat: LABEL_Y,
    })),
    states: readFeatures<State>('states').map(({ properties: { sigla, label } }) => ({
      name: sigla,
      lon: label[0],
      lat: label[1],
    })),
  };
  return { layers, labelSources };
}

export type MapLayers = Awaited<ReturnType<typeof loadMapData>>['layers'];
