import type { Settings } from '@tadween/domain/records/settings.ts'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings.store, (state) => state.values[key])
}
