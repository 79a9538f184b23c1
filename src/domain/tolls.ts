import { type Decimal, roundMoney, toDecimal } from './decimal';
import type { RouteTolls } from './routingApi';

/** Returns the one-way sum of the priced plazas, or null when no plaza has a price. */
export function estimateTolls(tolls: RouteTolls | undefined, axles: number): Decimal | null {
  const prices = (tolls?.plazas ?? []).flatMap(plaza => plaza.pricePerAxle ?? []);
  if (prices.length === 0) {
    return null;
  }
  const pricePerAxle = prices.reduce((sum, price) => sum.plus(price), toDecimal(0));
  return roundMoney(pricePerAxle.times(axles));
}

export function countUnpricedPlazas(tolls: RouteTolls): number {
  return tolls.plazas.filter(plaza => plaza.pricePerAxle === null).length;
}
