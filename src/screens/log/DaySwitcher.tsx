import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/controls/Button';
import { DateChip } from '../../components/controls/DateTimeChips';
import { Icon } from '../../components/icons/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import type { DayNumber } from '../../types';

interface DayControlProps {
  day: DayNumber;
  onChange(day: DayNumber): void;
}

/** The label has a fixed width, so that the arrows stay under the finger from one day to the next. */
export function DaySwitcher({ day, onChange }: DayControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useCatalog();
  const { formatDay } = useFormatter();
  const isToday = day === today;
  const tone = isToday ? 'strong' : 'onAction';
  return (
    <View style={[styles.pill, !isToday && styles.pastPill]}>
      <IconButton
        icon="chevronLeft"
        label={t('common.previous.day')}
        tone={tone}
        isPlain
        onPress={() => onChange(day - 1)}
      />
      <DateChip label={t('log.day')} day={day} maxDay={today} onChange={onChange}>
        <View style={styles.label}>
          <AppText variant="captionBold" tone={tone} isCentered maxFontSizeMultiplier={1.2}>
            {isToday ? t('format.today') : formatDay(day, 'dayMonth')}
          </AppText>
        </View>
      </DateChip>
      <IconButton
        icon="chevronRight"
        label={t('common.next.day')}
        tone={tone}
        isPlain
        disabled={isToday}
        onPress={() => onChange(day + 1)}
      />
    </View>
  );
}

export function PastDayBanner({ day, onChange }: DayControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useCatalog();
  const { formatRelativeDay } = useFormatter();
  const message = t('log.pastDay', {
    day: day === today - 1 ? t('format.inlineYesterday') : formatRelativeDay(day, today),
  });
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name="restore" size={18} tone="action" />
      <AppText variant="bodyBold" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={t('log.backToToday')}
        variant="text"
        style={styles.returnButton}
        onPress={() => onChange(today)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  pastPill: { borderColor: palette.action, backgroundColor: palette.action },
  label: { justifyContent: 'center', width: 50, minHeight: MIN_TOUCH_SIZE },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.action,
    backgroundColor: palette.actionWash,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
  returnButton: { maxWidth: '45%' },
}));
