import type { SourceRange } from '@tadween/domain/primitives.ts'
import { SAMPLE_RATE, SAMPLES_PER_MS } from '#src/ai/speech/SpeechRecognizer.ts'
import { runFfmpeg } from './runFfmpeg.ts'

const TIMEOUT_MS = 120_000
/** Lossy decoders need some preceding packets before their output is right. */
const PRE_ROLL_MS = 500

/**
 * Decodes as much of `range` as the file holds to 16 kHz mono. Samples follow the packets'
 * timestamps, as players and `measureDurationSec` do, even where those leave a gap.
 */
export async function decodeAudio(audioPath: string, range: SourceRange): Promise<Float32Array> {
  const samples = new Float32Array((range.endMs - range.startMs) * SAMPLES_PER_MS)
  const seekMs = Math.max(0, range.startMs - PRE_ROLL_MS)
  const output = runFfmpeg({
    audioPath,
    inputArguments: [
      ...(seekMs > 0 ? ['-ss', `${seekMs}ms`] : []),
      '-t',
      `${range.endMs - seekMs}ms`,
    ],
    outputArguments: [
      ...['-ss', `${range.startMs - seekMs}ms`, '-t', `${range.endMs - range.startMs}ms`],
      ...['-af', 'aresample=async=1:first_pts=0', '-ac', '1', '-ar', String(SAMPLE_RATE)],
      ...['-flush_packets', '0', '-f', 'f32le', 'pipe:1'],
    ],
    timeoutMs: TIMEOUT_MS,
  })
  const bytes = Buffer.from(samples.buffer)
  let byteCount = 0
  for await (const block of output) byteCount += block.copy(bytes, byteCount)
  return samples.subarray(0, byteCount / Float32Array.BYTES_PER_ELEMENT)
}
