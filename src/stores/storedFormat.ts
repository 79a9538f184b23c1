/** How records are laid out in the key-value store. */
import { z } from 'zod';
import type { RecordIdentity } from '../domain/record';
import { polylineSchema } from '../domain/routingApi';

export const SCHEMA_VERSION = 1;

const storedPolylineSchema = z.object({ polyline: polylineSchema });

/** Keys sort by creation time, so the newest records are found without reading any value. */
export function createRecordKey(kind: string, record: RecordIdentity): string {
  return `${kind}:${record.createdAt}:${record.id}`;
}

export function getPolylineKey(recordKey: string): string {
  return `polyline:${recordKey}`;
}

export function encodeValue(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}

/** Returns null for a value that is absent, damaged or of another schema version. */
export function decodeValue<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    const json = JSON.parse(text ?? '');
    return json.schemaVersion === SCHEMA_VERSION ? schema.parse(json) : null;
  } catch {
    return null;
  }
}

export function decodePolyline(text: string | null | undefined): string | null {
  return decodeValue(text, storedPolylineSchema)?.polyline ?? null;
}
