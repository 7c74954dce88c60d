import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import type { DayRange } from '../../types';
import { Button } from '../controls/Button';
import { DateRow } from '../controls/DateTimeChips';
import { RowCard } from '../ListRow';
import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  initialRange: DayRange;
  onApply(range: DayRange): void;
  /** Also called after `onApply`. */
  onClose(): void;
}

/** Chooses a range that ends no later than today. Render it in a `SheetPortal`. */
export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const [fromDay, setFromDay] = useState(Math.min(initialRange.startDay, today));
  const [toDay, setToDay] = useState(Math.min(initialRange.endDay, today));

  function applyRange(): void {
    onApply({ startDay: Math.min(fromDay, toDay), endDay: Math.max(fromDay, toDay) });
    onClose();
  }

  return (
    <Sheet
      title={t('common.dateRange.title')}
      footer={<Button label={t('common.apply')} onPress={applyRange} />}
      onClose={onClose}
    >
      <RowCard>
        <DateRow
          label={t('common.dateRange.from')}
          day={fromDay}
          maxDay={today}
          onChange={setFromDay}
        />
        <DateRow label={t('common.dateRange.to')} day={toDay} maxDay={today} onChange={setToDay} />
      </RowCard>
    </Sheet>
  );
}
