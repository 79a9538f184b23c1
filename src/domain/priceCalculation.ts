import type { Calculation, FullCalculation, QuickCalculation } from './calculation';
import type { Decimal } from './decimal';
import { findEdition } from './editions';
import { calculateFloor } from './floor';
import { calculateFreight } from './pricing';

type PricedField = 'tableVersion' | 'coefficients' | 'result';
type UnpricedFullCalculation = Omit<FullCalculation, PricedField>;
type UnpricedCalculation = Omit<QuickCalculation, PricedField> | UnpricedFullCalculation;

function calculateFullResult(
  calculation: UnpricedFullCalculation,
  floorValue: Decimal,
): FullCalculation['result'] {
  const result = calculateFreight({ ...calculation, floorValue });
  return {
    floorValue: String(result.floorValue),
    fuelCost: String(result.fuelCost),
    insuranceCost: String(result.insuranceCost),
    refrigerationCost: String(result.refrigerationCost),
    otherCost: String(result.otherCost),
    deadheadCost: String(result.deadheadCost),
    totalCost: String(result.totalCost),
    priceWithMargin: String(result.priceWithMargin),
    finalValue: String(result.finalValue),
    freightValue: String(result.freightValue),
    profit: String(result.profit),
    perKm: String(result.perKm),
    perTonne: result.perTonne?.toString() ?? null,
    perM3: result.perM3?.toString() ?? null,
  };
}

/** Adds the result under the edition of the freight date; null when that has no such row. */
export function priceCalculation(calculation: UnpricedCalculation): Calculation | null {
  const floor = calculateFloor(calculation);
  if (floor.status !== 'found') {
    return null;
  }
  const { tableVersion, coefficients, floorValue } = floor;
  if (calculation.kind === 'full') {
    const result = calculateFullResult(calculation, floorValue);
    return { ...calculation, tableVersion, coefficients, result };
  }
  const result = {
    floorValue: String(floorValue),
    finalValue: String(floorValue),
    perKm: String(floorValue.div(calculation.distanceKm)),
  };
  return { ...calculation, tableVersion, coefficients, result };
}

/** Returns the act that applies on `today` when it is not the one that `calculation` used. */
export function findReplacingAct(calculation: Calculation, today: string): string | null {
  const version = findEdition(today, calculation.modality)?.version;
  return version && version !== calculation.tableVersion ? version : null;
}
