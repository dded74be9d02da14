import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { Banner } from '#src/components/Banner.tsx'
import { describeError } from '#src/i18n/describeError.ts'

/** Draws nothing while every edit is stored. */
export function SaveFailureBanner() {
  const { t } = useTranslation()
  const { minutesAutosave } = useApp()
  const { failure } = useStore(minutesAutosave.store)
  if (!failure) return null
  return (
    <Banner
      tone="warning"
      icon="triangle-alert"
      title={t('minutes.saveFailed')}
      message={`${describeError(failure.error, t)} ${t('minutes.saveFailedHint')}`}
      action={{ label: t('common.retry'), onPress: minutesAutosave.flushEdits }}
    />
  )
}
