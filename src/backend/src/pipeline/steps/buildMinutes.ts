import { deriveId } from '@tadween/domain/ids.ts'
import { createEmptyMinutes } from '@tadween/domain/minutes/createEmptyMinutes.ts'
import type { Decision, Minutes, SectionContent, TextItem } from '@tadween/domain/minutes/schema.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { isCustomSection, type CustomSection } from '@tadween/domain/templates/types.ts'
import { NEXT_MEETING_SECTION_ID, SUMMARY_SECTION_ID } from '#src/ai/analysis/fillableSections.ts'
import type { StepContext } from '../analysisTypes.ts'
import type { Verified, VerifiedCandidates } from '../evidence/verifyCandidates.ts'
import { createProvenance, createTextItem, findAgendaItemId, removeDuplicateIds } from '../items.ts'
import { readSessionIdentity } from '../sessionIdentity.ts'

const SUMMARY_SENTENCE_COUNT = 3

function findDecisionId(decisions: readonly Decision[], range?: SourceRange): string | undefined {
  return decisions.findLast(
    ({ sourceRange }) =>
      range && sourceRange && sourceRange.startMs < range.endMs && range.startMs < sourceRange.endMs
  )?.id
}

function createFieldEntries(values: Record<string, string | undefined>, candidate: Verified) {
  return Object.entries(values).flatMap(([key, value]) =>
    value ? [[key, { value, ...createProvenance(candidate) }] as const] : []
  )
}

/** The outcome first, from the decisions that stand, and then the key points. */
function composeSummary(
  { points }: VerifiedCandidates,
  decisions: readonly Decision[]
): TextItem[] {
  const keyPoints = points.filter((point) => point.isKey)
  // A short discussion is its own summary, and would print twice.
  const summaryPoints = points.length > SUMMARY_SENTENCE_COUNT ? keyPoints : []
  return [...decisions.slice(0, SUMMARY_SENTENCE_COUNT - 1), ...summaryPoints]
    .slice(0, SUMMARY_SENTENCE_COUNT)
    .flatMap(({ text, sourceRange, needsReview }) =>
      sourceRange
        ? createTextItem(SUMMARY_SECTION_ID, { text, sourceRange, needsReview, segmentIndexes: [] })
        : []
    )
}

function buildSection(
  section: CustomSection,
  candidates: VerifiedCandidates,
  decisions: readonly Decision[]
): SectionContent {
  if (section.id === NEXT_MEETING_SECTION_ID) {
    const followUp = candidates.followUps.at(-1)
    if (!followUp) return {}
    const { date, time, venue, subject } = followUp
    return {
      values: Object.fromEntries(createFieldEntries({ date, time, venue, subject }, followUp)),
    }
  }

  const texts = candidates.sectionTexts.filter(({ sectionId }) => sectionId === section.id)
  const createItems = (selected: typeof texts) =>
    removeDuplicateIds(selected.map((text) => createTextItem(section.id, text)))
  if (!('columns' in section)) {
    const items = createItems(texts.filter((text) => !text.isSuggestion))
    const needsSummary = section.id === SUMMARY_SECTION_ID && items.length === 0
    return {
      items: needsSummary ? composeSummary(candidates, decisions) : items,
      suggestions: createItems(texts.filter((text) => text.isSuggestion)),
    }
  }

  const decisionKey = section.columns.find((column) => column.type === 'decision')?.key
  const entries = candidates.sectionValues
    .filter(({ sectionId }) => sectionId === section.id)
    .map((entry) => {
      const decisionId = decisionKey && findDecisionId(decisions, entry.sourceRange)
      return decisionId
        ? { ...entry, values: { ...entry.values, [decisionKey]: decisionId } }
        : entry
    })
  const suggestions = createItems(texts)
  if (section.kind === 'fields') {
    const fields = entries.flatMap((entry) => createFieldEntries(entry.values, entry))
    return { values: Object.fromEntries(fields), suggestions }
  }
  const rows = entries.map((entry) => ({
    id: deriveId(section.id, entry.sourceRange.startMs, JSON.stringify(entry.values)),
    cells: entry.values,
    ...createProvenance(entry),
  }))
  return { rows: removeDuplicateIds(rows), suggestions }
}

function hasContent({ items, rows, suggestions, values = {} }: SectionContent): boolean {
  return [items, rows, suggestions, Object.keys(values)].some((list) => list?.length)
}

export function buildMinutes({ input, analyzer, getOutput, endedAt }: StepContext): Minutes {
  const template = getTemplate(input.templateId)
  const { attendees, identity } = getOutput('extract_attendees')
  const { agenda, discussions, topicStarts } = getOutput('agenda')
  const decisions = getOutput('decisions')
  const emptyMinutes = createEmptyMinutes({
    recordingId: input.recordingId,
    templateId: template.id,
    language: getOutput('detect_language').outputLanguage,
    startedAt: input.recordedAt,
    endedAt,
    timeZone: input.timeZone,
  })
  const sections = template.sections
    .filter(isCustomSection)
    .map(
      (section) => [section.id, buildSection(section, getOutput('summarise'), decisions)] as const
    )
  return {
    ...emptyMinutes,
    generationMethod: analyzer.generationMethod,
    identity: {
      ...emptyMinutes.identity,
      ...readSessionIdentity(getOutput('summarise').titles),
      ...identity,
    },
    attendees,
    agenda,
    discussions,
    decisions,
    actions: getOutput('extract_actions').map((action) => ({
      ...action,
      agendaItemId: findAgendaItemId(topicStarts, action.sourceRange),
      decisionId: findDecisionId(decisions, action.sourceRange),
    })),
    sections: Object.fromEntries(sections.filter(([, content]) => hasContent(content))),
  }
}
