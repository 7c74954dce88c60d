import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { useProGate } from '../../context/proGate';
import { useServices } from '../../context/services';

export function TrackingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useCatalog();
  const { requirePro } = useProGate();
  const { widgets } = useServices();
  return (
    <Section title={t('settings.sections.tracking')}>
      <RowCard>
        <ListRow
          title={t('screens.Parameters')}
          leading={<IconBadge name="list" />}
          onPress={() => navigation.navigate('Parameters')}
        />
        <ListRow
          title={t('screens.GroupsAndTags')}
          leading={<IconBadge name="tag" />}
          onPress={() => navigation.navigate('GroupsAndTags')}
        />
        <ListRow
          title={t('screens.Reminders')}
          leading={<IconBadge name="bell" />}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          title={t('screens.Goals')}
          leading={<IconBadge name="target" />}
          isLocked={!isPro}
          onPress={() => requirePro('goals', () => navigation.navigate('Goals'))}
        />
        {widgets && (
          <ListRow
            title={t('screens.Widgets')}
            leading={<IconBadge name="widget" />}
            isLocked={!isPro}
            onPress={() => requirePro('widgets', () => navigation.navigate('Widgets'))}
          />
        )}
      </RowCard>
    </Section>
  );
}
