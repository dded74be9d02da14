import type { DeviceService } from '@tadween/mobile/platform/services/device.ts'
import { applyDocumentLanguage } from '../documentLanguage.ts'
import { deviceStore, selectIsForeground } from '../simulator/deviceState.ts'

export const device: DeviceService = {
  getLanguageTag: () => navigator.language,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  applyLanguage: applyDocumentLanguage,
  subscribeToForeground(listener) {
    const notifyListener = () =>
      listener(!document.hidden && selectIsForeground(deviceStore.getState()))
    const unsubscribe = deviceStore.subscribe(selectIsForeground, notifyListener)
    document.addEventListener('visibilitychange', notifyListener)
    return () => {
      unsubscribe()
      document.removeEventListener('visibilitychange', notifyListener)
    }
  },
}
