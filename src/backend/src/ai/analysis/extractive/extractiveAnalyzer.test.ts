import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { extractMinutes, listTexts } from '../../../../test/analysis/extractMinutes.ts'
import { runExtractive } from '../../../../test/analysis/meetingInput.ts'

describe('actions', () => {
  it('does not take the date of the next meeting for a deadline', async () => {
    const { actions } = await extractMinutes([
      'يكلف فهد بإعداد جدول المناوبات',
      'الريفيو سبعة ديسمبر الساعة عشرة',
    ])
    expect(actions.map(({ owner, due }) => [owner, due])).toEqual([['فهد', undefined]])
  })

  it.each([
    [
      ['يكلف الدكتور فهد بإعداد جدول المراقبات وموعده ١٥ نوفمبر'],
      ['إعداد جدول المراقبات', 'فهد', '2026-11-15'],
    ],
    [
      ['ميس عبير ممكن تجهزي كشف الغياب', 'من عينيا بكره يكون جاهز'],
      ['تجهزي كشف الغياب', 'عبير', '2026-11-03'],
    ],
    [
      ['Priya will instruct the solicitors', 'by Friday.'],
      ['Instruct the solicitors', 'Priya', '2026-11-06'],
    ],
    [
      [{ speaker: 'Nkem Obi', text: "I'll draft the press notice tomorrow." }],
      ['Draft the press notice', 'Nkem Obi', '2026-11-03'],
    ],
    [
      [{ speaker: 'Nkem Obi', text: 'Somebody needs to order new headsets.' }],
      ['Order new headsets', undefined, undefined],
    ],
    [
      ['Priya will issue the order within three days. This is urgent.'],
      ['Issue the order', 'Priya', '2026-11-05'],
    ],
    [['وَفَهْد يَتَكَفَّلُ بِكِتَابَةِ التَّقْرِيرِ'], ['كِتَابَةِ التَّقْرِيرِ', 'فَهْد', undefined]],
    [
      ['Tom will update the risk register next week.'],
      ['Update the risk register next week', 'Tom', undefined],
    ],
  ])('reads %j', async (lines, expected) => {
    const { actions } = await extractMinutes(lines)
    expect(actions.map(({ text, owner, due }) => [text, owner, due])).toEqual([expected])
  })

  it('moves a reassigned task with its wording and deadline', async () => {
    const { actions } = await extractMinutes([
      'Teresa will call the largest accounts by Friday.',
      "I'm away all week.",
      'Greg, you take it instead.',
    ])
    expect(actions).toMatchObject([
      { text: 'Call the largest accounts', owner: 'Greg', due: '2026-11-06' },
    ])
  })

  it('keeps an earlier task when "instead" is about something else', async () => {
    const { actions } = await extractMinutes([
      'Teresa will call the largest accounts.',
      'Greg will send a summary instead of the full report.',
      'This is urgent.',
      'That is all for today.',
    ])
    expect(actions.map(({ owner, priority, due }) => [owner, priority, due])).toEqual([
      ['Teresa', 'medium', undefined],
      ['Greg', 'high', undefined],
    ])
  })

  it('gives an owner the full name from the roll call or vocabulary, despite a misspelling', async () => {
    const { actions } = await extractMinutes(
      [
        'Present are James and Tariq.',
        'TARIC will negotiate the lease.',
        'Wanjiru takes the supplier audit.',
      ],
      { vocabulary: ['Wanjiru Kamau'] }
    )
    expect(actions.map((action) => action.owner)).toEqual(['Tariq', 'Wanjiru Kamau'])
  })

  it('ignores a request about the room', async () => {
    expect(
      (await extractMinutes(['Anna, could you share your screen?', 'Sure, will do.'])).actions
    ).toEqual([])
  })
})

describe('attendance and identity', () => {
  it.each([
    'حضر سالم وهند، واعتذر ماجد. سنتصل بنورة غدًا',
    'حضر سالم وهند واعتذر ماجد سنتصل بنوره غدا',
  ])('lists nobody who was only talked about in "%s"', async (line) => {
    expect((await extractMinutes([line])).attendees).toMatchObject([
      { name: 'سالم', status: 'present' },
      { name: 'هند', status: 'present' },
      { name: 'ماجد', status: 'excused' },
    ])
  })

  it.each([
    ['نفتتح الجلسة الخامسة لمجلس قسم الفيزياء.', 'مجلس قسم الفيزياء', '5'],
    ['Welcome to the third meeting of the audit committee.', 'Audit committee', '3'],
    ['نفتتح الجلسة الطارئة لمجلس الكلية.', undefined, undefined],
  ])('reads the body and session number of "%s"', async (line, bodyName, sessionNumber) => {
    const { identity } = await extractMinutes([line])
    expect([identity.bodyName?.value, identity.sessionNumber?.value]).toEqual([
      bodyName,
      sessionNumber,
    ])
  })

  it('finds the venue, chair, secretary, agenda and next meeting', async () => {
    const { minutes, events } = await runExtractive([
      'نجتمع اليوم في قاعة المؤتمرات.',
      'أنا خالد السبيعي رئيس اللجنة، ومعنا أمين اللجنة بندر العنزي.',
      'البند الأول، عقد الصيانة.',
      'جلستنا الجاية الاثنين 16 نوفمبر الساعة عشر الصبح.',
    ])
    expect(minutes.identity).toMatchObject({
      venue: { value: 'قاعة المؤتمرات' },
      chairName: { value: 'خالد السبيعي' },
      secretaryName: { value: 'بندر العنزي' },
    })
    expect(listTexts(minutes.agenda)).toEqual(['عقد الصيانة'])
    expect(events[1]).toMatchObject({ kind: 'follow_up', start: '2026-11-16T07:00:00.000Z' })
  })
})

