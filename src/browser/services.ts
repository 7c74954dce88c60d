import type { Services } from '../services';
import type { SqlDriver } from '../services/sql';
import { browserClock, browserFlags, getBrowserLocale } from './device';
import { browserDialogFocus } from './dialogFocus';
import { applyDocumentTheme } from './documentTheme';
import { browserFiles } from './files';
import { browserPickers } from './pickers';
import { printHtml } from './printHtml';

export function createBrowserServices(sql: SqlDriver): Services {
  return {
    sql,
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
