import { getCalendars, getLocales } from 'expo-localization'
import { AppState, I18nManager } from 'react-native'
import type { DeviceService } from '#src/platform/services/device.ts'

export const device: DeviceService = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  applyLanguage(language) {
    I18nManager.allowRTL(language === 'ar')
    I18nManager.forceRTL(language === 'ar')
  },
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a permission prompt or Control Centre, with the app still visible.
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
}
