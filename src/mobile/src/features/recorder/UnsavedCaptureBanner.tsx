import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Banner } from '#src/components/Banner.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { listCaptures } from './captures.ts'
import { useRecorderState } from './useRecorderState.ts'

/** Shown while recorded segments are on disk but not yet joined, as when storage is full. */
export function UnsavedCaptureBanner() {
  const { t } = useTranslation()
  const { recorder } = useApp()
  const isIdle = useRecorderState('phase') === 'idle'
  const captureCount = useDatabaseQuery(['captures'], listCaptures).data?.length ?? 0
  if (!isIdle || captureCount === 0) return null
  return (
    <Banner
      tone="warning"
      icon="hard-drive"
      message={t('recorder.unsavedCapture')}
      action={{ label: t('recorder.saveNow'), onPress: recorder.recoverCaptures }}
    />
  )
}
