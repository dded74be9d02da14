import { defineList, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { SECTIONS } from '../shared/sections.ts'

export const teamMeeting = defineTemplate({
  id: 'team-meeting',
  category: 'business',
  name: ['اجتماع فريق العمل', 'Team meeting'],
  description: ['متابعة العمل وتوزيع المهام.', 'Review work and assign tasks.'],
  layout: 'brief',
  instructions:
    'This template suits any recording. When the recording is not a team meeting, leave the team sections empty instead of fitting unrelated speech into them.',
  sections: [
    SECTIONS.summary,
    CORE.attendance,
    CORE.agenda,
    defineTable('member-updates', {
      heading: ['مستجدات الفريق', 'Team updates'],
      hint: [
        'صف لكل عضو عرض ما أنجزه وما سيعمل عليه. يُترك فارغًا إن لم يعرض الأعضاء مستجداتهم.',
        'One row per person who reported what they finished and what comes next. Empty unless people report in turn.',
      ],
      cues: [
        'من جهتي أنجزت|من ناحيتي خلصت|أنجزت هذا الأسبوع|الأسبوع الماضي أنجزنا|انتهيت من|أنا خلصت|اشتغلت على|آخر المستجدات عندي',
        "my update|update from my side|last week i finished|i've finished|i have finished|i completed|i've been working on",
      ],
      columns: {
        name: COLUMNS.name,
        completedWork: ['ما أُنجز', 'Completed work'],
        nextStep: ['الخطوة التالية', 'Next step'],
      },
    }),
    CORE.discussions,
    CORE.decisions,
    { ...CORE.actions, optionalColumns: ['priority'] },
    defineTable('blockers', {
      heading: ['العوائق', 'Blockers'],
      hint: [
        'ما يوقف العمل الآن، والدعم الذي طُلب لإزالته.',
        'What is stopping work now, and the help that was asked for.',
      ],
      cues: [
        'العائق الوحيد|العائق الرئيسي|عندنا عائق|عندي عائق|يعيق العمل|اللي معطلنا|اللي موقفنا|الشغل واقف|ما نقدر نكمل|مش قادرين نكمل|ما فينا نكمل',
        "blocker|blockers|blocked by|blocked on|stuck on|holding us up|can't proceed until",
      ],
      columns: {
        blocker: ['العائق', 'Blocker'],
        supportNeeded: ['الدعم المطلوب', 'Support needed'],
      },
    }),
    defineList('deferred-topics', {
      heading: ['موضوعات مؤجلة', 'Deferred topics'],
      hint: [
        'ما طُرح وأُرجئ بحثه إلى وقت لاحق.',
        'Topics that were raised and left for another time.',
      ],
      cues: [
        'نؤجل الموضوع|نؤجل هذا الموضوع|تأجيل الموضوع|نرجئ النقاش|نأجل الموضوع|نأجلها|نخليها بعدين|نرجع لها لاحقا|منحكي فيها بعدين',
        'park that|park this|parking lot|defer this|come back to that later|leave that for next time|take that offline',
      ],
    }),
    SECTIONS.nextMeeting,
  ],
  signatureRoles: [defineRole('secretary', ['مُعِدّ المحضر', 'Prepared by'], 'مُعِدّة المحضر')],
})
