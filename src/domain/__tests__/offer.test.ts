import fc from 'fast-check';
import { buildFullCalculation, buildQuickCalculation, TRIP_COSTS } from '../../testing/records';
import { evaluateOffer, OFFER_UNITS } from '../offer';
import { judgeSavedOffer } from '../offerVerdict';

const TRIP = { floorValue: '9548.683', tolls: 900, distanceKm: 1070, weightT: 37, volumeM3: 50 };
const PER_TONNE = { unit: 'perTonne', includesTolls: true };

const buildOffer = fields => ({
  unit: 'total',
  includesTolls: false,
  tolls: null,
  weightT: null,
  volumeM3: null,
  ...fields,
});

describe('evaluateOffer', () => {
  test.each([
    [310, true, '1021.32'],
    [270, false, '-458.68'],
  ])('R$ %d/t with tolls: lawful %s, %s from the floor', (amount, meetsFloor, difference) => {
    const result = evaluateOffer({ ...PER_TONNE, amount }, TRIP);

    expect([result.meetsFloor, String(result.floorDifference)]).toEqual([meetsFloor, difference]);
  });

  test.each([
    ['perTonne', true, '282.4'],
    ['perM3', true, '208.98'],
    ['perKm', false, '8.93'],
    ['total', true, '10448.68'],
    ['total', false, '9548.68'],
  ])('the least lawful amount %s, tolls included %s, is %s', (unit, includesTolls, expected) => {
    expect(String(evaluateOffer({ amount: 1, unit, includesTolls }, TRIP).minimumAmount)).toBe(
      expected,
    );
  });

  test('refuses a rate per tonne with no weight', () => {
    expect(() => evaluateOffer({ ...PER_TONNE, amount: 270 }, { ...TRIP, weightT: 0 })).toThrow(
      'perTonne',
    );
  });

  test('the minimum amount meets the floor and one centavo less does not', () => {
    const thousandths = max =>
      fc.integer({ min: 1000, max: max * 1000 }).map(value => (value / 1000).toFixed(3));
    const terms = fc.record({ unit: fc.constantFrom(...OFFER_UNITS), includesTolls: fc.boolean() });
    const trips = fc.record({
      floorValue: thousandths(200_000),
      tolls: thousandths(5000),
      distanceKm: thousandths(10_000),
      weightT: thousandths(200),
      volumeM3: thousandths(500),
    });

    fc.assert(
      fc.property(terms, trips, (offer, trip) => {
        const meetsFloor = amount => evaluateOffer({ ...offer, amount }, trip).meetsFloor;
        const { minimumAmount } = evaluateOffer({ ...offer, amount: 1 }, trip);
        expect([meetsFloor(minimumAmount), meetsFloor(minimumAmount.minus('0.01'))]).toEqual([
          true,
          false,
        ]);
      }),
      { seed: 6097, numRuns: 2000 },
    );
  });
});

describe('judgeSavedOffer', () => {
  test('gives the profit of a lawful offer', () => {
    const verdict = judgeSavedOffer(
      buildFullCalculation({ offer: buildOffer({ ...PER_TONNE, amount: '310' }) }),
    );

    expect([verdict.status, String(verdict.profit)]).toEqual(['profit', '4038.4']);
  });

  test('does not charge the driver for tolls that are paid separately', () => {
    const verdict = judgeSavedOffer(
      buildFullCalculation({ offer: buildOffer({ amount: '10570' }) }),
    );

    expect(String(verdict.profit)).toBe('4038.4');
  });

  test('tells a lawful offer at a loss', () => {
    const costs = { ...TRIP_COSTS, otherPerKm: '6' };

    expect(
      judgeSavedOffer(buildFullCalculation({ costs, offer: buildOffer({ amount: '9600' }) }))
        .status,
    ).toBe('loss');
  });

  test('claims no profit where the costs are unknown', () => {
    const verdict = judgeSavedOffer(
      buildQuickCalculation({ offer: buildOffer({ amount: '5000' }) }),
    );

    expect(verdict).toMatchObject({ status: 'lawful', profit: null });
  });

  test('gives no verdict while an included toll is unknown', () => {
    const offer = buildOffer({ amount: '5000', includesTolls: true });

    expect(judgeSavedOffer(buildQuickCalculation({ offer }))).toBeNull();
  });

  test('reports a shortfall under one centavo as one centavo', () => {
    const offer = buildOffer({ amount: '134.7', unit: 'perTonne', weightT: '30.00296' });

    expect(String(judgeSavedOffer(buildQuickCalculation({ offer })).floorGap)).toBe('0.01');
  });
});
