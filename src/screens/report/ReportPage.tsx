import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog } from '../../actions/catalog';
import { loadReport, type ReportSelection } from '../../actions/report';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCatalog, useParameter } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { SqlExecutor } from '../../services/sql';
import type { Parameter } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RouteProps } from '../routes';
import { CreateButton } from '../shared/CreateButton';
import { ReportActions } from './ReportActions';
import { ReportOptions } from './ReportOptions';
import { ReportPreview } from './ReportPreview';

const DEFAULT_PARAMETER_COUNT = 3;

/** Free text is as private as notes, so a text parameter is selected only on request. */
function createInitialSelection(
  catalog: Catalog,
  requestedParameter: Parameter | undefined,
): ReportSelection {
  const parameters = requestedParameter
    ? [requestedParameter]
    : catalog.activeParameters
        .filter(({ type }) => type !== 'text')
        .slice(0, DEFAULT_PARAMETER_COUNT);
  return {
    parameterIds: parameters.map(({ id }) => id),
    rangeDays: 30,
    startDate: null,
    endDate: null,
    includesNotes: false,
  };
}

export function ReportPage({ route }: RouteProps<'Report'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const linkedId = route.params?.parameterId;
  const linkedParameter = useParameter(linkedId);
  const [selection, setSelection] = useState(() =>
    createInitialSelection(catalog, linkedParameter),
  );
  const query = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => loadReport(db, catalog, selection, 'preview'),
      [catalog, selection],
    ),
  );

  if (linkedId !== undefined && !linkedParameter) {
    return <NotFoundPage />;
  }
  if (catalog.parameters.length === 0) {
    return (
      <StackScreen title={t('screens.Report')}>
        <EmptyState
          icon="document"
          title={t('report.noParameters.title')}
          message={t('report.noParameters.message')}
        >
          <CreateButton />
        </EmptyState>
      </StackScreen>
    );
  }
  const footer = query.data?.entryCount ? <ReportActions selection={selection} /> : null;
  return (
    <StackScreen title={t('screens.Report')} footer={footer}>
      <ReportOptions
        selection={selection}
        range={query.data?.range}
        onChange={changes => setSelection({ ...selection, ...changes })}
      />
      <Section title={t('report.preview')}>
        <QueryView query={query}>{report => <ReportPreview report={report} />}</QueryView>
      </Section>
    </StackScreen>
  );
}
