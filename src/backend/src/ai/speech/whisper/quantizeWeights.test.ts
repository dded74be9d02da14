import fc from 'fast-check'
import { expect, test } from 'vitest'
import { quantizeWeights } from './quantizeWeights.ts'

test('weights stay within half a step, and no pair of products can saturate an int16', () => {
  const matrices = fc.float32Array({ minLength: 24, maxLength: 24, min: -8, max: 8, noNaN: true })
  const property = fc.property(matrices, (data) => {
    const { values, scales } = quantizeWeights({ data, shape: [3, 8] })
    data.forEach((weight, index) => {
      const [outputIndex, inputIndex] = [Math.floor(index / 8), index % 8]
      const value = values[inputIndex * 3 + outputIndex]
      const pairedValue = values[(inputIndex ^ 1) * 3 + outputIndex]
      expect(Math.abs(value - weight / scales[outputIndex])).toBeLessThan(0.501)
      expect(255 * Math.abs(value + pairedValue)).toBeLessThan(2 ** 15)
    })
  })
  fc.assert(property, { seed: 1 })
})
