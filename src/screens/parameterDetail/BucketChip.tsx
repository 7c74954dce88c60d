import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import type { ChartBucket } from '../../domain/chartBuckets';

interface BucketChipProps {
  buckets: readonly ChartBucket[];
  value: ChartBucket;
  onChange(bucket: ChartBucket): void;
}

export function BucketChip({ buckets, value, onChange }: BucketChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('detail.bucketLabel');
  const label = t(`detail.buckets.${value}`);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('common.labelledValue', { label: title, value: label })}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetPortal>
          <OptionSheet
            title={title}
            options={buckets.map(bucket => ({
              value: bucket,
              label: t(`detail.buckets.${bucket}`),
            }))}
            value={value}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
