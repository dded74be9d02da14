import { jobResultSchema, type JobResult } from '@tadween/domain/api/jobs.ts'
import { createEmptyMinutes } from '@tadween/domain/minutes/createEmptyMinutes.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, saveRecord, updateRecord } from '#src/db/records.ts'
import { storeGeneratedEvents } from '#src/features/calendar/generatedEvents.ts'
import {
  applySessionName,
  storeGeneratedMinutes,
  storeTranslatedMinutes,
} from '#src/features/minutes/repository.ts'
import type { OutboxRow } from './jobOutbox.ts'

/** A result is stamped with the time of its request, so that it loses to a later edit on another phone. */
function getResultScope(scope: Scope, row: OutboxRow): Scope {
  return { ...scope, serverAdjustedNowMs: row.queuedAtMs ?? scope.serverAdjustedNowMs }
}

async function storeTranscript(
  scope: Scope,
  { recordingId, request }: OutboxRow,
  result: JobResult
): Promise<void> {
  const transcript = await findRecord(scope, 'transcript', recordingId)
  if (!transcript) {
    await saveRecord(scope, 'transcript', {
      id: recordingId,
      recordingId,
      segments: result.transcript.segments,
      edited: false,
    })
    return
  }
  // An edit made while the job ran keeps `edited`, so that another re-run is offered.
  if (
    transcript.edited &&
    JSON.stringify(transcript.segments) === JSON.stringify(request?.transcript?.segments)
  ) {
    await saveRecord(scope, 'transcript', { ...transcript, edited: false })
  }
}

async function storeAnalysis(scope: Scope, row: OutboxRow, result: JobResult): Promise<void> {
  const { recordingId } = row
  const recording = await findRecord(scope, 'recording', recordingId)
  if (!recording) return
  const { createdAt, endedAt, timeZone } = recording
  const title = recording.isTitleEdited ? recording.title : result.title || recording.title
  const durationSec = recording.durationSec || result.durationSec
  // Only the phone knows how long the pauses were, so the meeting's end time comes from here.
  const end = new Date(
    Math.max(Date.parse(endedAt), Date.parse(createdAt) + durationSec * 1000)
  ).toISOString()
  await saveRecord(scope, 'recording', {
    ...recording,
    title,
    durationSec,
    endedAt: end,
    detectedLanguage: result.detectedLanguage,
    minutesCharged: Math.max(recording.minutesCharged, result.minutesCharged),
    status: 'ready',
    failReason: null,
  })

  const resultScope = getResultScope(scope, row)
  await storeTranscript(resultScope, row, result)
  await saveRecord(resultScope, 'summary', result.summary)

  const { identity } = createEmptyMinutes({
    ...result.minutes,
    startedAt: createdAt,
    endedAt: end,
    timeZone,
  })
  await storeGeneratedMinutes(resultScope, recordingId, {
    ...result.minutes,
    identity: { ...result.minutes.identity, ...identity },
  })
  const meetingTitle = await applySessionName(scope, recordingId)
  await storeGeneratedEvents(
    resultScope,
    recordingId,
    result.events.map((event) =>
      event.kind === 'meeting'
        ? { ...event, title: meetingTitle || event.title, start: createdAt, end }
        : event
    )
  )
}

export async function storeJobResult(
  scope: Scope,
  row: OutboxRow,
  result: Partial<JobResult>
): Promise<void> {
  if (row.request?.minutes && result.minutes)
    await storeTranslatedMinutes(getResultScope(scope, row), row.request.minutes, result.minutes)
  else await storeAnalysis(scope, row, jobResultSchema.parse(result))
}

/** A refusal for lack of minutes is not a failure of the recording, which stays `recorded`. */
export async function storeAudioJobFailure(
  scope: Scope,
  recordingId: string,
  errorCode: string
): Promise<void> {
  // Another phone has processed the recording meanwhile.
  if ((await findRecord(scope, 'recording', recordingId))?.status === 'ready') return
  const status =
    errorCode === 'allowance_exceeded' || errorCode === 'cancelled' ? 'recorded' : 'failed'
  await updateRecord(scope, 'recording', recordingId, { status, failReason: errorCode })
}
