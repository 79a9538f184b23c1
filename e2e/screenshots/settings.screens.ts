import type { TFunction } from 'i18next';
import { createSampleData } from '../../dev/sampleData';
import backupV1 from '../../src/stores/__tests__/fixtures/backupV1.json';
import { buildVehicle, TEST_TIME } from '../../src/testing/records';
import type { AppDriver } from '../support/app';
import { chooseTextFile } from '../support/backupFiles';
import { test } from './capture';

const LONG_NAME = 'Rodotrem basculante da fazenda Boa Vista';
const SAMPLE_DATA = createSampleData(new Date(TEST_TIME));
const LONG_DATA = {
  vehicles: [...SAMPLE_DATA.vehicles, buildVehicle({ id: 'vehicle-3', name: LONG_NAME, axles: 9 })],
  settings: {
    defaultVehicleId: 'vehicle-3',
    dieselPrice: '49.999',
    otherPerKm: '99.9999',
    marginPct: '299.99',
    favouriteModalities: ['A' as const, 'C' as const],
  },
  issuer: { name: 'Transportes e Logística Exemplo do Vale do Paraíba Ltda.' },
};

const pressRow = (app: AppDriver, title: string) => app.press(new RegExp(`^${title}`));

async function openRow(app: AppDriver, t: TFunction, title: string) {
  await app.openTab(t('tabs.SettingsTab'));
  await pressRow(app, title);
}

test('settings', async ({ app, t, capture }) => {
  await app.openTab(t('tabs.SettingsTab'));
  await capture('settings-initial');
  await app.seed(LONG_DATA);
  await app.setControls({ startTime: '2099-07-21T15:00:00Z' });
  await app.restart();
  await app.openTab(t('tabs.SettingsTab'));
  await capture('settings-long-overdue');
});

test('settings sheets', async ({ app, t, capture }) => {
  await app.seed(LONG_DATA);
  await app.openTab(t('tabs.SettingsTab'));
  for (const [name, title] of [
    ['default-vehicle', t('vehicles.defaultVehicle')],
    ['favourites', t('settings.favourites.title')],
    ['language', t('settings.language.title')],
    ['cost', t('fields.otherPerKm')],
  ]) {
    await pressRow(app, title);
    await capture(`settings-${name}`);
    await app.press(t('actions.close'));
  }
  await pressRow(app, t('fields.dieselPrice'));
  await app.fill(t('fields.dieselPrice'), '736');
  await capture('settings-cost-invalid');
});

test('vehicles, from empty', async ({ app, t, capture }) => {
  await openRow(app, t, t('vehicles.title'));
  await capture('vehicles-empty');
  await app.press(t('vehicles.add'));
  await capture('vehicle-form-new');
  await app.fill(t('vehicles.form.plate'), 'AB-12');
  await app.fill(t('fields.consumptionKmL'), '25');
  await app.press(t('actions.save'));
  await capture('vehicle-form-invalid');
});

test('vehicles, filled', async ({ app, t, capture }) => {
  await app.seed(LONG_DATA);
  await openRow(app, t, t('vehicles.title'));
  await capture('vehicles-filled');
  await pressRow(app, 'Carreta frigorífica');
  await capture('vehicle-form-edit');
  await app.press(t('vehicles.deleteNamed', { name: 'Carreta frigorífica' }));
  await capture('vehicle-delete');
  await app.press(t('actions.cancel'));
  await app.press(t('actions.back'));
  await pressRow(app, LONG_NAME);
  await app.press(t('vehicles.deleteNamed', { name: LONG_NAME }));
  await capture('vehicle-delete-blocked');
});

test('about', async ({ app, t, capture }) => {
  await openRow(app, t, t('about.title'));
  await capture('about');
});

test('backup', async ({ app, t, capture }) => {
  const pickLabel = t('backup.import.pick');
  await app.seed(SAMPLE_DATA);
  await openRow(app, t, t('backup.title'));
  await capture('backup');
  await chooseTextFile(app, pickLabel, JSON.stringify(backupV1));
  await app.getButton(t('backup.import.confirm')).waitFor();
  await capture('backup-preview');
  await app.setControls({ faults: ['storageWrite'] });
  await app.press(t('backup.import.confirm'));
  await capture('backup-interrupted');
});

test('backup outcomes', async ({ app, t, capture }) => {
  const pickLabel = t('backup.import.pick');
  await app.page.evaluate(() => window.preview.storage.setMany({ 'route:damaged': '{' }));
  await app.seed(SAMPLE_DATA);
  await openRow(app, t, t('backup.title'));
  await app.press(t('backup.export.share'));
  await chooseTextFile(app, pickLabel, JSON.stringify(backupV1).replace('"axles":5', '"axles":8'));
  await capture('backup-omitted-refused');
  const emptyRecords = Object.fromEntries(Object.keys(backupV1.records).map(kind => [kind, []]));
  await chooseTextFile(app, pickLabel, JSON.stringify({ ...backupV1, records: emptyRecords }));
  await capture('backup-up-to-date');
  await app.setControls({ faults: ['storageStall'] });
  await app.press(t('backup.export.save'));
  await capture('backup-exporting');
});
