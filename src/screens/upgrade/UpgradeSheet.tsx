import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/icons/Icon';
import { ListRow, RowCard } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCatalog } from '../../context/catalog';
import { useUpgradeContinuation } from '../../context/proGate';
import { useServices } from '../../context/services';
import { useGoBack } from '../../context/useGoBack';
import { FREE_PARAMETER_LIMIT } from '../../domain/entitlement';
import { PRO_FEATURES } from '../../types';
import type { RouteProps } from '../routes';
import { BenefitList } from './BenefitList';
import { ProHero } from './ProHero';
import { PurchaseControls } from './PurchaseControls';

/** The success state follows `isPro`, so a response that arrives after the timeout shows it too. */
export function UpgradeSheet({ route }: RouteProps<'Upgrade'>) {
  const { t } = useTranslation();
  const { isPro } = useCatalog();
  const { billing } = useServices();
  const goBack = useGoBack();
  const continuation = useUpgradeContinuation();
  const hasContinued = useRef(false);
  const reason = PRO_FEATURES.find(feature => feature === route.params?.feature) ?? 'general';

  useAnnouncement(isPro ? t('pro.success.title') : null);

  function closeAndContinue(): void {
    if (!hasContinued.current) {
      hasContinued.current = true;
      goBack();
      continuation?.();
    }
  }

  if (isPro) {
    const label = t(continuation ? 'pro.success.continue' : 'common.done');
    return (
      <Sheet
        title={t('screens.Upgrade')}
        footer={<Button label={label} onPress={closeAndContinue} />}
        onClose={closeAndContinue}
      >
        <ProHero title={t('pro.success.title')} message={t('pro.success.message')} isActive />
        <BenefitList isUnlocked />
      </Sheet>
    );
  }

  const unavailableNotice = (
    <RowCard>
      <ListRow title={t('pro.outcomes.unavailable')} leading={<Icon name="info" />} />
    </RowCard>
  );
  return (
    <Sheet
      title={t('screens.Upgrade')}
      footer={billing ? <PurchaseControls /> : unavailableNotice}
      onClose={goBack}
    >
      <ProHero
        title={t(`pro.reasons.${reason}.title`, { limit: FREE_PARAMETER_LIMIT })}
        message={t(`pro.reasons.${reason}.message`, { limit: FREE_PARAMETER_LIMIT })}
      />
      <BenefitList />
      {billing && (
        <AppText variant="caption" tone="quiet">
          {t('pro.terms')}
        </AppText>
      )}
    </Sheet>
  );
}
