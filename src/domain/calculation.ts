/** A saved calculation. It holds its result and copies of its route and vehicle. */
import { z } from 'zod';
import { CARGO_TYPES, MODALITIES } from './freightTable';
import { createNumberSchema, decimalSchema, NUMBER_RULES } from './numberRules';
import { offerSchema } from './offer';
import { quoteSchema } from './quote';
import { axlesSchema, recordFields, type WithPolyline } from './record';
import { type RouteSummary, routeSummarySchema } from './route';
import { vehicleSchema } from './vehicle';

export const MAX_TITLE_LENGTH = 80;

const costsSchema = z.object({
  consumptionKmL: createNumberSchema(NUMBER_RULES.consumptionKmL),
  dieselPrice: createNumberSchema(NUMBER_RULES.dieselPrice),
  tolls: createNumberSchema(NUMBER_RULES.tolls),
  cargoValue: createNumberSchema(NUMBER_RULES.cargoValue),
  adValoremPct: createNumberSchema(NUMBER_RULES.adValoremPct),
  refrigerationHours: createNumberSchema(NUMBER_RULES.refrigerationHours),
  refrigerationPerHour: createNumberSchema(NUMBER_RULES.refrigerationPerHour),
  otherPerKm: createNumberSchema(NUMBER_RULES.otherPerKm),
  marginPct: createNumberSchema(NUMBER_RULES.marginPct),
  deadheadKm: createNumberSchema(NUMBER_RULES.deadheadKm),
});

const quickResultSchema = z.object({
  floorValue: decimalSchema,
  finalValue: decimalSchema,
  perKm: decimalSchema,
});

const fullResultSchema = quickResultSchema.extend({
  fuelCost: decimalSchema,
  insuranceCost: decimalSchema,
  refrigerationCost: decimalSchema,
  otherCost: decimalSchema,
  deadheadCost: decimalSchema,
  totalCost: decimalSchema,
  priceWithMargin: decimalSchema,
  freightValue: decimalSchema,
  profit: decimalSchema,
  perTonne: decimalSchema.nullable(),
  perM3: decimalSchema.nullable(),
});

const commonFields = {
  ...recordFields,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  /** While false, an edit suggests the title again. */
  hasCustomTitle: z.boolean(),
  freightDate: z.iso.date(),
  modality: z.enum(MODALITIES),
  cargoType: z.enum(CARGO_TYPES),
  axles: axlesSchema,
  distanceKm: createNumberSchema(NUMBER_RULES.distanceKm),
  emptyReturn: z.boolean(),
  tableVersion: z.string().min(1),
  coefficients: z.object({
    displacementCoef: z.number().positive(),
    loadUnloadCoef: z.number().positive(),
    emptyReturnFactor: z.number().positive(),
  }),
  offer: offerSchema.nullable(),
  quote: quoteSchema.nullable(),
};

const quickCalculationSchema = z.object({
  ...commonFields,
  kind: z.literal('quick'),
  result: quickResultSchema,
});

const fullCalculationSchema = z.object({
  ...commonFields,
  kind: z.literal('full'),
  route: routeSummarySchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  costs: costsSchema,
  /** Whether `costs.tolls` is the route's estimate, as opposed to a typed value. */
  isTollEstimated: z.boolean(),
  /** "0" when not given. */
  weightT: createNumberSchema(NUMBER_RULES.weightT),
  volumeM3: createNumberSchema(NUMBER_RULES.volumeM3),
  result: fullResultSchema,
});

export const calculationSummarySchema = z.discriminatedUnion('kind', [
  quickCalculationSchema,
  fullCalculationSchema,
]);

export type Costs = z.infer<typeof costsSchema>;
export type CalculationSummary = z.infer<typeof calculationSummarySchema>;
export type CalculationKind = CalculationSummary['kind'];
export type QuickCalculation = WithPolyline<z.infer<typeof quickCalculationSchema>>;
export type FullCalculation = WithPolyline<z.infer<typeof fullCalculationSchema>>;
export type Calculation = QuickCalculation | FullCalculation;

export function getRoute(calculation: CalculationSummary): RouteSummary | null {
  return calculation.kind === 'full' ? calculation.route : null;
}
