import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip';
import { STARTER_COLORS, STARTER_IDS, type StarterId } from './starters';

interface StarterChipsProps {
  selectedName?: string;
  onSelect(starterId: StarterId): void;
}

/** One chip for each starter; the caller lays them out. */
export function StarterChips({ selectedName, onSelect }: StarterChipsProps) {
  const { t } = useTranslation();
  return STARTER_IDS.map(starterId => {
    const name = t(`editor.starters.names.${starterId}`);
    return (
      <Chip
        key={starterId}
        label={name}
        accessibilityLabel={t('editor.starters.label', { name })}
        dotColor={STARTER_COLORS[starterId]}
        isSelected={name === selectedName}
        onPress={() => onSelect(starterId)}
      />
    );
  });
}
