import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { extractiveAnalyzer } from '#src/ai/analysis/extractive/extractiveAnalyzer.ts'
import { assignSpeakers } from '#src/pipeline/transcribe/assignSpeakers.ts'
import { startTestServer } from '../testServer.ts'
import { createSilenceInput, joinAudio, readManifest, readSyntheticMeeting } from './audioFiles.ts'
import { createRealTranscriber } from './realTranscriber.ts'
import { createTemporaryDirectory } from './temporaryDirectory.ts'
import { joinSegmentTexts, measureWordErrorPercent } from './wordErrorRate.ts'

const { DATA_DIRECTORY } = process.env
/** A Wednesday. */
const MEETING_TIME = { recordedAt: '2027-01-06T09:00:00Z', timeZone: 'Asia/Riyadh' }
const directory = createTemporaryDirectory()
let server, client

beforeAll(async () => {
  server = await startTestServer({
    transcriber: createRealTranscriber(),
    analyzer: extractiveAnalyzer,
  })
  client = server.createClient()
  await server.grantMinutes(client)
})
afterAll(() => server.close())

async function processFile(path: string, request = {}) {
  const polling = { timeoutMs: Infinity, intervalMs: 200 }
  const { result } = await client.processAudio(
    await readFile(path),
    { ...MEETING_TIME, ...request },
    polling
  )
  return { ...result, segments: result.transcript.segments }
}

function listItems(directoryName: string, fileName: RegExp) {
  const items = DATA_DIRECTORY ? readManifest(DATA_DIRECTORY, directoryName) : []
  return items.filter(({ file }) => fileName.test(file))
}

test('the English synthetic meeting yields its attendees, decision, owners and due dates', async () => {
  const { path, reference } = readSyntheticMeeting('en')
  const { segments, minutes, tasks } = await processFile(path)
  expect(measureWordErrorPercent(reference, segments)).toBeLessThan(10)
  expect(minutes.attendees.map(({ name }) => name)).toEqual(['Sarah', 'David', 'Michael'])
  expect(minutes.decisions).toMatchObject([
    { text: expect.stringContaining('launch the new website') },
  ])
  expect(tasks).toMatchObject([
    { owner: 'Sarah', due: '2027-01-07' },
    { owner: 'David', due: '2027-01-11' },
  ])
})

test('the Arabic synthetic meeting yields its owners and a due date', async () => {
  const { path, reference } = readSyntheticMeeting('ar')
  const { segments, detectedLanguage, tasks } = await processFile(path)
  expect(measureWordErrorPercent(reference, segments)).toBeLessThan(40)
  expect(detectedLanguage).toBe('ar')
  // In this voice the second day is a near tie between two spellings, so rounding decides it.
  expect(tasks).toMatchObject([
    { owner: 'محمد', due: '2027-01-07' },
    { owner: 'يوسف', due: expect.toBeOneOf(['2027-01-09', null]) },
  ])
})

test.each([
  ['silence', createSilenceInput(30)],
  ['noise', ['-f', 'lavfi', '-i', 'anoisesrc=d=20:c=pink:a=0.3:seed=1']],
  ['a quiet room', ['-f', 'lavfi', '-i', 'anoisesrc=d=8:c=pink:a=0.003:seed=1']],
  ['a tone', ['-f', 'lavfi', '-i', 'sine=d=5']],
])('%s with the Arabic hint fails as no speech, at no charge', async (_name, input) => {
  const { usedMin } = await client.getEntitlement()
  const path = await joinAudio(directory, [input])
  await expect(processFile(path, { languageHint: 'ar' })).rejects.toThrow('no_speech')
  expect(await client.getEntitlement()).toMatchObject({ usedMin })
})

test('speech between long silences is timed where it was said, and spelled by the vocabulary', async () => {
  const speech = ['-t', '7.5', '-i', readSyntheticMeeting('en').path]
  const path = await joinAudio(directory, [createSilenceInput(75), speech, createSilenceInput(30)])
  const { segments } = await processFile(path, { vocabulary: ['Sara', 'David'] })
  expect(Math.abs(segments[0].startMs - 75_000)).toBeLessThan(1000)
  expect(segments.at(-1).endMs).toBeLessThan(83_000)
  expect(joinSegmentTexts(segments)).toMatch(/^Good morning.*\bSara\b/)
})

test('a 4-hour recording is transcribed to its last minute', async () => {
  const speech = ['-t', '4', '-i', readSyntheticMeeting('en').path]
  const path = await joinAudio(directory, [speech, createSilenceInput(4 * 3600 - 8), speech])
  const { segments } = await processFile(path)
  expect(segments.map(({ startMs }) => Math.round(startMs / 1000))).toEqual([0, 4 * 3600 - 4])
})

