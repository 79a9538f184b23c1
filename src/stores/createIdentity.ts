import uuid from 'react-native-uuid';
import type { RecordIdentity } from '../domain/record';
import type { Services } from '../services/types';

/** A form creates its record's identity once, so that saving twice stores one record. */
export function createIdentity(clock: Services['clock']): RecordIdentity {
  const now = clock.getNow().toISOString();
  return { id: uuid.v4(), createdAt: now, updatedAt: now };
}
