import { useCallback } from 'react';
import { LoadFailure } from '../../components/QueryView';
import { Sheet } from '../../components/sheets/Sheet';
import { useParameter } from '../../context/catalog';
import { useGoBack } from '../../context/useGoBack';
import { useLiveQuery } from '../../context/useLiveQuery';
import { findEntry } from '../../db/entries';
import type { SqlExecutor } from '../../services/sql';
import type { Parameter } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RouteProps } from '../routes';
import { EditEntrySheet } from './EditEntrySheet';
import { NewEntrySheet } from './NewEntrySheet';

function StoredEntryLoader({ parameter, entryId }: { parameter: Parameter; entryId: string }) {
  const goBack = useGoBack();
  const query = useLiveQuery(useCallback((db: SqlExecutor) => findEntry(db, entryId), [entryId]));
  const entry = query.data;
  if (entry === undefined) {
    return (
      query.hasFailed && (
        <Sheet title={parameter.name} onClose={goBack}>
          <LoadFailure onRetry={query.retry} />
        </Sheet>
      )
    );
  }
  return entry?.parameterId === parameter.id ? (
    <EditEntrySheet parameter={parameter} entry={entry} />
  ) : (
    <NotFoundPage />
  );
}

export function EntrySheet({ route }: RouteProps<'Entry'>) {
  const { parameterId, entryId, date } = route.params;
  const parameter = useParameter(parameterId);
  if (!parameter) {
    return <NotFoundPage />;
  }
  return entryId ? (
    <StoredEntryLoader parameter={parameter} entryId={entryId} />
  ) : (
    <NewEntrySheet parameter={parameter} date={date} />
  );
}
