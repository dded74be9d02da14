import type NetInfo from '@react-native-community/netinfo'
import type * as Localization from 'expo-localization'
import type * as ReactNative from 'react-native'
import { addPhoneListener, phone, type Double } from './phone.ts'

export const reactNative = {
  Platform: {
    get OS() {
      return phone.os
    },
  },
  AppState: {
    get currentState() {
      return phone.appState
    },
    addEventListener: (_type, listener) => addPhoneListener('appState', listener),
  },
  Linking: {
    getInitialURL: async () => null,
    addEventListener: (_type, listener) => addPhoneListener('url', listener),
  },
} satisfies Double<typeof ReactNative>

export const localization = {
  getLocales: () => [{ languageTag: 'ar-SA' }],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
} satisfies Double<typeof Localization>

export const netInfo = {
  configure: () => void phone.events.removeAllListeners('network'),
  addEventListener(listener) {
    queueMicrotask(emitNetworkState)
    return addPhoneListener('network', listener).remove
  },
} satisfies Double<typeof NetInfo>

/** With reachability checks off, iOS never reports the internet as reachable. */
export function emitNetworkState(): void {
  phone.events.emit('network', { isConnected: phone.isConnected, isInternetReachable: false })
}
