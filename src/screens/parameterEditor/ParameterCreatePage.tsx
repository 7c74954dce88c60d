import { useTranslation } from 'react-i18next';
import { LoadingSkeleton } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';

export function ParameterCreatePage() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('screens.ParameterCreate')}>
      <LoadingSkeleton />
    </StackScreen>
  );
}
