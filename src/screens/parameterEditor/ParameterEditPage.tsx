import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { loadParameterUsage } from '../../actions/parameters';
import { LoadFailure, LoadingSkeleton } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { useParameter } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { SqlExecutor } from '../../services/sql';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RouteProps } from '../routes';
import { StoredParameterForm } from './StoredParameterForm';

export function ParameterEditPage({ route }: RouteProps<'ParameterEdit'>) {
  const { t } = useTranslation();
  const { parameterId } = route.params;
  const parameter = useParameter(parameterId);
  const usage = useLiveQuery(
    useCallback((db: SqlExecutor) => loadParameterUsage(db, parameterId), [parameterId]),
  );

  if (!parameter) {
    return <NotFoundPage />;
  }
  if (!usage.data) {
    return (
      <StackScreen title={t('screens.ParameterEdit')} dotColor={parameter.color}>
        {usage.hasFailed ? <LoadFailure onRetry={usage.retry} /> : <LoadingSkeleton />}
      </StackScreen>
    );
  }
  return <StoredParameterForm key={parameterId} parameter={parameter} usage={usage.data} />;
}
