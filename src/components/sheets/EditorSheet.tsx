import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../controls/Button';
import { ErrorText } from '../ErrorText';
import { DiscardDialog } from './DiscardGuard';
import { Sheet } from './Sheet';

interface EditorSheetProps extends Omit<ComponentProps<typeof Sheet>, 'actions' | 'footer'> {
  /** Shown above Save: the failure that no field of the form shows. */
  error: string | null;
  /** Closing the sheet asks first. */
  hasTypedText?: boolean;
  saveLabel?: string;
  /** A button below Save. */
  secondaryButton?: ReactNode;
  deleteAction?: { label: string; onPress(): void };
  onSave(): void;
}

/** A sheet that saves one record and may delete it. Render it in a `SheetPortal`. */
export function EditorSheet({
  error,
  hasTypedText,
  saveLabel,
  secondaryButton,
  deleteAction,
  children,
  onSave,
  onClose,
  ...sheetProps
}: EditorSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const footer = (
    <>
      <ErrorText message={error} />
      <Button label={saveLabel ?? t('common.save')} onPress={onSave} />
      {secondaryButton}
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      actions={deleteAction && <IconButton {...deleteAction} icon="trash" tone="danger" isPlain />}
      footer={footer}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
