import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { listByteCharacters } from '../../../../test/speech/convertToGgml.ts'
import { createTemporaryDirectory } from '../../../../test/speech/temporaryDirectory.ts'
import { createPrompt } from './createPrompt.ts'
import { Hypothesis } from './Hypothesis.ts'
import { END_TOKEN, WhisperTokenizer } from './WhisperTokenizer.ts'

/** One token per byte, so that every Arabic letter spans two tokens. */
function createByteTokenizer() {
  const directory = createTemporaryDirectory()
  const entries = listByteCharacters().map((character, byte) => [character, byte])
  writeFileSync(join(directory, 'vocab.json'), JSON.stringify(Object.fromEntries(entries)))
  writeFileSync(join(directory, 'merges.txt'), '#version: 0.2\n')
  return new WhisperTokenizer(directory, 51_865)
}

const tokenizer = createByteTokenizer()
const VOCABULARY = ['عبد الرحمن القحطاني', 'فاطمة يوسف']

/** Decodes with a model that predicts `tokens` and then the end token. */
function decodeTokens(tokens: number[], { logProbability = -0.1, noSpeechProbability = 0 } = {}) {
  const hypothesis = new Hypothesis(
    tokenizer,
    createPrompt(tokenizer, 'en', VOCABULARY),
    1500,
    noSpeechProbability
  )
  for (let index = 0; !hypothesis.isFinished; index++) {
    const logProbabilities = new Float32Array(tokenizer.outputTokenIds.length).fill(-20)
    logProbabilities[tokenizer.outputTokenIds.indexOf(tokens[index] ?? END_TOKEN)] = logProbability
    const frameWeights = new Float32Array(1500).fill(1, index, index + 1)
    hypothesis.appendBestToken({ logProbabilities, frameWeights })
  }
  const { segments, outcome } = hypothesis.getRecognition()
  return { words: segments.map(({ text }) => text), outcome }
}

test('letters whose bytes span two tokens are decoded intact', () => {
  expect(decodeTokens(tokenizer.encodeText(' مسؤول الشؤون، café؟'))).toEqual({
    words: ['مسؤول', 'الشؤون،', 'café؟'],
    outcome: 'complete',
  })
})

test('decoding stops at a loop and leaves it out', () => {
  const tokens = tokenizer.encodeText(`Agreed.${' and so on'.repeat(40)}`)
  expect(decodeTokens(tokens)).toEqual({ words: ['Agreed.'], outcome: 'truncated' })
})

test.each([
  ['The budget is approved.', -0.1, 0.9, 'complete'],
  ['The budget is approved.', -1.5, 0.9, 'uncertain'],
  ['Thank you.', -0.1, 0.5, 'complete'],
  ['Thank you.', -1.5, 0.5, 'no_speech'],
  ['Thank you.', -0.1, 0.9, 'no_speech'],
  [VOCABULARY.join(', '), -0.1, 0.9, 'no_speech'],
])(
  '"%s" at log probability %d and no-speech probability %d is %s',
  (text, logProbability, noSpeechProbability, expected) => {
    expect(
      decodeTokens(tokenizer.encodeText(text), { logProbability, noSpeechProbability }).outcome
    ).toBe(expected)
  }
)

test('an Arabic window does not start with a Latin letter, but may go on with one', () => {
  const hypothesis = new Hypothesis(tokenizer, createPrompt(tokenizer, 'ar', []), 1500, 0)
  const [letterToken, digitToken] = tokenizer.encodeText('I7')
  const scores = { [letterToken]: -0.5, [digitToken]: -1 }
  const logProbabilities = Float32Array.from(
    tokenizer.outputTokenIds,
    (token) => scores[token] ?? -20
  )
  for (const expectedToken of [digitToken, letterToken]) {
    hypothesis.appendBestToken({ logProbabilities, frameWeights: new Float32Array(1500) })
    expect(hypothesis.pendingTokens).toEqual([expectedToken])
  }
})

test('a copy of the prompt is not a transcript', () => {
  const promptTokens = createPrompt(tokenizer, 'ar', []).filter((token) => token < END_TOKEN)
  expect(decodeTokens(promptTokens)).toEqual({ words: [], outcome: 'uncertain' })
  expect(decodeTokens(tokenizer.encodeText(' I think it is okay.')).outcome).toBe('complete')
})

test('the prompt holds the first terms of a vocabulary that is too long', () => {
  const prompt = createPrompt(tokenizer, 'en', ['Tadween', ...Array(199).fill('x'.repeat(100))])
  expect(tokenizer.decodeTokens(prompt.filter((token) => token < END_TOKEN))).toBe('Tadween,')
})
