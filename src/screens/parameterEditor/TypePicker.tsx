import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/controls/Field';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconPaths';
import { useHasLargeText } from '../../context/layout';
import { createThemedStyles } from '../../context/theme';
import type { ValueType } from '../../domain/parameterTypes';
import { RADIUS, SPACE } from '../../theme';

const TYPE_ICONS = {
  number: 'hash',
  duration: 'clock',
  boolean: 'check',
  rating: 'star',
  choice: 'list',
  text: 'document',
} as const satisfies Record<string, IconName>;

type TypeKey = keyof typeof TYPE_ICONS;
const TYPE_KEYS = Object.keys(TYPE_ICONS) as TypeKey[];

interface TypePickerProps {
  selection: ValueType;
  isLocked: boolean;
  onChange(selection: ValueType): void;
}

export function TypePicker({ selection, isLocked, onChange }: TypePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const selectedKey = selection.duration ? 'duration' : selection.type;

  function selectType(key: TypeKey): void {
    if (key !== selectedKey) {
      onChange(
        key === 'duration' ? { type: 'number', duration: true } : { type: key, duration: false },
      );
    }
  }

  if (isLocked) {
    return (
      <Field label={t('editor.type')} hint={t('editor.typeLocked')}>
        <View style={styles.lockedType}>
          <Icon name={TYPE_ICONS[selectedKey]} tone="quiet" />
          <AppText tone="normal" style={styles.lockedName}>
            {t(`format.parameterType.${selectedKey}`)}
          </AppText>
          <Icon name="lock" size={16} tone="quiet" />
        </View>
      </Field>
    );
  }
  return (
    <Field label={t('editor.type')} hint={t(`editor.typeHints.${selectedKey}`)}>
      <View role="radiogroup" aria-label={t('editor.type')} style={styles.tiles}>
        {TYPE_KEYS.map(key => {
          const isSelected = key === selectedKey;
          const tone = isSelected ? 'action' : 'normal';
          return (
            <Touchable
              key={key}
              role="radio"
              label={null}
              aria-checked={isSelected}
              onPress={() => selectType(key)}
              style={[
                styles.tile,
                hasLargeText && styles.halfTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <Icon name={TYPE_ICONS[key]} tone={tone} />
              <AppText variant="captionBold" tone={tone} isCentered>
                {t(`format.parameterType.${key}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(palette => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    flexBasis: '30%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.control,
  },
  halfTile: { flexBasis: '45%' },
  selectedTile: { borderColor: palette.action, backgroundColor: palette.actionWash },
  lockedType: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  lockedName: { flex: 1 },
}));
