import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ErrorText } from '../../../components/ErrorText';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { Sheet } from '../../../components/sheets/Sheet';
import { useBlockTouchesOnClose } from '../../../components/sheets/SheetHost';
import { SPACE } from '../../../theme';
import { EntryDetails } from './EntryDetails';
import { Keypad } from './Keypad';
import type { EntryForm } from './useEntryForm';

/** In a shorter window a fixed keypad would leave no room for the fields, so it scrolls with them. */
const MIN_FIXED_KEYPAD_WINDOW_HEIGHT = 500;

interface EntryFormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'footer'> {
  form: EntryForm;
  /** A button before Save. */
  secondaryButton?: ReactNode;
  onSave(): void;
}

/** Adds the date, time, note, keypad and Save to the value fields in `children`. */
export function EntryFormSheet({
  form,
  secondaryButton,
  children,
  onSave,
  ...sheetProps
}: EntryFormSheetProps) {
  const { t } = useTranslation();
  useBlockTouchesOnClose();
  const isKeypadFixed = useWindowDimensions().height >= MIN_FIXED_KEYPAD_WINDOW_HEIGHT;
  const changedParameters = form.parameters.filter(form.isValueChanged);
  // One number or option is quicker to enter again than a question is to answer.
  const hasInputWorthKeeping =
    form.isNoteChanged ||
    changedParameters.length > 1 ||
    changedParameters.some(({ type }) => type === 'text');
  const keypad = form.keypadParameter && (
    <Keypad rules={form.keypadParameter} onPressKey={form.pressKey} />
  );
  const footer = (
    <>
      {isKeypadFixed && keypad}
      <ErrorText message={form.getError()} />
      <View style={styles.buttons}>
        {secondaryButton ? <View style={styles.secondaryButton}>{secondaryButton}</View> : null}
        <View style={styles.saveButton}>
          <Button label={t('common.save')} onPress={onSave} />
        </View>
      </View>
    </>
  );
  return (
    <Sheet {...sheetProps} activeInputRef={form.activeInputRef} footer={footer}>
      {children}
      <EntryDetails form={form} />
      {!isKeypadFixed && keypad}
      <DiscardGuard hasUnsavedChanges={hasInputWorthKeeping && !form.isPending} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  secondaryButton: { flex: 1 },
  saveButton: { flex: 2 },
});
