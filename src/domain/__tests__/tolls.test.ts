import { estimateTolls } from '../tolls';

const buildTolls = prices => ({ plazas: prices.map(pricePerAxle => ({ pricePerAxle })) });

test('multiplies the priced plazas by the axles', () => {
  expect(String(estimateTolls(buildTolls([4.1, null, 14.2]), 7))).toBe('128.1');
});

test.each([
  ['no toll data', undefined],
  ['no plaza', buildTolls([])],
  ['no priced plaza', buildTolls([null])],
])('gives no estimate, rather than 0, with %s', (_description, tolls) => {
  expect(estimateTolls(tolls, 5)).toBeNull();
});
