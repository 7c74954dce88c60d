import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Touchable } from '../../components/controls/Touchable';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { createThemedStyles, usePalette } from '../../context/theme';
import { type DayDots, DOTS_PER_ROW } from '../../domain/calendar';
import type { ShadedBucket } from '../../domain/shading';
import { RADIUS, SPACE } from '../../theme';
import { getShadeColors } from '../../theme/shades';
import type { DayNumber } from '../../types';
import { BucketValue, describeBucket, MAX_CELL_FONT_SCALE } from '../shared/BucketValue';

const DOT_SIZE = 6;
const DOT_GAP = 2;

interface DayCellProps {
  day: DayNumber;
  today: DayNumber;
  dots: DayDots;
  /** Set when the calendar shows one parameter; the cell then has its shade in place of dots. */
  bucket: ShadedBucket | undefined;
  isSelected: boolean;
  onSelect(day: DayNumber): void;
}

export const DayCell = memo(function CalendarDayCell({
  day,
  today,
  dots: { parameters: dotParameters, overflowCount },
  bucket,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatter = useFormatter();
  const { isWide } = useLayout();
  const [parameter] = dotParameters;
  const shadeColors = parameter && bucket && getShadeColors(parameter.color, bucket.shade, palette);

  function describeContent(): string | null {
    if (!parameter) {
      return null;
    }
    if (bucket) {
      return describeBucket(parameter, bucket, formatter);
    }
    const names = dotParameters.map(({ name }) => name).join(', ');
    return overflowCount > 0
      ? t('calendar.moreParameters', { names, count: overflowCount })
      : names;
  }

  const date = formatter.formatDay(day, 'longDay');
  const isToday = day === today;
  const otherDayTone = day > today ? 'quiet' : 'strong';
  return (
    <Touchable
      role="radio"
      label={t('common.labelledValue', {
        label: isToday ? t('calendar.todayLabel', { date }) : date,
        value: describeContent() ?? t('calendar.nothingLogged'),
      })}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, isWide && styles.wideCell, isSelected && styles.selectedCell]}
    >
      <View style={[styles.tile, shadeColors && { backgroundColor: shadeColors.fill }]}>
        <AppText
          variant="bodyBold"
          tone={isToday ? 'action' : otherDayTone}
          maxFontSizeMultiplier={1.6}
          style={[isToday && styles.todayNumber, shadeColors && { color: shadeColors.text }]}
        >
          {formatter.formatDay(day, 'day')}
        </AppText>
        <View style={styles.marks}>
          {shadeColors ? (
            <BucketValue parameter={parameter} bucket={bucket} color={shadeColors.text} />
          ) : (
            <View style={styles.dots}>
              {dotParameters.map(({ id, color }) => (
                <ColorDot key={id} color={color} size={DOT_SIZE} />
              ))}
            </View>
          )}
          {overflowCount > 0 && (
            <AppText variant="micro" tone="normal" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {t('calendar.overflow', { count: overflowCount })}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(palette => ({
  cell: {
    flexGrow: 1,
    minHeight: 54,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: palette.card,
  },
  wideCell: { minHeight: 76 },
  selectedCell: { borderColor: palette.action, backgroundColor: palette.actionWash },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control - 2,
  },
  todayNumber: { textDecorationLine: 'underline' },
  marks: { alignItems: 'center', alignSelf: 'stretch', minHeight: 21 },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: DOT_GAP,
    width: DOTS_PER_ROW * (DOT_SIZE + DOT_GAP),
  },
}));
