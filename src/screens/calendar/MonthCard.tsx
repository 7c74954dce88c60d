import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { CalendarMonth } from '../../actions/calendar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { useMotion } from '../../context/motion';
import { DAYS_PER_WEEK, listCalendarWeeks } from '../../domain/calendar';
import { listWeekdays } from '../../domain/periods';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import type { DayNumber } from '../../types';
import { ShadeLegend } from '../shared/ShadeLegend';
import { DayCell } from './DayCell';

const SWIPE_DISTANCE = 48;
const DRAG_DAMPING = 0.3;
// Below this width the card extends into the page margins, so that each day stays a full touch area.
const MIN_PADDED_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * (SPACE.lg + SPACE.sm + 1);

interface MonthCardProps {
  month: CalendarMonth;
  selectedDay: DayNumber;
  onSelectDay(day: DayNumber): void;
  onSwipe(direction: -1 | 1): void;
}

export function MonthCard({ month, selectedDay, onSelectDay, onSwipe }: MonthCardProps) {
  const { today, settings } = useCatalog();
  const { formatDay, formatWeekday } = useFormatter();
  const { width, isWide } = useLayout();
  const motion = useMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const { startDay } = month.range;

  const swipeGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SPACE.lg, SPACE.lg],
    failOffsetY: [-SPACE.lg, SPACE.lg],
    onUpdate: event => translateX.setValue(event.translationX * DRAG_DAMPING),
    onDeactivate: event => {
      if (!event.canceled && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        const direction = event.translationX < 0 ? 1 : -1;
        translateX.setValue(direction * SWIPE_DISTANCE);
        onSwipe(direction);
      }
      Animated.timing(translateX, { ...motion, toValue: 0 }).start();
    },
  });

  function renderDay(day: DayNumber) {
    const dots = month.days[day - startDay];
    return (
      dots && (
        <DayCell
          day={day}
          today={today}
          dots={dots}
          bucket={month.series?.buckets[day - startDay]}
          isSelected={day === selectedDay}
          onSelect={onSelectDay}
        />
      )
    );
  }

  return (
    <Card style={[styles.card, width < MIN_PADDED_WIDTH && styles.narrowCard]}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(settings.weekStart).map(weekday => (
          <AppText key={weekday} variant="overline" tone="quiet" isCentered style={styles.column}>
            {formatWeekday(weekday, isWide ? 'short' : 'narrow')}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} role="radiogroup" aria-label={formatDay(startDay, 'monthYear')}>
          <Animated.View style={{ transform: [{ translateX }] }}>
            {listCalendarWeeks(month.range, settings.weekStart).map((week, weekIndex) => (
              <View key={weekIndex} style={styles.week}>
                {week.map((day, columnIndex) => (
                  <View key={columnIndex} style={styles.column}>
                    {day !== null && renderDay(day)}
                  </View>
                ))}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {month.series && (
        <View style={styles.legend}>
          <ShadeLegend series={month.series} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  narrowCard: { marginHorizontal: -SPACE.md, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACE.sm },
  column: { flex: 1 },
  legend: { padding: SPACE.sm, paddingBottom: SPACE.xs },
});
