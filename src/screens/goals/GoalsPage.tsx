import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadGoalHistories } from '../../actions/goalProgress';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import { canHaveGoal } from '../../domain/goals';
import type { SqlExecutor } from '../../services/sql';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RootRoutes, RouteProps } from '../routes';
import { GoalEditorSheet, type GoalEditorSubject } from '../shared/goals/GoalEditorSheet';
import { LockedPage } from '../shared/LockedPage';
import { CreateButton } from '../shared/CreateButton';
import { GoalList } from './GoalList';

/** `onCreate` is absent while no parameter can have a goal. */
function NoGoals({ onCreate }: { onCreate?(): void }) {
  const { t } = useTranslation();
  const state = onCreate ? 'empty' : 'noParameters';
  return (
    <EmptyState
      icon="target"
      title={t(`goals.${state}.title`)}
      message={t(`goals.${state}.message`)}
    >
      <CreateButton action={onCreate && { label: t('goals.setGoal'), onPress: onCreate }} />
    </EmptyState>
  );
}

export function GoalsPage({ route }: RouteProps<'Goals'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'Goals'>>();
  const catalog = useCatalog();
  const query = useLiveQuery(
    useCallback((db: SqlExecutor) => loadGoalHistories(db, catalog), [catalog]),
  );
  const [chosenSubject, setChosenSubject] = useState<GoalEditorSubject | null>(null);
  const parameters = catalog.parameters.filter(canHaveGoal);
  const linkedId = route.params?.parameterId;
  const linkedParameter = parameters.find(({ id }) => id === linkedId);
  const editorSubject = chosenSubject ?? (linkedParameter && { parameter: linkedParameter });
  const [firstParameter] = parameters;
  const createGoal = firstParameter && (() => setChosenSubject({ parameter: firstParameter }));

  function closeEditor(): void {
    setChosenSubject(null);
    navigation.replaceParams({});
  }

  if (!catalog.isPro) {
    return <LockedPage feature="goals" />;
  }
  if (linkedId !== undefined && !linkedParameter) {
    return <NotFoundPage />;
  }
  return (
    <>
      <StackScreen
        title={t('screens.Goals')}
        actions={
          createGoal && <IconButton icon="plus" label={t('goals.newGoal')} onPress={createGoal} />
        }
        isScrollable={!query.data?.length}
      >
        <QueryView query={query}>
          {histories =>
            histories.length > 0 ? (
              <GoalList histories={histories} onEdit={setChosenSubject} />
            ) : (
              <NoGoals onCreate={createGoal} />
            )
          }
        </QueryView>
      </StackScreen>
      {editorSubject && (
        <SheetPortal>
          <GoalEditorSheet subject={editorSubject} onClose={closeEditor} />
        </SheetPortal>
      )}
    </>
  );
}
