// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const COMPANY: TextPair = ['شركة سنابل الواحة للأغذية', 'Sanabel Al-Waha Foods Company']
const CHAIR: TextPair = ['عبد اللطيف بن حمد المعجل', 'Abdullatif Al-Mojel']
const VICE_CHAIR: TextPair = ['د. سلمى بنت عادل الخريجي', 'Dr Salma Al-Khuraiji']
const INTERESTED_DIRECTOR: TextPair = ['فواز بن ناصر البسام', 'Fawaz Al-Bassam']
const DISSENTING_DIRECTOR: TextPair = ['م. جمال بن سعيد باناجة', 'Eng. Jamal Banaja']
const CHIEF_EXECUTIVE: TextPair = ['طلال بن فهد الرميح', 'Talal Al-Rumaih']
const SECRETARY: TextPair = ['لمى بنت سعود الحقيل', 'Lama Al-Hogail']

export const boardOfDirectors: Sample = {
  letterhead: [
    COMPANY,
    ['شركة مساهمة مقفلة', 'A closed joint-stock company'],
    ['أمانة سر مجلس الإدارة', 'Office of the Board Secretary'],
  ],
  arabicConventions: { hasBasmala: true },
  identity: {
    bodyName: ['مجلس الإدارة', 'Board of Directors'],
    sessionNumber: '4',
    gregorianDate: '2026-11-04',
    startTime: '13:00',
    endTime: '15:30',
    venue: ['المقر الرئيس للشركة', 'the head office boardroom'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
    memberCount: '5',
  },
  attendees: [
    { name: CHAIR, role: ['رئيس مجلس الإدارة', 'Chair of the board'] },
    { name: VICE_CHAIR, role: ['نائبة الرئيس', 'Vice chair'], isFeminine: true },
    { name: INTERESTED_DIRECTOR },
    { name: DISSENTING_DIRECTOR, status: 'remote' },
    {
      name: ['هالة بنت إبراهيم النعيم', 'Hala Al-Naim'],
      status: 'excused',
      isFeminine: true,
      proxyName: VICE_CHAIR,
    },
    { name: CHIEF_EXECUTIVE, role: ['الرئيس التنفيذي', 'Chief executive'], status: 'guest' },
    { name: SECRETARY, role: ['أمينة السر', 'Secretary'], isNonMember: true, isFeminine: true },
  ],
  topics: [
    {
      title: ['القوائم المالية للربع الثالث', 'Third-quarter financial statements'],
      discussion: [
        'اطلع المجلس على القوائم المالية الأولية وتوصية لجنة المراجعة بشأنها، واستوضح من الإدارة أسباب ارتفاع مخصص الخسائر الائتمانية.',
        "The board received the interim statements and the Audit Committee's recommendation, and questioned management on the higher allowance for credit losses.",
      ],
      decision: {
        text: [
          'اعتماد القوائم المالية الأولية عن الفترة المنتهية في 30 سبتمبر 2026.',
          'To approve the interim financial statements for the period ended 30 September 2026.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
    },
    {
      title: ['إنشاء خط إنتاج ثالث', 'A third production line'],
      discussion: [
        'عرض الرئيس التنفيذي دراسة الجدوى التي قدَّرت معدل العائد الداخلي (IRR) بنحو 17%، وناقش الأعضاء أثر التمويل في السيولة.',
        'The chief executive presented the feasibility study, which puts the internal rate of return (IRR) at about 17%. Directors discussed the effect of the financing on liquidity.',
      ],
      decision: {
        text: [
          'الموافقة على إنشاء الخط بتكلفة لا تتجاوز 24 مليون ريال، وتفويض الرئيس التنفيذي بتوقيع عقوده.',
          'To approve the line at a cost of up to SAR 24 million and authorise the chief executive to sign its contracts.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 4, againstCount: 1 },
      },
      actions: [
        {
          text: ['موافاة المجلس بعروض التمويل', 'Circulate the financing offers to the board'],
          owner: CHIEF_EXECUTIVE,
          due: '2026-12-06',
          priority: 'high',
        },
      ],
    },
    {
      title: ['تجديد عقد النقل المبرَّد', 'Renewal of the refrigerated transport contract'],
      discussion: [
        'بعد مغادرة العضو ذي المصلحة، قارن المجلس عرض شركة درب البرودة بعرضين مستقلين، وتبيَّن له خلوّه من أي شروط تفضيلية.',
        "After the interested director withdrew, the board compared Darb Al-Buroudah Company's offer with two independent offers and found no preferential terms.",
      ],
      decision: {
        text: [
          'التوصية للجمعية العامة بالترخيص بتجديد العقد سنة واحدة بقيمة 3.6 ملايين ريال.',
          'To recommend that the general assembly authorise a one-year renewal for SAR 3.6 million.',
        ],
        outcome: 'referred',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: [
            'إعداد تبليغ المجلس للجمعية العامة بشأن العقد',
            "Draft the board's notice of the contract to the general assembly",
          ],
          owner: SECRETARY,
          due: '2026-11-19',
        },
      ],
    },
  ],
  sections: {
    company: {
      values: { companyName: COMPANY, commercialRegister: '0000123456', noticeDate: '2026-10-21' },
    },
    interests: {
      rows: [
        {
          name: INTERESTED_DIRECTOR,
          item: ['الثالث', '3'],
          interest: ['شريك في شركة درب البرودة', 'Partner in Darb Al-Buroudah Company'],
          recusal: ['لم يشارك في المداولة ولا التصويت', 'Took no part in the discussion or vote'],
        },
      ],
    },
    'previous-minutes': {
      items: [
        [
          'صادق المجلس على محضر اجتماعه الثالث دون تعديل.',
          'The minutes of the third meeting were confirmed without amendment.',
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['تحديث مصفوفة الصلاحيات', 'Update the delegation of authority matrix'],
          owner: CHIEF_EXECUTIVE,
          status: 'in_progress',
          update: ['تُعرض في الاجتماع القادم', 'To come to the next meeting'],
        },
      ],
    },
    'circular-resolutions': {
      rows: [
        {
          referenceNumber: 'C-2026-02',
          date: '2026-09-14',
          subject: ['تجديد التسهيلات المصرفية القائمة', 'Renewal of the existing bank facilities'],
        },
      ],
    },
    'management-report': {
      items: [
        [
          'أفاد الرئيس التنفيذي بأن إيرادات الربع الثالث بلغت 86.4 مليون ريال متجاوزةً الموازنة، وأن صافي الربح بلغ 8.7 ملايين ريال، وهو دون الموازنة بسبب ارتفاع أسعار المواد الخام. ويعمل خطا الإنتاج بنسبة 94% من طاقتهما.',
          'The chief executive reported third-quarter revenue of SAR 86.4 million, above budget, and net profit of SAR 8.7 million, below budget because of raw material prices. The two production lines are running at 94% of capacity.',
        ],
      ],
    },
    'committee-reports': {
      rows: [
        {
          committee: ['لجنة المراجعة', 'Audit Committee'],
          recommendation: ['اعتماد القوائم المالية الأولية', 'Approve the interim statements'],
          decision: 1,
        },
        {
          committee: ['لجنة الاستثمار', 'Investment Committee'],
          recommendation: ['المضي في إنشاء الخط الثالث', 'Proceed with the third line'],
          decision: 2,
        },
      ],
    },
    delegations: {
      rows: [
        {
          delegate: ['الرئيس التنفيذي', 'Chief executive'],
          power: [
            'توقيع عقود توريد الخط الثالث وتركيبه',
            'Sign the supply and installation contracts for the third line',
          ],
          limit: '24000000 SAR',
          duration: ['سنة واحدة', 'One year'],
        },
      ],
    },
    'assembly-referrals': {
      items: [
        [
          'الترخيص بتجديد عقد شركة درب البرودة، لوجود مصلحة فيه لأحد أعضاء المجلس.',
          'Authorisation of the Darb Al-Buroudah renewal, in which a director has an interest.',
        ],
      ],
    },
    reservations: {
      rows: [
        {
          name: DISSENTING_DIRECTOR,
          item: ['الثاني', '2'],
          reason: [
            'يرى إرجاء القرار إلى حين ورود عروض التمويل.',
            'The decision should await the financing offers.',
          ],
        },
      ],
    },
    'next-meeting': {
      values: {
        date: '2027-01-27',
        time: '13:00',
        venue: ['المقر الرئيس للشركة', 'Head office'],
        subject: [
          'تمويل الخط الثالث ومصفوفة الصلاحيات',
          'Financing of the third line, and the authority matrix',
        ],
      },
    },
    attachments: {
      rows: [
        {
          document: ['القوائم المالية الأولية', 'Interim financial statements'],
          item: ['الأول', '1'],
        },
        { document: ['دراسة الجدوى', 'Feasibility study'], item: ['الثاني', '2'] },
      ],
    },
  },
  signatories: [
    { name: CHAIR, role: ['رئيس مجلس الإدارة', 'Chair of the board'] },
    { name: VICE_CHAIR, role: ['نائبة الرئيس', 'Vice chair'] },
    { name: INTERESTED_DIRECTOR, role: ['عضو', 'Member'] },
    { name: DISSENTING_DIRECTOR, role: ['عضو', 'Member'] },
    { name: SECRETARY, role: ['أمينة السر', 'Secretary'] },
  ],
}
