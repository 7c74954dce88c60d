import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type GoalHistory, RECENT_PERIOD_COUNT } from '../../../actions/goalProgress';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/icons/Icon';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { createThemedStyles } from '../../../context/theme';
import type { GoalOutcome } from '../../../domain/goals';
import { applyOpacity, DARK_PALETTE, RADIUS, SPACE } from '../../../theme';

const MARK_SIZE = 28;
const OUTCOME_ICONS = { met: 'check', missed: 'close', pending: 'clock', empty: 'minus' } as const;
const LABEL_STYLES = { day: 'shortWeekday', week: 'dayMonth', month: 'shortMonth' } as const;

/** A mark for each recent period, then the streak and the counts of met and missed periods. */
export function RecentPeriods({ history }: { history: GoalHistory }) {
  const { goal, status, recentPeriods, streak } = history;
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useCatalog();
  const { formatDay, formatPeriod } = useFormatter();
  const countPeriods = (outcome: GoalOutcome) =>
    recentPeriods.filter(period => period.outcome === outcome).length;

  return (
    <View style={styles.container}>
      <View style={styles.marks}>
        {recentPeriods.map(period => (
          <View
            key={period.startDay}
            accessible
            role="img"
            aria-label={t('common.labelledValue', {
              label: formatPeriod(period, goal.period, today),
              value: t(`goals.outcomes.${period.outcome}`),
            })}
            style={styles.column}
          >
            <View style={[styles.mark, styles[period.outcome]]}>
              <Icon
                name={OUTCOME_ICONS[period.outcome]}
                size={15}
                tone={period.outcome === 'met' ? 'gold' : 'quiet'}
              />
            </View>
            <AppText variant="micro" tone="quiet" isCentered maxFontSizeMultiplier={1.3}>
              {formatDay(period.startDay, LABEL_STYLES[goal.period])}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.summary}>
        {status === 'running' && (
          <AppText variant="captionBold" tone={streak > 0 ? 'strong' : 'quiet'}>
            {streak > 0
              ? t(`goals.streak.${goal.period}`, { count: streak })
              : t('goals.streak.none')}
          </AppText>
        )}
        <AppText variant="caption" tone="quiet">
          {t('goals.tally', { metCount: countPeriods('met'), missedCount: countPeriods('missed') })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  marks: { flexDirection: 'row', marginHorizontal: -SPACE.sm },
  column: { width: `${100 / RECENT_PERIOD_COUNT}%`, alignItems: 'center', gap: SPACE.xs },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.pill,
  },
  met: { backgroundColor: applyOpacity(DARK_PALETTE.gold, 0.24) },
  missed: { backgroundColor: palette.control },
  pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.textQuiet },
  empty: { borderWidth: 1, borderColor: palette.hairline },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
}));
