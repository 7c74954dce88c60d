import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';

/** For an unknown address, and for any route whose id matches no record. */
export function NotFoundPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('screens.NotFound')}>
      <EmptyState
        icon="search"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button
          label={t('common.notFound.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true })}
        />
      </EmptyState>
    </StackScreen>
  );
}
