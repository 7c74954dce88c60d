import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import type { Group, Parameter } from '../../types';
import { listParameterOptions } from '../shared/parameterOptions';

const MAX_PARAMETER_CHIPS = 12;

/** With neither id, the calendar shows all parameters. */
export interface CalendarFilter {
  groupId?: string;
  parameterId?: string;
}

interface CalendarFiltersProps {
  selectedGroup: Group | undefined;
  selectedParameter: Parameter | undefined;
  onChange(filter: CalendarFilter): void;
}

export const CalendarFilters = memo(function FilterChips({
  selectedGroup,
  selectedParameter,
  onChange,
}: CalendarFiltersProps) {
  const { t } = useTranslation();
  const { groups, parameters, activeParameters } = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (parameters.length < 2) {
    return null;
  }
  const usedGroups = groups.filter(({ id }) => parameters.some(({ groupId }) => groupId === id));
  const chipParameters = activeParameters.slice(0, MAX_PARAMETER_CHIPS);
  if (selectedParameter && !chipParameters.some(({ id }) => id === selectedParameter.id)) {
    chipParameters.push(selectedParameter);
  }

  return (
    <ChipGroup role="radiogroup" label={t('calendar.filter')} isScrollable>
      <Chip
        role="radio"
        label={t('common.all')}
        isSelected={!selectedGroup && !selectedParameter}
        onPress={() => onChange({})}
      />
      {usedGroups.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          accessibilityLabel={t('calendar.groupLabel', { name })}
          isSelected={id === selectedGroup?.id}
          onPress={() => onChange({ groupId: id })}
        />
      ))}
      {chipParameters.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          dotColor={color}
          isSelected={id === selectedParameter?.id}
          onPress={() => onChange({ parameterId: id })}
        />
      ))}
      {parameters.length > chipParameters.length && (
        <Chip
          label={t('calendar.moreFilters')}
          trailingIcon="chevronDown"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SheetPortal>
          <OptionSheet
            title={t('calendar.filter')}
            options={listParameterOptions(parameters)}
            value={selectedParameter?.id ?? null}
            onSelect={parameterId => onChange({ parameterId })}
            onClose={() => setIsSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </ChipGroup>
  );
});
