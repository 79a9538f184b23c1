import fc from 'fast-check';
import { formatMoney, toDecimal } from '../decimal';
import { parseDecimalInput } from '../decimalInput';
import { formatNumber, NUMBER_RULES, readNumber } from '../numberRules';
import { OFFER_AMOUNT_RULES } from '../offer';

describe('parseDecimalInput', () => {
  test.each([
    ['1.500', '1500'],
    ['1,500', '1500'],
    ['512,4', '512.4'],
    ['512.4', '512.4'],
    ['R$ 1.234,56', '1234.56'],
    ['R$\u00a01.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['0,500', '0.5'],
    ['1.234.567', '1234567'],
    ['1234.567', '1234.567'],
    ['1 070 km', '1070'],
    ['52', '52'],
  ])('reads %p as %s where thousands are possible', (text, expected) => {
    expect(String(parseDecimalInput(text, { allowsThousands: true }))).toBe(expected);
  });

  test.each([
    ['6,50', '6.5'],
    ['6.50', '6.5'],
    ['6.499', '6.499'],
    ['37.500 t', '37.5'],
    ['2,5 km/l', '2.5'],
    ['R$ 7,36/L', '7.36'],
    ['20%', '20'],
    [',5', '0.5'],
    ['6,', '6'],
  ])('reads %p as %s where they are not', (text, expected) => {
    expect(String(parseDecimalInput(text, { allowsThousands: false }))).toBe(expected);
  });

  test.each([
    '',
    '.',
    '1.2.3',
    '1e5',
    '-5',
    'abc',
    '1,,5',
    '12.34,5',
    '1.234,5,6',
    '0.123.456',
    '37 kg',
  ])('refuses %p', text => {
    expect(parseDecimalInput(text, { allowsThousands: true })).toBeNull();
  });
});

describe('readNumber', () => {
  test.each([
    ['', 'required'],
    ['0', 'outOfRange'],
    ['10.001', 'outOfRange'],
    ['-5', 'negative'],
    ['500 t', 'notANumber'],
    ['1234,567', 'tooManyPlaces'],
  ])('a distance of %p is refused as %s', (text, error) => {
    expect(readNumber(text, NUMBER_RULES.distanceKm).error).toBe(error);
  });

  test('an empty optional cost is 0', () => {
    expect(String(readNumber(' ', NUMBER_RULES.tolls).value)).toBe('0');
  });

  test.each(Object.entries({ ...NUMBER_RULES, ...OFFER_AMOUNT_RULES }))(
    'a formatted %s reads back as itself',
    (_name, rule) => {
      const scale = 10 ** rule.maxPlaces;
      const values = fc
        .integer({ min: rule.min * scale, max: rule.max * scale })
        .map(units => toDecimal(units).div(scale));

      fc.assert(
        fc.property(values, value => {
          expect(String(readNumber(formatNumber(value, rule), rule).value)).toBe(String(value));
        }),
        { seed: 2027, numRuns: 500 },
      );
    },
  );
});

test.each([
  ['1234.56', 'R$\u00a01.234,56'],
  ['1003.225', 'R$\u00a01.003,23'],
  ['52', 'R$\u00a052,00'],
  ['-458.68', '-R$\u00a0458,68'],
  ['-0.001', 'R$\u00a00,00'],
])('formatMoney shows %s as %s', (value, expected) => {
  expect(formatMoney(value)).toBe(expected);
});
