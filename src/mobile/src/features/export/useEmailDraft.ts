import { hasFlaggedItem } from '@tadween/domain/document/options.ts'
import { useApp } from '#src/app/AppContext.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'
import { findDocumentSource } from './repository.ts'
import { useExportActions } from './useExportActions.ts'

/** Opens the mail composer with the recording's minutes attached as a PDF, under the default options. */
export function useEmailDraft(): (recordingId: string) => Promise<void> {
  const { database, feedback, i18n } = useApp()
  const { openEmailDraft } = useExportActions()
  return async (recordingId) => {
    const source = await database.read((scope) => findDocumentSource(scope, recordingId))
    if (!source) throw new UserFacingError(i18n.t('export.noMinutesTitle'))
    // The document prints no review marks, and this path skips the Export screen's warnings.
    const isUnchecked =
      source.minutes.approvalStatus === 'draft' && hasFlaggedItem(source, 'needsReview')
    const isConfirmed =
      !isUnchecked ||
      (await feedback.requestConfirmation({
        title: i18n.t('export.warningsTitle'),
        message: i18n.t('export.needsReview'),
        confirmLabel: i18n.t('export.continueAnyway'),
      }))
    if (isConfirmed) await openEmailDraft(source, 'pdf')
  }
}
