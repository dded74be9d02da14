import { languageSchema } from '@tadween/domain/language.ts'
import { createEmptyMinutes } from '@tadween/domain/minutes/createEmptyMinutes.ts'
import { combineFields } from '@tadween/domain/minutes/items.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import { and, desc, eq, isNotNull, lte, ne } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { saveRecord, updateRecord } from '#src/db/records.ts'
import { recordings } from '#src/db/schema.ts'
import { matchSearchQuery } from '#src/db/searchIndex.ts'
import { applyPreviousMeeting, findCurrentMinutes, findMinutes } from '../repository.ts'

const MAX_LISTED_MEETING_COUNT = 30

async function updateDrafts(
  scope: Scope,
  recordingId: string,
  update: (minutes: Minutes) => Minutes | Promise<Minutes>
): Promise<void> {
  for (const language of languageSchema.options) {
    const minutes = await findMinutes(scope, recordingId, language)
    if (minutes?.approvalStatus === 'draft')
      await saveRecord(scope, 'minutes', await update(minutes))
  }
}

/** The content of the former template's sections stays stored. */
export async function setTemplate(scope: Scope, recordingId: string, templateId: string) {
  await updateRecord(scope, 'recording', recordingId, { templateId })
  await updateDrafts(scope, recordingId, (minutes) => ({ ...minutes, templateId }))
}

/** Resolves the id of the previous meeting's template, which this meeting now uses. */
export async function setPreviousMeeting(
  scope: Scope,
  recordingId: string,
  previousRecordingId: string | null
): Promise<string | undefined> {
  const previous = previousRecordingId ? await findCurrentMinutes(scope, previousRecordingId) : null
  await updateRecord(scope, 'recording', recordingId, { previousRecordingId })
  if (previous) await setTemplate(scope, recordingId, previous.templateId)
  await updateDrafts(scope, recordingId, (minutes) =>
    applyPreviousMeeting(scope, minutes, previousRecordingId)
  )
  return previous?.templateId
}

/** The latest recordings with minutes that are not later than `recording` and match `query`. */
export function listEarlierMeetings(
  scope: Scope,
  recording: Recording,
  query: string
): Promise<Recording[]> {
  return scope.orm
    .select()
    .from(recordings)
    .where(
      and(
        eq(recordings.ownerId, scope.ownerId),
        ne(recordings.id, recording.id),
        lte(recordings.createdAt, recording.createdAt),
        isNotNull(recordings.minutesLanguage),
        matchSearchQuery(query)
      )
    )
    .orderBy(desc(recordings.createdAt))
    .limit(MAX_LISTED_MEETING_COUNT)
}

/** Copies the recording's date and times into its drafts, except where the user typed them. */
export function updateMeetingTimes(scope: Scope, recording: Recording): Promise<void> {
  const { id, createdAt: startedAt, endedAt, timeZone } = recording
  return updateDrafts(scope, id, (minutes) => {
    const times = createEmptyMinutes({ ...minutes, startedAt, endedAt, timeZone }).identity
    const identity = combineFields(minutes.identity, times, (stored, computed) =>
      stored?.valueOrigin === 'user' ? stored : (computed ?? stored)
    )
    return { ...minutes, identity }
  })
}
