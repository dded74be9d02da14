import pLimit from 'p-limit'
import * as Keychain from 'react-native-keychain'
import type { KeyValueStore } from '#src/platform/services/storage.ts'

/** iOS writes by deleting and then adding, so a concurrent read would find the key absent. */
const runExclusive = pLimit(1)

function toServiceName(key: string): string {
  return `app.tadween.${key}`
}

export const keychain: KeyValueStore = {
  getItem: (key) =>
    runExclusive(async () => {
      const entry = await Keychain.getGenericPassword({ service: toServiceName(key) })
      return entry ? entry.password : null
    }),
  setItem: (key, value) =>
    runExclusive(async () => {
      const result = await Keychain.setGenericPassword(key, value, {
        service: toServiceName(key),
        // Both stay readable while the screen is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      if (!result) throw new Error(`The keychain did not store key "${key}".`)
    }),
  removeItem: (key) =>
    runExclusive(async () => {
      await Keychain.resetGenericPassword({ service: toServiceName(key) })
    }),
}
