import { openDatabaseAsync } from 'expo-sqlite'
import {
  StorageFullError,
  type SqliteDriver,
  type SqlValue,
} from '#src/platform/services/storage.ts'
import { hasStorageFullMessage } from './storageErrors.ts'

async function openConnection() {
  const connection = await openDatabaseAsync('tadween.db', {
    // The default frees FTS5's internal statements twice, which crashes the app on teardown.
    finalizeUnusedStatementsBeforeClosing: false,
  })
  await connection.execAsync('PRAGMA journal_mode = WAL')
  return connection
}

export function createSqliteDriver(): SqliteDriver {
  const connection = openConnection()

  async function readRows(sql: string, params: SqlValue[]): Promise<unknown[][]> {
    const statement = await (await connection).prepareAsync(sql)
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params)
      return await result.getAllAsync()
    } finally {
      await statement.finalizeAsync()
    }
  }

  return {
    executeQuery: (sql, params) =>
      readRows(sql, params).catch((error: unknown) => {
        if (!hasStorageFullMessage(error)) throw error
        throw new StorageFullError(String(error), { cause: error })
      }),
  }
}
