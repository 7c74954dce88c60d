import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme';
import { RADIUS, SPACE } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './controls/Touchable';
import { Icon } from './icons/Icon';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Stands beside the text, or below it when the two do not fit on one line. */
  value?: ReactNode;
  /** Must not be interactive when `onPress` is set. A pressable row without `value` gets a chevron. */
  trailing?: ReactNode;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  isDestructive?: boolean;
  /** Shows the Pro lock. */
  isLocked?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  accessibilityLabel,
  isDestructive,
  isLocked,
  onPress,
}: ListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, Boolean(subtitle) && styles.textWithSubtitle]}>
          <AppText tone={isDestructive ? 'danger' : 'strong'}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" tone="quiet">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <View style={styles.value}>{value}</View> : null}
      </View>
      {isLocked && <Icon name="lock" size={16} tone="gold" />}
      {trailing ?? (onPress && !value && <Icon name="chevronRight" size={16} tone="quiet" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = isLocked ? t('common.lockedLabel', { label: title }) : (accessibilityLabel ?? null);
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card that separates its children with hairlines. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `RowCard`, for a virtualized list. */
export function RowCardSegment({ isFirst, isLast, children }: RowCardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { padding: 0 },
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  // A long subtitle wraps beside a short value instead of displacing it.
  textWithSubtitle: { flexBasis: '55%' },
  value: { maxWidth: '100%' },
  divider: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: palette.hairline },
}));
