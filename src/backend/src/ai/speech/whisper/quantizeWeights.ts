import type { Weights } from './checkpoint.ts'

/**
 * Quantises [output, input] weights to an [input, output] int8 matrix with one scale per output.
 *
 * Without VNNI, AVX2 adds each adjacent pair of uint8 × int8 products in a saturating int16. The
 * scale therefore bounds the sum of each pair of weights by 128, as well as each weight by 127.
 */
export function quantizeWeights({ data, shape: [outputCount = 0, inputCount = 0] }: Weights) {
  const values = new Int8Array(data.length)
  const scales = new Float32Array(outputCount)
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
    const row = data.subarray(outputIndex * inputCount, (outputIndex + 1) * inputCount)
    let magnitude = Number.EPSILON
    for (let index = 0; index < inputCount; index += 2) {
      const first = row[index]!
      const second = row[index + 1]!
      magnitude = Math.max(magnitude, Math.abs(first), Math.abs(second), Math.abs(first + second))
    }
    const scale = magnitude / 127
    scales[outputIndex] = scale
    for (let index = 0; index < inputCount; index++) {
      values[index * outputCount + outputIndex] = Math.round(row[index]! / scale)
    }
  }
  return { values, scales }
}
