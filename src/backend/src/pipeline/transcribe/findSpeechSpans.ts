import type { SourceRange } from '@tadween/domain/primitives.ts'
import { getDurationMs, shiftRange, splitAtPause } from '#src/ai/speech/ranges.ts'
import type { SpeechDetector } from '#src/ai/speech/SpeechRecognizer.ts'
import { streamAudio } from '../audio/streamAudio.ts'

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
  const spans: SourceRange[] = []
  for await (const { startMs, samples } of streamAudio(audioPath)) {
    const blockSpans = (await detectSpeech(samples)).flatMap((span) => splitLongSpan(samples, span))
    spans.push(...blockSpans.map((span) => shiftRange(span, startMs)))
  }
  return spans
}
