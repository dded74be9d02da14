import { useNavigation } from '@react-navigation/native'
import { approveMinutes, reopenMinutes } from '@tadween/domain/minutes/edits.ts'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { findRecord, saveRecord } from '#src/db/records.ts'
import { PlayerBar } from '#src/features/player/PlayerBar.tsx'
import { usePlayerState } from '#src/features/player/PlayerProvider.tsx'
import { JobProgressCard } from '#src/features/processing/JobProgressCard.tsx'
import type { MinutesView } from '../useMinutesView.ts'
import { SaveFailureBanner } from './SaveFailureBanner.tsx'

export function EditorFooter({
  view,
  reviewPointCount,
}: {
  view: MinutesView
  reviewPointCount: number
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { database, feedback, minutesAutosave } = useApp()
  const isPlaying = usePlayerState((state) => state.isPlaying)
  const { id, recordingId, approvalStatus } = view.minutes
  const step = approvalStatus === 'draft' ? 'approve' : 'reopen'

  async function changeApproval() {
    const reminder =
      step === 'approve' &&
      reviewPointCount > 0 &&
      `${t('minutes.review.count', { count: reviewPointCount })}.`
    const isConfirmed = await feedback.requestConfirmation({
      title: t(`minutes.${step}Title`),
      message: [reminder, t(`minutes.${step}Message`)].filter(Boolean).join('\n'),
      confirmLabel: t(`minutes.${step}`),
    })
    if (!isConfirmed) return
    await minutesAutosave.flushEdits()
    await database.write(async (scope) => {
      const stored = await findRecord(scope, 'minutes', id)
      if (!stored) return
      const changed =
        step === 'approve' ? approveMinutes(stored, view.yearCalendar) : reopenMinutes(stored)
      await saveRecord(scope, 'minutes', changed)
    })
  }

  async function openExport() {
    await minutesAutosave.flushEdits()
    navigation.navigate('Export', { recordingId }, { pop: true })
  }

  return (
    <>
      <SaveFailureBanner />
      <JobProgressCard recordingId={recordingId} />
      {isPlaying && <PlayerBar />}
      <Row>
        <Button
          variant="tinted"
          icon={step === 'approve' ? 'stamp' : 'lock-open'}
          label={t(`minutes.${step}`)}
          onPress={changeApproval}
          style={layoutStyles.flexible}
        />
        <Button
          icon="share"
          label={t('detail.export')}
          onPress={openExport}
          style={layoutStyles.flexible}
        />
      </Row>
    </>
  )
}
