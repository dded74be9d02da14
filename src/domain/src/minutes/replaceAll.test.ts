import { expect, it } from 'vitest'
import { createHeardItem, createMinutes } from '../../test/minutes.ts'
import { approveMinutes } from './edits.ts'
import { createWordReplacer, isNameHomograph, replaceInMinutes } from './replaceAll.ts'

function createReplacer(query, replacement) {
  return createWordReplacer(query, replacement, (spelling) => !isNameHomograph(spelling, query))
}

it.each([
  ['omar', 'Umar', 'Omar, OMAR’s team and Omari', 'Umar, Umar’s team and Omari'],
  [
    ' Omar  Khalid ',
    'Umar $&',
    'Omar Khalid met Omar. Khalid left',
    'Umar $& met Omar. Khalid left',
  ],
  ['d. sara', 'Dr Sara', 'D. Sara', 'Dr Sara'],
  ['\u200fاحمد', 'حمد', 'أَحْمَدُ وأحمد ولأحمـــد، لا الأحمدي', 'حمد وحمد ولحمد، لا الأحمدي'],
  ['ساره', 'سمر', 'بسارة وخسارة', 'بسمر وخسارة'],
  ['القاسم', 'جاسم', 'للقاسم وبالقاسم', 'لجاسم وبجاسم'],
  ['جاسم', 'القاسم', 'لجاسم', 'للقاسم'],
  ['المجلس', 'اللجنة', 'وللمجلس', 'وللجنة'],
  ['علي', 'عدي', 'وافق علي على طلب لعلي', 'وافق عدي على طلب لعدي'],
  ['١٥', '50', '15 من ١٥٠', '50 من ١٥٠'],
  ['15', '50', '15, not 15.5, 2.15 or 15,000', '50, not 15.5, 2.15 or 15,000'],
  ['.*', 'x', 'Omar', 'Omar'],
])('replaces "%s" with "%s" in "%s"', (query, replacement, text, expected) => {
  expect(createReplacer(query, replacement)(text)).toBe(expected)
})

const minutes = createMinutes({
  actions: [createHeardItem('done', 1, { text: 'Call Done', owner: 'Done' })],
  sections: {
    'follow-up': {
      rows: [createHeardItem('row', 2, { cells: { owner: 'Done', status: 'done' } })],
    },
  },
})

it('changes free text, and neither ids nor stored choices', () => {
  const { actions, sections } = replaceInMinutes(minutes, createReplacer('done', 'Dawn'))
  expect(actions).toMatchObject([
    { id: 'done', text: 'Call Dawn', owner: 'Dawn', valueOrigin: 'user' },
  ])
  expect(sections['follow-up'].rows[0].cells).toEqual({ owner: 'Dawn', status: 'done' })
})

it('leaves approved minutes as they are', () => {
  const approved = approveMinutes(minutes, 'gregorian')
  expect(replaceInMinutes(approved, createReplacer('done', 'Dawn'))).toBe(approved)
})
