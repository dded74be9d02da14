import { AppState, Linking } from 'react-native'
import { RECORD_REQUEST_TIMEOUT_MS, type LinkService } from '#src/platform/services/device.ts'
import { loadRecordRequests } from './localModules.ts'

export function createLinkService(): LinkService {
  const recordRequests = loadRecordRequests()
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    },
    async consumeRecordRequest() {
      // Neither system gives the microphone to an app that is not active, so the request waits.
      if (AppState.currentState !== 'active') return false
      return Date.now() - recordRequests.takeRequestTimeMs() <= RECORD_REQUEST_TIMEOUT_MS
    },
    subscribeToRecordRequests(listener) {
      const subscription = recordRequests.addListener('onRequest', listener)
      return () => subscription.remove()
    },
  }
}
