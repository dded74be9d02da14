import { expect, it } from 'vitest'
import { extractActions } from '../../../../test/analysis/extractMinutes.ts'

it.each([
  ['a joke', 'فهد سيطبع لنا نقودا قبل الخميس ههههه'],
  ['a meeting step', 'Anna, could you put the budget report on the screen?', 'Sure.'],
  ['a meeting step', 'يا فهد وزع الجدول على الحضور لو سمحت', 'حاضر'],
  ['a rebuttal', 'لا يا فهد بكرة الوزارة ترسل لنا إنذارا'],
  ['a recorded decision', 'تمام ساعتان للزيارة سجلوها'],
  ['a prohibition', "Anna, please don't order the badges before Friday.", 'Okay.'],
  ['a prohibition', 'يا فهد لا تطبع البطاقات قبل الخميس', 'حاضر'],
  ['a quotation', 'The circular says please renew the permit by Friday.', 'Okay.'],
  ['an earlier plan', 'Tom was meant to order the badges by Friday.', 'Yes.'],
  ['a personal event', 'Anna will arrive on Thursday.'],
  ['a personal event', 'أنا هسافر يوم الخميس'],
  ["a third party's plan", 'فهد من البنك سيرسل الكشف يوم الخميس', 'تمام'],
])('records no action for %s: "%s"', async (_, ...lines) => {
  expect(await extractActions(lines)).toEqual([])
})

it.each([
  ["Anna, don't forget to order the badges by Friday."],
  ['Tom will travel to the depot on Thursday and inspect the roof.'],
  ['فهد من البنك سيرسل الكشف يوم الخميس', 'أبشر'],
  ['يا فهد وزع الجدول على الأعضاء قبل الخميس', 'حاضر'],
])('records an action for the similar "%s"', async (...lines) => {
  expect(await extractActions(lines)).toHaveLength(1)
})
