import { expect, test } from 'vitest'
import { getDurationMs, getFullRange } from '#src/ai/speech/ranges.ts'
import { createWebRtcDetector } from '#src/ai/speech/webRtcDetector.ts'
import {
  createSilenceInput,
  joinAudio,
  readSyntheticMeeting,
  writeAudio,
} from '../../../test/speech/audioFiles.ts'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { findSpeechSpans } from './findSpeechSpans.ts'

const directory = createTemporaryDirectory()
const detectSpeech = await createWebRtcDetector()
const meeting = readSyntheticMeeting('en')

function sumDurationsMs(spans) {
  return spans.reduce((sum, span) => sum + getDurationMs(span), 0)
}

test('digital silence has no speech', async () => {
  const path = await joinAudio(directory, [createSilenceInput(30)])
  expect(await findSpeechSpans(path, detectSpeech)).toEqual([])
})

test('finds speech across a block boundary without holding the whole recording', async () => {
  const path = await joinAudio(directory, [createSilenceInput(590), ['-i', meeting.path]])
  const blockDurationsSec = []
  const spans = await findSpeechSpans(path, (samples) => {
    blockDurationsSec.push(samples.length / 16_000)
    return detectSpeech(samples)
  })
  expect(Math.max(...blockDurationsSec)).toBe(300)
  expect(Math.abs(spans[0].startMs - 590_000)).toBeLessThan(500)
  expect(Math.abs(spans.at(-1).endMs - 590_000 - meeting.durationSec * 1000)).toBeLessThan(1500)
  expect(sumDurationsMs(spans)).toBeGreaterThan(meeting.durationSec * 700)
})

test('finds speech that was recorded 45 dB too quietly', async () => {
  const path = await writeAudio(directory, ['-i', meeting.path, '-af', 'volume=-45dB', '-f', 'wav'])
  const spans = await findSpeechSpans(path, detectSpeech)
  expect(sumDurationsMs(spans)).toBeGreaterThan(meeting.durationSec * 700)
})

test('a span without a detected pause is cut at its quietest moment', async () => {
  const source = "sine=r=16000:d=16:samples_per_frame=160,volume=0.1:enable='between(t,6,6.3)'"
  const path = await joinAudio(directory, [['-f', 'lavfi', '-i', source]])
  const spans = await findSpeechSpans(path, async (samples) => [getFullRange(samples)])
  expect(spans).toEqual([
    { startMs: 0, endMs: expect.closeTo(6150, -2.5) },
    { startMs: spans[0].endMs, endMs: 16_000 },
  ])
})
