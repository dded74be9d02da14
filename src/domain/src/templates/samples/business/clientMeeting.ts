// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const ACCOUNT_MANAGER: TextPair = ['فارس المهنا', 'Faris Al-Muhanna']
const PRODUCT_MANAGER: TextPair = ['ريم السبيعي', 'Reem Al-Subaie']
const CLIENT_DIRECTOR: TextPair = ['د. ليلى الصايغ', 'Dr Layla Al-Sayegh']
const CLIENT_ENGINEER: TextPair = ['أحمد عبد الغني', 'Ahmed Abdelghani']
const VENDOR: TextPair = ['مدار الواحة', 'Madar Al-Waha']
const CLIENT: TextPair = ['عيادات سدرة الشفاء', 'Sidrat Al-Shifa Clinics']

export const clientMeeting: Sample = {
  letterhead: [
    ['شركة مدار الواحة للتقنية', 'Madar Al-Waha Technology'],
    ['حسابات العملاء: accounts@example.com', 'Client accounts: accounts@example.com'],
  ],
  identity: {
    bodyName: ['مشروع منصة المواعيد', 'Booking Platform Project'],
    sessionNumber: '2',
    gregorianDate: '2026-11-12',
    startTime: '11:00',
    endTime: '12:10',
    venue: ['مقر عيادات سدرة الشفاء', 'Sidrat Al-Shifa head office'],
    chairName: ACCOUNT_MANAGER,
  },
  attendees: [
    {
      name: CLIENT_DIRECTOR,
      role: ['مديرة التشغيل', 'Operations director'],
      entity: CLIENT,
      isFeminine: true,
    },
    { name: CLIENT_ENGINEER, role: ['مدير التقنية', 'IT manager'], entity: CLIENT },
    { name: ACCOUNT_MANAGER, role: ['مدير الحساب', 'Account manager'], entity: VENDOR },
    {
      name: PRODUCT_MANAGER,
      role: ['مديرة المنتج', 'Product manager'],
      entity: VENDOR,
      isFeminine: true,
    },
  ],
  topics: [
    {
      title: ['نطاق التشغيل التجريبي', 'Scope of the pilot'],
      discussion: [
        'أوضحت العيادات أن 22% من المرضى يتخلفون عن مواعيدهم، وفضَّلت قياس أثر المنصة في فرع واحد قبل تعميمها على فروعها الخمسة.',
        'The clinics explained that 22% of patients miss their appointments, and preferred to measure the effect in one branch before extending the platform to all five.',
      ],
      decision: {
        text: [
          'تشغيل المنصة تجريبيًا في فرع الروضة أربعة أسابيع ابتداءً من 3 يناير 2027.',
          'Pilot the platform at the Al-Rawdah branch for four weeks from 3 January 2027.',
        ],
      },
      actions: [
        {
          text: [
            'تسليم وثائق واجهة الربط (API) للنظام الطبي',
            "Provide the medical system's API documentation",
          ],
          owner: CLIENT_ENGINEER,
          entity: CLIENT,
          due: '2026-11-19',
        },
        {
          text: ['إرسال خطة التشغيل التجريبي', 'Send the pilot plan'],
          owner: PRODUCT_MANAGER,
          entity: VENDOR,
          due: '2026-11-22',
        },
      ],
    },
    {
      title: ['العرض المالي', 'Commercial proposal'],
      discussion: [
        'قبلت العيادات رسوم التهيئة، وطلبت سعرًا بديلًا للاشتراك في حال التعاقد ثلاث سنوات.',
        'The clinics accepted the setup fee and asked for an alternative subscription price for a three-year term.',
      ],
      decision: {
        text: [
          'اعتماد رسوم التهيئة، واستكمال بحث الاشتراك في الاجتماع القادم.',
          'Confirm the setup fee, and return to the subscription at the next meeting.',
        ],
      },
      actions: [
        {
          text: [
            'إرسال عرض معدَّل بخيار السنوات الثلاث',
            'Send a revised proposal with a three-year option',
          ],
          owner: ACCOUNT_MANAGER,
          entity: VENDOR,
          due: '2026-11-17',
        },
      ],
    },
  ],
  sections: {
    summary: {
      items: [
        [
          'اتفق الطرفان على تجربة منصة المواعيد في فرع واحد مطلع يناير، وعلى رسوم التهيئة وطريقة سدادها. ولا تزال قيمة الاشتراك السنوي قيد البحث.',
          'The parties agreed to pilot the booking platform in one branch in early January, and agreed the setup fee and its payment. The annual subscription is still under discussion.',
        ],
      ],
    },
    'client-needs': {
      rows: [
        {
          need: ['الحجز الذاتي بالعربية والإنجليزية', 'Self-service booking in Arabic and English'],
          acceptanceCriterion: [
            'إتمام الحجز في أقل من دقيقتين',
            'A booking takes under two minutes',
          ],
          dueDate: '2027-01-03',
        },
        {
          need: ['الحد من التخلف عن المواعيد', 'Fewer missed appointments'],
          acceptanceCriterion: ['انخفاض النسبة إلى 12% أو أقل', 'The rate falls to 12% or less'],
          dueDate: '2027-01-31',
        },
      ],
    },
    'client-questions': {
      rows: [
        {
          question: ['أين تُحفظ بيانات المرضى؟', 'Where is patient data stored?'],
          response: [
            'في مركز بيانات محلي، وهي مشفَّرة في النقل والتخزين.',
            'In a local data centre, encrypted in transit and at rest.',
          ],
        },
        {
          question: ['هل يشمل الاشتراك رسائل SMS؟', 'Does the subscription include SMS?'],
          response: ['يشمل 10,000 رسالة شهريًا.', 'It includes 10,000 messages a month.'],
        },
      ],
    },
    'commercial-terms': {
      rows: [
        {
          item: ['التهيئة والربط', 'Setup and integration'],
          terms: ['60,000 ريال قبل الضريبة', 'SAR 60,000 before VAT'],
          stage: 'agreed',
        },
        {
          item: ['السداد', 'Payment'],
          terms: ['40% عند التوقيع، والباقي عند القبول', '40% on signing, the rest on acceptance'],
          stage: 'agreed',
        },
        {
          item: ['الاشتراك السنوي', 'Annual subscription'],
          terms: ['144,000 ريال للفروع الخمسة', 'SAR 144,000 for the five branches'],
          stage: 'proposed',
        },
      ],
    },
    'next-meeting': {
      values: {
        date: '2026-11-26',
        time: '11:00',
        venue: ['عبر الاتصال المرئي', 'Video conference'],
        subject: ['العرض المعدَّل', 'The revised proposal'],
      },
    },
    'internal-notes': {
      items: [
        [
          'يلزم أخذ موافقة الإدارة المالية قبل عرض خصم يتجاوز 8%.',
          'Finance must approve any discount above 8% before it is offered.',
        ],
      ],
    },
  },
  signatories: [
    { name: ACCOUNT_MANAGER, role: ['مدير الحساب', 'Account manager'] },
    { name: CLIENT_DIRECTOR, role: ['ممثلة العميل', 'Client representative'] },
  ],
}
