import { Platform } from 'react-native';
import type { Services } from '../services';
import {
  applySystemTheme,
  getNativeLocale,
  nativeClock,
  nativeFlags,
  nativeHaptics,
} from './device';
import { nativeFiles } from './files';
import { androidPickers } from './pickers/androidPickers';
import { iosPickers } from './pickers/iosPickers';
import { createNotifeeScheduler } from './reminders/scheduler';
import { nativeSqlDriver } from './sqlDriver';
import { createNativeWidgetHost } from './widgetHost';

export function createNativeServices(): Services {
  return {
    sql: nativeSqlDriver,
    clock: nativeClock,
    getLocale: getNativeLocale,
    flags: nativeFlags,
    files: nativeFiles,
    pickers: Platform.OS === 'ios' ? iosPickers : androidPickers,
    haptics: nativeHaptics,
    applySystemTheme,
    reminders: createNotifeeScheduler(nativeClock, nativeFlags),
    widgets: createNativeWidgetHost(),
  };
}
