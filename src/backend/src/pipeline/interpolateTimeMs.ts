import type { Segment } from '@tadween/domain/records/transcript.ts'

/** Estimates when the character at `textOffset` was spoken, assuming a constant speech rate. */
export function interpolateTimeMs({ text, startMs, endMs }: Segment, textOffset: number): number {
  return startMs + Math.round(((endMs - startMs) * textOffset) / text.length)
}
