import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/Screen';
import { ProSection } from '../upgrade/ProSection';
import { DataSection } from './DataSection';
import { PreferenceSections } from './PreferenceSections';
import { PrivacySection } from './PrivacySection';
import { TrackingSection } from './TrackingSection';

export function SettingsTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('screens.Settings')} subtitle={t('settings.subtitle')}>
      <TrackingSection />
      <DataSection />
      <PreferenceSections />
      <ProSection />
      <PrivacySection />
    </TabScreen>
  );
}
