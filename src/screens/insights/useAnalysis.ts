import { useCallback, useMemo } from 'react';
import { loadInsightData } from '../../actions/insightData';
import { useCatalog } from '../../context/catalog';
import { useFlag } from '../../context/useFlag';
import { useLiveQuery } from '../../context/useLiveQuery';
import { analyzeOutcome } from '../../domain/insights/analysis';
import { canBeFactor, listVariables, listZeroFilledIds } from '../../domain/insights/variables';
import type { SqlExecutor } from '../../services/sql';
import type { Parameter } from '../../types';

/** The query does not depend on an active `outcome`, so choosing another one reads nothing. */
export function useAnalysis(outcome: Parameter) {
  const { parameters, today } = useCatalog();
  const [overrides, saveOverrides] = useFlag<Record<string, boolean>>('insights.zeroFilled');
  const archivedOutcomeId = outcome.archived ? outcome.id : null;
  const query = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => {
        const isNeeded = (parameter: Parameter) =>
          canBeFactor(parameter) || parameter.id === archivedOutcomeId;
        return loadInsightData(db, parameters.filter(isNeeded), today);
      },
      [archivedOutcomeId, parameters, today],
    ),
  );

  const data = useMemo(() => {
    if (query.data === undefined || overrides === undefined) {
      return undefined;
    }
    const { histories, range } = query.data;
    const zeroFilledIds = listZeroFilledIds(histories, overrides ?? {});
    const variables = listVariables(histories, zeroFilledIds);
    const outcomeVariable = variables.find(({ parameter }) => parameter.id === outcome.id);
    const factors = variables.filter(variable => variable !== outcomeVariable);
    return (
      outcomeVariable && {
        range,
        zeroFilledIds,
        analysis: analyzeOutcome(outcomeVariable, factors),
      }
    );
  }, [outcome.id, overrides, query.data]);

  return {
    query: { ...query, data },
    setZeroFilled: (parameterId: string, isZeroFilled: boolean) =>
      saveOverrides({ ...overrides, [parameterId]: isZeroFilled }),
  };
}
