import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useCatalog } from '../../context/catalog';
import { LockedPage } from '../shared/LockedPage';
import { OverviewList } from './OverviewList';

export function OverviewPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, activeParameters } = useCatalog();
  const title = t('screens.Overview');

  if (!isPro) {
    return <LockedPage feature="overview" />;
  }
  if (activeParameters.length === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="table"
          title={t('overview.emptyTitle')}
          message={t('overview.emptyMessage')}
        >
          <Button
            icon="plus"
            label={t('screens.ParameterCreate')}
            onPress={() => navigation.navigate('ParameterCreate')}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title} width="panes" isScrollable={false}>
      <OverviewList />
    </StackScreen>
  );
}
