import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { type ChartConfig, getCustomRange, WHOLE_HISTORY } from '../../domain/chartConfig';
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
  config: ChartConfig;
  /** The days that the chart shows, once it has loaded. */
  range: DayRange | undefined;
  onChange(config: ChartConfig): void;
}

/** A new range also resets the bucket to the default for its length. */
export function RangeControl({ config, range, onChange }: RangeControlProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(value: number | 'custom'): void {
    if (value === 'custom') {
      setIsSheetOpen(true);
    } else {
      onChange({ ...config, rangeDays: value, startDate: null, endDate: null, bucket: null });
    }
  }

  function applyCustomRange({ startDay, endDay }: DayRange): void {
    onChange({
      ...config,
      startDate: formatIsoDate(startDay),
      endDate: formatIsoDate(endDay),
      bucket: null,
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
        value={getCustomRange(config) ? 'custom' : config.rangeDays}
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
