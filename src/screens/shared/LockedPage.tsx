import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';

const PAGE_NAMES = { goals: 'Goals', widgets: 'Widgets', overview: 'Overview' } as const;

/** Replaces a Pro page for a free user, who reaches it through a link or a lapse. */
export function LockedPage({ feature }: { feature: keyof typeof PAGE_NAMES }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t(`screens.${PAGE_NAMES[feature]}`)}>
      <EmptyState
        icon="lock"
        iconTone="gold"
        title={t(`pro.reasons.${feature}.title`)}
        message={t(`pro.reasons.${feature}.message`)}
      >
        <Button
          label={t('pro.seePro')}
          onPress={() => navigation.navigate('Upgrade', { feature })}
        />
      </EmptyState>
    </StackScreen>
  );
}
