import type { JobResult } from '@tadween/domain/api/jobs.ts'
import type { DetectedLanguage, Language, OutputLanguage } from '@tadween/domain/language.ts'
import type {
  Action,
  AgendaItem,
  Attendee,
  Decision,
  Discussion,
  Minutes,
} from '@tadween/domain/minutes/schema.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import type { Task } from '@tadween/domain/records/task.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import type { ExecutionContext, MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import type { VerifiedCandidates } from './evidence/verifyCandidates.ts'

/** The job's request, with its defaults applied, and the transcript. */
export interface AnalysisInput {
  recordingId: string
  segments: readonly Segment[]
  templateId: string
  outputLanguage: OutputLanguage
  recordedAt: string
  timeZone: string
  durationSec: number
  vocabulary: readonly string[]
}

export type AnalysisResult = Omit<JobResult, 'durationSec' | 'minutesCharged' | 'transcript'>

/** The JSON-serialisable output of each `AnalysisStep`. */
export interface StepOutputs {
  detect_language: { detectedLanguage: DetectedLanguage; outputLanguage: Language }
  summarise: VerifiedCandidates
  extract_actions: Action[]
  extract_attendees: { attendees: Attendee[]; identity: Minutes['identity'] }
  agenda: { agenda: AgendaItem[]; discussions: Discussion[]; topicStarts: TopicStart[] }
  decisions: Decision[]
  minutes: Minutes
  tasks: Task[]
  calendar_events: CalendarEvent[]
  title: { title: string }
  format_check: AnalysisResult
}

/** The moment at which the meeting turned, or returned, to an agenda item. */
export interface TopicStart {
  agendaItemId: string
  startMs: number
}

export interface StepRequest extends ExecutionContext {
  input: AnalysisInput
  /** The outputs of all earlier steps. */
  outputs: Partial<StepOutputs>
  analyzer: MeetingAnalyzer
}

export interface StepContext extends Omit<StepRequest, 'outputs'> {
  /** The end of the recording. Records carry it as `updatedAt`, so that a re-run is repeatable. */
  endedAt: string
  getOutput: <Step extends keyof StepOutputs>(step: Step) => StepOutputs[Step]
}
