import { readFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  createPoints,
  createWorkspace,
  TEST_NETWORK_DIRECTORY,
  TOWNS,
} from '../../testing/testNetwork';

const placesCsv = readFileSync(path.join(TEST_NETWORK_DIRECTORY, 'places.csv'), 'utf8');
const tollsCsv = readFileSync(path.join(TEST_NETWORK_DIRECTORY, 'tolls.csv'), 'utf8');

let workspace;

afterEach(() => workspace.dispose());

async function buildAndServe(fileOverrides) {
  workspace = await createWorkspace(fileOverrides);
  await workspace.buildGeodata();
  return workspace.startServer();
}

describe('sources', () => {
  it.each([
    ['gzipped', { 'places.csv': null, 'places.csv.gz': gzipSync(placesCsv) }],
    [
      'with a byte-order mark and CRLF',
      { 'places.csv': `\uFEFF${placesCsv.replace(/\n/g, '\r\n')}` },
    ],
    ['with control characters', { 'places.csv': placesCsv.replace('Taubaté', 'Taubaté\t\u0096') }],
    ['with decomposed accents', { 'places.csv': placesCsv.normalize('NFD') }],
  ])('reads places %s', async (_, fileOverrides) => {
    const server = await buildAndServe(fileOverrides);
    expect((await server.getSuggestions('taubate')).body[0].label).toBe('Taubaté, SP');
  });

  it("indexes Brazil's towns when there is no places file", async () => {
    const server = await buildAndServe({ 'places.csv': null });
    expect((await server.getSuggestions('sorriso')).body[0].label).toBe('Sorriso, MT');
    expect((await server.getSuggestions('brasilia')).body[0].label).toBe('Brasília, DF');
  });

  it('omits tolls from a route when there is no tolls file', async () => {
    const server = await buildAndServe({ 'tolls.csv': null });
    const { body } = await server.postRoute(createPoints(TOWNS.saoPaulo, TOWNS.taubate));
    expect(Object.keys(body)).toEqual([
      'distanceKm',
      'durationMin',
      'polyline',
      'accessDistanceKm',
    ]);
  });
});

describe('a failed build', () => {
  it.each([
    ['has no roads.osm.pbf or roads.osm', { 'roads.osm': null }],
    ['roads.osm: the tile build failed', { 'roads.osm': '<osm version="0.6"><node' }],
    ['roads.osm: ', { 'roads.osm': '<osm version="0.6"></osm>' }],
    ['has both places.csv.gz and places.csv', { 'places.csv.gz': gzipSync(placesCsv) }],
    ['places.csv: line 1: missing column "lat"', { 'places.csv': placesCsv.replace('lat', 'y') }],
    ['places.csv: line 3: state is "XX"', { 'places.csv': placesCsv.replace(',RJ,', ',XX,') }],
    ['line 2: lat is "23.5329"', { 'places.csv': placesCsv.replace('-23.5329', '23.5329') }],
    ['postal_code is "1310100"', { 'places.csv': placesCsv.replace('01310100', '1310100') }],
    ['line 2: invalid UTF-8', { 'places.csv': Buffer.from(placesCsv, 'latin1') }],
    ['places.csv: no data rows', { 'places.csv': '' }],
    [
      'places.csv.gz: unexpected end of file',
      { 'places.csv': null, 'places.csv.gz': gzipSync(placesCsv).subarray(0, -20) },
    ],
    ['price_per_axle_brl is "4,50"', { 'tolls.csv': tollsCsv.replace('4.50', '"4,50"') }],
    ['got 10 on line 2', { 'tolls.csv': tollsCsv.replace('4.50', '4,50') }],
    ['line 5: plaza_id is "aruja"', { 'tolls.csv': tollsCsv.replace('itatiaia', 'aruja') }],
  ])('reports "%s"', async (expectedMessage, fileOverrides) => {
    workspace = await createWorkspace(fileOverrides);
    await expect(workspace.buildGeodata()).rejects.toThrow(expectedMessage);
  });

  it('keeps the previous data and leaves no temporary directory', async () => {
    workspace = await createWorkspace();
    await workspace.buildGeodata();
    await writeFile(path.join(workspace.sourceDirectory, 'roads.osm'), 'not XML');
    await expect(workspace.buildGeodata()).rejects.toThrow('the tile build failed');

    const server = await workspace.startServer();
    expect((await server.postRoute(createPoints(TOWNS.saoPaulo, TOWNS.taubate))).status).toBe(200);
    expect(await readdir(workspace.rootDirectory)).toEqual(['geodata', 'source']);
  });
});

describe('the output directory', () => {
  it('is replaced whole by a later build', async () => {
    workspace = await createWorkspace();
    await workspace.buildGeodata();
    await rm(path.join(workspace.sourceDirectory, 'tolls.csv'));
    await workspace.buildGeodata();
    expect(await readdir(workspace.outputDirectory)).not.toContain('tolls.json');
  });

  it('is left alone when it holds other files', async () => {
    workspace = await createWorkspace();
    const notesPath = path.join(workspace.outputDirectory, 'notes.txt');
    await mkdir(workspace.outputDirectory);
    await writeFile(notesPath, 'keep');

    await expect(workspace.buildGeodata()).rejects.toThrow('"notes.txt" is not geodata');
    expect(await readFile(notesPath, 'utf8')).toBe('keep');
  });

  it.each([
    ['a truncated tile', /\.gph$/, filePath => truncate(filePath, 100)],
    ['a missing tile', /\.gph$/, filePath => rm(filePath)],
    ['a truncated index', /\.sqlite$/, filePath => truncate(filePath, 4096)],
    ['a missing toll file', /^tolls/, filePath => rm(filePath)],
  ])('is refused with %s', async (_, filePattern, damageFile) => {
    workspace = await createWorkspace();
    await workspace.buildGeodata();
    const entries = await readdir(workspace.outputDirectory, { recursive: true });
    const relativePath = entries.find(entry => filePattern.test(entry));
    await damageFile(path.join(workspace.outputDirectory, relativePath));

    await expect(workspace.startServer()).rejects.toThrow('npm run geodata:build');
  });
});
