import { createContext, use } from 'react';

import type { AppServices } from '../services/appServices';
import type { Stores } from '../stores/createStores';

interface AppContextValue {
  readonly stores: Stores;
  readonly services: AppServices;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider; render the screen inside App');
  return value;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useServices(): AppServices {
  return useAppContext().services;
}
