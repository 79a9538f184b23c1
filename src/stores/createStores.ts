import { calculationSummarySchema } from '../domain/calculation';
import { issuerSchema, quoteSequenceSchema } from '../domain/quote';
import { routeSummarySchema } from '../domain/route';
import { DEFAULT_SETTINGS, preferencesSchema, settingsSchema } from '../domain/settings';
import { vehicleSchema } from '../domain/vehicle';
import type { Services, StorageService } from '../services/types';
import { createCollection } from './collection';
import { createSingleton } from './singleton';

export const LATEST_CALCULATION_COUNT = 5;

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Pick<Services, 'storage' | 'clock'>) {
  const emptyIssuer = { name: '', taxId: '', rntrc: '', phone: '' };
  const defaultPreferences = { language: null, recentPlaces: [] };
  return {
    calculations: createCollection('calculation', calculationSummarySchema, services),
    routes: createCollection('route', routeSummarySchema, services),
    vehicles: createCollection('vehicle', vehicleSchema, services),
    settings: createSingleton('settings', settingsSchema, DEFAULT_SETTINGS, services),
    preferences: createSingleton('preferences', preferencesSchema, defaultPreferences, services),
    issuer: createSingleton('issuer', issuerSchema, emptyIssuer, services),
    quoteSequence: createSingleton(
      'quoteSequence',
      quoteSequenceSchema,
      { lastNumber: 0 },
      services,
    ),
  };
}

/** Reads what start-up needs. Older calculations and all routes load when a list asks. */
export async function openStores(stores: Stores, storage: StorageService): Promise<void> {
  const allKeys = await storage.getAllKeys();
  Object.values(stores).forEach(collection => collection.reset(allKeys));
  const startupCollections = [
    stores.vehicles,
    stores.settings,
    stores.preferences,
    stores.issuer,
    stores.quoteSequence,
  ];
  await Promise.all([
    stores.calculations.load(LATEST_CALCULATION_COUNT),
    ...startupCollections.map(collection => collection.load()),
  ]);
}
