import type { AttendanceStatus, IdentityKey, Outcome, Vote } from '../../minutes/schema.ts'
import type { Priority } from '../../primitives.ts'
import type { Branding } from '../../records/branding.ts'
import type { TextPair } from '../builders.ts'

/** A string is the same in both languages: a canonical value, a code or an untranslated title. */
export type SampleValue = TextPair | string

/** By column key. A number in a `decision` column is that decision's ordinal, starting at 1. */
export type SampleCells = Record<string, SampleValue | number>

export interface SampleAttendee {
  name: TextPair
  /** Defaults to "Member" when the sample has a `memberCount`. */
  role?: TextPair
  /** Defaults to `present`. */
  status?: AttendanceStatus
  isFeminine?: boolean
  isNonMember?: boolean
  jobTitle?: TextPair
  entity?: TextPair
  absenceReason?: TextPair
  proxyName?: TextPair
}

export interface SampleAction {
  text: TextPair
  owner: TextPair
  due: string
  dueTime?: string
  entity?: TextPair
  /** Defaults to `medium`. */
  priority?: Priority
}

export interface SampleDecision {
  text: TextPair
  outcome?: Outcome
  vote?: Vote
  legalBasis?: TextPair
  referredTo?: TextPair
}

/** One agenda item, with the discussion, decision and actions that link to it. */
export interface SampleTopic {
  title: TextPair
  discussion: TextPair
  decision?: SampleDecision
  actions?: SampleAction[]
}

export interface SampleSection {
  items?: TextPair[]
  values?: SampleCells
  rows?: SampleCells[]
  isConfirmedEmpty?: boolean
}

/** One fictitious meeting in both languages. Values that code computes are omitted. */
export interface Sample {
  letterhead: TextPair[]
  /** Applied to the Arabic sample only. */
  arabicConventions?: Partial<Pick<Branding, 'digitStyle' | 'decisionYearCalendar' | 'hasBasmala'>>
  identity: Partial<Record<IdentityKey, SampleValue>> &
    Record<'gregorianDate' | 'startTime' | 'endTime', string>
  attendees: SampleAttendee[]
  topics: SampleTopic[]
  /** By section id. */
  sections: Record<string, SampleSection>
  /** Defaults to every attendee who is present or remote, with the attendee's role. */
  signatories?: { name: TextPair; role: TextPair }[]
}
