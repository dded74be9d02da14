import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import type { RecorderState } from './recorderController.ts'

export function useRecorderState<Key extends keyof RecorderState>(key: Key): RecorderState[Key] {
  return useStore(useApp().recorder.store, (state) => state[key])
}
