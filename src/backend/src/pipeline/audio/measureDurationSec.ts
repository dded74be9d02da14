import { stat } from 'node:fs/promises'
import { text } from 'node:stream/consumers'
import { MAX_AUDIO_SEC, MAX_RECORDING_SEC } from '@tadween/domain/limits.ts'
import { PipelineError } from '../PipelineError.ts'
import { runFfmpeg } from './runFfmpeg.ts'

const TIMEOUT_MS = 60_000

/**
 * Measures the audio from its packets, without decoding them, because the duration in a header may
 * be absent or wrong. Reading stops just past `MAX_AUDIO_SEC`. The result is not rounded, and is
 * accurate to one packet.
 */
export async function measureDurationSec(audioPath: string, signal?: AbortSignal): Promise<number> {
  if ((await stat(audioPath)).size === 0) {
    throw new PipelineError('audio_empty', 'The audio file has 0 bytes')
  }
  const progress = await text(
    runFfmpeg({
      audioPath,
      outputArguments: [
        ...['-codec', 'copy', '-t', String(MAX_AUDIO_SEC + 5)],
        ...['-progress', 'pipe:1', '-f', 'null', '-'],
      ],
      timeoutMs: TIMEOUT_MS,
      signal,
    })
  )
  const durationUs = [...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1] ?? 0
  const durationSec = Number(durationUs) / 1e6
  if (durationSec === 0) throw new PipelineError('audio_empty', 'The audio stream has no samples')
  if (durationSec > MAX_AUDIO_SEC) {
    throw new PipelineError(
      'audio_too_long',
      `The audio is longer than the limit of ${MAX_RECORDING_SEC / 3600} hours`
    )
  }
  return durationSec
}
