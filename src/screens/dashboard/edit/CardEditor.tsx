import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoredCardContent } from '../../../actions/dashboard';
import { reorderCards } from '../../../actions/dashboardCards';
import { Button } from '../../../components/controls/Button';
import { ReorderGrid } from '../../../components/reorder/ReorderGrid';
import { SPACE } from '../../../theme';
import { CARD_GAP, useColumnCount } from '../cardLayout';
import { EDITABLE_CARD_HEIGHT, EditableCard } from './EditableCard';

interface CardEditorProps {
  cards: readonly StoredCardContent[];
  onAdd(): void;
  onEdit(card: StoredCardContent): void;
}

/** The Dashboard in edit mode. */
export function CardEditor({ cards, onAdd, onEdit }: CardEditorProps) {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('dashboard.edit.add')}
        style={styles.addButton}
        onPress={onAdd}
      />
      <ReorderGrid
        items={cards}
        columnCount={columnCount}
        cellHeight={EDITABLE_CARD_HEIGHT}
        gap={CARD_GAP}
        getName={card => card.parameter.name}
        renderItem={card => <EditableCard card={card} onEdit={onEdit} />}
        onReorder={reorderCards}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
