import type { z } from 'zod';
import { createStore } from 'zustand';
import type { RecordIdentity } from '../domain/record';
import type { Services } from '../services/types';
import {
  createRecordKey,
  decodePolyline,
  decodeValue,
  encodeValue,
  getPolylineKey,
} from './storedFormat';
import { createTaskQueue } from './taskQueue';

const READ_BATCH_SIZE = 200;

export interface CollectionState<Summary> {
  /** The readable records loaded so far, newest first. */
  records: Summary[];
  /** The keys not read yet, newest first. */
  pendingKeys: string[];
  /** Keys whose values failed validation. They are never written or removed. */
  unreadableKeys: string[];
  /** By record id, once loaded or saved. */
  polylines: Map<string, string | null>;
}

/** A record to write. With no `polyline` field, the stored polyline stays as it is. */
type Writable<Summary> = Summary & { polyline?: string | null };

export type Collection<Summary extends RecordIdentity> = ReturnType<
  typeof createCollection<Summary>
>;

function compareNewestFirst(a: RecordIdentity, b: RecordIdentity): number {
  return a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;
}

/**
 * The records of one kind, one storage key each. Every method rejects when storage fails, and the
 * state changes only after a write succeeds.
 */
export function createCollection<Summary extends RecordIdentity>(
  kind: string,
  schema: z.ZodType<Summary>,
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
) {
  const store = createStore<CollectionState<Summary>>(() => ({
    records: [],
    pendingKeys: [],
    unreadableKeys: [],
    polylines: new Map(),
  }));
  const keyById = new Map<string, string>();
  const enqueue = createTaskQueue();

  function findRecord(id: string): Summary | undefined {
    return store.getState().records.find(record => record.id === id);
  }

  function getKey(record: RecordIdentity): string {
    let key = keyById.get(record.id) ?? createRecordKey(kind, record);
    while (store.getState().unreadableKeys.includes(key)) {
      key += '+';
    }
    return key;
  }

  function mergeRecords(records: Summary[]): Summary[] {
    const ids = new Set(records.map(record => record.id));
    const otherRecords = store.getState().records.filter(record => !ids.has(record.id));
    return [...otherRecords, ...records].sort(compareNewestFirst);
  }

  async function loadBatch(targetCount: number): Promise<void> {
    const state = store.getState();
    const batchSize = Math.min(READ_BATCH_SIZE, targetCount - state.records.length);
    const keys = state.pendingKeys.slice(0, Math.max(0, batchSize));
    if (keys.length === 0) {
      return;
    }
    const values = await storage.getMany(keys);
    const records: Summary[] = [];
    const unreadableKeys = [...state.unreadableKeys];
    for (const key of keys) {
      const record = decodeValue(values[key], schema);
      // A key that disagrees with the id in its value marks the value as damaged.
      if (record && key.includes(record.id) && !keyById.has(record.id)) {
        keyById.set(record.id, key);
        records.push(record);
      } else {
        unreadableKeys.push(key);
      }
    }
    const pendingKeys = state.pendingKeys.slice(keys.length);
    store.setState({ records: mergeRecords(records), pendingKeys, unreadableKeys });
  }

  async function writeRecords(writables: Writable<Summary>[]): Promise<void> {
    const entries: Record<string, string> = {};
    const polylines = new Map(store.getState().polylines);
    const records = writables.map(writable => {
      // Parsing rejects a record that could not be read back, and drops its polyline.
      const record = schema.parse(writable);
      const { polyline } = writable;
      entries[getKey(record)] = encodeValue(record);
      if (polyline !== undefined) {
        entries[getPolylineKey(getKey(record))] = encodeValue({ polyline });
        polylines.set(record.id, polyline);
      }
      return record;
    });
    await storage.setMany(entries);
    records.forEach(record => keyById.set(record.id, getKey(record)));
    store.setState({ records: mergeRecords(records), polylines });
  }

  /** Later than the stored version even if the clock went back, because merges compare it. */
  function getUpdateTime(id: string): string {
    const previous = findRecord(id);
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(clock.getNow().getTime(), earliestTime)).toISOString();
  }

  /** Reads the polylines of `records`, in the same order, without keeping them in memory. */
  async function readPolylines(records: Summary[]): Promise<(string | null)[]> {
    const keys = records.map(record => getPolylineKey(getKey(record)));
    const values = await storage.getMany(keys);
    return keys.map(key => decodePolyline(values[key]));
  }

  return {
    store,
    findRecord,
    readPolylines,

    /** Starts over from the storage's key list. Reads no value. */
    reset(allKeys: string[]): void {
      const pendingKeys = allKeys.filter(key => key.startsWith(`${kind}:`));
      pendingKeys.sort().reverse();
      keyById.clear();
      store.setState({ ...store.getInitialState(), pendingKeys });
    },

    /** Reads records, newest first, until `targetCount` are loaded or none is left. */
    async load(targetCount = Infinity): Promise<void> {
      const isComplete = ({ records, pendingKeys }: CollectionState<Summary>) =>
        records.length >= targetCount || pendingKeys.length === 0;
      while (!isComplete(store.getState())) {
        await enqueue(() => loadBatch(targetCount));
      }
    },

    loadPolyline(id: string): Promise<string | null> {
      return enqueue(async () => {
        const record = findRecord(id);
        const [polyline = null] = record ? await readPolylines([record]) : [];
        store.setState(state => ({ polylines: new Map(state.polylines).set(id, polyline) }));
        return polyline;
      });
    },

    /** Adds or replaces a record and sets its `updatedAt`. */
    save(record: Writable<Summary>): Promise<void> {
      return enqueue(() => writeRecords([{ ...record, updatedAt: getUpdateTime(record.id) }]));
    },

    /** Writes records exactly as given, in one transaction. Call `load()` first. */
    restore(records: Writable<Summary>[]): Promise<void> {
      return enqueue(() => writeRecords(records));
    },

    remove(id: string): Promise<void> {
      return enqueue(async () => {
        const key = keyById.get(id);
        if (key) {
          await storage.removeMany([key, getPolylineKey(key)]);
          keyById.delete(id);
          store.setState(state => ({ records: state.records.filter(record => record.id !== id) }));
        }
      });
    },
  };
}
