import { z } from 'zod';
import { AXLE_COUNTS } from './freightTable';

/** Millisecond precision in UTC, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const axlesSchema = z.literal(AXLE_COUNTS);

/** The fields of every stored record. */
export const recordFields = {
  id: z.string().regex(/^[\w-]{1,64}$/),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export interface RecordIdentity {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** A polyline is stored apart from its record, so that lists never load it. */
export type WithPolyline<Summary> = Summary & { polyline: string | null };
