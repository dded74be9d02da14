import { getSessionName } from '@tadween/domain/document/meetingText.ts'
import { getMinutesId } from '@tadween/domain/ids.ts'
import { getOtherLanguage, type Language } from '@tadween/domain/language.ts'
import { createEmptyMinutes } from '@tadween/domain/minutes/createEmptyMinutes.ts'
import { mergeMinutes } from '@tadween/domain/minutes/mergeMinutes.ts'
import {
  continueFromPreviousMeeting,
  listFollowUpRows,
} from '@tadween/domain/minutes/previousMeeting.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import {
  copyForTranslation,
  listLatestActions,
  markOutOfDate,
  mergeTranslation,
} from '@tadween/domain/minutes/translation.ts'
import { maskUnreviewedActions } from '@tadween/domain/rules/unreviewedActions.ts'
import { inArray } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { findRecord, listRecords, saveRecord } from '#src/db/records.ts'
import { tasks } from '#src/db/schema.ts'
import { syncTasksWithActions } from '#src/features/tasks/repository.ts'

export function findMinutes(scope: Scope, recordingId: string, language: Language) {
  return findRecord(scope, 'minutes', getMinutesId(recordingId, language))
}

export function findOtherVersion(scope: Scope, minutes: Pick<Minutes, 'recordingId' | 'language'>) {
  return findMinutes(scope, minutes.recordingId, getOtherLanguage(minutes.language))
}

/** The minutes that the screens show and export. */
export async function findCurrentMinutes(
  scope: Scope,
  recordingId: string
): Promise<Minutes | null> {
  const recording = await findRecord(scope, 'recording', recordingId)
  const language = recording?.minutesLanguage ?? 'ar'
  // A sync resolves each record separately, so `minutesLanguage` can name a row that is missing.
  return (
    (await findMinutes(scope, recordingId, language)) ??
    findOtherVersion(scope, { recordingId, language })
  )
}

async function syncTasks(scope: Scope, recordingId: string): Promise<void> {
  const current = await findCurrentMinutes(scope, recordingId)
  if (!current) return
  const actions = listLatestActions(current, await findOtherVersion(scope, current))
  await syncTasksWithActions(scope, recordingId, maskUnreviewedActions(current, actions))
}

/** Selects the version that the screens show. The tasks take their wording from it. */
export async function setMinutesLanguage(
  scope: Scope,
  recordingId: string,
  minutesLanguage: Language
): Promise<void> {
  const recording = await findRecord(scope, 'recording', recordingId)
  if (recording && recording.minutesLanguage !== minutesLanguage) {
    await saveRecord(scope, 'recording', { ...recording, minutesLanguage })
  }
  await syncTasks(scope, recordingId)
}

/** The body and session number replace a suggested title, never a typed one. Resolves the title. */
export async function applySessionName(scope: Scope, recordingId: string): Promise<string> {
  const recording = await findRecord(scope, 'recording', recordingId)
  if (!recording) return ''
  const minutes = recording.isTitleEdited ? null : await findCurrentMinutes(scope, recordingId)
  const title = (minutes && getSessionName(minutes)) || recording.title
  if (title !== recording.title) await saveRecord(scope, 'recording', { ...recording, title })
  return title
}

/**
 * Saves `after` over the stored `before`, and marks what changed in the other language's version.
 * `isTranslation` says that the change only brings this version level with the other.
 */
export async function saveMinutesChange(
  scope: Scope,
  before: Minutes,
  after: Minutes,
  isTranslation = false
): Promise<void> {
  if (after === before) return
  await saveRecord(scope, 'minutes', after)
  const other = isTranslation ? null : await findOtherVersion(scope, after)
  const markedOther = other && markOutOfDate(other, before, after)
  if (markedOther && markedOther !== other) await saveRecord(scope, 'minutes', markedOther)
  if (getSessionName(after) !== getSessionName(before))
    await applySessionName(scope, after.recordingId)
  const taskInputKeys = ['actions', 'approvalStatus', 'templateId'] as const
  if (taskInputKeys.some((key) => after[key] !== before[key]))
    await syncTasks(scope, after.recordingId)
}

/** Returns `minutes` with what it inherits from the recording `previousRecordingId`, or from none. */
export async function applyPreviousMeeting(
  scope: Scope,
  minutes: Minutes,
  previousRecordingId: string | null
): Promise<Minutes> {
  if (!previousRecordingId) return continueFromPreviousMeeting(minutes, null, [])
  const sameLanguageVersion = await findMinutes(scope, previousRecordingId, minutes.language)
  const previous =
    sameLanguageVersion?.isOutOfDate === false
      ? sameLanguageVersion
      : await findCurrentMinutes(scope, previousRecordingId)
  const taskIds = previous ? listFollowUpRows(previous).map(({ id }) => id) : []
  const previousTasks = await listRecords(scope, 'task', inArray(tasks.id, taskIds))
  return continueFromPreviousMeeting(minutes, previous, previousTasks)
}

/** The template and the previous meeting may have been chosen while the job ran. */
async function storeFirstMinutes(scope: Scope, minutes: Minutes): Promise<void> {
  const recording = await findRecord(scope, 'recording', minutes.recordingId)
  if (!recording) return
  await saveRecord(scope, 'minutes', {
    ...(await applyPreviousMeeting(scope, minutes, recording.previousRecordingId)),
    templateId: recording.templateId ?? minutes.templateId,
  })
  await setMinutesLanguage(scope, recording.id, minutes.language)
}

export async function createMinutesByHand(
  scope: Scope,
  recordingId: string,
  defaults: Pick<Minutes, 'templateId' | 'language'>
): Promise<void> {
  const recording = await findRecord(scope, 'recording', recordingId)
  if (!recording || (await findCurrentMinutes(scope, recordingId))) return
  const { createdAt: startedAt, endedAt, timeZone } = recording
  await storeFirstMinutes(
    scope,
    createEmptyMinutes({ ...defaults, recordingId, startedAt, endedAt, timeZone })
  )
}

export async function storeGeneratedMinutes(
  scope: Scope,
  recordingId: string,
  generatedMinutes: Minutes
): Promise<void> {
  const stored = await findMinutes(scope, recordingId, generatedMinutes.language)
  if (stored) return saveMinutesChange(scope, stored, mergeMinutes(stored, generatedMinutes))
  const other = await findOtherVersion(scope, generatedMinutes)
  if (!other) return storeFirstMinutes(scope, generatedMinutes)

  // The user began by hand while the job ran, and the meeting was in the other language.
  const copy = copyForTranslation(other)
  await saveMinutesChange(scope, copy, mergeMinutes(copy, generatedMinutes))
  if (other.approvalStatus === 'draft') await setMinutesLanguage(scope, recordingId, copy.language)
}

/** `sourceMinutes` is the version that was sent. Edits made to it since then are marked out of date. */
export async function storeTranslatedMinutes(
  scope: Scope,
  sourceMinutes: Minutes,
  translatedMinutes: Minutes
): Promise<void> {
  const existing = await findOtherVersion(scope, sourceMinutes)
  const source = await findOtherVersion(scope, translatedMinutes)
  if (!source || existing?.approvalStatus === 'approved') return
  const merged = mergeTranslation(existing, translatedMinutes)
  await saveRecord(scope, 'minutes', {
    ...markOutOfDate(merged, sourceMinutes, source),
    templateId: source.templateId,
  })
  await setMinutesLanguage(scope, source.recordingId, merged.language)
}
