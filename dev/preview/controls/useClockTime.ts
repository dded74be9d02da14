import { useSyncExternalStore } from 'react'

function subscribeToSeconds(listener: () => void) {
  const timerId = setInterval(listener, 1000)
  return () => clearInterval(timerId)
}

/** The local time as `HH:mm`. */
export function useClockTime(): string {
  return useSyncExternalStore(subscribeToSeconds, () => new Date().toTimeString().slice(0, 5))
}
