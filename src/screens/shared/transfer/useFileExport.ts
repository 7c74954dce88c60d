import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFile } from '../../../actions/transfer/writeExportFile';
import { useServices } from '../../../context/services';
import { useShowToast } from '../../../context/toast';
import type { DeliveryMethod } from '../../../services/files';
import { type Transfer, type TransferTask, useTransfer } from './useTransfer';

export interface FileExport {
  /** Writes the file and delivers it, or asks how where the platform has several methods. */
  start(writeFile: TransferTask<ExportFile>): Promise<void>;
  transfer: Transfer;
  /** The file that waits for the user to choose a method. */
  pendingFile: ExportFile | null;
  deliverFile(file: ExportFile, method: DeliveryMethod): Promise<void>;
  discardFile(file: ExportFile): Promise<void>;
}

/** Pass the result to `FileExportSheets`. */
export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const { files, haptics } = useServices();
  const showToast = useShowToast();
  const transfer = useTransfer();
  const [pendingFile, setPendingFile] = useState<ExportFile | null>(null);

  async function deliverFile(file: ExportFile, method: DeliveryMethod): Promise<void> {
    const outcome = await transfer.run(() => file.deliver(method));
    if (outcome === 'delivered') {
      setPendingFile(null);
      haptics?.trigger('success');
      showToast({ message: t('backup.delivery.done', { fileName: file.fileName }) });
    }
  }

  async function discardFile(file: ExportFile): Promise<void> {
    setPendingFile(null);
    // `run` does nothing during a delivery, which may still be reading the file.
    await transfer.run(file.discard);
  }

  async function start(writeFile: TransferTask<ExportFile>): Promise<void> {
    const file = await transfer.run(writeFile);
    if (file && files.deliveryMethods.length > 1) {
      setPendingFile(file);
    } else if (file) {
      await deliverFile(file, files.deliveryMethods[0]);
    }
  }

  return { start, transfer, pendingFile, deliverFile, discardFile };
}
