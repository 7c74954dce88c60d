import { useRef, useState } from 'react';
import { pickSpreadsheet, type SpreadsheetFile } from '../../actions/spreadsheet/pickSpreadsheet';
import {
  previewSpreadsheet,
  type SpreadsheetPreview,
} from '../../actions/spreadsheet/previewSpreadsheet';
import { createPhaseMonitor, reportProgress } from '../../actions/transfer/monitor';
import { SpreadsheetFileError } from '../../domain/spreadsheet/fileError';
import type { ImportChoices } from '../../domain/spreadsheet/types';
import { type TransferTask, useTransfer } from '../shared/transfer/useTransfer';

interface OpenFile {
  file: SpreadsheetFile;
  choices: ImportChoices;
  preview: SpreadsheetPreview;
}

const NO_CHOICES: ImportChoices = { answers: {}, targets: {} };
const PARSING_SHARE = 0.3;

/** The picked file, and its preview under the user's choices. */
export function useSpreadsheetPreview() {
  const transfer = useTransfer();
  const [openFile, setOpenFile] = useState<OpenFile | null>(null);
  const [fileError, setFileError] = useState<SpreadsheetFileError | null>(null);
  const pendingChoices = useRef<ImportChoices | null>(null);

  async function loadPreview(task: TransferTask<OpenFile | null>): Promise<void> {
    await transfer.run(async (context, monitor) => {
      try {
        const loadedFile = await task(context, monitor);
        if (loadedFile) {
          setOpenFile(loadedFile);
          setFileError(null);
        }
      } catch (error) {
        if (!(error instanceof SpreadsheetFileError)) {
          throw error;
        }
        setOpenFile(null);
        setFileError(error);
      } finally {
        pendingChoices.current = null;
      }
    });
  }

  function pickFile(): Promise<void> {
    return loadPreview(async (context, monitor) => {
      const file = await pickSpreadsheet(context, createPhaseMonitor(monitor, 0, PARSING_SHARE));
      if (!file) {
        return null;
      }
      const previewMonitor = createPhaseMonitor(monitor, PARSING_SHARE, 1);
      const preview = await previewSpreadsheet(context, file, NO_CHOICES, previewMonitor);
      return { file, choices: NO_CHOICES, preview };
    });
  }

  async function changeChoices({ answers, targets }: Partial<ImportChoices>): Promise<void> {
    if (!openFile) {
      return;
    }
    const { file } = openFile;
    const previous = pendingChoices.current ?? openFile.choices;
    pendingChoices.current = {
      answers: { ...previous.answers, ...answers },
      targets: { ...previous.targets, ...targets },
    };
    await loadPreview(async (context, monitor) => {
      reportProgress(monitor, 0);
      let { choices, preview } = openFile;
      // A choice that is made while this task runs starts no task of its own.
      while (pendingChoices.current && pendingChoices.current !== choices) {
        choices = pendingChoices.current;
        preview = await previewSpreadsheet(context, file, choices, monitor);
      }
      return { file, choices, preview };
    });
  }

  return { openFile, fileError, transfer, pickFile, changeChoices };
}
