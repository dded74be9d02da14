import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import { hasSectionContent } from '@tadween/domain/minutes/sectionValues.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { isCustomSection } from '@tadween/domain/templates/types.ts'
import type { AppServices } from '#src/app/services.ts'
import { findRecord } from '#src/db/records.ts'

/** Offers a free re-run when `templateId` adds sections to `formerMinutes` that no run has filled. */
export async function offerSectionFill(
  { database, feedback, i18n: { t }, processing }: AppServices,
  formerMinutes: Minutes | null,
  templateId: string
): Promise<void> {
  if (!formerMinutes) return
  const { recordingId } = formerMinutes
  const formerIds = getTemplate(formerMinutes.templateId).sections.map(({ id }) => id)
  const newSections = getTemplate(templateId)
    .sections.filter(isCustomSection)
    .filter(({ id, valueOrigin }) => valueOrigin === 'ai' && !formerIds.includes(id))
  if (newSections.length === 0) return
  if (newSections.some((section) => hasSectionContent(section, formerMinutes))) return
  const recording = await database.read((scope) => findRecord(scope, 'recording', recordingId))
  if (recording?.status !== 'ready') return
  const isConfirmed = await feedback.requestConfirmation({
    title: t('templates.fillTitle'),
    message: t('templates.fillMessage'),
    confirmLabel: t('templates.fill'),
    cancelLabel: t('processing.notNow'),
  })
  if (isConfirmed) await processing.enqueueRerun(recordingId)
}
