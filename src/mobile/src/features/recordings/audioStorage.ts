import { MAX_AUDIO_SEC } from '@tadween/domain/limits.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import type { AppCore } from '#src/app/core.ts'
import { saveRecord, updateDeviceFields } from '#src/db/records.ts'
import type { AudioFile } from '#src/platform/services/audio.ts'
import { deleteRecording } from './repository.ts'

type Storage = Pick<AppCore, 'database' | 'platform'>

interface NewRecording extends Pick<
  Recording,
  'id' | 'title' | 'isTitleEdited' | 'createdAt' | 'timeZone' | 'languageHint'
> {
  /** Defaults to `createdAt` plus the audio's duration. */
  endedAt?: string
  audio: AudioFile
}

export function getRecordingDirectory(recordingId: string): string {
  return `recordings/${recordingId}`
}

export function getFileExtension(fileName: string): string {
  return /\.([a-z0-9]{1,8})$/.exec(fileName.toLowerCase())?.[1] ?? 'bin'
}

export async function addRecording(
  { database, platform }: Storage,
  { audio, endedAt, ...fields }: NewRecording
): Promise<void> {
  const audioByteCount = (await platform.files.getByteCount(audio.path)) ?? 0
  const audioSha256 = await platform.files.computeSha256(audio.path)
  const durationSec = Math.round(audio.durationMs / 1000)
  const isTooLong = durationSec > MAX_AUDIO_SEC
  await database.write(async (scope) => {
    await saveRecord(scope, 'recording', {
      ...fields,
      endedAt: endedAt ?? new Date(Date.parse(fields.createdAt) + audio.durationMs).toISOString(),
      durationSec,
      audioExtension: getFileExtension(audio.path),
      audioByteCount,
      audioSha256,
      detectedLanguage: null,
      status: isTooLong ? 'failed' : 'recorded',
      failReason: isTooLong ? 'audio_too_long' : null,
      minutesCharged: 0,
      templateId: null,
      minutesLanguage: null,
      vocabulary: [],
      previousRecordingId: null,
    })
    await updateDeviceFields(scope, 'recording', fields.id, { audioPath: audio.path })
  })
}

export async function deleteRecordingWithAudio(
  { database, platform }: Storage,
  recordingId: string
): Promise<void> {
  await database.write((scope) => deleteRecording(scope, recordingId))
  await platform.files.remove(getRecordingDirectory(recordingId))
}

export async function removeLocalAudio(
  { database, platform }: Storage,
  recordingId: string
): Promise<void> {
  await database.write((scope) =>
    updateDeviceFields(scope, 'recording', recordingId, { audioPath: null })
  )
  await platform.files.remove(getRecordingDirectory(recordingId))
}
