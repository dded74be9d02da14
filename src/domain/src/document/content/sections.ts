import { hasSectionContent, hasText } from '../../minutes/sectionValues.ts'
import { DECISION_NOUN_LABELS } from '../../templates/labels.ts'
import { isCustomSection, type DecisionsSection, type Section } from '../../templates/types.ts'
import type { Block, ListFormat } from '../model.ts'
import { listExportedSections } from '../options.ts'
import { buildActions } from './actions.ts'
import { buildAttendance } from './attendance.ts'
import type { DocumentContext } from './context.ts'
import { buildCustomSection, isPrintedWhenEmpty } from './customSections.ts'
import { buildDecisions } from './decisions.ts'
import { createList, createParagraph, keepLastWithNext } from './paragraphs.ts'
import { buildClosing } from './signatures.ts'
import { estimateBlocksHeightPt } from './tables.ts'
import { buildTopics, listAgendaItems, listUnlinkedItems } from './topics.ts'

/** Leaves room on the page for the last section and the approval. */
const MAX_CHAINED_CLOSING_HEIGHT_PT = 340

/** The decisions section, when some of its decisions print under their agenda items. */
function findInlineSection({ template, minutes }: DocumentContext): DecisionsSection | undefined {
  const section = template.sections.find((candidate) => candidate.kind === 'decisions')
  const decisions = minutes.decisions.filter(hasText)
  const hasLinkedDecision = listUnlinkedItems(decisions, minutes).length < decisions.length
  return section?.isInline && hasLinkedDecision ? section : undefined
}

function buildContent(context: DocumentContext, section: Section): Block[] {
  const { template, minutes, language } = context
  if (section.kind === 'discussions') return buildTopics(context, findInlineSection(context))
  if (!hasSectionContent(section, minutes)) {
    if (section.kind === 'decisions') {
      return [
        createParagraph('body', DECISION_NOUN_LABELS[template.decisionNoun].noneRecorded[language]),
      ]
    }
    if (minutes.sections[section.id]?.isConfirmedEmpty) {
      return [createParagraph('body', context.formatWording('none'))]
    }
    if (!isPrintedWhenEmpty(context, section)) return []
  }
  if (isCustomSection(section)) return buildCustomSection(context, section)
  switch (section.kind) {
    case 'attendance':
      return buildAttendance(context, section)
    case 'actions':
      return [buildActions(context, section)]
    case 'decisions': {
      const decisions = minutes.decisions.filter(hasText)
      return buildDecisions(
        context,
        section,
        section.isInline ? listUnlinkedItems(decisions, minutes) : decisions
      )
    }
    case 'agenda':
      return createList(section.id, 'decimal', listAgendaItems(minutes))
  }
}

function getHeading(context: DocumentContext, section: Section): string {
  const { language, formatWording } = context
  const inlineSection = section.kind === 'discussions' && findInlineSection(context)
  if (!inlineSection) return section.heading[language]
  return formatWording('combinedHeading', {
    first: section.heading[language],
    second: inlineSection.heading[language].toLowerCase(),
  })
}

function getHeadingFormat({ layout, language }: DocumentContext): ListFormat | undefined {
  if (layout === 'council') return language === 'ar' ? 'arabicOrdinal' : 'roman'
  return layout === 'form' ? 'decimal' : undefined
}

function buildSectionRange(context: DocumentContext, sections: Section[], format?: ListFormat) {
  return sections
    .map((section) => ({ section, blocks: buildContent(context, section) }))
    .filter(({ blocks }) => blocks.length > 0)
    .flatMap(({ section, blocks }, index) => {
      const marker = format && { listId: 'headings', format, number: index + 1 }
      return [createParagraph('heading1', getHeading(context, section), { marker }), ...blocks]
    })
}

/** The numbered sections, the closing with its signatures, then the annexes. */
export function buildSections(context: DocumentContext): Block[] {
  const sections = listExportedSections(context)
  const annexIndex = sections.findIndex(({ id }) => id === context.template.firstAnnexSectionId)
  const mainSectionCount = annexIndex < 0 ? sections.length : annexIndex
  const mainBlocks = buildSectionRange(
    context,
    sections.slice(0, mainSectionCount),
    getHeadingFormat(context)
  )
  const closingBlocks = buildClosing(context)
  // A page with nothing but signatures, or the approval, could be attached to any document.
  if (estimateBlocksHeightPt(closingBlocks, context.theme) <= MAX_CHAINED_CLOSING_HEIGHT_PT) {
    if (closingBlocks.length > 0) keepLastWithNext(mainBlocks)
    if (sections[annexIndex]?.id === 'endorsement')
      keepLastWithNext([...mainBlocks, ...closingBlocks])
  }
  return [
    ...mainBlocks,
    ...closingBlocks,
    ...buildSectionRange(context, sections.slice(mainSectionCount)),
  ]
}
