import { eq } from 'drizzle-orm'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { recordings } from '#src/db/schema.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { listRecordingSizes, sumMegabytes } from './pendingItems.ts'

export function BackupOptions() {
  const { t } = useTranslation()
  const { settings } = useApp()
  const isAutomatic = useSetting('autoBackup')
  const syncedAudio =
    useDatabaseQuery(['syncedAudio'], (scope) =>
      listRecordingSizes(scope, eq(recordings.backupState, 'synced'))
    ).data ?? []
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="refresh-cw"
          title={t('backup.automatic')}
          subtitle={t('backup.automaticDetail')}
          value={isAutomatic}
          onChange={(value) => settings.updateSetting('autoBackup', value)}
        />
      </RowGroup>
      <RowGroup title={t('backup.contentsTitle')} footnote={t('backup.contentsNote')}>
        <ListRow
          icon="mic"
          title={t('backup.syncedRecordings')}
          value={String(syncedAudio.length)}
        />
        <ListRow
          icon="hard-drive"
          title={t('backup.audioSize')}
          value={t('backup.megabytes', { megabyteCount: sumMegabytes(syncedAudio) })}
        />
      </RowGroup>
    </>
  )
}
