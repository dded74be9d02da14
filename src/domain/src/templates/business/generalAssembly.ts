import {
  defineFields,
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

export const generalAssembly = defineTemplate({
  id: 'general-assembly',
  category: 'business',
  name: ['الجمعية العامة', 'General assembly'],
  description: ['إثبات حضور المساهمين وتصويتهم.', 'Record shareholder attendance and voting.'],
  layout: 'council',
  decisionNoun: 'resolution',
  quorum: { rule: 'shares' },
  opening: FORMULAS.companyOpening,
  closing: FORMULAS.councilClosing,
  firstAnnexSectionId: 'attachments',
  instructions:
    'Votes count shares, not people: record vote counts only as announced, and never derive them from a percentage. List directors, officers and invitees as attendees, not individual shareholders. Write one resolution per item put to the vote.',
  sections: [
    SECTIONS.company,
    defineFields('share-quorum', {
      heading: ['النصاب', 'Quorum'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'من كشف حضور المساهمين. ترتيب الاجتماع 1 أو 2 أو 3، وتُحسب نسبة الحضور تلقائيًا.',
        "From the shareholders' attendance register. The call number is 1, 2 or 3, and turnout is calculated automatically.",
      ],
      columns: {
        assemblyType: {
          label: ['نوع الجمعية', 'Assembly type'],
          choices: {
            ordinary: { label: ['عادية', 'Ordinary'] },
            extraordinary: { label: ['غير عادية', 'Extraordinary'] },
          },
        },
        callNumber: { label: ['ترتيب الاجتماع', 'Call number'], type: 'number' },
        holdersInPerson: { label: ['الحاضرون بالأصالة', 'Holders in person'], type: 'number' },
        holdersByProxy: { label: ['الحاضرون بالوكالة', 'Holders by proxy'], type: 'number' },
        votingShares: { label: ['الأسهم ذات حق التصويت', 'Voting shares'], type: 'number' },
        representedShares: { label: ['الأسهم الممثَّلة', 'Represented shares'], type: 'number' },
        voteCount: { label: ['الأصوات المقررة لها', 'Votes attached'], type: 'number' },
        turnout: { label: ['نسبة الحضور', 'Turnout'], type: 'percent', valueOrigin: 'computed' },
      },
    }),
    { ...CORE.attendance, heading: { ar: 'مجلس الإدارة والمدعوون', en: 'Board and invitees' } },
    CORE.agenda,
    defineParagraph('auditor-report', {
      heading: ['تقرير مراجع الحسابات', "Auditor's report"],
      hint: [
        'رأي المراجع بلفظه كما تُلي على الجمعية.',
        "The auditor's opinion in the words read to the assembly.",
      ],
      cues: [
        'تقرير مراجع الحسابات|تقرير مراقب الحسابات|تقرير مدقق الحسابات|رأي غير متحفظ|رأي غير معدل|رأي متحفظ|تعرض بعدل|النواحي الجوهرية',
        "auditor's report|audit opinion|unqualified opinion|unmodified opinion|qualified opinion|present fairly|true and fair view",
      ],
    }),
    defineTable('shareholder-questions', {
      heading: ['أسئلة المساهمين', "Shareholders' questions"],
      hint: [
        'كل سؤال والرد عليه. يُثبت السؤال ولو بقي بلا إجابة.',
        'Each question and its answer. Keep a question that went unanswered.',
      ],
      cues: [
        'أسئلة المساهمين|سؤال من مساهم|سؤال من المساهم|أحد المساهمين|بصفتي مساهم|أنا كمساهم|سؤالي لمجلس الإدارة|سؤالي للمجلس',
        'question from a shareholder|a shareholder asks|a shareholder asked|as a shareholder|question for the board|question from the floor',
      ],
      columns: { item: COLUMNS.item, question: COLUMNS.question, response: COLUMNS.response },
    }),
    CORE.discussions,
    { ...CORE.decisions, isInline: true },
    defineTable('voting-results', {
      heading: ['نتائج التصويت', 'Voting results'],
      isRequired: true,
      valueOrigin: 'computed',
      hint: [
        'يُنشأ تلقائيًا من الأصوات المسجَّلة مع كل قرار.',
        'Built automatically from the votes recorded with each resolution.',
      ],
      columns: {
        decision: COLUMNS.decision,
        forCount: { label: ['موافق', 'For'], type: 'number' },
        againstCount: { label: ['معارض', 'Against'], type: 'number' },
        abstainCount: { label: ['ممتنع', 'Abstained'], type: 'number' },
      },
    }),
    defineTable('board-election', {
      heading: ['انتخاب مجلس الإدارة', 'Board election'],
      hint: ['أصوات كل مرشح ونتيجته كما أُعلنت.', "Each candidate's votes and result as announced."],
      cues: [
        'انتخاب أعضاء مجلس الإدارة|انتخاب مجلس الإدارة|التصويت التراكمي|نتيجة الفرز|حصل المرشح|حصلت المرشحة|فاز بعضوية',
        'election of directors|board election|cumulative voting|elected to the board|elected as a director',
      ],
      columns: {
        candidate: COLUMNS.candidate,
        voteCount: { label: ['الأصوات', 'Votes'], type: 'number' },
        elected: { label: ['منتخب', 'Elected'], type: 'boolean' },
      },
    }),
    { ...CORE.actions, isHidden: true },
    SECTIONS.attachments,
  ],
  signatureRoles: [
    defineRole('chair', ['رئيس الجمعية', 'Chair'], 'رئيسة الجمعية'),
    ROLES.secretary,
    defineRole('other', ['جامع الأصوات', 'Vote collector'], 'جامعة الأصوات'),
  ],
})
