import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from './ConfirmationDialog';
import { SheetPortal } from './SheetPortal';

interface DiscardDialogProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <SheetPortal>
      <ConfirmationDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={async () => onDiscard()}
        onClose={onClose}
      />
    </SheetPortal>
  );
}

interface DiscardGuardProps {
  /** Must be false by the time a successful save closes the route: `isDirty && !isPending`. */
  hasUnsavedChanges: boolean;
}

/** Asks before the enclosing route closes with unsaved input. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
