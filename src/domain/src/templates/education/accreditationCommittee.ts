import { defineFields, defineList, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { CHOICES } from '../shared/choices.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const accreditationCommittee = defineTemplate({
  id: 'accreditation-committee',
  category: 'education',
  name: ['لجنة الجودة والاعتماد', 'Accreditation committee'],
  description: [
    'قياس الجاهزية للاعتماد الأكاديمي.',
    'Assess readiness for academic accreditation.',
  ],
  layout: 'form',
  decisionNoun: 'recommendation',
  instructions:
    "Name each standard as it was spoken, because editions number them differently. Record only the committee's own ratings. Keep the unit and year of every indicator.",
  sections: [
    defineFields('accreditation-scope', {
      heading: ['نطاق الاعتماد', 'Scope'],
      hint: [
        'البرنامج وجهة الاعتماد وموعد الزيارة في الدورة الحالية.',
        'The programme, accreditor and visit date of the current cycle.',
      ],
      cues: [
        'الاعتماد البرامجي|الاعتماد المؤسسي|الاعتماد الأكاديمي|جهة الاعتماد|زيارة فريق المراجعة|موعد الزيارة',
        'programme accreditation|program accreditation|institutional accreditation|accrediting body|site visit|review visit',
      ],
      columns: {
        programme: COLUMNS.programme,
        accreditor: {
          label: ['جهة الاعتماد', 'Accreditor'],
          cues: ['الاعتماد من|الجهة المانحة', 'accreditation from|accrediting body is'],
        },
        visitDate: {
          label: ['موعد الزيارة', 'Visit date'],
          type: 'date',
          cues: [
            'الزيارة يوم|الزيارة بتاريخ|ميعاد الزيارة',
            'visit is on|visit is scheduled for|visit will be on',
          ],
        },
      },
    }),
    CORE.attendance,
    CORE.agenda,
    SECTIONS.followUp,
    defineTable('standards-review', {
      heading: ['التقويم الذاتي', 'Self-evaluation'],
      isRequired: true,
      hint: [
        'صف لكل معيار نوقش، بالتقدير الذي منحته اللجنة نفسها.',
        'One row per standard discussed, with the rating that the committee itself gave.',
      ],
      cues: [
        'التقويم الذاتي|الدراسة الذاتية|المعيار الأول|المعيار الثاني|المعيار الثالث|المعيار الرابع|المعيار الخامس|معيار التعليم والتعلم|المعيار مستوفى|مستوفى جزئيا',
        'self evaluation|self study|standard one|standard two|standard three|standard four|standard five|standard is met|partially met|partly met',
      ],
      columns: {
        standard: ['المعيار', 'Standard'],
        rating: { label: ['الاستيفاء', 'Rating'], choices: CHOICES.complianceStatus },
        strengths: ['جوانب القوة', 'Strengths'],
        gaps: ['جوانب التحسين', 'Gaps'],
      },
    }),
    defineTable('quality-indicators', {
      heading: ['مؤشرات الأداء', 'Indicators'],
      hint: [
        'القيم كما ذُكرت، بوحدتها وسنة قياسها.',
        'Values as stated, with their unit and year of measurement.',
      ],
      cues: [
        'مؤشرات الأداء|مؤشر الأداء|معدل التخرج|معدل الاستبقاء|توظيف الخريجين|نسبة الطلاب إلى|القيمة المرجعية',
        'performance indicator|performance indicators|completion rate|retention rate|graduate employment|student to staff ratio|benchmark value',
      ],
      columns: {
        indicator: COLUMNS.indicator,
        target: COLUMNS.target,
        actual: COLUMNS.actual,
        benchmark: ['القيمة المرجعية', 'Benchmark'],
      },
    }),
    defineList('survey-results', {
      heading: ['نتائج الاستبانات', 'Survey results'],
      hint: [
        'الفئة المستطلَعة وأبرز نتيجة في كل استبانة.',
        'The respondent group and main finding of each survey.',
      ],
      cues: [
        'نتائج الاستبانة|نتائج الاستبانات|نتائج الاستبيان|استبانة الخريجين|استطلاع رأي|رضا الطلاب|الاستبيان طلع',
        'survey results|student survey|alumni survey|employer survey|student satisfaction|response rate',
      ],
    }),
    defineTable('evidence-register', {
      heading: ['الأدلة والشواهد', 'Evidence'],
      hint: [
        'الوثائق التي يلزم استكمالها لكل معيار، والمسؤول عن كل منها.',
        'Documents still needed for each standard, and who provides each.',
      ],
      cues: [
        'الأدلة والشواهد|الشواهد المطلوبة|الشواهد الناقصة|ملف الأدلة|ملفات المقررات|ناقصنا شواهد|ناقصنا أدلة',
        'supporting evidence|missing evidence|evidence file|evidence room|course files|need evidence',
      ],
      columns: {
        standard: ['المعيار', 'Standard'],
        evidence: ['الشاهد', 'Evidence'],
        owner: COLUMNS.owner,
        status: COLUMNS.status,
      },
    }),
    CORE.discussions,
    CORE.decisions,
    {
      ...CORE.actions,
      heading: { ar: 'خطة التحسين', en: 'Improvement plan' },
      optionalColumns: ['priority'],
    },
  ],
  signatureRoles: [
    ROLES.chair,
    defineRole('secretary', ['منسق الجودة', 'Quality coordinator'], 'منسقة الجودة'),
  ],
})
