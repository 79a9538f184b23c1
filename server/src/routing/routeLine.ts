import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import type { SnappedWaypoint } from './routingEngine';

/** 50 m of latitude, and slightly less of longitude. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00045;

/** About 10 m: covers polyline rounding and Valhalla's snapping to a nearby node. */
const SAME_POSITION_DEGREES = 0.0001;

/** `x` is the longitude and `y` the latitude. */
export interface Point {
  x: number;
  y: number;
}

export function decodeLine(encodedLine: string): Point[] {
  return polyline.decode(encodedLine).map(([lat, lon]) => ({ x: lon, y: lat }));
}

export function encodeLine(line: Point[]): string {
  return polyline.encode(line.map(({ x, y }) => [y, x]));
}

/** Calls `visit` with each pair of consecutive points. */
export function visitSegments(line: Point[], visit: (start: Point, end: Point) => void): void {
  let start: Point | undefined;
  for (const end of line) {
    if (start) {
      visit(start, end);
    }
    start = end;
  }
}

/** Returns the index of the first vertex at `position` from `startIndex` on, or of the nearest. */
function findVertexIndex(
  line: Point[],
  position: SnappedWaypoint['roadPosition'],
  startIndex: number,
): number {
  let nearest = { index: startIndex, offset: Infinity };
  for (const [index, { x, y }] of line.entries()) {
    const offset = Math.abs(x - position.lon) + Math.abs(y - position.lat);
    if (index >= startIndex && offset < nearest.offset) {
      nearest = { index, offset };
      if (offset < SAME_POSITION_DEGREES) {
        break;
      }
    }
  }
  return nearest.index;
}

/** Simplifies `roadLine` leg by leg, and extends each leg to its two waypoints. */
export function createDisplayLine(roadLine: Point[], waypoints: SnappedWaypoint[]): Point[] {
  const legs: Point[][] = [];
  let legStart: { point: Point; vertexIndex: number } | undefined;

  for (const { waypoint, roadPosition } of waypoints) {
    const point = { x: waypoint.lon, y: waypoint.lat };
    const vertexIndex =
      waypoint.kind === 'destination'
        ? roadLine.length - 1
        : findVertexIndex(roadLine, roadPosition, legStart?.vertexIndex ?? 0);
    if (legStart) {
      const leg = [legStart.point, ...roadLine.slice(legStart.vertexIndex, vertexIndex + 1), point];
      legs.push(simplify(leg, SIMPLIFY_TOLERANCE_DEGREES, true).slice(1));
    } else {
      legs.push([point]);
    }
    legStart = { point, vertexIndex };
  }
  return legs.flat();
}
