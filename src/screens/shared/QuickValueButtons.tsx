import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { createThemedStyles, useReadableColor } from '../../context/theme';
import type { QuickValue, QuickValues } from '../../domain/quickValues';
import type { Formatter } from '../../i18n/formatter';
import { type FormattedValue, joinValue } from '../../i18n/valueFormat';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import type { Parameter } from '../../types';

const MAX_SINGLE_ROW_SCALE_LENGTH = 6;
const MIN_TWO_ROW_SCALE_WIDTH = 360;

function formatQuickValue(
  formatter: Formatter,
  parameter: Parameter,
  kind: QuickValues['kind'],
  value: QuickValue,
): FormattedValue {
  if (typeof value === 'string') {
    return { text: value, unit: null };
  }
  const { text, unit } = formatter.formatAggregate(parameter, value, 'last');
  return { text: kind === 'amounts' && value > 0 ? `+${text}` : text, unit };
}

interface ValueButtonProps {
  text: string;
  label: string;
  role?: 'button' | 'radio';
  /** Fills the button and marks it as selected. */
  selectedColor?: string | null;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function ValueButton({
  text,
  label,
  role,
  selectedColor,
  style,
  onPress,
}: ValueButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'radio' ? Boolean(selectedColor) : undefined}
      onPress={onPress}
      style={[styles.button, style, selectedColor ? { backgroundColor: selectedColor } : null]}
    >
      <AppText variant="bodyBold" tone={selectedColor ? 'onAction' : 'strong'} isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

interface QuickValueButtonsProps {
  parameter: Parameter;
  quickValues: QuickValues;
  /** `button` logs at once and is named "Log Mood: 4 of 5"; `radio` selects a value in a form. */
  role?: 'button' | 'radio';
  /** Drawn in the parameter's colour. */
  selectedValue?: QuickValue | null;
  buttonStyle?: StyleProp<ViewStyle>;
  /** Further `ValueButton`s at the end of the row. */
  children?: ReactNode;
  onSelect(value: QuickValue): void;
}

/** A wrapping row with one button for each quick value. */
export function QuickValueButtons({
  parameter,
  quickValues: { kind, values },
  role = 'button',
  selectedValue,
  buttonStyle,
  children,
  onSelect,
}: QuickValueButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const color = useReadableColor(parameter.color);
  const { name } = parameter;
  const isRadio = role === 'radio';
  // A long scale wraps into rows of nearly equal length; 88% leaves room for the gaps.
  const scaleRowCount = useLayout().width < MIN_TWO_ROW_SCALE_WIDTH ? 3 : 2;
  const wrapStyle: ViewStyle | null =
    kind === 'scale' && values.length > MAX_SINGLE_ROW_SCALE_LENGTH
      ? { flexBasis: `${88 / Math.ceil(values.length / scaleRowCount)}%` }
      : null;
  return (
    <View
      role={isRadio ? 'radiogroup' : undefined}
      aria-label={isRadio ? name : undefined}
      style={styles.row}
    >
      {values.map(value => {
        const formattedValue = formatQuickValue(formatter, parameter, kind, value);
        const valueText = joinValue(formattedValue);
        return (
          <ValueButton
            key={value}
            role={role}
            text={formattedValue.text}
            label={isRadio ? valueText : t('entry.quickValueLabel', { name, value: valueText })}
            selectedColor={value === selectedValue ? color : null}
            style={[wrapStyle, buttonStyle]}
            onPress={() => onSelect(value)}
          />
        );
      })}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.control,
  },
}));
