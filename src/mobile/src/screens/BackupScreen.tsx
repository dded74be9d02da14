import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { AccountBenefits } from '#src/features/auth/AccountBenefits.tsx'
import { FeatureIntro } from '#src/features/auth/FeatureIntro.tsx'
import { SessionExpiredBanner } from '#src/features/auth/SessionExpiredBanner.tsx'
import { useSession } from '#src/features/auth/useSession.ts'
import { BackupOptions } from '#src/features/backup/BackupOptions.tsx'
import { BackupSummary } from '#src/features/backup/BackupSummary.tsx'
import { ConflictRows } from '#src/features/backup/ConflictRows.tsx'
import { PendingItemRows } from '#src/features/backup/PendingItemRows.tsx'
import { useBackupStatus } from '#src/features/backup/useBackupStatus.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

function BackupActions() {
  const { t } = useTranslation()
  const { backup, feedback } = useApp()

  async function restoreBackup() {
    await backup.restoreBackup()
    feedback.showToast(t('backup.restored'))
  }

  return (
    <Row>
      <Button variant="tinted" label={t('backup.restore')} onPress={restoreBackup} />
      <Button
        icon="cloud-upload"
        label={t('backup.backUpNow')}
        onPress={backup.backUpNow}
        style={layoutStyles.flexible}
      />
    </Row>
  )
}

function AccountBackup() {
  const { t } = useTranslation()
  const { query, status, fraction, error } = useBackupStatus()
  return (
    <Screen title={t('backup.title')} footer={status !== 'paused' && <BackupActions />}>
      <QueryView query={query}>
        {({ pending, lastBackupAt }) => (
          <ScrollContent>
            <OfflineBanner message={t('backup.offline')} />
            {status && (
              <BackupSummary
                status={status}
                fraction={fraction}
                error={error}
                lastBackupAt={lastBackupAt}
              />
            )}
            <SessionExpiredBanner />
            <ConflictRows />
            <PendingItemRows {...pending} />
            <BackupOptions />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation()
  if (useSession().account) return <AccountBackup />
  return (
    <Screen
      title={t('backup.title')}
      footer={<Button label={t('backup.signIn')} onPress={() => navigation.navigate('Account')} />}
    >
      <ScrollContent>
        <FeatureIntro
          icon="cloud-off"
          tone="neutral"
          title={t('backup.guestTitle')}
          message={t('backup.guestMessage')}
        />
        <ConflictRows />
        <AccountBenefits names={['backup', 'restore']} />
      </ScrollContent>
    </Screen>
  )
}
