import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { StorageService } from '../../src/services/types';
import { hasFault, withFault } from '../preview/controls';

const database = createStore('frete-firme', 'records');

function withReadFaults<Args extends unknown[], Result>(read: (...args: Args) => Promise<Result>) {
  return withFault('storageRead', (...args: Args) =>
    hasFault('storageStall') ? new Promise<Result>(() => {}) : read(...args),
  );
}

export const browserStorage: StorageService = {
  getAllKeys: withReadFaults(() => keys<string>(database)),
  getMany: withReadFaults(async (requestedKeys: string[]) => {
    const values = await getMany<string | undefined>(requestedKeys, database);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  }),
  setMany: withFault('storageWrite', entries => setMany(Object.entries(entries), database)),
  removeMany: withFault('storageWrite', removedKeys => delMany(removedKeys, database)),
};

export function eraseStorage(): Promise<void> {
  return clear(database);
}
