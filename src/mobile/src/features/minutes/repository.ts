import { getMinutesId } from '@tadween/domain/ids.ts'
import { getOtherLanguage } from '@tadween/domain/language.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'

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
