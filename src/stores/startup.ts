import { createStore } from 'zustand';
import type { StorageService } from '../services/types';
import { openStores, type Stores } from './createStores';

interface StartupState {
  status: 'loading' | 'failed' | 'ready';
  retry(): void;
}

export type StartupStore = ReturnType<typeof startOpeningStores>;

/** Starts reading at once, so that the read overlaps the first render. */
export function startOpeningStores(stores: Stores, storage: StorageService) {
  const store = createStore<StartupState>(() => ({ status: 'loading', retry: attemptOpening }));

  function attemptOpening() {
    store.setState({ status: 'loading' });
    openStores(stores, storage).then(
      () => store.setState({ status: 'ready' }),
      () => store.setState({ status: 'failed' }),
    );
  }

  attemptOpening();
  return store;
}
