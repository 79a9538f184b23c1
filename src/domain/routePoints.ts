/** The rules for editing the points of a route. Every function returns a new list. */
import type { RoutePoint } from './route';
import {
  countWaypoints,
  MAX_DETOUR_COUNT,
  MAX_STOP_COUNT,
  type Place,
  type WaypointKind,
} from './routingApi';

export const MAX_VIA_COUNTS = { stop: MAX_STOP_COUNT, detour: MAX_DETOUR_COUNT };

/** The kinds of point between the origin and the destination. */
type ViaKind = keyof typeof MAX_VIA_COUNTS;

interface PointInput {
  text: string;
  /** Null until a suggestion is picked: typed text has no coordinates. */
  place: Place | null;
}

export interface DraftPoint extends PointInput {
  /** Unique in its list, and unchanged by a move. */
  id: number;
  kind: WaypointKind;
}

export function createDraftPoints(points?: readonly RoutePoint[]): DraftPoint[] {
  return (
    points?.map(({ kind, ...place }, id) => ({ id, kind, text: place.label, place })) ?? [
      { id: 0, kind: 'origin', text: '', place: null },
      { id: 1, kind: 'destination', text: '', place: null },
    ]
  );
}

/** Returns null while any point has no coordinates. */
export function resolvePoints(points: readonly DraftPoint[]): RoutePoint[] | null {
  const resolvedPoints = listPickedPoints(points);
  return resolvedPoints.length === points.length ? resolvedPoints : null;
}

export function listPickedPoints(points: readonly DraftPoint[]): RoutePoint[] {
  return points.flatMap(({ kind, place }) => (place ? [{ kind, ...place }] : []));
}

export function arePointsEqual(first: readonly DraftPoint[], second: readonly DraftPoint[]) {
  const serializePoints = (points: readonly DraftPoint[]) =>
    JSON.stringify(points.map(({ kind, text, place }) => [kind, text, place?.lat, place?.lon]));
  return serializePoints(first) === serializePoints(second);
}

export function isViaKind(kind: WaypointKind): kind is ViaKind {
  return kind in MAX_VIA_COUNTS;
}

export function canAddPoint(points: readonly DraftPoint[], kind: ViaKind): boolean {
  return countWaypoints(points, kind) < MAX_VIA_COUNTS[kind];
}

/** Returns an empty point that is not in `points` yet. */
export function createViaPoint(points: readonly DraftPoint[], kind: ViaKind): DraftPoint {
  return { id: Math.max(...points.map(point => point.id)) + 1, kind, text: '', place: null };
}

/** Replaces the point with the same id, or inserts a new one before the destination. */
export function upsertPoint(points: readonly DraftPoint[], point: DraftPoint): DraftPoint[] {
  return points.some(({ id }) => id === point.id)
    ? points.map(other => (other.id === point.id ? point : other))
    : [...points.slice(0, -1), point, ...points.slice(-1)];
}

/** The position decides the ends. A former end becomes a stop, or a detour if stops are full. */
function reassignKinds(points: readonly DraftPoint[]): DraftPoint[] {
  const formerEndKind = canAddPoint(points.slice(1, -1), 'stop') ? 'stop' : 'detour';
  return points.map((point, index) => {
    if (index === 0) {
      return { ...point, kind: 'origin' };
    }
    if (index === points.length - 1) {
      return { ...point, kind: 'destination' };
    }
    return isViaKind(point.kind) ? point : { ...point, kind: formerEndKind };
  });
}

export function movePoint(points: readonly DraftPoint[], fromIndex: number, toIndex: number) {
  const movedPoints = [...points];
  movedPoints.splice(toIndex, 0, ...movedPoints.splice(fromIndex, 1));
  return reassignKinds(movedPoints);
}

/** Returns the trip back: the ends swap, and the points between them are passed in reverse. */
export function reversePoints(points: readonly DraftPoint[]): DraftPoint[] {
  return reassignKinds([...points].reverse());
}
