import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from './config';
import { createGeocoder } from './geocoding/geocoder';
import { openPlaceIndex, type PlaceIndex } from './geocoding/placeIndex';
import { PLACE_INDEX_FILE, TILE_DIRECTORY, TOLL_PLAZA_FILE } from './geodata/layout';
import { verifyGeodata } from './geodata/manifest';
import type { TollRow } from './geodata/sourceSchemas';
import { createRoutePlanner } from './routing/routePlanner';
import { createRoutingEngine } from './routing/routingEngine';
import { createStateLocator } from './tolls/stateLocator';
import { createTollEstimator } from './tolls/tollEstimator';

async function loadTollEstimator(plazaPath: string, index: PlaceIndex) {
  const rows: TollRow[] = JSON.parse(await readFile(plazaPath, 'utf8'));
  const settlements = [...index.listPlaces('municipality'), ...index.listPlaces('locality')];
  return createTollEstimator(rows, createStateLocator(settlements));
}

/** Verifies the geodata directory and creates the services over it. */
export async function openServices({ geodataDirectory, routeQueueLimit }: Config) {
  const manifest = await verifyGeodata(geodataDirectory);
  const index = openPlaceIndex(path.join(geodataDirectory, PLACE_INDEX_FILE));
  const engine = createRoutingEngine(path.join(geodataDirectory, TILE_DIRECTORY), routeQueueLimit);
  const tollEstimator =
    TOLL_PLAZA_FILE in manifest.checksums
      ? await loadTollEstimator(path.join(geodataDirectory, TOLL_PLAZA_FILE), index)
      : undefined;

  return {
    geodataBuiltAt: manifest.builtAt,
    geocoder: createGeocoder(index),
    routePlanner: createRoutePlanner(engine, tollEstimator),
    close: index.close,
  };
}
