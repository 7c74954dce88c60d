import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { pathForGroup } from '@dr.pogodin/react-native-fs';
import DaynotchSystem from '../specs/NativeDaynotchSystem';
import { createNativeWidgetHost } from '../widgetHost';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    pathForGroup: jest.fn(),
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
    writeFile: fs.promises.writeFile,
  };
});
jest.mock('../specs/NativeDaynotchSystem', () => ({
  replaceFile: jest.fn(require('node:fs').promises.rename),
  reloadWidgets: jest.fn(),
  clearWidgetBindings: jest.fn(),
  canPinWidget: () => false,
}));

let groupDirectory;
const readSnapshot = () => JSON.parse(readFileSync(`${groupDirectory}/widgets/snapshot.json`));

beforeEach(() => {
  jest.clearAllMocks();
  groupDirectory = mkdtempSync(`${tmpdir()}/widget-host-`);
  pathForGroup.mockResolvedValue(groupDirectory);
});

afterEach(() => rmSync(groupDirectory, { recursive: true }));

test('widgets are redrawn after the new snapshot is in place', async () => {
  const host = createNativeWidgetHost();
  await host.publish({ writtenAt: 1 });
  DaynotchSystem.reloadWidgets.mockImplementationOnce(readSnapshot);
  await host.publish({ writtenAt: 2 });
  expect(DaynotchSystem.reloadWidgets).toHaveLastReturnedWith({ writtenAt: 2 });
});

test('a failed publish leaves the previous snapshot intact', async () => {
  const host = createNativeWidgetHost();
  await host.publish({ writtenAt: 1 });
  DaynotchSystem.replaceFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(host.publish({ writtenAt: 2 })).rejects.toThrow('ENOSPC');
  expect(readSnapshot()).toEqual({ writtenAt: 1 });
});

test('a failed publish does not block the next one', async () => {
  const host = createNativeWidgetHost();
  DaynotchSystem.replaceFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await Promise.allSettled([host.publish({ writtenAt: 1 }), host.publish({ writtenAt: 2 })]);
  expect(readSnapshot()).toEqual({ writtenAt: 2 });
});

test('clear leaves no file, even during a publish', async () => {
  const host = createNativeWidgetHost();
  await Promise.all([host.publish({ writtenAt: 1 }), host.clear()]);
  expect(readdirSync(groupDirectory)).toEqual([]);
});

test('clear redraws the widgets when no snapshot exists', async () => {
  await createNativeWidgetHost().clear();
  expect(DaynotchSystem.reloadWidgets).toHaveBeenCalledTimes(1);
});
