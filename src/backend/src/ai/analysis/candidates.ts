import type { AttendanceStatus, Outcome, Vote } from '@tadween/domain/minutes/schema.ts'
import type { Priority } from '@tadween/domain/primitives.ts'

export interface Candidate {
  /** Indexes into `AnalysisRequest.segments`. A candidate without a valid index is dropped. */
  segmentIndexes: number[]
  needsReview?: boolean
}

export interface TextCandidate extends Candidate {
  text: string
}

export interface TopicCandidate extends TextCandidate {
  isOtherBusiness?: boolean
}

export interface PointCandidate extends TextCandidate {
  /** Also an insight of the summary. */
  isKey?: boolean
}

export interface PersonCandidate extends Candidate {
  name: string
  /** The name as spoken with its title, such as «الدكتور ماجد». */
  titledName?: string
  /** `mentioned` can own an action but is not an attendee. */
  status: AttendanceStatus | 'mentioned'
  office?: 'chair' | 'secretary'
  jobTitle?: string
  entity?: string
  absenceReason?: string
  proxyName?: string
}

export interface DecisionCandidate extends TextCandidate {
  outcome?: Outcome
  vote?: Vote
  legalBasis?: string
  referredTo?: string
  /** Withdraws or replaces a decision taken earlier in the same meeting. */
  isCorrection?: boolean
  /** Follows second thoughts, so it replaces an earlier decision if that has the same subject. */
  isRevision?: boolean
}

export interface ActionCandidate extends TextCandidate {
  owner?: string
  /** The deadline in the words that were spoken, with any time of day. */
  spokenDue?: string
  entity?: string
  priority?: Priority
  /** Changes the owner or deadline of an action assigned earlier in the same meeting. */
  isCorrection?: boolean
  /** Withdraws an action assigned earlier in the same meeting. */
  isCancellation?: boolean
}

/** An item of a paragraph or list. For a table or fields section it is a quote to offer. */
export interface SectionTextCandidate extends TextCandidate {
  sectionId: string
  /** Offered in the editor instead of being added to a paragraph or list. */
  isSuggestion?: boolean
}

/** A table row, or some values of a fields section. Dates and times are as spoken. */
export interface SectionValuesCandidate extends Candidate {
  sectionId: string
  values: Record<string, string>
}

export interface FollowUpCandidate extends Candidate {
  /** The date and any time of day in the words that were spoken. */
  spokenDate: string
  venue?: string
  subject?: string
}

/** What an analyzer proposes. The pipeline verifies each candidate against the transcript. */
export interface Candidates {
  titles: TextCandidate[]
  venues: TextCandidate[]
  topics: TopicCandidate[]
  points: PointCandidate[]
  people: PersonCandidate[]
  decisions: DecisionCandidate[]
  actions: ActionCandidate[]
  sectionTexts: SectionTextCandidate[]
  sectionValues: SectionValuesCandidate[]
  followUps: FollowUpCandidate[]
}

/** A comparator that sorts items by their first segment. */
export function compareSegmentOrder(first: Candidate, second: Candidate): number {
  return (first.segmentIndexes[0] ?? 0) - (second.segmentIndexes[0] ?? 0)
}

/** Concatenates `parts` in order. Without parts it returns empty candidates. */
export function mergeCandidates(...parts: Partial<Candidates>[]): Candidates {
  return {
    titles: parts.flatMap((part) => part.titles ?? []),
    venues: parts.flatMap((part) => part.venues ?? []),
    topics: parts.flatMap((part) => part.topics ?? []),
    points: parts.flatMap((part) => part.points ?? []),
    people: parts.flatMap((part) => part.people ?? []),
    decisions: parts.flatMap((part) => part.decisions ?? []),
    actions: parts.flatMap((part) => part.actions ?? []),
    sectionTexts: parts.flatMap((part) => part.sectionTexts ?? []),
    sectionValues: parts.flatMap((part) => part.sectionValues ?? []),
    followUps: parts.flatMap((part) => part.followUps ?? []),
  }
}
