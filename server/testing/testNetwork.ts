import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createApp } from '../src/app';
import { readConfig } from '../src/config';
import { buildGeodataDirectory } from '../src/geodata/buildGeodataDirectory';
import { createApiClient } from './apiClient';

export const TEST_NETWORK_DIRECTORY = path.resolve(__dirname, '../fixtures/testNetwork');

export const TOWNS = {
  saoPaulo: { lat: -23.5329, lon: -46.6395 },
  taubate: { lat: -23.0104, lon: -45.5593 },
  rioDeJaneiro: { lat: -22.9129, lon: -43.2003 },
  campinas: { lat: -22.9053, lon: -47.0659 },
  santos: { lat: -23.9535, lon: -46.335 },
  juizDeFora: { lat: -21.7595, lon: -43.3398 },
  /** 4.7 km from the nearest road. */
  tremembe: { lat: -22.9571, lon: -45.5475 },
  /** Over 20 km from the nearest road. */
  cunha: { lat: -23.0731, lon: -44.9576 },
  /** On the island's own road. */
  fernandoDeNoronha: { lat: -3.8396, lon: -32.4107 },
};

/**
 * Copies the test network into a temporary directory. `fileOverrides` maps source file names to
 * new contents, or to null for a file to leave out.
 */
export async function createWorkspace(fileOverrides: Record<string, string | Buffer | null> = {}) {
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'frete-firme-test-'));
  const sourceDirectory = path.join(rootDirectory, 'source');
  const outputDirectory = path.join(rootDirectory, 'geodata');
  await cp(TEST_NETWORK_DIRECTORY, sourceDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(fileOverrides)) {
    const filePath = path.join(sourceDirectory, fileName);
    await (content === null ? rm(filePath) : writeFile(filePath, content));
  }
  const apps: { close: () => PromiseLike<unknown> }[] = [];

  /** Serves the built data in this process, on a free loopback port. */
  async function startServer(environment: Record<string, string> = {}) {
    const app = await createApp(
      readConfig({ GEODATA_DIRECTORY: outputDirectory, LOG_LEVEL: 'silent', ...environment }),
    );
    apps.push(app);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return { url, ...createApiClient(url) };
  }

  async function dispose(): Promise<void> {
    await Promise.all(apps.map(app => app.close()));
    await rm(rootDirectory, { recursive: true });
  }

  return {
    rootDirectory,
    sourceDirectory,
    outputDirectory,
    buildGeodata: () => buildGeodataDirectory({ sourceDirectory, outputDirectory }),
    startServer,
    dispose,
  };
}

/** Lists an origin, any intermediate waypoints and a destination. */
export function createPoints(origin: object, ...rest: object[]) {
  return [
    { kind: 'origin', ...origin },
    ...rest.slice(0, -1).map(point => ({ kind: 'stop', ...point })),
    { kind: 'destination', ...rest.at(-1) },
  ];
}
