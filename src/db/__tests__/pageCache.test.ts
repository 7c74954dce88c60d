import { createMemorySqlDriver } from '../../test-utils/memorySqlDriver';
import { runWithImportCache } from '../pageCache';

test('the cache size is restored after a large import fails', async () => {
  const { connection } = createMemorySqlDriver();
  await connection.execute('PRAGMA cache_size = -2048');
  const failImport = () => Promise.reject(new Error('import failed'));
  await expect(runWithImportCache(connection, 1_000_000, failImport)).rejects.toThrow(
    'import failed',
  );
  expect(await connection.execute('PRAGMA cache_size')).toEqual([{ cache_size: -2048 }]);
});
