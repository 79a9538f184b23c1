import type { CalculationSummary } from './calculation';
import { type DecimalSource, roundMoney, toDecimal } from './decimal';

/**
 * Returns the lines of a quote in whole centavos, so that they add up to `total` exactly.
 * `freight` and `floor` round the same way, so `freight` is never the smaller.
 */
export function calculateQuoteAmounts(calculation: CalculationSummary, icmsPct: DecimalSource) {
  const isFull = calculation.kind === 'full';
  const floor = roundMoney(calculation.result.floorValue);
  const freight = isFull ? roundMoney(calculation.result.freightValue) : floor;
  const tolls = roundMoney(isFull ? calculation.costs.tolls : 0);
  const subtotal = freight.plus(tolls);
  // ICMS is a share of the total that includes it, not a surcharge on the subtotal.
  const total = roundMoney(subtotal.times(100).div(toDecimal(100).minus(icmsPct)));
  return { floor, freight, tolls, icms: total.minus(subtotal), total };
}
