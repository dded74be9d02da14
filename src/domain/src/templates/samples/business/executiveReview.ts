// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHIEF_EXECUTIVE: TextPair = ['طلال الرميح', 'Talal Al-Rumaih']
const FINANCE_DIRECTOR: TextPair = ['كريم منصور', 'Karim Mansour']
const OPERATIONS_DIRECTOR: TextPair = ['عائشة الدوسري', 'Aisha Al-Dosari']
const SALES_DIRECTOR: TextPair = ['مروان الحلبي', 'Marwan Al-Halabi']
const QUARTER: TextPair = ['الربع الثالث', 'Q3']

export const executiveReview: Sample = {
  letterhead: [
    ['شركة سنابل الواحة للأغذية', 'Sanabel Al-Waha Foods Company'],
    ['مكتب الرئيس التنفيذي', 'Office of the Chief Executive'],
  ],
  identity: {
    bodyName: ['الإدارة التنفيذية', 'Executive Team'],
    sessionNumber: '3',
    gregorianDate: '2026-10-22',
    startTime: '09:00',
    endTime: '11:00',
    venue: ['المقر الرئيس للشركة', 'Head office'],
    chairName: CHIEF_EXECUTIVE,
  },
  attendees: [
    { name: CHIEF_EXECUTIVE, role: ['الرئيس التنفيذي', 'Chief executive'] },
    { name: FINANCE_DIRECTOR, role: ['المدير المالي', 'Finance director'] },
    {
      name: OPERATIONS_DIRECTOR,
      role: ['مديرة العمليات', 'Operations director'],
      isFeminine: true,
    },
    { name: SALES_DIRECTOR, role: ['مدير المبيعات', 'Sales director'], status: 'remote' },
  ],
  topics: [
    {
      title: ['تراجع هامش الربح', 'Lower profit margin'],
      discussion: [
        'أوضح المدير المالي أن الشراء بالأسعار الفورية استنفد أثر نمو المبيعات. واستُبعد رفع أسعار البيع هذا العام حفاظًا على الحصة السوقية.',
        'The finance director explained that buying at spot prices absorbed the growth in sales. A price rise this year was ruled out to protect market share.',
      ],
      decision: {
        text: [
          'تثبيت أسعار 60% من احتياج القمح بعقود مدتها ستة أشهر.',
          'Fix the price of 60% of wheat needs through six-month contracts.',
        ],
        outcome: 'approved',
      },
      actions: [
        {
          text: ['إبرام عقود التوريد بالسعر الثابت', 'Conclude the fixed-price supply contracts'],
          owner: FINANCE_DIRECTOR,
          due: '2026-11-15',
          priority: 'high',
        },
      ],
    },
    {
      title: ['تأخر التسليم', 'Late deliveries'],
      discussion: [
        'عزت مديرة العمليات أكثر حالات التأخر إلى نقص الشاحنات المبرَّدة في المنطقة الجنوبية.',
        'The operations director traced most late deliveries to a shortage of refrigerated trucks in the southern region.',
      ],
      decision: {
        text: [
          'اعتماد 900,000 ريال لاستئجار ست شاحنات مبرَّدة مدة سنة.',
          'Allocate SAR 900,000 to lease six refrigerated trucks for a year.',
        ],
        outcome: 'approved',
      },
      actions: [
        {
          text: ['تشغيل الشاحنات الإضافية', 'Put the additional trucks into service'],
          owner: OPERATIONS_DIRECTOR,
          due: '2026-12-01',
        },
      ],
    },
  ],
  sections: {
    summary: {
      items: [
        [
          'تجاوزت إيرادات الربع الثالث الموازنة بمقدار 2.4 مليون ريال، وجاء صافي الربح دونها بمقدار 1.3 مليون ريال. وتقرر تثبيت أسعار معظم مشتريات القمح وتعزيز أسطول التوزيع.',
          'Third-quarter revenue was SAR 2.4 million above budget, and net profit SAR 1.3 million below it. The team decided to fix the price of most wheat purchases and to add delivery trucks.',
        ],
      ],
    },
    'financial-results': {
      rows: [
        {
          item: ['الإيرادات', 'Revenue'],
          period: QUARTER,
          budget: '84000000 SAR',
          actual: '86400000 SAR',
          reason: ['نمو مبيعات التجزئة', 'Retail growth'],
        },
        {
          item: ['التكاليف والمصروفات', 'Costs and expenses'],
          period: QUARTER,
          budget: '74000000 SAR',
          actual: '77700000 SAR',
          reason: ['ارتفاع سعر القمح', 'Higher wheat prices'],
        },
        {
          item: ['صافي الربح', 'Net profit'],
          period: QUARTER,
          budget: '10000000 SAR',
          actual: '8700000 SAR',
          reason: ['تراجع الهامش', 'Lower margin'],
        },
      ],
    },
    scorecard: {
      rows: [
        {
          indicator: ['رضا العملاء (NPS)', 'Net promoter score'],
          target: '45',
          actual: '48',
          rating: 'on_track',
          owner: SALES_DIRECTOR,
        },
        {
          indicator: ['التسليم في الموعد', 'On-time delivery'],
          target: '95%',
          actual: '88%',
          rating: 'off_track',
          owner: OPERATIONS_DIRECTOR,
        },
        {
          indicator: ['متوسط مدة التحصيل', 'Days to collect'],
          target: ['45 يومًا', '45 days'],
          actual: ['49 يومًا', '49 days'],
          rating: 'at_risk',
          owner: FINANCE_DIRECTOR,
        },
      ],
    },
    forecast: {
      items: [
        [
          'يُتوقع أن تبلغ إيرادات العام 342 مليون ريال وصافي ربحه 37 مليون ريال، بافتراض بقاء سعر القمح عند مستواه الحالي.',
          'Full-year revenue is forecast at SAR 342 million and net profit at SAR 37 million, assuming that wheat stays at its current price.',
        ],
      ],
    },
    'enterprise-risks': {
      items: [
        [
          'خطر: اقتراب خطَّي الإنتاج من طاقتهما القصوى قبل موسم رمضان.',
          'Risk: both production lines are near capacity ahead of Ramadan.',
        ],
        [
          'فرصة: طلب سلسلة تجزئة تصنيع منتجات بعلامتها الخاصة.',
          'Opportunity: a retail chain has asked for own-label products.',
        ],
      ],
    },
    'funding-requests': {
      rows: [
        {
          businessUnit: ['العمليات', 'Operations'],
          subject: ['استئجار ست شاحنات مبرَّدة', 'Lease of six refrigerated trucks'],
          amount: '900000 SAR',
          decision: 2,
        },
      ],
    },
  },
  signatories: [
    { name: CHIEF_EXECUTIVE, role: ['الرئيس التنفيذي', 'Chief executive'] },
    { name: FINANCE_DIRECTOR, role: ['المدير المالي', 'Finance director'] },
  ],
}
