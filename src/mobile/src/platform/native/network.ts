import NetInfo from '@react-native-community/netinfo'
import type { NetworkService } from '#src/platform/services/device.ts'

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google URL on iOS. Configuring it drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    fetch: (url, init) => fetch(url, init),
    // An unknown state counts as online, so that a request is at least attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  }
}
