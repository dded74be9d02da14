import { expect, test } from 'vitest'
import { assignSpeakers } from './assignSpeakers.ts'

test('labels by total overlap, numbered by first appearance', () => {
  const segments = [0, 10_000, 20_000, 30_000].map((startMs) => ({
    startMs,
    endMs: startMs + 10_000,
    text: 'نعم',
  }))
  const turns = [
    { speakerId: 7, startMs: 0, endMs: 3000 },
    { speakerId: 2, startMs: 3000, endMs: 7000 },
    { speakerId: 7, startMs: 7000, endMs: 11_000 },
    { speakerId: 2, startMs: 10_500, endMs: 21_000 },
    { speakerId: 7, startMs: 21_000, endMs: 30_000 },
  ]
  const expectedSpeakers = ['speaker:1', 'speaker:2', 'speaker:1', undefined]
  expect(assignSpeakers(segments, turns)).toEqual(
    segments.map((segment, index) => ({ ...segment, speaker: expectedSpeakers[index] }))
  )
})
