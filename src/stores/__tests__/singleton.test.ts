import { DEFAULT_SETTINGS } from '../../domain/settings';
import { openTestStores } from '../../testing/openTestStores';
import { TEST_TIME } from '../../testing/records';
import { openInstall } from './support/storeHarness';

test('has the defaults, and stores nothing, until the first update', async () => {
  const { stores, storage } = await openInstall();

  expect(stores.settings.getValue()).toEqual(DEFAULT_SETTINGS);
  expect(storage.entries.size).toBe(0);
});

test('concurrent updates of different fields are all stored', async () => {
  const { stores, services } = await openInstall();

  await Promise.all([
    stores.settings.update({ dieselPrice: '6.5' }),
    stores.settings.update({ marginPct: '30' }),
  ]);

  const { settings } = await openTestStores(services);
  expect(settings.getValue()).toMatchObject({ dieselPrice: '6.5', marginPct: '30' });
});

test('an update function receives the result of the previous update', async () => {
  const { quoteSequence } = (await openInstall()).stores;
  const incrementNumber = ({ lastNumber }) => ({ lastNumber: lastNumber + 1 });

  await Promise.all([quoteSequence.update(incrementNumber), quoteSequence.update(incrementNumber)]);

  expect(quoteSequence.getValue().lastNumber).toBe(2);
});

test('a failed update blocks no later one', async () => {
  const { stores, storage } = await openInstall();
  storage.setMany.mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([
    stores.settings.update({ dieselPrice: '6.5' }),
    stores.settings.update({ marginPct: '30' }),
  ]);

  expect(stores.settings.getValue()).toMatchObject({ dieselPrice: '7.36', marginPct: '30' });
});

test('an update is stored beside an unreadable value', async () => {
  const key = `settings:${TEST_TIME}:settings`;
  const { stores, services } = await openInstall([[key, '{']]);

  await stores.settings.update({ dieselPrice: '6.5' });

  expect(services.storage.entries.get(key)).toBe('{');
  expect((await openTestStores(services)).settings.getValue().dieselPrice).toBe('6.5');
});
