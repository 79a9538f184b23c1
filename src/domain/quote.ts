import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { toIsoDate } from './dates';
import { createNumberSchema, NUMBER_RULES } from './numberRules';
import { recordFields, type RecordIdentity } from './record';

export const MAX_PARTY_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 600;
const DEFAULT_VALIDITY_DAYS = 7;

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
export type IssuerDetails = Omit<Issuer, keyof RecordIdentity>;

/** The fields of a quote that the user chooses. */
export type QuoteTerms = Omit<Quote, 'number' | 'issuedOn'>;

export function formatQuoteNumber(quote: Quote): string {
  return String(quote.number).padStart(4, '0');
}

/** A quote is valid through the whole of `validUntil`. */
export function isQuoteExpired(quote: Pick<Quote, 'validUntil'>, today: string): boolean {
  return quote.validUntil < today;
}

export function getDefaultValidityDate(today: string): string {
  return toIsoDate(addDays(parseISO(today), DEFAULT_VALIDITY_DAYS));
}
