import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { GoalHistory } from '../../../actions/goalProgress';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/controls/Touchable';
import { DotLabel } from '../../../components/DotLabel';
import { Icon } from '../../../components/icons/Icon';
import { IconBadge } from '../../../components/icons/IconBadge';
import { useCatalog } from '../../../context/catalog';
import { useFormatter } from '../../../context/formatter';
import { parseIsoDate } from '../../../domain/time';
import { joinCaption, joinValue } from '../../../i18n/valueFormat';
import { SPACE } from '../../../theme';
import type { IsoDate } from '../../../types';
import { GoalRing } from './GoalRing';
import { RecentPeriods } from './RecentPeriods';

const STATUS_ICONS = {
  running: 'target',
  upcoming: 'calendar',
  paused: 'pause',
  ended: 'archive',
} as const;

interface GoalCardProps {
  history: GoalHistory;
  style?: StyleProp<ViewStyle>;
  onEdit(): void;
}

export function GoalCard({ history, style, onEdit }: GoalCardProps) {
  const { goal, parameter, status, recentPeriods } = history;
  const { t } = useTranslation();
  const { today } = useCatalog();
  const formatter = useFormatter();
  const progress = status === 'running' ? recentPeriods.at(-1) : undefined;
  const formatDate = (date: IsoDate) => formatter.formatShortDay(parseIsoDate(date), today);
  const caption = joinCaption(
    progress && t(`format.currentPeriod.${goal.period}`),
    progress?.summary && joinValue(formatter.formatExactSummary(parameter, progress.summary)),
    status === 'paused' && t('goals.statuses.paused'),
    status === 'upcoming' && t('goals.startsOn', { date: formatDate(goal.startDate) }),
    goal.endDate &&
      t(status === 'ended' ? 'goals.endedOn' : 'goals.endsOn', { date: formatDate(goal.endDate) }),
  );

  return (
    <Card glowColor={progress && parameter.color} style={[styles.card, style]}>
      <Touchable label={null} onPress={onEdit} style={styles.summary}>
        {progress ? (
          <GoalRing progress={progress} parameterColor={parameter.color} />
        ) : (
          <IconBadge name={STATUS_ICONS[status]} size={44} tone="quiet" />
        )}
        <View style={styles.text}>
          <DotLabel color={parameter.color}>{parameter.name}</DotLabel>
          <AppText variant="subheading">{formatter.formatGoalRule(goal, parameter)}</AppText>
          <AppText variant="caption" tone="quiet">
            {caption}
          </AppText>
          {progress && (
            <AppText variant="captionBold" tone={progress.outcome === 'met' ? 'gold' : 'normal'}>
              {formatter.formatGoalDistance({ goal, parameter, progress })}
            </AppText>
          )}
        </View>
        <Icon name="chevronRight" size={16} tone="quiet" />
      </Touchable>
      {recentPeriods.some(period => period !== progress) && <RecentPeriods history={history} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
});
