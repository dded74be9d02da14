import type { SourceRange } from '@tadween/domain/primitives.ts'
import { SAMPLES_PER_MS } from './SpeechRecognizer.ts'

const STEP_MS = 20
/** Longer than the closure of a stop consonant inside a word. */
const PAUSE_STEP_COUNT = 8

/** Returns the middle of the quietest stretch within `range`. */
export function findPauseMs(samples: Float32Array, range: SourceRange): number {
  const startMs = Math.round(range.startMs)
  const energies = Array.from({ length: (range.endMs - startMs) / STEP_MS }, (_, stepIndex) => {
    const offset = (startMs + stepIndex * STEP_MS) * SAMPLES_PER_MS
    const step = samples.subarray(offset, offset + STEP_MS * SAMPLES_PER_MS)
    let energy = 0
    for (let index = 0; index < step.length; index++) energy += step[index]! * step[index]!
    return energy
  })

  let pauseMs = Math.round((range.startMs + range.endMs) / 2)
  let minEnergy = Infinity
  for (let index = 0; index + PAUSE_STEP_COUNT <= energies.length; index++) {
    const energy = energies.slice(index, index + PAUSE_STEP_COUNT).reduce((sum, step) => sum + step)
    if (energy < minEnergy) {
      minEnergy = energy
      pauseMs = startMs + (index + PAUSE_STEP_COUNT / 2) * STEP_MS
    }
  }
  return pauseMs
}
