import fc from 'fast-check'
import { expect, it } from 'vitest'
import { getParagraphDirection, sanitizeText, splitDirectionalRuns } from './directionalRuns.ts'

/** Wraps each run of the other direction in square brackets. */
function markRuns(text, baseDirection, digitStyle = 'latin') {
  return splitDirectionalRuns(text, baseDirection, digitStyle)
    .map((run) => (run.direction === baseDirection ? run.text : `[${run.text}]`))
    .join('')
}

it.each([
  'اعتماد [Windows Server 2025] (المرحلة [2]) بنسبة [15%].',
  'في [2027-01-14] على [+966 11 234 5678] أو [050 123 4567]',
  'بلغة [C++] و[C#]',
  'قال: "[Yes, we agree]".',
  'عبر [hind.a@example.com]، أو [https://example.com/a?b=1].',
  'نظام [Oracle (version 19)] وشبكة [5G]',
  'البنود [1]، [2]، [3] من [10:30] - [12:00]',
  'التحق عام [2026] [30] طالبًا',
  'تغيّر [-5%] بقيمة [$1,200.50]',
  'الإنفاق [R&D <5%] فقط',
  '[ERP] هو النظام',
  '[The whole sentence is English.]',
])('isolates %s in Arabic', (expected) => {
  expect(markRuns(expected.replace(/[[\]]/g, ''), 'rtl')).toBe(expected)
})

it.each(['The thesis “[كشف التصيد 2 بالتعلم]” scored 95.', 'Ask [هند] 5 times'])(
  'isolates %s in English',
  (expected) => {
    expect(markRuns(expected.replace(/[[\]]/g, ''), 'ltr')).toBe(expected)
  }
)

it('writes one digit style and leaves Latin codes alone', () => {
  const text = 'مقرر CS 461: ١٢ شعبة، 1,250.5 ساعة، 15%'
  expect(markRuns(text, 'rtl', 'arabic_indic')).toBe('مقرر [CS 461]: ١٢ شعبة، ١٬٢٥٠٫٥ ساعة، ١٥٪')
  expect(markRuns('عام 1447-1448، هاتف +966 11 234', 'rtl', 'arabic_indic')).toBe(
    'عام ١٤٤٧-١٤٤٨، هاتف [+966 11 234]'
  )
  expect(markRuns('نسبة ١٢٫٥٪', 'rtl')).toBe('نسبة [12.5%]')
})

it.each([
  ['en', 'اعتماد Windows Server 2025 (المرحلة 2) بنسبة 15%.', 'rtl'],
  ['en', 'هند السالم will send the report.', 'ltr'],
  ['en', 'هند السالم', 'ltr'],
  ['ar', 'Ask هند to send the report.', 'ltr'],
  ['ar', 'اعتماد Microsoft Windows Server Datacenter', 'rtl'],
  ['ar', 'ERP هو النظام', 'rtl'],
  ['ar', 'Omar Khalid', 'rtl'],
])('in %s minutes, sets the paragraph %s as %s', (language, text, expected) => {
  expect(getParagraphDirection({ style: 'body', spans: [{ text }] }, language)).toBe(expected)
})

it('removes control characters, overrides and lone surrogates, and keeps emoji', () => {
  expect(sanitizeText('a\0\x1B\u202E\uD83D\uFFFFb\fc\r\nd 👩‍💻')).toBe('ab\nc\nd 👩‍💻')
})

it('never loses or reorders a character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1 -+%().,\n@محضر،'), maxLength: 40 })
  fc.assert(
    fc.property(text, fc.constantFrom('rtl', 'ltr'), (value, direction) => {
      expect(
        splitDirectionalRuns(value, direction, 'latin')
          .map((run) => run.text)
          .join('')
      ).toBe(value)
    }),
    { seed: 1, numRuns: 500 }
  )
})
