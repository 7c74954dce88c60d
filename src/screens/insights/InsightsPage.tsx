import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SelectRow } from '../../components/controls/SelectRow';
import { EmptyState } from '../../components/EmptyState';
import { RowCard } from '../../components/ListRow';
import { LoadingSkeleton, QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { useCatalog, useParameter } from '../../context/catalog';
import { useFlag } from '../../context/useFlag';
import { canBeFactor, canBeOutcome, canFillWithZeros } from '../../domain/insights/variables';
import type { Parameter } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RootRoutes, RouteProps } from '../routes';
import { listParameterOptions } from '../shared/parameterOptions';
import { CreateButton } from '../shared/CreateButton';
import { AnalysisResults } from './AnalysisResults';
import { UnloggedDaysRow } from './UnloggedDaysRow';
import { useAnalysis } from './useAnalysis';

interface OutcomeInsightsProps {
  outcome: Parameter;
  outcomes: Parameter[];
  onSelect(parameterId: string): void;
}

function OutcomeInsights({ outcome, outcomes, onSelect }: OutcomeInsightsProps) {
  const { t } = useTranslation();
  const { query, setZeroFilled } = useAnalysis(outcome);
  const fillableParameters = useCatalog().parameters.filter(
    parameter => canFillWithZeros(parameter) && (canBeFactor(parameter) || parameter === outcome),
  );
  const suggestsZeroFill =
    query.data?.analysis.findings.length === 0 &&
    canFillWithZeros(outcome) &&
    !query.data.zeroFilledIds.includes(outcome.id);
  return (
    <>
      <RowCard>
        <SelectRow
          label={t('insights.outcome')}
          hint={t('insights.outcomeHint')}
          options={listParameterOptions(outcomes)}
          value={outcome.id}
          onChange={onSelect}
        />
        {query.data && fillableParameters.length > 0 && (
          <UnloggedDaysRow
            parameters={fillableParameters}
            zeroFilledIds={query.data.zeroFilledIds}
            onChange={setZeroFilled}
          />
        )}
      </RowCard>
      {suggestsZeroFill && (
        <AppText variant="caption" tone="quiet">
          {t('insights.unlogged.outcomeHint', { name: outcome.name })}
        </AppText>
      )}
      <QueryView query={query}>
        {({ analysis, range }) => (
          <AnalysisResults analysis={analysis} outcome={outcome} range={range} />
        )}
      </QueryView>
    </>
  );
}

function TooFewParameters() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="insight"
      title={t('insights.noParameters.title')}
      message={t('insights.noParameters.message')}
    >
      <CreateButton />
    </EmptyState>
  );
}

export function InsightsPage({ route }: RouteProps<'Insights'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'Insights'>>();
  const { parameters } = useCatalog();
  const [lastOutcomeId, saveLastOutcomeId] = useFlag<string>('insights.outcome');
  const linkedId = route.params?.parameterId;
  const linkedParameter = useParameter(linkedId);
  const outcomes = parameters.filter(
    parameter => canBeOutcome(parameter) && (!parameter.archived || parameter === linkedParameter),
  );
  const outcome =
    outcomes.find(({ id }) => id === (linkedId ?? lastOutcomeId)) ??
    outcomes.find(({ type }) => type === 'rating') ??
    outcomes[0];

  function selectOutcome(parameterId: string): void {
    saveLastOutcomeId(parameterId);
    navigation.setParams({ parameterId });
  }

  function renderContent() {
    if (!outcome || !parameters.some(other => other !== outcome && canBeFactor(other))) {
      return <TooFewParameters />;
    }
    if (lastOutcomeId === undefined) {
      return <LoadingSkeleton />;
    }
    return (
      <>
        {linkedParameter && linkedParameter !== outcome && (
          <AppText variant="caption" tone="quiet">
            {t('insights.unsupportedOutcome', { name: linkedParameter.name })}
          </AppText>
        )}
        <OutcomeInsights outcome={outcome} outcomes={outcomes} onSelect={selectOutcome} />
      </>
    );
  }

  if (linkedId !== undefined && !linkedParameter) {
    return <NotFoundPage />;
  }
  return <StackScreen title={t('screens.Insights')}>{renderContent()}</StackScreen>;
}
