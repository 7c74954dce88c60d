import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportSelection } from '../../actions/report';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { ToggleRow } from '../../components/controls/Toggle';
import { ListRow, RowCard } from '../../components/ListRow';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import type { DayRange } from '../../types';
import { ParameterPickerSheet } from '../shared/ParameterPickerSheet';
import { RangeControl } from '../shared/RangeControl';

interface ReportOptionsProps {
  selection: ReportSelection;
  /** The days that the report covers, once it has loaded. */
  range: DayRange | undefined;
  onChange(changes: Partial<ReportSelection>): void;
}

export function ReportOptions({ selection, range, onChange }: ReportOptionsProps) {
  const { t } = useTranslation();
  const { parameters, activeParameters, groups } = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedParameters = parameters.filter(({ id }) => selection.parameterIds.includes(id));
  const groupOptions = groups
    .map(group => ({
      group,
      parameterIds: activeParameters
        .filter(({ groupId }) => groupId === group.id)
        .map(({ id }) => id),
    }))
    .filter(option => option.parameterIds.length > 0);

  return (
    <>
      {groupOptions.length > 0 && (
        <ChipGroup role="radiogroup" label={t('report.groups')}>
          {groupOptions.map(({ group, parameterIds }) => (
            <Chip
              key={group.id}
              role="radio"
              label={group.name}
              isSelected={
                parameterIds.length === selectedParameters.length &&
                parameterIds.every(id => selection.parameterIds.includes(id))
              }
              onPress={() => onChange({ parameterIds })}
            />
          ))}
        </ChipGroup>
      )}
      <RowCard>
        <ListRow
          title={t('report.parameters')}
          subtitle={
            selectedParameters.map(({ name }) => name).join(', ') || t('report.noSelection')
          }
          onPress={() => setIsPickerOpen(true)}
        />
        <ToggleRow
          label={t('report.includeNotes')}
          isOn={selection.includesNotes}
          onChange={includesNotes => onChange({ includesNotes })}
        />
      </RowCard>
      <RangeControl choice={selection} range={range} onChange={onChange} />
      {isPickerOpen && (
        <SheetPortal>
          <ParameterPickerSheet
            parameters={parameters}
            selectedIds={selection.parameterIds}
            onChange={parameterIds => onChange({ parameterIds })}
            onClose={() => setIsPickerOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
