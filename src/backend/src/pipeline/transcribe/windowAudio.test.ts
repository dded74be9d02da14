import { expect, test } from 'vitest'
import { writeAudio } from '../../../test/speech/audioFiles.ts'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { readWindows, toRecordingTime } from './windowAudio.ts'

const directory = createTemporaryDirectory()
const SPANS = [
  { startMs: 1000, endMs: 4000 },
  { startMs: 75_000, endMs: 80_000 },
]

test('joins the spans of each window, however far apart they are', async () => {
  const ramp = ['-f', 'lavfi', '-i', 'aevalsrc=t/1000:s=1000:d=900', '-codec', 'pcm_f32le']
  const path = await writeAudio(directory, [...ramp, '-f', 'wav'])
  const [first, second] = await readWindows(path, [SPANS, [{ startMs: 899_000, endMs: 900_300 }]])
  const getSourceSec = (samples, timeMs) => samples[timeMs * 16] * 1000
  expect([first.length, second.length]).toEqual([8000 * 16, 1300 * 16])
  expect(getSourceSec(first, 1000)).toBeCloseTo(2, 1)
  expect(getSourceSec(first, 4000)).toBeCloseTo(76, 1)
  expect(getSourceSec(second, 500)).toBeCloseTo(899.5, 1)
  expect(getSourceSec(second, 1200)).toBe(0)
})

test.each([
  ['inside a span', [500, 1500], [1500, 2500]],
  ['starting at a join', [3000, 3400], [75_000, 75_400]],
  ['starting slightly before a long silence', [2700, 6000], [75_000, 78_000]],
  ['ending slightly after a long silence', [0, 3300], [1000, 4000]],
  ['across both spans', [1000, 6000], [2000, 78_000]],
  ['past the end', [9000, 9500], [80_000, 80_000]],
])('maps a segment %s to recording time', (_name, [startMs, endMs], expected) => {
  expect(toRecordingTime({ startMs, endMs, text: 'نعم' }, SPANS)).toEqual({
    startMs: expected[0],
    endMs: expected[1],
    text: 'نعم',
  })
})
