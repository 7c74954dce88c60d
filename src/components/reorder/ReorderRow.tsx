import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ColorDot } from '../ColorDot';
import { DragHandle, DragSurface } from './DragSurface';

export const REORDER_ROW_HEIGHT = 60;

interface ReorderRowProps {
  name: string;
  caption: string;
  color: string;
  onEdit(): void;
}

/** An item of a one-column `ReorderGrid`. */
export function ReorderRow({ name, caption, color, onEdit }: ReorderRowProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.row}>
      <DragSurface
        label={t('organize.edit', { name, caption })}
        style={styles.body}
        onPress={onEdit}
      >
        <ColorDot color={color} size={12} />
        <View style={styles.text}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="quiet" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      </DragSurface>
      <DragHandle name={name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACE.xs },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
