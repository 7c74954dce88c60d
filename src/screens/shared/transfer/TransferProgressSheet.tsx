import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetPortal } from '../../../components/sheets/SheetPortal';
import { useFormatter } from '../../../context/formatter';
import type { Transfer } from './useTransfer';

/** A transfer that ends sooner shows no sheet, which would only flash. */
const SHOW_DELAY_MS = 200;

interface DelayedSheetProps {
  title: string;
  progress: number;
  onCancel(): void;
}

function DelayedSheet({ title, progress, onCancel }: DelayedSheetProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const [isShown, setIsShown] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const isFinishing = progress === 1;

  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function cancelTransfer(): void {
    if (!isFinishing) {
      setIsCancelling(true);
      onCancel();
    }
  }

  if (!isShown) {
    return null;
  }
  const footer = (
    <Button
      label={t('common.cancel')}
      variant="secondary"
      disabled={isFinishing}
      isBusy={isCancelling}
      onPress={cancelTransfer}
    />
  );
  return (
    <SheetPortal>
      <Sheet title={title} footer={footer} onClose={cancelTransfer}>
        <AppText variant="display">{formatPercent(progress)}</AppText>
        <ProgressBar label={title} ratio={progress} />
        <AppText variant="caption" tone="quiet">
          {t(isFinishing ? 'backup.progress.finishing' : 'backup.progress.hint')}
        </AppText>
      </Sheet>
    </SheetPortal>
  );
}

interface TransferProgressSheetProps {
  title: string;
  transfer: Transfer;
}

/** Render it unconditionally: it opens its own portal while `transfer` reports progress. */
export function TransferProgressSheet({ title, transfer }: TransferProgressSheetProps) {
  return transfer.progress === null ? null : (
    <DelayedSheet title={title} progress={transfer.progress} onCancel={transfer.cancel} />
  );
}
