import { defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const collegeCouncil = defineTemplate({
  id: 'college-council',
  category: 'education',
  name: ['مجلس الكلية', 'College council'],
  description: [
    'البت في توصيات الأقسام وشؤون الكلية.',
    'Rule on department recommendations and college business.',
  ],
  layout: 'council',
  quorum: { rule: 'two_thirds' },
  opening: FORMULAS.councilOpening,
  closing: FORMULAS.councilClosing,
  firstAnnexSectionId: 'endorsement',
  instructions:
    "A department's recommendation becomes a decision only when this council rules on it. Name the body that a decision is submitted to when it is spoken. Never name the referees of a promotion.",
  sections: [
    SECTIONS.academicTerm,
    { ...CORE.attendance, optionalColumns: ['jobTitle'] },
    CORE.agenda,
    SECTIONS.previousMinutes,
    SECTIONS.followUp,
    defineTable('department-minutes', {
      heading: ['محاضر مجالس الأقسام', 'Department minutes'],
      hint: [
        'صف لكل محضر عُرض، مع البنود التي أُعيدت إلى القسم.',
        'One row per set of minutes considered, with any items returned to the department.',
      ],
      cues: [
        'محضر مجلس قسم|محضر قسم|محاضر الأقسام|محاضر مجالس الأقسام|توصية مجلس القسم|يعاد إلى القسم|نرجعه للقسم|نرجعها للقسم',
        'department minutes|departmental minutes|department council minutes|returned to the department|back to the department',
      ],
      columns: {
        department: COLUMNS.department,
        sessionNumber: ['رقم الجلسة', 'Session number'],
        returnedItems: ['البنود المعادة', 'Returned items'],
        decision: COLUMNS.decision,
      },
    }),
    CORE.discussions,
    { ...CORE.decisions, optionalColumns: ['legalBasis', 'referredTo'], isInline: true },
    defineTable('promotions', {
      heading: ['التعيينات والترقيات', 'Appointments and promotions'],
      hint: [
        'صف لكل مرشح. لا تُذكر أسماء المحكَّمين.',
        'One row per candidate. Never name the referees.',
      ],
      cues: [
        'ترقية الدكتور|ترقية الدكتورة|إلى رتبة أستاذ|لدرجة أستاذ|ملف الترقية|طلب ترقية|على وظيفة أستاذ مساعد|تعيين محاضر',
        'promotion to professor|promotion to associate professor|promotion of dr|promotion file|appointment as assistant professor|to the rank of',
      ],
      columns: {
        candidate: COLUMNS.candidate,
        department: COLUMNS.department,
        proposedRank: ['الرتبة المقترحة', 'Proposed rank'],
        decision: COLUMNS.decision,
      },
    }),
    defineTable('degree-awards', {
      heading: ['التوصية بمنح الدرجات', 'Degree awards'],
      hint: [
        'أعداد الخريجين في كل برنامج كما ذُكرت، دون أسمائهم.',
        'The number of graduates stated for each programme, without their names.',
      ],
      cues: [
        'منح الدرجة|منح درجة|منح الدرجات|قوائم الخريجين|كشوف الخريجين|عدد الخريجين|متطلبات التخرج',
        'award of degrees|award the degree|confer the degree|graduation list|number of graduates|graduation requirements',
      ],
      columns: {
        programme: COLUMNS.programme,
        degree: COLUMNS.degree,
        graduateCount: { label: ['عدد الخريجين', 'Graduates'], type: 'number' },
      },
    }),
    defineTable('admission-plan', {
      heading: ['خطة القبول', 'Admission plan'],
      hint: [
        'مقاعد الدفعة القادمة وشروط القبول في كل برنامج.',
        'Seats and entry conditions for the next intake of each programme.',
      ],
      cues: [
        'خطة القبول|أعداد القبول|أعداد المقبولين|شروط القبول|الطاقة الاستيعابية|عدد المقاعد|نقبل السنة الجاية',
        'admission plan|admissions plan|next intake|entry requirements|admission requirements|number of seats|intake capacity',
      ],
      columns: {
        programme: COLUMNS.programme,
        seatCount: { label: ['المقاعد', 'Seats'], type: 'number' },
        conditions: ['الشروط', 'Conditions'],
      },
    }),
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
    SECTIONS.attachments,
  ],
  signatureRoles: [
    defineRole('chair', ['عميد الكلية', 'Dean'], 'عميدة الكلية'),
    ROLES.member,
    ROLES.councilSecretary,
  ],
})
