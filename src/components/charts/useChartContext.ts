import { useMemo } from 'react';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import type { ChartContext } from './builders/chartContext';

export function useChartContext(): ChartContext {
  const formatter = useFormatter();
  const { today, settings } = useCatalog();
  const { weekStart, dayStartHour } = settings;
  return useMemo(
    () => ({ formatter, today, weekStart, dayStartHour }),
    [formatter, today, weekStart, dayStartHour],
  );
}
