import type { SourceRange } from '@tadween/domain/primitives.ts'
import { findPauseMs } from './findPauseMs.ts'
import { SAMPLES_PER_MS } from './SpeechRecognizer.ts'

export function getDurationMs({ startMs, endMs }: SourceRange): number {
  return endMs - startMs
}

/** Negative if the ranges are apart. */
export function getOverlapMs(first: SourceRange, second: SourceRange): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs)
}

/** The gaps before, between and after ordered `ranges`. Without any range there is no gap. */
export function findGaps(
  ranges: SourceRange[],
  durationMs: number,
  minGapMs: number
): SourceRange[] {
  if (ranges.length === 0) return []
  return [0, ...ranges.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({
      startMs,
      endMs: Math.min(ranges[index]?.startMs ?? Infinity, durationMs),
    }))
    .filter((gap) => getDurationMs(gap) >= minGapMs)
}

export function getFullRange(samples: Float32Array): SourceRange {
  return { startMs: 0, endMs: Math.floor(samples.length / SAMPLES_PER_MS) }
}

export function shiftRange<Range extends SourceRange>(range: Range, offsetMs: number): Range {
  return { ...range, startMs: range.startMs + offsetMs, endMs: range.endMs + offsetMs }
}

export function sliceSamples(samples: Float32Array, { startMs, endMs }: SourceRange): Float32Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS)
}

/** Cuts `range` in two at the quietest moment of its middle half. */
export function splitAtPause(samples: Float32Array, range: SourceRange): SourceRange[] {
  const { startMs, endMs } = range
  const marginMs = getDurationMs(range) / 4
  const cutMs = findPauseMs(samples, { startMs: startMs + marginMs, endMs: endMs - marginMs })
  return [
    { startMs, endMs: cutMs },
    { startMs: cutMs, endMs },
  ]
}
