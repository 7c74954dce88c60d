import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../services/sql';

// `location` is relative to DocumentDirectoryPath on both platforms.
const DATABASE = { name: 'daynotch.sqlite', location: 'database' };

function openConnection(): NitroSQLiteConnection {
  try {
    return open(DATABASE);
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // The native connection outlives a JS reload. Closing it rolls back an unfinished transaction.
    NitroSQLite.native.close(DATABASE.name);
    return open(DATABASE);
  }
}

export const nativeSqlDriver: SqlDriver = {
  async open() {
    // The attribute keeps the directory out of iCloud backups; Android's rules are in its manifest.
    await mkdir(`${DocumentDirectoryPath}/${DATABASE.location}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    const connection = openConnection();
    return {
      // Only asynchronous calls are queued: a synchronous call throws while another one runs.
      async execute<Row>(sql: string, params: readonly SqlValue[] = []) {
        const { rows } = await connection.executeAsync(sql, [...params]);
        return rows._array as Row[];
      },
      close: async () => connection.close(),
    };
  },
};
