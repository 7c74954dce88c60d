import { createContext } from 'react';
import type { Catalog } from '../actions/catalog';
import type { Parameter } from '../types';
import { useRequiredContext } from './useRequiredContext';

export const CatalogContext = createContext<Catalog | null>(null);

export function useCatalog(): Catalog {
  return useRequiredContext(CatalogContext);
}

/** `undefined` for an unknown or deleted id. */
export function useParameter(parameterId: string | undefined): Parameter | undefined {
  return useCatalog().parameters.find(parameter => parameter.id === parameterId);
}
