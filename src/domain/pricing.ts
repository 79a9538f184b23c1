import { type Decimal, type DecimalSource, toDecimal, toPositiveDecimal } from './decimal';

interface CostInputs {
  consumptionKmL: DecimalSource;
  dieselPrice: DecimalSource;
  tolls: DecimalSource;
  cargoValue: DecimalSource;
  adValoremPct: DecimalSource;
  refrigerationHours: DecimalSource;
  refrigerationPerHour: DecimalSource;
  otherPerKm: DecimalSource;
  /** A markup on the total cost. */
  marginPct: DecimalSource;
  /** Unpaid empty distance: it adds to the cost and never to the floor. */
  deadheadKm?: DecimalSource;
}

interface FreightInputs {
  floorValue: DecimalSource;
  distanceKm: DecimalSource;
  emptyReturn: boolean;
  costs: CostInputs;
  weightT?: DecimalSource | null;
  volumeM3?: DecimalSource | null;
}

function takePercentage(value: DecimalSource, percentage: DecimalSource): Decimal {
  return toDecimal(value).times(percentage).times('0.01');
}

function calculateFuelCost(drivenKm: Decimal, costs: CostInputs): Decimal {
  // Dividing last keeps the result exact whenever it has a finite expansion.
  return drivenKm.times(costs.dieselPrice).div(costs.consumptionKmL);
}

function divideByQuantity(value: Decimal, quantity: DecimalSource | null | undefined) {
  const divisor = toPositiveDecimal(quantity);
  return divisor ? value.div(divisor) : undefined;
}

/** Returns every figure unrounded. */
export function calculateFreight(inputs: FreightInputs) {
  const { costs } = inputs;
  const floorValue = toDecimal(inputs.floorValue);
  const distanceKm = toDecimal(inputs.distanceKm);
  const deadheadKm = toDecimal(costs.deadheadKm ?? 0);

  const fuelCost = calculateFuelCost(distanceKm.times(inputs.emptyReturn ? 2 : 1), costs);
  const insuranceCost = takePercentage(costs.cargoValue, costs.adValoremPct);
  const refrigerationCost = toDecimal(costs.refrigerationHours).times(costs.refrigerationPerHour);
  const otherCost = distanceKm.times(costs.otherPerKm);
  const deadheadCost = calculateFuelCost(deadheadKm, costs).plus(
    deadheadKm.times(costs.otherPerKm),
  );
  const totalCost = fuelCost
    .plus(insuranceCost)
    .plus(refrigerationCost)
    .plus(otherCost)
    .plus(deadheadCost)
    .plus(costs.tolls);
  const priceWithMargin = totalCost.plus(takePercentage(totalCost, costs.marginPct));

  // The toll is owed on top of the floor (Resolução ANTT 5.867/2020, art. 3 §3).
  const lawfulMinimum = floorValue.plus(costs.tolls);
  const finalValue = priceWithMargin.lt(lawfulMinimum) ? lawfulMinimum : priceWithMargin;

  return {
    floorValue,
    fuelCost,
    insuranceCost,
    refrigerationCost,
    otherCost,
    deadheadCost,
    totalCost,
    priceWithMargin,
    finalValue,
    freightValue: finalValue.minus(costs.tolls),
    profit: finalValue.minus(totalCost),
    perKm: finalValue.div(distanceKm),
    perTonne: divideByQuantity(finalValue, inputs.weightT),
    perM3: divideByQuantity(finalValue, inputs.volumeM3),
  };
}

/** Whether the price with margin was under the floor plus tolls, so that the floor set the price. */
export function isRaisedToFloor(result: {
  priceWithMargin: DecimalSource;
  finalValue: DecimalSource;
}): boolean {
  return toDecimal(result.priceWithMargin).lt(result.finalValue);
}
