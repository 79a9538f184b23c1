/** What browser tests, screenshots and benchmarks use in place of the control panel. */
import { createStores, openStores } from '../../src/stores/createStores';
import type { SeedData } from '../sampleData';
import { previewServices } from '../services/previewServices';
import { type Controls, controlsStore, sharedStore } from './controls';

/** Writes records to storage. The app sees them after a reload. */
export async function seedRecords(data: SeedData): Promise<void> {
  const stores = createStores(previewServices);
  await openStores(stores, previewServices.storage);
  await Promise.all([stores.calculations.load(), stores.routes.load()]);
  await stores.calculations.restore(data.calculations ?? []);
  await stores.routes.restore(data.routes ?? []);
  await stores.vehicles.restore(data.vehicles ?? []);
  if (data.settings) {
    await stores.settings.update(data.settings);
  }
  if (data.issuer) {
    await stores.issuer.update(data.issuer);
  }
}

const previewApi = {
  seedRecords,
  storage: previewServices.storage,
  setControls: (controls: Partial<Controls>) => controlsStore.setState(controls),
  getShared: sharedStore.getState,
};

declare global {
  interface Window {
    preview: typeof previewApi;
  }
}

export function exposePreviewApi(): void {
  window.preview = previewApi;
}
