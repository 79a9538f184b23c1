import { createI18n } from '../../i18n/createI18n';
import { buildLongestRoute } from '../../testing/quoteRecords';
import {
  buildFullCalculation,
  buildQuickCalculation,
  buildRouteCalculation,
  buildVehicle,
  TRIP_COSTS,
} from '../../testing/records';
import { buildReport } from '../buildReport';
import { readText } from './readDocument';

const MAP_IMAGE = 'data:image/png;base64,AAAA';
const english = createI18n('en');

function createReport(calculation, mapImage = null, translator = english) {
  return buildReport({ calculation, mapImage, issuedOn: '2027-01-12' }, translator);
}

test.each([
  'Issued on 12 Jan 2027',
  'Resolução ANTT nº 6.097/2026 · freight of 10 Jan 2027',
  'Final freight R$ 10.448,68 Freight R$ 9.548,68 Tolls R$ 900,00',
  'Your price with margin, R$ 8.917,92, is below the minimum',
  'Total distance 1.070 km',
  'Displacement 1.070 km × R$ 8,1479 (CCD) R$ 8.718,25',
  'Fuel 2 km/l · R$ 7,36/l R$ 3.937,60',
  'per km R$ 9,77 per tonne R$ 282,40 per m³ R$ 208,97 Table minimum (A) R$ 9.548,68',
  'Total cost R$ 7.431,60',
  'Profit R$ 3.017,08',
  'Profit 28,9%',
])('a full report says "%s"', expected => {
  expect(readText(createReport(buildFullCalculation()))).toContain(expected);
});

test('lists the route points in order, with the labels of the map pins', () => {
  expect(readText(createReport(buildRouteCalculation()))).toContain(
    'A São Paulo, SP Origin 1 Taubaté, SP Stop B Rio de Janeiro, RJ Destination',
  );
});

test('omits the route and the map without a route', () => {
  expect(createReport(buildFullCalculation(), MAP_IMAGE).html).not.toMatch(/<img|>Route</);
});

test('omits the per-tonne rate without a weight', () => {
  expect(readText(createReport(buildFullCalculation({ weightT: '0' })))).not.toContain('per tonne');
});

test('marks an estimated toll', () => {
  const report = createReport(buildFullCalculation({ isTollEstimated: true }));

  expect(readText(report)).toContain('Tolls (estimate) R$ 900,00');
});

test('itemises the unpaid empty distance', () => {
  const calculation = buildFullCalculation({ costs: { ...TRIP_COSTS, deadheadKm: '100' } });

  expect(readText(createReport(calculation))).toContain('Unpaid empty km 100 km R$ 588,00');
});

test('shows the saved offer and its verdict', () => {
  const offer = { amount: '270', unit: 'perTonne', includesTolls: true, tolls: null };

  const text = readText(createReport(buildFullCalculation({ offer })));

  expect(text).toMatch(/R\$ 270,00\/t.*R\$ 282,40\/t Below the floor R\$ 458,68 short/);
});

test('says that a newer act exists for table C', () => {
  expect(readText(createReport(buildFullCalculation({ modality: 'C' })))).toContain(
    'Resolução ANTT nº 6.097/2026 is in force on this date',
  );
});

test('a quick report shows the floor and no costs', () => {
  const text = readText(createReport(buildQuickCalculation()));

  expect(text).toContain('Minimum floor R$ 4.041,40');
  expect(text).not.toMatch(/cost|profit/i);
});

test('follows the language of the translator', () => {
  const report = createReport(buildFullCalculation(), null, createI18n('pt-BR'));

  expect(readText(report)).toContain('Relatório do frete · Emitido em 12/01/2027');
});

test('escapes every user text', () => {
  const text = '<script>x</script>';
  const calculation = buildRouteCalculation(
    buildLongestRoute(() => text),
    { title: text, vehicle: buildVehicle({ name: text, plate: text }) },
  );

  expect(createReport(calculation).html).not.toContain('<script');
});

test('refers to no resource but the inline map image', () => {
  const { html } = createReport(buildRouteCalculation(), MAP_IMAGE);

  expect(html.match(/(src|href)="[^"]*"|url\(|@import/g)).toEqual([`src="${MAP_IMAGE}"`]);
});
