import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { SELECTABLE_PERIODS } from '../../domain/periodSelection';
import type { DayRange } from '../../types';
import type { PeriodControls } from './usePeriodSelection';

interface PeriodSwitcherProps {
  controls: PeriodControls;
  /** The dates that the custom range sheet opens with. */
  visibleRange: DayRange;
}

export function PeriodSwitcher({ controls, visibleRange }: PeriodSwitcherProps) {
  const { t } = useTranslation();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  return (
    <>
      <SegmentedControl
        label={t('detail.periodLabel')}
        options={SELECTABLE_PERIODS.map(value => ({ value, label: t(`detail.periods.${value}`) }))}
        value={controls.selection.period}
        onChange={period =>
          period === 'custom' ? setIsChoosingRange(true) : controls.selectPeriod(period)
        }
      />
      {isChoosingRange && (
        <SheetPortal>
          <DateRangeSheet
            initialRange={visibleRange}
            onApply={controls.selectRange}
            onClose={() => setIsChoosingRange(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
