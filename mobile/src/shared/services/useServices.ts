import { createContext, use } from 'react';

import type { AppServices } from './AppServices';
import type { Billing } from './Billing';
import type { SyncEngine } from '../offline/sync/createSyncEngine';

/** The entry point's services, and those that the app builds from them at start. */
export interface RuntimeServices extends AppServices {
  syncEngine: SyncEngine;
  billing: Billing;
}

export const ServicesContext = createContext<RuntimeServices | null>(null);

export function useServices(): RuntimeServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}
