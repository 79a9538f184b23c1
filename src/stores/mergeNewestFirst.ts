import type { RecordIdentity } from '../domain/record';

function compareNewestFirst(a: RecordIdentity, b: RecordIdentity): number {
  const isOlder = a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt;
  return isOlder ? 1 : -1;
}

/**
 * Inserts `incoming` into `sorted`, replacing records with the same id. Only `incoming` is sorted,
 * because sorting every record after each batch dominates a large load or import.
 */
export function mergeNewestFirst<Item extends RecordIdentity>(sorted: Item[], incoming: Item[]) {
  const incomingIds = new Set(incoming.map(record => record.id));
  const oldestFirst = [...incoming].sort(compareNewestFirst).reverse();
  const merged: Item[] = [];
  let next = oldestFirst.pop();
  for (const record of sorted) {
    while (next && compareNewestFirst(next, record) < 0) {
      merged.push(next);
      next = oldestFirst.pop();
    }
    if (!incomingIds.has(record.id)) {
      merged.push(record);
    }
  }
  return next ? [...merged, next, ...oldestFirst.reverse()] : merged;
}
