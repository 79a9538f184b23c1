import { type Decimal, toDecimal } from './decimal';

/** The spellings of each unit that may follow a typed number. */
const UNIT_PATTERNS = {
  km: /kms?$/,
  'km/l': /km\/l$/,
  '/l': /\/l$/,
  '/km': /\/km$/,
  '/t': /\/t(on)?$/,
  '/m³': /\/m[³3]$/,
  '/h': /\/h$/,
  'm³': /m[³3]$/,
  t: /t(on)?$/,
  h: /h$/,
  '%': /%$/,
};

export type Unit = keyof typeof UNIT_PATTERNS;

const ANY_UNIT_PATTERN = new RegExp(
  Object.values(UNIT_PATTERNS)
    .map(pattern => pattern.source)
    .join('|'),
);
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}((\.\d{3})+,|(,\d{3})+\.)\d*$/;
const UNGROUPED_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

interface DecimalInputOptions {
  /** Whether the value may reach 1,000, in which case "1.500" is 1500 and not 1.5. */
  allowsThousands: boolean;
  /** The unit to ignore: null for none, and by default any known unit. */
  unit?: Unit | null;
}

/** Reads a non-negative number typed with either separator; returns null when it is not one. */
export function parseDecimalInput(text: string, options: DecimalInputOptions): Decimal | null {
  const { allowsThousands, unit } = options;
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(/^r\$/, '');
  const numberText =
    unit === null
      ? compactText
      : compactText.replace(unit ? UNIT_PATTERNS[unit] : ANY_UNIT_PATTERN, '');

  if (allowsThousands && GROUPED_INTEGER.test(numberText)) {
    return toDecimal(numberText.replace(/[.,]/g, ''));
  }
  if (GROUPED_DECIMAL.test(numberText) || UNGROUPED_DECIMAL.test(numberText)) {
    const withoutGrouping = numberText.replace(/[.,](?=.*[.,])/g, '');
    return toDecimal(withoutGrouping.replace(',', '.'));
  }
  return null;
}
