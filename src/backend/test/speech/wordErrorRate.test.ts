import { expect, test } from 'vitest'
import { countWordErrors, getWordErrorPercent } from './wordErrorRate.ts'

test.each([
  ['Um, the T_V_ is on.', 'The TV is on', 0],
  ['أَحْمَد راجع ميزانية المستشفى', 'احمد راجع، ميزانيه المستشفي.', 0],
  ['one two three four', 'one too four five', 3],
  ['one two three four', '', 4],
])('"%s" against "%s" has %i errors', (reference, hypothesis, errorCount) => {
  expect(countWordErrors(reference, hypothesis)).toEqual({ errorCount, referenceWordCount: 4 })
})

test('the rate is pooled over words, not averaged over files', () => {
  expect(
    getWordErrorPercent([countWordErrors('yes', 'no'), countWordErrors('a b c', 'a b c')])
  ).toBe(25)
})
