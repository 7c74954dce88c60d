import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  pathForGroup,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { WidgetHost } from '../services/widgets';
import type { WidgetSnapshot } from '../types';
import DaynotchSystem from './specs/NativeDaynotchSystem';

// WidgetSnapshot.kt and WidgetSnapshot.swift read widgets/snapshot.json under the same roots.
const APP_GROUP = 'group.app.daynotch';

async function getSnapshotDirectory(): Promise<string> {
  const root = Platform.OS === 'ios' ? await pathForGroup(APP_GROUP) : DocumentDirectoryPath;
  return `${root}/widgets`;
}

async function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  const directory = await getSnapshotDirectory();
  const temporaryPath = `${directory}/snapshot.tmp`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(temporaryPath, JSON.stringify(snapshot), 'utf8');
  await DaynotchSystem.replaceFile(temporaryPath, `${directory}/snapshot.json`);
  await DaynotchSystem.reloadWidgets();
}

async function deleteSnapshot(): Promise<void> {
  const directory = await getSnapshotDirectory();
  if (await exists(directory)) {
    await unlink(directory);
  }
  await DaynotchSystem.clearWidgetBindings();
  await DaynotchSystem.reloadWidgets();
}

export function createNativeWidgetHost(): WidgetHost {
  let queueTail: Promise<unknown> = Promise.resolve();

  // Without the queue, a write that began before "Delete all data" could finish after it.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation, operation);
    queueTail = result;
    return result;
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    publish: snapshot => enqueueOperation(() => writeSnapshot(snapshot)),
    clear: () => enqueueOperation(deleteSnapshot),
    requestPin: DaynotchSystem.canPinWidget()
      ? configId => DaynotchSystem.pinWidget(configId)
      : undefined,
  };
}