describe("a template's own sections", () => {
  it('fills fields from their labels and offers table quotes without cells', async () => {
    const { sections } = await extractMinutes(
      [
        'في التقييم الفني أخذت مدار الإتقان 86.',
        'توصي اللجنة بالترسية على شركة مدار الإتقان بمبلغ مليونين وثلاثمية ألف ريال.',
      ],
      { templateId: 'bid-evaluation-committee' }
    )
    const sourceRange = { startMs: 5000, endMs: 9000 }
    expect(sections.award.values).toEqual({
      bidder: { value: 'شركة مدار الإتقان', valueOrigin: 'ai', sourceRange },
      amount: { value: '2300000 SAR', valueOrigin: 'ai', sourceRange },
    })
    expect(sections['technical-evaluation']).toMatchObject({
      rows: [],
      suggestions: [{ text: 'في التقييم الفني أخذت مدار الإتقان 86.' }],
    })
  })

  it('does not repeat a short discussion as its summary', async () => {
    const { discussions, sections } = await extractMinutes(['The remote control looks bulky.'], {
      templateId: 'team-meeting',
    })
    expect([discussions.length, sections.summary]).toEqual([1, undefined])
  })

  it('takes the longest choice that is not negated', async () => {
    const { sections } = await extractMinutes(
      ['قررت اللجنة، دون إعادة المناقشة، قبول الرسالة مع تعديلات.'],
      { templateId: 'thesis-defence' }
    )
    expect(sections['thesis-verdict'].values.result.value).toBe('accepted_with_corrections')
  })

  it("withholds the student's name in a case conference", async () => {
    const result = await runExtractive(
      ['Present are Helen and Tom.', "Helen will write Oliver's support plan."],
      { templateId: 'student-case-conference' }
    )
    expect(result.minutes.actions).toMatchObject([
      { text: "Write […]'s support plan", owner: 'Helen' },
    ])
    expect(JSON.stringify(result)).not.toContain('Oliver')
  })

  it('keeps unchecked quotes of a case conference out of the title, summary and sections', async () => {
    const { title, summary, minutes } = await runExtractive(
      ['Zephyrine is good at drawing maps.', 'We decided to move Zephyrine to the front row.'],
      { templateId: 'student-case-conference' }
    )
    expect(JSON.stringify([title, summary, minutes.discussions])).not.toContain('Zephyrine')
    expect(minutes.sections['student-strengths']).toMatchObject({ items: [], suggestions: [{}] })
    expect(minutes.decisions).toMatchObject([{ needsReview: true }])
  })

  it("omits a candidate's protected traits", async () => {
    const result = await runExtractive(
      [
        'The first candidate led a payroll migration. The first candidate is married with two sons.',
      ],
      { templateId: 'interview-panel' }
    )
    expect(JSON.stringify(result)).toContain('payroll')
    expect(JSON.stringify(result)).not.toContain('married')
  })
})

it('gives key sentences and a title to a recording that is not a meeting', async () => {
  const { title, summary } = await runExtractive([
    'Coral reefs shelter a quarter of all marine species.',
    'Warmer water makes coral expel its algae.',
  ])
  expect(summary.insights).toContain('Coral reefs shelter a quarter of all marine species.')
  expect(title).toBe('Coral reefs shelter a quarter of all marine species')
})

it('quotes only spoken words from any sequence of cues', async () => {
  const words =
    "قررت اللجنة يكلف الدكتور فهد وهند يتولى بدل البند الأول حاضر غدًا ؟ ، . we agreed Tom will Tom's send report could you sure item one 12 $ ( \u200f".split(
      ' '
    )
  const lineArbitrary = fc
    .array(fc.constantFrom(...words), { maxLength: 20, size: 'max' })
    .map((parts) => parts.join(' '))
  const property = fc.asyncProperty(fc.array(lineArbitrary), async (lines) => {
    const { agenda, decisions, actions } = await extractMinutes(['hello', ...lines])
    const quotedWords = listTexts([...agenda, ...decisions, ...actions]).flatMap(tokenizeText)
    const transcript = tokenizeText(lines.join(' ')).join(' ')
    expect(quotedWords.filter((word) => word !== 'hello' && !transcript.includes(word))).toEqual([])
  })
  await fc.assert(property, { seed: 1, numRuns: 100 })
})
