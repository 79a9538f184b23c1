import { createMemoryStorage } from '../../testing/memoryStorage';
import { openTestStores } from '../../testing/openTestStores';
import { buildQuoteDetails } from '../../testing/quoteRecords';
import { buildQuickCalculation, buildRouteCalculation, TEST_TIME } from '../../testing/records';
import { saveQuote } from '../saveQuote';

const DETAILS = {
  issuedOn: '2027-01-10',
  validUntil: '2027-01-17',
  clientName: 'Cliente Exemplo S.A.',
  notes: '',
  icmsPct: '0',
};

async function openSeededStores() {
  const services = { storage: createMemoryStorage(), clock: { getNow: () => new Date(TEST_TIME) } };
  const stores = await openTestStores(services);
  await stores.calculations.restore([
    buildRouteCalculation(undefined, { id: 'first' }),
    buildQuickCalculation({ id: 'second' }),
  ]);
  return { stores, storage: services.storage, restart: () => openTestStores(services) };
}

const getNumber = (stores, id) => stores.calculations.findRecord(id).quote?.number;

test('numbers simultaneous quotes from 1, in sequence', async () => {
  const { stores } = await openSeededStores();

  await Promise.all([saveQuote(stores, 'first', DETAILS), saveQuote(stores, 'second', DETAILS)]);

  expect([getNumber(stores, 'first'), getNumber(stores, 'second')]).toEqual([1, 2]);
});

test('keeps the number when the details change', async () => {
  const { stores } = await openSeededStores();
  await saveQuote(stores, 'first', DETAILS);

  await saveQuote(stores, 'first', { ...DETAILS, notes: 'Pix' });

  expect(stores.calculations.findRecord('first').quote).toMatchObject({ number: 1, notes: 'Pix' });
});

test('keeps the polyline of the calculation', async () => {
  const { stores, restart } = await openSeededStores();

  await saveQuote(stores, 'first', DETAILS);

  const { calculations } = await restart();
  expect(await calculations.loadPolyline('first')).toBe(buildRouteCalculation().polyline);
});

test('does not reuse the number of a deleted calculation after a restart', async () => {
  const { stores, restart } = await openSeededStores();
  await saveQuote(stores, 'first', DETAILS);
  await stores.calculations.remove('first');
  const restartedStores = await restart();

  await saveQuote(restartedStores, 'second', DETAILS);

  expect(getNumber(restartedStores, 'second')).toBe(2);
});

test('stores no quote when the sequence cannot be written', async () => {
  const { stores, storage } = await openSeededStores();
  storage.setMany.mockRejectedValueOnce(new Error('Disk full'));

  await expect(saveQuote(stores, 'first', DETAILS)).rejects.toThrow('Disk full');

  expect(getNumber(stores, 'first')).toBeUndefined();
});

test('skips a number after a failure between the two writes', async () => {
  const { stores, storage, restart } = await openSeededStores();
  storage.setMany
    .mockImplementationOnce(storage.setMany.getMockImplementation())
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(saveQuote(stores, 'first', DETAILS)).rejects.toThrow('Disk full');
  const restartedStores = await restart();

  await saveQuote(restartedStores, 'second', DETAILS);

  expect(getNumber(restartedStores, 'second')).toBe(2);
});

test('continues after an imported quote that is ahead of the sequence', async () => {
  const { stores } = await openSeededStores();
  const quote = buildQuoteDetails({ number: 41 });
  await stores.calculations.restore([buildQuickCalculation({ id: 'imported', quote })]);

  await saveQuote(stores, 'first', DETAILS);

  expect(getNumber(stores, 'first')).toBe(42);
});
