import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm'
import type { SqliteDriver } from '@tadween/mobile/platform/services/storage.ts'
import { expose } from 'comlink'
import { DATABASE_DIRECTORY, retryWhileLocked } from './opfs.ts'

const POOL_FILE_COUNT = 6

async function waitUntilUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await waitUntilUnlocked(entry)
    else (await retryWhileLocked(() => entry.createSyncAccessHandle())).close()
  }
}

async function openDatabase(): Promise<Database> {
  const sqlite = await initializeSqlite()
  // `installOpfsSAHPoolVfs` deletes its directory when it finds one of its files locked.
  const root = await navigator.storage.getDirectory()
  await waitUntilUnlocked(await root.getDirectoryHandle(DATABASE_DIRECTORY, { create: true }))
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: DATABASE_DIRECTORY })
  // A page closed during the first launch leaves a pool too small for the journal.
  await pool.reserveMinimumCapacity(POOL_FILE_COUNT)
  return new pool.OpfsSAHPoolDb('/tadween.db')
}

let databasePromise: Promise<Database> | undefined

const driver: SqliteDriver = {
  async executeQuery(sql, params) {
    const database = await (databasePromise ??= openDatabase())
    return database.exec({ sql, bind: params, rowMode: 'array', returnValue: 'resultRows' })
  },
}

expose(driver)
