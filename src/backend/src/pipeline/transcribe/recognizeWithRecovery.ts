import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import { findLoopStart } from '#src/ai/speech/findLoopStart.ts'
import {
  getDurationMs,
  getFullRange,
  shiftRange,
  sliceSamples,
  splitAtPause,
} from '#src/ai/speech/ranges.ts'
import type {
  Recognition,
  RecognitionOptions,
  SpeechRecognizer,
} from '#src/ai/speech/SpeechRecognizer.ts'
import { removeSubtitleCredits } from './removeSubtitleCredits.ts'

const MIN_LOOP_WORD_COUNT = 12
/** People say two to three words a second. */
const MAX_MS_PER_WORD = 2500
const MIN_FAILED_MS = 1000
const MIN_SPLIT_MS = 6000

interface Review {
  /** The segments before `failedRange`. */
  segments: Segment[]
  failedRange?: SourceRange
  /** What was recognised in `failedRange`, without repetitions. */
  unclearText?: string
}

function reviewRecognition(recognition: Recognition, windowRange: SourceRange): Review {
  if (recognition.outcome === 'no_speech') return { segments: [] }
  const segments = removeSubtitleCredits(
    recognition.segments
      .map((segment) => ({ ...segment, text: segment.text.trim() }))
      .filter(({ text }) => tokenizeText(text).length > 0)
  )
  const words = segments.flatMap(({ text }, segmentIndex) =>
    tokenizeText(text).map((word) => ({ word, segmentIndex }))
  )

  const loopWord =
    words[
      findLoopStart(
        words.map(({ word }) => word),
        MIN_LOOP_WORD_COUNT
      )
    ]
  if (loopWord || recognition.outcome === 'truncated') {
    // Text degrades before it loops, so the preceding segment is not trusted either.
    const failedIndex = loopWord ? loopWord.segmentIndex - 1 : segments.length - 1
    const reliableSegments = segments.slice(0, Math.max(0, failedIndex))
    const startMs = Math.min(reliableSegments.at(-1)?.endMs ?? 0, windowRange.endMs)
    return { segments: reliableSegments, failedRange: { ...windowRange, startMs } }
  }
  if (windowRange.endMs > (words.length + 1) * MAX_MS_PER_WORD) {
    const unclearText = segments.map(({ text }) => text).join(' ')
    return { segments: [], failedRange: windowRange, unclearText }
  }
  return { segments }
}

function listSegments({ segments, failedRange, unclearText = '' }: Review): Segment[] {
  if (!failedRange || getDurationMs(failedRange) < MIN_FAILED_MS) return segments
  return [...segments, { ...failedRange, text: unclearText, isUnclear: true }]
}

/**
 * Returns each window's segments. A window that loops, is truncated or has far too few words is
 * split at a pause and decoded again. What fails a second time is marked unclear.
 */
export async function recognizeWithRecovery(
  recognizer: SpeechRecognizer,
  windows: Float32Array[],
  options: RecognitionOptions
): Promise<Segment[][]> {
  const reviewWindows = async (samplesByWindow: Float32Array[]) => {
    const recognitions = await recognizer.recognizeWindows(samplesByWindow, options)
    return samplesByWindow.map((samples, index) =>
      reviewRecognition(recognitions[index]!, getFullRange(samples))
    )
  }
  const reviews = await reviewWindows(windows)
  const retries = windows.flatMap((samples, windowIndex) => {
    const range = getFullRange(samples)
    if (!reviews[windowIndex]?.failedRange || range.endMs < MIN_SPLIT_MS) return []
    return splitAtPause(samples, range).map((half) => ({
      windowIndex,
      startMs: half.startMs,
      samples: sliceSamples(samples, half),
    }))
  })
  const retryReviews =
    retries.length > 0 ? await reviewWindows(retries.map(({ samples }) => samples)) : []

  return reviews.map((review, windowIndex) => {
    const segmentsByHalf = retries.flatMap((retry, index) =>
      retry.windowIndex === windowIndex
        ? [listSegments(retryReviews[index]!).map((segment) => shiftRange(segment, retry.startMs))]
        : []
    )
    return segmentsByHalf.length > 0 ? segmentsByHalf.flat() : listSegments(review)
  })
}
