import { z } from 'zod';
import {
  type Decimal,
  type DecimalSource,
  roundMoney,
  roundMoneyUp,
  toDecimal,
  toPositiveDecimal,
} from './decimal';
import { createNumberSchema, NUMBER_RULES, type NumberRule } from './numberRules';

export const OFFER_UNITS = ['total', 'perTonne', 'perKm', 'perM3'] as const;
export type OfferUnit = (typeof OFFER_UNITS)[number];

export const OFFER_AMOUNT_RULES: Record<OfferUnit, NumberRule> = {
  total: { min: 0, max: 10_000_000, maxPlaces: 2, isMoney: true, unit: null },
  perTonne: { min: 0, max: 100_000, maxPlaces: 2, isMoney: true, unit: '/t' },
  perKm: { min: 0, max: 999, maxPlaces: 4, isMoney: true, unit: '/km' },
  perM3: { min: 0, max: 100_000, maxPlaces: 2, isMoney: true, unit: '/m³' },
};

/** A saved offer. The last three fields hold what it needed and its calculation lacked. */
export const offerSchema = z.object({
  amount: createNumberSchema(OFFER_AMOUNT_RULES.total),
  unit: z.enum(OFFER_UNITS),
  includesTolls: z.boolean(),
  tolls: createNumberSchema(NUMBER_RULES.tolls).nullable(),
  weightT: createNumberSchema(NUMBER_RULES.weightT).nullable(),
  volumeM3: createNumberSchema(NUMBER_RULES.volumeM3).nullable(),
});

export type Offer = z.infer<typeof offerSchema>;

interface OfferTerms {
  amount: DecimalSource;
  unit: OfferUnit;
  includesTolls: boolean;
}

interface OfferTrip {
  floorValue: DecimalSource;
  tolls: DecimalSource;
  distanceKm: DecimalSource;
  weightT?: DecimalSource | null;
  volumeM3?: DecimalSource | null;
}

/** Returns how many of `unit` the trip has, or null when that is unknown or 0. */
export function findOfferQuantity(unit: OfferUnit, trip: OfferTrip): Decimal | null {
  const quantities = {
    total: 1,
    perTonne: trip.weightT,
    perKm: trip.distanceKm,
    perM3: trip.volumeM3,
  };
  return toPositiveDecimal(quantities[unit]);
}

/** An offer is lawful when its total, less any included toll, reaches the floor in centavos. */
export function evaluateOffer(offer: OfferTerms, trip: OfferTrip) {
  const quantity = findOfferQuantity(offer.unit, trip);
  if (!quantity) {
    throw new RangeError(`unit "${offer.unit}" needs a trip quantity greater than 0`);
  }
  const floorValue = roundMoney(trip.floorValue);
  const includedTolls = toDecimal(offer.includesTolls ? trip.tolls : 0);
  const totalValue = quantity.times(offer.amount);
  const freightValue = totalValue.minus(includedTolls);
  return {
    meetsFloor: freightValue.gte(floorValue),
    /** Negative when the offer is under the floor. */
    floorDifference: freightValue.minus(floorValue),
    /** The least lawful amount, in the offer's unit. */
    minimumAmount: roundMoneyUp(floorValue.plus(includedTolls).div(quantity)),
    totalValue,
    includedTolls,
    freightValue,
  };
}

/** The least rate per km that meets the floor. Rounding half up could give one that does not. */
export function calculateMinimumPerKm(floorValue: DecimalSource, distanceKm: DecimalSource) {
  const terms = { amount: 0, unit: 'perKm', includesTolls: false } as const;
  return evaluateOffer(terms, { floorValue, distanceKm, tolls: 0 }).minimumAmount;
}
