import { createContext, use } from 'react';

import type { ServiceContext } from '../../services/service-context';

export const ServicesContext = createContext<ServiceContext | null>(null);

/** Returns the first parameter of every service. */
export function useServices(): ServiceContext {
  const context = use(ServicesContext);
  if (context === null) throw new Error('useServices requires a ServicesContext ancestor');
  return context;
}
