import {
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { CHOICES } from '../shared/choices.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { SECTIONS } from '../shared/sections.ts'

export const executiveReview = defineTemplate({
  id: 'executive-review',
  category: 'business',
  name: ['المراجعة التنفيذية للأداء', 'Executive review'],
  description: [
    'مقارنة الأداء بالمستهدف وتصحيح المسار.',
    'Compare performance with targets and correct course.',
  ],
  layout: 'brief',
  title: ['محضر مراجعة الأداء[: {bodyName}]', 'Performance review minutes[: {bodyName}]'],
  instructions:
    'Keep every figure with its period, unit and currency as spoken. Keep forecasts apart from results. Never calculate a variance, and give its cause only when one was stated.',
  sections: [
    SECTIONS.summary,
    defineTable('financial-results', {
      heading: ['النتائج المالية', 'Financial results'],
      hint: [
        'الموازنة والفعلي وسبب الفرق كما ذُكرت. يُحسب الانحراف تلقائيًا بطرح الموازنة من الفعلي.',
        'Budget, actual and the cause of the difference as stated. The variance, actual less budget, is calculated automatically.',
      ],
      cues: [
        'النتائج المالية|بلغت الإيرادات|المصروفات التشغيلية|صافي الربح|هامش الربح|مقابل موازنة|مقارنة بالموازنة|أقل من الميزانية|فوق البدجت',
        'financial results|revenue came in|revenue was|operating expenses|net profit|gross margin|against a budget of|versus budget|ebitda',
      ],
      columns: {
        item: COLUMNS.item,
        period: ['الفترة', 'Period'],
        budget: { label: ['الموازنة', 'Budget'], type: 'money' },
        actual: { ...COLUMNS.actual, type: 'money' },
        variance: { label: ['الانحراف', 'Variance'], type: 'money', valueOrigin: 'computed' },
        reason: COLUMNS.reason,
      },
    }),
    defineTable('scorecard', {
      heading: ['بطاقة الأداء', 'Scorecard'],
      isRequired: true,
      hint: [
        'المؤشرات غير المالية، بتقييمها الذي ذُكر في الاجتماع.',
        'Non-financial measures, with the rating given in the meeting.',
      ],
      cues: [
        'بطاقة الأداء|مؤشرات الأداء|رضا العملاء|دوران الموظفين|مقابل مستهدف|أقل من المستهدف|تجاوزنا المستهدف|التارجت',
        'scorecard|kpi|kpis|customer satisfaction|net promoter score|staff turnover|against a target of|below target|above target',
      ],
      columns: {
        indicator: COLUMNS.indicator,
        target: COLUMNS.target,
        actual: COLUMNS.actual,
        rating: { label: ['التقييم', 'Rating'], choices: CHOICES.healthStatus },
        owner: COLUMNS.owner,
      },
    }),
    defineParagraph('forecast', {
      heading: ['التوقعات', 'Forecast'],
      hint: [
        'المتوقع للفترة القادمة، والافتراضات التي بُني عليها.',
        'What is expected for the coming period, with its assumptions.',
      ],
      cues: [
        'توقعاتنا|توقعات الربع|توقعات نهاية العام|نتوقع أن نغلق|نتوقع نقفل|متوقعين نقفل|من المتوقع أن تبلغ',
        'our forecast|full year forecast|we are forecasting|outlook for|we expect to close|we expect to finish|projected to reach',
      ],
    }),
    defineList('enterprise-risks', {
      heading: ['المخاطر والفرص', 'Risks and opportunities'],
      hint: [
        'ما يؤثر في الشركة كلها، لا في مشروع بعينه.',
        'What affects the whole company, not a single project.',
      ],
      cues: [
        'المخاطر والفرص|أبرز المخاطر|أكبر خطر|الخطر الرئيسي|أمامنا فرصة|قدامنا فرصة|فرصة للتوسع',
        'risks and opportunities|biggest risk|key risk|main risk|biggest opportunity|opportunity to expand|headwinds',
      ],
    }),
    defineTable('funding-requests', {
      heading: ['طلبات التمويل', 'Funding requests'],
      hint: [
        'طلبات الميزانية والوظائف الإضافية. الطلب لا يعني الموافقة.',
        'Requests for extra budget or headcount. A request is not an approval.',
      ],
      cues: [
        'طلب تمويل|ميزانية إضافية|اعتماد إضافي|تعزيز الميزانية|وظائف إضافية|نحتاج ميزانية|محتاجين ميزانية|بدنا ميزانية',
        'funding request|budget request|additional budget|additional funding|additional headcount|extra headcount',
      ],
      columns: {
        businessUnit: ['القطاع', 'Business unit'],
        subject: COLUMNS.subject,
        amount: COLUMNS.amount,
        decision: COLUMNS.decision,
      },
    }),
    CORE.decisions,
    CORE.actions,
    CORE.agenda,
    CORE.discussions,
    CORE.attendance,
  ],
  signatureRoles: [
    defineRole('chair', ['الرئيس التنفيذي', 'Chief executive'], 'الرئيسة التنفيذية'),
    defineRole('other', ['المدير المالي', 'Finance director'], 'المديرة المالية'),
  ],
})
