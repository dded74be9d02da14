import { StorageFullError } from '@tadween/mobile/platform/services/storage.ts'
import { files } from '../services/files.ts'

const TIMESLICE_MS = 1000
const LEVEL_INTERVAL_MS = 100
const BITS_PER_SECOND = 48_000

export type FailureReason = 'storage_full' | 'capture_failed'

interface CaptureOptions {
  path: string
  onSamples(level: number, elapsedMs: number): void
  onFailure(reason: FailureReason): void
}

export interface Capture {
  /** Releases the microphone and writes the last timeslice. Resolves the captured duration. */
  stop(): Promise<number>
}

/** Captures the microphone as Opus in WebM, and appends each timeslice to `path` as it arrives. */
export async function captureSegment(options: CaptureOptions): Promise<Capture> {
  const { path, onSamples, onFailure } = options
  await files.writeBytes(path, new Uint8Array())
  // The browser's call processing would suppress distant speakers.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      channelCount: 1,
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  })
  const mediaRecorder = new MediaRecorder(stream, {
    mimeType: 'audio/webm;codecs=opus',
    audioBitsPerSecond: BITS_PER_SECOND,
  })

  // A rejection skips every later write, so the file never has a gap.
  let writeQueue = Promise.resolve()
  mediaRecorder.ondataavailable = ({ data }) => {
    writeQueue = writeQueue.then(async () =>
      files.appendBytes(path, new Uint8Array(await data.arrayBuffer()))
    )
    writeQueue.catch((error: unknown) =>
      onFailure(error instanceof StorageFullError ? 'storage_full' : 'capture_failed')
    )
  }
  const stopped = new Promise((resolve) => mediaRecorder.addEventListener('stop', resolve))
  mediaRecorder.onstop = () => onFailure('capture_failed')

  const audioContext = new AudioContext()
  const analyser = audioContext.createAnalyser()
  const source = audioContext.createMediaStreamSource(stream)
  source.connect(analyser)
  const samples = new Float32Array(analyser.fftSize)

  mediaRecorder.start(TIMESLICE_MS)
  const startMs = performance.now()
  const getElapsedMs = () => Math.round(performance.now() - startMs)
  const levelTimerId = setInterval(() => {
    analyser.getFloatTimeDomainData(samples)
    onSamples(Math.min(1, Math.hypot(...samples) / Math.sqrt(samples.length)), getElapsedMs())
  }, LEVEL_INTERVAL_MS)

  return {
    async stop() {
      const elapsedMs = getElapsedMs()
      clearInterval(levelTimerId)
      mediaRecorder.onstop = null
      mediaRecorder.stop()
      await stopped
      source.disconnect()
      stream.getTracks().forEach((track) => track.stop())
      await Promise.allSettled([writeQueue, audioContext.close()])
      return elapsedMs
    },
  }
}
