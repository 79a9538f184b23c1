import { z } from 'zod';
import { createNumberSchema, NUMBER_RULES } from './numberRules';
import { axlesSchema, recordFields } from './record';

export const MAX_VEHICLE_NAME_LENGTH = 40;

/** The default vehicle is the one that `Settings.defaultVehicleId` names. */
export const vehicleSchema = z.object({
  ...recordFields,
  name: z.string().min(1).max(MAX_VEHICLE_NAME_LENGTH),
  plate: z.string().nullable(),
  axles: axlesSchema,
  consumptionKmL: createNumberSchema(NUMBER_RULES.consumptionKmL),
  refrigerated: z.boolean(),
  refrigerationCostPerHour: createNumberSchema(NUMBER_RULES.refrigerationPerHour),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
