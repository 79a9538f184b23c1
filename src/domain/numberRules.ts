/** The limits and notation of every numeric field, shared by forms and stored records. */
import { z } from 'zod';
import { type Decimal, type DecimalSource, formatDecimal } from './decimal';
import { parseDecimalInput, type Unit } from './decimalInput';

export interface NumberRule {
  /** A field whose minimum is above 0 is required; any other reads as 0 when empty. */
  min: number;
  max: number;
  /** At most 2 where `max` reaches 1,000, because three decimal places read as thousands. */
  maxPlaces: number;
  isMoney: boolean;
  unit: Unit | null;
}

export const NUMBER_RULES = {
  distanceKm: { min: 1, max: 10_000, maxPlaces: 2, isMoney: false, unit: 'km' },
  deadheadKm: { min: 0, max: 10_000, maxPlaces: 2, isMoney: false, unit: 'km' },
  consumptionKmL: { min: 0.5, max: 10, maxPlaces: 3, isMoney: false, unit: 'km/l' },
  dieselPrice: { min: 0.01, max: 50, maxPlaces: 3, isMoney: true, unit: '/l' },
  tolls: { min: 0, max: 50_000, maxPlaces: 2, isMoney: true, unit: null },
  cargoValue: { min: 0, max: 100_000_000, maxPlaces: 2, isMoney: true, unit: null },
  adValoremPct: { min: 0, max: 10, maxPlaces: 4, isMoney: false, unit: '%' },
  refrigerationHours: { min: 0, max: 999, maxPlaces: 2, isMoney: false, unit: 'h' },
  refrigerationPerHour: { min: 0, max: 999, maxPlaces: 2, isMoney: true, unit: '/h' },
  otherPerKm: { min: 0, max: 100, maxPlaces: 4, isMoney: true, unit: '/km' },
  marginPct: { min: 0, max: 300, maxPlaces: 2, isMoney: false, unit: '%' },
  weightT: { min: 0, max: 200, maxPlaces: 3, isMoney: false, unit: 't' },
  volumeM3: { min: 0, max: 500, maxPlaces: 3, isMoney: false, unit: 'm³' },
  icmsPct: { min: 0, max: 40, maxPlaces: 2, isMoney: false, unit: '%' },
} satisfies Record<string, NumberRule>;

export type NumberError = 'required' | 'negative' | 'notANumber' | 'outOfRange' | 'tooManyPlaces';

type NumberReading = { value: Decimal; error: null } | { value: null; error: NumberError };

export function readNumber(text: string, rule: NumberRule): NumberReading {
  const isEmpty = text.trim() === '';
  if (isEmpty && rule.min > 0) {
    return { value: null, error: 'required' };
  }
  const value = parseDecimalInput(isEmpty ? '0' : text, {
    allowsThousands: rule.max >= 1000,
    unit: rule.unit,
  });
  if (value === null) {
    return { value: null, error: /^\D*[-−]/.test(text) ? 'negative' : 'notANumber' };
  }
  if (value.lt(rule.min) || value.gt(rule.max)) {
    return { value: null, error: 'outOfRange' };
  }
  if (!value.round(rule.maxPlaces).eq(value)) {
    return { value: null, error: 'tooManyPlaces' };
  }
  return { value, error: null };
}

/** Returns the stored form of a text that has passed validation. */
export function readValidNumber(text: string, rule: NumberRule): string {
  const { value, error } = readNumber(text, rule);
  if (error) {
    throw new RangeError(`text "${text}" breaks its number rule: ${error}`);
  }
  return String(value);
}

/** Formats a value as its field shows it, without the unit. `readNumber` reads it back. */
export function formatNumber(value: DecimalSource, rule: NumberRule): string {
  return formatDecimal(value, rule.isMoney ? 2 : 0, rule.maxPlaces);
}

/** Like `formatNumber`, but 0 leaves the field empty. */
export function formatOptionalNumber(value: DecimalSource | null, rule: NumberRule): string {
  return Number(value) === 0 || value === null ? '' : formatNumber(value, rule);
}

/** Formats a value for reading, such as "R$ 7,36/l", "20%" or "1.070 km". */
export function formatQuantity(value: DecimalSource, rule: NumberRule): string {
  const unit = rule.unit ?? '';
  const separator = /^[a-z]/.test(unit) ? '\u00a0' : '';
  return `${rule.isMoney ? 'R$\u00a0' : ''}${formatNumber(value, rule)}${separator}${unit}`;
}

export function formatDistance(distanceKm: DecimalSource): string {
  return formatQuantity(distanceKm, NUMBER_RULES.distanceKm);
}

/** Decimals are stored as strings, so that no digit is lost to binary floats. */
export const decimalSchema = z.string().regex(/^-?\d{1,20}(\.\d{1,60})?$/);

export function createNumberSchema({ min, max }: NumberRule) {
  return decimalSchema.refine(
    text => Number(text) >= min && Number(text) <= max,
    `must be between ${min} and ${max}`,
  );
}

/** Returns the stored form of an optional text, or null when it is empty or invalid. */
export function readOptionalNumber(text: string, rule: NumberRule): string | null {
  return text.trim() === '' ? null : (readNumber(text, rule).value?.toString() ?? null);
}
