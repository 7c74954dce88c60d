import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { useProGate } from '../../context/proGate';

export const AnalysisLinks = memo(function AnalysisLinkList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useCatalog();
  const { requirePro } = useProGate();
  return (
    <Section title={t('compare.links.title')}>
      <RowCard>
        <ListRow
          title={t('screens.Overview')}
          subtitle={t('compare.links.overview')}
          leading={<IconBadge name="table" />}
          isLocked={!isPro}
          onPress={() => requirePro('overview', () => navigation.navigate('Overview'))}
        />
        <ListRow
          title={t('screens.Insights')}
          subtitle={t('compare.links.insights')}
          leading={<IconBadge name="insight" />}
          onPress={() => navigation.navigate('Insights')}
        />
        <ListRow
          title={t('screens.Report')}
          subtitle={t('compare.links.report')}
          leading={<IconBadge name="document" />}
          onPress={() => navigation.navigate('Report')}
        />
      </RowCard>
    </Section>
  );
});
