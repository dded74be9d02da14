import { describe, expect, it } from 'vitest'
import {
  extractMinutes,
  listDecisions,
  listTexts,
} from '../../../../test/analysis/extractMinutes.ts'

describe('decisions', () => {
  it.each([
    [['طيب، واضح، قررت اللجنة استبعاد العرض الثالث.'], 'قررت اللجنة استبعاد العرض الثالث.'],
    [['Okay, so, um, we decided to, uh, renew the the lease.'], 'We decided to renew the lease.'],
    [['شو رأيكم نمدد الدوام ساعة', 'ما حدا عنده مانع توكلنا على الله'], 'نمدد الدوام ساعة.'],
    [['I propose we close the Leeds office.', 'Seconded.', 'Carried.'], 'Close the Leeds office.'],
    [['أقترح شراء مولد احتياطي', 'خمسة من سبعة مر الاقتراح'], 'شراء مولد احتياطي.'],
    [['قررت اللجنة', 'تأجيل الزيارة الميدانية'], 'قررت اللجنة تأجيل الزيارة الميدانية.'],
  ])('quotes %j', async (lines, expected) => {
    expect(listTexts((await extractMinutes(lines)).decisions)).toEqual([expected])
  })

  it.each([
    'هو احنا اتفقنا على تغيير المورد',
    'إحنا ما قررنا تمديد عقد الحراسات',
    'لو وصل التمويل يمكن نعتمد الخطة الجديدة',
    'في الاجتماع الماضي قررنا إغلاق الفرع القديم',
    'أقترح إلغاء الرحلة المدرسية',
    'Did we agree to move the launch date?',
    'We have not decided to sell the warehouse.',
    'Back in March the board resolved to cap borrowing.',
    'If the survey is clean, Tom will sign the lease.',
    'Tom sent the report on Friday.',
    'Sarah will be on holiday next week.',
  ])('records nothing for "%s"', async (line) => {
    expect(await extractMinutes([line])).toMatchObject({ decisions: [], actions: [] })
  })

  it('does not adopt a proposal that was turned down before the assent', async () => {
    const { decisions } = await extractMinutes([
      'أقترح إيقاف القبول في الجيولوجيا كليًا.',
      'لا يسعنا الأخذ بذلك.',
      'فليكن العدد ثلاثمئة طالب للكلية.',
      'رأي سديد، والجميع يؤيده.',
      'ننتقل إلى سلامة المختبرات.',
    ])
    expect(listTexts(decisions)).toEqual(['فليكن العدد ثلاثمئة طالب للكلية.'])
  })

  it.each([
    ['منو يؤيد كلكم عيل قررنا بيع الحافلة القديمة', 'قررنا بيع الحافلة القديمة.'],
    [
      'are there other views good we have agreed to sell the van',
      'We have agreed to sell the van.',
    ],
    ['لا قررنا تمديد عقد النظافة', 'قررنا تمديد عقد النظافة.'],
    ['ما في خلاص اعتمدنا جدول المناوبات', 'اعتمدنا جدول المناوبات.'],
  ])(
    'ends the scope of a question or negation in the unpunctuated "%s"',
    async (line, expected) => {
      expect(listTexts((await extractMinutes([line])).decisions)).toEqual([expected])
    }
  )

  it.each([
    ['الموردون جاهزون للتوريد من بداية الفصل', ['نستبدل السبورات بشاشات.']],
    ['الميزانية ما تتحمل مصاريف الشاشات الغالية هالفصل', []],
  ])(
    'links an adoption to a proposal across the remark "%s" unless it objects',
    async (remark, expected) => {
      const { decisions } = await extractMinutes([
        'أقترح نستبدل السبورات بشاشات',
        remark,
        'على بركة الله',
      ])
      expect(listTexts(decisions)).toEqual(expected)
    }
  )

  it('quotes the motion when the ruling only refers to it', async () => {
    const { decisions } = await extractMinutes([
      'أقترح رفع سقف العهدة النقدية.',
      'كلام في محله، ويقر المجلس هذا الرأي.',
    ])
    expect(listTexts(decisions)).toEqual(['رفع سقف العهدة النقدية.'])
  })

  it('keeps a second decision that is added to the first', async () => {
    const decisions = await listDecisions([
      'وافق المجلس على تجديد عقد الحراسة.',
      'كما يمنع دخول المندوبين اعتبارا من الأحد.',
    ])
    expect(decisions).toHaveLength(2)
  })

  it('accepts a name as the object of a ruling', async () => {
    const { decisions } = await extractMinutes(['وقع اختيار اللجنة على الدكتورة هند.'])
    expect(decisions).toHaveLength(1)
  })

  it('quotes a ruling without the call for consent that follows it', async () => {
    const decisions = await listDecisions([
      'البند الأول المواقف.',
      'المراجعون يدورون ربع ساعة على موقف.',
      'المواقف الأمامية يشغلها الموظفون.',
      'تخصص المواقف الأمامية للمراجعين فقط، موافقين؟',
      'نعم.',
    ])
    expect(decisions).toEqual(['تخصص المواقف الأمامية للمراجعين فقط.'])
  })

  it('keeps a distributive repetition in a quote', async () => {
    const { decisions } = await extractMinutes(['قررت اللجنة فحص العدادات في في الحي بيت بيت'])
    expect(listTexts(decisions)).toEqual(['قررت اللجنة فحص العدادات في الحي بيت بيت.'])
  })

  it('takes no plain remark for a decision because a task follows it', async () => {
    const minutes = await extractMinutes([
      'مكيفات المستودع قديمة جدا',
      'يكلف فهد بجمع عروض الأسعار',
    ])
    expect(minutes).toMatchObject({ decisions: [], actions: [{ owner: 'فهد' }] })
  })

  it('gives one decision for a proposal and the reply that repeats it', async () => {
    const { decisions } = await extractMinutes([
      'أقترح ننقل الأرشيف إلى الدور الأرضي',
      'على بركة الله ننقل الأرشيف',
      'البند الثاني عقد الصيانة',
    ])
    expect(listTexts(decisions)).toEqual(['ننقل الأرشيف إلى الدور الأرضي.'])
  })

  it('quotes both halves of a decision that the recogniser cut', async () => {
    const { decisions } = await extractMinutes([
      'the council resolves to object',
      'on grounds of parking',
      'next item the harbour',
    ])
    expect(listTexts(decisions)).toEqual(['The council resolves to object on grounds of parking.'])
  })

  it('says that a defeated motion was defeated', async () => {
    const { decisions } = await extractMinutes([
      'I move we double the membership fee.',
      'The motion fails.',
    ])
    expect(decisions).toMatchObject([
      { text: 'Double the membership fee. The motion fails.', outcome: 'rejected' },
    ])
  })

  it('drops only the decision that a later one reverses', async () => {
    const { decisions } = await extractMinutes([
      'نعتمد اختبار البرمجة إلكتروني في المعامل',
      'وافق المجلس على تمديد البعثة ستة أشهر',
      'نرجع عن كلامنا الأول اختبار البرمجة يكون ورقي في القاعات',
    ])
    expect(listTexts(decisions)).toEqual([
      'وافق المجلس على تمديد البعثة ستة أشهر.',
      'اختبار البرمجة يكون ورقي في القاعات.',
    ])
  })

  it('records a spoken tally, and no unanimity from silence', async () => {
    const { decisions } = await extractMinutes([
      "That's four for, one against, no abstentions.",
      'The board approves the Doncaster lease.',
      'Any objections?',
      'The board approves the insurance renewal.',
    ])
    expect(decisions.map((decision) => decision.vote)).toEqual([
      { forCount: 4, againstCount: 1, abstainCount: 0 },
      undefined,
    ])
  })
})
