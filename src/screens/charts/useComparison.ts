import { useCallback, useMemo } from 'react';
import { type Comparison, loadComparison } from '../../actions/comparison';
import { buildChartSpec } from '../../components/charts/builders/chartSpec';
import type { ChartSpec } from '../../components/charts/geometry/types';
import { useChartContext } from '../../components/charts/useChartContext';
import { useCatalog } from '../../context/catalog';
import { type LiveQuery, useLiveQuery } from '../../context/useLiveQuery';
import type { ChartConfig } from '../../domain/chartConfig';

export function useComparison(config: ChartConfig): LiveQuery<Comparison> {
  const { parameters, today } = useCatalog();
  return useLiveQuery(
    useCallback(db => loadComparison(db, config, parameters, today), [config, parameters, today]),
  );
}

/** Returns `null` for a pie chart, which has no axes. */
export function useComparisonSpec({
  config,
  range,
  bucket,
  datasets,
}: Comparison): ChartSpec | null {
  const context = useChartContext();
  const { chartType, hourlyMetric } = config;
  return useMemo(
    () =>
      chartType === 'pie'
        ? null
        : buildChartSpec(datasets, { chartType, range, bucket, hourlyMetric }, context),
    [bucket, chartType, context, datasets, hourlyMetric, range],
  );
}
