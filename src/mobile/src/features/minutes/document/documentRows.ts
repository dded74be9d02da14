import { listAgendaItems } from '@tadween/domain/document/content/topics.ts'
import { DIRECTIONAL_MARKS } from '@tadween/domain/document/directionalRuns.ts'
import { getDecisionNumbers } from '@tadween/domain/minutes/decisionNumbers.ts'
import {
  FOLLOW_UP_SECTION_ID,
  getCollection,
  getFields,
  getSuggestionCollection,
  listItems,
  type Item,
} from '@tadween/domain/minutes/items.ts'
import { computeQuorum, type Quorum } from '@tadween/domain/minutes/quorum.ts'
import type { FieldValue, Minutes } from '@tadween/domain/minutes/schema.ts'
import { hasSectionContent } from '@tadween/domain/minutes/sectionValues.ts'
import { DECISION_NOUN_LABELS } from '@tadween/domain/templates/labels.ts'
import { isCustomSection, type Column, type Section } from '@tadween/domain/templates/types.ts'
import type { MinutesView } from '../useMinutesView.ts'

type RowContent =
  | { type: 'heading'; canConfirmEmpty: boolean }
  | { type: 'topic'; text: string }
  | { type: 'item'; item: Item; number?: number }
  | { type: 'field'; column: Column; field?: FieldValue }
  | { type: 'suggestion'; item: Item }
  | { type: 'quorum'; quorum: Quorum | null }
  | { type: 'empty'; isConfirmed: boolean }

export type DocumentRow = RowContent & { key: string; section: Section }

interface ItemGroup {
  topic?: Item
  items: Item[]
}

/** Follow-up rows start as computed values, but the user can change them. */
export function isCalculated(section: Section, column?: Column): boolean {
  if (!isCustomSection(section) || section.id === FOLLOW_UP_SECTION_ID) return false
  return (column ?? section).valueOrigin === 'computed'
}

/** A meeting always has attendees, and particulars such as a company's name always exist. */
export function canBeNone(section: Section): boolean {
  if (section.kind === 'fields') return section.valueOrigin === 'ai'
  return section.kind !== 'attendance'
}

/** By decision id, such as "Resolution 2/7/2027". */
export function getDecisionLabels({ template, minutes, yearCalendar }: MinutesView) {
  const noun = DECISION_NOUN_LABELS[template.decisionNoun].singular[minutes.language]
  const separator = minutes.language === 'ar' ? `${DIRECTIONAL_MARKS.rtl}/` : '/'
  return new Map(
    [...getDecisionNumbers(minutes, yearCalendar)].map(([id, number]) => [
      id,
      `${noun} ${number.replace(/\//g, separator)}`,
    ])
  )
}

/** The items of a section in print order. An item can be moved only within its group. */
export function groupItems(section: Section, minutes: Minutes): ItemGroup[] {
  const items = listItems(minutes, getCollection(section))
  if (section.kind === 'agenda') {
    return [
      { items: items.filter((item) => !item.isOtherBusiness) },
      { items: items.filter((item) => item.isOtherBusiness) },
    ]
  }
  if (section.kind !== 'discussions') return [{ items }]
  const topics = listAgendaItems(minutes)
  return [
    { items: items.filter((item) => !topics.some(({ id }) => id === item.agendaItemId)) },
    ...topics.map((topic) => ({
      topic,
      items: items.filter((item) => item.agendaItemId === topic.id),
    })),
  ]
}

function listContentRows(section: Section, minutes: Minutes, isEditable: boolean): DocumentRow[] {
  if (section.kind === 'fields') {
    const fields = getFields(minutes, section.id)
    return section.columns
      .filter(({ key }) => isEditable || fields[key]?.value)
      .map((column) => ({
        type: 'field',
        key: column.key,
        section,
        column,
        field: fields[column.key],
      }))
  }
  const rows: DocumentRow[] = []
  for (const { topic, items } of groupItems(section, minutes)) {
    if (topic && items.length > 0) {
      rows.push({ type: 'topic', key: topic.id, section, text: topic.text ?? '' })
    }
    for (const item of items) {
      const number = section.kind === 'agenda' ? rows.length + 1 : undefined
      rows.push({ type: 'item', key: item.id, section, item, number })
    }
  }
  return rows
}

function listSectionRows(section: Section, view: MinutesView, isEditable: boolean): DocumentRow[] {
  const { template, minutes } = view
  const hasContent = hasSectionContent(section, minutes)
  const isConfirmed = !hasContent && Boolean(minutes.sections[section.id]?.isConfirmedEmpty)
  if (!isEditable && !hasContent && !isConfirmed) return []

  const rows = isConfirmed ? [] : listContentRows(section, minutes, isEditable)
  if (rows.length === 0) rows.push({ type: 'empty', key: '', section, isConfirmed })
  if (section.kind === 'attendance') {
    const quorum = computeQuorum(template, minutes)
    const rule = minutes.identity.quorumRule?.value || template.quorum?.rule
    const needsInput = isEditable && rule !== undefined && rule !== 'none'
    if (quorum || needsInput) rows.push({ type: 'quorum', key: '', section, quorum })
  }
  for (const item of isEditable ? listItems(minutes, getSuggestionCollection(section.id)) : []) {
    rows.push({ type: 'suggestion', key: item.id, section, item })
  }
  const canConfirmEmpty = !hasContent && !isConfirmed && canBeNone(section)
  return [{ type: 'heading', key: '', section, canConfirmEmpty }, ...rows]
}

/** One flat list, so that long minutes can be virtualised. Read-only minutes omit what is empty. */
export function listDocumentRows(view: MinutesView, isEditable: boolean): DocumentRow[] {
  return view.template.sections
    .flatMap((section) => listSectionRows(section, view, isEditable))
    .map((row) => ({ ...row, key: `${row.section.id}/${row.type}/${row.key}` }))
}
