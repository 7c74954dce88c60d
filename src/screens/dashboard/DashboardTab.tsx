import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';

export function DashboardTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('screens.Dashboard')}>
      <LoadingSkeleton />
    </TabScreen>
  );
}
