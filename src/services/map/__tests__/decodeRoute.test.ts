import polylineCodec from '@mapbox/polyline';
import fc from 'fast-check';
import { decodeRoute } from '../decodeRoute';

test('a polyline decodes to its vertices', () => {
  const polyline = polylineCodec.encode([
    [-23.5329, -46.6395],
    [-22.9129, -43.2003],
  ]);

  expect(decodeRoute(polyline)).toEqual([
    { lat: -23.5329, lon: -46.6395 },
    { lat: -22.9129, lon: -43.2003 },
  ]);
});

test.each([
  ['null', null],
  ['an empty string', ''],
  ['characters outside the alphabet', 'São Paulo 123'],
  ['an unterminated number', '~'.repeat(400)],
  ['a single vertex', polylineCodec.encode([[-23, -46]])],
  [
    'precision 6',
    polylineCodec.encode(
      [
        [-23, -46],
        [-22, -43],
      ],
      6,
    ),
  ],
])('%s gives no line', (_, polyline) => {
  expect(decodeRoute(polyline)).toEqual([]);
});

test('no text gives a vertex that is not finite', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[?-~]*$/), text => {
      expect(decodeRoute(text).every(({ lat, lon }) => Number.isFinite(lat + lon))).toBe(true);
    }),
  );
});

test('vertices too close to be seen are dropped, but not the last', () => {
  const latitudes = [-23, -23.0001, -23.01, -23.0101];

  const line = decodeRoute(polylineCodec.encode(latitudes.map(lat => [lat, -46])));

  expect(line.map(vertex => vertex.lat)).toEqual([-23, -23.01, -23.0101]);
});
