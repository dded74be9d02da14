import { createId } from '@tadween/domain/ids.ts'
import { MAX_AUDIO_BYTES } from '@tadween/domain/limits.ts'
import type { AppCore } from '#src/app/core.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'
import { addRecording, getFileExtension, getRecordingDirectory } from './audioStorage.ts'

/** Lets the user pick a file. Resolves the new recording's id, or null when the user cancels. */
export async function importAudio(core: AppCore): Promise<string | null> {
  const { picker, files, player, device } = core.platform
  const pickedFile = await picker.pickFile('audio')
  if (!pickedFile) return null

  const recordingId = createId()
  const directory = getRecordingDirectory(recordingId)
  try {
    const byteCount = await files.getByteCount(pickedFile.path)
    if (!byteCount) throw new UserFacingError(core.i18n.t('errors.audio_empty'))
    if (byteCount > MAX_AUDIO_BYTES)
      throw new UserFacingError(core.i18n.t('errors.audio_too_large'))

    const path = `${directory}/audio.${getFileExtension(pickedFile.fileName)}`
    await files.move(pickedFile.path, path)
    await addRecording(core, {
      id: recordingId,
      title: pickedFile.fileName
        .replace(/\.\w{1,8}$/, '')
        .normalize()
        .trim(),
      isTitleEdited: false,
      createdAt: new Date().toISOString(),
      timeZone: device.getTimeZone(),
      languageHint: 'auto',
      // The server decodes more formats than a phone does, and its result fills in the duration.
      audio: { path, durationMs: (await player.measureDurationMs(path)) ?? 0 },
    })
    return recordingId
  } catch (error) {
    // Both paths hold only our copy; the user's file stays where it was picked.
    await Promise.all([files.remove(pickedFile.path), files.remove(directory)])
    throw error
  }
}
