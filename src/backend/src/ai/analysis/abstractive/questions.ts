import {
  attendanceStatusSchema,
  outcomeSchema,
  voteResultSchema,
} from '@tadween/domain/minutes/schema.ts'
import { prioritySchema } from '@tadween/domain/primitives.ts'
import { z } from 'zod'
import type { Candidate, Candidates } from '../candidates.ts'
import { SUMMARY_SECTION_ID } from '../fillableSections.ts'
import type { Line } from './chunks.ts'

const MAX_CITED_LINE_COUNT = 8
/** In characters. A name in a roll call takes fewer than any other item. */
const MIN_NAME_LENGTH = 8
const MIN_ITEM_LENGTH = 25
const SHORT_SOURCE_LENGTH = 300

type Cited<Item> = Candidate & {
  [Key in Exclude<keyof Item, 'lines'>]: null extends Item[Key]
    ? NonNullable<Item[Key]> | undefined
    : Item[Key]
}

/** Replaces line numbers by segment indexes, and nulls by undefined. */
export type CiteItems = <Item extends { lines: number[] }>(items: Item[]) => Cited<Item>[]

export interface Question<Answer = unknown> {
  /** The servers enforce the schema without showing it to the model, so this names every field. */
  prompt: string
  schema: z.ZodType<Answer>
  toCandidates(answer: Answer, cite: CiteItems): Partial<Candidates>
}

export function defineQuestion<Answer>(question: Question<Answer>): Question {
  return question
}

/** `lines` comes first, so that the model finds its source before it writes. */
export function defineCitedList<Shape extends z.ZodRawShape>(shape: Shape, maxCount = 50) {
  return z
    .array(z.object({ lines: z.array(z.int()).min(1).max(MAX_CITED_LINE_COUNT) }).extend(shape))
    .max(maxCount)
}

/**
 * Allows only line numbers that exist. On a short source it also bounds lists and strings, since
 * greedy decoding with little to report can repeat itself up to the token limit.
 */
export function narrowToSource(node: z.core.JSONSchema.BaseSchema, lines: readonly Line[]): void {
  const sourceLength = lines.reduce((length, line) => length + line.text.length, 0)
  if (node.properties?.lines) {
    const items = { type: 'integer', minimum: 1, maximum: lines.length } as const
    node.properties.lines = {
      type: 'array',
      items,
      minItems: 1,
      maxItems: Math.min(MAX_CITED_LINE_COUNT, lines.length),
    }
  }
  for (const [key, list] of Object.entries(node.properties ?? {})) {
    if (typeof list === 'boolean' || !list.maxItems || key === 'lines') continue
    const itemLength = key === 'people' ? MIN_NAME_LENGTH : MIN_ITEM_LENGTH
    list.maxItems = Math.min(list.maxItems, Math.ceil(sourceLength / itemLength))
  }
  if (node.type === 'string' && !node.enum && sourceLength < SHORT_SOURCE_LENGTH)
    node.maxLength = 3 * sourceLength
}

const text = z.string()
const optionalText = z.string().nullable()
const optionalCount = z.int().nullable()

const topicsQuestion = defineQuestion({
  prompt:
    'List "topics": the agenda items as announced, or else the main subjects in order; "text" is a short heading and "lines" where it starts. List "points": what was reported or argued, one neutral past-tense sentence each, at most four per topic. Leave out decisions, assignments and small talk.',
  schema: z.object({ topics: defineCitedList({ text }), points: defineCitedList({ text }) }),
  toCandidates: ({ topics, points }, cite) => ({ topics: cite(topics), points: cite(points) }),
})

const peopleQuestion = defineQuestion({
  prompt:
    'List "people" who are said to attend, are greeted, or are said to be missing; not those only talked about. Give "name" without titles, "status" (present, remote, excused, absent, guest), "office" (chair, secretary), "jobTitle", "entity", "absenceReason" and "proxyName". List in "venues" the place of this meeting, as "text".',
  schema: z.object({
    people: defineCitedList({
      name: text,
      status: attendanceStatusSchema,
      office: z.enum(['chair', 'secretary']).nullable(),
      jobTitle: optionalText,
      entity: optionalText,
      absenceReason: optionalText,
      proxyName: optionalText,
    }),
    venues: defineCitedList({ text }, 1),
  }),
  toCandidates: ({ people, venues }, cite) => ({ people: cite(people), venues: cite(venues) }),
})

const decisionsQuestion = defineQuestion({
  prompt:
    'List "decisions" that this meeting took; not proposals, questions, conditions, assignments or decisions of earlier meetings. Give "text" (final wording; in Arabic start with a verbal noun), "outcome" (approved, rejected, deferred, referred, noted), "voteResult" (unanimous, majority, casting_vote; never from silence), "forCount", "againstCount", "abstainCount", "legalBasis", "referredTo", and "isCorrection" (it replaces an earlier decision of this meeting).',
  schema: z.object({
    decisions: defineCitedList({
      text,
      outcome: outcomeSchema.nullable(),
      voteResult: voteResultSchema.nullable(),
      forCount: optionalCount,
      againstCount: optionalCount,
      abstainCount: optionalCount,
      legalBasis: optionalText,
      referredTo: optionalText,
      isCorrection: z.boolean(),
    }),
  }),
  toCandidates: ({ decisions }, cite) => ({
    decisions: cite(decisions).map(
      ({ voteResult, forCount, againstCount, abstainCount, ...decision }) => ({
        ...decision,
        vote: { result: voteResult, forCount, againstCount, abstainCount },
      })
    ),
  }),
})

const actionsQuestion = defineQuestion({
  prompt:
    'List "actions": work assigned or promised for after the meeting, one per owner. Give "text" (the task alone), "owner" (who took it on, not who raised it), "spokenDue" (the deadline\'s exact words), "entity", "priority" (low, medium, high) and "isCorrection" (it changes an earlier assignment of this meeting). List "followUps": further meetings that were agreed, with "spokenDate" (exact words for day and time), "venue" and "subject".',
  schema: z.object({
    actions: defineCitedList({
      text,
      owner: optionalText,
      spokenDue: optionalText,
      entity: optionalText,
      priority: prioritySchema.nullable(),
      isCorrection: z.boolean(),
    }),
    followUps: defineCitedList({ spokenDate: text, venue: optionalText, subject: optionalText }, 3),
  }),
  toCandidates: ({ actions, followUps }, cite) => ({
    actions: cite(actions),
    followUps: cite(followUps),
  }),
})

export const CORE_QUESTIONS = [topicsQuestion, peopleQuestion, decisionsQuestion, actionsQuestion]

/** Asked once, on the findings of all chunks instead of the transcript. */
export const OVERVIEW_QUESTION = defineQuestion({
  prompt:
    'These lines are notes on the whole meeting. Give one "titles" entry of at most eight words, a "summary" of at most three sentences with the outcome first, and the "keyLines": up to five lines with the most important points.',
  schema: z.object({
    titles: defineCitedList({ text }, 1),
    summary: defineCitedList({ text }, 3),
    keyLines: z.array(z.int()).max(5),
  }),
  toCandidates: ({ titles, summary, keyLines }, cite) => ({
    titles: cite(titles),
    sectionTexts: cite(summary).map((sentence) => ({ ...sentence, sectionId: SUMMARY_SECTION_ID })),
    points: cite(keyLines.map((line) => ({ lines: [line], text: '' }))),
  }),
})
