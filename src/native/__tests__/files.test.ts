import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeFiles } from '../files';

// These doubles follow the libraries' JavaScript APIs, on a real temporary directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const directory = fs.mkdtempSync(`${require('node:os').tmpdir()}/daynotch cache `);
  return {
    CachesDirectoryPath: directory,
    TemporaryDirectoryPath: directory,
    appendFile: fs.promises.appendFile,
    writeFile: fs.promises.writeFile,
    stat: path => fs.promises.stat(path.replace('file://', '')),
    exists: async path => fs.existsSync(path.replace('file://', '')),
    unlink: path => fs.promises.rm(path.replace('file://', ''), { recursive: true }),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    readDir: async path =>
      fs.readdirSync(path).map(name => ({ name, path: `${path}/${name}`, mtime: new Date() })),
    read: async (path, length, start, encoding) =>
      fs.readFileSync(path.replace('file://', '')).toString(encoding, start, start + length),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const COPY_DIRECTORY = `${CachesDirectoryPath}/E621E1F8-C36C-495A-93FC-0C247A3E6E5F`;

const createCsvFile = () => nativeFiles.createFile('entries.csv', 'text/csv');

function pickText(text, size = Buffer.byteLength(text)) {
  pick.mockResolvedValue([{ uri: 'content://provider/1', name: 'backup.json', size }]);
  keepLocalCopy.mockImplementation(async () => {
    mkdirSync(COPY_DIRECTORY);
    writeFileSync(`${COPY_DIRECTORY}/picked`, text);
    return [{ status: 'success', localUri: encodeURI(`file://${COPY_DIRECTORY}/picked`) }];
  });
  return nativeFiles.pickFile();
}

beforeEach(() => {
  mkdirSync(CachesDirectoryPath, { recursive: true });
});
afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('a second export under the same name shares only its own content', async () => {
  await (await createCsvFile()).append('fifty rows');
  const file = await createCsvFile();
  await file.append('two');
  Share.open.mockResolvedValue({ success: true });
  await file.deliver('share');
  expect(readFileSync(new URL(Share.open.mock.lastCall[0].url), 'utf8')).toBe('two');
});

test.each(['share', 'save'])('closing the %s dialog is a cancellation', async method => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  saveDocuments.mockRejectedValue(CANCELLATION);
  expect(await (await createCsvFile()).deliver(method)).toBe('cancelled');
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
  await expect((await createCsvFile()).deliver('save')).rejects.toThrow('No data was copied');
});

test('closing the picker gives no file', async () => {
  pick.mockRejectedValue(CANCELLATION);
  expect(await nativeFiles.pickFile()).toBeNull();
});

test('a picked file of known size is not copied before it is read', async () => {
  await pickText('{}');
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('an unknown size is read from the copy', async () => {
  expect((await pickText('{}', null)).byteLength).toBe(2);
});

test('characters on a chunk boundary are decoded intact', async () => {
  const text = '😀'.repeat(100_000);
  const chunks = [];
  await (await pickText(`\uFEFF${text}`)).readTextChunks(chunk => chunks.push(chunk));
  expect(chunks).toHaveLength(2);
  expect(chunks.join('')).toBe(text);
});

test('release deletes the copy', async () => {
  await (await pickText('{}', null)).release();
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('deleteTemporaryFiles deletes exports and picked copies, and nothing else', async () => {
  await createCsvFile();
  await pickText('{}', null);
  mkdirSync(`${CachesDirectoryPath}/app.daynotch-Inbox`);
  mkdirSync(`${CachesDirectoryPath}/other`);
  await nativeFiles.deleteTemporaryFiles();
  expect(readdirSync(CachesDirectoryPath)).toEqual(['other']);
});
