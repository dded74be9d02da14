// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['دانة العسكر', 'Dana Al-Askar']
const HR_REPRESENTATIVE: TextPair = ['مشاري الهاجري', 'Mishari Al-Hajri']
const SELECTED_CANDIDATE: TextPair = ['جود الحميدان', 'Joud Al-Humaidan']
const RESERVE_CANDIDATE: TextPair = ['أسامة الكثيري', 'Osama Al-Kathiri']
const TECHNICAL_SKILL: TextPair = ['المهارة الفنية', 'Technical skill']
const EXPERIENCE: TextPair = ['الخبرة العملية', 'Experience']
const COMMUNICATION: TextPair = ['التواصل والعرض', 'Communication']

export const interviewPanel: Sample = {
  letterhead: [
    ['شركة مرافئ السدر للخدمات اللوجستية', 'Marafi Al-Sidr Logistics Company'],
    ['إدارة الموارد البشرية', 'Human Resources'],
  ],
  identity: {
    bodyName: ['لجنة المقابلات الوظيفية', 'Interview Panel'],
    sessionNumber: '9',
    gregorianDate: '2026-12-14',
    startTime: '09:00',
    endTime: '11:30',
    venue: ['قاعة المقابلات', 'Interview Room'],
    chairName: CHAIR,
    secretaryName: HR_REPRESENTATIVE,
  },
  attendees: [
    { name: CHAIR, role: ['رئيسة اللجنة', 'Chair'], isFeminine: true },
    {
      name: ['سهى النجار', 'Suha Al-Najjar'],
      role: ['العضو الفني', 'Technical member'],
      isFeminine: true,
    },
    { name: HR_REPRESENTATIVE, role: ['ممثل الموارد البشرية', 'HR representative'] },
  ],
  topics: [
    {
      title: ['المفاضلة بين المرشحين', 'Assessment of the candidates'],
      discussion: [
        'طرحت اللجنة الأسئلة نفسها على المرشحَين، ثم اتفقت على درجة كل معيار.',
        'The panel put the same questions to both candidates and agreed a score for each criterion.',
      ],
      decision: {
        text: [
          'التوصية بتعيين جود الحميدان، وتسمية أسامة الكثيري مرشحًا احتياطيًا.',
          'To recommend appointing Joud Al-Humaidan, with Osama Al-Kathiri in reserve.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: ['التحقق من المؤهلات وشهادات الخبرة', 'Verify qualifications and references'],
          owner: HR_REPRESENTATIVE,
          due: '2026-12-20',
        },
        {
          text: [
            'إرسال العرض الوظيفي بعد اعتماد المحضر',
            'Send the offer once these minutes are approved',
          ],
          owner: HR_REPRESENTATIVE,
          due: '2026-12-24',
        },
      ],
    },
  ],
  sections: {
    vacancy: {
      values: {
        jobTitle: ['محلل بيانات أول', 'Senior data analyst'],
        vacancyNumber: 'HR-2026-073',
        vacancyCount: '1',
      },
    },
    interests: { isConfirmedEmpty: true },
    'selection-criteria': {
      rows: [
        { criterion: TECHNICAL_SKILL, maximumScore: '50' },
        { criterion: EXPERIENCE, maximumScore: '30' },
        { criterion: COMMUNICATION, maximumScore: '20' },
      ],
    },
    'candidate-evidence': {
      rows: [
        {
          candidate: SELECTED_CANDIDATE,
          criterion: TECHNICAL_SKILL,
          evidence: [
            'حلّت تمارين SQL الأربعة وكشفت خطأً في البيانات',
            'Solved all four SQL exercises and found a data error',
          ],
          score: '46',
        },
        {
          candidate: SELECTED_CANDIDATE,
          criterion: EXPERIENCE,
          evidence: [
            'خمس سنوات، منها سنتان في سلاسل الإمداد',
            'Five years, two of them in supply chains',
          ],
          score: '24',
        },
        {
          candidate: SELECTED_CANDIDATE,
          criterion: COMMUNICATION,
          evidence: [
            'شرحت النتائج بوضوح لغير المختصين',
            'Explained results clearly to non-specialists',
          ],
          score: '18',
        },
        {
          candidate: RESERVE_CANDIDATE,
          criterion: TECHNICAL_SKILL,
          evidence: ['حلّ ثلاثة تمارين من أربعة', 'Solved three of the four exercises'],
          score: '38',
        },
        {
          candidate: RESERVE_CANDIDATE,
          criterion: EXPERIENCE,
          evidence: [
            'سبع سنوات، قاد فيها فريق تقارير',
            'Seven years, including leading a reporting team',
          ],
          score: '27',
        },
        {
          candidate: RESERVE_CANDIDATE,
          criterion: COMMUNICATION,
          evidence: ['عرض منظَّم لم يُختم بتوصية', 'A structured presentation with no recommendation'],
          score: '15',
        },
      ],
    },
    selection: {
      values: {
        selectedCandidate: SELECTED_CANDIDATE,
        reserveCandidate: RESERVE_CANDIDATE,
        reason: [
          'الأعلى في المجموع وفي التمرين العملي',
          'Highest overall and in the practical exercise',
        ],
        conditions: [
          'التحقق من المؤهلات والخبرات',
          'Verification of qualifications and references',
        ],
      },
    },
    reservations: { isConfirmedEmpty: true },
  },
}
