import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listWidgetSources } from '../../actions/widgets/publishSnapshot';
import type { WidgetDraft } from '../../actions/widgets/widgetConfigs';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useServices } from '../../context/services';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { SqlExecutor } from '../../services/sql';
import type { WidgetHost } from '../../services/widgets';
import { NotFoundPage } from '../notFound/NotFoundPage';
import { CreateButton } from '../shared/CreateButton';
import { LockedPage } from '../shared/LockedPage';
import { PlacementSteps } from './PlacementSteps';
import { SetupList } from './SetupList';
import { createWidgetDraft, WidgetEditorSheet } from './WidgetEditorSheet';

/** `onCreate` is absent while there is no parameter for a widget to show. */
function NoSetups({ onCreate }: { onCreate?(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="widget"
      title={t('widgets.empty.title')}
      message={t(onCreate ? 'widgets.empty.message' : 'widgets.noParameters.message')}
    >
      <CreateButton action={onCreate && { label: t('widgets.create'), onPress: onCreate }} />
    </EmptyState>
  );
}

function SetupsPage({ platform }: Pick<WidgetHost, 'platform'>) {
  const { t } = useTranslation();
  const { activeParameters, today } = useCatalog();
  const [editedDraft, setEditedDraft] = useState<WidgetDraft | null>(null);
  const query = useLiveQuery(
    useCallback((db: SqlExecutor) => listWidgetSources(db, today), [today]),
  );
  const usedParameterIds = new Set(query.data?.map(source => source.parameter.id));
  const suggestedParameter =
    activeParameters.find(({ id }) => !usedParameterIds.has(id)) ?? activeParameters[0];
  const createSetup =
    suggestedParameter && (() => setEditedDraft(createWidgetDraft(suggestedParameter)));
  const createButton = createSetup && usedParameterIds.size > 0 && (
    <IconButton icon="plus" label={t('widgets.create')} onPress={createSetup} />
  );

  return (
    <StackScreen title={t('screens.Widgets')} actions={createButton}>
      <QueryView query={query}>
        {sources =>
          sources.length === 0 ? (
            <NoSetups onCreate={createSetup} />
          ) : (
            <>
              <SetupList sources={sources} onEdit={setEditedDraft} />
              <PlacementSteps platform={platform} />
            </>
          )
        }
      </QueryView>
      {editedDraft && (
        <SheetPortal>
          <WidgetEditorSheet initialDraft={editedDraft} onClose={() => setEditedDraft(null)} />
        </SheetPortal>
      )}
    </StackScreen>
  );
}

export function WidgetsPage() {
  const { widgets } = useServices();
  const { isPro } = useCatalog();
  if (!widgets) {
    return <NotFoundPage />;
  }
  return isPro ? <SetupsPage platform={widgets.platform} /> : <LockedPage feature="widgets" />;
}
