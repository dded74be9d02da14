import { hash } from 'node:crypto'
import type {
  FileService,
  KeyValueStore,
  SqliteDriver,
} from '@tadween/mobile/platform/services/storage.ts'
import { createMemorySqliteDriver } from '@tadween/mobile/test/sqliteDriver.ts'

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  }
}

function createMemoryFiles(contents: Map<string, Uint8Array>): FileService {
  const getBytes = (path: string) => contents.get(path) ?? new Uint8Array()
  return {
    getByteCount: async (path) => contents.get(path)?.length ?? null,
    readBytes: async (path, offset, length) =>
      new Uint8Array(getBytes(path).subarray(offset, offset + length)),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    appendBytes: async (path, bytes) =>
      void contents.set(path, Buffer.concat([getBytes(path), bytes])),
    computeSha256: async (path) => hash('sha256', getBytes(path)),
    async move(sourcePath, targetPath) {
      contents.set(targetPath, getBytes(sourcePath)).delete(sourcePath)
    },
    async remove(removedPath) {
      for (const path of contents.keys())
        if (`${path}/`.startsWith(`${removedPath}/`)) contents.delete(path)
    },
    getFreeByteCount: async () => Number.MAX_SAFE_INTEGER,
  }
}

export type PhoneStorage = Awaited<ReturnType<typeof createPhoneStorage>>

/** Everything on a phone that outlives the app's process. */
export async function createPhoneStorage() {
  const fileContents = new Map<string, Uint8Array>()
  const sqlite: SqliteDriver = await createMemorySqliteDriver()
  return {
    sqlite,
    fileContents,
    files: createMemoryFiles(fileContents),
    keychain: createMemoryStore(),
    settingsStore: createMemoryStore(),
    billingStore: createMemoryStore(),
  }
}
