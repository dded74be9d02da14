// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const AUTHORITY: TextPair = ['هيئة تطوير وادي السدر', 'Wadi Al-Sidr Development Authority']
const MUNICIPALITY: TextPair = ['البلدية', 'Municipality']
const TRANSPORT: TextPair = ['إدارة النقل', 'Transport Department']
const AUTHORITY_DELEGATE: TextPair = ['م. غادة الشثري', 'Eng. Ghada Al-Shathri']
const MUNICIPAL_DELEGATE: TextPair = ['م. رائد الزهيري', 'Eng. Raed Al-Zuhairi']
const TRANSPORT_DELEGATE: TextPair = ['صالح العوفي', 'Saleh Al-Aufi']

export const interAgencyMeeting: Sample = {
  letterhead: [AUTHORITY, ['إدارة الشراكات الحكومية', 'Government Partnerships']],
  arabicConventions: { hasBasmala: true, decisionYearCalendar: 'hijri' },
  identity: {
    bodyName: ['مهرجان الشتاء', 'Winter Festival'],
    sessionNumber: '2',
    gregorianDate: '2026-11-18',
    startTime: '10:00',
    endTime: '11:45',
    venue: ['مقر الهيئة', "the Authority's offices"],
  },
  attendees: [
    {
      name: AUTHORITY_DELEGATE,
      entity: AUTHORITY,
      jobTitle: ['نائبة الرئيس', 'Vice president'],
      isFeminine: true,
    },
    {
      name: MUNICIPAL_DELEGATE,
      entity: MUNICIPALITY,
      jobTitle: ['وكيل الخدمات', 'Deputy for services'],
    },
    {
      name: TRANSPORT_DELEGATE,
      entity: TRANSPORT,
      jobTitle: ['مدير التشغيل', 'Director of operations'],
    },
  ],
  topics: [
    {
      title: ['الحركة المرورية ونقل الزوار', 'Traffic and visitor transport'],
      discussion: [
        'استعرض المجتمعون تقديرات الحضور البالغة 12 ألف زائر يوميًا، وتبيَّن أن مواقف الموقع لا تفي إلا بنصف الحاجة.',
        "The meeting reviewed the estimate of 12,000 visitors a day and found that the site's car parks meet only half of the need.",
      ],
      decision: {
        text: [
          'إغلاق طريق الوادي من الرابعة عصرًا، وتشغيل حافلات ترددية من موقفين خارجيين.',
          'To close Wadi Road from 4 PM and run shuttle buses from two outer car parks.',
        ],
      },
      actions: [
        {
          text: ['تسليم خطة الحافلات والتحويلات', 'Deliver the shuttle and diversion plan'],
          owner: TRANSPORT_DELEGATE,
          entity: TRANSPORT,
          due: '2026-11-30',
        },
      ],
    },
    {
      title: ['تصاريح منافذ البيع', 'Vendor permits'],
      discussion: [
        'لوحظ أن البائع يتقدم حاليًا بطلبين منفصلين إلى الهيئة والبلدية بالمستندات نفسها.',
        'It was noted that vendors now apply separately to the Authority and the Municipality with the same documents.',
      ],
      decision: {
        text: [
          'إصدار تصريح واحد عبر منصة الهيئة، على أن تبدي البلدية رأيها خلال يومَي عمل.',
          "To issue one permit through the Authority's platform, with the Municipality responding within two working days.",
        ],
      },
      actions: [
        {
          text: [
            'منح البلدية صلاحية الدخول إلى المنصة',
            'Give the Municipality access to the platform',
          ],
          owner: AUTHORITY_DELEGATE,
          entity: AUTHORITY,
          due: '2026-11-25',
        },
      ],
    },
  ],
  sections: {
    'coordination-request': {
      values: {
        convener: AUTHORITY,
        invitationLetter: '5128',
        subject: ['الاستعداد لمهرجان شتاء الوادي', 'Preparations for the Wadi Winter Festival'],
      },
    },
    'agency-positions': {
      rows: [
        {
          subject: ['طريق الوادي', 'Wadi Road'],
          entity: AUTHORITY,
          position: ['تخصيصه للمشاة طوال اليوم', 'Pedestrians only, all day'],
        },
        {
          subject: ['طريق الوادي', 'Wadi Road'],
          entity: TRANSPORT,
          position: [
            'قصر الإغلاق على المساء لأنه يخدم ثلاث مدارس',
            'Evening closure only, since it serves three schools',
          ],
        },
        {
          subject: ['التصاريح', 'Permits'],
          entity: MUNICIPALITY,
          position: [
            'تأييد التصريح الموحَّد مع بقاء الرقابة الصحية لديها',
            'Supports one permit, provided it keeps food inspection',
          ],
        },
      ],
    },
    'open-differences': {
      rows: [
        {
          subject: ['تكلفة النظافة الإضافية', 'Cost of extra cleaning'],
          reason: [
            'ترى البلدية أنها على الجهة المنظِّمة، وترى الهيئة أن عقد النظافة القائم يشملها.',
            'The Municipality holds that the organiser pays; the Authority holds that the existing contract covers it.',
          ],
          escalation: ['المحافظ', 'The Governor'],
        },
      ],
    },
    responsibilities: {
      rows: [
        {
          workstream: ['تشغيل الموقع', 'Site operations'],
          leadEntity: AUTHORITY,
          supportingEntities: MUNICIPALITY,
        },
        {
          workstream: ['النقل والمواقف', 'Transport and parking'],
          leadEntity: TRANSPORT,
          supportingEntities: MUNICIPALITY,
        },
        {
          workstream: ['سلامة الغذاء', 'Food safety'],
          leadEntity: MUNICIPALITY,
          supportingEntities: AUTHORITY,
        },
      ],
    },
    'liaison-officers': {
      rows: [
        {
          entity: AUTHORITY,
          name: ['نواف الدخيل', 'Nawaf Al-Dakheel'],
          contact: 'nawaf@example.com',
        },
        {
          entity: MUNICIPALITY,
          name: ['شهد المطلق', 'Shahad Al-Mutlaq'],
          contact: 'shahad@example.com',
        },
        { entity: TRANSPORT, name: ['أنس الحمدان', 'Anas Al-Hamdan'], contact: 'anas@example.com' },
      ],
    },
    reservations: { isConfirmedEmpty: true },
    'next-meeting': {
      values: {
        date: '2026-12-02',
        time: '10:00',
        venue: ['موقع المهرجان', 'Festival site'],
        subject: ['الوقوف على الجاهزية', 'Readiness inspection'],
      },
    },
  },
  signatories: [
    { name: AUTHORITY_DELEGATE, role: ['ممثلة الهيئة', 'For the Authority'] },
    { name: MUNICIPAL_DELEGATE, role: ['ممثل البلدية', 'For the Municipality'] },
    { name: TRANSPORT_DELEGATE, role: ['ممثل إدارة النقل', 'For the Transport Department'] },
  ],
}
