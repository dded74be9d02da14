import { useApp } from '#src/app/AppContext.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'
import { findDocumentSource } from './repository.ts'
import { useExportActions } from './useExportActions.ts'

/** Opens the mail composer with the recording's minutes attached as a PDF, under the default options. */
export function useEmailDraft(): (recordingId: string) => Promise<void> {
  const { database, i18n } = useApp()
  const { openEmailDraft } = useExportActions()
  return async (recordingId) => {
    const source = await database.read((scope) => findDocumentSource(scope, recordingId))
    if (!source) throw new UserFacingError(i18n.t('export.noMinutesTitle'))
    await openEmailDraft(source, 'pdf')
  }
}
