import {
  defineFields,
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const emergencyCommittee = defineTemplate({
  id: 'emergency-committee',
  category: 'government',
  name: ['لجنة الطوارئ والأزمات', 'Emergency committee'],
  description: ['تقدير الموقف وتوجيه الاستجابة.', 'Assess the situation and direct the response.'],
  layout: 'form',
  decisionNoun: 'directive',
  classification: 'restricted',
  instructions:
    'The minutes are a snapshot at one time. A later figure replaces an earlier one from the same source; never add up separate reports. Keep confirmed facts apart from preliminary ones and from forecasts. Give the hour at which an order falls due when it is spoken.',
  sections: [
    defineFields('incident', {
      heading: ['بيانات الحالة', 'Incident'],
      isRequired: true,
      hint: [
        'نوع الحالة وموقعها، ومستوى التأهب كما أُعلن فقط.',
        'The type and location of the incident, and the alert level only as declared.',
      ],
      cues: [
        'نوع الحالة|نوع الحادث|موقع الحادث|مستوى التأهب|درجة التأهب|مستوى الإنذار|حالة الطوارئ|آخر تحديث',
        'incident type|incident location|alert level|state of emergency|major incident|latest update',
      ],
      columns: {
        incidentType: {
          label: ['نوع الحالة', 'Incident type'],
          cues: [
            'نوع الحادث|الحالة عبارة عن|الحادث عبارة عن',
            'the incident is a|we are dealing with',
          ],
        },
        location: {
          ...COLUMNS.location,
          cues: [
            'موقع الحادث|موقع الحالة|المنطقة المتضررة',
            'incident location is|the affected area is',
          ],
        },
        alertLevel: {
          label: ['مستوى التأهب', 'Alert level'],
          cues: [
            'درجة التأهب|مستوى الإنذار|رفع التأهب إلى',
            'alert level is|raise the alert to|alert level to',
          ],
        },
        reportTime: {
          label: ['وقت التحديث', 'Report time'],
          type: 'time',
          cues: ['الموقف حتى الساعة|آخر تحديث الساعة', 'situation as of|latest update at'],
        },
      },
    }),
    defineParagraph('situation', {
      heading: ['الموقف الراهن', 'Situation'],
      isRequired: true,
      hint: [
        'أحدث الوقائع أولًا، ثم التوقعات مع مصدرها.',
        'The latest facts first, then the forecast with its source.',
      ],
      cues: [
        'الموقف الراهن|الموقف الحالي|الوضع الحالي|الوضع الميداني|تحت السيطرة|توقعات الأرصاد|الوضع الحين|الوضع دلوقتي|الوضع هلق',
        'current situation|situation report|situation on the ground|under control|weather forecast|as things stand',
      ],
    }),
    defineTable('incident-impact', {
      heading: ['الإصابات والأضرار', 'Impact'],
      hint: [
        'كل رقم مع مصدره، وهل هو مؤكد أم أولي. لا تُجمع أرقام بلاغات مختلفة.',
        'Each figure with its source and whether it is confirmed. Never add up separate reports.',
      ],
      cues: [
        'الإصابات|إصابات|المصابين|وفيات|مفقودين|محتجزين|حصر الأضرار|منازل متضررة|تم إخلاء|الجرحى',
        'casualties|injuries|injured|fatalities|missing persons|damage assessment|homes damaged|have been evacuated',
      ],
      columns: {
        item: COLUMNS.item,
        affectedCount: { label: ['العدد', 'Number'], type: 'number' },
        reporter: ['المصدر', 'Source'],
        verification: {
          label: ['التحقق', 'Verification'],
          choices: {
            confirmed: {
              label: ['مؤكد', 'Confirmed'],
              tone: 'positive',
              cues: ['مؤكدة|تم التأكد|تأكدنا', 'verified'],
            },
            preliminary: {
              label: ['أولي', 'Preliminary'],
              tone: 'warning',
              cues: [
                'أولية|مبدئي|مبدئية|غير مؤكد|غير مؤكدة',
                'unconfirmed|not confirmed|provisional|initial estimate',
              ],
            },
          },
        },
      },
    }),
    defineList('response-objectives', {
      heading: ['أهداف المرحلة', 'Objectives'],
      hint: [
        'ما يجب تحقيقه قبل الإحاطة القادمة، بترتيب الأولوية.',
        'What must be achieved before the next briefing, in order of priority.',
      ],
      cues: [
        'أهداف المرحلة|الأولوية الآن|الأولوية القصوى|أولويتنا|هدفنا خلال الساعات|أهم شي الحين|أهم حاجة دلوقتي',
        'operational objectives|immediate priority|our first priority|top priority|objectives for the next',
      ],
    }),
    CORE.decisions,
    {
      ...CORE.actions,
      heading: { ar: 'التكليفات', en: 'Assignments' },
      optionalColumns: ['entity', 'dueTime'],
    },
    defineTable('event-log', {
      heading: ['تسلسل الأحداث', 'Timeline'],
      hint: [
        'وقت وقوع الحدث كما ذُكر، لا وقت ذكره في الاجتماع.',
        'The stated time of each event, not the time at which it was mentioned.',
      ],
      cues: [
        'تسلسل الأحداث|ورد البلاغ|أول بلاغ|تلقينا البلاغ|جانا البلاغ|وصلت الفرق|باشرت الفرق|وقع الحادث',
        'sequence of events|first call came in|first report came in|crews arrived|arrived on scene|the incident began',
      ],
      columns: {
        time: { label: ['الوقت', 'Time'], type: 'time' },
        event: ['الحدث', 'Event'],
        entity: COLUMNS.entity,
      },
    }),
    defineTable('response-resources', {
      heading: ['الموارد والإمكانات', 'Resources'],
      hint: [
        'الفرق والمعدات ومراكز الإيواء: المتاح منها والمطلوب.',
        'Teams, equipment and shelters: what is available and what is needed.',
      ],
      cues: [
        'الموارد المتاحة|الإمكانات المتاحة|فرق الإنقاذ|فرق ميدانية|سيارات إسعاف|عربيات إسعاف|مضخات|مراكز الإيواء|مركز إيواء|نحتاج تعزيز',
        'available resources|rescue teams|ambulances|pumps|generators|shelters|need reinforcements|mutual aid',
      ],
      columns: {
        resource: ['المورد', 'Resource'],
        availableQuantity: ['المتاح', 'Available'],
        requiredQuantity: ['المطلوب', 'Required'],
        entity: COLUMNS.entity,
      },
    }),
    defineParagraph('public-message', {
      heading: ['الرسالة الإعلامية', 'Public message'],
      hint: [
        'النص المتفق على نشره، والمتحدث المخوَّل به.',
        'The wording agreed for release, and the authorised spokesperson.',
      ],
      cues: [
        'الرسالة الإعلامية|بيان صحفي|البيان الصحفي|بيان إعلامي|المتحدث الرسمي|الناطق الإعلامي|رسائل تحذيرية|نطلع بيان',
        'public message|press release|press statement|media statement|spokesperson|public warning',
      ],
    }),
    SECTIONS.nextMeeting,
    { ...CORE.attendance, optionalColumns: ['entity'] },
    { ...CORE.agenda, isHidden: true },
    { ...CORE.discussions, isHidden: true },
  ],
  signatureRoles: [
    ROLES.chair,
    defineRole('secretary', ['ضابط العمليات', 'Operations officer'], 'ضابطة العمليات'),
  ],
})
