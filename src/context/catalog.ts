import { createContext } from 'react';
import type { Catalog } from '../actions/catalog';
import type { Parameter, Settings } from '../types';
import { useRequiredContext } from './useRequiredContext';

export const CatalogContext = createContext<Catalog | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useCatalog(): Catalog {
  return useRequiredContext(CatalogContext);
}

/** With the purchase and backup state, whose frequent changes must not render every screen. */
export function useAllSettings(): Settings {
  return useRequiredContext(SettingsContext);
}

/** `undefined` for an unknown or deleted id. */
export function useParameter(parameterId: string | undefined): Parameter | undefined {
  return useCatalog().parameters.find(parameter => parameter.id === parameterId);
}
