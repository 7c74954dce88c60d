import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';

export function ChartsTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('screens.Charts')}>
      <LoadingSkeleton />
    </TabScreen>
  );
}
