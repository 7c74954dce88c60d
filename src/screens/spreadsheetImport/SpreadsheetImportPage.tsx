import { sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CompletedImport,
  importSpreadsheet,
} from '../../actions/spreadsheet/importSpreadsheet';
import type { SpreadsheetPreview } from '../../actions/spreadsheet/previewSpreadsheet';
import { Button } from '../../components/controls/Button';
import { StackScreen } from '../../components/Screen';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useFormatter } from '../../context/formatter';
import { useShowToast } from '../../context/toast';
import { useGoBack } from '../../context/useGoBack';
import { listOpenQuestions } from '../../domain/spreadsheet/questions';
import { ImportResultSheet } from '../shared/transfer/ImportResultSheet';
import { TransferProgressSheet } from '../shared/transfer/TransferProgressSheet';
import { useTransfer } from '../shared/transfer/useTransfer';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { useSpreadsheetPreview } from './useSpreadsheetPreview';

interface NextStepButtonProps {
  preview: SpreadsheetPreview | undefined;
  onPickFile(): void;
  onImport(preview: SpreadsheetPreview): void;
}

function NextStepButton({ preview, onPickFile, onImport }: NextStepButtonProps) {
  const { t } = useTranslation();
  const { formatEntryCount } = useFormatter();
  if (!preview) {
    return <Button label={t('spreadsheet.chooseFile')} icon="document" onPress={onPickFile} />;
  }
  const questionCount = listOpenQuestions(preview.questions).length;
  const entryCount = sum(preview.columns, column => column.newEntries.length);
  if (questionCount === 0 && entryCount === 0) {
    return <Button label={t('spreadsheet.chooseAnotherFile')} onPress={onPickFile} />;
  }
  const label =
    questionCount > 0
      ? t('spreadsheet.footer.answer', { count: questionCount })
      : t('spreadsheet.footer.import', { entries: formatEntryCount(entryCount) });
  return <Button label={label} disabled={questionCount > 0} onPress={() => onImport(preview)} />;
}

export function SpreadsheetImportPage() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { openFile, fileError, transfer, pickFile, changeChoices } = useSpreadsheetPreview();
  const importTransfer = useTransfer();
  const undoTransfer = useTransfer();
  const [completedImport, setCompletedImport] = useState<CompletedImport | null>(null);

  async function importPreview(preview: SpreadsheetPreview): Promise<void> {
    const isPreviewOutdated = transfer.progress !== null;
    if (isPreviewOutdated || completedImport) {
      return;
    }
    await importTransfer.run(async (context, monitor) => {
      setCompletedImport(await importSpreadsheet(context, preview, monitor));
      context.services.haptics?.trigger('success');
    });
  }

  async function undoImport({ undo }: CompletedImport): Promise<void> {
    await undoTransfer.run(async (_context, monitor) => {
      await undo(monitor);
      setCompletedImport(null);
      showToast({ message: t('spreadsheet.undone') });
    });
  }

  return (
    <StackScreen
      // A new key scrolls back to the top.
      key={openFile?.file.name ?? fileError?.reason}
      width={openFile ? 'panes' : 'column'}
      title={t('screens.SpreadsheetImport')}
      footer={
        <NextStepButton
          preview={openFile?.preview}
          onPickFile={pickFile}
          onImport={importPreview}
        />
      }
    >
      {openFile ? (
        <ImportPreview
          fileName={openFile.file.name}
          preview={openFile.preview}
          onChangeChoices={changeChoices}
          onPickFile={pickFile}
        />
      ) : (
        <ImportIntro fileError={fileError} />
      )}
      <TransferProgressSheet title={t('spreadsheet.progress.reading')} transfer={transfer} />
      <TransferProgressSheet
        title={t('spreadsheet.progress.importing')}
        transfer={importTransfer}
      />
      <TransferProgressSheet title={t('spreadsheet.progress.undoing')} transfer={undoTransfer} />
      {completedImport && undoTransfer.progress === null && (
        <SheetPortal>
          <ImportResultSheet
            result={completedImport.result}
            extraActions={
              <Button
                label={t('common.undo')}
                variant="text"
                icon="restore"
                onPress={() => undoImport(completedImport)}
              />
            }
            onClose={goBack}
          />
        </SheetPortal>
      )}
    </StackScreen>
  );
}
