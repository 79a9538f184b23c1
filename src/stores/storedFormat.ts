/** How records are laid out in the key-value store. */
import { z } from 'zod';
import type { RecordIdentity } from '../domain/record';
import { polylineSchema } from '../domain/routingApi';

const SCHEMA_VERSION = 1;

const storedPolylineSchema = z.object({ polyline: polylineSchema.nullable() });

/** Keys sort by creation time, so the newest records are found without reading any value. */
export function createRecordKey(kind: string, record: RecordIdentity): string {
  return `${kind}:${record.createdAt}:${record.id}`;
}

/** Returns the key that a record takes when `key` holds an unreadable value. */
export function getAlternateKey(key: string): string {
  return `${key}+`;
}

export function getRecordId(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1).replace(/\++$/, '');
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

/** Throws on a polyline that could not be read back. */
export function encodePolyline(polyline: string | null): string {
  return encodeValue(storedPolylineSchema.parse({ polyline }));
}

/** An absent value means that the record has no polyline. */
export function decodePolyline(text: string | null | undefined) {
  const stored = typeof text === 'string' ? decodeValue(text, storedPolylineSchema) : undefined;
  return { polyline: stored?.polyline ?? null, isUnreadable: stored === null };
}
