import { useCallback } from 'react';
import { loadSuggestedConfig } from '../../actions/comparison';
import { useCatalog } from '../../context/catalog';
import { useFlag } from '../../context/useFlag';
import { type LiveQuery, useLiveQuery } from '../../context/useLiveQuery';
import { type ChartConfig, listChartParameters } from '../../domain/chartConfig';

export interface ChartState {
  config: ChartConfig;
  /** The preset that was last opened or saved; saving again offers to update it. */
  presetId: string | null;
}

/** The remembered chart, or a suggested one when there is none or its parameters are deleted. */
export function useChartState(): [LiveQuery<ChartState>, (state: ChartState) => void] {
  const { parameters, today } = useCatalog();
  const [storedState, saveState] = useFlag<ChartState>('chartState');
  const isStale =
    storedState &&
    storedState.config.parameterIds.length > 0 &&
    listChartParameters(storedState.config, parameters).length === 0;
  const needsSuggestion = storedState === null || isStale;
  const suggestion = useLiveQuery(
    useCallback(
      async db =>
        needsSuggestion
          ? { config: await loadSuggestedConfig(db, parameters, today), presetId: null }
          : undefined,
      [needsSuggestion, parameters, today],
    ),
  );
  return [needsSuggestion ? suggestion : { ...suggestion, data: storedState }, saveState];
}
