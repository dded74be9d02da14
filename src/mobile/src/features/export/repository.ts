import type { DocumentSource } from '@tadween/domain/document/options.ts'
import { getMinutesTemplate } from '@tadween/domain/minutes/minutesTemplate.ts'
import type { Scope } from '#src/db/database.ts'
import { getBranding } from '#src/features/branding/repository.ts'
import { findCurrentMinutes } from '#src/features/minutes/repository.ts'

/** Resolves null when the recording has no minutes. */
export async function findDocumentSource(
  scope: Scope,
  recordingId: string
): Promise<DocumentSource | null> {
  const minutes = await findCurrentMinutes(scope, recordingId)
  return (
    minutes && {
      template: getMinutesTemplate(minutes),
      minutes,
      branding: await getBranding(scope),
    }
  )
}
