import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';

export function ParametersPage() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('screens.Parameters')}>
      <LoadingSkeleton />
    </StackScreen>
  );
}
