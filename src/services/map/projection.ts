/** Web Mercator. */

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The side of a tile in dp at its own zoom level. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the side of the whole world in dp. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns a world point: x runs east and y south, both from 0 to 1. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  const latitude = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latitude / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

/** Returns the edges of `bounds` in world units. */
export function projectBounds({ west, south, east, north }: Bounds) {
  const topLeft = projectCoordinate({ lat: north, lon: west });
  const bottomRight = projectCoordinate({ lat: south, lon: east });
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}
