// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- other workspaces compile this file too
/// <reference path="./fvad.d.ts" />
import loadFvad from '@echogarden/fvad-wasm'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { SAMPLE_RATE, SAMPLES_PER_MS, type SpeechDetector } from './SpeechRecognizer.ts'

const AGGRESSIVENESS = 2
const FRAME_MS = 30
const FRAME_SIZE = FRAME_MS * SAMPLES_PER_MS
const TARGET_RMS = 0.01
const MAX_GAIN = 16

/** The detector's thresholds are absolute, so it misses distant speech unless that is amplified. */
function getGain(samples: Float32Array): number {
  let energy = 0
  for (let index = 0; index < samples.length; index++) energy += samples[index]! * samples[index]!
  return Math.min(Math.max(TARGET_RMS / Math.sqrt(energy / samples.length), 1), MAX_GAIN)
}

/** WebRTC's voice activity detector, which needs no model file. */
export async function createWebRtcDetector(): Promise<SpeechDetector> {
  const fvad = await loadFvad()
  const instance = fvad._fvad_new()
  const framePointer = fvad._malloc(FRAME_SIZE * Int16Array.BYTES_PER_ELEMENT)
  const frame = new Int16Array(fvad.HEAP16.buffer, framePointer, FRAME_SIZE)

  return async (samples) => {
    fvad._fvad_reset(instance)
    fvad._fvad_set_mode(instance, AGGRESSIVENESS)
    fvad._fvad_set_sample_rate(instance, SAMPLE_RATE)
    const gain = getGain(samples)
    const spans: SourceRange[] = []
    for (let offset = 0; offset + FRAME_SIZE <= samples.length; offset += FRAME_SIZE) {
      for (let index = 0; index < FRAME_SIZE; index++) {
        frame[index] = Math.max(-1, Math.min(1, gain * samples[offset + index]!)) * 0x7fff
      }
      if (fvad._fvad_process(instance, framePointer, FRAME_SIZE) !== 1) continue
      const startMs = offset / SAMPLES_PER_MS
      const lastSpan = spans.at(-1)
      if (lastSpan?.endMs === startMs) lastSpan.endMs += FRAME_MS
      else spans.push({ startMs, endMs: startMs + FRAME_MS })
    }
    return spans
  }
}
