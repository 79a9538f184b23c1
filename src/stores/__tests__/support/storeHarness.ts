import { parseBackup, RECORD_KINDS } from '../../../domain/backup';
import { createMemoryStorage } from '../../../testing/memoryStorage';
import { openTestStores } from '../../../testing/openTestStores';
import { TEST_TIME } from '../../../testing/records';
import { exportBackup } from '../../backup';
import storedValuesV1 from '../fixtures/storedValuesV1.json';

/** Storage and a clock, over a copy of `entries`. */
export function createStoreServices(entries = []) {
  return {
    storage: createMemoryStorage(new Map(entries)),
    clock: { getNow: jest.fn(() => new Date(TEST_TIME)) },
  };
}

/** The storage entries of an install with records of every kind. */
export const FILLED_ENTRIES = Object.entries(storedValuesV1);

/** Starts the stores over a copy of `entries`. */
export async function openInstall(entries = []) {
  const services = createStoreServices(entries);
  return { ...services, services, stores: await openTestStores(services) };
}

/** Returns every record in memory, by kind, with the polylines that storage holds. */
export async function readRecords(stores) {
  const recordsByKind = {};
  for (const kind of RECORD_KINDS) {
    const { records } = stores[kind].store.getState();
    const polylines = await stores[kind].readPolylines(records);
    recordsByKind[kind] = ['calculations', 'routes'].includes(kind)
      ? records.map((record, index) => ({ ...record, polyline: polylines[index].polyline }))
      : records;
  }
  return recordsByKind;
}

export async function readRecordsAfterRestart(services) {
  return readRecords(await openTestStores(services));
}

/** Exports `stores` and parses the file, as an import on another phone would. */
export async function createBackup(stores) {
  const { text } = await exportBackup(stores, new Date(TEST_TIME));
  return parseBackup(text).backup;
}

export function listIds(collection) {
  return collection.store.getState().records.map(record => record.id);
}

/** Lets `successCount` writes through and rejects the rest. Returns the function that undoes it. */
export function failWritesAfter(storage, successCount) {
  let remainingCount = successCount;
  const restorers = [storage.setMany, storage.removeMany].map(method => {
    const write = method.getMockImplementation();
    method.mockImplementation(argument =>
      remainingCount-- > 0 ? write(argument) : Promise.reject(new Error('disk full')),
    );
    return () => method.mockImplementation(write);
  });
  return () => restorers.forEach(restoreMethod => restoreMethod());
}

export function countWrites(storage) {
  return storage.setMany.mock.calls.length + storage.removeMany.mock.calls.length;
}
