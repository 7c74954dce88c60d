import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { formatIsoDate } from '../../domain/time';
import type { DayNumber, Group } from '../../types';

interface LogSectionHeaderProps {
  group: Group | null;
  day: DayNumber;
}

export const LogSectionHeader = memo(function GroupHeader({ group, day }: LogSectionHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeParameters, today } = useCatalog();
  if (!group) {
    return <Section title={t('common.ungrouped')} />;
  }
  const groupId = group.id;
  const params = day === today ? { groupId } : { groupId, date: formatIsoDate(day) };
  const memberCount = activeParameters.filter(parameter => parameter.groupId === groupId).length;
  const action = memberCount > 1 && (
    <Button
      label={t('log.logGroup')}
      accessibilityLabel={t('log.logGroupLabel', { name: group.name })}
      variant="text"
      onPress={() => navigation.navigate('GroupEntry', params)}
    />
  );
  return <Section title={group.name} action={action} />;
});
