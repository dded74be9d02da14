import type { NetworkService } from '@tadween/mobile/platform/services/device.ts'
import { deviceStore, type DeviceState } from '../simulator/deviceState.ts'

function selectIsOnline(state: DeviceState) {
  return !state.isAirplaneMode
}

let connection = new AbortController()

deviceStore.subscribe(
  selectIsOnline,
  (isOnline) => {
    if (isOnline) connection = new AbortController()
    else connection.abort(new TypeError('Network request failed: airplane mode is on.'))
  },
  { fireImmediately: true }
)

/** Ignores `navigator.onLine`, since the local server is reachable without a network. */
export const network: NetworkService = {
  fetch(url, init) {
    const signals = init.signal ? [connection.signal, init.signal] : [connection.signal]
    return fetch(url, { ...init, signal: AbortSignal.any(signals) })
  },
  subscribe: (listener) =>
    deviceStore.subscribe(selectIsOnline, (isOnline) => listener(isOnline), {
      fireImmediately: true,
    }),
}
