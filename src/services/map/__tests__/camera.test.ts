import fc from 'fast-check';
import { constrainCamera, fitCamera, getViewPoint, getVisibleArea } from '../camera';
import { projectBounds } from '../projection';
import { DATA_BOUNDS, listCoveredTiles, listTiles, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../tileSet';

const PLANNER_SIZE = { width: 390, height: 260 };
const FULL_SCREEN_SIZE = { width: 320, height: 750 };
const REPORT_SIZE = { width: 340, height: 190 };

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const anyCamera = fc.record({
  x: createNumber(-1, 2),
  y: createNumber(-1, 2),
  zoom: createNumber(0, 20),
});
const anySize = fc.record({
  width: fc.integer({ min: 200, max: 1080 }),
  height: fc.integer({ min: 100, max: 1080 }),
});

function expectVisible(coordinate, camera, size) {
  const { x, y } = getViewPoint(coordinate, camera, size);
  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(size.width);
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(size.height);
}

describe('fitCamera', () => {
  test('with no points it shows all of Brazil', () => {
    const camera = fitCamera([], PLANNER_SIZE);

    expectVisible({ lat: 5.27, lon: -73.99 }, camera, PLANNER_SIZE);
    expectVisible({ lat: -33.75, lon: -34.79 }, camera, PLANNER_SIZE);
  });

  test('one point is shown with its region', () => {
    expect(fitCamera([{ lat: -3.12, lon: -60.02 }], PLANNER_SIZE).zoom).toBe(7);
  });

  test('identical points give the highest zoom', () => {
    const point = { lat: -3.12, lon: -60.02 };

    expect(fitCamera([point, point], PLANNER_SIZE).zoom).toBeCloseTo(9.49);
  });

  test('a 30 km route is over 140 dp long', () => {
    const ends = [
      { lat: -15, lon: -47 },
      { lat: -15.27, lon: -47 },
    ];
    const camera = fitCamera(ends, PLANNER_SIZE);

    const [start, end] = ends.map(point => getViewPoint(point, camera, PLANNER_SIZE));

    expect(end.y - start.y).toBeGreaterThan(140);
  });

  test.each([PLANNER_SIZE, REPORT_SIZE, FULL_SCREEN_SIZE])(
    'any points in Brazil are visible at %j',
    size => {
      const anyPoint = fc.record({
        lat: createNumber(-33.7, 5.2),
        lon: createNumber(-73.9, -34.8),
      });
      fc.assert(
        fc.property(fc.array(anyPoint, { minLength: 1, maxLength: 15 }), points => {
          const camera = fitCamera(points, size);
          points.forEach(point => expectVisible(point, camera, size));
        }),
      );
    },
  );
});

describe('constrainCamera', () => {
  test('a permitted camera is unchanged', () => {
    const camera = { x: 0.37, y: 0.55, zoom: 6.5 };

    expect(constrainCamera(camera, PLANNER_SIZE)).toEqual(camera);
  });

  test.each([Math.floor, Math.round])(
    'every visible tile is rendered when the level is chosen by %p',
    getLevel => {
      fc.assert(
        fc.property(anyCamera, anySize, (requestedCamera, size) => {
          const camera = constrainCamera(requestedCamera, size);
          const z = getLevel(camera.zoom);

          expect(z).toBeGreaterThanOrEqual(MIN_TILE_ZOOM);
          expect(z).toBeLessThanOrEqual(MAX_TILE_ZOOM);
          const coveredKeys = new Set(listCoveredTiles(z).map(({ x, y }) => `${x}/${y}`));
          const visibleTiles = listTiles(getVisibleArea(camera, size), z);
          expect(visibleTiles.filter(({ x, y }) => !coveredKeys.has(`${x}/${y}`))).toEqual([]);
        }),
      );
    },
  );

  test('a landscape view never passes the southern edge of the data', () => {
    fc.assert(
      fc.property(anyCamera, camera => {
        const { bottom } = getVisibleArea(constrainCamera(camera, PLANNER_SIZE), PLANNER_SIZE);

        expect(bottom).toBeLessThan(projectBounds(DATA_BOUNDS).bottom + 1e-9);
      }),
    );
  });
});
