import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'

/** The part of the transcript that a candidate cites. */
export interface Source {
  segmentIndexes: number[]
  sourceRange: SourceRange
  text: string
  /** `text` with the segments beside it, one on each line. */
  contextText: string
  contextSpeakers: string[]
}

const CONTEXT_OFFSETS = [-2, -1, 0, 1, 2]
/** A larger gap between cited segments ends `sourceRange`, which the app plays as one clip. */
const MAX_RANGE_GAP = 8

/** Returns undefined when `citedIndexes` names no segment with speech. */
export function findSource(
  segments: readonly Segment[],
  citedIndexes: readonly number[]
): Source | undefined {
  const sortIndexes = (indexes: readonly number[]) =>
    [...new Set(indexes)]
      .filter((index) => segments[index]?.text.trim())
      .sort((first, second) => first - second)
  const getSegments = (indexes: number[]) => indexes.flatMap((index) => segments[index] ?? [])
  const joinTexts = (indexes: number[]) => indexes.map((index) => segments[index]?.text).join('\n')

  const segmentIndexes = sortIndexes(citedIndexes)
  if (segmentIndexes.length === 0) return undefined
  const contextIndexes = sortIndexes(
    segmentIndexes.flatMap((index) => CONTEXT_OFFSETS.map((offset) => index + offset))
  )
  const rangeLength =
    segmentIndexes.findIndex(
      (index, position) => (segmentIndexes[position + 1] ?? Infinity) - index > MAX_RANGE_GAP
    ) + 1
  const rangeSegments = getSegments(segmentIndexes.slice(0, rangeLength))
  return {
    segmentIndexes,
    sourceRange: {
      startMs: Math.min(...rangeSegments.map((segment) => segment.startMs)),
      endMs: Math.max(...rangeSegments.map((segment) => segment.endMs)),
    },
    text: joinTexts(segmentIndexes),
    contextText: joinTexts(contextIndexes),
    contextSpeakers: getSegments(contextIndexes).flatMap((segment) => segment.speaker ?? []),
  }
}
