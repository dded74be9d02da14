import type { DocumentSource } from '@tadween/domain/document/options.ts'
import { getMinutesTemplate } from '@tadween/domain/minutes/minutesTemplate.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { getBranding } from '#src/features/branding/repository.ts'
import { findCurrentMinutes } from '#src/features/minutes/repository.ts'

/** Resolves null when the recording has no minutes. */
export async function findDocumentSource(
  scope: Scope,
  recordingId: string
): Promise<DocumentSource | null> {
  const minutes = await findCurrentMinutes(scope, recordingId)
  if (!minutes) return null
  const recording = await findRecord(scope, 'recording', recordingId)
  return {
    template: getMinutesTemplate(minutes),
    minutes,
    branding: await getBranding(scope),
    meetingTitle: recording?.isTitleEdited ? recording.title : undefined,
  }
}
