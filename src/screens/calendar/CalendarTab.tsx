import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';

export function CalendarTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('screens.Calendar')}>
      <LoadingSkeleton />
    </TabScreen>
  );
}
