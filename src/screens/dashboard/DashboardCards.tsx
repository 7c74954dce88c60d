import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadDashboard } from '../../actions/dashboard';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure, LoadingSkeleton } from '../../components/QueryView';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import { getDefaultCard } from '../../domain/dashboardCards';
import type { SqlExecutor } from '../../services/sql';
import { SPACE } from '../../theme';
import { CardGrid } from './CardGrid';
import { CardEditor } from './edit/CardEditor';
import { CardSheet, type EditedCard } from './edit/CardSheet';

const PAGE_SIZE = 24;

export function DashboardCards({ isEditing }: { isEditing: boolean }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [pagedCardCount, setPagedCardCount] = useState(PAGE_SIZE);
  const [editedCard, setEditedCard] = useState<EditedCard | null>(null);
  const maxCardCount = isEditing ? Infinity : pagedCardCount;
  const {
    data: content,
    hasFailed,
    retry,
  } = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => loadDashboard(db, catalog, maxCardCount),
      [catalog, maxCardCount],
    ),
  );

  if (hasFailed || !content) {
    return (
      <View style={styles.placeholder}>
        {hasFailed ? <LoadFailure onRetry={retry} /> : <LoadingSkeleton />}
      </View>
    );
  }
  const { cards } = content;

  /** Proposes the first parameter that has no card. */
  function openNewCard(): void {
    const { activeParameters } = catalog;
    const parameter =
      activeParameters.find(({ id }) => cards.every(card => card.parameter.id !== id)) ??
      activeParameters[0];
    if (parameter) {
      setEditedCard({ parameter, ...getDefaultCard(parameter) });
    }
  }

  const emptyState = (
    <EmptyState
      icon="dashboard"
      title={t('dashboard.noCards.title')}
      message={t('dashboard.noCards.message')}
    >
      <Button icon="plus" label={t('dashboard.edit.add')} onPress={openNewCard} />
    </EmptyState>
  );
  return (
    <>
      {isEditing ? (
        <CardEditor cards={cards} onAdd={openNewCard} onEdit={setEditedCard} />
      ) : (
        <CardGrid
          content={content}
          emptyState={emptyState}
          onLoadMore={() => setPagedCardCount(cards.length + PAGE_SIZE)}
        />
      )}
      {editedCard && (
        <SheetPortal>
          <CardSheet card={editedCard} onClose={() => setEditedCard(null)} />
        </SheetPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, paddingHorizontal: SPACE.lg } });
