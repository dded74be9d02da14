import { defineFields, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { CHOICES } from '../shared/choices.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { SECTIONS } from '../shared/sections.ts'

export const projectStatus = defineTemplate({
  id: 'project-status',
  category: 'business',
  name: ['متابعة مشروع', 'Project status'],
  description: ['متابعة التقدم والمخاطر والتغييرات.', 'Track progress, risks and changes.'],
  layout: 'brief',
  title: ['محضر متابعة مشروع[: {bodyName}]', 'Project status minutes[: {bodyName}]'],
  instructions:
    'An issue has happened and a risk may happen; keep them apart. Record ratings only as stated, never from tone. Keep both the baseline and the forecast date of a milestone. A requested change is not an approved one.',
  sections: [
    defineFields('project-health', {
      heading: ['حالة المشروع', 'Project health'],
      isRequired: true,
      hint: [
        'التقييمات كما صُرِّح بها، ولا تُستنتج من نبرة الحديث.',
        'Ratings as stated, never inferred from tone.',
      ],
      cues: [
        'حالة المشروع|وضع المشروع|متابعة مشروع|نسبة الإنجاز|الجدول الزمني|نطاق المشروع|ميزانية المشروع',
        'project status|project health|overall status|overall progress|percent complete|schedule is|scope is',
      ],
      columns: {
        project: {
          ...COLUMNS.project,
          cues: [
            'اسم المشروع|متابعة مشروع',
            'the project is called|status meeting for|status update on',
          ],
        },
        completion: {
          ...COLUMNS.completion,
          cues: [
            'الإنجاز الكلي|الإنجاز الفعلي|الإنجاز وصل',
            'overall progress is|completion is|completion stands at',
          ],
        },
        schedule: {
          label: ['الجدول الزمني', 'Schedule'],
          choices: CHOICES.healthStatus,
          cues: ['من ناحية الوقت|زمنيا', 'schedule is|timeline is'],
        },
        cost: {
          label: ['الإنفاق', 'Cost'],
          choices: CHOICES.healthStatus,
          cues: ['التكلفة|الميزانية|الصرف', 'cost is|budget is|spend is'],
        },
        scope: {
          label: ['النطاق', 'Scope'],
          choices: CHOICES.healthStatus,
          cues: ['نطاق العمل|نطاق المشروع|السكوب', 'scope is'],
        },
      },
    }),
    { ...CORE.attendance, optionalColumns: ['entity'] },
    CORE.agenda,
    defineTable('milestones', {
      heading: ['المراحل الرئيسة', 'Milestones'],
      hint: [
        'يُذكر الموعدان معًا: المعتمد في الخطة والمتوقع الآن.',
        'Keep both dates: the one in the approved plan and the one now expected.',
      ],
      cues: [
        'المراحل الرئيسية|معالم المشروع|موعد التسليم|موعد الإطلاق|الموعد المعتمد|الإطلاق التجريبي|ميعاد التسليم|مايلستون',
        'milestone|milestones|go live|baseline date|delivery date|has slipped to|originally planned for',
      ],
      columns: {
        milestone: ['المرحلة', 'Milestone'],
        baselineDate: { label: ['الموعد المعتمد', 'Baseline date'], type: 'date' },
        forecastDate: { label: ['الموعد المتوقع', 'Forecast date'], type: 'date' },
        status: COLUMNS.status,
      },
    }),
    defineTable('project-issues', {
      heading: ['المشكلات القائمة', 'Issues'],
      hint: [
        'ما وقع فعلًا ويؤثر في المشروع الآن.',
        'What has already happened and affects the project now.',
      ],
      cues: [
        'المشكلات القائمة|سجل المشكلات|المشكلة الحالية|واجهتنا مشكلة|عندنا مشكلة|عنا مشكلة|حصلت مشكلة|صارت مشكلة|أخطاء حرجة',
        'open issue|open issues|issue log|we have an issue|we ran into|the current issue|critical bug|outage|timeout',
      ],
      columns: { issue: ['المشكلة', 'Issue'], impact: ['الأثر', 'Impact'], owner: COLUMNS.owner },
    }),
    defineTable('project-risks', {
      heading: ['المخاطر', 'Risks'],
      hint: [
        'ما قد يقع ولم يقع بعد، وما اتُّفق عليه للحد منه.',
        'What may happen and has not yet, with the agreed mitigation.',
      ],
      cues: [
        'سجل المخاطر|أبرز المخاطر|هناك خطر|فيه خطر|خطر محتمل|احتمال تأخر|خطة التخفيف|ريسك',
        'risk register|there is a risk|main risk|biggest risk|new risk|mitigation|to mitigate',
      ],
      columns: {
        risk: ['الخطر', 'Risk'],
        likelihood: { label: ['الاحتمالية', 'Likelihood'], choices: CHOICES.riskLevel },
        severity: COLUMNS.severity,
        mitigation: ['المعالجة', 'Mitigation'],
      },
    }),
    defineTable('change-requests', {
      heading: ['طلبات التغيير', 'Change requests'],
      hint: [
        'كل تغيير مطلوب وأثره في المدة والتكلفة. الطلب لا يعني الموافقة.',
        'Each requested change with its effect on time and cost. Requested is not approved.',
      ],
      cues: [
        'طلب تغيير|طلب التغيير|طلبات التغيير|أمر تغيير|أمر تغييري|تغيير النطاق|خارج النطاق',
        'change request|change requests|change order|variation order|scope change|out of scope',
      ],
      columns: {
        change: ['التغيير', 'Change'],
        timeImpact: ['الأثر الزمني', 'Time impact'],
        costImpact: { label: ['الأثر المالي', 'Cost impact'], type: 'money' },
        decision: COLUMNS.decision,
      },
    }),
    CORE.discussions,
    CORE.decisions,
    { ...CORE.actions, optionalColumns: ['priority'] },
    SECTIONS.nextMeeting,
  ],
  signatureRoles: [
    defineRole('chair', ['مدير المشروع', 'Project manager'], 'مديرة المشروع'),
    defineRole('other', ['راعي المشروع', 'Sponsor'], 'راعية المشروع'),
  ],
})
