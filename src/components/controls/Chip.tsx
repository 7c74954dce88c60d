import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipContentProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  isSelected?: boolean;
  /** Shows the Pro lock. */
  isLocked?: boolean;
}

/** The non-interactive pill, with margins that make up the touch height. */
export function ChipContent({
  label,
  icon,
  trailingIcon,
  dotColor,
  isSelected,
  isLocked,
}: ChipContentProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onAction' : 'normal';
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {dotColor && !isSelected ? <ColorDot color={dotColor} /> : null}
      {dotColor && isSelected ? <View style={styles.selectedDot} /> : null}
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="captionBold" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      {isLocked && <Icon name="lock" size={13} tone="gold" />}
    </View>
  );
}

interface ChipProps extends ChipContentProps {
  /** `radio` and `checkbox` expose `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({ role = 'button', accessibilityLabel, onPress, ...contentProps }: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = accessibilityLabel ?? contentProps.label;
  return (
    <Touchable
      role={role}
      label={contentProps.isLocked ? t('common.lockedLabel', { label }) : label}
      aria-checked={role === 'button' ? undefined : Boolean(contentProps.isSelected)}
      onPress={onPress}
      style={styles.touchArea}
    >
      <ChipContent {...contentProps} />
    </Touchable>
  );
}

interface IconChipProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
}

export function IconChip({ icon, label, onPress }: IconChipProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.touchArea}>
      <View style={styles.pill}>
        <Icon name={icon} size={16} />
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Scrolls sideways to the edges of a padded screen instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', isScrollable, children }: ChipGroupProps) {
  const styles = useStyles();
  if (!isScrollable) {
    return (
      <View role={role} aria-label={label} style={styles.wrappingRow}>
        {children}
      </View>
    );
  }
  return (
    <View role={role} aria-label={label} style={styles.scrollFrame}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  touchArea: { maxWidth: '100%', borderRadius: RADIUS.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    marginVertical: (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  selectedPill: { borderColor: palette.action, backgroundColor: palette.action },
  selectedDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.onAction },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  scrollFrame: { marginHorizontal: -SPACE.lg },
  scrollContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
