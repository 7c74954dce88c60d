import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { formatIsoDate } from '../../domain/time';
import type { DayNumber, Group } from '../../types';
import { LogGroupButton } from '../shared/LogGroupButton';

interface LogSectionHeaderProps {
  group: Group | null;
  day: DayNumber;
}

export const LogSectionHeader = memo(function GroupHeader({ group, day }: LogSectionHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  if (!group) {
    return <Section title={t('common.ungrouped')} />;
  }
  const groupId = group.id;
  const params = day === today ? { groupId } : { groupId, date: formatIsoDate(day) };
  const action = (
    <LogGroupButton group={group} onPress={() => navigation.navigate('GroupEntry', params)} />
  );
  return <Section title={group.name} action={action} />;
});
