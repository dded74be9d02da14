// The encoder's upper layers can work on averages of neighbouring frames. A position of the encoder
// state then stands for `frameStride` frames.
import type { Language } from '@tadween/domain/language.ts'
import { MASKED_SCORE } from './dimensions.ts'

/** A stride of 2 saves about a third of the encoder's time. Arabic loses too much accuracy by it. */
export const FRAME_STRIDES: Record<Language, number> = { ar: 1, en: 2 }

export type FrameRange = [startFrame: number, endFrame: number]

/** The terms to add to attention scores so that only the positions of a frame range count. */
export function createFrameMask(
  [startFrame, endFrame]: FrameRange,
  frameStride: number,
  positionCount: number
): Float32Array {
  return new Float32Array(positionCount)
    .fill(MASKED_SCORE)
    .fill(0, Math.floor(startFrame / frameStride), Math.ceil(endFrame / frameStride))
}

/** Turns attention weights by position into weights by frame. */
export function expandToFrames(weights: Float32Array, frameStride: number): Float32Array {
  const frameWeights = new Float32Array(weights.length * frameStride)
  for (let frame = 0; frame < frameWeights.length; frame++) {
    frameWeights[frame] = weights[Math.floor(frame / frameStride)]!
  }
  return frameWeights
}
