import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useEntitlement } from '#src/api/useServerState.ts'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { useBackupStatus } from '#src/features/backup/useBackupStatus.ts'
import { DeleteAccountSheet } from './DeleteAccountSheet.tsx'
import { FeatureIntro } from './FeatureIntro.tsx'
import { SignOutRow } from './SignOutRow.tsx'

export function AccountOverview({ email }: { email: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { plan, usedMin, allowanceMin } = useEntitlement()
  const { status } = useBackupStatus()
  const [isDeleting, setIsDeleting] = useState(false)
  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <FeatureIntro icon="user-round-check" title={t('account.signedIn')} message={email} />
        <RowGroup>
          <ListRow
            icon="gauge"
            title={t('account.plan')}
            subtitle={t('plans.usage', {
              usedMin,
              allowance: t('common.minuteCount', { count: allowanceMin }),
            })}
            value={t(`plans.names.${plan}`)}
            onPress={() => navigation.navigate('Plans')}
          />
          <ListRow
            icon="cloud-upload"
            title={t('backup.title')}
            subtitle={status ? t(`backup.statuses.${status}`) : undefined}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon="trash-2"
            title={t('account.delete')}
            isDestructive
            trailing={null}
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      </ScrollContent>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  )
}
