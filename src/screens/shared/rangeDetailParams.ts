import { formatIsoDate } from '../../domain/time';
import type { DayRange } from '../../types';
import type { RootRoutes } from '../routes';

/** The route params that open Parameter Detail on exactly `range`. */
export function createRangeDetailParams(
  parameterId: string,
  range: DayRange,
): RootRoutes['ParameterDetail'] {
  return {
    parameterId,
    period: 'custom',
    date: formatIsoDate(range.startDay),
    endDate: formatIsoDate(range.endDay),
  };
}
