import {
  clampNumber,
  getWorldSize,
  projectBounds,
  projectCoordinate,
  type Bounds,
  type Coordinate,
  type Point,
} from './projection';
import { BRAZIL_BOUNDS, DATA_BOUNDS, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tileSet';

/** `x` and `y` are the world point at the view's centre. */
export interface Camera extends Point {
  zoom: number;
}

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** Just under the zoom that rounds to a level with no tiles. */
export const MAX_ZOOM = MAX_TILE_ZOOM + 0.49;
const SINGLE_POINT_ZOOM = 7;

/** In dp. A pin stands above its point, under the credit; the town's name hangs below it. */
const ROUTE_PADDING = { top: 50, bottom: 30, horizontal: 48 };
const COUNTRY_PADDING = { top: 12, bottom: 12, horizontal: 12 };

const CENTER_AREA = projectBounds(BRAZIL_BOUNDS);
const DATA_AREA = projectBounds(DATA_BOUNDS);

function getZoomToFit(lengthDp: number, worldLength: number): number {
  return Math.log2(Math.max(lengthDp, 1) / (worldLength * getWorldSize(0)));
}

/** Returns the zoom at which the data's height fills the view, or less if Brazil is too wide. */
export function getMinZoom(size: Size): number {
  const zoom = Math.min(
    getZoomToFit(size.height, DATA_AREA.bottom - DATA_AREA.top),
    getZoomToFit(size.width - 2 * ROUTE_PADDING.horizontal, CENTER_AREA.right - CENTER_AREA.left),
  );
  return Math.max(zoom, MIN_TILE_ZOOM);
}

function constrainZoom(zoom: number, size: Size): number {
  return clampNumber(zoom, getMinZoom(size), MAX_ZOOM);
}

/** Returns the nearest camera that is centred on Brazil and shows only what the tiles cover. */
export function constrainCamera(camera: Camera, size: Size): Camera {
  const zoom = constrainZoom(camera.zoom, size);
  // A view taller than the data is centred on it.
  const halfHeight =
    Math.min(size.height / getWorldSize(zoom), DATA_AREA.bottom - DATA_AREA.top) / 2;
  const y = clampNumber(camera.y, CENTER_AREA.top, CENTER_AREA.bottom);
  return {
    x: clampNumber(camera.x, CENTER_AREA.left, CENTER_AREA.right),
    y: clampNumber(y, DATA_AREA.top + halfHeight, DATA_AREA.bottom - halfHeight),
    zoom,
  };
}

function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Returns the closest camera that shows every coordinate, or all of Brazil when there is none. */
export function fitCamera(coordinates: readonly Coordinate[], size: Size): Camera {
  const isEmpty = coordinates.length === 0;
  const padding = isEmpty ? COUNTRY_PADDING : ROUTE_PADDING;
  const area = projectBounds(isEmpty ? BRAZIL_BOUNDS : getBounds(coordinates));
  const fittedZoom = Math.min(
    getZoomToFit(size.width - 2 * padding.horizontal, area.right - area.left),
    getZoomToFit(size.height - padding.top - padding.bottom, area.bottom - area.top),
  );
  const zoom = constrainZoom(coordinates.length === 1 ? SINGLE_POINT_ZOOM : fittedZoom, size);
  const offsetY = (padding.bottom - padding.top) / 2 / getWorldSize(zoom);
  return constrainCamera(
    { x: (area.left + area.right) / 2, y: (area.top + area.bottom) / 2 + offsetY, zoom },
    size,
  );
}

/** Returns the position of `coordinate` in dp from the view's top left corner. */
export function getViewPoint(coordinate: Coordinate, camera: Camera, size: Size): Point {
  const { x, y } = projectCoordinate(coordinate);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (x - camera.x) * worldSize + size.width / 2,
    y: (y - camera.y) * worldSize + size.height / 2,
  };
}

/** Returns the edges of the view in world units. */
export function getVisibleArea({ x, y, zoom }: Camera, size: Size) {
  const halfWidth = size.width / 2 / getWorldSize(zoom);
  const halfHeight = size.height / 2 / getWorldSize(zoom);
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}
