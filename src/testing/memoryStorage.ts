import type { StorageService } from '../services/types';

/** A storage service over a Map. Its methods are Jest mocks, so that a test can fail one. */
export function createMemoryStorage(entries = new Map<string, string>()) {
  const storage = {
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    getMany: jest.fn(async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    ),
    setMany: jest.fn(async (values: Record<string, string>) =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    ),
    removeMany: jest.fn(async (keys: string[]) => keys.forEach(key => entries.delete(key))),
  } satisfies StorageService;
  return { ...storage, entries };
}
