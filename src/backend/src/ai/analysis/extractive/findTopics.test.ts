import { describe, expect, it } from 'vitest'
import { runExtractive } from '../../../../test/analysis/meetingInput.ts'

const listTexts = (items) => items.map((item) => item.text)
const extractMinutes = async (lines) => (await runExtractive(lines)).minutes

describe('topics', () => {
  const secondTopic = ['هسه الكهربائيات', 'المولد اشتغل ساعتين', 'قررنا استلام أعمال الكهرباء']

  it('finds a topic that is only named, after the previous one has closed', async () => {
    const { agenda } = await extractMinutes([
      'البند الأول السطح',
      'قررت اللجنة إعادة عزل السطح',
      ...secondTopic,
    ])
    expect(listTexts(agenda)).toEqual(['السطح', 'الكهربائيات'])
  })

  it('does not take the same words for a topic in the middle of a discussion', async () => {
    const { agenda } = await extractMinutes(['البند الأول السطح', 'الميل غلط', ...secondTopic])
    expect(listTexts(agenda)).toEqual(['السطح'])
  })

  it.each([
    ['موضوعنا الثاني مواقف الموظفين', 'مواقف الموظفين'],
    ['الشكوى الثانية مواقف الموظفين', 'مواقف الموظفين'],
    ['بقى عندنا مواقف الموظفين', 'مواقف الموظفين'],
    ['نكمل بالمواقف', 'المواقف'],
    ['Secondly, staff parking.', 'Staff parking'],
  ])('quotes the title of "%s"', async (line, expected) => {
    const { agenda } = await extractMinutes([
      'البند الأول السطح',
      'قررت اللجنة إعادة عزل السطح',
      line,
      'عدد السيارات تجاوز سعة الساحة بأربعين سيارة',
      'قررت اللجنة استئجار الأرض المجاورة',
    ])
    expect(listTexts(agenda)).toEqual(['السطح', expected])
  })
})
