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

  function refreshTimeZone() {
    const timeZone = device.getTimeZone()
    if (timeZone !== store.getState().timeZone) store.setState({ timeZone })
  }
  let pollTimer = setInterval(refreshTimeZone, TIME_ZONE_POLL_INTERVAL_MS)
  device.subscribeToForeground((isForeground) => {
    clearInterval(pollTimer)
    if (isForeground) pollTimer = setInterval(refreshTimeZone, TIME_ZONE_POLL_INTERVAL_MS)
    store.setState({ isForeground, timeZone: device.getTimeZone() })
  })
  return store
}

export function useIsOnline(): boolean {
  return useStore(useApp().deviceState, (state) => state.isOnline)
}

export function useTimeZone(): string {
  return useStore(useApp().deviceState, (state) => state.timeZone)
}
