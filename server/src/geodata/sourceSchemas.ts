import { z } from 'zod';
import { STATE_CODES } from '../states';

/** Labels are one line, so each run of whitespace or control characters becomes one space. */
const textCell = z
  .string()
  .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' '))
  .trim()
  .normalize('NFC');
const requiredTextCell = textCell.min(1, 'expected a value');

function createNumberCell(pattern: RegExp, example: string, range = z.number()) {
  return textCell
    .regex(pattern, `expected a number such as ${example}`)
    .transform(Number)
    .pipe(range);
}

/** An empty cell becomes null; any other must match `schema`. */
function createOptionalCell<Output>(schema: z.ZodType<Output, string>) {
  return textCell.transform(text => text || null).pipe(schema.nullable());
}

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const OUTSIDE_BRAZIL = 'expected a coordinate in Brazil';

/** The bounds include the oceanic islands, and reject swapped or unsigned coordinates. */
const coordinateCells = {
  lat: createNumberCell(
    DECIMAL_PATTERN,
    '-23.5329',
    z.number().min(-34, OUTSIDE_BRAZIL).max(6, OUTSIDE_BRAZIL),
  ),
  lon: createNumberCell(
    DECIMAL_PATTERN,
    '-46.6395',
    z.number().min(-74.5, OUTSIDE_BRAZIL).max(-28, OUTSIDE_BRAZIL),
  ),
};

export const placeRowSchema = z.object({
  kind: textCell.toLowerCase().pipe(z.enum(['municipality', 'port', 'locality', 'street'])),
  name: requiredTextCell,
  neighbourhood: textCell,
  municipality: requiredTextCell,
  state: textCell.toUpperCase().pipe(z.enum(STATE_CODES)),
  postal_code: createOptionalCell(
    z
      .string()
      .regex(/^\d{5}-?\d{3}$/, 'expected 8 digits, with any leading zero')
      .transform(postalCode => postalCode.replace('-', '')),
  ),
  ...coordinateCells,
  population: createOptionalCell(createNumberCell(/^\d+$/, '310739')),
});

export const tollRowSchema = z.object({
  plaza_id: requiredTextCell,
  name: requiredTextCell,
  road: createOptionalCell(z.string()),
  ...coordinateCells,
  heading_degrees: createOptionalCell(
    createNumberCell(DECIMAL_PATTERN, '96', z.number().min(0).max(360)),
  ),
  price_per_axle_brl: createOptionalCell(createNumberCell(/^\d+(\.\d{1,2})?$/, '14.50')),
  tariff_date: createOptionalCell(z.iso.date('expected a date as YYYY-MM-DD')),
  kind: textCell.toLowerCase().pipe(z.enum(['main_line', 'side_gate'])),
});

export type PlaceRow = z.infer<typeof placeRowSchema>;
export type TollRow = z.infer<typeof tollRowSchema>;
