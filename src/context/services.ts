import { createContext, useMemo } from 'react';
import type { ActionContext } from '../actions/actionContext';
import type { Store } from '../db/store';
import type { Services } from '../services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const StoreContext = createContext<Store | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useActionContext(): ActionContext {
  const services = useServices();
  const store = useRequiredContext(StoreContext);
  return useMemo(() => ({ store, services }), [store, services]);
}
