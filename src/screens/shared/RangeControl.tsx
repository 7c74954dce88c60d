import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { getCustomRange, type RangeChoice, WHOLE_HISTORY } from '../../domain/chartConfig';
import { formatIsoDate } from '../../domain/time';
import type { DayRange } from '../../types';

const RANGE_OPTIONS = [
  { name: 'week', value: 7 },
  { name: 'month', value: 30 },
  { name: 'quarter', value: 90 },
  { name: 'year', value: 365 },
  { name: 'all', value: WHOLE_HISTORY },
  { name: 'custom', value: 'custom' },
] as const;

interface RangeControlProps {
  choice: RangeChoice;
  /** The days that `choice` covers, once they are known. */
  range: DayRange | undefined;
  onChange(choice: RangeChoice): void;
}

export function RangeControl({ choice, range, onChange }: RangeControlProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(value: number | 'custom'): void {
    if (value === 'custom') {
      setIsSheetOpen(true);
    } else {
      onChange({ rangeDays: value, startDate: null, endDate: null });
    }
  }

  function applyCustomRange({ startDay, endDay }: DayRange): void {
    onChange({
      rangeDays: choice.rangeDays,
      startDate: formatIsoDate(startDay),
      endDate: formatIsoDate(endDay),
    });
  }

  return (
    <>
      <SegmentedControl<number | 'custom'>
        label={t('compare.range')}
        options={RANGE_OPTIONS.map(({ name, value }) => ({
          value,
          label: t(`compare.ranges.${name}.short`),
          accessibilityLabel: t(`compare.ranges.${name}.long`),
        }))}
        value={getCustomRange(choice) ? 'custom' : choice.rangeDays}
        onChange={selectOption}
      />
      {isSheetOpen && range && (
        <SheetPortal>
          <DateRangeSheet
            initialRange={range}
            onApply={applyCustomRange}
            onClose={() => setIsSheetOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
