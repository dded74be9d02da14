import type { Segment } from '@tadween/domain/records/transcript.ts'
import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import {
  findGaps,
  getDurationMs,
  getFullRange,
  shiftRange,
  sliceSamples,
  splitAtPause,
} from '#src/ai/speech/ranges.ts'
import type { RecognitionOptions, SpeechRecognizer } from '#src/ai/speech/SpeechRecognizer.ts'
import { reviewRecognition } from './reviewRecognition.ts'

const MIN_SPLIT_MS = 8000
/** A window has no long silence, so a gap in its text is skipped speech, noise or music. */
const MIN_GAP_MS = 4500
/** Fewer words than this in a short gap are what a model makes of noise. */
const MIN_GAP_WORD_COUNT = 4

function markGapsUnclear(fragments: Segment[], durationMs: number): Segment[] {
  const gaps = findGaps(fragments, durationMs, MIN_GAP_MS)
  return [...fragments, ...gaps.map((gap) => ({ ...gap, text: '', isUnclear: true }))]
}

function planRetries(samples: Float32Array, fragments: Segment[]) {
  const range = getFullRange(samples)
  if (fragments[0]?.isUnclear && range.endMs >= MIN_SPLIT_MS) {
    return { keptFragments: [], ranges: splitAtPause(samples, range) }
  }
  const ranges = findGaps(fragments, range.endMs, MIN_GAP_MS)
  return { keptFragments: fragments, ranges }
}

/**
 * Returns each window's fragments in order. An unreliable window is decoded again in two halves,
 * and a stretch that the model skipped is decoded alone. What fails again stays marked unclear.
 */
export async function recognizeWithRecovery(
  recognizer: SpeechRecognizer,
  windows: Float32Array[],
  options: RecognitionOptions
): Promise<Segment[][]> {
  const recognizeFragments = async (clips: Float32Array[]) =>
    (await recognizer.recognizeWindows(clips, options)).map((recognition, index) =>
      reviewRecognition(recognition, getFullRange(clips[index]!))
    )

  const plans = (await recognizeFragments(windows)).map((fragments, index) =>
    planRetries(windows[index]!, fragments)
  )
  const retryResults = await recognizeFragments(
    plans.flatMap(({ ranges }, index) =>
      ranges.map((range) => sliceSamples(windows[index]!, range))
    )
  )
  return plans.map(({ keptFragments, ranges }) => {
    const newFragments = ranges.flatMap((range) => {
      const fragments = markGapsUnclear(retryResults.shift()!, getDurationMs(range)).map(
        (fragment) => shiftRange(fragment, range.startMs)
      )
      const wordCount = fragments.flatMap(({ text }) => tokenizeText(text)).length
      const isShortGap = keptFragments.length > 0 && getDurationMs(range) < MIN_SPLIT_MS
      return isShortGap && wordCount < MIN_GAP_WORD_COUNT ? [] : fragments
    })
    return [...keptFragments, ...newFragments].sort(
      (first, second) => first.startMs - second.startMs
    )
  })
}
