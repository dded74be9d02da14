// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const HOST: TextPair = ['هيئة تطوير وادي السدر', 'Wadi Al-Sidr Development Authority']
const GUEST: TextPair = ['وكالة نوردفيل للمياه', 'Nordvale Water Agency']
const HOST_HEAD: TextPair = ['د. عبد المحسن الطريفي', 'Dr Abdulmohsen Al-Turaifi']
const GUEST_HEAD: TextPair = ['د. إنغريد هالدن', 'Dr Ingrid Halden']
const HOST_DELEGATE: TextPair = ['م. سلطان الحربوش', 'Eng. Sultan Al-Harboush']
const GUEST_DELEGATE: TextPair = ['توماس ليندال', 'Tomas Lindal']

export const bilateralTalks: Sample = {
  letterhead: [HOST, ['إدارة التعاون الدولي', 'International Cooperation']],
  identity: {
    bodyName: ['التعاون في قطاع المياه', 'Water Cooperation'],
    gregorianDate: '2026-12-01',
    startTime: '10:00',
    endTime: '12:30',
    venue: ['مقر الهيئة', "the Authority's offices"],
  },
  attendees: [
    {
      name: HOST_HEAD,
      role: ['رئيس الوفد', 'Head of delegation'],
      entity: HOST,
      jobTitle: ['رئيس الهيئة', 'President'],
    },
    {
      name: HOST_DELEGATE,
      role: ['عضو', 'Member'],
      entity: HOST,
      jobTitle: ['نائب الرئيس للمشروعات', 'Vice president, Projects'],
    },
    {
      name: GUEST_HEAD,
      role: ['رئيسة الوفد', 'Head of delegation'],
      entity: GUEST,
      jobTitle: ['المديرة العامة', 'Director general'],
      isFeminine: true,
    },
    {
      name: GUEST_DELEGATE,
      role: ['عضو', 'Member'],
      entity: GUEST,
      jobTitle: ['مدير البحوث', 'Director of research'],
    },
  ],
  topics: [
    {
      title: ['إعادة استخدام المياه المعالَجة', 'Reuse of treated water'],
      discussion: [
        'تبادل الجانبان عرض تجربتيهما في الري بالمياه المعالَجة.',
        'Each side presented its experience of irrigating with treated water.',
      ],
      decision: {
        text: [
          'تشكيل فريق فني مشترك يدرس جدوى محطة تجريبية، ويرفع نتائجه إلى الجولة القادمة.',
          'To form a joint technical team that will study a pilot plant and report to the next round.',
        ],
      },
      actions: [
        {
          text: ['موافاة الجانب الضيف بنطاق الدراسة', 'Send the guest side the scope of the study'],
          owner: HOST_DELEGATE,
          entity: HOST,
          due: '2026-12-22',
        },
      ],
    },
    {
      title: ['التدريب وتبادل الخبرات', 'Training and exchange of expertise'],
      discussion: [
        'بحث الجانبان مدة برنامج التبادل وتوزيع نفقاته.',
        'The two sides discussed the length and costs of an exchange programme.',
      ],
      decision: {
        text: [
          'تبادل ستة مهندسين من كل جانب خلال عام 2027، على أن يتحمل كل جانب نفقات موفديه.',
          'To exchange six engineers from each side during 2027, each side bearing its own costs.',
        ],
      },
      actions: [
        {
          text: ['إعداد مقترح البرنامج التدريبي', 'Draft the training programme'],
          owner: GUEST_DELEGATE,
          entity: GUEST,
          due: '2027-01-18',
        },
      ],
    },
  ],
  sections: {
    parties: {
      rows: [
        { officialName: HOST, headOfDelegation: HOST_HEAD },
        { officialName: GUEST, headOfDelegation: GUEST_HEAD },
      ],
    },
    'opening-statements': {
      items: [
        [
          'رحّب رئيس الجانب المضيف بالوفد الضيف، وأعرب عن تطلعه إلى الانتقال بالتعاون من تبادل الزيارات إلى المشروعات المشتركة.',
          'The head of the host side welcomed the delegation and looked forward to moving from exchanges of visits to joint projects.',
        ],
        [
          'وشكرت رئيسة الجانب الضيف الهيئة على حسن الاستقبال، وأكدت اهتمام الوكالة بتجربتها في إدارة مياه المناطق الجافة.',
          "The head of the guest side thanked the Authority for its welcome and affirmed the Agency's interest in its management of water in arid regions.",
        ],
      ],
    },
    'side-positions': {
      rows: [
        {
          subject: ['المياه المعالَجة', 'Treated water'],
          hostPosition: [
            'اقترح إنشاء محطة تجريبية بتمويل مشترك.',
            'Proposed a jointly funded pilot plant.',
          ],
          guestPosition: [
            'رحّب بالفكرة، وربط التمويل بنتائج دراسة الجدوى.',
            'Welcomed the idea, and made funding conditional on a feasibility study.',
          ],
        },
        {
          subject: ['التدريب', 'Training'],
          hostPosition: [
            'طلب تدريب مهندسيه على أنظمة التحكم (SCADA).',
            'Requested training for its engineers in SCADA control systems.',
          ],
          guestPosition: [
            'وافق، وطلب إيفاد مهندسيه للاطلاع على حصاد مياه السيول.',
            'Agreed, and asked to send its engineers to study floodwater harvesting.',
          ],
        },
      ],
    },
    instruments: {
      rows: [
        {
          document: [
            'مذكرة تفاهم للتعاون الفني',
            'Memorandum of understanding on technical cooperation',
          ],
          stage: 'initialled',
        },
        { document: ['اتفاقية تبادل البيانات', 'Data-sharing agreement'], stage: 'proposed' },
      ],
    },
    'pending-matters': {
      items: [
        [
          'حصة كل جانب في تمويل المحطة التجريبية.',
          "Each side's share of the funding for the pilot plant.",
        ],
        [
          'حقوق الملكية الفكرية لنتائج البحوث المشتركة.',
          'Intellectual property in the results of joint research.',
        ],
      ],
    },
    'next-meeting': {
      values: {
        date: '2027-06-08',
        time: '10:00',
        venue: ['مقر وكالة نوردفيل للمياه', 'Nordvale Water Agency'],
        subject: ['نتائج دراسة الجدوى', 'Results of the feasibility study'],
      },
    },
  },
  signatories: [
    { name: HOST_HEAD, role: ['عن الجانب المضيف', 'For the host'] },
    { name: GUEST_HEAD, role: ['عن الجانب الضيف', 'For the guest'] },
  ],
}
