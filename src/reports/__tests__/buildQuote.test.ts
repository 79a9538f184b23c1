import { createI18n } from '../../i18n/createI18n';
import { buildQuoteDetails, TEST_ISSUER } from '../../testing/quoteRecords';
import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRoute,
  buildRouteCalculation,
  buildVehicle,
  TRIP_COSTS,
} from '../../testing/records';
import { buildQuote } from '../buildQuote';
import { readText } from './readDocument';

const english = createI18n('en');

function createQuote(calculation, details = {}, issuer = TEST_ISSUER) {
  const quote = buildQuoteDetails(details);
  return buildQuote({ calculation, quote, issuer, mapImage: null }, english);
}

test.each([
  'Transportadora Exemplo Ltda. CNPJ 12.ABC.345/01DE-35 · RNTRC 012345678 · (11) 3000-0000',
  'No. 0007',
  'Client Cliente Exemplo S.A. Issued on 10 Jan 2027 Valid until 17 Jan 2027',
  'Freight Solid bulk · 1.070 km R$ 9.548,68 Tolls R$ 900,00 Total R$ 10.448,68',
  'meets ANTT’s minimum floor The floor is R$ 9.548,68 under table A of Resolução ANTT nº 6.097/2026',
])('a quote says "%s"', expected => {
  expect(readText(createQuote(buildFullCalculation()))).toContain(expected);
});

test('prints ICMS on its own line', () => {
  expect(readText(createQuote(buildFullCalculation(), { icmsPct: '12' }))).toMatch(
    /ICMS at 12% .* R\$ 1\.424,82 Total R\$ 11\.873,50/,
  );
});

test('says that tolls are not included when there are none', () => {
  expect(readText(createQuote(buildQuickCalculation()))).toContain(
    'the hirer pays them separately Not included Total R$ 4.041,40',
  );
});

test('is identical for two calculations that differ only in private data', () => {
  const privateCalculation = buildRouteCalculation(buildRoute({ name: 'Private route name' }), {
    title: 'Accept 4.000 at the least',
    vehicle: buildVehicle(),
    offer: { amount: '4100', unit: 'total', includesTolls: false, tolls: null },
    costs: { ...TRIP_COSTS, dieselPrice: '5', otherPerKm: '1', marginPct: '5', deadheadKm: '30' },
  });

  expect(createQuote(privateCalculation)).toEqual(createQuote(buildRouteCalculation()));
});

test.each([
  ['a newer act exists', { modality: 'C' }],
  ['a revision is overdue', { freightDate: '2099-07-21' }],
])('qualifies the floor statement when %s', (_, overrides) => {
  expect(readText(createQuote(buildQuickCalculation(overrides)))).toMatch(
    /meets the floor of an earlier ANTT table.*check the floor on ANTT’s site/,
  );
});

test('escapes every user text', () => {
  const text = '<script>x</script>';
  const issuer = { name: text, taxId: text, rntrc: text, phone: text };

  const { html } = createQuote(buildQuickCalculation(), { clientName: text, notes: text }, issuer);

  expect(html).not.toContain('<script');
});

test('names its file after the number and the client', () => {
  expect(createQuote(buildQuickCalculation(), { clientName: 'Cliente Exemplo' }).fileName).toBe(
    'Quote 0007 - Cliente Exemplo.pdf',
  );
});

test('qualifies the floor when a newer table is in force on the day of issue', () => {
  const text = readText(createQuote(buildFullCalculation({ freightDate: '2026-08-15' })));

  expect(text).toMatch(/floor of an earlier ANTT table.*6\.097\/2026 is now in force/);
});

test('prints the real axles of a vehicle whose floor uses a substitute count', () => {
  const calculation = buildFullCalculation({ axles: 3, vehicle: buildVehicle({ axles: 2 }) });

  expect(readText(createQuote(calculation))).toContain('Vehicle 2 axles Floor based on 3 axles');
});
