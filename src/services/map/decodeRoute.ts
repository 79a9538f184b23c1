import polylineCodec from '@mapbox/polyline';
import { polylineSchema } from '../../domain/routingApi';
import type { Coordinate } from './projection';
import { DATA_BOUNDS } from './tileSet';

/** About 110 m, which is under 1 dp at the highest zoom. */
const MIN_SEGMENT_DEGREES = 0.001;

function isInsideData({ lat, lon }: Coordinate): boolean {
  const { west, south, east, north } = DATA_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** A street-level route has tens of thousands of vertices, most too close together to be seen. */
function dropCloseVertices(vertices: Coordinate[]): Coordinate[] {
  const keptVertices: Coordinate[] = [];
  vertices.forEach((vertex, index) => {
    const previous = keptVertices[keptVertices.length - 1];
    if (
      !previous ||
      index === vertices.length - 1 ||
      Math.hypot(vertex.lat - previous.lat, vertex.lon - previous.lon) >= MIN_SEGMENT_DEGREES
    ) {
      keptVertices.push(vertex);
    }
  });
  return keptVertices;
}

/** Returns the line to draw. It is empty when `polyline` is null, malformed or off the map. */
export function decodeRoute(polyline: string | null): Coordinate[] {
  const parsed = polylineSchema.safeParse(polyline);
  if (!parsed.success) {
    return [];
  }
  const vertices = polylineCodec.decode(parsed.data).map(([lat, lon]) => ({ lat, lon }));
  return vertices.length >= 2 && vertices.every(isInsideData) ? dropCloseVertices(vertices) : [];
}
