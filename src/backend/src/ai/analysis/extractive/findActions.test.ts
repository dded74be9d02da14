import { describe, expect, it } from 'vitest'
import { extractActions, extractFields } from '../../../../test/analysis/extractMinutes.ts'
import { runExtractive } from '../../../../test/analysis/meetingInput.ts'

const TUESDAY = '2026-11-03'
const THURSDAY = '2026-11-05'
const FRIDAY = '2026-11-06'

describe('promises', () => {
  it.each([
    'حأجدد رخصة المستودع يوم الخميس',
    'شاطبع الشهادات يوم الخميس',
    'مورد الأثاث نكلمو أنا نهار الخميس',
    'كشف العهد يكون على مكتبك الخميس',
    "We'll send you the floor plan on Thursday.",
  ])('assigns "%s" to its speaker', async (text) => {
    expect(await extractFields([{ speaker: 'Nkem Obi', text }])).toEqual([['Nkem Obi', THURSDAY]])
  })

  it.each([
    [['وبطاقات الدخول يا أستاذ فهد', 'أنا هطبع البطاقات يوم الخميس'], 'فهد'],
    [["I'll order the badges on Thursday.", 'Thanks, Anna.'], 'Anna'],
    [["I'll order the badges on Thursday.", "Great, Anna's next."], undefined],
    [["Anna, I'll order the badges on Thursday."], undefined],
    [['No, forget that plan, Tom.', "I'll order the badges on Thursday."], undefined],
    [['شكرا يا فهد', 'وأنا هطبع البطاقات يوم الخميس'], undefined],
    [['أنا بنسق مع فهد وأطبع البطاقات يوم الخميس'], undefined],
  ])('takes the owner of %j only from a prompt or thanks', async (lines, owner) => {
    expect(await extractFields(lines)).toEqual([[owner, THURSDAY]])
  })
})

describe('requests and assignments', () => {
  it.each([
    [['هند اطبعي لنا بطاقات الزوار قبل الخميس'], 'هند'],
    [['جدد اشتراك البريد يا فهد قبل الخميس'], 'فهد'],
    [['حراسة البوابة مسؤولية المقدم فهد قبل الخميس'], 'فهد'],
    [['تكلف إدارة المشتريات بطلب ثلاثة عروض قبل الخميس'], undefined],
    [['The treasurer will renew the insurance by Thursday.'], undefined],
    [['شكرا هند وفهد سيطبع البطاقات قبل الخميس'], 'فهد'],
    [['Tom will order the badges by Thursday.', 'I meant Anna.'], 'Anna'],
    [['Zorawar, please order the badges by Thursday.'], 'Zorawar'],
    [['Separately, can you order the badges by Thursday?'], undefined],
    [['thanks tom anna can you order the badges by thursday'], 'anna'],
  ])('reads the owner of %j', async (lines, owner) => {
    expect(await extractFields(lines)).toEqual([[owner, THURSDAY]])
  })

  it('reads a request without a deadline when the reply only accepts it', async () => {
    const request = 'Anna, could you move the spare chairs to the annexe?'
    expect(await extractFields([request, 'Yes.'])).toEqual([['Anna', undefined]])
  })

  it('separates a task from the decision that it is attached to', async () => {
    const { minutes } = await runExtractive([
      'قررت اللجنة قبول عرض الأثاث على أن يراجع فهد بنود الضمان',
    ])
    expect(minutes).toMatchObject({
      decisions: [{ text: 'قررت اللجنة قبول عرض الأثاث.' }],
      actions: [{ owner: 'فهد' }],
    })
  })

  it('keeps an object that precedes the owner', async () => {
    expect(await extractActions(['لوحة المدخل هند تصممها قبل الخميس'])).toMatchObject([
      { text: 'لوحة المدخل هند تصممها' },
    ])
  })

  it('moves a refused task to a volunteer', async () => {
    const lines = [
      'Anna will order the badges by Friday.',
      "I'm on leave.",
      "I'll take it.",
      'Thanks, Tom.',
    ]
    expect(await extractActions(lines)).toMatchObject([
      { text: 'Order the badges', owner: 'Tom', due: FRIDAY },
    ])
  })

  it('splits an acceptance from the next assignment in run-on speech', async () => {
    const lines = [
      'يا فهد ممكن تجدد رخصة المستودع',
      'أبشر بكرة تكون عندك وهند راح تطبع بطاقات الزوار يوم الخميس',
    ]
    expect(await extractFields(lines)).toEqual([
      ['فهد', TUESDAY],
      ['هند', THURSDAY],
    ])
  })

  it.each([
    ['Helen always circulates the rota by Friday.', 'Yes.'],
    ['هند تطبع الكشوف كل خميس', 'تمام'],
    ["I'll ask Anna to read the motion."],
    ['يا فهد ممكن تشرح لنا بنود العقد', 'أبشر'],
    ['Tom will cancel the order if the samples fail.'],
    ['فهد سيجدد العقد إذا نزل السعر'],
    ['Mike has to meet his daughter tomorrow.'],
    ['أنا أتوقع الشحنة توصل الخميس'],
    ['Somebody should paint this corridor one day.'],
  ])('records no action for "%s"', async (...lines) => {
    expect(await extractActions(lines)).toEqual([])
  })
})

describe('due dates', () => {
  it.each([
    [['Tom will print the tickets on Thursday, not Friday.'], THURSDAY],
    [['Tom will print the tickets after Friday.'], undefined],
    [['Tom will hire a coach for the concert on the twentieth of November.'], undefined],
    [['Tom will book the studio for Thursday.'], undefined],
    [['فهد يطبع الدعوات بكرة لحفل عشرين نوفمبر'], TUESDAY],
    [['Tom, can you print the tickets by Friday?', "Sure, I'll start tomorrow."], FRIDAY],
    [
      ['Tom, can you print the tickets by Thursday?', 'Could I have until Friday?', 'Fine.'],
      FRIDAY,
    ],
    [
      ['Tom, can you print the tickets by Thursday?', 'Could I have until Friday?', 'No, sorry.'],
      THURSDAY,
    ],
    [["I'll print the tickets. They'll be ready on Friday."], FRIDAY],
    [['يا فهد ممكن تطبع الدعوات', 'لمتى', 'الخميس'], THURSDAY],
    [['فهد سيطبع الدعوات قبل الخميس', 'والقاعة محجوزة لنا يوم الثلاثاء'], THURSDAY],
  ])('reads %j', async (lines, due) => {
    expect((await extractActions(lines)).map((action) => action.due)).toEqual([due])
  })
})

it('gives an unreviewed action of a case conference a task without its text', async () => {
  const { minutes, tasks } = await runExtractive(
    ['Present are Helen and Tom.', "Helen will call Zephyrine's mother by Friday."],
    {
      templateId: 'student-case-conference',
    }
  )
  expect(minutes.actions).toMatchObject([{ text: "Call Zephyrine's mother", needsReview: true }])
  expect(tasks).toMatchObject([
    { title: 'Task awaiting review in the minutes', owner: 'Helen', due: FRIDAY },
  ])
})

it('leaves the owner empty when the name is withheld', async () => {
  const { tasks } = await runExtractive(['Oliver will rewrite the essay by Friday.'], {
    templateId: 'student-case-conference',
  })
  expect(tasks).toMatchObject([{ owner: null, due: FRIDAY }])
})
