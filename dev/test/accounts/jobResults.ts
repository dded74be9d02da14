import { getFollowUpEventId } from '@tadween/domain/ids.ts'
import { createMinutes } from '@tadween/domain/test/minutes.ts'
import {
  deleteOutboxRow,
  findNextOutboxRow,
  queueJob,
} from '@tadween/mobile/features/processing/jobOutbox.ts'
import { storeJobResult } from '@tadween/mobile/features/processing/jobResults.ts'

const UPDATED_AT = '2027-01-14T08:00:00.000Z'

/** Follow-up ids derive from the index in `followUps`, as they do on the server. */
export function createJobResult(recordingId, { actions = [], followUps = [] }) {
  return {
    durationSec: 5,
    minutesCharged: 1,
    detectedLanguage: 'en',
    generationMethod: 'extractive',
    title: 'Budget',
    transcript: { segments: [{ startMs: 0, endMs: 5000, text: 'We begin.' }] },
    summary: {
      id: recordingId,
      recordingId,
      language: 'en',
      insights: [],
      insightSourceRanges: [],
      decisions: [],
      actionItems: [],
      updatedAt: UPDATED_AT,
    },
    minutes: createMinutes({ recordingId, actions }),
    tasks: [],
    events: followUps.map(({ title, date, segmentIndex }, index) => ({
      id: getFollowUpEventId(recordingId, index),
      recordingId,
      kind: 'follow_up',
      sourceRange: { startMs: segmentIndex * 1000, endMs: (segmentIndex + 1) * 1000 },
      title,
      location: null,
      start: `${date}T07:00:00.000Z`,
      end: `${date}T08:00:00.000Z`,
      timeZone: 'Asia/Riyadh',
      isAllDay: false,
      reminderMin: null,
      isEdited: false,
      updatedAt: UPDATED_AT,
    })),
  }
}

/** Queues a job, and stores its result as if that arrived `delayMs` later. */
export function runJob(phone, recordingId, content = {}, delayMs = 0) {
  return phone.database.write(async (scope) => {
    await queueJob(scope, 'rerun', { recordingId, languageHint: 'auto' })
    const row = await findNextOutboxRow(scope, recordingId)
    const arrivalScope = { ...scope, serverAdjustedNowMs: scope.serverAdjustedNowMs + delayMs }
    await storeJobResult(arrivalScope, row, createJobResult(recordingId, content))
    await deleteOutboxRow(scope, row)
  })
}
