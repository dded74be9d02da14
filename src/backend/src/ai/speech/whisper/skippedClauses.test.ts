import { expect, test } from 'vitest'
import { createTimedWords } from '../../../../test/speech/timedWords.ts'
import { findSkippedClauses, moveWordsOutOfClauses, reviewClause } from './skippedClauses.ts'

/** Six seconds of English, of which the middle two are probed as `middleLanguage`. */
function findClauses(text, middleLanguage) {
  const sliceLanguages = ['en', middleLanguage, 'en']
  return findSkippedClauses(createTimedWords(text), 6000, { language: 'en', sliceLanguages })
}

test('a gap over speech in the other language is a clause', () => {
  expect(findClauses('we have read the plan _ _ _ _ _ and we start on Sunday', 'ar')).toEqual([
    { startMs: 2000, endMs: 4000 },
  ])
})

test.each([
  ['a pause', 'we have read the plan _ _ _ _ _ and we start on Sunday', undefined],
  ['an accent', 'we have read the plan and the budget is approved and we start on Sunday', 'ar'],
  ['a number in digits', 'the budget is now 17123 _ _ _ _ _ and we start on Sunday', 'ar'],
  ['a transcribed clause', 'we have read the الخطة _ _ _ _ _ and we start on Sunday', 'ar'],
])('%s is no skipped clause', (_name, text, middleLanguage) => {
  expect(findClauses(text, middleLanguage)).toEqual([])
})

test('a word that was aligned inside a clause follows the clause', () => {
  const text = 'we have read the plan _ and _ _ _ we start on this Sunday'
  const words = moveWordsOutOfClauses(createTimedWords(text), findClauses(text, 'ar'))
  expect(words.slice(4, 7).map(({ text, startMs }) => [text, startMs])).toEqual([
    ['plan', 1600],
    ['and', 4000],
    ['we', 4000],
  ])
})

test.each([
  ['is kept', 'راجعنا الخطة', 'complete', 'ar', [{ text: 'راجعنا' }, { text: 'الخطة' }]],
  [
    'in doubt is unclear',
    'راجعنا الخطة',
    'uncertain',
    'ar',
    [{ text: 'راجعنا الخطة', isUnclear: true }],
  ],
  ['that is a translation is dropped', 'راجعنا الخطة', 'complete', 'en', []],
  ['of one word is dropped', 'موسيقى', 'complete', 'ar', []],
])('a decoded clause %s', (_name, text, outcome, sliceLanguage, expected) => {
  const recognition = { segments: createTimedWords(text), outcome }
  const { segments } = reviewClause(recognition, {
    language: 'ar',
    sliceLanguages: [sliceLanguage],
  })
  expect(segments).toMatchObject(expected)
})
