import { execFile } from 'node:child_process';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getErrorMessage } from '../errors';

/** The package's `valhalla` command exits with 0 when the builder is killed, so it is bypassed. */
const BUILDER_PATH = path.join(
  path.dirname(require.resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);

export async function buildTiles(roadsPath: string, tileDirectory: string, signal?: AbortSignal) {
  await mkdir(tileDirectory);
  const builderConfig = {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, include_bicycle: false, include_pedestrian: false },
  };
  try {
    await promisify(execFile)(BUILDER_PATH, ['-i', JSON.stringify(builderConfig), roadsPath], {
      signal,
    });
  } catch (error) {
    throw new Error(`${roadsPath}: the tile build failed. ${getErrorMessage(error)}`);
  }

  const entries = await readdir(tileDirectory, { recursive: true });
  if (!entries.some(entry => entry.endsWith('.gph'))) {
    throw new Error(`${roadsPath}: no drivable roads`);
  }
}
