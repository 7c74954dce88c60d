import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionTask } from '../../context/useRunAction';
import { useSubmission } from '../../context/useSubmission';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ErrorText } from '../ErrorText';
import { Sheet } from './Sheet';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
  /** Must close the dialog when it succeeds. A failure is shown in the dialog. */
  onConfirm: ActionTask;
  onClose(): void;
}

/** Asks before an action that cannot be undone. Render it in a `SheetPortal`. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isConfirmDisabled,
  children,
  onConfirm,
  onClose,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const { submit, isPending, getError } = useSubmission();

  // Closing would not stop a running `onConfirm`, which may navigate when it finishes.
  function closeUnlessPending(): void {
    if (!isPending) {
      onClose();
    }
  }

  const footer = (
    <>
      <ErrorText message={getError()} />
      <Button
        label={confirmLabel}
        variant="danger"
        disabled={isConfirmDisabled}
        isBusy={isPending}
        onPress={() => submit(onConfirm)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        disabled={isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={closeUnlessPending}>
      <AppText tone="normal">{message}</AppText>
      {children}
    </Sheet>
  );
}
