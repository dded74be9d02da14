import {
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { SECTIONS } from '../shared/sections.ts'

export const bilateralTalks = defineTemplate({
  id: 'bilateral-talks',
  category: 'government',
  name: ['مباحثات ثنائية', 'Bilateral talks'],
  description: [
    'توثيق مواقف الجانبين وتفاهماتهما.',
    "Record both sides' positions and understandings.",
  ],
  layout: 'council',
  decisionNoun: 'agreement',
  classification: 'restricted',
  title: ['محضر مباحثات ثنائية[: {bodyName}]', 'Minutes of bilateral talks[: {bodyName}]'],
  opening: {
    ar: 'عقد الجانبان جلسة مباحثات {dateAndVenue}، تناولا فيها الموضوعات الآتية.',
    en: 'The two sides held talks {dateAndVenue}, on the following matters.',
  },
  closing: {
    ar: 'حُرِّر هذا المحضر من نسختين أصليتين، لكل جانب نسخة.',
    en: 'Done in two originals, one for each side.',
  },
  firstAnnexSectionId: 'attendance',
  instructions:
    'Treat the two sides with strict parity, the host first. There is no chair and no vote. Keep the force of each verb: welcoming (رحّب) or taking note (أحاط علمًا) is not agreeing (وافق). Attribute positions to a side, not a person.',
  sections: [
    defineTable('parties', {
      heading: ['الجانبان', 'The two sides'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'الاسم الرسمي لكل جانب ورئيس وفده، بدءًا بالمضيف.',
        "Each side's official name and head of delegation, the host first.",
      ],
      columns: {
        officialName: ['الاسم الرسمي', 'Official name'],
        headOfDelegation: ['رئيس الوفد', 'Head of delegation'],
      },
    }),
    defineParagraph('opening-statements', {
      heading: ['الكلمتان الافتتاحيتان', 'Opening statements'],
      hint: [
        'كلمة المضيف ثم كلمة الضيف، بقدر متساوٍ.',
        "The host's statement and then the guest's, at equal length.",
      ],
      cues: [
        'الوفد المرافق|نرحب بالوفد|العلاقات الثنائية|عمق العلاقات|حفاوة الاستقبال|حسن الاستقبال|كرم الضيافة',
        'your delegation|welcome the delegation|bilateral relations|warm welcome|your hospitality|ties between',
      ],
    }),
    CORE.agenda,
    defineTable('side-positions', {
      heading: ['مجالات التعاون', 'Areas of cooperation'],
      isRequired: true,
      hint: [
        'موقف كل جانب بقوة لفظه: «رحّب» ليست «وافق».',
        'Each side\'s position with the force of its own verb: "welcomed" is not "agreed".',
      ],
      cues: [
        'مجالات التعاون|التعاون في مجال|يقترح جانبنا|يرى جانبنا|من جانبنا|موقف بلادي|نرحب بالمقترح|تبادل الخبرات',
        'areas of cooperation|cooperation in the field of|our side proposes|our delegation proposes|for our part|we welcome the proposal|exchange of expertise',
      ],
      columns: {
        subject: COLUMNS.subject,
        hostPosition: ['موقف الجانب المضيف', 'Host position'],
        guestPosition: ['موقف الجانب الضيف', 'Guest position'],
      },
    }),
    { ...CORE.discussions, isHidden: true },
    CORE.decisions,
    defineTable('instruments', {
      heading: ['الاتفاقيات ومذكرات التفاهم', 'Agreements and MoUs'],
      hint: [
        'كل وثيقة والمرحلة التي ذُكر أنها بلغتها.',
        'Each instrument and the stage that it was said to have reached.',
      ],
      cues: [
        'مذكرة تفاهم|مذكرة التفاهم|مشروع اتفاقية|مشروع الاتفاقية|اتفاقية تعاون|بروتوكول تعاون|البرنامج التنفيذي|بالأحرف الأولى',
        'memorandum of understanding|mou|draft agreement|cooperation agreement|executive programme|letter of intent',
      ],
      columns: {
        document: ['الوثيقة', 'Document'],
        stage: {
          label: ['المرحلة', 'Stage'],
          choices: {
            proposed: {
              label: ['مقترحة', 'Proposed'],
              cues: ['مسودة|قيد الدراسة', 'in draft|under consideration'],
            },
            initialled: {
              label: ['موقعة بالأحرف الأولى', 'Initialled'],
              cues: ['بالأحرف الأولى|تم التوقيع بالأحرف الأولى', 'initialed'],
            },
            signed: {
              label: ['موقعة', 'Signed'],
              tone: 'positive',
              cues: ['تم التوقيع|جرى توقيع|وقع الجانبان', 'was concluded'],
            },
          },
        },
      },
    }),
    defineList('pending-matters', {
      heading: ['مسائل قيد التشاور', 'For further consultation'],
      hint: [
        'ما لم يُحسم، بصياغة محايدة لا تلقي لومًا على أي جانب.',
        'What was left open, worded neutrally and without blame.',
      ],
      cues: [
        'مزيد من التشاور|مواصلة التشاور|قيد التشاور|القنوات الدبلوماسية|الرجوع إلى الجهات المختصة|نرجع لحكومتنا',
        'further consultation|further consultations|diplomatic channels|consult our capital|refer back to our government|remains under discussion',
      ],
    }),
    {
      ...CORE.actions,
      heading: { ar: 'خطوات المتابعة', en: 'Next steps' },
      optionalColumns: ['entity'],
    },
    SECTIONS.nextMeeting,
    {
      ...CORE.attendance,
      heading: { ar: 'ملحق: أعضاء الوفدين', en: 'Annex: delegations' },
      optionalColumns: ['entity', 'jobTitle'],
    },
  ],
  signatureRoles: [
    defineRole('other', ['عن الجانب المضيف', 'For the host']),
    defineRole('other', ['عن الجانب الضيف', 'For the guest']),
  ],
})
