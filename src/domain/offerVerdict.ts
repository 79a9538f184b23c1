import type { CalculationSummary } from './calculation';
import {
  type Decimal,
  type DecimalSource,
  roundMoney,
  roundMoneyUp,
  toDecimal,
  toPositiveDecimal,
} from './decimal';
import { evaluateOffer, findOfferQuantity, type Offer } from './offer';

/** What a calculation knows about the trip; null where it knows nothing. */
export interface OfferContext {
  floorValue: DecimalSource;
  distanceKm: DecimalSource;
  tolls: Decimal | null;
  weightT: Decimal | null;
  volumeM3: Decimal | null;
  costWithoutTolls: Decimal | null;
}

export type OfferDetail = 'tolls' | 'weightT' | 'volumeM3';

export type OfferVerdict = ReturnType<typeof evaluateOffer> & {
  status: 'belowFloor' | 'lawful' | 'loss' | 'profit';
  /** The distance from the floor, in whole centavos and never negative. */
  floorGap: Decimal;
  /** Null when the costs are unknown. */
  profit: Decimal | null;
};

export function createFloorContext(
  floorValue: DecimalSource,
  distanceKm: DecimalSource,
): OfferContext {
  return {
    floorValue,
    distanceKm,
    tolls: null,
    weightT: null,
    volumeM3: null,
    costWithoutTolls: null,
  };
}

export function getOfferContext(calculation: CalculationSummary): OfferContext {
  const context = createFloorContext(calculation.result.floorValue, calculation.distanceKm);
  if (calculation.kind === 'quick') {
    return context;
  }
  return {
    ...context,
    tolls: toPositiveDecimal(calculation.costs.tolls),
    weightT: toPositiveDecimal(calculation.weightT),
    volumeM3: toPositiveDecimal(calculation.volumeM3),
    costWithoutTolls: toDecimal(calculation.result.totalCost).minus(calculation.costs.tolls),
  };
}

/** Returns the values that the offer needs and `context` lacks, so the user must type them. */
export function listRequestedDetails(
  offer: Pick<Offer, 'unit' | 'includesTolls'>,
  context: Pick<OfferContext, OfferDetail> | null,
): OfferDetail[] {
  const isNeeded: Record<OfferDetail, boolean> = {
    weightT: offer.unit === 'perTonne',
    volumeM3: offer.unit === 'perM3',
    tolls: offer.includesTolls,
  };
  const details: OfferDetail[] = ['weightT', 'volumeM3', 'tolls'];
  return details.filter(detail => isNeeded[detail] && !context?.[detail]);
}

function getStatus(meetsFloor: boolean, profit: Decimal | null): OfferVerdict['status'] {
  if (!meetsFloor) {
    return 'belowFloor';
  }
  if (!profit) {
    return 'lawful';
  }
  return roundMoney(profit).lt(0) ? 'loss' : 'profit';
}

/** Returns null while a value that the offer needs is unknown. */
export function judgeOffer(offer: Offer, context: OfferContext): OfferVerdict | null {
  const tolls = context.tolls ?? offer.tolls;
  const trip = {
    floorValue: context.floorValue,
    distanceKm: context.distanceKm,
    tolls: tolls ?? 0,
    weightT: context.weightT ?? offer.weightT,
    volumeM3: context.volumeM3 ?? offer.volumeM3,
  };
  if (!findOfferQuantity(offer.unit, trip) || (offer.includesTolls && tolls === null)) {
    return null;
  }
  const evaluation = evaluateOffer(offer, trip);
  const { meetsFloor, floorDifference, freightValue } = evaluation;
  // A toll outside the offer is paid separately by the hirer, so it never reduces the profit.
  const profit = context.costWithoutTolls && freightValue.minus(context.costWithoutTolls);
  return {
    ...evaluation,
    status: getStatus(meetsFloor, profit),
    floorGap: meetsFloor ? roundMoney(floorDifference) : roundMoneyUp(floorDifference.abs()),
    profit,
  };
}

/** Returns the verdict on a calculation's saved offer, if it has a complete one. */
export function judgeSavedOffer(calculation: CalculationSummary): OfferVerdict | null {
  return calculation.offer && judgeOffer(calculation.offer, getOfferContext(calculation));
}
