import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reorderParameters } from '../../actions/parameters';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { ReorderGrid } from '../../components/reorder/ReorderGrid';
import { REORDER_ROW_HEIGHT, ReorderRow } from '../../components/reorder/ReorderRow';
import { StackScreen } from '../../components/Screen';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { FREE_PARAMETER_LIMIT } from '../../domain/entitlement';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { useOpenNewParameter } from '../shared/useOpenNewParameter';
import { ArchivedSection } from './ArchivedSection';

function ParameterRow({ parameter }: { parameter: Parameter }) {
  const navigation = useNavigation();
  const { formatTypeName, formatAggregationName } = useFormatter();
  const group = useCatalog().groups.find(({ id }) => id === parameter.groupId);
  return (
    <ReorderRow
      name={parameter.name}
      caption={joinCaption(
        formatTypeName(parameter),
        parameter.unit,
        formatAggregationName(parameter),
        group?.name,
      )}
      color={parameter.color}
      onEdit={() => navigation.navigate('ParameterEdit', { parameterId: parameter.id })}
    />
  );
}

export function ParametersPage() {
  const { t } = useTranslation();
  const { parameters, activeParameters, isPro } = useCatalog();
  const openNewParameter = useOpenNewParameter();
  const count = activeParameters.length;
  const footer = (
    <Button icon="plus" label={t('screens.ParameterCreate')} onPress={openNewParameter} />
  );

  if (parameters.length === 0) {
    return (
      <StackScreen title={t('screens.Parameters')} footer={footer}>
        <EmptyState
          icon="list"
          title={t('organize.parameters.emptyTitle')}
          message={t('organize.parameters.emptyMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('screens.Parameters')} isScrollable={false} footer={footer}>
      <AppText variant="overline" tone="quiet" style={styles.count}>
        {isPro || count > FREE_PARAMETER_LIMIT
          ? t('organize.parameterCount', { count })
          : t('organize.parameters.freeUsage', { count, limit: FREE_PARAMETER_LIMIT })}
      </AppText>
      <ReorderGrid
        items={activeParameters}
        cellHeight={REORDER_ROW_HEIGHT}
        footer={<ArchivedSection />}
        getName={parameter => parameter.name}
        renderItem={parameter => <ParameterRow parameter={parameter} />}
        onReorder={reorderParameters}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
