import { describe, expect, it } from 'vitest'
import { extractFields } from '../../../../test/analysis/extractMinutes.ts'

const THURSDAY = '2026-11-05'

describe('the next turn', () => {
  it.each([
    ["I'll order the badges on Thursday.", 'No need, we have plenty.'],
    ['أنا هطبع البطاقات يوم الخميس', 'لا داعي عندنا ما يكفي'],
    ['Anna, can you order the badges by Thursday?', "Sorry, I can't."],
    ['Anna, order the badges by Thursday.', 'My purchasing card has expired.'],
    ['هند اطبعي لنا البطاقات قبل الخميس', 'لكن البطاقات ناقصة الشعار'],
    ['Tom will print the tickets by Thursday.', 'Hahaha.'],
    ['Anna, order the badges by Thursday.', 'I ordered them last night.'],
    ['يكلف فهد بطباعة البطاقات', 'لحظة الشعار تغير'],
  ])('rejects "%s" with "%s"', async (task, response) => {
    expect(await extractFields([task])).toHaveLength(1)
    expect(await extractFields([task, response])).toEqual([])
  })

  it.each([
    ['Anna, order the badges by Thursday.', 'No worries.', 'Anna'],
    ['هند اطبعي لنا البطاقات قبل الخميس', 'ولا تشيل هم', 'هند'],
  ])('does not reject "%s" with "%s"', async (task, response, owner) => {
    expect(await extractFields([task, response])).toEqual([[owner, THURSDAY]])
  })
})

describe('a task with neither a deadline nor an acceptance', () => {
  it.each([
    ['speaker:1', [['Tom', undefined]]],
    ['speaker:2', []],
  ])('that names no office work counts only from the chair, here %s', async (speaker, expected) => {
    const lines = [
      { speaker: 'speaker:1', text: 'The gate has no attendant.' },
      { speaker, text: 'Tom will guard the car park.' },
    ]
    expect(await extractFields(lines)).toEqual(expected)
  })

  it('is dropped when a direct request gets no answer', async () => {
    const request = 'Anna, could you order the badges?'
    expect(await extractFields([request, 'The lobby floods in heavy rain.'])).toEqual([])
    expect(await extractFields([request, 'Sure.'])).toEqual([['Anna', undefined]])
  })
})

it.each([
  [
    'Anna, order the badges by Thursday.',
    'Will do.',
    'A full box has turned up.',
    'Then forget it, Anna.',
  ],
  ['هند اطبعي لنا البطاقات قبل الخميس', 'حاضر', 'الزيارة تأجلت', 'طيب لا تطبعيها يا هند'],
])('drops "%s" when it is withdrawn after its acceptance', async (...lines) => {
  expect(await extractFields(lines.slice(0, -1))).toHaveLength(1)
  expect(await extractFields(lines)).toEqual([])
})

it.each([
  ['Yes please.', 1],
  ['The lobby floods in heavy rain.', 0],
])(
  'gives a conditional offer that is followed by "%s" %i actions',
  async (response, expectedCount) => {
    expect(
      await extractFields(['I can order the badges by Thursday if you want.', response])
    ).toHaveLength(expectedCount)
  }
)

it('drops a task that its speaker retracts at once', async () => {
  expect(await extractFields(['Tom will order the badges by Thursday. No, never mind.'])).toEqual(
    []
  )
})

it('does not read thanks as the acceptance of a promise that names no work', async () => {
  expect(await extractFields(["I'll spare you the long history.", 'Thanks, Tom.'])).toEqual([])
})

describe('doubtful fields', () => {
  it.each([
    [
      'Tom, order the badges.',
      'My purchasing card has expired.',
      "I'll order the badges by Thursday.",
    ],
    ['فهد اطبع لنا البطاقات', 'الطابعة جنب مكتبي خلوها علي أطبعها الخميس'],
  ])('does not give the addressee of "%s" a task that another person takes', async (...lines) => {
    expect(await extractFields(lines)).toEqual([[undefined, THURSDAY]])
  })

  it('leaves the date empty when a name separates two dates of one utterance', async () => {
    const line = 'tom will print the tickets tomorrow while anna gets the hall ready by friday'
    expect(await extractFields([line])).toEqual([['tom', undefined]])
  })
})

it('merges an unowned task with the request that gives it an owner', async () => {
  const lines = [
    'Someone has to order the visitor badges.',
    'Anna, can you buy the badges by Thursday?',
  ]
  expect(await extractFields(lines)).toEqual([['Anna', THURSDAY]])
})

it.each([
  ['ill order the badges by thursday', undefined],
  ['anna youll order the badges by thursday', 'anna'],
])('reads the contraction in "%s" without its apostrophe', async (line, owner) => {
  expect(await extractFields([line])).toEqual([[owner, THURSDAY]])
})
