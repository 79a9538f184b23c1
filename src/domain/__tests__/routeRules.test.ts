import { MAX_ROUTE_NAME_LENGTH } from '../route';
import {
  addRecentPlace,
  findDistanceError,
  hasLargeAccessShare,
  MAX_RECENT_PLACE_COUNT,
  suggestRouteName,
} from '../routeRules';

const buildPlace = label => ({ label, lat: -20, lon: -45 });

test.each([
  [0.9, 'tooShort'],
  [1, null],
  [10_000, null],
  [10_000.1, 'tooLong'],
])('a route of %d km has the error %s', (distanceKm, expected) => {
  expect(findDistanceError(distanceKm)).toBe(expected);
});

test.each([
  [5, false],
  [5.1, true],
])('%d km of access in 100 km is a large share: %s', (accessDistanceKm, expected) => {
  expect(hasLargeAccessShare({ distanceKm: 100, accessDistanceKm })).toBe(expected);
});

test('names a route after the places at its ends', () => {
  const labels = ['Sorriso, MT', 'Cuiabá, MT', 'Miritituba, Itaituba, PA'];

  expect(suggestRouteName(labels.map(buildPlace))).toBe('Sorriso → Miritituba');
});

test('names a street address after its town', () => {
  const labels = ['Avenida Paulista, Bela Vista, São Paulo, SP', 'Santos, SP'];

  expect(suggestRouteName(labels.map(buildPlace))).toBe('São Paulo → Santos');
});

test('a suggested name is never too long to save', () => {
  const points = ['x'.repeat(90), 'y'].map(buildPlace);

  expect(suggestRouteName(points)).toHaveLength(MAX_ROUTE_NAME_LENGTH);
});

test('a place used again moves to the front of the recent places', () => {
  const places = ['A', 'B', 'C'].map(buildPlace);

  expect(addRecentPlace(places, buildPlace('B'))).toEqual(['B', 'A', 'C'].map(buildPlace));
});

test('the oldest recent place is dropped at the limit', () => {
  const places = Array.from({ length: MAX_RECENT_PLACE_COUNT }, (_, index) =>
    buildPlace(`P${index}`),
  );

  expect(addRecentPlace(places, buildPlace('New')).slice(1)).toEqual(places.slice(0, -1));
});
