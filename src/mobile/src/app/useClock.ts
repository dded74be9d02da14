import { toCalendarDate } from '@tadween/domain/time/zonedTime.ts'
import { useCallback, useSyncExternalStore } from 'react'
import { useApp } from './AppContext.ts'
import { useTimeZone } from './deviceState.ts'

const TICK_INTERVAL_MS = 20_000

/** Renders again when the primitive that `selectValue` derives from the current time changes. */
export function useClock<Value extends string | number>(
  selectValue: (nowMs: number) => Value
): Value {
  const { deviceState } = useApp()
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, TICK_INTERVAL_MS)
      const unsubscribe = deviceState.subscribe(listener)
      return () => {
        clearInterval(timer)
        unsubscribe()
      }
    },
    [deviceState]
  )
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()))
}

export function useToday(): string {
  const timeZone = useTimeZone()
  return useClock((nowMs) => toCalendarDate(nowMs, timeZone))
}
