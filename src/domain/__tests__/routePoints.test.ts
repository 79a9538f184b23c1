import fc from 'fast-check';
import { buildRoute } from '../../testing/records';
import {
  arePointsEqual,
  canAddPoint,
  createDraftPoints,
  createViaPoint,
  movePoint,
  resolvePoints,
  reversePoints,
  upsertPoint,
} from '../routePoints';
import { routeRequestSchema } from '../routingApi';

/** Builds picked points from a map of label to kind. */
function buildPoints(kindsByLabel) {
  return createDraftPoints(
    Object.entries(kindsByLabel).map(([label, kind]) => ({ kind, label, lat: -20, lon: -45 })),
  );
}

function buildLargestRoute() {
  const viaKinds = [...Array(8).fill('stop'), ...Array(5).fill('detour')];
  const kinds = ['origin', ...viaKinds, 'destination'];
  return buildPoints(Object.fromEntries(kinds.map((kind, index) => [`P${index}`, kind])));
}

const describePoints = points => points.map(({ text, kind }) => `${text} ${kind}`);

test('resolves the points of a saved route unchanged', () => {
  const { points } = buildRoute();

  expect(resolvePoints(createDraftPoints(points))).toEqual(points);
});

test('resolves nothing while a point has only text', () => {
  const [origin, destination] = buildPoints({ A: 'origin', B: 'destination' });

  expect(resolvePoints([origin, { ...destination, place: null }])).toBeNull();
});

test('inserts a new point before the destination', () => {
  const points = buildPoints({ A: 'origin', B: 'stop', C: 'destination' });

  const result = upsertPoint(points, { ...createViaPoint(points, 'detour'), text: 'D' });

  expect(describePoints(result)).toEqual(['A origin', 'B stop', 'D detour', 'C destination']);
});

test('a point moved to an end becomes that end, and the former end a stop', () => {
  const points = buildPoints({ A: 'origin', B: 'detour', C: 'destination' });

  expect(describePoints(movePoint(points, 1, 2))).toEqual(['A origin', 'C stop', 'B destination']);
});

test('reversing passes the same stops and detours on the way back', () => {
  const points = buildPoints({ A: 'origin', B: 'stop', C: 'detour', D: 'destination' });

  const expected = ['D origin', 'C detour', 'B stop', 'A destination'];
  expect(describePoints(reversePoints(points))).toEqual(expected);
});

test.each(['stop', 'detour'])('allows no %s past its limit', kind => {
  const points = buildLargestRoute();
  const removedPoint = points.find(point => point.kind === kind);
  const fewerPoints = points.filter(point => point !== removedPoint);

  expect([canAddPoint(points, kind), canAddPoint(fewerPoints, kind)]).toEqual([false, true]);
});

test('any series of moves leaves a route that the backend accepts', () => {
  const index = fc.integer({ min: 0, max: 14 });
  fc.assert(
    fc.property(fc.array(fc.tuple(index, index)), moves => {
      const points = moves.reduce(
        (current, [fromIndex, toIndex]) => movePoint(current, fromIndex, toIndex),
        buildLargestRoute(),
      );
      expect(routeRequestSchema.safeParse({ points: resolvePoints(points) }).error).toBeUndefined();
    }),
    { seed: 4 },
  );
});

test('points that differ only in coordinates are not equal', () => {
  const [origin, destination] = buildPoints({ A: 'origin', B: 'destination' });
  const namesake = { ...destination, place: { ...destination.place, lat: -6 } };

  expect(arePointsEqual([origin, destination], [origin, namesake])).toBe(false);
});
