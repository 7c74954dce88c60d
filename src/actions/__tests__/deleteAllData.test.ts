import { getSettings } from '../../db/settings';
import { createTestContext } from '../../test-utils/testContext';
import { loadCatalog } from '../catalog';
import { deleteAllData } from '../deleteAllData';

const NOTE = 'a private note about a biopsy';
const parameters = [
  {
    name: 'Pain',
    group: 'Health',
    tags: ['private'],
    entries: Array(500).fill(['2027-01-10T10:00', 4, NOTE]),
  },
];

test('no note remains in the bytes of the database', async () => {
  const context = await createTestContext({ parameters });
  expect(context.services.sql.getFileBytes().includes(NOTE)).toBe(true);
  await deleteAllData(context);
  expect(context.services.sql.getFileBytes().includes(NOTE)).toBe(false);
});

test('only the purchase state is kept', async () => {
  const context = await createTestContext({ parameters, settings: { theme: 'dark' }, isPro: true });
  await deleteAllData(context);
  const catalog = await context.store.read(db => loadCatalog(db, context.services.clock));
  expect(catalog).toMatchObject({
    isPro: true,
    parameters: [],
    groups: [],
    tags: [],
    settings: { theme: 'system' },
  });
});

test('flags and temporary files are deleted', async () => {
  const context = await createTestContext();
  const { flags, files } = context.services;
  await flags.setItem('filter', '"health"');
  await files.createFile('export.csv', 'text/csv');
  await deleteAllData(context);
  expect(await flags.getItem('filter')).toBeNull();
  expect(files.temporaryFiles.size).toBe(0);
});

test('a completed clean-up is not pending', async () => {
  const context = await createTestContext();
  expect(await deleteAllData(context)).toBe(true);
  expect((await context.store.read(getSettings)).erasePending).toBe(false);
});

test('a failed clean-up stays pending for the next start', async () => {
  const context = await createTestContext({ parameters });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(context.services.files, 'deleteTemporaryFiles').mockRejectedValue(new Error('EBUSY'));
  expect(await deleteAllData(context)).toBe(false);
  expect((await context.store.read(getSettings)).erasePending).toBe(true);
});
