import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTimedWords } from '../../../test/speech/timedWords.ts'
import { groupIntoSentences } from './groupIntoSentences.ts'

function listSentences(fragments) {
  return groupIntoSentences(fragments).map(({ text }) => text)
}

test.each([
  [['Dr. Hall approved 2.5 million.', 'Is that right?', 'Yes.']],
  [['حضر د. سالم مع أ.د. هند.', 'هل نبدأ؟', 'نعم']],
  [['We meet at 9 a.m. on Monday.']],
])('cuts words and whole windows into %j', (sentences) => {
  const text = sentences.join(' ')
  expect(listSentences(createTimedWords(text))).toEqual(sentences)
  expect(listSentences([{ startMs: 0, endMs: 9000, text }])).toEqual(sentences)
})

test('cuts unpunctuated speech at its longest pause', () => {
  const parts = [Array(12).fill('كلمة').join(' '), Array(30).fill('أخرى').join(' ')]
  expect(listSentences(createTimedWords(parts.join(' _ ')))).toEqual(parts)
})

test('a comma ends a sentence only before a long pause', () => {
  expect(listSentences(createTimedWords('حضر سالم، _ وهند، _ _ _ _ نبدأ الآن'))).toEqual([
    'حضر سالم، وهند،',
    'نبدأ الآن',
  ])
})

test('joins a detached conjunction or article to an Arabic word only', () => {
  expect(listSentences(createTimedWords('حضر هو و يوسف و ال مدير مع ال team'))).toEqual([
    'حضر هو ويوسف والمدير مع ال team',
  ])
})

test('never joins across a long silence or an unclear segment', () => {
  const fragments = [
    { startMs: 0, endMs: 500, text: 'نبدأ' },
    { startMs: 60_000, endMs: 60_500, text: 'البند' },
    { startMs: 60_500, endMs: 64_000, text: '', isUnclear: true },
    { startMs: 64_000, endMs: 65_000, text: 'موافق' },
  ]
  expect(groupIntoSentences(fragments)).toEqual(fragments)
})

test('keeps every word in order, in segments of at most 14 seconds', () => {
  const word = fc.constantFrom('قرار', 'budget', 'نعم،', '_', 'the', 'في', 'done.')
  const property = fc.property(fc.array(word, { maxLength: 200, size: 'max' }), (words) => {
    const segments = groupIntoSentences(createTimedWords(words.join(' ')))
    expect(segments.flatMap(({ text }) => text.split(' '))).toEqual(
      words.filter((word) => word !== '_')
    )
    expect(segments.filter(({ startMs, endMs }) => endMs - startMs > 14_000)).toEqual([])
  })
  fc.assert(property, { seed: 1 })
})