describe.skipIf(!DATA_DIRECTORY)('recorded speech', () => {
  test.each([
    ['speech-ar', /jsc-news-2017-08-14/, 'ar', 36],
    ['speech-ar', /alsanaa-39/, 'ar', 55],
    ['speech-en', /4385939-excerpt/, 'en', 18],
    // An accent that the language probe takes for Arabic.
    ['speech-en', /2033-164914-0001/, 'en', 60],
  ])(
    '%s %s is detected as %s with under %i percent word errors',
    async (directoryName, fileName, language, maxErrorPercent) => {
      const [{ path, reference }] = listItems(directoryName, fileName)
      const { segments, detectedLanguage } = await processFile(path)
      expect(detectedLanguage).toBe(language)
      expect(measureWordErrorPercent(reference, segments)).toBeLessThan(maxErrorPercent)
      expect(segments.filter(({ startMs, endMs }) => endMs - startMs > 14_000)).toEqual([])
    }
  )

  test('reference speaker turns label the sentences of a call', async () => {
    const [{ path, speakerTurns }] = listItems('speech-en', /4385939-excerpt/)
    const { segments } = await processFile(await joinAudio(directory, [['-t', '50', '-i', path]]))
    const labelledSegments = assignSpeakers(
      segments,
      speakerTurns.map((turn) => ({ ...turn, speakerId: turn.speaker }))
    )
    const speakers = ['pass it on', 'next question', 'Please proceed', 'higher online'].map(
      (phrase) => labelledSegments.find(({ text }) => text.includes(phrase))?.speaker
    )
    expect(speakers).toEqual(['speaker:1', 'speaker:2', 'speaker:2', 'speaker:3'])
  })

  test('English followed by Arabic keeps each part in its language', async () => {
    const path = await joinAudio(directory, [
      ['-t', '35', '-i', join(DATA_DIRECTORY, 'speech-en/earnings21-4385939-excerpt.flac')],
      ['-t', '90', '-i', join(DATA_DIRECTORY, 'speech-ar/jsc-news-2017-08-15.flac')],
    ])
    const { segments, detectedLanguage, minutes } = await processFile(path)
    expect(joinSegmentTexts(segments)).toMatch(/^[^ء-ي]+margin side[^ء-ي]+أهلاً? بكم[^a-z]{700,}$/)
    expect([detectedLanguage, minutes.language]).toEqual(['mixed', 'ar'])
  })

  test('an English clause inside Arabic stays in order and in Latin letters', async () => {
    const { segments } = await processFile(listItems('speech-mixed', /technical-2/)[0].path)
    expect(joinSegmentTexts(segments)).toMatch(/كرمني.*joined applied innovation center.*بداية/i)
  })

  test.each([
    [
      'Arabic inside English',
      [
        ['en/librispeech-533-1066-0001', 0, 9],
        ['mixed/metro-medical-2', 0, 1.3],
        ['en/librispeech-533-1066-0002', 0, 9],
      ],
      /water or food\. الدكتور قال[^a-z]+I('m| am) sure I kissed/,
    ],
    [
      'English inside Arabic',
      [
        ['ar/alsanaa-19', 5, 9],
        ['en/librispeech-367-130732-0001', 0, 2.5],
        ['ar/alsanaa-19', 25, 9],
      ],
      /^[^a-z]{80,}when is a lobster not a lobster[^a-z]+التسامح[^a-z]+$/i,
    ],
  ])('a short clause of %s is kept, in order', async (_name, excerpts, expected) => {
    const inputs = excerpts.map(([name, startSec, durationSec]) => [
      ...['-ss', String(startSec), '-t', String(durationSec)],
      ...['-i', join(DATA_DIRECTORY, `speech-${name}.flac`)],
    ])
    const { segments } = await processFile(
      await joinAudio(
        directory,
        inputs.flatMap((input) => [input, createSilenceInput(0.2)])
      )
    )
    expect(joinSegmentTexts(segments)).toMatch(expected)
  })

  test('dialect is not translated, and silence after it adds no text', async () => {
    const [{ path, durationSec }] = listItems('speech-ar', /jordanian-2/)
    const paddedPath = await joinAudio(directory, [['-i', path], createSilenceInput(30)])
    const { segments } = await processFile(paddedPath, { languageHint: 'ar' })
    expect(segments.at(-1).endMs).toBeLessThan(durationSec * 1000 + 500)
    expect(segments.at(-1).text).toMatch(/جمعة\.?$/)
    expect(joinSegmentTexts(segments)).not.toMatch(/[a-z]/)
  })

  const FAILURE_CODES = {
    'audio-sample-16khz.mp3': 'no_speech',
    'amr-nb-8khz.3gp': 'no_speech',
    'video-with-no-audio.mp4': 'audio_unreadable',
  }

  test.each(listItems('containers', /./))('container $file', async ({ file, path, reference }) => {
    if (FAILURE_CODES[file]) return expect(processFile(path)).rejects.toThrow(FAILURE_CODES[file])
    const { segments } = await processFile(path)
    expect(joinSegmentTexts(segments)).toMatch(/\p{L}/u)
    // The Common Voice clip was selected for its difficulty.
    const maxErrorPercent = file.includes('common-voice') ? 100 : 70
    if (reference)
      expect(measureWordErrorPercent(reference, segments)).toBeLessThanOrEqual(maxErrorPercent)
  })
})
