import {
  getDefaultSettings,
  settingSchema,
  settingsSchema,
  type Setting,
  type Settings,
} from '@tadween/domain/records/settings.ts'
import { getNextUpdatedAt } from '@tadween/domain/rules/updatedAt.ts'
import { z } from 'zod'
import { createStore } from 'zustand'
import type { ServerClock } from '#src/api/serverClock.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'

const STORAGE_KEY = 'settings'

interface SettingsState {
  values: Settings
  /** The settings that the user changed, including those that only a newer release knows. */
  records: Setting[]
}

export type SettingsService = Awaited<ReturnType<typeof loadSettings>>

export async function loadSettings(
  { settingsStore, device }: Pick<PlatformServices, 'settingsStore' | 'device'>,
  clock: ServerClock
) {
  function createState(records: Setting[]): SettingsState {
    const values = getDefaultSettings(device.getLanguageTag())
    for (const { id, value } of records)
      Object.assign(values, settingsSchema.safeParse({ ...values, [id]: value }).data)
    return { values, records }
  }

  const storedRecords = z
    .array(settingSchema)
    .parse(JSON.parse((await settingsStore.getItem(STORAGE_KEY)) ?? '[]'))
  const store = createStore(() => createState(storedRecords))

  /** Replaces the records that have the same ids, keeping the given `updatedAt` values. */
  async function writeRecords(newRecords: Setting[]): Promise<void> {
    const keptRecords = store
      .getState()
      .records.filter(({ id }) => !newRecords.some((record) => record.id === id))
    store.setState(createState([...keptRecords, ...newRecords]))
    await settingsStore.setItem(STORAGE_KEY, JSON.stringify(store.getState().records))
  }

  function updateSetting<Key extends keyof Settings>(id: Key, value: Settings[Key]): Promise<void> {
    const previousRecord = store.getState().records.find((record) => record.id === id)
    return writeRecords([
      {
        ...previousRecord,
        id,
        value,
        updatedAt: getNextUpdatedAt(clock.getNowMs(), previousRecord?.updatedAt),
      },
    ])
  }

  return { store, getSettings: () => store.getState().values, updateSetting, writeRecords }
}
