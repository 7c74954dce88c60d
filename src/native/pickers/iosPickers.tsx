import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { usePalette } from '../../context/theme';
import type { DatePickerProps, Pickers, TimePickerProps } from '../../services/pickers';
import { nativeClock } from '../device';
import { createDateOptions, createTimeOptions } from './pickerOptions';

type PickerOptions = ReturnType<typeof createDateOptions | typeof createTimeOptions>;

interface PickerSheetProps {
  value: number;
  createOptions(draft: number, setDraft: (draft: number) => void): PickerOptions;
  onChange(value: number): void;
  onClose(): void;
}

/** UIDatePicker reports each intermediate value, so the sheet holds a draft until Done. */
function PickerSheet({ value, createOptions, onChange, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draft, setDraft] = useState(value);
  const options = createOptions(draft, setDraft);

  function confirmDraft(): void {
    onClose();
    onChange(draft);
  }

  return (
    <Sheet
      title={t(`common.pickerTitles.${options.mode}`)}
      footer={<Button label={t('common.done')} onPress={confirmDraft} />}
      onClose={onClose}
    >
      <DateTimePicker
        {...options}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={palette.colorScheme}
        accentColor={palette.action}
        style={styles.picker}
      />
    </Sheet>
  );
}

interface SheetPickerProps extends Omit<PickerSheetProps, 'onClose'> {
  accessibilityLabel: string;
  children: ReactNode;
}

function SheetPicker({ accessibilityLabel, children, ...sheetProps }: SheetPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <SheetPortal>
          <PickerSheet {...sheetProps} onClose={() => setIsOpen(false)} />
        </SheetPortal>
      )}
    </>
  );
}

function DatePicker(props: DatePickerProps) {
  return (
    <SheetPicker
      {...props}
      value={props.day}
      createOptions={(day, onChange) => createDateOptions({ ...props, day, onChange }, nativeClock)}
    />
  );
}

function TimePicker(props: TimePickerProps) {
  return (
    <SheetPicker
      {...props}
      value={props.minuteOfDay}
      createOptions={(minuteOfDay, onChange) => createTimeOptions({ minuteOfDay, onChange })}
    />
  );
}

export const iosPickers: Pickers = { DatePicker, TimePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
