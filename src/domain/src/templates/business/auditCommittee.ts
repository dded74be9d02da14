import {
  defineFields,
  defineList,
  defineParagraph,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const auditCommittee = defineTemplate({
  id: 'audit-committee',
  category: 'business',
  name: ['لجنة المراجعة', 'Audit committee'],
  description: [
    'الإشراف على التقارير المالية والرقابة.',
    'Oversee financial reporting and control.',
  ],
  layout: 'council',
  decisionNoun: 'recommendation',
  classification: 'restricted',
  quorum: { rule: 'majority' },
  opening: FORMULAS.companyOpening,
  closing: FORMULAS.councilClosing,
  instructions:
    "Keep the statements of the auditors, management and the committee apart, and keep the auditor's own terms. The committee recommends to the board. Never identify a whistleblower or a person accused, and write nothing from a closed session. Auditors and executives attend as guests.",
  sections: [
    SECTIONS.company,
    CORE.attendance,
    SECTIONS.interests,
    CORE.agenda,
    SECTIONS.previousMinutes,
    SECTIONS.followUp,
    defineFields('financial-statements', {
      heading: ['القوائم المالية', 'Financial statements'],
      hint: [
        'الفترة المعروضة، والتقديرات الجوهرية، وأي تغيير في السياسات المحاسبية.',
        'The period presented, the key estimates and any change in accounting policy.',
      ],
      cues: [
        'القوائم المالية|البيانات المالية|السياسات المحاسبية|التقديرات المحاسبية|الخسائر الائتمانية|الحسابات الختامية|الذمم المدينة|مخصص',
        'financial statements|interim accounts|annual accounts|accounting policies|accounting estimates|expected credit losses|receivables|write off',
      ],
      columns: {
        period: {
          label: ['الفترة', 'Period'],
          cues: [
            'القوائم المالية عن|البيانات المالية عن|القوائم المالية الأولية عن',
            'financial statements for|accounts for the',
          ],
        },
        keyEstimates: {
          label: ['التقديرات الجوهرية', 'Key estimates'],
          cues: [
            'أهم التقديرات|أبرز التقديرات',
            'key estimates are|significant judgements are|main estimate is',
          ],
        },
        decision: COLUMNS.decision,
      },
    }),
    defineFields('external-audit', {
      heading: ['مراجع الحسابات', 'External auditor'],
      hint: [
        'رأي المراجع وتأكيد استقلاله بعباراته هو.',
        "The auditor's opinion and confirmation of independence, in the auditor's own terms.",
      ],
      cues: [
        'مراجع الحسابات|المراجع الخارجي|المدقق الخارجي|مراقب الحسابات|رأي غير متحفظ|أمور المراجعة|استقلال المراجع|خطة المراجعة الخارجية',
        'external auditor|external auditors|audit opinion|unmodified opinion|key audit matter|key audit matters|auditor independence|external audit|materiality',
      ],
      columns: {
        name: {
          ...COLUMNS.name,
          cues: [
            'مراجع الحسابات هو|المراجع الخارجي هو',
            'the external auditor is|the audit firm is',
          ],
        },
        opinion: {
          label: ['الرأي', 'Opinion'],
          cues: ['رأي المراجع|استنتاج المراجع', 'our opinion is|we expect to issue'],
        },
        independence: {
          label: ['الاستقلال', 'Independence'],
          cues: ['بشأن الاستقلال|من حيث الاستقلالية', 'on independence|regarding independence'],
        },
        keyMatters: {
          label: ['أمور المراجعة الرئيسة', 'Key matters'],
          cues: [
            'أمور المراجعة الرئيسية|أمور التدقيق الرئيسية',
            'key audit matters are|key audit matter is',
          ],
        },
      },
    }),
    defineTable('audit-findings', {
      heading: ['ملاحظات المراجعة الداخلية', 'Internal audit findings'],
      hint: [
        'تُفصل الملاحظة عن رد الإدارة، وتُذكر درجة الخطورة كما صنَّفها المراجع.',
        "Keep each finding apart from management's reply, with the severity that the auditor gave.",
      ],
      cues: [
        'المراجعة الداخلية|التدقيق الداخلي|ملاحظة عالية الخطورة|ضعف في الرقابة|الفصل بين المهام|فصل الصلاحيات|رد الإدارة',
        "internal audit|audit finding|audit findings|control weakness|segregation of duties|management's response",
      ],
      columns: {
        finding: ['الملاحظة', 'Finding'],
        severity: COLUMNS.severity,
        managementResponse: ['رد الإدارة', 'Management response'],
        dueDate: COLUMNS.dueDate,
      },
    }),
    defineList('compliance-matters', {
      heading: ['الالتزام والبلاغات', 'Compliance and whistleblowing'],
      hint: [
        'المخالفات والبلاغات وحالتها، دون ما يكشف هوية المبلِّغ أو المبلَّغ عنه.',
        'Breaches and reports with their status. Identify neither the reporter nor the accused.',
      ],
      cues: [
        'تقرير الالتزام|تقرير الامتثال|الإبلاغ عن المخالفات|قناة البلاغات|مخالفة نظامية|مخالفات نظامية|شبهة احتيال',
        'compliance report|whistleblowing|whistleblower|ethics hotline|regulatory breach|suspected fraud',
      ],
    }),
    defineTable('related-parties', {
      heading: ['تعاملات الأطراف ذات العلاقة', 'Related-party dealings'],
      hint: [
        'الطرف وموضوع التعامل وقيمته كما عُرضت.',
        'The party, the transaction and its value as presented.',
      ],
      cues: [
        'الأطراف ذات العلاقة|أطراف ذات علاقة|طرف ذي علاقة|طرف ذو علاقة|الأطراف ذات الصلة|شركة شقيقة',
        "related party|related parties|arm's length|sister company",
      ],
      columns: { entity: COLUMNS.entity, subject: COLUMNS.subject, amount: COLUMNS.amount },
    }),
    defineParagraph('closed-session', {
      heading: ['الجلسة المغلقة', 'Closed session'],
      valueOrigin: 'user',
      hint: [
        'ما يأذن رئيس اللجنة بإثباته من اجتماعها بالمراجعين دون حضور الإدارة.',
        'What the chair allows to be recorded of the session with the auditors in the absence of management.',
      ],
    }),
    CORE.discussions,
    CORE.decisions,
    CORE.actions,
  ],
  signatureRoles: [ROLES.chair, ROLES.member, ROLES.secretary],
})
