import type { JobRequest } from '@tadween/domain/api/jobs.ts'
import { getOtherLanguage } from '@tadween/domain/language.ts'
import { MAX_VOCABULARY_TERM_LENGTH, MAX_VOCABULARY_TERMS } from '@tadween/domain/limits.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Settings } from '@tadween/domain/records/settings.ts'
import { getRequestedOutputLanguage } from '@tadween/domain/rules/outputLanguage.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, updateRecord } from '#src/db/records.ts'
import { findCurrentMinutes } from '#src/features/minutes/repository.ts'
import { listActiveJobs, queueJob } from './jobOutbox.ts'

async function buildJobRequest(
  scope: Scope,
  recordingId: string,
  settings: Settings
): Promise<JobRequest> {
  const recording = await findRecord(scope, 'recording', recordingId)
  if (!recording) throw new Error(`recordingId ${recordingId} does not exist`)
  const minutes = await findCurrentMinutes(scope, recordingId)
  const previousMinutes = recording.previousRecordingId
    ? await findCurrentMinutes(scope, recording.previousRecordingId)
    : null
  const roster = [
    ...(minutes?.attendees.filter((attendee) => attendee.valueOrigin !== 'ai') ?? []),
    ...(previousMinutes?.attendees ?? []),
  ]
  const terms = new Set([
    ...recording.vocabulary,
    ...roster.map((attendee) => attendee.name.trim()),
  ])
  return {
    recordingId,
    languageHint: recording.languageHint,
    outputLanguage: minutes?.language ?? getRequestedOutputLanguage(settings),
    templateId: minutes?.templateId ?? recording.templateId ?? settings.defaultTemplateId,
    recordedAt: recording.createdAt,
    timeZone: recording.timeZone,
    vocabulary: [...terms]
      .filter((term) => term !== '' && term.length <= MAX_VOCABULARY_TERM_LENGTH)
      .slice(0, MAX_VOCABULARY_TERMS),
  }
}

export async function queueAudioJob(
  scope: Scope,
  recordingId: string,
  settings: Settings
): Promise<void> {
  const activeJobs = await listActiveJobs(scope)
  if (activeJobs.some((job) => job.recordingId === recordingId && job.jobKind === 'audio')) return
  await queueJob(scope, 'audio', await buildJobRequest(scope, recordingId, settings))
  await updateRecord(scope, 'recording', recordingId, { status: 'processing', failReason: null })
}

export async function queueRerun(
  scope: Scope,
  recordingId: string,
  settings: Settings
): Promise<void> {
  const transcript = await findRecord(scope, 'transcript', recordingId)
  if (!transcript) throw new Error(`recordingId ${recordingId} has no transcript`)
  await queueJob(scope, 'rerun', {
    ...(await buildJobRequest(scope, recordingId, settings)),
    transcript: { segments: transcript.segments },
  })
}

export async function queueTranslation(
  scope: Scope,
  minutes: Minutes,
  settings: Settings
): Promise<void> {
  const request = await buildJobRequest(scope, minutes.recordingId, settings)
  await queueJob(scope, 'translation', {
    ...request,
    templateId: minutes.templateId,
    outputLanguage: getOtherLanguage(minutes.language),
    minutes,
  })
}
