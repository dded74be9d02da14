import type { KeyValueStore } from '@tadween/mobile/platform/services/storage.ts'

type Namespace = 'settings' | 'keychain' | 'store'

export function createKeyValueStore(namespace: Namespace): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  }
}

export function clearKeyValueStore(namespace: Namespace): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(`${namespace}:`)) localStorage.removeItem(key)
  }
}
