import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';

export function LogTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('screens.Log')}>
      <LoadingSkeleton />
    </TabScreen>
  );
}
