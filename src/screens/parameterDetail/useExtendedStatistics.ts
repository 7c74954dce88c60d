import { useCallback, useMemo } from 'react';
import {
  type ExtendedStatistics,
  loadExtendedStatistics,
  type ParameterDetail,
} from '../../actions/parameterDetail';
import { useCatalog } from '../../context/catalog';
import { type LiveQuery, useLiveQuery } from '../../context/useLiveQuery';
import { ALL_DAYS, isSameRange } from '../../domain/periods';
import type { SqlExecutor } from '../../services/sql';
import type { DayRange, Parameter } from '../../types';

/** Loads `range` while the chart renders, and has no data until `visibleDetail` shows that range. */
export function useExtendedStatistics(
  parameter: Parameter,
  range: DayRange,
  visibleDetail: ParameterDetail | undefined,
): LiveQuery<ExtendedStatistics> {
  const { today } = useCatalog();
  const { data, hasFailed, retry } = useLiveQuery(
    useCallback(
      async (db: SqlExecutor) => ({
        range,
        statistics: await loadExtendedStatistics(db, parameter, range, today),
      }),
      [parameter, range, today],
    ),
  );
  const visibleRange = visibleDetail?.period === 'all' ? ALL_DAYS : visibleDetail?.range;
  const statistics =
    data && visibleRange && isSameRange(data.range, visibleRange) ? data.statistics : undefined;
  return useMemo(() => ({ data: statistics, hasFailed, retry }), [hasFailed, retry, statistics]);
}
