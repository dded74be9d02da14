import type { SourceRange } from '@tadween/domain/primitives.ts'
import { FRAME_MS } from './dimensions.ts'

/** Frames with less than this share of a token's peak attention are the pauses around it. */
const MIN_PEAK_SHARE = 0.4

/**
 * Times each token from its attention to the audio. This needs no timestamp tokens, which cost
 * decoding steps and which most fine-tuned models no longer produce.
 */
export function alignTokens(weightsByToken: Float32Array[], frameCount: number): SourceRange[] {
  // Some frames draw attention from every token, so only a weight well above the others' counts.
  const sums = new Float32Array(frameCount)
  for (const weights of weightsByToken) {
    for (let frame = 0; frame < frameCount; frame++) sums[frame]! += weights[frame]!
  }
  const otherCount = Math.max(1, weightsByToken.length - 1)
  const scoresByToken = weightsByToken.map((weights) =>
    sums.map((sum, frame) =>
      Math.max(0, weights[frame]! - (2 * (sum - weights[frame]!)) / otherCount)
    )
  )

  // Dynamic time warping: totals[token][frame] is the best score of a path that ends there.
  const totals: Float32Array[] = []
  for (const scores of scoresByToken) {
    const previousTotals = totals.at(-1)
    let total = 0
    totals.push(
      scores.map((score, frame) => (total = score + Math.max(total, previousTotals?.[frame] ?? 0)))
    )
  }

  const ranges: SourceRange[] = []
  let frame = frameCount - 1
  for (let token = totals.length - 1; token >= 0; token--) {
    const lastFrame = frame
    while (frame > 0 && totals[token]![frame - 1]! >= (totals[token - 1]?.[frame] ?? 0)) frame--
    const scores = scoresByToken[token]!.subarray(frame, lastFrame + 1)
    const minScore = MIN_PEAK_SHARE * Math.max(...scores)
    ranges.push({
      startMs: (frame + scores.findIndex((score) => score >= minScore)) * FRAME_MS,
      endMs: (frame + scores.findLastIndex((score) => score >= minScore) + 1) * FRAME_MS,
    })
  }
  return ranges.reverse()
}
