import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import type { SessionState } from './session.ts'

export function useSession(): SessionState {
  return useStore(useApp().session.store)
}
