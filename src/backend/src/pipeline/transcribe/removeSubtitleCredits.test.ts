import { expect, test } from 'vitest'
import { createTimedWords } from '../../../test/speech/timedWords.ts'
import { removeSubtitleCredits } from './removeSubtitleCredits.ts'

test.each([
  ['ترجمة نانسي قنقر', ''],
  ['نحتاج ترجمة العقد _ _ ترجمة نانسي قنقر', 'نحتاج ترجمة العقد'],
  ['انتهى الاجتماع. اشتركوا _ _ في القناة', 'انتهى الاجتماع.'],
  ['Thank you for watching! Next item.', 'Next item.'],
  ['Thank you for watching the demo.', 'Thank you for watching the demo.'],
  ['الطلاب اشتركوا في القناة أمس', 'الطلاب اشتركوا في القناة أمس'],
])('%s becomes "%s"', (text, expected) => {
  const words = removeSubtitleCredits(createTimedWords(text))
  expect(words.map((word) => word.text).join(' ')).toBe(expected)
})
