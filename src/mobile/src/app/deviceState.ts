import { createStore, useStore } from 'zustand'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import { useApp } from './AppContext.ts'

/** Neither platform reports a time zone change to JavaScript, so the zone is polled. */
const TIME_ZONE_POLL_INTERVAL_MS = 60_000

export function createDeviceStateStore({
  device,
  network,
}: Pick<PlatformServices, 'device' | 'network'>) {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: true,
    timeZone: device.getTimeZone(),
  }))
  network.subscribe((isOnline) => store.setState({ isOnline }))
  device.subscribeToForeground((isForeground) =>
    store.setState({ isForeground, timeZone: device.getTimeZone() })
  )
  setInterval(() => {
    const timeZone = device.getTimeZone()
    if (timeZone !== store.getState().timeZone) store.setState({ timeZone })
  }, TIME_ZONE_POLL_INTERVAL_MS)
  return store
}

export function useIsOnline(): boolean {
  return useStore(useApp().deviceState, (state) => state.isOnline)
}

export function useTimeZone(): string {
  return useStore(useApp().deviceState, (state) => state.timeZone)
}
