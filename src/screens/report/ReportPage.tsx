import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';

export function ReportPage() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('screens.Report')}>
      <LoadingSkeleton />
    </StackScreen>
  );
}
