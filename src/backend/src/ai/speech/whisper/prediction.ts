import type { InferenceSession } from 'onnxruntime-node'

export interface Prediction {
  /** Indexed like the tokenizer's `outputTokenIds`. */
  logProbabilities: Float32Array
  /** How strongly the prediction attended to each audio frame. */
  frameWeights: Float32Array
}

/** Splits the decoder's outputs by row and position. */
export function listPredictions(outputs: InferenceSession.ReturnType): Prediction[] {
  const getVector = (name: string, index: number) => {
    const { data, dims } = outputs[name]!
    return (data as Float32Array).subarray(index * dims.at(-1)!, (index + 1) * dims.at(-1)!)
  }
  const { size, dims } = outputs.logProbabilities!
  return Array.from({ length: size / dims.at(-1)! }, (_, index) => ({
    logProbabilities: getVector('logProbabilities', index),
    frameWeights: getVector('frameWeights', index),
  }))
}
