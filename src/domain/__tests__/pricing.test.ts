import fc from 'fast-check';
import { TRIP_COSTS } from '../../testing/records';
import { formatAmount } from '../decimal';
import { calculateFreight, isRaisedToFloor } from '../pricing';

const TRIP = {
  floorValue: '9548.683',
  distanceKm: 1070,
  emptyReturn: false,
  costs: TRIP_COSTS,
  weightT: 37,
  volumeM3: 50,
};

const withCosts = costs => calculateFreight({ ...TRIP, costs: { ...TRIP_COSTS, ...costs } });

test.each([
  ['fuelCost', '3.937,60'],
  ['insuranceCost', '240,00'],
  ['otherCost', '2.354,00'],
  ['totalCost', '7.431,60'],
  ['priceWithMargin', '8.917,92'],
  ['finalValue', '10.448,68'],
  ['freightValue', '9.548,68'],
  ['profit', '3.017,08'],
  ['perKm', '9,77'],
  ['perTonne', '282,40'],
  ['perM3', '208,97'],
])('the soy trip has a %s of %s', (name, expected) => {
  expect(formatAmount(calculateFreight(TRIP)[name])).toBe(expected);
});

test('an empty return doubles the fuel and no other cost', () => {
  const { fuelCost, otherCost } = calculateFreight({ ...TRIP, emptyReturn: true });

  expect([fuelCost, otherCost].map(String)).toEqual(['7875.2', '2354']);
});

test('refrigeration is hours times the hourly cost', () => {
  expect(
    String(withCosts({ refrigerationHours: '12.5', refrigerationPerHour: 28 }).refrigerationCost),
  ).toBe('350');
});

test('a price above the floor plus tolls is the final value', () => {
  expect(String(withCosts({ marginPct: 50 }).finalValue)).toBe('11147.4');
});

test('a price between the floor and the floor plus tolls is raised', () => {
  expect(isRaisedToFloor(withCosts({ marginPct: 35 }))).toBe(true);
});

test('unpaid empty km add their fuel and per-km costs to the total', () => {
  const { deadheadCost, totalCost } = withCosts({ deadheadKm: 100 });

  expect([deadheadCost, totalCost].map(String)).toEqual(['588', '8019.6']);
});

test('unpaid empty km do not raise a price that the floor sets', () => {
  expect(String(withCosts({ deadheadKm: 100 }).finalValue)).toBe('10448.683');
});

test.each([0, '0', '', null, undefined])('a weight of %p gives no rate per tonne', weightT => {
  expect(calculateFreight({ ...TRIP, weightT }).perTonne).toBeUndefined();
});

test('the freight without tolls is never under the floor', () => {
  const amount = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(cents => (cents / 100).toFixed(2));
  const trips = fc.record({
    floorValue: amount(100, 200_000),
    distanceKm: amount(1, 10_000),
    emptyReturn: fc.boolean(),
    costs: fc.record({
      consumptionKmL: amount(0.5, 10),
      dieselPrice: amount(1, 50),
      tolls: amount(0, 50_000),
      cargoValue: amount(0, 1_000_000),
      adValoremPct: amount(0, 10),
      refrigerationHours: amount(0, 999),
      refrigerationPerHour: amount(0, 99),
      otherPerKm: amount(0, 10),
      marginPct: amount(0, 300),
      deadheadKm: amount(0, 1000),
    }),
  });

  fc.assert(
    fc.property(trips, trip => {
      expect(calculateFreight(trip).finalValue.minus(trip.costs.tolls).gte(trip.floorValue)).toBe(
        true,
      );
    }),
    { seed: 5867, numRuns: 1000 },
  );
});
