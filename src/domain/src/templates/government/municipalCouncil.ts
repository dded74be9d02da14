import { defineFields, defineParagraph, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const municipalCouncil = defineTemplate({
  id: 'municipal-council',
  category: 'government',
  name: ['المجلس البلدي', 'Municipal council'],
  description: [
    'إقرار الخطط البلدية ومراقبة الخدمات.',
    'Adopt municipal plans and oversee services.',
  ],
  layout: 'council',
  quorum: { rule: 'majority' },
  opening: FORMULAS.councilOpening,
  closing: FORMULAS.councilClosing,
  firstAnnexSectionId: 'municipality-notice',
  instructions:
    "The council decides and oversees; the municipality reports and executes. Keep the municipality's statements apart from the council's view. Name the district of each matter when it is spoken, and never name a resident.",
  sections: [
    defineFields('council-term', {
      heading: ['بيانات الجلسة', 'Session details'],
      valueOrigin: 'user',
      hint: [
        'دورة المجلس ونوع الجلسة كما في خطاب الدعوة.',
        "The council's term and the type of session, as in the notice.",
      ],
      columns: {
        term: ['الدورة', 'Term'],
        sessionType: {
          label: ['نوع الجلسة', 'Session type'],
          choices: {
            ordinary: { label: ['عادية', 'Ordinary'] },
            emergency: { label: ['طارئة', 'Emergency'], tone: 'warning' },
          },
        },
      },
    }),
    CORE.attendance,
    SECTIONS.interests,
    CORE.agenda,
    SECTIONS.previousMinutes,
    SECTIONS.followUp,
    defineParagraph('municipality-report', {
      heading: ['تقرير البلدية', "Municipality's report"],
      hint: [
        'ما عرضته البلدية عن الخدمات والإيرادات والاستثمار.',
        'What the municipality reported on services, revenue and investment.',
      ],
      cues: [
        'تقرير البلدية|تقرير الأمانة|إيرادات البلدية|الإيرادات البلدية|الاستثمارات البلدية|نفذت البلدية|أنجزت البلدية|أصدرت البلدية',
        "municipality's report|municipal report|mayor's report|municipal revenue|the municipality completed|the municipality issued",
      ],
    }),
    defineTable('municipal-projects', {
      heading: ['سير المشروعات', 'Projects'],
      hint: [
        'صف لكل مشروع، باعتماده ونسبة إنجازه كما عُرضا.',
        'One row per project, with its budget and completion as reported.',
      ],
      cues: [
        'سير المشروعات|سير المشاريع|مشروع سفلتة|مشروع السفلتة|مشروع رصف|مشروع تزفيت|مشروع إنارة|مشروع تصريف|مشروع الحديقة|نسبة الإنجاز',
        'capital projects|paving project|resurfacing project|drainage project|lighting project|park project|percent complete',
      ],
      columns: {
        project: COLUMNS.project,
        district: ['الحي', 'District'],
        budget: { label: ['الاعتماد المالي', 'Budget'], type: 'money' },
        completion: COLUMNS.completion,
        status: COLUMNS.status,
      },
    }),
    defineTable('resident-petitions', {
      heading: ['شكاوى المواطنين ومقترحاتهم', "Residents' petitions"],
      hint: [
        'بحسب الحي والموضوع مع إفادة البلدية، دون أسماء مقدِّميها.',
        "By district and subject, with the municipality's response and no residents' names.",
      ],
      cues: [
        'شكاوى المواطنين|شكاوى السكان|شكوى من سكان|سكان حي|أهالي حي|أهالي الحي|مطالب الأهالي|الناس تشتكي|الناس بتشتكي',
        "residents have complained|residents complained|petition from|residents are asking|residents' complaints|complaints from residents",
      ],
      columns: {
        district: ['الحي', 'District'],
        subject: COLUMNS.subject,
        municipalityResponse: ['إفادة البلدية', 'Municipality response'],
        decision: COLUMNS.decision,
      },
    }),
    defineTable('field-visits', {
      heading: ['الزيارات الميدانية', 'Field visits'],
      hint: [
        'الزيارات التي تمت فعلًا، وما شاهده الأعضاء فيها.',
        'Visits that took place, and what members saw.',
      ],
      cues: [
        'زيارة ميدانية|الزيارة الميدانية|جولة ميدانية|الجولة الميدانية|زرنا الموقع|وقفنا على الموقع|نزلنا الموقع',
        'field visit|site visit|we visited|members visited|inspection tour',
      ],
      columns: { location: COLUMNS.location, date: COLUMNS.date, notes: COLUMNS.notes },
    }),
    CORE.discussions,
    { ...CORE.decisions, isInline: true },
    { ...CORE.actions, optionalColumns: ['entity'] },
    SECTIONS.reservations,
    defineFields('municipality-notice', {
      heading: ['إبلاغ البلدية', 'Notice to the municipality'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'رقم خطاب إبلاغ القرارات وتاريخه، ويُستكملان بعد توقيع المحضر.',
        'The number and date of the letter that notifies the decisions, completed after signing.',
      ],
      columns: { referenceNumber: COLUMNS.referenceNumber, date: COLUMNS.date },
    }),
  ],
  signatureRoles: [ROLES.chair, ROLES.member, ROLES.councilSecretary],
})
