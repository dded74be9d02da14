import type { SourceRange } from '@tadween/domain/primitives.ts'
import { getDurationMs, shiftRange, splitAtPause } from '#src/ai/speech/ranges.ts'
import type { SpeechDetector } from '#src/ai/speech/SpeechRecognizer.ts'
import { decodeAudio } from '../audio/decodeAudio.ts'
import { listAudioBlocks } from '../audio/listAudioBlocks.ts'

const BLOCK_MS = 300_000
const PARALLEL_BLOCK_COUNT = 4
/** In a noisy room the detector finds no pause, and window packing still needs cut points. */
const MAX_SPAN_MS = 10_000

function splitLongSpan(samples: Float32Array, span: SourceRange): SourceRange[] {
  if (getDurationMs(span) <= MAX_SPAN_MS) return [span]
  return splitAtPause(samples, span).flatMap((half) => splitLongSpan(samples, half))
}

/** Returns the recording's speech in order, as spans of at most `MAX_SPAN_MS`. */
export async function findSpeechSpans(
  audioPath: string,
  detectSpeech: SpeechDetector
): Promise<SourceRange[]> {
  const pendingBlocks = await listAudioBlocks(audioPath, BLOCK_MS)
  const spans: SourceRange[] = []
  while (pendingBlocks.length > 0) {
    const blocks = await Promise.all(
      pendingBlocks
        .splice(0, PARALLEL_BLOCK_COUNT)
        .map(async (range) => ({ ...range, samples: await decodeAudio(audioPath, range) }))
    )
    for (const { startMs, samples } of blocks.filter((block) => block.samples.length > 0)) {
      const blockSpans = (await detectSpeech(samples)).flatMap((span) =>
        splitLongSpan(samples, span)
      )
      spans.push(...blockSpans.map((span) => shiftRange(span, startMs)))
    }
  }
  return spans
}
