import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useCatalog } from '../../context/catalog';
import { CreateButton } from '../shared/CreateButton';
import { LockedPage } from '../shared/LockedPage';
import { OverviewList } from './OverviewList';

export function OverviewPage() {
  const { t } = useTranslation();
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
          <CreateButton />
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
