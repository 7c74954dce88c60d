import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useOpenNewParameter } from './useOpenNewParameter';

interface CreateButtonProps {
  /** Absent while the screen lacks a parameter; the button then creates one. */
  action?: { label: string; onPress(): void };
}

/** The next step of an empty state. */
export function CreateButton({ action }: CreateButtonProps) {
  const { t } = useTranslation();
  const openNewParameter = useOpenNewParameter();
  return (
    <Button
      icon="plus"
      label={action?.label ?? t('common.createParameter')}
      onPress={action?.onPress ?? openNewParameter}
    />
  );
}
