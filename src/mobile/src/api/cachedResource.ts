import { createStore } from 'zustand'
import type { z } from 'zod'
import type { KeyValueStore } from '#src/platform/services/storage.ts'
import type { ApiClient } from './client.ts'

/** The last answer to `GET path`, kept across launches so that screens never wait for the network. */
export async function loadCachedResource<Value>(
  api: ApiClient,
  storage: KeyValueStore,
  path: string,
  schema: z.ZodType<Value>
) {
  const storageKey = `cache:${path}`
  const storedValue = schema.safeParse(
    JSON.parse((await storage.getItem(storageKey)) ?? 'null')
  ).data
  const store = createStore<{ value: Value | null }>(() => ({ value: storedValue ?? null }))
  let latestVersion = 0

  function setValue(value: Value | null): void {
    latestVersion++
    store.setState({ value })
    storage.setItem(storageKey, JSON.stringify(value)).catch(console.warn)
  }

  async function fetchValue(): Promise<Value> {
    const version = ++latestVersion
    const value = await api.requestJson({ path }, schema)
    if (version === latestVersion) setValue(value)
    return value
  }

  /** Keeps the cached value when the request fails. */
  async function refreshValue(): Promise<void> {
    await fetchValue().catch(() => {})
  }

  return { store, setValue, fetchValue, refreshValue }
}
