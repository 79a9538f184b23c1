import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeStorageService } from '../nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('frete-firme');
const storage = createNativeStorageService();

function createEntries(entryCount) {
  return Object.fromEntries(
    Array.from({ length: entryCount }, (_, index) => [`key:${index}`, `value ${index}`]),
  );
}

function getBatchSizes(spy) {
  return spy.mock.calls.map(([keys]) => keys.length);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await database.clear();
});

test('reads the frete-firme database', async () => {
  await database.setItem('settings', '{}');
  expect(await storage.getAllKeys()).toEqual(['settings']);
});

test('maps a missing key to null', async () => {
  await storage.setMany({ stored: 'value' });
  expect(await storage.getMany(['stored', 'missing'])).toEqual({ stored: 'value', missing: null });
});

test('reads 2,500 keys in batches that SQLite accepts', async () => {
  const entries = createEntries(2500);
  await database.setMany(entries);
  const getMany = jest.spyOn(database, 'getMany');

  expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
  expect(getBatchSizes(getMany)).toEqual([999, 999, 502]);
});

test('removes 1,000 keys in batches that SQLite accepts', async () => {
  const entries = createEntries(1000);
  await database.setMany(entries);
  const removeMany = jest.spyOn(database, 'removeMany');

  await storage.removeMany(Object.keys(entries));

  expect(await storage.getAllKeys()).toEqual([]);
  expect(getBatchSizes(removeMany)).toEqual([999, 1]);
});

test('writes 999 entries in one library call', async () => {
  const entries = createEntries(999);
  const setMany = jest.spyOn(database, 'setMany');
  await storage.setMany(entries);
  expect(setMany.mock.calls).toEqual([[entries]]);
});

test('refuses 1,000 entries and writes none', async () => {
  await expect(storage.setMany(createEntries(1000))).rejects.toThrow('the maximum is 999');
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  ['getAllKeys', undefined],
  ['getMany', ['key']],
  ['setMany', { key: 'value' }],
  ['removeMany', ['key']],
])('%s rejects when the database fails', async (methodName, argument) => {
  jest.spyOn(database, methodName).mockRejectedValue(new Error('disk I/O error'));
  await expect(storage[methodName](argument)).rejects.toThrow('disk I/O error');
});
