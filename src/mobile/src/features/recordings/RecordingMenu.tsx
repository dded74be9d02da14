import { useNavigation } from '@react-navigation/native'
import { toSafeFileName } from '@tadween/domain/text/fileName.ts'
import mime from 'mime/lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { MenuButton } from '#src/components/MenuButton.tsx'
import { findRecord } from '#src/db/records.ts'
import { ReplaceAllSheet } from '#src/features/minutes/ReplaceAllSheet.tsx'
import { useJobStatus } from '#src/features/processing/useJobStatus.ts'
import { deleteRecordingWithAudio, removeLocalAudio } from './audioStorage.ts'
import { readSummary } from './queries.ts'
import { RecordingDetailsSheet } from './RecordingDetailsSheet.tsx'
import { formatSummaryText, formatTranscriptText, getRecordingTitle } from './recordingText.ts'
import type { LocalRecording } from './repository.ts'

export function RecordingMenu({ recording }: { recording: LocalRecording }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const app = useApp()
  const { database, feedback, platform, processing } = app
  const [openSheet, setOpenSheet] = useState<'details' | 'replace' | null>(null)
  const hasJob = useJobStatus(recording.id) !== null
  const { id, audioPath, audioExtension, backupState } = recording
  const title = getRecordingTitle(recording, t)
  const isReady = recording.status === 'ready'
  const isAudioInUse = hasJob || backupState === 'uploading'

  async function shareTranscript() {
    const transcript = await database.read((scope) => findRecord(scope, 'transcript', id))
    await platform.share.shareText({
      subject: title,
      text: `${title}\n\n${formatTranscriptText(transcript?.segments ?? [], t)}`,
    })
  }

  async function shareSummary() {
    const { groups, language } = await database.read((scope) => readSummary(scope, id))
    await platform.share.shareText({
      subject: title,
      text: `${title}\n\n${formatSummaryText(groups, i18n.getFixedT(language))}`,
    })
  }

  async function shareAudio() {
    if (!audioPath) await app.backup.downloadAudio(id, () => {})
    const path = (await database.read((scope) => findRecord(scope, 'recording', id)))?.audioPath
    if (!path) return
    await platform.share.shareFile({
      path,
      fileName: `${toSafeFileName(title)}.${audioExtension}`,
      mediaType: mime.getType(audioExtension) ?? 'application/octet-stream',
    })
  }

  async function removeAudio() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('detail.removeAudioTitle'),
      message: t(
        backupState === 'synced'
          ? 'detail.removeBackedUpAudioMessage'
          : 'detail.removeOnlyAudioMessage'
      ),
      confirmLabel: t('detail.removeAudioConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) await removeLocalAudio(app, id)
  }

  async function deleteRecording() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteRecordingWithAudio(app, id)
    navigation.goBack()
  }

  return (
    <>
      <MenuButton
        title={title}
        items={[
          {
            icon: 'pencil',
            title: t('detail.editDetails'),
            onPress: () => setOpenSheet('details'),
          },
          isReady && {
            icon: 'replace-all',
            title: t('detail.replaceAll'),
            subtitle: t('detail.replaceAllHint'),
            onPress: () => setOpenSheet('replace'),
          },
          isReady && {
            icon: 'refresh-cw',
            title: t('processing.rerun'),
            subtitle: t('processing.rerunHint'),
            isDisabled: hasJob,
            onPress: () => processing.enqueueRerun(id),
          },
          isReady && { icon: 'text', title: t('detail.shareTranscript'), onPress: shareTranscript },
          isReady && { icon: 'list', title: t('detail.shareSummary'), onPress: shareSummary },
          (audioPath !== null || backupState === 'synced') && {
            icon: 'share',
            title: t('detail.shareAudio'),
            onPress: shareAudio,
          },
          audioPath !== null && {
            icon: 'volume-x',
            title: t('detail.removeAudio'),
            subtitle: isAudioInUse ? t('detail.audioInUse') : undefined,
            isDisabled: isAudioInUse,
            onPress: removeAudio,
          },
          {
            icon: 'trash-2',
            title: t('detail.delete'),
            isDestructive: true,
            onPress: deleteRecording,
          },
        ]}
      />
      {openSheet === 'replace' && (
        <ReplaceAllSheet recordingId={id} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'details' && (
        <RecordingDetailsSheet recording={recording} onClose={() => setOpenSheet(null)} />
      )}
    </>
  )
}
