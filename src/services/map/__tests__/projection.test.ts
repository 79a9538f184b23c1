import { projectCoordinate, unprojectPoint } from '../projection';

test('São Paulo lies in tile 9/189/290', () => {
  const { x, y } = projectCoordinate({ lat: -23.5329, lon: -46.6395 });

  expect([Math.floor(x * 2 ** 9), Math.floor(y * 2 ** 9)]).toEqual([189, 290]);
});

test('unprojectPoint inverts projectCoordinate', () => {
  const { lat, lon } = unprojectPoint(projectCoordinate({ lat: -30.03, lon: -51.2 }));

  expect(lat).toBeCloseTo(-30.03, 9);
  expect(lon).toBeCloseTo(-51.2, 9);
});

test('a pole projects to the edge of the world', () => {
  expect(projectCoordinate({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
});
