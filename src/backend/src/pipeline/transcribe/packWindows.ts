import type { SourceRange } from '@tadween/domain/primitives.ts'
import { getDurationMs } from '#src/ai/speech/ranges.ts'
import type { TranscriptionChunk } from '../Transcriber.ts'

/** Detectors clip soft onsets and endings, and a recogniser needs pauses to end its sentences. */
const PADDING_MS = 300
/** Speech further apart shares no context, and a model skips a sentence that seems to repeat. */
const MAX_JOINED_PAUSE_MS = 60_000
const WINDOWS_PER_CHUNK = 12

/** Convex, so that windows come out of similar length, at about 80% of the limit. */
function getWindowCost(filledShare: number): number {
  return 0.65 + filledShare ** 2
}

/** The shorter the pause, the likelier that a cut there damages a word or a sentence. */
function getCutCost(pauseMs: number): number {
  return 1 / (1 + pauseMs / 100)
}

function mergeAdjacentSpans(spans: SourceRange[]): SourceRange[] {
  const merged: SourceRange[] = []
  for (const span of spans) {
    const previous = merged.at(-1)
    if (previous?.endMs === span.startMs) previous.endMs = span.endMs
    else merged.push({ ...span })
  }
  return merged
}

/**
 * Groups speech spans into windows of at most `maxWindowMs`, leaving out long silences. Dynamic
 * programming finds the cuts that best combine few windows with long pauses.
 */
export function packWindows(spans: SourceRange[], maxWindowMs: number): SourceRange[][] {
  const getPauseBeforeMs = (index: number) =>
    (spans[index]?.startMs ?? Infinity) - (spans[index - 1]?.endMs ?? -Infinity)
  const getPaddingMs = (index: number) => Math.min(PADDING_MS, getPauseBeforeMs(index) / 2)
  const paddedSpans = spans.map(({ startMs, endMs }, index) => ({
    startMs: Math.max(0, Math.round(startMs - getPaddingMs(index))),
    endMs: Math.round(endMs + getPaddingMs(index + 1)),
  }))

  // packings[n] is the cheapest packing of the first n spans, with the start of its last window.
  const packings = [{ cost: 0, startIndex: 0 }]
  for (let endIndex = 1; endIndex <= spans.length; endIndex++) {
    let bestPacking = { cost: Infinity, startIndex: endIndex - 1 }
    let windowMs = 0
    for (let startIndex = endIndex - 1; startIndex >= 0; startIndex--) {
      windowMs += getDurationMs(paddedSpans[startIndex]!)
      if (windowMs > maxWindowMs) break
      const cost =
        packings[startIndex]!.cost +
        getWindowCost(windowMs / maxWindowMs) +
        getCutCost(getPauseBeforeMs(startIndex))
      if (cost < bestPacking.cost) bestPacking = { cost, startIndex }
      if (getPauseBeforeMs(startIndex) > MAX_JOINED_PAUSE_MS) break
    }
    packings.push(bestPacking)
  }

  const windows: SourceRange[][] = []
  for (let endIndex = spans.length; endIndex > 0; endIndex = packings[endIndex]!.startIndex) {
    windows.push(mergeAdjacentSpans(paddedSpans.slice(packings[endIndex]!.startIndex, endIndex)))
  }
  return windows.reverse()
}

/** A recording of several chunks starts with a single window, so that its first lines come early. */
export function groupIntoChunks(windows: SourceRange[][]): TranscriptionChunk[] {
  const pendingWindows = [...windows]
  const chunks: TranscriptionChunk[] = []
  if (windows.length > WINDOWS_PER_CHUNK) chunks.push({ windows: pendingWindows.splice(0, 1) })
  while (pendingWindows.length > 0) {
    chunks.push({ windows: pendingWindows.splice(0, WINDOWS_PER_CHUNK) })
  }
  return chunks
}
