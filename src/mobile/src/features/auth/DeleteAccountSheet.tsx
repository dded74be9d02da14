import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useEntitlement } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { Button } from '#src/components/Button.tsx'
import { ProgressBar } from '#src/components/ProgressBar.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { listServerOnlyAudio, sumMegabytes } from '#src/features/backup/pendingItems.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { listActiveJobs } from '#src/features/processing/jobOutbox.ts'
import { describeError } from '#src/i18n/describeError.ts'

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { account, backup, feedback, platform } = useApp()
  const hasSubscription = useEntitlement().plan !== 'free'
  const [downloadFraction, setDownloadFraction] = useState<number | null>(null)
  // Only a phone that has every record knows which audio exists nowhere but on the server.
  const restore = useQuery({
    queryKey: ['restoreBeforeDeletion'],
    queryFn: () => backup.restoreBackup().then(() => true),
    gcTime: 0,
    staleTime: Infinity,
  })
  const serverOnlyAudio = useDatabaseQuery(['serverOnlyAudio'], listServerOnlyAudio).data ?? []
  const count = serverOnlyAudio.length
  const hasActiveJob = Boolean(useDatabaseQuery(['activeJobs'], listActiveJobs).data?.length)

  async function downloadAllAudio() {
    try {
      for (const [index, { id }] of serverOnlyAudio.entries()) {
        await backup.downloadAudio(id, (fraction) =>
          setDownloadFraction((index + fraction) / count)
        )
      }
    } finally {
      setDownloadFraction(null)
    }
  }

  async function confirmDeletion() {
    const warning = count > 0 ? `${t('account.serverOnlyAudio', { count })}\n\n` : ''
    const isConfirmed = await feedback.requestConfirmation({
      title: t('account.deleteConfirmTitle'),
      message: warning + t('account.deleteConfirmMessage'),
      confirmLabel: t('account.deleteConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) await account.deleteAccount()
  }

  function renderBackupNotice() {
    if (restore.isPending)
      return <Banner icon="cloud-download" message={t('account.checkingBackup')} />
    if (restore.isError) {
      return (
        <Banner
          tone="warning"
          icon="triangle-alert"
          message={describeError(restore.error, t)}
          action={{ label: t('common.retry'), onPress: restore.refetch }}
        />
      )
    }
    if (count === 0)
      return <Banner tone="primary" icon="smartphone" message={t('account.everythingOnPhone')} />
    return (
      <Banner
        tone="warning"
        icon="file-headphone"
        message={t('account.serverOnlyAudio', { count })}
      />
    )
  }

  return (
    <Sheet
      title={t('account.delete')}
      onClose={onClose}
      footer={
        <>
          {count > 0 && (
            <Button
              icon="download"
              label={t('account.downloadAudio', { megabyteCount: sumMegabytes(serverOnlyAudio) })}
              onPress={downloadAllAudio}
            />
          )}
          <Button
            variant="dangerTinted"
            label={t('account.delete')}
            isDisabled={!restore.isSuccess || hasActiveJob}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <AppText>{t('account.deleteMessage')}</AppText>
      {hasActiveJob && (
        <Banner tone="warning" icon="hourglass" message={t('account.finishProcessingFirst')} />
      )}
      {renderBackupNotice()}
      {downloadFraction !== null && (
        <ProgressBar label={t('account.downloading')} fraction={downloadFraction} />
      )}
      {hasSubscription && (
        <Banner
          icon="credit-card"
          message={t('account.subscriptionNote')}
          action={{
            label: t('plans.manage'),
            onPress: () => platform.billing.openSubscriptionSettings(),
          }}
        />
      )}
    </Sheet>
  )
}
