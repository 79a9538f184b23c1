import type { Calculation } from '../domain/calculation';
import type { Stores } from './createStores';

/**
 * Stores a calculation with its stored quote, which may be newer than the form that edited it.
 * A quote whose price changes keeps its number and is dated `today`.
 */
export function saveCalculation(
  { calculations }: Pick<Stores, 'calculations'>,
  calculation: Calculation,
  today: string,
): Promise<void> {
  const stored = calculations.findRecord(calculation.id);
  if (!stored?.quote) {
    return calculations.save(calculation);
  }
  const isRepriced = stored.result.finalValue !== calculation.result.finalValue;
  const issuedOn = isRepriced ? today : stored.quote.issuedOn;
  return calculations.save({ ...calculation, quote: { ...stored.quote, issuedOn } });
}
