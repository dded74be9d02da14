import { hasText } from '../minutes/sectionValues.ts'
import { formatValue } from '../minutes/values.ts'
import { APPROVAL_STATUS_LABELS } from '../templates/labels.ts'
import type { Section } from '../templates/types.ts'
import { truncateText } from '../text/truncate.ts'
import { createContext, type DocumentContext } from './content/context.ts'
import { formatOutcome } from './content/decisions.ts'
import { DIRECTIONAL_MARKS, sanitizeText } from './directionalRuns.ts'
import { getClassification } from './meetingText.ts'
import { listNameParts } from './naming.ts'
import { listExportedSections, type DocumentSource } from './options.ts'

const MAX_ITEM_COUNT = 8
const MAX_ITEM_LENGTH = 400

/** Mail apps show the start of a message on the lock screen, so these get a cover note only. */
const COVER_NOTE_CLASSIFICATIONS = ['secret', 'top_secret']

function formatItem(
  text: string,
  details: (string | undefined)[],
  context: DocumentContext
): string {
  const note = details.filter((detail) => detail?.trim()).join(context.formatWording('comma'))
  return `• ${truncateText(text, MAX_ITEM_LENGTH)}${note && ` (${note})`}`
}

function listItemLines(context: DocumentContext, section: Section): string[] {
  const { minutes, language } = context
  if (section.kind === 'decisions') {
    return minutes.decisions
      .filter(hasText)
      .map((decision) => formatItem(decision.text, [formatOutcome(decision, context)], context))
  }
  if (section.kind === 'actions') {
    return minutes.actions
      .filter(hasText)
      .map(({ text, owner, due = '' }) =>
        formatItem(text, [owner, formatValue({ type: 'date' }, due, language)], context)
      )
  }
  const items = section.id === 'summary' ? (minutes.sections.summary?.items ?? []) : []
  return items.filter(hasText).map(({ text }) => truncateText(text, 2 * MAX_ITEM_LENGTH))
}

function summarizeSection(context: DocumentContext, section: Section): string {
  const lines = listItemLines(context, section)
  if (lines.length === 0) return ''
  const remainder = lines.length > MAX_ITEM_COUNT ? [context.formatWording('emailRemainder')] : []
  return [
    `${section.heading[context.language]}:`,
    ...lines.slice(0, MAX_ITEM_COUNT),
    ...remainder,
  ].join('\n')
}

/** Plain text in the minutes' language. It holds nothing that the attached document leaves out. */
export function createEmailText(source: DocumentSource): { subject: string; body: string } {
  const context = createContext(source)
  const { template, minutes, language, values, options, formatWording } = context
  const nameParts = listNameParts(context)
  const isCoverNote = COVER_NOTE_CLASSIFICATIONS.includes(getClassification(template, minutes))
  const subject = [
    values.classification && `[${values.classification}]`,
    [...nameParts, values.gregorianDate].filter(Boolean).join(' – '),
    options.hasDraftMark && `(${APPROVAL_STATUS_LABELS.draft[language]})`,
  ]
  const paragraphs = [
    formatWording('emailGreeting'),
    formatWording('emailIntroduction', { title: nameParts.join(formatWording('comma')) }),
    options.hasDraftMark && formatWording('emailDraftNote'),
    ...(isCoverNote ? [] : listExportedSections(context)).map((section) =>
      summarizeSection(context, section)
    ),
    formatWording('emailClosing'),
  ]
  const body = sanitizeText(paragraphs.filter(Boolean).join('\n\n'))
  return {
    subject: sanitizeText(subject.filter(Boolean).join(' ')).replace(/\n/g, ' '),
    // Mail apps take each line's direction from its first letter.
    body:
      language === 'ar' ? body.replace(/^(?=[^\p{L}\n]*[A-Za-z])/gmu, DIRECTIONAL_MARKS.rtl) : body,
  }
}
