import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { PipelineError } from '../PipelineError.ts'

/** FFmpeg demuxers. Those that open other files or addresses (hls, concat, dash) are excluded. */
const ALLOWED_FORMATS =
  'aac,ac3,aiff,amr,asf,au,avi,caf,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,w64,wav'
const MAX_STDERR_LENGTH = 500

interface FfmpegRequest {
  audioPath: string
  inputArguments?: string[]
  outputArguments: string[]
  timeoutMs: number
  signal?: AbortSignal
}

/** Runs FFmpeg on the first audio stream of an untrusted file and yields its standard output. */
export async function* runFfmpeg(request: FfmpegRequest): AsyncGenerator<Buffer> {
  const { inputArguments = [], outputArguments, timeoutMs, signal } = request
  const inputUrl = `file:${resolve(request.audioPath)}`
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...['-nostdin', '-loglevel', 'error', '-threads', '1', '-filter_threads', '1'],
      ...['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS],
      ...[...inputArguments, '-i', inputUrl, '-map', '0:a:0', ...outputArguments],
    ],
    { stdio: ['ignore', 'pipe', 'pipe'], signal, timeout: timeoutMs, killSignal: 'SIGKILL' }
  )
  let stderr = ''
  ffmpeg.stderr.setEncoding('utf8').on('data', (text: string) => {
    stderr = (stderr + text.replaceAll(inputUrl, 'input')).slice(-MAX_STDERR_LENGTH)
  })
  const spawnFailure = once(ffmpeg, 'close').then(
    () => undefined,
    (error: unknown) => error
  )

  try {
    yield* ffmpeg.stdout
    const cause = await spawnFailure
    signal?.throwIfAborted()
    if (cause) {
      throw new PipelineError('internal_error', 'Cannot run ffmpeg; it must be on PATH', { cause })
    }
    if (ffmpeg.signalCode) {
      throw new PipelineError(
        'audio_unreadable',
        `FFmpeg ended with ${ffmpeg.signalCode}; its timeout is ${timeoutMs} ms`,
        { isRetryable: true }
      )
    }
    if (ffmpeg.exitCode !== 0) {
      throw new PipelineError(
        'audio_unreadable',
        `The file has no audio stream in a supported format (${ALLOWED_FORMATS})`,
        { cause: new Error(stderr.trim()) }
      )
    }
  } finally {
    ffmpeg.kill('SIGKILL')
  }
}
