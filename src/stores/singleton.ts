import type { z } from 'zod';
import type { RecordIdentity } from '../domain/record';
import { createTaskQueue } from '../services/taskQueue';
import type { Services } from '../services/types';
import { type CollectionState, createCollection } from './collection';

export type Singleton<Stored extends RecordIdentity> = ReturnType<typeof createSingleton<Stored>>;

/** A collection of at most one record, whose id is `kind`. It has `defaults` until first saved. */
export function createSingleton<Stored extends RecordIdentity>(
  kind: string,
  schema: z.ZodType<Stored>,
  defaults: Omit<Stored, keyof RecordIdentity>,
  services: Pick<Services, 'storage' | 'clock'>,
) {
  type Value = typeof defaults;
  const collection = createCollection(kind, schema, services);
  const enqueue = createTaskQueue();

  const selectValue = (state: CollectionState<Stored>): Value => state.records[0] ?? defaults;
  const getValue = () => selectValue(collection.store.getState());

  return {
    ...collection,
    selectValue,
    getValue,

    /** Saves the changed fields. A function receives the value left by earlier updates. */
    update(changes: Partial<Value> | ((value: Value) => Partial<Value>)): Promise<Value> {
      return enqueue(async () => {
        const now = services.clock.getNow().toISOString();
        const value = getValue();
        const changedFields = typeof changes === 'function' ? changes(value) : changes;
        const identity = { id: kind, createdAt: now, updatedAt: now };
        await collection.save(schema.parse({ ...identity, ...value, ...changedFields }));
        return getValue();
      });
    },
  };
}
