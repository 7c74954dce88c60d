import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Sheet } from '../sheets/Sheet';
import { useAnnouncement } from '../useAnnouncement';

interface MoveSheetProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
  onClose(): void;
}

export function MoveSheet({ name, index, itemCount, onMove, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const lastIndex = itemCount - 1;
  const positionText = t('organize.move.position', { position: index + 1, count: itemCount });
  const moves = [
    { key: 'earlier', toIndex: Math.max(0, index - 1) },
    { key: 'later', toIndex: Math.min(lastIndex, index + 1) },
    { key: 'first', toIndex: 0 },
    { key: 'last', toIndex: lastIndex },
  ] as const;

  useAnnouncement(positionText);

  return (
    <Sheet
      title={t('organize.move.label', { name })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText aria-live="polite" tone="normal">
        {positionText}
      </AppText>
      <View style={styles.buttons}>
        {moves.map(({ key, toIndex }) => (
          <Button
            key={key}
            variant="secondary"
            label={t(`organize.move.${key}`)}
            disabled={toIndex === index}
            style={styles.button}
            onPress={() => onMove(toIndex)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, flexBasis: '45%' },
});
