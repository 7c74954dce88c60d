import type { BillingService } from './billing';
import type { Clock, DeviceLocale, DialogFocus, FlagStore, Haptics } from './device';
import type { FileService } from './files';
import type { Pickers } from './pickers';
import type { SqlDriver } from './sql';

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
  billing?: BillingService;
}
