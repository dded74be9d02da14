import { OutputRepetition } from 'transcribe-cpp'
import { expect, test, vi } from 'vitest'
import { createGgufRecognizer, createGgufSpeakerDetector } from './transcribeCpp.ts'

const samples = new Float32Array(5 * 16_000)
const result = {
  text: 'نبدأ الآن',
  language: '',
  segments: [{ t0Ms: 200, t1Ms: 900, text: 'نبدأ الآن' }],
}

/** A model with the given capabilities, shaped like the library's own types. */
function createRecognizer(capabilities, run = vi.fn(async () => result), features = []) {
  const model = {
    capabilities: {
      languages: ['en', 'ar'],
      maxAudioMs: 0,
      maxTimestampKind: 'segment',
      supportsLanguageDetect: true,
      ...capabilities,
    },
    supports: (feature) => features.includes(feature),
    createSession: () => ({ run }),
  }
  const recognizer = createGgufRecognizer(model, 1)
  const recognizeWindow = async (languageHint = 'auto') =>
    (await recognizer.recognizeWindows([samples], { languageHint, vocabulary: ['هند'] }))[0]
  return { recognizer, recognizeWindow, listOptions: () => run.mock.calls.map((call) => call[1]) }
}

test('a model without timestamps gets shorter windows, timed by their bounds', async () => {
  const { recognizer, recognizeWindow } = createRecognizer({ maxTimestampKind: 'none' })
  expect(recognizer.maxWindowMs).toBe(12_000)
  expect((await recognizeWindow()).segments).toEqual([
    { startMs: 0, endMs: 5000, text: 'نبدأ الآن' },
  ])
})

test('a model that cannot detect the language gets the hint, or Arabic, in its own spelling', async () => {
  const { recognizeWindow, listOptions } = createRecognizer({
    supportsLanguageDetect: false,
    languages: ['en-US', 'ar-AR'],
  })
  await recognizeWindow('auto')
  await recognizeWindow('en')
  expect(listOptions().map(({ language }) => language)).toEqual(['ar-AR', 'en-US'])
})

test('a window detected as a third language is decoded again as Arabic', async () => {
  const run = vi.fn(async () => result).mockResolvedValueOnce({ language: 'fa', segments: [] })
  const { recognizeWindow, listOptions } = createRecognizer({}, run, ['vocabulary'])
  expect((await recognizeWindow()).segments).toEqual([
    { startMs: 200, endMs: 900, text: 'نبدأ الآن' },
  ])
  expect(listOptions()[1]).toEqual({ language: 'ar', timestamps: 'segment', vocabulary: ['هند'] })
})

test('a stopped loop returns its partial text as truncated', async () => {
  const error = Object.assign(new OutputRepetition('repetition'), { partialResult: result })
  const { recognizeWindow } = createRecognizer({}, vi.fn().mockRejectedValue(error))
  expect(await recognizeWindow()).toMatchObject({
    outcome: 'truncated',
    segments: [{ text: 'نبدأ الآن' }],
  })
})

test('a model for neither language is refused', () => {
  expect(() => createRecognizer({ languages: ['ru'] })).toThrow('expected ar or en')
})

test('speaker turns come from one stream over all blocks', async () => {
  const stream = {
    feed: vi.fn(),
    flush: async () => ({ segments: [{ t0Ms: 0, t1Ms: 9000, speakerId: 2 }] }),
  }
  const session = { stream: vi.fn(async () => stream), dispose: vi.fn() }
  const model = { diarizeInfo: { supportsStreaming: true }, createDiarizeSession: () => session }
  expect(await createGgufSpeakerDetector(model, 1)([samples, samples])).toEqual([
    { startMs: 0, endMs: 9000, speakerId: 2 },
  ])
  expect(session.stream).toHaveBeenCalledOnce()
  expect(stream.feed).toHaveBeenCalledTimes(2)
  expect(session.dispose).toHaveBeenCalledOnce()
})
