import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MAP_COLORS } from '../../../src/services/map/mapStyle';
import { projectCoordinate } from '../../../src/services/map/projection';
import {
  getTilePath,
  getTileTemplates,
  listCoveredTiles,
  TILE_DIRECTORY,
  TILE_TEMPLATES,
} from '../../../src/services/map/tileSet';

const DIRECTORY = path.join(__dirname, '../../../assets/bundled', TILE_DIRECTORY);
const LEVELS = [2, 3, 4, 5, 6, 7, 8, 9];

const hasTile = (template, address) =>
  existsSync(path.join(DIRECTORY, getTilePath(template, address)));

test.each(LEVELS)('every layer has the tile of São Paulo at level %i', z => {
  const { x, y } = projectCoordinate({ lat: -23.5329, lon: -46.6395 });
  const address = { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };

  expect(getTileTemplates('dark').filter(template => !hasTile(template, address))).toEqual([]);
});

test.each(LEVELS)('the sea reaches the eastern edge of the coverage at level %i', z => {
  const tiles = listCoveredTiles(z);
  const edgeTiles = tiles.filter(tile => tile.x === tiles.at(-1).x);

  expect(edgeTiles.filter(tile => !hasTile(TILE_TEMPLATES.features, tile))).toEqual([]);
});

test.each(['light', 'dark'])('the %s land tile has the current land colour', async scheme => {
  const pixels = await sharp(path.join(DIRECTORY, TILE_TEMPLATES.land[scheme])).raw().toBuffer();

  expect(`#${pixels.toString('hex', 0, 3).toUpperCase()}`).toBe(MAP_COLORS[scheme].land);
});
