import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type GoalHistory, loadGoalHistories } from '../../actions/goalProgress';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/controls/Button';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useProGate } from '../../context/proGate';
import { useLiveQuery } from '../../context/useLiveQuery';
import { canHaveGoal, type GoalProgress } from '../../domain/goals';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { SqlExecutor } from '../../services/sql';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { GoalCard } from '../shared/goals/GoalCard';
import { GoalEditorSheet, type GoalEditorSubject } from '../shared/goals/GoalEditorSheet';
import { RecentPeriods } from '../shared/goals/RecentPeriods';
import { useOutcomeColor } from '../shared/goals/useOutcomeColor';

interface RunningGoalCardProps {
  history: GoalHistory;
  progress: GoalProgress;
  onEdit(): void;
}

function RunningGoalCard({ history, progress, onEdit }: RunningGoalCardProps) {
  const { goal, parameter } = history;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = useOutcomeColor(progress.outcome, parameter.color);
  const rule = formatter.formatGoalRule(goal, parameter);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" aria-level={2} variant="overline" tone="quiet">
            {t('goals.panelTitle')}
          </AppText>
          <AppText variant="bodyBold">{rule}</AppText>
        </View>
        <IconButton
          icon="edit"
          label={t('goals.editLabel', { rule })}
          tone="quiet"
          isPlain
          onPress={onEdit}
        />
      </View>
      <View style={styles.figures}>
        <AppText variant="value" tone={progress.outcome === 'met' ? 'gold' : 'strong'}>
          {formatter.formatGoalResult(progress)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {joinCaption(
            t(`format.currentPeriod.${goal.period}`),
            progress.summary &&
              joinValue(formatter.formatExactSummary(parameter, progress.summary)),
          )}
        </AppText>
      </View>
      <ProgressBar label={t('goals.progressLabel')} ratio={progress.ratio} color={color} />
      <AppText variant="caption" tone="normal" style={styles.distance}>
        {formatter.formatGoalDistance({ goal, parameter, progress })}
      </AppText>
      {history.recentPeriods.length > 1 && <RecentPeriods history={history} />}
    </Card>
  );
}

function ParameterGoals({ parameter }: { parameter: Parameter }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { requirePro } = useProGate();
  const [editorSubject, setEditorSubject] = useState<GoalEditorSubject | null>(null);
  const query = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => loadGoalHistories(db, catalog, parameter.id),
      [catalog, parameter.id],
    ),
  );
  const newGoalRow = (
    <RowCard>
      <ListRow
        title={t('goals.setGoal')}
        subtitle={t('goals.setGoalHint')}
        leading={<IconBadge name="target" />}
        isLocked={!catalog.isPro}
        onPress={() => requirePro('goals', () => setEditorSubject({ parameter }))}
      />
    </RowCard>
  );

  function renderGoal(history: GoalHistory) {
    const progress = history.recentPeriods.at(-1);
    const cardProps = { history, onEdit: () => setEditorSubject(history) };
    return progress ? (
      <RunningGoalCard key={history.goal.id} {...cardProps} progress={progress} />
    ) : (
      <GoalCard key={history.goal.id} {...cardProps} />
    );
  }

  function renderGoals(histories: GoalHistory[]) {
    const currentHistories = histories.filter(({ status }) => status !== 'ended');
    return currentHistories.length > 0 ? currentHistories.map(renderGoal) : newGoalRow;
  }

  if (!catalog.isPro) {
    return newGoalRow;
  }
  return (
    <>
      <QueryView query={query}>{renderGoals}</QueryView>
      {editorSubject && (
        <SheetPortal>
          <GoalEditorSheet subject={editorSubject} onClose={() => setEditorSubject(null)} />
        </SheetPortal>
      )}
    </>
  );
}

/** The goals of a parameter, or a row that sets one. Empty where no goal is possible. */
export const GoalPanel = memo(function ParameterGoalPanel({ parameter }: { parameter: Parameter }) {
  return canHaveGoal(parameter) ? <ParameterGoals parameter={parameter} /> : null;
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.xs,
    marginRight: -SPACE.md,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  distance: { marginBottom: SPACE.xs },
});
