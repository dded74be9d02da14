import { describe, expect, it } from 'vitest'
import { listDecisions } from '../../../../test/analysis/extractMinutes.ts'
import { runExtractive } from '../../../../test/analysis/meetingInput.ts'

const FEE_DEBATE = [
  'First item, the late fee.',
  'Few readers pay the late fee.',
  'Collecting it takes a clerk two days a month.',
]
const CANTEEN_DEBATE = [
  'البند الأول المقصف.',
  'رائحة الغاز في المقصف قوية.',
  'التهوية متعطلة من الصيف.',
]

describe('a decision without a formula', () => {
  it.each([
    ['يغلق المقصف إلى حين إصلاح التهوية.', CANTEEN_DEBATE],
    ['خلاص المقصف يصير في الساحة.', CANTEEN_DEBATE],
    ['لا يفتح المقصف أبوابه للطلاب إلا بعد إصلاح التهوية.', CANTEEN_DEBATE],
    ['Then the late fee is dropped.', FEE_DEBATE],
  ])('is read from "%s" after a debate, unless it is challenged', async (statement, debate) => {
    expect(await listDecisions([...debate, statement])).toHaveLength(1)
    expect(await listDecisions([...debate, statement, 'لا أوافق.'])).toEqual([])
  })

  it('is not read from a monologue that repeats its own words', async () => {
    const { minutes } = await runExtractive(
      ['north', 'south', 'east', 'west'].flatMap((region) => [
        `Storms reached the ${region} coast on Monday.`,
        `The ${region} coast road stays closed until the storms pass and crews clear twelve landslides.`,
        `Ferries to the ${region} islands also stopped.`,
      ])
    )
    expect(minutes.decisions).toEqual([])
  })

  it.each([
    ['Hana Saleh', 1],
    ['Omar Reed', 0],
  ])('is accepted only from the chair (%s)', async (speaker, expectedCount) => {
    const decisions = await listDecisions([
      ...FEE_DEBATE.map((text) => ({ speaker: 'Hana Saleh', text })),
      { speaker, text: 'The late fee is dropped until March.' },
    ])
    expect(decisions).toHaveLength(expectedCount)
  })

  it.each([
    'المخزون الحالي يكفي الإدارات لمدة شهرين فقط',
    'قررت اللجنة العليا تخفيض مخزون الورق في الفروع',
    'الوزارة قررت تخفيض مخزون الورق اعتبارا من يناير',
    'قبل خمس سنوات قررنا تخفيض مخزون الورق',
    'نطلب الورق عادة من ثلاثة موردين في المنطقة',
    'تستهلك الإدارات أربعين كرتون ورق في الشهر',
    'The supplier has decided to raise paper prices by ten percent.',
    'Last June we agreed to halve the paper order.',
    'So the paper stock lasts about two more months.',
  ])('is not read from the report "%s"', async (report) => {
    const opener = /[a-z]/.test(report) ? 'First item, paper stock.' : 'البند الأول مخزون الورق'
    expect(await listDecisions([opener, report, 'Tom will order more paper by Friday.'])).toEqual(
      []
    )
  })

  it.each([
    ['طيب نفكر فيها ونرد عليكم'],
    ['خلاص ما وصلنا لقرار في موضوع المقصف'],
    ['يبقى القرار عند مدير الجامعة'],
    ['خلص الورق من المستودع كله'],
    ['طيب نستأجر مبنى ثاني', 'غالي مرة علينا'],
    ["Fine, we'll leave the rota open for now."],
    ['The landlord agreed to look at the roof.'],
  ])('is not read from a debate that ends with "%s"', async (...lines) => {
    expect(await listDecisions([...CANTEEN_DEBATE, ...lines])).toEqual([])
  })
})

describe('a statement that only sounds like a decision', () => {
  it.each([
    ['a citation', ['اللائحة تقول يغلق المقصف إلى حين إصلاح التهوية.']],
    ['a citation', ['The handbook says a waiver of the fee is granted after a year.']],
    ['an opinion', ['كلنا متفقون على أن المقصف قديم ومتهالك.']],
    ['an opinion', ['We all agree that the canteen roof is old.']],
    ['a joke', ['قررنا نقل المدرسة كلها إلى البحر، هههه.']],
    ['a joke', ["We've decided to hire the cat as cook.", 'Only joking.']],
    ['a break', ['خلاص نوقف عشر دقائق ونرجع.']],
    ['an acknowledgement', ['نبني مقصف جديد في الساحة.', 'حلو. وبكم؟']],
  ])('gives no decision: %s', async (_kind, lines) => {
    expect(await listDecisions([...CANTEEN_DEBATE, ...lines])).toEqual([])
  })

  it('gives the decision that follows a citation in the same sentence', async () => {
    const lines = [...CANTEEN_DEBATE, 'اللائحة تنص على الإغلاق، وعليه قررت اللجنة إغلاق المقصف.']
    expect(await listDecisions(lines)).toEqual(['قررت اللجنة إغلاق المقصف.'])
  })

  it.each([
    ['هذا اجتماع خلية الأزمة', 'الخلية قررت إغلاق المقصف أمام الطلاب حتى إصلاح التهوية', 1],
    ['هذا اجتماع مجلس الأمناء', 'الخلية قررت إغلاق المقصف أمام الطلاب حتى إصلاح التهوية', 0],
    ['هذا اجتماع مجلس الكلية', 'مجلس الكلية قرر تمديد الفصل الصيفي', 1],
    ['هذا اجتماع مجلس القسم', 'مجلس الكلية قرر تمديد الفصل الصيفي', 0],
  ])('after the opening "%s", "%s" gives %i', async (opening, statement, expectedCount) => {
    expect(await listDecisions([...CANTEEN_DEBATE, statement], [opening])).toHaveLength(
      expectedCount
    )
  })
})

describe('a retraction', () => {
  it.each([
    ['قررت اللجنة إغلاق المقصف نهائيا.', 'المتعهد دفع إيجار السنة مقدما.', 'صحيح، تسرعنا.'],
    [
      "We've decided to close the canteen.",
      'The caterer has paid for the year.',
      'I spoke too soon.',
    ],
  ])('removes "%s" although nothing replaces it', async (...lines) => {
    expect(await listDecisions(lines.slice(0, -1))).toHaveLength(1)
    expect(await listDecisions(lines)).toEqual([])
  })

  it('keeps the decision when it withdraws a later proposal', async () => {
    const decisions = await listDecisions([
      "We've decided to close the canteen.",
      'I propose we sell the ovens.',
      'The ovens belong to the caterer.',
      'I withdraw it.',
    ])
    expect(decisions).toEqual(["We've decided to close the canteen."])
  })
})
