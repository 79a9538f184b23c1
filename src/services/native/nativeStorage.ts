import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoBatches } from '../splitIntoBatches';
import type { StorageService } from '../types';

/** Names the SQLite file that holds the user's data. A different name opens an empty database. */
const DATABASE_NAME = 'frete-firme';

/**
 * The library binds every key of a call as a variable of one SQL statement, and SQLite before 3.32
 * (Android 11 and older) accepts at most 999 variables.
 */
const MAX_KEYS_PER_CALL = 999;

export function createNativeStorageService(): StorageService {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys, MAX_KEYS_PER_CALL).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },

    // One library call is one SQLite transaction on both platforms, so a write is never split.
    async setMany(entries) {
      const entryCount = Object.keys(entries).length;
      if (entryCount > MAX_KEYS_PER_CALL) {
        throw new RangeError(
          `setMany received ${entryCount} entries; the maximum is ${MAX_KEYS_PER_CALL}.`,
        );
      }
      await database.setMany(entries);
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(batch);
      }
    },
  };
}
