import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardContent } from '../../actions/dashboard';
import type { RunningGoal } from '../../actions/goalProgress';
import { AppText } from '../../components/AppText';
import { MiniChart } from '../../components/charts/MiniChart';
import { ProgressBar } from '../../components/ProgressBar';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { countDays } from '../../domain/periods';
import { SPACE } from '../../theme';
import { useOutcomeColor } from '../shared/goals/useOutcomeColor';
import { CardName, CardValue } from './CardHeading';
import { formatCardChange, formatCardFigure } from './cardText';

function GoalBar({ goal, parameter, progress }: RunningGoal) {
  const { formatGoalRule } = useFormatter();
  const color = useOutcomeColor(progress.outcome, parameter.color);
  return (
    <ProgressBar label={formatGoalRule(goal, parameter)} ratio={progress.ratio} color={color} />
  );
}

interface CardChartProps extends Pick<CardContent, 'parameter'> {
  chart: NonNullable<CardContent['chart']>;
}

function CardChart({
  parameter,
  chart: { mark, range, isTrailing, buckets, trend },
}: CardChartProps) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const styles = useStyles();
  return (
    <View>
      <View style={mark === 'line' && styles.baseline}>
        <MiniChart
          parameter={parameter}
          mark={mark}
          buckets={buckets}
          trend={trend}
          today={today}
        />
      </View>
      {isTrailing && (
        <AppText variant="micro" tone="quiet" style={styles.chartCaption}>
          {t('dashboard.card.trailingDays', { count: countDays(range) })}
        </AppText>
      )}
    </View>
  );
}

interface CardBodyProps {
  card: CardContent;
  /** Puts the chart and the goal beside the figure instead of below it. */
  isWide: boolean;
}

/** Everything that a card shows, without its controls. */
export function CardBody({ card, isWide }: CardBodyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const { parameter, chart, goal } = card;
  const { value, caption } = formatCardFigure(card, { t, formatter, today });
  const goalLine = goal && formatter.formatGoalLine(goal);
  const isFigureOfGoal = card.kind !== 'latest' && goal?.goal.period === card.period;
  return (
    <>
      <CardName parameter={parameter} />
      <View style={[styles.body, isWide && styles.wideBody]}>
        <View style={isWide && styles.column}>
          <CardValue value={value} numberOfLines={3} />
          <AppText variant="caption" tone="normal">
            {isFigureOfGoal ? goalLine : caption}
          </AppText>
          <AppText variant="caption" tone="quiet" numberOfLines={2}>
            {formatCardChange(card, { t, formatter, today })}
          </AppText>
        </View>
        {(chart || goal) && (
          <View style={[styles.graphics, isWide && styles.wideGraphics]}>
            {chart && <CardChart parameter={parameter} chart={chart} />}
            {goal && !isFigureOfGoal && (
              <AppText variant="micro" tone="quiet">
                {goalLine}
              </AppText>
            )}
            {goal && <GoalBar {...goal} />}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  body: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.sm },
  wideBody: { flexDirection: 'row' },
  column: { flex: 1 },
  graphics: { gap: 6 },
  wideGraphics: { flex: 1, justifyContent: 'flex-end' },
  baseline: { borderBottomWidth: 1, borderColor: palette.hairline },
  chartCaption: { marginTop: 2 },
}));
