import { expect, test } from 'vitest'
import { alignTokens } from './alignTokens.ts'

test('follows attention in order, past pauses, an attention sink and a stray peak', () => {
  const frameRanges = [
    [10, 20],
    [20, 25],
    [60, 70],
    [70, 90],
  ]
  const weightsByToken = frameRanges.map((range) =>
    new Float32Array(100).fill(1, ...range).fill(9, 40, 42)
  )
  weightsByToken[3].fill(2, 0, 3)
  expect(alignTokens(weightsByToken, 100)).toEqual(
    frameRanges.map(([start, end]) => ({ startMs: start * 20, endMs: end * 20 }))
  )
})
