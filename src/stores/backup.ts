/** Exports every store to the text of a backup file, and merges a backup into the stores. */
import {
  type Backup,
  type MergePlan,
  planMerge,
  RECORD_KINDS,
  type RecordKind,
  serializeBackup,
} from '../domain/backup';
import type { RecordIdentity, WithPolyline } from '../domain/record';
import { splitIntoBatches } from '../services/splitIntoBatches';
import { BATCH_SIZE, type Collection } from './collection';
import type { Stores } from './createStores';

type BackupExport =
  /** `omittedCount` counts the unreadable records and polylines, which `text` lacks. */
  { status: 'exported'; text: string; omittedCount: number } | { status: 'tooLarge' };

export type ImportPlan = (MergePlan<RecordIdentity> & { kind: RecordKind })[];

async function loadAllRecords(stores: Stores): Promise<void> {
  await Promise.all(RECORD_KINDS.map(kind => stores[kind].load()));
}

async function readWithPolylines<Summary extends RecordIdentity>(collection: Collection<Summary>) {
  const records: WithPolyline<Summary>[] = [];
  let unreadableCount = 0;
  for (const batch of splitIntoBatches(collection.store.getState().records, BATCH_SIZE)) {
    const polylines = await collection.readPolylines(batch);
    batch.forEach((record, index) =>
      records.push({ ...record, polyline: polylines[index]?.polyline ?? null }),
    );
    unreadableCount += polylines.filter(({ isUnreadable }) => isUnreadable).length;
  }
  return { records, unreadableCount };
}

/** Rejects when storage fails, so that a partial export is never taken for a whole one. */
export async function exportBackup(stores: Stores, now: Date): Promise<BackupExport> {
  await loadAllRecords(stores);
  const calculations = await readWithPolylines(stores.calculations);
  const routes = await readWithPolylines(stores.routes);
  const text = serializeBackup({
    exportedAt: now.toISOString(),
    records: {
      calculations: calculations.records,
      routes: routes.records,
      vehicles: stores.vehicles.store.getState().records,
      settings: stores.settings.store.getState().records,
      preferences: stores.preferences.store.getState().records,
      issuer: stores.issuer.store.getState().records,
      quoteSequence: stores.quoteSequence.store.getState().records,
    },
  });
  const omittedCount = RECORD_KINDS.reduce(
    (sum, kind) => sum + stores[kind].store.getState().unreadableKeys.length,
    calculations.unreadableCount + routes.unreadableCount,
  );
  return text === null ? { status: 'tooLarge' } : { status: 'exported', text, omittedCount };
}

/** Returns what `importBackup` would do now. It writes nothing. */
export async function planImport(stores: Stores, { records }: Backup): Promise<ImportPlan> {
  await loadAllRecords(stores);
  return RECORD_KINDS.map(kind => ({
    kind,
    ...planMerge<RecordIdentity>(records[kind], stores[kind].findRecord),
  }));
}

async function mergeRecords<Summary extends RecordIdentity>(
  collection: Collection<Summary>,
  records: NoInfer<Summary>[],
): Promise<void> {
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    // Planned per batch, because the user can edit a record while the import runs.
    const { added, updated } = planMerge(batch, collection.findRecord);
    if (added.length + updated.length > 0) {
      await collection.restore([...added, ...updated]);
    }
  }
}

/** Each batch is one transaction. After a failure, calling it again writes only what is missing. */
export async function importBackup(stores: Stores, { records }: Backup): Promise<void> {
  await loadAllRecords(stores);
  // This order keeps an interrupted import consistent: the sequence precedes the quotes that it
  // numbered, and the vehicles precede the settings that name one.
  await mergeRecords(stores.quoteSequence, records.quoteSequence);
  await mergeRecords(stores.vehicles, records.vehicles);
  await mergeRecords(stores.settings, records.settings);
  await mergeRecords(stores.issuer, records.issuer);
  await mergeRecords(stores.routes, records.routes);
  await mergeRecords(stores.calculations, records.calculations);
  await mergeRecords(stores.preferences, records.preferences);
}
