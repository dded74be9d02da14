import { formatCalendarDate, formatClockTime } from '@tadween/domain/time/format.ts'
import { toCalendarDate, toClockTime } from '@tadween/domain/time/zonedTime.ts'
import { useTranslation } from 'react-i18next'
import { useTimeZone } from '#src/app/deviceState.ts'
import { Banner } from '#src/components/Banner.tsx'
import { ProgressBar } from '#src/components/ProgressBar.tsx'
import { FeatureIntro, type FeatureIntroProps } from '#src/features/auth/FeatureIntro.tsx'
import { describeError } from '#src/i18n/describeError.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import type { BackupStatus } from './useBackupStatus.ts'

const APPEARANCES: Record<
  BackupStatus,
  Pick<FeatureIntroProps, 'icon' | 'tone'> & { hasProgress?: true }
> = {
  pulling: { icon: 'cloud-download', hasProgress: true },
  pushing: { icon: 'cloud-upload', hasProgress: true },
  uploadingAudio: { icon: 'cloud-upload', hasProgress: true },
  paused: { icon: 'cloud-off', tone: 'warning' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  failed: { icon: 'cloud-alert', tone: 'warning' },
  refused: { icon: 'cloud-alert', tone: 'warning' },
  pending: { icon: 'cloud-upload', tone: 'neutral' },
  complete: { icon: 'cloud-check' },
}

interface BackupSummaryProps {
  status: BackupStatus
  fraction: number
  error: unknown
  lastBackupAt?: string | null
}

export function BackupSummary({ status, fraction, error, lastBackupAt }: BackupSummaryProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const timeZone = useTimeZone()
  const { hasProgress, ...appearance } = APPEARANCES[status]
  const title = t(`backup.statuses.${status}`)

  function getMessage(): string {
    if (hasProgress) return t('backup.progress', { percent: Math.floor(fraction * 100) })
    if (!lastBackupAt) return t('backup.noBackupYet')
    return t('backup.lastBackup', {
      date: formatCalendarDate(toCalendarDate(lastBackupAt, timeZone), language),
      time: formatClockTime(toClockTime(lastBackupAt, timeZone), language),
    })
  }

  return (
    <>
      <FeatureIntro {...appearance} title={title} message={getMessage()} />
      {hasProgress && <ProgressBar label={title} fraction={fraction} />}
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon="refresh-cw"
          title={t('backup.retrying')}
          message={describeError(error, t)}
        />
      )}
    </>
  )
}
