import { describe, expect, it } from 'vitest'
import { runExtractive, runOnCandidates } from '../../test/analysis/meetingInput.ts'

const segmentIndexes = [0]

describe('the evidence check', () => {
  it.each([
    ['an unrelated source', 'شراء أجهزة جديدة للمعمل', [0]],
    ['a source that denies it', 'إعداد تقرير عن نتائج الربع الأول', [0]],
    ['a source out of range', 'إعداد تقرير عن نتائج الربع الأول', [7, -1, 0.5]],
  ])('creates no task from an action with %s', async (_, text, segmentIndexes) => {
    const { minutes, tasks } = await runOnCandidates(
      ['استعرضنا نتائج الربع الأول ولا توجد تكليفات اليوم'],
      { actions: [{ text, segmentIndexes }] }
    )
    expect([minutes.actions, tasks]).toEqual([[], []])
  })

  it('removes an owner, date and vote that were not spoken', async () => {
    const { minutes } = await runOnCandidates(
      ['We approve the lease, and the deed must be signed by Thursday.'],
      {
        actions: [
          { text: 'Sign the deed', owner: 'Priya', spokenDue: 'by Friday', segmentIndexes },
        ],
        decisions: [
          {
            text: 'Approve the lease',
            vote: { result: 'unanimous', forCount: 5 },
            legalBasis: 'Article 12',
            segmentIndexes,
          },
        ],
      }
    )
    const [action, decision] = [minutes.actions[0], minutes.decisions[0]]
    expect([action.text, decision.text]).toEqual(['Sign the deed', 'Approve the lease'])
    expect([action.owner, action.due, decision.vote, decision.legalBasis].filter(Boolean)).toEqual(
      []
    )
  })

  it.each([
    ['اعتماد ميزانية قدرها 250,000 ريال', undefined],
    ['اعتماد ميزانية قدرها 350,000 ريال', true],
    ['اعتماد الميزانية التي قدمها خالد', true],
    ['اعتماد الميزانية ابتداء من يوم الأحد', true],
  ])('sets needsReview of "%s" to %s', async (text, expected) => {
    const { minutes } = await runOnCandidates(['نعتمد الميزانية ميتين وخمسين ألف ريال'], {
      decisions: [{ text, segmentIndexes }],
    })
    expect(minutes.decisions[0].needsReview).toBe(expected)
  })

  it('lists as present only the people who were said to attend', async () => {
    const people = ['سالم', 'هند', 'ماجد', 'نورة', 'فهد'].map((name) => ({
      name,
      status: 'present',
      office: 'chair',
      segmentIndexes,
    }))
    const { minutes } = await runOnCandidates(['حضر سالم وهند، واعتذر ماجد. سنتصل بنورة غدًا'], {
      people,
    })
    expect(minutes.attendees.map(({ name, status }) => `${name} ${status}`)).toEqual([
      'سالم present',
      'هند present',
      'ماجد excused',
    ])
    expect(minutes.identity.chairName).toBeUndefined()
  })

  it('keeps spoken cells, and fills no column or section that belongs to the user', async () => {
    const sectionValues = [
      {
        sectionId: 'financial-evaluation',
        values: { bidder: 'Acme', bidPrice: '90000 USD', rank: '3' },
        segmentIndexes,
      },
      { sectionId: 'tender', values: { tenderNumber: '44' }, segmentIndexes },
    ]
    const { minutes } = await runOnCandidates(
      ['In tender 44 Acme bid ninety thousand.'],
      { sectionValues },
      { templateId: 'bid-evaluation-committee' }
    )
    expect(Object.keys(minutes.sections)).toEqual(['financial-evaluation'])
    expect(minutes.sections['financial-evaluation'].rows[0].cells).toEqual({
      bidder: 'Acme',
      bidPrice: '90000',
    })
  })
})

describe('speech that analysis ignores', () => {
  const secret = 'We decided to dismiss the finance director.'
  it.each([
    [[{ text: secret, isUnclear: true }]],
    [[`Off the record: ${secret}`]],
    [['الكلام هذا خارج المحضر.', secret]],
    [[secret, "Don't minute that."]],
    [['This is off the record.', 'It has been a hard year.', secret, 'Back on the record.']],
  ])('leaves no trace of %j', async (lines) => {
    const result = await runExtractive([...lines, 'We decided to renew the lease.'])
    expect(result.summary.decisions).toEqual(['We decided to renew the lease.'])
    expect(JSON.stringify(result)).not.toContain('dismiss')
  })

  it('fails with no_speech when no segment is clear', async () => {
    await expect(runExtractive([{ text: 'la la', isUnclear: true }])).rejects.toMatchObject({
      code: 'no_speech',
    })
  })
})

it.each([
  [17, 3, 'meeting', 'mixed', 'ar'],
  [18, 2, 'meeting', 'ar', 'ar'],
  [0, 5, 'ar', 'en', 'ar'],
])(
  'detects the language of %i Arabic and %i English words',
  async (arabicCount, englishCount, outputLanguage, ...expected) => {
    const result = await runExtractive(
      ['كلمة '.repeat(arabicCount) + 'word '.repeat(englishCount)],
      { outputLanguage }
    )
    expect([result.detectedLanguage, result.minutes.language]).toEqual(expected)
  }
)

it("resolves a relative date in the recording's time zone", async () => {
  const { tasks } = await runExtractive(['Tom will send the contract tomorrow.'], {
    recordedAt: '2026-11-02T22:30:00Z',
  })
  expect(tasks[0].due).toBe('2026-11-04')
})

it('merges a repeated task, and keeps like tasks of two owners apart', async () => {
  const { tasks } = await runExtractive([
    'Tom will review the contract draft by Friday.',
    'Sarah will review the contract draft.',
    'Tom will review the contract draft.',
  ])
  expect(tasks.map(({ owner, due }) => [owner, due])).toEqual([
    ['Sarah', null],
    ['Tom', '2026-11-06'],
  ])
})

it('keeps a first name that fits two attendees as it was spoken', async () => {
  const { tasks } = await runExtractive([
    'حضر محمد العتيبي ومحمد الحربي',
    'يكلف محمد بإعداد التقرير',
  ])
  expect(tasks[0].owner).toBe('محمد')
})

it('keeps the ids of an item and its task when an earlier line is edited', async () => {
  const line = 'Tom will send the contract.'
  const [original, edited] = await Promise.all([
    runExtractive(['Hello.', line]),
    runExtractive(['Sarah will book the hall.', line]),
  ])
  expect(edited.tasks[1]).toEqual(original.tasks[0])
})

it('makes a follow-up without a spoken time an all-day event', async () => {
  const { events } = await runExtractive(['Our next meeting is on the 26th of January.'])
  expect(events).toMatchObject([
    { kind: 'meeting', start: '2026-11-02T07:00:00.000Z', end: '2026-11-02T07:00:05.000Z' },
    {
      kind: 'follow_up',
      isAllDay: true,
      start: '2027-01-25T21:00:00.000Z',
      end: '2027-01-26T21:00:00.000Z',
    },
  ])
})
