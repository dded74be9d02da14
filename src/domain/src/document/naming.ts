import { getFieldValue } from '../minutes/sectionValues.ts'
import { toSafeFileName } from '../text/fileName.ts'
import { normalizeDigits } from '../text/normalize.ts'
import { truncateText } from '../text/truncate.ts'
import type { DocumentContext } from './content/context.ts'
import { sanitizeText } from './directionalRuns.ts'
import { DOTTED_LINE } from './wording.ts'

const MAX_TITLE_LENGTH = 70
const MAX_REFERENCE_LENGTH = 24

/** The title and what tells this meeting from others. A student's case goes by its code alone. */
export function listNameParts({
  template,
  minutes,
  title,
  formatWording,
}: DocumentContext): string[] {
  const isCase = template.sections.some(({ id }) => id === 'case-details')
  const reference = isCase
    ? getFieldValue(minutes, 'case-details', 'caseCode')
    : formatWording('shortSession')
  return [
    truncateText(sanitizeText(title.replace(DOTTED_LINE, '')), MAX_TITLE_LENGTH),
    truncateText(sanitizeText(reference), MAX_REFERENCE_LENGTH),
  ]
    .filter(Boolean)
    .map(normalizeDigits)
}

export function createFileName(context: DocumentContext, extension: string): string {
  const parts = [...listNameParts(context), context.minutes.identity.gregorianDate?.value]
  return `${toSafeFileName(parts.filter(Boolean).join(' - '))}.${extension}`
}
