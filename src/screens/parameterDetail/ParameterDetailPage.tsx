import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { StackScreen } from '../../components/Screen';
import { useCatalog, useParameter } from '../../context/catalog';
import { useLayout } from '../../context/layout';
import type { PeriodParams } from '../../domain/periodSelection';
import { formatIsoDate } from '../../domain/time';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { NotFoundPage } from '../notFound/NotFoundPage';
import type { RouteProps } from '../routes';
import { EntryList } from './EntryList';
import { PeriodAnalysis } from './PeriodAnalysis';
import { usePeriodSelection } from './usePeriodSelection';

interface DetailScreenProps {
  parameter: Parameter;
  params: PeriodParams;
}

function DetailScreen({ parameter, params }: DetailScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  const isText = parameter.type === 'text';
  const hasTwoPanes = useLayout().isWide && !isText;
  const periodControls = usePeriodSelection(params, isText ? 'all' : 'month');
  const { period, range } = periodControls.selection;
  const parameterId = parameter.id;

  function addEntry(): void {
    const isPastDay = period === 'day' && range.startDay < today;
    navigation.navigate('Entry', {
      parameterId,
      date: isPastDay ? formatIsoDate(range.startDay) : undefined,
    });
  }

  const actions = (
    <>
      {!parameter.archived && (
        <IconButton icon="plus" label={t('detail.logValue')} tone="action" onPress={addEntry} />
      )}
      <IconButton
        icon="edit"
        label={t('detail.edit')}
        onPress={() => navigation.navigate('ParameterEdit', { parameterId })}
      />
    </>
  );
  const analysis = <PeriodAnalysis parameter={parameter} periodControls={periodControls} />;
  const listProps = { parameter, range, onAdd: parameter.archived ? undefined : addEntry };
  return (
    <StackScreen
      title={parameter.name}
      dotColor={parameter.color}
      actions={actions}
      width={hasTwoPanes ? 'panes' : 'column'}
      isScrollable={false}
    >
      {hasTwoPanes ? (
        <View style={styles.panes}>
          <View style={styles.analysisPane}>
            <ScrollView contentContainerStyle={styles.analysisContent}>{analysis}</ScrollView>
          </View>
          <View style={styles.listPane}>
            <EntryList key={`${range.startDay}:${range.endDay}`} {...listProps} />
          </View>
        </View>
      ) : (
        <EntryList {...listProps} header={analysis} />
      )}
    </StackScreen>
  );
}

export function ParameterDetailPage({ route: { params } }: RouteProps<'ParameterDetail'>) {
  const parameter = useParameter(params.parameterId);
  return parameter ? (
    <DetailScreen key={parameter.id} parameter={parameter} params={params} />
  ) : (
    <NotFoundPage />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  analysisPane: { flex: 5 },
  analysisContent: { paddingLeft: SPACE.lg, paddingBottom: SPACE.xxl },
  listPane: { flex: 3 },
});
