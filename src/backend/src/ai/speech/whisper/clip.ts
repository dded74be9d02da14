import type { Language, LanguageHint } from '@tadween/domain/language.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { sliceSamples } from '../ranges.ts'
import { OUTCOMES, SAMPLES_PER_MS, type Recognition } from '../SpeechRecognizer.ts'
import { FRAME_MS, MAX_FRAME_COUNT } from './dimensions.ts'
import type { FrameRange } from './frameStride.ts'

const FRAME_SIZE = FRAME_MS * SAMPLES_PER_MS
/** The model garbles a word that starts at the first sample. */
export const LEADING_FRAME_COUNT = 200 / FRAME_MS
/** The encoder's cost follows its input, so silence pads a clip only as far as accuracy needs. */
const TRAILING_FRAME_COUNT = 800 / FRAME_MS
/** On less input, the model tends to loop. */
const MIN_FRAME_COUNT = 14_000 / FRAME_MS
const LANGUAGE_SLICE_FRAME_COUNT = 2000 / FRAME_MS

/** A window, or the part of a window that is in one language. */
export interface Clip {
  samples: Float32Array
  offsetMs: number
  languageHint: LanguageHint
  /** Set on a second attempt. This result stands unless the second is complete. */
  previousAttempt?: Recognition
  /** Set on speech in the other language that its window's text left out. */
  skippedClause?: { isFollowedByText: boolean }
  /** Collects the results of the window's clips. */
  recognitions: Recognition[]
}

export function sliceClip(clip: Clip, range: SourceRange, language: Language): Clip {
  return {
    samples: sliceSamples(clip.samples, range),
    offsetMs: clip.offsetMs + range.startMs,
    languageHint: language,
    recognitions: clip.recognitions,
  }
}

export function countFrames({ samples }: Clip): number {
  return Math.ceil(samples.length / FRAME_SIZE)
}

/** Always even, so that it is divisible by each frame stride. */
export function countPaddedFrames(clip: Clip): number {
  const frameCount = LEADING_FRAME_COUNT + countFrames(clip) + TRAILING_FRAME_COUNT
  return Math.min(Math.max(frameCount + (frameCount % 2), MIN_FRAME_COUNT), MAX_FRAME_COUNT)
}

export function padSamples(clip: Clip): Float32Array {
  const samples = new Float32Array(countPaddedFrames(clip) * FRAME_SIZE)
  samples.set(clip.samples, LEADING_FRAME_COUNT * FRAME_SIZE)
  return samples
}

/** The whole clip, then equal slices of it. */
export function listProbeRanges(clip: Clip): FrameRange[] {
  const ranges: FrameRange[] = [[0, countPaddedFrames(clip)]]
  const sliceCount = Math.ceil(countFrames(clip) / LANGUAGE_SLICE_FRAME_COUNT)
  const getBoundary = (index: number) =>
    LEADING_FRAME_COUNT + Math.round((countFrames(clip) * index) / sliceCount)
  for (let index = 0; index < sliceCount; index++) {
    ranges.push([getBoundary(index), getBoundary(index + 1)])
  }
  return ranges
}

export function mergeRecognitions(recognitions: Recognition[]): Recognition {
  const outcomes = recognitions.map(({ outcome }) => outcome)
  return {
    segments: recognitions
      .flatMap(({ segments }) => segments)
      .sort((first, second) => first.startMs - second.startMs),
    outcome: OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'no_speech',
  }
}
