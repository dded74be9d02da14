import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { Card, RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { SPACING } from '#src/theme/tokens.ts'
import {
  discardConflict,
  findReinstateBlocker,
  listConflicts,
  reinstateVersion,
  type Conflict,
} from './conflicts.ts'
import { formatItemTitle, KIND_ICONS } from './PendingItemRows.tsx'

function ConflictSheet({ conflict, onClose }: { conflict: Conflict; onClose: () => void }) {
  const { t } = useTranslation()
  const { database, feedback, platform } = useApp()
  const title = formatItemTitle(conflict, t)
  const blocker = useDatabaseQuery(['reinstateBlocker', conflict.sequence], (scope) =>
    findReinstateBlocker(scope, conflict)
  ).data

  async function reinstateText() {
    await database.write((scope) => reinstateVersion(scope, conflict))
    onClose()
    feedback.showToast(t('backup.conflicts.reinstated'))
  }

  async function confirmDiscard() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('backup.conflicts.discardTitle'),
      message: t('backup.conflicts.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await database.write((scope) => discardConflict(scope, conflict))
    onClose()
  }

  const shareText = () =>
    platform.share.shareText({ subject: title, text: conflict.lostLines.join('\n') })

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={
        <>
          {blocker === null && (
            <Button label={t('backup.conflicts.reinstate')} onPress={reinstateText} />
          )}
          <Row>
            <Button
              variant="tinted"
              icon="share-2"
              label={t('common.share')}
              onPress={shareText}
              style={layoutStyles.flexible}
            />
            <Button
              variant="dangerTinted"
              icon="trash-2"
              label={t('common.delete')}
              onPress={confirmDiscard}
              style={layoutStyles.flexible}
            />
          </Row>
        </>
      }
    >
      <FlatList
        data={conflict.lostLines}
        contentContainerStyle={styles.lines}
        ListHeaderComponent={
          <AppText variant="caption" color="textMuted">
            {t(`backup.conflicts.explanations.${blocker ?? 'replaced'}`)}
          </AppText>
        }
        renderItem={({ item }) => (
          <Card>
            <AppText selectable align="content">
              {item}
            </AppText>
          </Card>
        )}
      />
    </Sheet>
  )
}

export function ConflictRows() {
  const { t } = useTranslation()
  const conflicts = useDatabaseQuery(['backupConflicts'], listConflicts).data ?? []
  const [openConflict, setOpenConflict] = useState<Conflict | null>(null)
  if (conflicts.length === 0) return null
  return (
    <>
      <RowGroup title={t('backup.conflicts.title')} footnote={t('backup.conflicts.note')}>
        {conflicts.map((conflict) => (
          <ListRow
            key={conflict.sequence}
            icon={KIND_ICONS[conflict.kind]}
            title={formatItemTitle(conflict, t)}
            subtitle={t('backup.conflicts.lineCount', { count: conflict.lostLines.length })}
            onPress={() => setOpenConflict(conflict)}
          />
        ))}
      </RowGroup>
      {openConflict && (
        <ConflictSheet conflict={openConflict} onClose={() => setOpenConflict(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
