import type { Language } from '@tadween/domain/language.ts'
import type { GenerationMethod } from '@tadween/domain/minutes/schema.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import type { Candidates } from './candidates.ts'

/** One job's model answers, so that a restarted step repeats no request. A `Map` satisfies it. */
export interface AnswerStore {
  /** Returns, or resolves to, the stored JSON value, or undefined. */
  get(key: string): unknown
  set(key: string, answer: unknown): unknown
}

export interface ExecutionContext {
  signal: AbortSignal
  answerStore: AnswerStore
  /** Receives the completed fraction, from 0 to 1, of a step that calls the analyzer. */
  onProgress?: (fraction: number) => unknown
}

export interface AnalysisRequest extends ExecutionContext {
  /** At most 600 characters each. Unclear and off-the-record speech has empty text. */
  segments: readonly Segment[]
  template: Template
  outputLanguage: Language
  /** `YYYY-MM-DD` in the time zone of the recording. */
  meetingDate: string
  /** Names and terms that the user supplied. */
  vocabulary: readonly string[]
}

export interface TranslationRequest extends ExecutionContext {
  texts: readonly string[]
  targetLanguage: Language
}

/** Its methods reject with `PipelineError`, or with the reason of the aborted signal. */
export interface MeetingAnalyzer {
  readonly generationMethod: GenerationMethod
  analyzeMeeting(request: AnalysisRequest): Promise<Candidates>
  /** Absent when the analyzer cannot translate. Returns one text for each of `texts`. */
  translateTexts?(request: TranslationRequest): Promise<string[]>
}
