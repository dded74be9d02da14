// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['مساعد بن ثامر العتيق', 'Musaed Al-Ateeq']
const MAYOR: TextPair = ['م. خالد بن عايد الشمراني', 'Eng. Khalid Al-Shamrani']
const RECUSED_MEMBER: TextPair = ['راكان بن بندر الفايز', 'Rakan Al-Fayez']
const DISSENTING_MEMBER: TextPair = ['د. حصة بنت محمد الجريسي', 'Dr Hessa Al-Juraisi']
const SECRETARY: TextPair = ['عمار بن يوسف الصاعدي', 'Ammar Al-Saedi']
const MUNICIPALITY: TextPair = ['البلدية', 'Municipality']

export const municipalCouncil: Sample = {
  letterhead: [
    ['محافظة وادي السدر', 'Wadi Al-Sidr Governorate'],
    ['المجلس البلدي', 'Municipal Council'],
  ],
  arabicConventions: { hasBasmala: true, decisionYearCalendar: 'hijri' },
  identity: {
    bodyName: ['المجلس البلدي', 'Municipal Council'],
    sessionNumber: '27',
    gregorianDate: '2026-10-19',
    startTime: '17:00',
    endTime: '19:05',
    venue: ['قاعة المجلس', 'the Council Chamber'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
    memberCount: '6',
  },
  attendees: [
    { name: CHAIR, role: ['رئيس المجلس', 'Chair'] },
    { name: MAYOR, role: ['عضو، رئيس البلدية', 'Member and mayor'] },
    { name: DISSENTING_MEMBER, isFeminine: true },
    { name: RECUSED_MEMBER },
    { name: ['عوض بن سالم الصيعري', 'Awad Al-Saiari'], status: 'excused' },
    { name: SECRETARY, role: ['عضو وأمين المجلس', 'Member and council secretary'] },
  ],
  topics: [
    {
      title: ['تجمع مياه الأمطار في حي النخيل', 'Standing rainwater in Al-Nakheel'],
      discussion: [
        'ناقش المجلس شكوى السكان ونتائج زيارته للموقع. وأفاد رئيس البلدية بأن مشروع التصريف متأخر شهرين، ولن يكتمل قبل موسم الأمطار.',
        "The council considered the residents' petition and its own site visit. The mayor said that the drainage project is two months late and will not be ready for the rainy season.",
      ],
      decision: {
        text: [
          'مطالبة البلدية بتركيب مضخات مؤقتة في الحي، وتقديم تقرير شهري عن المشروع.',
          'To require the municipality to install temporary pumps and report monthly on the project.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: ['تركيب ثلاث مضخات مؤقتة', 'Install three temporary pumps'],
          owner: MAYOR,
          entity: MUNICIPALITY,
          due: '2026-11-05',
          priority: 'high',
        },
      ],
    },
    {
      title: ['نقل سوق الماشية', 'Relocating the livestock market'],
      discussion: [
        'بعد مغادرة العضو المُفصِح القاعة، استعرض المجلس الموقع البديل على الطريق الشرقي، ووازن بين ضرر السوق الحالي على السكان وبُعد الموقع الجديد عن المربّين.',
        "After the interested member withdrew, the council reviewed the alternative site on the Eastern Road and weighed the nuisance to residents against the new site's distance from breeders.",
      ],
      decision: {
        text: [
          'الموافقة على نقل السوق إلى الطريق الشرقي خلال عام.',
          'To approve moving the market to the Eastern Road within a year.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 3, againstCount: 1 },
      },
      actions: [
        {
          text: ['عرض الجدول الزمني للنقل', 'Present the relocation schedule'],
          owner: MAYOR,
          entity: MUNICIPALITY,
          due: '2026-11-16',
        },
      ],
    },
  ],
  sections: {
    'council-term': { values: { term: ['الرابعة', 'Fourth'], sessionType: 'ordinary' } },
    interests: {
      rows: [
        {
          name: RECUSED_MEMBER,
          item: ['الثاني', '2'],
          interest: ['يملك أرضًا مجاورة للموقع البديل', 'Owns land beside the alternative site'],
          recusal: ['لم يشارك في المداولة ولا التصويت', 'Took no part in the discussion or vote'],
        },
      ],
    },
    'previous-minutes': {
      items: [
        [
          'صادق المجلس على محضر جلسته السادسة والعشرين.',
          'The minutes of the twenty-sixth session were confirmed.',
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['إنارة ممشى حي الروضة', 'Light the Al-Rawdah walkway'],
          owner: MUNICIPALITY,
          status: 'done',
          update: ['رُكِّب 120 عمود إنارة LED', '120 LED lamp posts installed'],
        },
      ],
    },
    'municipality-report': {
      items: [
        [
          'عرض رئيس البلدية تقرير الربع الثالث، وفيه إغلاق 92% من البلاغات في مهلتها، وتحقيق إيرادات قدرها 6.4 ملايين ريال، وطرح خمس فرص استثمارية.',
          'The mayor presented the third-quarter report: 92% of service requests were closed on time, revenue was SAR 6.4 million, and five sites were offered for investment.',
        ],
      ],
    },
    'municipal-projects': {
      rows: [
        {
          project: ['تصريف مياه الأمطار', 'Storm drainage'],
          district: ['النخيل', 'Al-Nakheel'],
          budget: '12500000 SAR',
          completion: '55',
          status: 'delayed',
        },
        {
          project: ['سفلتة الشوارع الداخلية', 'Street paving'],
          district: ['الربوة', 'Al-Rabwah'],
          budget: '4800000 SAR',
          completion: '80',
          status: 'in_progress',
        },
      ],
    },
    'resident-petitions': {
      rows: [
        {
          district: ['النخيل', 'Al-Nakheel'],
          subject: ['تجمع المياه أمام المدارس', 'Standing water outside schools'],
          municipalityResponse: ['الموقع ضمن مشروع التصريف', 'Covered by the drainage project'],
          decision: 1,
        },
        {
          district: ['الربوة', 'Al-Rabwah'],
          subject: ['روائح سوق الماشية', 'Odour from the livestock market'],
          municipalityResponse: ['حُدِّد موقع بديل', 'Another site has been identified'],
          decision: 2,
        },
      ],
    },
    'field-visits': {
      rows: [
        {
          location: ['مشروع التصريف بحي النخيل', 'Al-Nakheel drainage works'],
          date: '2026-10-12',
          notes: ['قلة العمالة، وحفريات بلا حواجز', 'Few workers on site, and unfenced trenches'],
        },
      ],
    },
    reservations: {
      rows: [
        {
          name: DISSENTING_MEMBER,
          item: ['الثاني', '2'],
          reason: [
            'لم يُستطلع رأي المربّين في الموقع البديل.',
            'Breeders were not consulted on the new site.',
          ],
        },
      ],
    },
    'municipality-notice': { values: { referenceNumber: '318', date: '2026-10-21' } },
  },
}
