import { describe, expect, it } from 'vitest'
import { extractMinutes, listTexts } from '../../../../test/analysis/extractMinutes.ts'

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
    ['Staff parking.', ['Roof', 'Staff parking']],
    ['Noted.', ['Roof']],
  ])("reads a heading, but no acknowledgement, from the chair's %j", async (text, expected) => {
    const { agenda } = await extractMinutes([
      { speaker: 'Hana Saleh', text: 'First item, the roof.' },
      { speaker: 'Hana Saleh', text: 'Tom will call the roofer by Friday.' },
      { speaker: 'Hana Saleh', text },
      { speaker: 'Omar Reed', text: 'Sixty cars compete for forty parking spaces daily.' },
      { speaker: 'Lena Hart', text: 'The plot next door is empty.' },
      { speaker: 'Omar Reed', text: 'Its rent is low.' },
      { speaker: 'Hana Saleh', text: 'The committee approves renting the plot.' },
    ])
    expect(listTexts(agenda)).toEqual(expected)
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
