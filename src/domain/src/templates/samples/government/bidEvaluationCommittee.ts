// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['م. عبد الرحمن بن سعيد القرني', 'Eng. Abdulrahman Al-Qarni']
const SECRETARY: TextPair = ['مازن بن خليل الأحمدي', 'Mazen Al-Ahmadi']
const WINNING_BIDDER: TextPair = ['شركة نسيج الشبكات', 'Naseej Al-Shabakat Co.']
const SECOND_BIDDER: TextPair = ['شركة أفق الربط', 'Ufuq Al-Rabt Co.']
const EXCLUDED_BIDDER: TextPair = ['مؤسسة مسار الألياف', 'Masar Al-Alyaf Est.']

export const bidEvaluationCommittee: Sample = {
  letterhead: [
    ['هيئة تطوير وادي السدر', 'Wadi Al-Sidr Development Authority'],
    ['إدارة العقود والمشتريات', 'Contracts and Procurement'],
  ],
  identity: {
    bodyName: ['لجنة فحص العروض', 'Bid Evaluation Committee'],
    sessionNumber: '22',
    gregorianDate: '2026-11-11',
    startTime: '09:00',
    endTime: '11:20',
    venue: ['قاعة المشتريات', 'Procurement Room 1'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
  },
  attendees: [
    { name: CHAIR, role: ['رئيس اللجنة', 'Chair'] },
    {
      name: ['العنود بنت فيصل الراجح', 'Alanoud Al-Rajeh'],
      role: ['العضو المالي', 'Finance member'],
      isFeminine: true,
    },
    {
      name: ['حمد بن سليمان النفيعي', 'Hamad Al-Nufaie'],
      role: ['العضو القانوني', 'Legal member'],
    },
    { name: SECRETARY, role: ['أمين السر', 'Secretary'] },
  ],
  topics: [
    {
      title: ['فحص عروض تحديث الشبكة', 'Bids for the network upgrade'],
      discussion: [
        'فحصت اللجنة العروض الثلاثة واطلعت على تقرير الفريق الفني، فاجتاز عرضان درجة القبول البالغة 70 من 100. ثم راجعت جداول الكميات في العرضين وصححت خطأً في الجمع في أحدهما، وبقي العرض المالي للمتنافس المستبعد مغلقًا.',
        "The committee examined the three bids and the technical team's report. Two reached the pass mark of 70 out of 100. It then checked their bills of quantities and corrected an addition error in one. The excluded bidder's financial offer remained sealed.",
      ],
      decision: {
        text: [
          'ترسية المنافسة على شركة نسيج الشبكات بمبلغ 1,840,000 ريال شاملًا ضريبة القيمة المضافة.',
          'To award the contract to Naseej Al-Shabakat Co. for SAR 1,840,000, including VAT.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: ['رفع المحضر إلى صاحب الصلاحية', 'Submit the minutes to the approving authority'],
          owner: CHAIR,
          due: '2026-11-15',
        },
        {
          text: [
            'إبلاغ المتنافسين بالنتيجة بعد اعتمادها',
            'Notify the bidders once the result is approved',
          ],
          owner: SECRETARY,
          due: '2026-11-22',
        },
      ],
    },
  ],
  sections: {
    tender: {
      values: {
        tenderName: ['تحديث شبكة المقر الرئيس', 'Head office network upgrade'],
        tenderNumber: 'IT-2026-041',
        formingInstrument: ['قرار رئيس الهيئة رقم (87)', "President's Decision 87"],
        openingDate: '2026-10-25',
        estimate: '2000000 SAR',
      },
    },
    interests: { isConfirmedEmpty: true },
    'bid-compliance': {
      rows: [
        { bidder: WINNING_BIDDER, documents: 'met', bidBond: 'met' },
        { bidder: SECOND_BIDDER, documents: 'met', bidBond: 'met' },
        { bidder: EXCLUDED_BIDDER, documents: 'partly_met', bidBond: 'met' },
      ],
    },
    'technical-evaluation': {
      rows: [
        {
          bidder: WINNING_BIDDER,
          score: '88.5',
          result: 'accepted',
          reason: ['مطابق للمواصفات', 'Meets the specification'],
        },
        {
          bidder: SECOND_BIDDER,
          score: '81',
          result: 'accepted',
          reason: ['مطابق للمواصفات', 'Meets the specification'],
        },
        {
          bidder: EXCLUDED_BIDDER,
          score: '58',
          result: 'excluded',
          reason: [
            'الأجهزة لا تدعم معيار Wi-Fi 6E المطلوب',
            'Equipment lacks the required Wi-Fi 6E support',
          ],
        },
      ],
    },
    'financial-evaluation': {
      rows: [
        {
          bidder: WINNING_BIDDER,
          bidPrice: '1851500 SAR',
          correctedPrice: '1840000 SAR',
          rank: '1',
        },
        {
          bidder: SECOND_BIDDER,
          bidPrice: '1966500 SAR',
          correctedPrice: '1966500 SAR',
          rank: '2',
        },
      ],
    },
    negotiation: {
      items: [
        [
          'استوضحت اللجنة من شركة نسيج الشبكات عن فرق في الجمع قدره 11,500 ريال، فأقرّت التصحيح كتابةً. ولم تدعُ حاجة إلى التفاوض لوقوع السعر ضمن التكلفة التقديرية.',
          'Naseej Al-Shabakat Co. was asked about an addition error of SAR 11,500 and accepted the correction in writing. No negotiation was needed, as the price is within the estimate.',
        ],
      ],
    },
    award: {
      values: {
        bidder: WINNING_BIDDER,
        amount: '1840000 SAR',
        vat: 'included',
        duration: ['ستة أشهر', 'Six months'],
        reason: [
          'الأعلى فنيًا والأقل سعرًا بين العروض المقبولة',
          'Highest technical score and lowest price among the accepted bids',
        ],
      },
    },
    reservations: { isConfirmedEmpty: true },
  },
}
