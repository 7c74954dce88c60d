import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { DeleteAllSheet } from './DeleteAllSheet';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t('settings.sections.privacy')}>
      <RowCard>
        <ListRow
          title={t('screens.Privacy')}
          subtitle={t('settings.privacySummary')}
          leading={<IconBadge name="shield" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('settings.deleteAll.action')}
          leading={<IconBadge name="trash" tone="danger" />}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <SheetPortal>
          <DeleteAllSheet onClose={() => setIsConfirming(false)} />
        </SheetPortal>
      )}
    </Section>
  );
}
