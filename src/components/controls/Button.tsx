import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { AppText, type Tone, useToneColor } from '../AppText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onAction',
  secondary: 'strong',
  danger: 'onAction',
  text: 'action',
  dangerText: 'danger',
} as const satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner; for work that takes long enough to be seen. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  const color = useToneColor(tone);
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant="bodyBold" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Omits the circle around the icon. */
  isPlain?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, tone, isPlain, disabled, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, !isPlain && styles.circle]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const TEXT_BUTTON = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm, gap: SPACE.xs };

const useStyles = createThemedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.hairline },
  danger: { backgroundColor: palette.danger },
  text: TEXT_BUTTON,
  dangerText: TEXT_BUTTON,
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  circle: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
}));
