import {
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const boardOfDirectors = defineTemplate({
  id: 'board-of-directors',
  category: 'business',
  name: ['مجلس الإدارة', 'Board of directors'],
  description: [
    'إثبات مداولات المجلس وقراراته.',
    "Record the board's deliberations and resolutions.",
  ],
  layout: 'council',
  decisionNoun: 'resolution',
  quorum: { rule: 'half', countsProxies: true },
  opening: FORMULAS.companyOpening,
  closing: FORMULAS.councilClosing,
  firstAnnexSectionId: 'attachments',
  instructions:
    "Record every declared interest, recusal and dissent. A committee's recommendation, or a resolution passed earlier by circulation, is not a new resolution. Give the scope and limit of a delegation verbatim. Executives who are not directors attend as guests.",
  sections: [
    SECTIONS.company,
    { ...CORE.attendance, optionalColumns: ['proxyName'] },
    SECTIONS.interests,
    CORE.agenda,
    SECTIONS.previousMinutes,
    SECTIONS.followUp,
    defineTable('circular-resolutions', {
      heading: ['القرارات الصادرة بالتمرير', 'Resolutions by circulation'],
      hint: [
        'ما صدر بالتمرير منذ الاجتماع السابق وعُرض لإثباته. لا يُعدّ قرارًا جديدًا.',
        'Resolutions passed in writing since the last meeting and presented for the record. They are not new resolutions.',
      ],
      cues: [
        'بالتمرير|عن طريق التمرير|قرار تمريري|القرارات التمريرية',
        'by circulation|circular resolution|circular resolutions|written resolution|written consent',
      ],
      columns: {
        referenceNumber: COLUMNS.referenceNumber,
        date: COLUMNS.date,
        subject: COLUMNS.subject,
      },
    }),
    defineParagraph('management-report', {
      heading: ['تقرير الإدارة التنفيذية', 'Management report'],
      hint: [
        'الأداء والأحداث الجوهرية كما عرضتها الإدارة.',
        'Performance and material events as management presented them.',
      ],
      cues: [
        'تقرير الإدارة التنفيذية|تقرير الرئيس التنفيذي|تقرير العضو المنتدب|بلغت الإيرادات|ارتفعت الإيرادات|صافي الربح|حققت الشركة|الإيرادات زادت',
        "management report|chief executive's report|ceo's report|ceo report|revenue rose|revenue grew|revenue was|net profit",
      ],
    }),
    defineTable('committee-reports', {
      heading: ['تقارير اللجان', 'Committee reports'],
      hint: [
        'توصية كل لجنة منبثقة عن المجلس، وما قرره المجلس بشأنها.',
        "Each board committee's recommendation, and what the board resolved on it.",
      ],
      cues: [
        'لجنة المراجعة|لجنة التدقيق|لجنة الترشيحات|لجنة المكافآت|لجنة المخاطر|لجنة الاستثمار|اللجنة التنفيذية',
        'audit committee|nomination committee|remuneration committee|compensation committee|risk committee|investment committee',
      ],
      columns: {
        committee: ['اللجنة', 'Committee'],
        recommendation: ['التوصية', 'Recommendation'],
        decision: COLUMNS.decision,
      },
    }),
    CORE.discussions,
    { ...CORE.decisions, isInline: true },
    defineTable('delegations', {
      heading: ['التفويضات', 'Delegated authority'],
      hint: [
        'نطاق التفويض بنصه، وحده المالي ومدته إن ذُكرا.',
        'The scope of each delegation verbatim, with its limit and duration if stated.',
      ],
      cues: [
        'تفويض الرئيس التنفيذي|تفويض رئيس المجلس|تفويض العضو المنتدب|يفوض المجلس|نفوض|صلاحية التوقيع|حق تفويض الغير',
        'delegate authority|delegated authority|authorise the chief executive|authorize the ceo|authorised to sign|authorized to sign|signing authority',
      ],
      columns: {
        delegate: ['المفوَّض', 'Delegate'],
        power: ['الصلاحية', 'Power'],
        limit: { label: ['الحد المالي', 'Limit'], type: 'money' },
        duration: ['المدة', 'Duration'],
      },
    }),
    defineList('assembly-referrals', {
      heading: ['ما يُرفع إلى الجمعية العامة', 'For the general assembly'],
      hint: [
        'ما يلزمه تصويت المساهمين، كالأرباح ومراجع الحسابات ورأس المال.',
        "Matters that need the shareholders' vote, such as dividends, the auditor and capital.",
      ],
      cues: [
        'التوصية للجمعية|يوصي الجمعية العامة|على الجمعية العامة|إلى الجمعية العامة|للجمعية العامة|للجمعية العمومية|موافقة المساهمين',
        'to the general assembly|to the general meeting|to the annual general meeting|to the agm|recommend to shareholders|shareholder approval',
      ],
    }),
    SECTIONS.reservations,
    CORE.actions,
    SECTIONS.nextMeeting,
    SECTIONS.attachments,
  ],
  signatureRoles: [
    defineRole('chair', ['رئيس مجلس الإدارة', 'Chair of the board'], 'رئيسة مجلس الإدارة'),
    ROLES.member,
    ROLES.secretary,
  ],
})
