import Big from 'big.js';

export type Decimal = Big;
export type DecimalSource = Big | string | number;

// A private constructor whose String() never uses exponent notation.
const PlainBig = Big();
PlainBig.NE = -1e6;
PlainBig.PE = 1e6;

export function toDecimal(value: DecimalSource): Decimal {
  return new PlainBig(value);
}

/** Returns null for a quantity that is absent, empty or 0. */
export function toPositiveDecimal(value: DecimalSource | null | undefined): Decimal | null {
  return value && toDecimal(value).gt(0) ? toDecimal(value) : null;
}

export function roundMoney(value: DecimalSource): Decimal {
  return toDecimal(value).round(2, Big.roundHalfUp);
}

/** Rounds away from zero, for an amount that must not be understated. */
export function roundMoneyUp(value: DecimalSource): Decimal {
  return toDecimal(value).round(2, Big.roundUp);
}

/** Formats as "1.234,5", rounding half up. It avoids Intl, whose ties differ between platforms. */
export function formatDecimal(value: DecimalSource, minPlaces = 0, maxPlaces = 4): string {
  const rounded = toDecimal(value).round(maxPlaces, Big.roundHalfUp);
  const [integerDigits = '', fractionDigits = ''] = String(rounded.abs()).split('.');
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, '.');
  const fractionPart = fractionDigits.padEnd(minPlaces, '0');
  return `${rounded.lt(0) ? '-' : ''}${integerPart}${fractionPart && `,${fractionPart}`}`;
}

/** Formats as "1.234,56". */
export function formatAmount(value: DecimalSource): string {
  return formatDecimal(value, 2, 2);
}

/** Formats as "R$ 1.234,56", with a no-break space, in every language. */
export function formatMoney(value: DecimalSource): string {
  const rounded = roundMoney(value);
  return `${rounded.lt(0) ? '-' : ''}R$\u00a0${formatAmount(rounded.abs())}`;
}
