import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/controls/Field';
import { Touchable } from '../../components/controls/Touchable';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { toggleItem } from '../../domain/lists';
import { listWeekdays } from '../../domain/periods';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import type { Weekday } from '../../types';
import { useWeekdaysText } from './useWeekdaysText';

interface WeekdayPickerProps {
  weekdays: readonly Weekday[];
  error: string | null;
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const { weekStart } = useCatalog().settings;
  const hint = useWeekdaysText(weekdays);
  return (
    <Field label={t('reminders.weekdays')} hint={hint} error={error}>
      <View role="group" aria-label={t('reminders.weekdays')} style={styles.row}>
        {listWeekdays(weekStart).map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(weekdays, weekday))}
              style={styles.touchArea}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <AppText
                  variant="bodyBold"
                  tone={isSelected ? 'onAction' : 'quiet'}
                  maxFontSizeMultiplier={1.5}
                >
                  {formatWeekday(weekday, 'narrow')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(palette => ({
  // The negative margin lets seven full touch areas fit a 320-point phone.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  touchArea: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '70%',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.control,
  },
  selectedCircle: { backgroundColor: palette.action },
}));
