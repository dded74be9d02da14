import { defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const departmentCouncil = defineTemplate({
  id: 'department-council',
  category: 'education',
  name: ['مجلس القسم', 'Department council'],
  description: [
    'دراسة شؤون القسم ورفع التوصيات.',
    'Consider department business and submit recommendations.',
  ],
  layout: 'council',
  decisionNoun: 'recommendation',
  quorum: { rule: 'two_thirds' },
  opening: FORMULAS.councilOpening,
  closing: FORMULAS.councilClosing,
  firstAnnexSectionId: 'endorsement',
  instructions:
    'The council recommends and a higher body approves. Record each faculty or student case as its own recommendation. Give a legal basis only when its article or regulation was spoken. Keep academic titles as spoken.',
  sections: [
    SECTIONS.academicTerm,
    { ...CORE.attendance, optionalColumns: ['jobTitle'] },
    CORE.agenda,
    SECTIONS.previousMinutes,
    SECTIONS.followUp,
    CORE.discussions,
    { ...CORE.decisions, optionalColumns: ['legalBasis'], isInline: true },
    defineTable('faculty-affairs', {
      heading: ['شؤون أعضاء هيئة التدريس', 'Faculty affairs'],
      hint: [
        'صف لكل طلب: تعيين أو ترقية أو تفرغ أو ابتعاث أو حضور مؤتمر.',
        'One row per request: appointment, promotion, sabbatical, scholarship or conference travel.',
      ],
      cues: [
        'تفرغ علمي|التفرغ العلمي|طلب تفرغ|طالبة تفرغ|طالب تفرغ|اتصال علمي|طلب ترقية|ملف الترقية|حضور مؤتمر|المشاركة في مؤتمر|تمديد الابتعاث|تعيين معيد|طلب إعارة|تمديد بعثة|الابتعاث|إجازة دراسية',
        'sabbatical|study leave|promotion application|promotion file|conference travel|attend a conference|faculty appointment|secondment|scholarship extension',
      ],
      columns: {
        name: COLUMNS.name,
        academicRank: ['الرتبة العلمية', 'Academic rank'],
        request: ['الطلب', 'Request'],
        decision: COLUMNS.decision,
      },
    }),
    defineTable('graduate-affairs', {
      heading: ['الدراسات العليا', 'Graduate studies'],
      hint: [
        'خطط البحث وتعيين المشرفين وتشكيل لجان المناقشة. يُكتب عنوان الرسالة بنصه.',
        'Research proposals, supervisors and examining committees. Give the thesis title verbatim.',
      ],
      cues: [
        'خطة البحث|المقترح البحثي|رسالة الماجستير|رسالة ماجستير|رسالة الدكتوراه|لجنة المناقشة|لجنة مناقشة|تعيين مشرف|تغيير المشرف|تسجيل الرسالة|طالب الماجستير|طالب الدكتوراه',
        "research proposal|thesis proposal|master's thesis|doctoral thesis|phd thesis|examining committee|thesis supervisor|external examiner|graduate student",
      ],
      columns: {
        student: COLUMNS.student,
        thesisTitle: COLUMNS.thesisTitle,
        supervisor: ['المشرف', 'Supervisor'],
        examiners: ['المناقشون', 'Examiners'],
        decision: COLUMNS.decision,
      },
    }),
    defineTable('student-requests', {
      heading: ['طلبات الطلاب', 'Student requests'],
      hint: [
        'صف لكل طالب: تأجيل أو معادلة أو إعادة قيد أو فرصة إضافية.',
        'One row per student: deferral, credit transfer, readmission or an extra attempt.',
      ],
      cues: [
        'طلب الطالب|طلب الطالبة|تأجيل الدراسة|تأجيل الفصل|معادلة مقررات|معادلة المقررات|معادلة مواد|إعادة قيد|إعادة القيد|إيقاف قيد|فرصة إضافية|يأجل الترم',
        'student request|student petition|credit transfer|transfer credits|readmission|defer the semester|deferral request|extra attempt',
      ],
      columns: {
        student: COLUMNS.student,
        studentId: COLUMNS.studentId,
        request: ['الطلب', 'Request'],
        decision: COLUMNS.decision,
      },
    }),
    defineTable('teaching-load', {
      heading: ['توزيع العبء التدريسي', 'Teaching load'],
      hint: [
        'التوزيع النهائي فقط، دون البدائل التي نوقشت.',
        'The final allocation only, not the alternatives discussed.',
      ],
      cues: [
        'العبء التدريسي|الأعباء التدريسية|النصاب التدريسي|توزيع المقررات|توزيع المواد|توزيع الجداول|إسناد مقرر|ساعات تدريسية|بيدرس مادة|هيدرس مادة|شعب الفصل|فتح شعبة|شعبتين',
        'teaching load|teaching loads|teaching allocation|course allocation|teaching hours|contact hours|will teach|extra sections',
      ],
      columns: {
        name: COLUMNS.name,
        courses: ['المقررات', 'Courses'],
        teachingHours: { label: ['الساعات', 'Teaching hours'], type: 'number' },
      },
    }),
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
    SECTIONS.attachments,
  ],
  signatureRoles: [
    defineRole('chair', ['رئيس القسم', 'Head of department'], 'رئيسة القسم'),
    ROLES.member,
    ROLES.councilSecretary,
  ],
})
