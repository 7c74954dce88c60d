import type { DashboardCard, Parameter } from '../types';

/** The card that a new parameter gets. */
export function getDefaultCard({
  type,
  aggregation,
}: Pick<Parameter, 'type' | 'aggregation'>): Pick<DashboardCard, 'kind' | 'period'> {
  if (type !== 'number' && type !== 'rating') {
    return { kind: 'latest', period: type === 'boolean' ? 'day' : 'week' };
  }
  return aggregation === 'sum' || aggregation === 'count'
    ? { kind: 'aggregate', period: 'day' }
    : { kind: 'miniChart', period: 'week' };
}
