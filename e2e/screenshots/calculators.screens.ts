import { createSampleData } from '../../dev/sampleData';
import { buildFullCalculation, buildRoute, TEST_TIME, TRIP_COSTS } from '../../src/testing/records';
import { test } from './capture';

const SAMPLE_DATA = createSampleData(new Date(TEST_TIME));

const LARGE_CALCULATION = buildFullCalculation({
  title: 'Transformador de 180 toneladas de Santa Vitória do Palmar até São Gabriel da Cac',
  cargoType: 'hazardousRefrigerated',
  modality: 'C',
  axles: 9,
  distanceKm: '10000',
  emptyReturn: true,
  weightT: '0.5',
  costs: {
    ...TRIP_COSTS,
    consumptionKmL: '0.5',
    dieselPrice: '50',
    tolls: '50000',
    cargoValue: '100000000',
    adValoremPct: '10',
    refrigerationHours: '999',
    refrigerationPerHour: '999',
    marginPct: '300',
    deadheadKm: '10000',
  },
  offer: {
    amount: '9999999',
    unit: 'total',
    includesTolls: true,
    tolls: null,
    weightT: null,
    volumeM3: null,
  },
});

const TOLLED_ROUTE = buildRoute({
  tolls: {
    plazas: [
      { name: 'Arujá', road: 'BR-116', pricePerAxle: 4.5, tariffDate: '2026-09-01' },
      { name: 'Itatiaia', road: 'BR-116', pricePerAxle: 14.5, tariffDate: '2026-09-01' },
      { name: 'Viúva Graça', road: 'BR-116', pricePerAxle: null, tariffDate: null },
    ],
    statesWithoutData: ['BA', 'DF', 'PA'],
    crossedStatesWithoutData: [],
  },
});

const startsWith = (text: string) => new RegExp(`^${text}`);

test('quick calculator', async ({ app, t, capture }) => {
  await app.press(t('quick.title'));
  await capture('quick-empty');
  await app.fill(t('fields.distanceKm'), '0');
  await capture('quick-invalid');
  await app.fill(t('fields.distanceKm'), '500');
  await app.fill(t('offer.amount'), '3.800,00');
  await capture('quick-offer-below-floor');
  await app.press(startsWith(t('offer.unit')));
  await capture('quick-unit-picker');
  await app.choose(t('offer.units.perTonne'));
  await app.fill(t('offer.amount'), '170');
  await capture('quick-offer-incomplete');
  await app.fill(t('fields.weightT'), '27');
  await app.page.getByRole('switch', { name: t('offer.includesTolls') }).click();
  await app.fill(t('fields.tolls'), '320');
  await capture('quick-offer-lawful');
  await app.press(t('actions.back'));
  await capture('quick-discard');
});

test('quick calculator options', async ({ app, t, capture }) => {
  await app.press(t('quick.title'));
  await app.fill(t('fields.distanceKm'), '400');
  await app.press(startsWith(t('trip.cargoType')));
  await capture('quick-cargo-picker');
  await app.choose(t('cargoTypes.containerized.name'));
  await app.choose(t('axles.count', { axles: 2 }));
  await capture('quick-missing-row');
  await app.press(t('trip.useAxles', { axles: 3 }));
  await app.press(t('quick.moreOptions'));
  await app.press(startsWith(`${t('trip.modality')}:`));
  await capture('quick-modality-picker');
  await app.choose(t('modalities.C.name'));
  await app.press(startsWith(t('trip.freightDate')));
  await app.fill(t('dates.choose'), '2020-01-01');
  await app.press(t('actions.confirm'));
  await capture('quick-options');
  await app.setControls({ faults: ['storageWrite'] });
  await app.press(t('actions.save'));
  await capture('quick-save-failed');
});

test('full calculator', async ({ app, t, capture }) => {
  await app.press(t('full.title'));
  await capture('full-empty');
  await app.press(t('full.chooseRoute'));
  await capture('full-route-picker-empty');
  await app.press(t('actions.close'));
  await app.fill(t('fields.dieselPrice'), '1.2.3');
  await app.fill(t('fields.marginPct'), '400');
  await app.press(t('full.seeResult'));
  await capture('full-invalid');
});

test('full calculator with a route', async ({ app, t, capture }) => {
  await app.seed({ ...SAMPLE_DATA, routes: [TOLLED_ROUTE] });
  await app.press(t('full.title'));
  await app.press(t('full.chooseRoute'));
  await capture('full-route-picker');
  await app.press(startsWith(TOLLED_ROUTE.name));
  await app.press(startsWith(t('full.vehicle')));
  await capture('full-vehicle-picker');
  await app.choose('Carreta frigorífica');
  await app.press(t('full.addDeadhead'));
  await app.fill(t('fields.cargoValue'), '100.000.000,00');
  await capture('full-filled');
  await app.press(t('full.editDistance'));
  await capture('full-unlink');
  await app.press(t('actions.cancel'));
  await app.fill(t('fields.otherPerKm'), '');
  await app.fill(t('fields.cargoValue'), '');
  await app.press(t('full.seeResult'));
  await capture('result-draft');
});

test('result', async ({ app, t, capture }) => {
  await app.seed(SAMPLE_DATA);
  await app.press(/Sorriso/);
  await capture('result-full');
  await app.press(startsWith(t('offer.unit')));
  await app.choose(t('offer.units.perTonne'));
  await app.fill(t('offer.amount'), '310');
  await app.page.getByRole('switch', { name: t('offer.includesTolls') }).click();
  await capture('result-offer');
  await app.press(t('result.moreActions'));
  await capture('result-menu');
  await app.press(t('result.rename'));
  await capture('result-rename');
});

test('result under an older table', async ({ app, t, capture }) => {
  await app.seed(SAMPLE_DATA);
  await app.press(/Milho/);
  await capture('result-old-table');
  await app.press(t('result.recalculate'));
  await capture('result-recalculate');
});

test('long names and large amounts', async ({ app, t, capture }) => {
  await app.seed({ calculations: [...SAMPLE_DATA.calculations.slice(1, 3), LARGE_CALCULATION] });
  await capture('home-large');
  await app.press(/Transformador/);
  await capture('result-large');
  await app.press(t('result.moreActions'));
  await app.press(t('actions.delete'));
  await capture('result-delete');
});

test('calculations', async ({ app, t, capture }) => {
  await app.openTab(t('tabs.CalculationsTab'));
  await capture('calculations-empty');
  await app.seed(SAMPLE_DATA);
  await app.openTab(t('tabs.CalculationsTab'));
  await capture('calculations-filled');
  await app.swipeLeft(/^Sorriso/);
  await capture('calculations-swiped');
  await app.fill(t('calculations.search'), 'xyz');
  await capture('calculations-no-match');
});

test('calculations that cannot be read', async ({ app, t, capture }) => {
  await app.seed({ calculations: [...SAMPLE_DATA.calculations, LARGE_CALCULATION] });
  await app.setControls({ faults: ['storageRead'] });
  await app.openTab(t('tabs.CalculationsTab'));
  await app.getButton(t('actions.retry')).waitFor();
  await capture('calculations-failed');
});
