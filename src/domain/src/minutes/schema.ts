import { z } from 'zod'
import { languageSchema } from '../language.ts'
import {
  calendarDateSchema,
  clockTimeSchema,
  defineExtensibleObject,
  instantSchema,
  prioritySchema,
  sourceRangeSchema,
  uuidSchema,
} from '../primitives.ts'

const valueOriginSchema = z.enum(['ai', 'user', 'computed'])
export const generationMethodSchema = z.enum(['abstractive', 'extractive'])

const provenanceShape = {
  /** An edit sets this to `user`, after which no re-run changes the value. */
  valueOrigin: valueOriginSchema,
  sourceRange: sourceRangeSchema.optional(),
  /** The format check found a name, number or date that the source segments do not support. */
  needsReview: z.boolean().optional(),
  /** Copied from the other language's minutes because the server could not translate it. */
  needsTranslation: z.boolean().optional(),
  /** The counterpart in the other language's minutes was changed or deleted. */
  isOutOfDate: z.boolean().optional(),
}
const itemShape = {
  id: z.string().min(1).max(64),
  ...provenanceShape,
  /** The AI's wording before the user's first edit, by which a re-run recognises the item. */
  generatedText: z.string().optional(),
}
const textItemShape = { ...itemShape, text: z.string() }
const topicItemShape = { ...textItemShape, agendaItemId: z.string().optional() }

export const attendanceStatusSchema = z.enum(['present', 'remote', 'excused', 'absent', 'guest'])

const attendeeSchema = defineExtensibleObject({
  ...itemShape,
  name: z.string(),
  role: z.string().optional(),
  status: attendanceStatusSchema,
  /** Chosen by the user. Selects the feminine Arabic forms of the status and signature role. */
  isFeminine: z.boolean().optional(),
  /** Attends without a seat, as many secretaries do, and never counts for the quorum. */
  isNonMember: z.boolean().optional(),
  jobTitle: z.string().optional(),
  entity: z.string().optional(),
  absenceReason: z.string().optional(),
  proxyName: z.string().optional(),
})

const textItemSchema = defineExtensibleObject(textItemShape)

const agendaItemSchema = defineExtensibleObject({
  ...textItemShape,
  isOtherBusiness: z.boolean().optional(),
})

const discussionSchema = defineExtensibleObject(topicItemShape)

export const outcomeSchema = z.enum(['approved', 'rejected', 'deferred', 'referred', 'noted'])
export const voteResultSchema = z.enum(['unanimous', 'majority', 'casting_vote'])

const voteSchema = defineExtensibleObject({
  result: voteResultSchema.optional(),
  forCount: z.int().nonnegative().optional(),
  againstCount: z.int().nonnegative().optional(),
  abstainCount: z.int().nonnegative().optional(),
})

const decisionSchema = defineExtensibleObject({
  ...topicItemShape,
  /** Set on approval. In a draft the number derives from the decision's index. */
  frozenNumber: z.string().optional(),
  outcome: outcomeSchema.optional(),
  vote: voteSchema.optional(),
  legalBasis: z.string().optional(),
  referredTo: z.string().optional(),
})

const actionSchema = defineExtensibleObject({
  ...topicItemShape,
  owner: z.string().optional(),
  due: calendarDateSchema.optional(),
  dueTime: clockTimeSchema.optional(),
  entity: z.string().optional(),
  priority: prioritySchema,
  decisionId: z.string().optional(),
})

/** `value` is in the canonical form of its column's type; see `ColumnType`. */
const fieldValueSchema = defineExtensibleObject({ ...provenanceShape, value: z.string() })

/** `cells` holds canonical values by column key. An empty cell has no entry. */
const tableRowSchema = defineExtensibleObject({
  ...itemShape,
  cells: z.record(z.string(), z.string()),
})

/** The content of one template-specific section. The section's kind selects the property in use. */
const sectionContentSchema = defineExtensibleObject({
  /** `list`: one per item. `paragraph`: printed in order as running text. */
  items: z.array(textItemSchema).optional(),
  /** `fields`: by column key. */
  values: z.record(z.string(), fieldValueSchema).optional(),
  /** `table` */
  rows: z.array(tableRowSchema).optional(),
  /** Quotes that the editor offers for this section. They never print. */
  suggestions: z.array(textItemSchema).optional(),
  /** The user confirmed that there was nothing to record, so the section prints "None". */
  isConfirmedEmpty: z.boolean().optional(),
})

/** An item that the user deleted. A re-run drops whatever matches it. */
const deletedItemSchema = defineExtensibleObject({
  id: z.string(),
  /** A `CoreCollection`, or the id of a template-specific section. */
  collection: z.string(),
  text: z.string(),
  sourceRange: sourceRangeSchema.optional(),
})

export const minutesSchema = defineExtensibleObject({
  /** From `getMinutesId(recordingId, language)`. */
  id: uuidSchema,
  recordingId: uuidSchema,
  templateId: z.string(),
  language: languageSchema,
  /** Null for minutes written by hand. */
  generationMethod: generationMethodSchema.nullable(),
  approvalStatus: z.enum(['draft', 'approved']),
  /** The other language's minutes were edited after the two last matched. */
  isOutOfDate: z.boolean(),
  /** By `IdentityKey`. */
  identity: z.record(z.string(), fieldValueSchema),
  attendees: z.array(attendeeSchema),
  agenda: z.array(agendaItemSchema),
  discussions: z.array(discussionSchema),
  decisions: z.array(decisionSchema),
  actions: z.array(actionSchema),
  /** By section id. Sections of earlier templates stay here and return with their template. */
  sections: z.record(z.string(), sectionContentSchema),
  deletedItems: z.array(deletedItemSchema),
  updatedAt: instantSchema,
})

export const CORE_COLLECTIONS = [
  'attendees',
  'agenda',
  'discussions',
  'decisions',
  'actions',
] as const

/**
 * `hijriDate` is stored only when the user overrides the Umm al-Qura date. `classification` and
 * `quorumRule` are stored only when they override the template's; the value `none` turns them off.
 */
export type IdentityKey =
  | 'bodyName'
  | 'sessionNumber'
  | 'gregorianDate'
  | 'hijriDate'
  | 'startTime'
  | 'endTime'
  | 'venue'
  | 'chairName'
  | 'secretaryName'
  | 'classification'
  | 'memberCount'
  | 'quorumRule'

export type CoreCollection = (typeof CORE_COLLECTIONS)[number]
export type ValueOrigin = z.infer<typeof valueOriginSchema>
export type GenerationMethod = z.infer<typeof generationMethodSchema>
export type Provenance = z.infer<z.ZodObject<typeof provenanceShape>>
export type MinutesItem = z.infer<z.ZodObject<typeof itemShape>>
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>
export type Attendee = z.infer<typeof attendeeSchema>
export type TextItem = z.infer<typeof textItemSchema>
export type AgendaItem = z.infer<typeof agendaItemSchema>
export type Discussion = z.infer<typeof discussionSchema>
export type Outcome = z.infer<typeof outcomeSchema>
export type VoteResult = z.infer<typeof voteResultSchema>
export type Vote = z.infer<typeof voteSchema>
export type Decision = z.infer<typeof decisionSchema>
export type Action = z.infer<typeof actionSchema>
export type FieldValue = z.infer<typeof fieldValueSchema>
export type TableRow = z.infer<typeof tableRowSchema>
export type SectionContent = z.infer<typeof sectionContentSchema>
export type Minutes = z.infer<typeof minutesSchema>
