import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  dotColor?: string;
}

interface OptionRowProps extends Omit<SelectOption<never>, 'value'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  dotColor,
  role,
  isSelected,
  onPress,
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={null}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {dotColor ? <ColorDot color={dotColor} size={10} /> : null}
      <View style={styles.text}>
        <AppText variant={isSelected ? 'bodyBold' : 'body'}>{label}</AppText>
        {description ? (
          <AppText variant="caption" tone="quiet">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" tone="action" />}
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** Chooses one option. Render it in a `SheetPortal`. */
export function OptionSheet<Value extends string | number>({
  title,
  subtitle,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={optionValue}
            {...rowProps}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: palette.actionWash },
  text: { flex: 1 },
}));
