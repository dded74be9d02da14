import {
  defineFields,
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const studentCaseConference = defineTemplate({
  id: 'student-case-conference',
  category: 'education',
  name: ['دراسة حالة طالب', 'Student case conference'],
  description: ['الاتفاق على خطة لدعم طالب.', 'Agree a support plan for one student.'],
  layout: 'form',
  title: ['محضر دراسة حالة طالب', 'Minutes of a student case conference'],
  classification: 'restricted',
  withholdsNames: true,
  instructions:
    'Never write the name of the student, in any section, action or title: write «الطالب» or "the student". Record observations with their source. Give no diagnosis or label of your own.',
  sections: [
    defineFields('case-details', {
      heading: ['بيانات الحالة', 'Case'],
      isRequired: true,
      hint: [
        'يحل رمز الحالة محل الاسم، ويُكتب «الطالب» في سائر المحضر.',
        'The case code replaces the name. Write "the student" everywhere else.',
      ],
      cues: [
        'دراسة حالة|سبب الإحالة|سبب التحويل|أحيل الطالب|أحيلت الطالبة|الحالة محولة|طالب في الصف|طالبة في الصف',
        'case conference|reason for referral|was referred|referred by|student in grade|student in year',
      ],
      columns: {
        caseCode: { label: ['رمز الحالة', 'Case code'], valueOrigin: 'user' },
        gradeLevel: { label: ['الصف', 'Grade level'], cues: ['في الصف|بالصف', 'in grade|in year'] },
        referrer: {
          label: ['مصدر الإحالة', 'Referrer'],
          cues: ['بإحالة من|محولة من|محول من', 'referred by|referral came from'],
        },
        reason: {
          label: ['سبب الإحالة', 'Reason for referral'],
          cues: ['سبب التحويل|أحيل بسبب', 'referred because|referred for'],
        },
      },
    }),
    { ...CORE.attendance, heading: { ar: 'فريق دراسة الحالة', en: 'Case team' } },
    defineList('student-strengths', {
      heading: ['جوانب القوة', 'Strengths'],
      hint: [
        'قدرات الطالب وميوله التي يمكن البناء عليها.',
        'Abilities and interests that the plan can build on.',
      ],
      cues: [
        'نقاط قوته|نقاط قوتها|جوانب القوة|متميز في|متميزة في|موهوب في|شاطر في|شاطرة في',
        'his strengths|her strengths|is good at|excels in|is talented|really enjoys',
      ],
    }),
    defineTable('case-observations', {
      heading: ['الملاحظات', 'Observations'],
      hint: [
        'ما لوحظ دراسيًا واجتماعيًا وصحيًا، ومن لاحظه، دون تشخيص.',
        'What was observed academically, socially and in health, and by whom. No diagnosis.',
      ],
      cues: [
        'لاحظت عليه|لاحظت عليها|لوحظ على الطالب|تراجع مستواه|تراجع مستواها|مستواه نزل|ما يركز|مش بيركز|ما بيركز|كثير الغياب',
        "i have observed|i've noticed|we have noticed|grades have dropped|struggles to concentrate|seems withdrawn|often absent",
      ],
      columns: {
        domain: ['الجانب', 'Domain'],
        observation: ['الملاحظة', 'Observation'],
        reporter: ['مصدرها', 'Reported by'],
      },
    }),
    defineTable('earlier-interventions', {
      heading: ['التدخلات السابقة', 'Earlier interventions'],
      hint: [
        'ما جُرِّب قبل هذا الاجتماع، وأثره كما ذُكر.',
        'What was tried before this meeting, and its reported effect.',
      ],
      cues: [
        'التدخلات السابقة|الإجراءات السابقة|جربنا معه|جربنا معاه|جربنا معها|حاولنا معه|سبق أن تواصلنا',
        "we already tried|we have tried|we've tried|previous intervention|earlier interventions",
      ],
      columns: { intervention: ['الإجراء', 'Intervention'], effect: ['الأثر', 'Effect'] },
    }),
    defineParagraph('family-view', {
      heading: ['رأي الطالب وولي الأمر', 'Student and guardian views'],
      hint: [
        'ما قالاه أو نُقل عنهما فقط، دون تفسير.',
        'Only what they said or were reported to say, without interpretation.',
      ],
      cues: [
        'أفاد ولي الأمر|ذكر ولي الأمر|قال الطالب|قالت الطالبة|والده يقول|والدته تقول|أبوه قال|عندنا في البيت',
        'the guardian said|his father said|his mother said|her father said|her mother said|the student said|at home he|at home she',
      ],
    }),
    defineTable('support-plan', {
      heading: ['الخطة العلاجية', 'Support plan'],
      isRequired: true,
      hint: [
        'الإجراءات المتفق عليها، ولكل منها هدف ومؤشر تحسن ومسؤول.',
        'The agreed measures, each with its goal, success measure and owner.',
      ],
      cues: [
        'الخطة العلاجية|خطة علاجية|خطة الدعم|جلسات إرشادية|جلسة إرشادية|حصص تقوية|تعديل السلوك|مؤشر التحسن',
        'support plan|intervention plan|counselling sessions|counseling sessions|one to one support|success measure',
      ],
      columns: {
        goal: ['الهدف', 'Goal'],
        intervention: ['الإجراء', 'Intervention'],
        successMeasure: ['مؤشر التحسن', 'Success measure'],
        owner: COLUMNS.owner,
      },
    }),
    defineFields('guardian-consent', {
      heading: ['موافقة ولي الأمر', 'Guardian consent'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'تُسجَّل بعد اطلاع ولي الأمر على الخطة.',
        'Recorded after the guardian has read the plan.',
      ],
      columns: {
        consent: {
          label: ['الموافقة', 'Consent'],
          choices: {
            given: { label: ['موافق', 'Given'], tone: 'positive' },
            refused: { label: ['غير موافق', 'Refused'], tone: 'negative' },
          },
        },
        date: COLUMNS.date,
      },
    }),
    { ...CORE.agenda, isHidden: true },
    { ...CORE.discussions, isHidden: true },
    CORE.decisions,
    CORE.actions,
    SECTIONS.nextMeeting,
  ],
  signatureRoles: [
    defineRole('secretary', ['الموجه الطلابي', 'Counsellor'], 'الموجهة الطلابية'),
    defineRole('other', ['ولي الأمر', 'Guardian'], 'ولية الأمر'),
    ROLES.principal,
  ],
})
