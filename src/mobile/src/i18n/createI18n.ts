import { createInstance, type i18n } from 'i18next'
import type { SettingsService } from '#src/features/settings/settingsService.ts'
import type { DeviceService } from '#src/platform/services/device.ts'
import { RESOURCES } from './resources.ts'

/** The instance follows the `uiLanguage` setting. */
export async function createI18n(settings: SettingsService, device: DeviceService): Promise<i18n> {
  const instance = createInstance()
  await instance.init({
    lng: settings.getSettings().uiLanguage,
    fallbackLng: false,
    resources: { ar: { translation: RESOURCES.ar }, en: { translation: RESOURCES.en } },
    interpolation: { escapeValue: false },
  })
  device.applyLanguage(settings.getSettings().uiLanguage)
  settings.store.subscribe(({ values }) => {
    if (values.uiLanguage === instance.language) return
    device.applyLanguage(values.uiLanguage)
    void instance.changeLanguage(values.uiLanguage)
  })
  return instance
}
