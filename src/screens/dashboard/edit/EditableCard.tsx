import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoredCardContent } from '../../../actions/dashboard';
import { deleteCard } from '../../../actions/dashboardCards';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/controls/Button';
import { DragHandle, DragSurface } from '../../../components/reorder/DragSurface';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { useShowToast } from '../../../context/toast';
import { useRunAction } from '../../../context/useRunAction';
import { RADIUS, SPACE } from '../../../theme';
import { CardName, CardValue } from '../CardHeading';
import { formatCardFigure } from '../cardText';

export const EDITABLE_CARD_HEIGHT = 136;

interface EditableCardProps {
  card: StoredCardContent;
  onEdit(card: StoredCardContent): void;
}

/** A card in edit mode, as an item of a `ReorderGrid`. */
export const EditableCard = memo(function DraggableCard({ card, onEdit }: EditableCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { name, color } = card.parameter;
  const { value, caption } = formatCardFigure(card, { t, formatter, today });

  function removeCard(): void {
    runAction(async context => {
      const undo = await deleteCard(context, card.id);
      showToast({ message: t('dashboard.edit.removed', { name }), undo });
    });
  }

  return (
    <Card glowColor={color} style={styles.card}>
      <DragSurface
        label={t('dashboard.edit.configure', { name, caption })}
        style={styles.body}
        onPress={() => onEdit(card)}
      >
        <CardName parameter={card.parameter} numberOfLines={2} />
        <CardValue value={value} numberOfLines={1} />
        <AppText variant="caption" tone="quiet" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText variant="captionBold" tone="action" numberOfLines={1} style={styles.kind}>
          {t(`dashboard.edit.kinds.${card.kind}`)}
        </AppText>
      </DragSurface>
      <View style={styles.controls}>
        <IconButton
          icon="close"
          isPlain
          label={t('dashboard.edit.remove', { name })}
          onPress={removeCard}
        />
        <DragHandle name={name} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  body: { flex: 1, padding: SPACE.md, borderRadius: RADIUS.card },
  kind: { marginTop: 'auto', marginRight: SPACE.xxl },
  controls: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
