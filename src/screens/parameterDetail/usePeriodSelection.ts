import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCatalog } from '../../context/catalog';
import {
  createAdjacentPeriodParams,
  createCustomRangeParams,
  createPeriodParams,
  parsePeriodParams,
  type PeriodParams,
  type SelectablePeriod,
} from '../../domain/periodSelection';
import type { DayNumber, DayRange } from '../../types';
import type { RootRoutes } from '../routes';

/** The selected period lives in the route params, so that addresses and a reload restore it. */
export function usePeriodSelection(
  { period, date, endDate }: PeriodParams,
  defaultPeriod: SelectablePeriod,
) {
  const navigation = useNavigation<NavigationProp<RootRoutes, 'ParameterDetail'>>();
  const { today, settings } = useCatalog();
  const { weekStart } = settings;
  const selection = useMemo(
    () => parsePeriodParams({ period, date, endDate }, defaultPeriod, today, weekStart),
    [period, date, endDate, defaultPeriod, today, weekStart],
  );
  return {
    selection,
    selectPeriod: (newPeriod: SelectablePeriod, day: DayNumber = selection.anchorDay) =>
      navigation.setParams(createPeriodParams(newPeriod, day, today)),
    selectRange: (range: DayRange) => navigation.setParams(createCustomRangeParams(range)),
    stepPeriod: (direction: -1 | 1) =>
      navigation.setParams(createAdjacentPeriodParams(selection, direction, today, weekStart)),
  };
}

export type PeriodControls = ReturnType<typeof usePeriodSelection>;
