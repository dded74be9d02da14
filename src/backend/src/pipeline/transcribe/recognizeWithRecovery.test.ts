import { expect, test } from 'vitest'
import { shiftRange } from '#src/ai/speech/ranges.ts'
import { createTimedWords } from '../../../test/speech/timedWords.ts'
import { groupIntoSentences } from './groupIntoSentences.ts'
import { recognizeWithRecovery } from './recognizeWithRecovery.ts'

const LOOP = Array(40).fill('قررنا اعتماد الميزانية.').join(' ')

/** A constant signal with one pause in its middle. */
function createWindow(durationSec: number) {
  const middle = durationSec * 8000
  return new Float32Array(2 * middle).fill(0.1).fill(0, middle - 80 * 16, middle + 80 * 16)
}

function createRecognition(text: string, outcome = 'complete') {
  return { segments: createTimedWords(text), outcome }
}

/** The recogniser returns `recognitions` one by one. All of them must be requested. */
async function recognizeSentences(durationsSec: number[], recognitions) {
  const recognizer = {
    recognizeWindows: async (windows) => windows.map(() => recognitions.shift()),
  }
  const options = { languageHint: 'auto', vocabulary: [] }
  const fragments = await recognizeWithRecovery(recognizer, durationsSec.map(createWindow), options)
  expect(recognitions).toEqual([])
  return fragments.map(groupIntoSentences)
}

test('a looping window is decoded again or marked unclear, and spoken repetition is kept', async () => {
  const texts = ['نبدأ الاجتماع', LOOP, 'نعم، نعم، نعم', 'البند الأول هو الخطة', `ثم ${LOOP}`]
  expect(
    await recognizeSentences(
      [3, 10, 3],
      texts.map((text) => createRecognition(text))
    )
  ).toEqual([
    [{ startMs: 0, endMs: 800, text: 'نبدأ الاجتماع' }],
    [
      { startMs: 0, endMs: 1600, text: 'البند الأول هو الخطة' },
      { startMs: 5000, endMs: 10_000, text: 'ثم', isUnclear: true },
    ],
    [{ startMs: 0, endMs: 1200, text: 'نعم، نعم، نعم' }],
  ])
})

test.each([
  ['truncated', createRecognition('one two three four five six seven', 'truncated')],
  ['uncertain', createRecognition('one two three four five six seven', 'uncertain')],
  ['nearly empty', createRecognition('one')],
])('a %s window is replaced by its halves', async (_name, recognition) => {
  const halves = [createRecognition('The first half.'), createRecognition('The second half.')]
  expect(await recognizeSentences([10], [recognition, ...halves])).toMatchObject([
    [
      { startMs: 0, text: 'The first half.' },
      { startMs: 5000, text: 'The second half.' },
    ],
  ])
})

test.each([
  ['The budget is approved.', ['راجعنا الخطة.', 'The budget is approved.', 'ونبدأ الأحد.']],
  ['Thank you.', ['راجعنا الخطة.', 'ونبدأ الأحد.']],
])('a gap that decodes alone to "%s" gives %j', async (gapText, expected) => {
  const recognition = createRecognition('راجعنا الخطة.')
  recognition.segments.push(
    ...createTimedWords('ونبدأ الأحد.').map((word) => shiftRange(word, 6000))
  )
  const [sentences] = await recognizeSentences([7], [recognition, createRecognition(gapText)])
  expect(sentences.map(({ text }) => text)).toEqual(expected)
})

test('speech that is skipped a second time is marked unclear', async () => {
  const recognitions = ['دعا الرئيس إلى تقديم الشكوى.', 'ختام الموجز إلى اللقاء.'].map((text) =>
    createRecognition(text)
  )
  const [sentences] = await recognizeSentences([15], recognitions)
  expect(sentences.at(-1)).toEqual({ startMs: 3600, endMs: 15_000, text: '', isUnclear: true })
})

test('a window without speech gives nothing and is not decoded again', async () => {
  expect(await recognizeSentences([20], [createRecognition('Thank you.', 'no_speech')])).toEqual([
    [],
  ])
})
