// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const PRINCIPAL: TextPair = ['منيرة بنت حمد السهلي', 'Munira Al-Sahli']
const SECRETARY: TextPair = ['أسماء بنت جابر الكناني', 'Asma Al-Kinani']
const REPRESENTATIVE: TextPair = ['هيفاء بنت راشد المري', 'Haifa Al-Marri']
const DEPUTY: TextPair = ['وفاء بنت صالح باحشوان', 'Wafa Bahashwan']

export const parentsCouncil: Sample = {
  letterhead: [
    ['إدارة التعليم بمحافظة وادي السدر', 'Wadi Al-Sidr Education Directorate'],
    ['مدرسة براعم الوادي الابتدائية للبنات', "Baraem Al-Wadi Girls' Primary School"],
  ],
  arabicConventions: { hasBasmala: true, decisionYearCalendar: 'hijri' },
  identity: {
    bodyName: ['مجلس أولياء الأمور', "Parents' Council"],
    sessionNumber: '1',
    gregorianDate: '2026-10-14',
    startTime: '16:30',
    endTime: '18:00',
    venue: ['مسرح المدرسة', 'the school hall'],
    chairName: PRINCIPAL,
    secretaryName: SECRETARY,
  },
  attendees: [
    { name: PRINCIPAL, role: ['مديرة المدرسة', 'Principal'], isFeminine: true },
    {
      name: REPRESENTATIVE,
      role: ['ممثلة أولياء الأمور', "Parents' representative"],
      isFeminine: true,
    },
    { name: DEPUTY, role: ['نائبة الممثلة', 'Deputy representative'], isFeminine: true },
    { name: SECRETARY, role: ['أمينة المجلس', 'Council secretary'], isFeminine: true },
  ],
  topics: [
    {
      title: ['تنظيم الواجبات المنزلية', 'Homework'],
      discussion: [
        'ذكرت الأسر أن واجبات عدة مواد تجتمع في يوم واحد، وأوضحت المدرسة أن كل معلمة تحدد واجباتها حاليًا على حدة.',
        'Families said that homework in several subjects falls on the same day. The school explained that each teacher now sets it separately.',
      ],
      decision: {
        text: [
          'إرسال خطة أسبوعية إلى الأسر كل خميس، على ألا تزيد الواجبات على مادتين في اليوم.',
          'To send families a weekly plan every Thursday, with homework in no more than two subjects a day.',
        ],
      },
      actions: [
        {
          text: ['إرسال أول خطة أسبوعية', 'Send the first weekly plan'],
          owner: SECRETARY,
          due: '2026-10-22',
        },
      ],
    },
    {
      title: ['سلامة الطالبات عند الانصراف', 'Safety at dismissal'],
      discussion: [
        'ناقش المجلس ازدحام السيارات أمام البوابة وخطره على طالبات الصفوف الأولى.',
        'The council discussed the traffic at the gate and its danger to the youngest pupils.',
      ],
      decision: {
        text: [
          'تقديم انصراف الصفوف الثلاثة الأولى ربع ساعة، وطلب إنشاء ممر للمشاة.',
          'To dismiss Grades 1 to 3 fifteen minutes earlier, and to request a pedestrian crossing.',
        ],
      },
      actions: [
        {
          text: ['مخاطبة البلدية بشأن ممر المشاة', 'Write to the municipality about the crossing'],
          owner: PRINCIPAL,
          due: '2026-10-20',
        },
      ],
    },
  ],
  sections: {
    'parent-turnout': { values: { invitedCount: '240', presentCount: '156' } },
    'principal-address': {
      items: [
        [
          'أوضحت مديرة المدرسة أن نسبة إتقان القراءة ارتفعت من 74% إلى 83% خلال عام، وأن المدرسة ستفتتح معمل العلوم والتقنية (STEM) في الفصل الثاني.',
          'The principal reported that reading proficiency rose from 74% to 83% in a year, and that the school will open its STEM room in the second semester.',
        ],
      ],
    },
    'parent-concerns': {
      rows: [
        {
          subject: ['كثرة الواجبات', 'Homework load'],
          suggestion: ['توزيعها على أيام الأسبوع', 'Spread it across the week'],
          schoolResponse: ['ستصدر خطة أسبوعية موحَّدة', 'One weekly plan will be issued'],
        },
        {
          subject: ['الازدحام عند البوابة', 'Traffic at the gate'],
          suggestion: ['الانصراف على دفعتين', 'Dismiss in two groups'],
          schoolResponse: ['يبدأ التطبيق في 25 أكتوبر', 'Starts on 25 October'],
        },
        {
          subject: ['ثقل الحقيبة', 'Heavy school bags'],
          suggestion: ['توفير خزائن للكتب', 'Provide lockers'],
          schoolResponse: [
            'تُحفظ الكتب في الفصول إلى أن تتوافر الخزائن',
            'Books may stay in class until lockers are available',
          ],
        },
      ],
    },
    partnerships: {
      rows: [
        {
          initiative: ['ركن القراءة', 'Reading corner'],
          contributor: ['مكتبة قنديل الوادي', 'Qandeel Al-Wadi Bookshop'],
          support: ['إهداء 300 قصة', 'A gift of 300 storybooks'],
        },
        {
          initiative: ['فحص النظر', 'Eye tests'],
          contributor: ['عيادات سدرة الشفاء', 'Sidrat Al-Shifa Clinics'],
          support: ['فحص مجاني لجميع الطالبات', 'Free screening for every pupil'],
        },
      ],
    },
    'elected-parents': {
      rows: [
        { name: REPRESENTATIVE, role: ['ممثلة أولياء الأمور', "Parents' representative"] },
        { name: DEPUTY, role: ['نائبة الممثلة', 'Deputy representative'] },
      ],
    },
    'family-notices': {
      items: [
        [
          'تنصرف الصفوف الثلاثة الأولى الساعة 11:45 ابتداءً من الأحد 25 أكتوبر.',
          'From Sunday 25 October, Grades 1 to 3 finish at 11:45.',
        ],
        [
          'نرجو القراءة مع ابنتكم ربع ساعة كل يوم.',
          'Please read with your daughter for fifteen minutes a day.',
        ],
        [
          'تسعدنا ملاحظاتكم على البريد parents@example.com في أي وقت.',
          'You can write to us at parents@example.com at any time.',
        ],
      ],
    },
  },
}
