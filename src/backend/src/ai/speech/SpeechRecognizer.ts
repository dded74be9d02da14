import type { LanguageHint } from '@tadween/domain/language.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'

/** Every model takes mono samples in [-1, 1] at this rate. */
export const SAMPLE_RATE = 16_000
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000

export interface TimedText extends SourceRange {
  text: string
  isUnclear?: boolean
}

export interface RecognitionOptions {
  languageHint: LanguageHint
  vocabulary: readonly string[]
  /** Called before each window. An error that it throws ends the call. */
  reportProgress?: () => void
}

/**
 * `truncated`: decoding stopped at a token limit or a loop. `uncertain`: the text is a guess.
 * `no_speech`: the window is noise or music. A window takes the first outcome among its parts.
 */
export const OUTCOMES = ['truncated', 'uncertain', 'complete', 'no_speech'] as const

/** The result for one window. Times count from the window's first sample. */
export interface Recognition {
  /** Words, phrases or the whole window, whichever the model can time. */
  segments: TimedText[]
  outcome: (typeof OUTCOMES)[number]
}

export interface SpeechRecognizer {
  maxWindowMs: number
  /** Returns one result per window. Calls must not overlap. */
  recognizeWindows(windows: Float32Array[], options: RecognitionOptions): Promise<Recognition[]>
}

/** Returns the ranges of `samples` that hold speech, in order and without padding. */
export type SpeechDetector = (samples: Float32Array) => Promise<SourceRange[]>

export interface SpeakerTurn extends SourceRange {
  speakerId: number | string
}

/** Takes consecutive blocks of one recording. */
export type SpeakerDetector = (blocks: AsyncIterable<Float32Array>) => Promise<SpeakerTurn[]>
