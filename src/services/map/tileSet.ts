/** The layout of the bundled tiles. The tile renderer and both maps read it. */
import type { MapColorScheme } from './mapStyle';
import { projectBounds, type Bounds } from './projection';

export const TILE_DIRECTORY = 'map-tiles';
export const TILE_PIXEL_SIZE = 512;
export const MIN_TILE_ZOOM = 2;
export const MAX_TILE_ZOOM = 9;

/** Brazil with Fernando de Noronha. The camera's centre stays inside. */
export const BRAZIL_BOUNDS: Bounds = { west: -74, south: -33.8, east: -32.3, north: 5.3 };

/** The extent of the source layers. Everything outside is drawn as sea. */
export const DATA_BOUNDS: Bounds = { west: -82, south: -42, east: -28, north: 13 };

/** Covers half of a 1,080 dp wide view at the smallest scale at which a tile is shown. */
const MARGIN_TILE_COUNT = 3;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Path templates under `TILE_DIRECTORY`. A tile with nothing to draw has no file. */
export const TILE_TEMPLATES = {
  /** One opaque image per scheme, repeated at every address. */
  land: { light: 'land-light.png', dark: 'land-dark.png' },
  /** Translucent, so that it suits both land colours. Its text is dark. */
  features: '{z}/{x}/{y}.png',
  /** The same text in a light colour. */
  darkSchemeLabels: 'dark-labels/{z}/{x}/{y}.png',
};

/** Returns the templates of the layers to draw, bottom first. */
export function getTileTemplates(colorScheme: MapColorScheme): string[] {
  const templates = [TILE_TEMPLATES.land[colorScheme], TILE_TEMPLATES.features];
  return colorScheme === 'dark' ? [...templates, TILE_TEMPLATES.darkSchemeLabels] : templates;
}

export function getTilePath(template: string, { z, x, y }: TileAddress): string {
  return template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

/** Lists the tiles of level `z` that touch `area`, in world units, or lie within `marginCount`. */
export function listTiles(
  area: ReturnType<typeof projectBounds>,
  z: number,
  marginCount = 0,
): TileAddress[] {
  const sideCount = 2 ** z;
  const getFirstIndex = (edge: number) => Math.max(Math.floor(edge * sideCount) - marginCount, 0);
  const getEndIndex = (edge: number) =>
    Math.min(Math.ceil(edge * sideCount) + marginCount, sideCount);
  const tiles: TileAddress[] = [];
  for (let x = getFirstIndex(area.left); x < getEndIndex(area.right); x++) {
    for (let y = getFirstIndex(area.top); y < getEndIndex(area.bottom); y++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Lists every tile of level `z` that a permitted camera can show. */
export function listCoveredTiles(z: number): TileAddress[] {
  return listTiles(projectBounds(BRAZIL_BOUNDS), z, MARGIN_TILE_COUNT);
}
