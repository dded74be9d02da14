// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const SUPERVISOR: TextPair = ['أ.د. منصور بن حمد الدهمشي', 'Prof. Mansour Al-Dahmashi']
const INTERNAL_EXAMINER: TextPair = ['د. عادل بن صالح الثبيتي', 'Dr Adel Al-Thubaiti']
const EXTERNAL_EXAMINER: TextPair = ['أ.د. سمير عبد الحق', 'Prof. Samir Abdelhak']
const STUDENT: TextPair = ['جواهر بنت عايض الشهراني', 'Jawaher Al-Shahrani']
const UNIVERSITY: TextPair = ['جامعة روابي المعرفة', 'Rawabi Al-Maarifa University']

export const thesisDefence: Sample = {
  letterhead: [
    UNIVERSITY,
    ['عمادة الدراسات العليا', 'Deanship of Graduate Studies'],
    ['كلية التربية', 'College of Education'],
  ],
  identity: {
    bodyName: ['لجنة المناقشة والحكم', 'Examining Committee'],
    gregorianDate: '2026-12-09',
    startTime: '09:00',
    endTime: '11:30',
    venue: ['قاعة المناقشات بكلية التربية', 'Seminar Hall A'],
    chairName: SUPERVISOR,
    memberCount: '3',
  },
  attendees: [
    {
      name: SUPERVISOR,
      role: ['مقرر اللجنة', 'Rapporteur'],
      jobTitle: ['أستاذ', 'Professor'],
      entity: UNIVERSITY,
    },
    {
      name: INTERNAL_EXAMINER,
      role: ['المناقش الداخلي', 'Internal examiner'],
      jobTitle: ['أستاذ مشارك', 'Associate professor'],
      entity: UNIVERSITY,
    },
    {
      name: EXTERNAL_EXAMINER,
      role: ['المناقش الخارجي', 'External examiner'],
      jobTitle: ['أستاذ', 'Professor'],
      entity: ['جامعة ساحل المرجان', 'Coral Coast University'],
      status: 'remote',
    },
  ],
  topics: [
    {
      title: ['مناقشة الرسالة والحكم عليها', 'Examination of the thesis'],
      discussion: [
        'ناقشت اللجنة الطالبة مناقشة علنية، ثم تداولت في جلسة مغلقة.',
        'The committee examined the student in public and then deliberated in private.',
      ],
      decision: {
        text: [
          'قبول الرسالة مع إجراء التعديلات، والتوصية بمنح الدرجة بعد التحقق منها.',
          'To accept the thesis with corrections and recommend the degree once they are verified.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: [
            'تسليم النسخة المعدَّلة مع جدول بالتعديلات',
            'Submit the corrected thesis with a table of changes',
          ],
          owner: STUDENT,
          due: '2027-01-10',
        },
        {
          text: [
            'التحقق من التعديلات ورفع إفادة إلى العمادة',
            'Verify the corrections and report to the Deanship',
          ],
          owner: INTERNAL_EXAMINER,
          due: '2027-01-17',
        },
      ],
    },
  ],
  sections: {
    'thesis-details': {
      values: {
        student: STUDENT,
        studentId: '445200731',
        programme: ['المناهج وطرق التدريس', 'Curriculum and Instruction'],
        degree: ['الماجستير', 'Master of Arts'],
        thesisTitle: [
          'أثر القصص الرقمية في تنمية الفهم القرائي لدى تلميذات الصف الرابع',
          'The Effect of Digital Stories on Reading Comprehension in Grade Four',
        ],
        supervisor: SUPERVISOR,
      },
    },
    'thesis-summary': {
      items: [
        [
          'عرضت الطالبة مشكلة ضعف الفهم القرائي في المرحلة الابتدائية، واتبعت المنهج شبه التجريبي على عينة من 64 تلميذة في مجموعتين متساويتين مدة عشرة أسابيع. وأظهرت النتائج تفوق المجموعة التجريبية في الفهم الاستنتاجي، دون فرق دالّ في الفهم الحرفي.',
          'The student presented the problem of weak reading comprehension in primary school. She ran a ten-week quasi-experiment with 64 pupils in two equal groups. The experimental group did better in inferential comprehension, with no significant difference in literal comprehension.',
        ],
      ],
    },
    'examiner-questions': {
      rows: [
        {
          examiner: EXTERNAL_EXAMINER,
          question: [
            'كيف ضُبط التكافؤ بين المجموعتين؟',
            'How was the equivalence of the groups controlled?',
          ],
          response: [
            'باختبار قبلي، ثم بتحليل التغاير (ANCOVA).',
            'By a pre-test, followed by analysis of covariance (ANCOVA).',
          ],
        },
        {
          examiner: INTERNAL_EXAMINER,
          question: [
            'لماذا اقتصرت العينة على مدرسة واحدة؟',
            'Why was the sample drawn from one school?',
          ],
          response: [
            'لتوحيد المعلمة والتجهيزات، وسيُثبت ذلك في حدود الدراسة.',
            'To hold the teacher and equipment constant; this will be stated as a limitation.',
          ],
        },
      ],
    },
    'thesis-verdict': {
      values: {
        result: 'accepted_with_corrections',
        grade: ['ممتاز', 'Excellent'],
        correctionDeadline: '2027-01-10',
        verifier: INTERNAL_EXAMINER,
      },
    },
    corrections: {
      rows: [
        {
          chapterOrPage: ['الفصل الأول، ص 9', 'Chapter 1, p. 9'],
          correction: ['بيان حدود تعميم النتائج', 'State the limits on generalising the findings'],
        },
        {
          chapterOrPage: ['الفصل الرابع', 'Chapter 4'],
          correction: [
            'إضافة حجم الأثر إلى جداول النتائج',
            'Add effect sizes to the results tables',
          ],
        },
        {
          chapterOrPage: ['قائمة المراجع', 'References'],
          correction: ['توحيد التوثيق وفق نظام APA 7', 'Apply APA 7 consistently'],
        },
      ],
    },
    reservations: { isConfirmedEmpty: true },
  },
}
