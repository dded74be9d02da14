import 'i18next'
import type { RESOURCES } from './resources.ts'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof RESOURCES)['en'] }
  }
}
