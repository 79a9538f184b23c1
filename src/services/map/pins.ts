import type { WaypointKind } from '../../domain/routingApi';

/** Returns one label per point: A, B, 1… for stops and D1… for detours, in travel order. */
export function getPinLabels(points: readonly { kind: WaypointKind }[]): string[] {
  let stopCount = 0;
  let detourCount = 0;
  return points.map(({ kind }) => {
    switch (kind) {
      case 'origin':
        return 'A';
      case 'stop':
        return `${++stopCount}`;
      case 'detour':
        return `D${++detourCount}`;
      case 'destination':
        return 'B';
    }
  });
}

const PIN_Z_INDEXES: Record<WaypointKind, number> = {
  detour: 1,
  stop: 2,
  destination: 3,
  origin: 4,
};

/** Adds each point's label, and sorts the points so that the route's ends are drawn on top. */
export function createPins<Point extends { kind: WaypointKind }>(points: readonly Point[]) {
  const labels = getPinLabels(points);
  return points
    .map((point, index) => ({
      ...point,
      label: labels[index] ?? '',
      zIndex: PIN_Z_INDEXES[point.kind],
    }))
    .sort((first, second) => first.zIndex - second.zIndex);
}

/** Pin dimensions in dp. A detour is a rounded square, so that colour is not its only mark. */
export const PIN_SIZE = 26;
export const PIN_OUTLINE_WIDTH = 2;
export const PIN_TAIL_HEIGHT = 6;
export const PIN_TEXT_COLOR = '#FFFFFF';

/** On the map, the points between the ends are smaller, so that they hide less of the route. */
export function getMapPinScale(kind: WaypointKind): number {
  return kind === 'origin' || kind === 'destination' ? 1 : 0.8;
}

export function getPinShape(kind: WaypointKind) {
  return kind === 'detour'
    ? { borderRadius: 7, fontSize: 11 }
    : { borderRadius: PIN_SIZE / 2, fontSize: 13 };
}
