import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { resolveSpokenDate } from './spokenDates.ts'
import { findNumbers } from './spokenNumbers.ts'
import { findSpokenTimes } from './spokenTimes.ts'

const MONDAY = '2026-11-02'

describe('resolveSpokenDate', () => {
  it.each([
    ['غدًا', '2026-11-03'],
    ['عقب باچر', '2026-11-04'],
    ['بعد غدوة', '2026-11-04'],
    ['الخميس الياي', '2026-11-05'],
    ['يوم الحد الجاي', '2026-11-08'],
    ['الثلاثاء من الأسبوع القادم', '2026-11-10'],
    ['خلال عشرة أيام', '2026-11-12'],
    ['في ظرف تلات تيام', '2026-11-05'],
    ['بعد أسبوعين', '2026-11-16'],
    ['في مدة أقصاها أسبوعان', '2026-11-16'],
    ['ثلاثة أسابيع وتكون جاهزة', '2026-11-23'],
    ['من دابا خمسطاش يوم', '2026-11-17'],
    ['الأربعاء ثمنطعش الشهر عشرة ونص', '2026-11-18'],
    ['الثلاثاء أربعة وعشرين الساعة عشر', '2026-11-24'],
    ['Tuesday three thirty', '2026-11-03'],
    ['من هنا لخمسطاش يوم', '2026-11-17'],
    ['خلال ثمان وأربعين ساعة', '2026-11-04'],
    ['الحادي والعشرين من نوفمبر', '2026-11-21'],
    ['يوم تسعتاشر نوفمبر', '2026-11-19'],
    ['سبعطعش كانون الأول', '2026-12-17'],
    ['عشرين تشرين التاني', '2026-11-20'],
    ['نهار خمسة دجنبر', '2026-12-05'],
    ['\u200f١٥ جانفي', '2027-01-15'],
    ['عشرة شهر اثنعش', '2026-12-10'],
    ['يوم ٣/١٢', '2026-12-03'],
    ['آخر الشهر الجاي', '2026-12-31'],
    ['الأول من رمضان', '2027-02-08'],
    ['15 جمادى الآخرة 1448', '2026-11-25'],
    ['by Friday the 13th', '2026-11-13'],
    ['this coming Friday', '2026-11-06'],
    ['by Monday', '2026-11-09'],
    ['a week on Friday', '2026-11-13'],
    ['Thursday next week', '2026-11-12'],
    ['the twenty-first of January', '2027-01-21'],
    ['November 16th, 2027', '2027-11-16'],
    ['in a fortnight', '2026-11-16'],
    ['by the end of February', '2027-02-28'],
    ['خلال خمستيام', '2026-11-07'],
    ['الأربع الجاي', '2026-11-04'],
    ['هالخميس', '2026-11-05'],
    ['يوم الحميس', '2026-11-05'],
    ['الخميس ١٢', '2026-11-12'],
    ['الخميس عشرة', '2026-11-05'],
    ['الخامس عشر من الجاري', '2026-11-15'],
    ['في أجل خمسة عشر يومًا', '2026-11-17'],
    ['بعد بعد بكرة', '2026-11-05'],
    ['by close of play', '2026-11-02'],
    ['by close of play on Friday', '2026-11-06'],
    ['by 20th', '2026-11-20'],
    ['by Friday week', '2026-11-13'],
    ['a week tomorrow', '2026-11-10'],
    ['two weeks from Friday', '2026-11-20'],
  ])('reads "%s"', (text, expected) => {
    expect(resolveSpokenDate(text, MONDAY)).toBe(expected)
  })

  it.each([
    'أحد الأعضاء',
    'الحد الأدنى',
    'الأسبوع الجاي',
    'نهاية الأسبوع',
    'الخميس الماضي',
    'خلال خمسة أيام عمل',
    'بعد أسبوع من توقيع العقد',
    'next Friday',
    'the Friday after next',
    'by 3/12',
    'Tuesday or Wednesday',
    'Friday the 12th of November',
    'the 31st of November',
    'two weeks after the audit',
    'we may need two',
    'الفروع الثلاث',
    'أنتو الاتنين',
    'خلال هالأسبوع',
    'خلال أسبوع ونص',
    'خلال يوم أو يومين',
    'قبل الخميس بيومين',
    'الخميس بعد القادم',
    'الأسبوع الثاني من ديسمبر',
    'every Friday',
    'since Tuesday',
    'within the month',
    'in a week or two',
    'the first Monday in December',
    'Monday the week after next',
  ])('leaves "%s" empty', (text) => {
    expect(resolveSpokenDate(text, MONDAY)).toBeUndefined()
  })

  it('returns a valid date or nothing for any sequence of date words', () => {
    const words =
      '0 31 99/99 2026 1448 1.5 آخر يوم شهر خلال فبراير رمضان الخميس الجاي next end of the a week'.split(
        ' '
      )
    const property = fc.property(fc.array(fc.constantFrom(...words), { maxLength: 7 }), (parts) => {
      const date = resolveSpokenDate(parts.join(' '), MONDAY)
      return date === undefined || new Date(date).toISOString().startsWith(date)
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})

describe('findSpokenTimes', () => {
  it.each([
    ['الساعة العاشرة والنصف صباحًا', ['10:30']],
    ['الساعة وحدة إلا ربع', ['12:45']],
    ['مع التلاتة د العشية', ['15:00']],
    ['الساعة ٨ مساء', ['20:00']],
    ['at half past nine', ['09:30']],
    ['at 1.30 p.m.', ['13:30']],
    ['by noon', ['12:00']],
    ['at seven', []],
    ['at two sites', []],
    ['at 5 percent', []],
  ])('reads "%s"', (text, expected) => {
    expect(findSpokenTimes(text)).toEqual(expected)
  })
})

describe('findNumbers', () => {
  it.each([
    ['مليونين وثلاثمية وخمسين ألف', [2_350_000]],
    ['مئة وأربعة وعشرون', [124]],
    ['مليون ونص', [1_500_000]],
    ['٢٬٣٥٠٫٥', [2350.5]],
    ['أربعة موافقين وواحد معارض', [4, 1]],
    ['four hundred and eighty thousand', [480_000]],
    ['18.4 million', [18_400_000]],
    ['five point one', [5.1]],
    ['two, three and forty-two', [2, 3, 42]],
  ])('reads "%s"', (text, expected) => {
    expect(findNumbers(text)).toEqual(expected)
  })
})
