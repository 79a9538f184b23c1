import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { GeneratedFile } from '../../src/services/types';
import type { FakeRoutingMode } from '../services/fakeRouting';

export const HAS_BACKEND: boolean = import.meta.env.HAS_BACKEND;

export const FAULT_LABELS = {
  storageRead: 'Storage reads fail',
  storageWrite: 'Storage writes fail',
  storageStall: 'Storage reads never finish',
  snapshot: 'Map snapshot fails',
  pdf: 'PDF generation fails',
  sharing: 'Sharing fails',
  files: 'File access fails',
};

export type Fault = keyof typeof FAULT_LABELS;

export interface Controls {
  faults: Fault[];
  isOffline: boolean;
  usesBackend: boolean;
  routingMode: FakeRoutingMode;
  /** An ISO timestamp from which the clock runs at page load; null is the real time. */
  startTime: string | null;
}

/** The panel's settings. They survive a reload, so that a failing start-up can be tried. */
export const controlsStore = createStore<Controls>()(
  persist(
    (): Controls => ({
      faults: [],
      isOffline: false,
      usesBackend: true,
      routingMode: 'normal',
      startTime: null,
    }),
    { name: 'previewControls', storage: createJSONStorage(() => sessionStorage) },
  ),
);

/** What the app last handed to the sharing service. */
export const sharedStore = createStore<{ file: GeneratedFile | null; text: string | null }>(() => ({
  file: null,
  text: null,
}));

export function hasFault(fault: Fault): boolean {
  return controlsStore.getState().faults.includes(fault);
}

/** Wraps an async function so that it rejects while `fault` is switched on. */
export function withFault<Args extends unknown[], Result>(
  fault: Fault,
  operation: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args): Promise<Result> => {
    if (hasFault(fault)) {
      throw new Error(`Injected fault: ${fault}`);
    }
    return operation(...args);
  };
}
