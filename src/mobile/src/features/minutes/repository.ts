import { getMinutesId } from '@tadween/domain/ids.ts'
import { getOtherLanguage } from '@tadween/domain/language.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, saveRecord, updateRecord } from '#src/db/records.ts'
import { syncTasksWithActions } from '#src/features/tasks/repository.ts'

/** The minutes that the screens show and export. */
export async function findCurrentMinutes(
  scope: Scope,
  recordingId: string
): Promise<Minutes | null> {
  const recording = await findRecord(scope, 'recording', recordingId)
  const language = recording?.minutesLanguage ?? 'ar'
  // A sync resolves each record separately, so `minutesLanguage` can name a row that is missing.
  return (
    (await findRecord(scope, 'minutes', getMinutesId(recordingId, language))) ??
    findRecord(scope, 'minutes', getMinutesId(recordingId, getOtherLanguage(language)))
  )
}

export async function storeGeneratedMinutes(
  scope: Scope,
  recordingId: string,
  generatedMinutes: Minutes
): Promise<void> {
  if (await findCurrentMinutes(scope, recordingId)) return
  await saveRecord(scope, 'minutes', generatedMinutes)
  await updateRecord(scope, 'recording', recordingId, {
    minutesLanguage: generatedMinutes.language,
  })
  await syncTasksWithActions(scope, recordingId, generatedMinutes.actions)
}

export async function storeTranslatedMinutes(
  scope: Scope,
  sourceMinutes: Minutes,
  translatedMinutes: Minutes
): Promise<void> {
  await saveRecord(scope, 'minutes', translatedMinutes)
  await updateRecord(scope, 'recording', sourceMinutes.recordingId, {
    minutesLanguage: translatedMinutes.language,
  })
}
