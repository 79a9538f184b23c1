import type { z } from 'zod';
import { createStore } from 'zustand';
import type { RecordIdentity } from '../domain/record';
import { createTaskQueue } from '../services/taskQueue';
import type { Services } from '../services/types';
import { mergeNewestFirst } from './mergeNewestFirst';
import {
  createRecordKey,
  decodePolyline,
  decodeValue,
  encodePolyline,
  encodeValue,
  getAlternateKey,
  getPolylineKey,
  getRecordId,
} from './storedFormat';

/** Records per storage call. With their polylines they stay under the phone's 999 keys a write. */
export const BATCH_SIZE = 200;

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
  const entryById = new Map<string, { key: string; record: Summary }>();
  const enqueue = createTaskQueue();

  function findRecord(id: string): Summary | undefined {
    return entryById.get(id)?.record;
  }

  function getKey(record: RecordIdentity): string {
    let key = entryById.get(record.id)?.key ?? createRecordKey(kind, record);
    while (store.getState().unreadableKeys.includes(key)) {
      key = getAlternateKey(key);
    }
    return key;
  }

  async function loadKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) {
      return;
    }
    const values = await storage.getMany(keys);
    // Read after the wait, because a retried start-up can reset the state during it.
    const state = store.getState();
    const records: Summary[] = [];
    const unreadableKeys = [...state.unreadableKeys];
    for (const key of keys) {
      const record = decodeValue(values[key], schema);
      // A key that disagrees with the id in its value marks the value as damaged.
      if (record?.id === getRecordId(key) && !entryById.has(record.id)) {
        entryById.set(record.id, { key, record });
        records.push(record);
      } else {
        unreadableKeys.push(key);
      }
    }
    const loadedKeys = new Set(keys);
    store.setState({
      records: mergeNewestFirst(state.records, records),
      pendingKeys: state.pendingKeys.filter(key => !loadedKeys.has(key)),
      unreadableKeys,
    });
  }

  function loadNextBatch(targetCount: number): Promise<void> {
    const { records, pendingKeys } = store.getState();
    const missingCount = Math.max(0, targetCount - records.length);
    return loadKeys(pendingKeys.slice(0, Math.min(BATCH_SIZE, missingCount)));
  }

  /** Reads the pending keys of `ids`, so that no write lands on a value that was never checked. */
  async function loadIds(ids: string[]): Promise<void> {
    const unloadedIds = new Set(ids.filter(id => !entryById.has(id)));
    if (unloadedIds.size > 0) {
      await loadKeys(store.getState().pendingKeys.filter(key => unloadedIds.has(getRecordId(key))));
    }
  }

  /** A damaged polyline loads as null, so saving its record again leaves it untouched. */
  function isPolylineStored(id: string, polyline: string | null): boolean {
    return polyline === (entryById.has(id) ? store.getState().polylines.get(id) : null);
  }

  /** `shouldCachePolylines` is false for a bulk write, whose polylines would fill the memory. */
  async function writeRecords(writables: Writable<Summary>[], shouldCachePolylines: boolean) {
    const values: Record<string, string> = {};
    const polylines = new Map(store.getState().polylines);
    const entries = writables.map(writable => {
      // Parsing rejects a record that could not be read back, and drops its polyline.
      const record = schema.parse(writable);
      const key = getKey(record);
      const { polyline } = writable;
      values[key] = encodeValue(record);
      if (polyline !== undefined && !isPolylineStored(record.id, polyline)) {
        values[getPolylineKey(key)] = encodePolyline(polyline);
      }
      if (polyline !== undefined && (shouldCachePolylines || polylines.has(record.id))) {
        polylines.set(record.id, polyline);
      }
      return { key, record };
    });
    await storage.setMany(values);
    entries.forEach(entry => entryById.set(entry.record.id, entry));
    const records = entries.map(entry => entry.record);
    store.setState(state => ({ records: mergeNewestFirst(state.records, records), polylines }));
  }

  /** Later than the stored version even if the clock went back, because merges compare it. */
  function getUpdateTime(id: string): string {
    const previous = findRecord(id);
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(clock.getNow().getTime(), earliestTime)).toISOString();
  }

  /** Reads the polylines of `records`, in the same order, without keeping them in memory. */
  async function readPolylines(records: Summary[]) {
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
      const keyPrefix = `${kind}:`;
      const pendingKeys = allKeys.filter(key => key.startsWith(keyPrefix));
      pendingKeys.sort().reverse();
      entryById.clear();
      store.setState({ ...store.getInitialState(), pendingKeys });
    },

    /** Reads records, newest first, until `targetCount` are loaded or none is left. */
    async load(targetCount = Infinity): Promise<void> {
      const isComplete = ({ records, pendingKeys }: CollectionState<Summary>) =>
        records.length >= targetCount || pendingKeys.length === 0;
      while (!isComplete(store.getState())) {
        await enqueue(() => loadNextBatch(targetCount));
      }
    },

    loadPolyline(id: string): Promise<string | null> {
      return enqueue(async () => {
        await loadIds([id]);
        const record = findRecord(id);
        const [stored] = record ? await readPolylines([record]) : [];
        const polyline = stored?.polyline ?? null;
        store.setState(state => ({ polylines: new Map(state.polylines).set(id, polyline) }));
        return polyline;
      });
    },

    /** Adds or replaces a record and sets its `updatedAt`. */
    save(record: Writable<Summary>): Promise<void> {
      return enqueue(async () => {
        await loadIds([record.id]);
        await writeRecords([{ ...record, updatedAt: getUpdateTime(record.id) }], true);
      });
    },

    /** Writes records exactly as given, in one transaction. */
    restore(records: Writable<Summary>[]): Promise<void> {
      return enqueue(async () => {
        await loadIds(records.map(record => record.id));
        await writeRecords(records, false);
      });
    },

    remove(id: string): Promise<void> {
      return enqueue(async () => {
        await loadIds([id]);
        const key = entryById.get(id)?.key;
        if (key) {
          await storage.removeMany([key, getPolylineKey(key)]);
          entryById.delete(id);
          store.setState(state => ({
            records: state.records.filter(record => record.id !== id),
            polylines: new Map(state.polylines).set(id, null),
          }));
        }
      });
    },
  };
}
