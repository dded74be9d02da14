import fc from 'fast-check'
import { expect, test } from 'vitest'
import { getDurationMs } from '#src/ai/speech/ranges.ts'
import { groupIntoChunks, packWindows } from './packWindows.ts'

function createSpans(pausesAndDurationsMs: number[][]) {
  let timeMs = 0
  return pausesAndDurationsMs.map(([pauseMs, durationMs]) => ({
    startMs: (timeMs += pauseMs),
    endMs: (timeMs += durationMs),
  }))
}

test('windows hold every span once, in order and within the limit', () => {
  const pauseMs = fc.oneof(fc.nat(700), fc.nat(100_000))
  const spanLists = fc.array(fc.tuple(pauseMs, fc.integer({ min: 30, max: 10_000 })), {
    maxLength: 60,
    size: 'max',
  })
  const property = fc.property(
    spanLists.map(createSpans),
    fc.constantFrom(12_000, 30_000),
    (spans, maxWindowMs) => {
      const windows = packWindows(spans, maxWindowMs)
      const boundsMs = windows.flat().flatMap(({ startMs, endMs }) => [startMs, endMs])
      expect(boundsMs).toEqual(boundsMs.toSorted((first, second) => first - second))
      expect(boundsMs.every((timeMs) => Number.isInteger(timeMs) && timeMs >= 0)).toBe(true)
      for (const window of windows) {
        expect(window.reduce((sum, span) => sum + getDurationMs(span), 0)).toBeLessThanOrEqual(
          maxWindowMs
        )
      }
      for (const { startMs, endMs } of spans) {
        expect(
          windows.flat().filter((span) => span.startMs <= startMs && span.endMs >= endMs)
        ).toHaveLength(1)
      }
    }
  )
  fc.assert(property, { seed: 1 })
})

test('cuts at the longest pause when the window count allows it', () => {
  const spans = createSpans([
    [1000, 9000],
    [0, 9000],
    [500, 9000],
    [0, 9000],
  ])
  expect(packWindows(spans, 30_000)).toEqual([
    [{ startMs: 700, endMs: 19_250 }],
    [{ startMs: 19_250, endMs: 37_800 }],
  ])
})

test.each([
  [0, []],
  [12, [12]],
  [28, [1, 12, 12, 3]],
])('%i windows form chunks of %j', (windowCount, expectedSizes) => {
  const windows = createSpans(Array(windowCount).fill([0, 1000])).map((span) => [span])
  const chunks = groupIntoChunks(windows)
  expect(chunks.map((chunk) => chunk.windows.length)).toEqual(expectedSizes)
  expect(chunks.flatMap((chunk) => chunk.windows)).toEqual(windows)
})

test('does not join speech across a silence of more than a minute', () => {
  const spans = [0, 30_000, 100_000].map((startMs) => ({ startMs, endMs: startMs + 4000 }))
  expect(packWindows(spans, 29_000).map((window) => window.length)).toEqual([2, 1])
})
