import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAllSettings, useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { usePalette } from '../../context/theme';
import { useShowToast } from '../../context/toast';
import { FREE_PARAMETER_LIMIT } from '../../domain/entitlement';
import { createTimestamp, getDay } from '../../domain/time';
import { useBillingRequest } from './useBillingRequest';

function useProStatusText(): string {
  const { t } = useTranslation();
  const { isPro, today, activeParameters } = useCatalog();
  const settings = useAllSettings();
  const { clock } = useServices();
  const { formatDaysAgo } = useFormatter();
  if (isPro && settings.proCheckedAt !== null) {
    const checkedDay = getDay(createTimestamp(settings.proCheckedAt, clock), settings.dayStartHour);
    return t('pro.status.active', { when: formatDaysAgo(checkedDay, today) });
  }
  if (settings.proActive) {
    return t('pro.status.unconfirmed');
  }
  const activeCount = activeParameters.length;
  return activeCount > FREE_PARAMETER_LIMIT
    ? t('pro.status.overLimit', { activeCount })
    : t('pro.status.free', { activeCount, limit: FREE_PARAMETER_LIMIT });
}

/** The section of Settings with the Pro status and "Restore purchases". */
export function ProSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const showToast = useShowToast();
  const statusText = useProStatusText();
  const { pendingKind, startRestore } = useBillingRequest(outcome =>
    showToast({ message: t(`pro.outcomes.${outcome}`), isError: outcome !== 'active' }),
  );
  return (
    <Section title={t('pro.status.section')}>
      <RowCard>
        <ListRow
          title={t('screens.Upgrade')}
          subtitle={statusText}
          leading={<IconBadge name="star" tone="gold" />}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          title={t('pro.restore')}
          subtitle={pendingKind && t('pro.restoring')}
          leading={<IconBadge name="restore" />}
          trailing={pendingKind && <ActivityIndicator aria-hidden color={palette.action} />}
          onPress={startRestore}
        />
      </RowCard>
    </Section>
  );
}
