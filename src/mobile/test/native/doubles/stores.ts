import type AsyncStorage from '@react-native-async-storage/async-storage'
import type * as Sqlite from 'expo-sqlite'
import type * as Keychain from 'react-native-keychain'
import type { SqlValue } from '#src/platform/services/storage.ts'
import { createMemorySqliteDriver } from '../../sqliteDriver.ts'
import { defineState, phone, type Double } from './phone.ts'

export const stores = defineState(() => ({
  isKeychainLocked: false,
  passwords: new Map<string | undefined, string>(),
  settings: new Map<string, string>(),
}))

export const asyncStorage = {
  getItem: async (key) => stores.settings.get(key) ?? null,
  setItem: async (key, value) => void stores.settings.set(key, value),
  removeItem: async (key) => void stores.settings.delete(key),
} satisfies Double<typeof AsyncStorage>

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  async getGenericPassword(options) {
    if (stores.isKeychainLocked) throw new Error('User interaction is not allowed.')
    const password = stores.passwords.get(options?.service)
    return password === undefined ? false : { password }
  },
  async setGenericPassword(_username, password, options) {
    // iOS deletes the entry, then adds it.
    await Promise.resolve(stores.passwords.delete(options?.service))
    stores.passwords.set(options?.service, password)
    return { service: options?.service }
  },
  resetGenericPassword: async (options) => stores.passwords.delete(options?.service),
} satisfies Double<typeof Keychain>

export const sqlite = {
  async openDatabaseAsync(_name, options) {
    if (options?.finalizeUnusedStatementsBeforeClosing !== false) {
      throw new Error('Closing this database would free the statements of FTS5 twice.')
    }
    const driver = await createMemorySqliteDriver()
    return {
      execAsync: async (sql) => void (await driver.executeQuery(sql, [])),
      prepareAsync: async (sql) => ({
        finalizeAsync: async () => {},
        async executeForRawResultAsync(params: unknown) {
          if (phone.isStorageFull) throw new Error('Error code 13: database or disk is full')
          const rows = await driver.executeQuery(sql, params as SqlValue[])
          return { getAllAsync: async () => rows }
        },
      }),
    }
  },
} satisfies Double<typeof Sqlite>
