// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const LEAD: TextPair = ['ريم السبيعي', 'Reem Al-Subaie']
const DEVELOPER: TextPair = ['عمر باوزير', 'Omar Bawazir']
const DESIGNER: TextPair = ['لينا حداد', 'Lina Haddad']
const TESTER: TextPair = ['ماجد العنزي', 'Majed Al-Anazi']

export const teamMeeting: Sample = {
  letterhead: [
    ['شركة مدار الواحة للتقنية', 'Madar Al-Waha Technology'],
    ['إدارة المنتجات الرقمية', 'Digital Products'],
  ],
  identity: {
    bodyName: ['فريق تطبيق العملاء', 'Customer App Team'],
    sessionNumber: '18',
    gregorianDate: '2026-11-08',
    startTime: '09:30',
    endTime: '10:15',
    venue: ['قاعة الابتكار', 'Meeting Room 2'],
    chairName: LEAD,
    secretaryName: TESTER,
  },
  attendees: [
    { name: LEAD, role: ['مديرة المنتج', 'Product manager'], isFeminine: true },
    { name: DEVELOPER, role: ['قائد التطوير', 'Lead developer'] },
    {
      name: DESIGNER,
      role: ['مصممة المنتج', 'Product designer'],
      status: 'remote',
      isFeminine: true,
    },
    { name: TESTER, role: ['مهندس الجودة', 'Quality engineer'] },
  ],
  topics: [
    {
      title: ['جاهزية الإصدار 3.2', 'Readiness of release 3.2'],
      discussion: [
        'اجتاز الإصدار 96% من حالات الاختبار، وبقي خللان في استرداد المبالغ. ورأى الفريق أن الإطلاق التدريجي يحدّ من أثر أي خلل لم يُكتشف.',
        'The release passed 96% of its test cases, and two refund defects remain. The team considered that a staged rollout would limit the effect of any undetected defect.',
      ],
      decision: {
        text: [
          'إطلاق الإصدار في 22 نوفمبر لعُشر المستخدمين، ثم تعميمه بعد أسبوع.',
          'Release to a tenth of users on 22 November, and to everyone a week later.',
        ],
      },
      actions: [
        {
          text: ['إصلاح خللَي استرداد المبالغ', 'Fix the two refund defects'],
          owner: DEVELOPER,
          due: '2026-11-12',
          priority: 'high',
        },
        {
          text: ['إعادة اختبار الدفع على iOS وAndroid', 'Retest payments on iOS and Android'],
          owner: TESTER,
          due: '2026-11-17',
          priority: 'high',
        },
      ],
    },
    {
      title: ['تبسيط خطوات التسجيل', 'Simplifying registration'],
      discussion: [
        'أظهرت البيانات أن 31% من المستخدمين الجدد يغادرون عند خطوة العنوان، مع أنه لا يلزم قبل أول طلب.',
        'The data show that 31% of new users leave at the address step, although no address is needed before the first order.',
      ],
      decision: {
        text: [
          'نقل خطوة العنوان من التسجيل إلى أول طلب.',
          'Move the address step from registration to the first order.',
        ],
      },
      actions: [
        {
          text: ['تسليم تصميم شاشات التسجيل المعدَّلة', 'Deliver the revised registration screens'],
          owner: DESIGNER,
          due: '2026-11-19',
        },
      ],
    },
  ],
  sections: {
    summary: {
      items: [
        [
          'اتفق الفريق على إطلاق الإصدار 3.2 تدريجيًا ابتداءً من 22 نوفمبر، وعلى اختصار خطوات التسجيل. ويتوقف الاختبار النهائي على عودة البيئة التجريبية لبوابة الدفع.',
          "The team agreed to roll out release 3.2 in stages from 22 November and to shorten registration. Final testing depends on the payment gateway's sandbox being restored.",
        ],
      ],
    },
    'member-updates': {
      rows: [
        {
          name: DEVELOPER,
          completedWork: ['ربط واجهة الدفع (API) الجديدة', 'Integrated the new payment API'],
          nextStep: ['معالجة استرداد المبالغ', 'Refund handling'],
        },
        {
          name: DESIGNER,
          completedWork: [
            'اختبار سهولة الاستخدام مع ثمانية عملاء',
            'Ran usability tests with eight customers',
          ],
          nextStep: ['تعديل شاشات التسجيل', 'Revise the registration screens'],
        },
        {
          name: TESTER,
          completedWork: [
            'تنفيذ 150 حالة اختبار، نجح منها 144',
            'Ran 150 test cases, of which 144 passed',
          ],
          nextStep: ['إعادة اختبار الدفع', 'Retest payments'],
        },
      ],
    },
    blockers: {
      rows: [
        {
          blocker: [
            'توقف البيئة التجريبية لبوابة الدفع منذ الخميس',
            "The payment gateway's sandbox has been down since Thursday",
          ],
          supportNeeded: [
            'تصعيد البلاغ إلى المزوّد عبر support@example.com',
            'Escalate to the provider at support@example.com',
          ],
        },
      ],
    },
    'deferred-topics': {
      items: [
        [
          'برنامج نقاط الولاء، إلى حين اعتماد ميزانية 2027.',
          'The loyalty programme, until the 2027 budget is approved.',
        ],
      ],
    },
    'next-meeting': {
      values: {
        date: '2026-11-15',
        time: '09:30',
        venue: ['قاعة الابتكار', 'Meeting Room 2'],
        subject: ['مراجعة خطة الإطلاق', 'Review of the rollout plan'],
      },
    },
  },
  signatories: [{ name: TESTER, role: ['مُعِدّ المحضر', 'Prepared by'] }],
}
