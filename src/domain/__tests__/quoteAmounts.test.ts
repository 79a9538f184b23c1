import fc from 'fast-check';
import { buildFullCalculation, buildQuickCalculation, TRIP_COSTS } from '../../testing/records';
import { roundMoney } from '../decimal';
import { evaluateOffer } from '../offer';
import { calculateQuoteAmounts } from '../quoteAmounts';

const createHundredths = (min, max) => fc.integer({ min, max }).map(value => String(value / 100));

const quotes = fc
  .record({
    distanceKm: createHundredths(100, 1_000_000),
    tolls: createHundredths(0, 5_000_000),
    marginPct: createHundredths(0, 30_000),
    icmsPct: createHundredths(0, 4000),
  })
  .map(({ distanceKm, icmsPct, ...costs }) => {
    const calculation = buildFullCalculation({ distanceKm, costs: { ...TRIP_COSTS, ...costs } });
    return { calculation, icmsPct, amounts: calculateQuoteAmounts(calculation, icmsPct) };
  });

test('grosses ICMS up: 4.400,00 at 12% is 5.000,00', () => {
  const calculation = buildFullCalculation({
    cargoType: 'general',
    axles: 5,
    distanceKm: '500',
    costs: { ...TRIP_COSTS, tolls: '358.6', marginPct: '0' },
  });

  const { freight, tolls, icms, total } = calculateQuoteAmounts(calculation, '12');

  expect([freight, tolls, icms, total].map(String)).toEqual(['4041.4', '358.6', '600', '5000']);
});

test('quotes a quick calculation at its floor, with no toll', () => {
  const calculation = buildQuickCalculation({ distanceKm: '50' });

  const { freight, tolls, total } = calculateQuoteAmounts(calculation, '0');

  expect([freight, tolls, total].map(String)).toEqual(['1003.23', '0', '1003.23']);
});

test('the lines, rounded as printed, add up to the total', () => {
  fc.assert(
    fc.property(quotes, ({ amounts: { freight, tolls, icms, total } }) =>
      roundMoney(freight).plus(roundMoney(tolls)).plus(roundMoney(icms)).eq(roundMoney(total)),
    ),
  );
});

test('the ICMS line is the rate applied to the total', () => {
  fc.assert(
    fc.property(quotes, ({ amounts, icmsPct }) =>
      roundMoney(amounts.total.times(icmsPct).div(100)).eq(amounts.icms),
    ),
  );
});

test('the freight line passes the offer check', () => {
  fc.assert(
    fc.property(quotes, ({ amounts, calculation: { result, distanceKm } }) => {
      const offer = { amount: amounts.freight, unit: 'total', includesTolls: false } as const;
      const trip = { floorValue: result.floorValue, distanceKm, tolls: 0 };
      return evaluateOffer(offer, trip).meetsFloor;
    }),
  );
});

test('without ICMS the total is the final value', () => {
  fc.assert(
    fc.property(quotes, ({ calculation }) =>
      calculateQuoteAmounts(calculation, 0).total.eq(roundMoney(calculation.result.finalValue)),
    ),
  );
});
