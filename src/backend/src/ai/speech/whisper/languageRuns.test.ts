import { expect, test } from 'vitest'
import { createTimedWords } from '../../../../test/speech/timedWords.ts'
import { containsTranslation, findLanguageRuns, mayBeAccentedEnglish } from './languageRuns.ts'

const samples = new Float32Array(16 * 16_000).fill(0.1).fill(0, 6400 * 16, 6560 * 16)

test('cuts at the pause nearest to a change of language', () => {
  expect(findLanguageRuns(samples, [-7, -5, -10, 1, 4, 2, -1, 8])).toEqual([
    { startMs: 0, endMs: 6480, language: 'en' },
    { startMs: 6480, endMs: 16_000, language: 'ar' },
  ])
})

test('only a window that narrowly counts as Arabic may be accented English', () => {
  expect([[1, -7, 1], [4, -1, 5], [-8, -7, -9], []].map(mayBeAccentedEnglish)).toEqual([
    true,
    false,
    false,
    false,
  ])
})

test('English text is a translation only where the audio is Arabic', () => {
  const words = createTimedWords('بعد الدوام we go out to buy bread and milk')
  expect(containsTranslation(words, samples, [5, 4, 6, 5, 5, 5, 5, 5])).toBe(true)
  expect(containsTranslation(words, samples, [2, -6, 3, 5, 5, 5, 5, 5])).toBe(false)
})

test.each([
  ['English terms inside Arabic', [5, 4, -6, -3, 6, 7, -4, 5], ['ar']],
  ['an unclear slice inside English', [-8, -9, 1, -10, -7, -6, -8, -2], ['en']],
  ['an Arabic sentence inside English', [-8, -9, -7, 5, 6, -6, -8, -9], ['en', 'ar', 'en']],
])('handles %s', (_name, arabicLogOdds, expected) => {
  expect(findLanguageRuns(samples, arabicLogOdds).map((run) => run.language)).toEqual(expected)
})
