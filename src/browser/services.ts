import type { Services } from '../services';
import { browserClock, browserFlags, getBrowserLocale } from './device';
import { browserDialogFocus } from './dialogFocus';
import { applyDocumentTheme } from './documentTheme';
import { browserFiles } from './files';
import { browserPickers } from './pickers';
import { printHtml } from './printHtml';
import { createWorkerSqlDriver } from './sql/workerSqlDriver';

export function createBrowserServices(): Services {
  return {
    sql: createWorkerSqlDriver(),
    clock: browserClock,
    getLocale: getBrowserLocale,
    flags: browserFlags,
    files: browserFiles,
    pickers: browserPickers,
    dialogFocus: browserDialogFocus,
    applySystemTheme: applyDocumentTheme,
    printHtml,
  };
}
