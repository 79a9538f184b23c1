import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { RecordIdentity } from '../domain/record';
import type { Collection } from '../stores/collection';
import type { Singleton } from '../stores/singleton';
import { useStores } from './appContext';
import { useLoadStatus } from './useLoadStatus';

/** Loads a whole collection. `records` grows, newest first, while `status` is 'loading'. */
export function useAllRecords<Summary extends RecordIdentity>(collection: Collection<Summary>) {
  const records = useStore(collection.store, state => state.records);
  const unreadableCount = useStore(collection.store, state => state.unreadableKeys.length);
  const { status, retry } = useLoadStatus(collection.load);
  return { records, unreadableCount, status, retry };
}

/** One listed record with its polyline. `record` is null until loaded, and once deleted. */
export function useRecord<Summary extends RecordIdentity>(
  collection: Collection<Summary>,
  id: string,
) {
  const summary = useStore(collection.store, state => state.records.find(item => item.id === id));
  const polyline = useStore(collection.store, state => state.polylines.get(id));
  const { status, retry } = useLoadStatus(
    useCallback(() => collection.loadPolyline(id), [collection, id]),
  );
  const record = useMemo(
    () => (summary && polyline !== undefined ? { ...summary, polyline } : null),
    [summary, polyline],
  );
  return { record, status, retry };
}

export function useSingleton<Stored extends RecordIdentity>(singleton: Singleton<Stored>) {
  return useStore(singleton.store, singleton.selectValue);
}

export function useSettings() {
  return useSingleton(useStores().settings);
}

/** Every vehicle, newest first. Start-up has loaded them all. */
export function useVehicles() {
  return useStore(useStores().vehicles.store, state => state.records);
}

export function useDefaultVehicle() {
  const { defaultVehicleId } = useSettings();
  return useVehicles().find(vehicle => vehicle.id === defaultVehicleId) ?? null;
}

/** How many of the records read so far, of every kind, could not be opened. */
export function useUnreadableCount(): number {
  const stores = useStores();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribers = Object.values(stores).map(({ store }) => store.subscribe(notify));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () =>
    Object.values(stores).reduce(
      (sum, { store }) => sum + store.getState().unreadableKeys.length,
      0,
    ),
  );
}
