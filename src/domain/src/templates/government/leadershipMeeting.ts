import { defineList, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const leadershipMeeting = defineTemplate({
  id: 'leadership-meeting',
  category: 'government',
  name: ['اجتماع القيادات', 'Leadership meeting'],
  description: ['متابعة القطاعات وإصدار التوجيهات.', 'Review sectors and issue directives.'],
  layout: 'brief',
  decisionNoun: 'directive',
  instructions:
    "Only the chair issues directives; a deputy's request or suggestion is not one. Address each directive to the sector named, and record no vote.",
  sections: [
    SECTIONS.summary,
    CORE.decisions,
    {
      ...CORE.actions,
      heading: { ar: 'التكليفات', en: 'Assignments' },
      optionalColumns: ['entity'],
    },
    SECTIONS.followUp,
    defineTable('sector-reports', {
      heading: ['تقارير القطاعات', 'Sector reports'],
      hint: [
        'صف لكل قطاع قدَّم تقريره: منجزاته وتحدياته وما طلبه من دعم.',
        'One row per sector that reported: its achievements, its challenges and the support it asked for.',
      ],
      cues: [
        'تقرير الوكالة|تقرير القطاع|أنجزت الوكالة|حقق القطاع|أبرز المنجزات|أبرز التحديات|عندنا في الوكالة|إحنا في القطاع|نحتاج دعم معاليكم',
        'sector report|in my sector|our directorate|our division delivered|key achievements|main challenges|we need your support',
      ],
      columns: {
        sector: ['القطاع', 'Sector'],
        achievements: ['المنجزات', 'Achievements'],
        challenges: ['التحديات', 'Challenges'],
        supportNeeded: ['الدعم المطلوب', 'Support needed'],
      },
    }),
    defineTable('strategic-initiatives', {
      heading: ['المبادرات الاستراتيجية', 'Strategic initiatives'],
      hint: [
        'نسبة الإنجاز والحالة كما عُرضتا، دون تقدير.',
        'Completion and status as reported, never estimated.',
      ],
      cues: [
        'المبادرات الاستراتيجية|المبادرة الاستراتيجية|محفظة المبادرات|إنجاز المبادرة|إنجاز مبادرة|المبادرة متأخرة|الهدف الاستراتيجي|برنامج التحول',
        'strategic initiative|strategic initiatives|initiative portfolio|the initiative is|strategic objective|transformation programme|transformation program',
      ],
      columns: {
        initiative: ['المبادرة', 'Initiative'],
        objective: ['الهدف', 'Objective'],
        completion: COLUMNS.completion,
        status: COLUMNS.status,
      },
    }),
    defineTable('incoming-orders', {
      heading: ['الأوامر والمعاملات الواردة', 'Incoming correspondence'],
      hint: [
        'المعاملات التي تنتظر ردًا، والجهة الواردة منها، ومهلة الرد.',
        'Items awaiting a reply, with the sender and the deadline.',
      ],
      cues: [
        'المعاملات الواردة|وردنا خطاب|وردتنا برقية|وردتنا معاملة|وصلنا كتاب|جانا خطاب|إجانا كتاب|الأمر السامي|مهلة الرد',
        'incoming correspondence|received a letter from|a letter has come from|awaiting our reply|reply is due|response is due',
      ],
      columns: {
        referenceNumber: COLUMNS.referenceNumber,
        entity: COLUMNS.entity,
        subject: COLUMNS.subject,
        dueDate: COLUMNS.dueDate,
      },
    }),
    defineList('escalations', {
      heading: ['ما يُرفع إلى الجهات العليا', 'For higher authority'],
      hint: [
        'ما يتجاوز صلاحية رئيس الاجتماع وتقرر رفعه.',
        "Matters beyond the chair's powers that are to be submitted upward.",
      ],
      cues: [
        'الرفع للمقام السامي|الرفع لمجلس الوزراء|يرفع لمعالي|الرفع لمعالي|نرفعه للوزير|نرفعها لمجلس الإدارة|الجهات العليا|خارج صلاحياتنا|مش من صلاحياتنا',
        'escalate to the minister|submit to the minister|refer to the cabinet|escalate to the board|higher authority|beyond our authority',
      ],
    }),
    CORE.agenda,
    CORE.discussions,
    { ...CORE.attendance, optionalColumns: ['jobTitle'] },
  ],
  signatureRoles: [
    ROLES.chair,
    defineRole('secretary', ['مدير المكتب', 'Chief of office'], 'مديرة المكتب'),
  ],
})
