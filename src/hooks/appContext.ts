import { createContext, useContext } from 'react';
import type { Services } from '../services/types';
import type { Stores } from '../stores/createStores';
import type { FeedbackStore } from '../stores/feedback';

interface AppDependencies {
  services: Services;
  stores: Stores;
  feedbackStore: FeedbackStore;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no value: render this component inside AppRoot');
  }
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useFeedbackStore(): FeedbackStore {
  return useAppDependencies().feedbackStore;
}
