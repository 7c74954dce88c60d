import type { ThemePreference } from '../types';
import type { BillingService } from './billing';
import type { Clock, DeviceLocale, DialogFocus, FlagStore, Haptics } from './device';
import type { FileService } from './files';
import type { Pickers } from './pickers';
import type { ReminderScheduler } from './reminders';
import type { SqlDriver } from './sql';
import type { WidgetHost } from './widgets';

/** What an entry point injects into `App`. A capability that the platform lacks is absent. */
export interface Services {
  sql: SqlDriver;
  clock: Clock;
  getLocale(): DeviceLocale;
  flags: FlagStore;
  files: FileService;
  pickers: Pickers;
  haptics?: Haptics;
  dialogFocus?: DialogFocus;
  /** Themes what the system draws for the app: dialogs, menus and the navigation bar. */
  applySystemTheme?(theme: ThemePreference): void;
  /** Opens the print dialog for a complete HTML document. */
  printHtml?(html: string): void;
  billing?: BillingService;
  reminders?: ReminderScheduler;
  widgets?: WidgetHost;
}
