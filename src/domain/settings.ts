import { z } from 'zod';
import { MODALITIES, type Modality } from './freightTable';
import { createNumberSchema, NUMBER_RULES } from './numberRules';
import { recordFields, type RecordIdentity } from './record';
import { placeSchema } from './routingApi';

export const LANGUAGES = ['pt-BR', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The defaults of new calculations. */
export const settingsSchema = z.object({
  ...recordFields,
  consumptionKmL: createNumberSchema(NUMBER_RULES.consumptionKmL),
  dieselPrice: createNumberSchema(NUMBER_RULES.dieselPrice),
  otherPerKm: createNumberSchema(NUMBER_RULES.otherPerKm),
  adValoremPct: createNumberSchema(NUMBER_RULES.adValoremPct),
  marginPct: createNumberSchema(NUMBER_RULES.marginPct),
  defaultVehicleId: z.string().nullable(),
  favouriteModalities: z.array(z.enum(MODALITIES)),
});

export type Settings = Omit<z.infer<typeof settingsSchema>, keyof RecordIdentity>;

export const DEFAULT_SETTINGS: Settings = {
  consumptionKmL: '2.5',
  // ANP's national mean for S10 in the week to 2026-10-10.
  dieselPrice: '7.36',
  otherPerKm: '0',
  adValoremPct: '0',
  marginPct: '20',
  defaultVehicleId: null,
  favouriteModalities: [],
};

/** Kept apart from the settings, so that using a new phone does not outdate a backup's costs. */
export const preferencesSchema = z.object({
  ...recordFields,
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  /** Most recently used first. */
  recentPlaces: z.array(placeSchema),
});

export function sortModalities(favourites: readonly Modality[]): Modality[] {
  return [
    ...MODALITIES.filter(modality => favourites.includes(modality)),
    ...MODALITIES.filter(modality => !favourites.includes(modality)),
  ];
}
