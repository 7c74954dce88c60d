import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ListRow';
import { OptionSheet, type SelectOption } from '../sheets/OptionSheet';
import { SheetPortal } from '../sheets/SheetPortal';

interface SelectRowProps<Value> {
  label: string;
  /** Shown below the title of the sheet. */
  hint?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A list row that shows the selected option and opens a sheet of all options. */
export function SelectRow<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? t('common.choose');
  return (
    <>
      <ListRow
        title={label}
        accessibilityLabel={t('common.labelledValue', { label, value: valueLabel })}
        value={
          <AppText variant="bodyBold" tone="action">
            {valueLabel}
          </AppText>
        }
        trailing={<Icon name="chevronDown" size={16} tone="quiet" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetPortal>
          <OptionSheet
            title={label}
            subtitle={hint}
            options={options}
            value={value}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
