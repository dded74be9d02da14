import { computeQuorum } from '../../minutes/quorum.ts'
import type { Attendee } from '../../minutes/schema.ts'
import { ATTENDANCE_COLUMN_LABELS, getAttendanceStatusLabel } from '../../templates/labels.ts'
import type { AttendanceSection } from '../../templates/types.ts'
import { normalizeText } from '../../text/normalize.ts'
import type { Block, Span } from '../model.ts'
import { ATTENDANCE_GROUP_LABELS } from '../wording.ts'
import type { DocumentContext } from './context.ts'
import { createDataTable, type DataColumn } from './dataTable.ts'
import { createIdentitySpans, OFFICER_KEYS } from './frontMatter.ts'
import { createLabelledSpans, createParagraph, joinSpans } from './paragraphs.ts'
import { createSignatureColumn, SIGNATURE_ROW_HEIGHT_PT } from './signatures.ts'

// prettier-ignore
const COLUMN_ORDER = ['name', 'jobTitle', 'entity', 'role', 'status', 'absenceReason', 'proxyName'] as const

function buildTable(context: DocumentContext, section: AttendanceSection, attendees: Attendee[]) {
  const { language } = context
  const keys = ['name', 'role', 'status', ...section.optionalColumns]
  const columns: DataColumn[] = COLUMN_ORDER.filter((key) => keys.includes(key)).map((key) => ({
    label: ATTENDANCE_COLUMN_LABELS[key][language],
    values: attendees.map((attendee) =>
      key === 'status' ? getAttendanceStatusLabel(attendee, language) : attendee[key]
    ),
  }))
  if (section.hasSignatureColumn) columns.push(createSignatureColumn(attendees.length, language))
  return createDataTable(context, columns, {
    serialListId: section.id,
    minRowHeightPt: section.hasSignatureColumn ? SIGNATURE_ROW_HEIGHT_PT : undefined,
  })
}

function buildLines(context: DocumentContext, section: AttendanceSection, attendees: Attendee[]) {
  const comma = context.formatWording('comma')
  function describeAttendee(attendee: Attendee): Span[] {
    const details = [attendee.role, ...section.optionalColumns.map((key) => attendee[key])]
      .flatMap((detail) => detail?.trim() || [])
      .join(comma)
    const name = { text: attendee.name.trim() }
    return details ? [name, { text: ` (${details})`, color: 'muted' }] : [name]
  }
  return ATTENDANCE_GROUP_LABELS.flatMap(([status, label]) => {
    const group = attendees.filter((attendee) => attendee.status === status)
    if (group.length === 0) return []
    return createParagraph('body', [
      ...createLabelledSpans(label[context.language], ''),
      ...joinSpans(group.map(describeAttendee), comma),
    ])
  })
}

/** The council layout has no identity block, so an officer named nowhere else is named here. */
function buildUnlistedOfficers(context: DocumentContext, attendees: Attendee[]): Block[] {
  const { layout, template, values } = context
  const listedNames = attendees.flatMap(({ name, role }) => (role ? normalizeText(name) : []))
  const keys = OFFICER_KEYS.filter(
    (key) =>
      !template.opening?.en.includes(`{${key}}`) &&
      !listedNames.includes(normalizeText(values[key] ?? ''))
  )
  const spans = layout === 'council' ? createIdentitySpans(context, keys) : []
  return spans.length > 0 ? [createParagraph('formula', spans)] : []
}

function buildQuorum({ template, minutes, layout, formatWording }: DocumentContext): Block[] {
  const quorum = computeQuorum(template, minutes)
  if (!quorum) return []
  if (layout === 'council') {
    return [createParagraph('formula', formatWording(quorum.isMet ? 'quorumMet' : 'quorumNotMet'))]
  }
  const result = formatWording(quorum.isMet ? 'met' : 'notMet', {
    presentCount: String(quorum.presentCount),
    totalCount: String(quorum.totalCount),
  })
  return [createParagraph('formula', createLabelledSpans(formatWording('quorum'), result))]
}

export function buildAttendance(context: DocumentContext, section: AttendanceSection): Block[] {
  const attendees = context.minutes.attendees.filter((attendee) => attendee.name.trim())
  return [
    ...(context.layout === 'brief'
      ? buildLines(context, section, attendees)
      : [buildTable(context, section, attendees)]),
    ...buildUnlistedOfficers(context, attendees),
    ...buildQuorum(context),
  ]
}
