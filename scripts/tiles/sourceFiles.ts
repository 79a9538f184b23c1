import { createReadStream, readFileSync } from 'node:fs';
import path from 'node:path';
import { createGunzip, gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse';
import type { Coordinate } from '../../src/services/map/projection';

export const SOURCE_FILES = {
  land: 'basemap/land_ne10m.geojson.gz',
  lakes: 'basemap/lakes_ne10m.geojson.gz',
  rivers: 'basemap/rivers_ne10m.geojson.gz',
  countries: 'basemap/countries_ne50m.geojson.gz',
  countryBorders: 'basemap/country_borders_ne10m.geojson.gz',
  states: 'basemap/states_ibge.geojson.gz',
  municipalities: 'basemap/municipalities_ibge.topojson.gz',
  urbanAreas: 'basemap/urban_areas_bc250_no_MA.geojson.gz',
  federalRoads: 'layers/snv_federal_202607A.geojson.gz',
  stateRoads: 'layers/state_paved_cide2021.geojson.gz',
  places: 'places.csv.gz',
};

export interface Town extends Coordinate {
  name: string;
  population: number;
}

export function readJsonSource<Content>(
  sourceDirectory: string,
  name: keyof typeof SOURCE_FILES,
): Content {
  const compressed = readFileSync(path.join(sourceDirectory, SOURCE_FILES[name]));
  return JSON.parse(gunzipSync(compressed).toString());
}

/** Returns the municipal seats, most populous first. */
export async function readTowns(sourceDirectory: string): Promise<Town[]> {
  const rows = createReadStream(path.join(sourceDirectory, SOURCE_FILES.places))
    .pipe(createGunzip())
    .pipe(parse({ columns: true }));
  const towns: Town[] = [];
  for await (const { kind, name, lat, lon, population } of rows) {
    // The file is in rank order, and municipalities come first.
    if (kind !== 'municipality') {
      break;
    }
    towns.push({ name, lat: Number(lat), lon: Number(lon), population: Number(population) });
  }
  return towns.sort((first, second) => second.population - first.population);
}
