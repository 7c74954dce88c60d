import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useCatalog } from '../../context/catalog';
import type { Group } from '../../types';

interface LogGroupButtonProps {
  group: Group;
  onPress(): void;
}

/** Renders nothing for a group with fewer than two active parameters. */
export function LogGroupButton({ group, onPress }: LogGroupButtonProps) {
  const { t } = useTranslation();
  const members = useCatalog().activeParameters.filter(({ groupId }) => groupId === group.id);
  return (
    members.length > 1 && (
      <Button
        label={t('log.logGroup')}
        accessibilityLabel={t('log.logGroupLabel', { name: group.name })}
        variant="text"
        onPress={onPress}
      />
    )
  );
}
