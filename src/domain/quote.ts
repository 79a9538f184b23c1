import { z } from 'zod';
import { createNumberSchema, NUMBER_RULES } from './numberRules';
import { recordFields } from './record';

/** The details of a client quote, stored with its calculation. */
export const quoteSchema = z.object({
  number: z.number().int().positive(),
  issuedOn: z.iso.date(),
  validUntil: z.iso.date(),
  clientName: z.string(),
  notes: z.string(),
  icmsPct: createNumberSchema(NUMBER_RULES.icmsPct),
});

/** Who issues the quotes. A field that the user left blank is the empty string. */
export const issuerSchema = z.object({
  ...recordFields,
  name: z.string(),
  taxId: z.string(),
  rntrc: z.string(),
  phone: z.string(),
});

export const quoteSequenceSchema = z.object({
  ...recordFields,
  lastNumber: z.number().int().nonnegative(),
});

export type Quote = z.infer<typeof quoteSchema>;
export type Issuer = z.infer<typeof issuerSchema>;
