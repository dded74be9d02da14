import type { SourceRange } from '@tadween/domain/primitives.ts'
import { getDurationMs, shiftRange, sliceSamples } from '#src/ai/speech/ranges.ts'
import { SAMPLES_PER_MS } from '#src/ai/speech/SpeechRecognizer.ts'
import { decodeAudio } from '../audio/decodeAudio.ts'
import { BLOCK_MS } from '../audio/streamAudio.ts'

const MIN_OVERLAP_MS = 900

/**
 * Returns each window's samples: its spans, joined. The spans must be in recording order, and may
 * lie hours apart. `firstBlock` saves decoding the first block of `streamAudio` again.
 */
export async function readWindows(
  audioPath: string,
  windows: SourceRange[][],
  firstBlock?: Float32Array
): Promise<Float32Array[]> {
  const lastMs = windows.at(-1)?.at(-1)?.endMs ?? 0
  let block: SourceRange = { startMs: 0, endMs: firstBlock ? BLOCK_MS : 0 }
  let blockSamples = firstBlock ?? new Float32Array()
  const samplesByWindow: Float32Array[] = []
  for (const spans of windows) {
    const durationMs = spans.reduce((sum, span) => sum + getDurationMs(span), 0)
    const samples = new Float32Array(durationMs * SAMPLES_PER_MS)
    let offset = 0
    for (const span of spans) {
      if (span.endMs > block.endMs) {
        block = { startMs: span.startMs, endMs: Math.min(span.startMs + BLOCK_MS, lastMs) }
        blockSamples = await decodeAudio(audioPath, block)
      }
      samples.set(sliceSamples(blockSamples, shiftRange(span, -block.startMs)), offset)
      offset += getDurationMs(span) * SAMPLES_PER_MS
    }
    samplesByWindow.push(samples)
  }
  return samplesByWindow
}

/** Maps a range from the time of a window to that of the recording. */
export function toRecordingTime<Range extends SourceRange>(
  range: Range,
  spans: SourceRange[]
): Range {
  let offsetMs = 0
  const parts = spans.flatMap((span) => {
    const { startMs, endMs } = shiftRange(range, span.startMs - offsetMs)
    offsetMs += getDurationMs(span)
    const part = { startMs: Math.max(startMs, span.startMs), endMs: Math.min(endMs, span.endMs) }
    return getDurationMs(part) >= 0 ? [part] : []
  })
  // Timestamps are inexact, and a slight overlap must not carry a segment across a long silence.
  const minPartMs = Math.min(MIN_OVERLAP_MS, Math.max(...parts.map(getDurationMs)))
  const mainParts = parts.filter((part) => getDurationMs(part) >= minPartMs)
  const windowEndMs = spans.at(-1)?.endMs ?? 0
  return {
    ...range,
    startMs: Math.round(mainParts[0]?.startMs ?? windowEndMs),
    endMs: Math.round(mainParts.at(-1)?.endMs ?? windowEndMs),
  }
}
