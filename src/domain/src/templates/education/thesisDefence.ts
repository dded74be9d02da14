import {
  defineFields,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE, HIDDEN_TOPIC_SECTIONS } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const thesisDefence = defineTemplate({
  id: 'thesis-defence',
  category: 'education',
  name: ['مناقشة رسالة علمية', 'Thesis defence'],
  description: ['توثيق المناقشة والحكم على الرسالة.', 'Record the examination and its verdict.'],
  layout: 'form',
  title: ['محضر مناقشة رسالة علمية', 'Minutes of a thesis defence'],
  quorum: { rule: 'all' },
  opening: {
    ar: 'اجتمعت اللجنة {dateAndVenue}، لمناقشة الرسالة المبيَّنة أدناه والحكم عليها.',
    en: 'The committee met {dateAndVenue}, to examine the thesis below.',
  },
  closing: FORMULAS.committeeClosing,
  firstAnnexSectionId: 'endorsement',
  instructions:
    "The minutes concern one student, who is not a member of the committee. Record the verdict and grade only as announced; an examiner's praise or criticism is not a verdict. Never translate the thesis title.",
  sections: [
    defineFields('thesis-details', {
      heading: ['بيانات الرسالة', 'Thesis'],
      isRequired: true,
      hint: [
        'كما أُعلنت في افتتاح المناقشة. يُكتب العنوان بنصه ولغته.',
        'As announced at the opening. Give the title verbatim, in its own language.',
      ],
      cues: [
        'مناقشة رسالة|مناقشة الرسالة|مناقشة أطروحة|الرسالة المقدمة من|لنيل درجة|للحصول على درجة|عنوان الرسالة|تحت إشراف|المشرف|المشرفة',
        'thesis defence|thesis defense|thesis entitled|thesis titled|dissertation entitled|for the degree of|supervised by|the candidate is',
      ],
      columns: {
        student: {
          ...COLUMNS.student,
          cues: [
            'المقدمة من الطالب|المقدمة من الطالبة|المقدمة من الباحث|المقدمة من الباحثة|المقدمة من|رسالة الطالب|رسالة الطالبة',
            'submitted by|the candidate is|our candidate today is',
          ],
        },
        studentId: COLUMNS.studentId,
        programme: COLUMNS.programme,
        degree: COLUMNS.degree,
        thesisTitle: {
          ...COLUMNS.thesisTitle,
          cues: ['بعنوان|وعنوانها|تحت عنوان|الموسومة', 'entitled|titled|the title is'],
        },
        supervisor: {
          label: ['المشرف', 'Supervisor'],
          cues: [
            'بإشراف|تحت إشراف|أشرف عليها',
            'supervised by|under the supervision of|the supervisor is',
          ],
        },
      },
    }),
    {
      ...CORE.attendance,
      heading: { ar: 'لجنة المناقشة', en: 'Examining committee' },
      optionalColumns: ['jobTitle', 'entity'],
    },
    defineParagraph('thesis-summary', {
      heading: ['ملخص العرض', 'Presentation'],
      hint: [
        'مشكلة البحث ومنهجه وأبرز نتائجه كما عرضها الطالب.',
        'The research problem, method and main findings as the student presented them.',
      ],
      cues: [
        'مشكلة البحث|مشكلة الدراسة|هدفت الدراسة|تهدف الدراسة|تهدف الرسالة|منهج الدراسة|عينة الدراسة|توصلت الدراسة|أظهرت النتائج|البحث بتاعي|شملت العينة|المجموعة التجريبية|عرض الباحث|ملخص الرسالة',
        'research problem|research question|my thesis|this thesis examines|the study aims|the study found|my findings|the results show|i looked at how|summary of the thesis',
      ],
    }),
    defineTable('examiner-questions', {
      heading: ['أسئلة المناقشين', "Examiners' questions"],
      hint: [
        'الأسئلة الجوهرية وردّ الطالب عليها، دون المجاملات والملاحظات الطباعية.',
        "Substantive questions and the student's answers, without courtesies or typographical remarks.",
      ],
      cues: [
        'سؤالي الأول|سؤالي الثاني|سؤالي للباحث|سؤالي للباحثة|لماذا اخترت|ليش اخترت|ليه اخترت|كيف تفسر|كيف تفسرين|على أي أساس|ملاحظات المناقشين|أسئلة المناقشين',
        'my first question|my second question|my question is|why did you choose|how do you explain|how did you validate|can you justify|examiner comments',
      ],
      columns: {
        examiner: ['المناقش', 'Examiner'],
        question: COLUMNS.question,
        response: COLUMNS.response,
      },
    }),
    defineFields('thesis-verdict', {
      heading: ['حكم اللجنة', 'Verdict'],
      isRequired: true,
      hint: [
        'الحكم كما أُعلن بعد المداولة. الثناء على الرسالة ليس حكمًا.',
        'The verdict as announced after deliberation. Praise is not a verdict.',
      ],
      cues: [
        'بعد المداولة|قررت اللجنة|قررت لجنة المناقشة|توصي اللجنة|أوصت اللجنة|قبول الرسالة|تسليم التعديلات|منح الرسالة|تسليم النسخة المعدلة',
        'after deliberation|the committee has decided|the committee recommends|the examiners recommend|the verdict is|the thesis is accepted|corrections are due|joint recommendation|corrected thesis',
      ],
      columns: {
        result: {
          label: ['النتيجة', 'Result'],
          cues: ['قررت اللجنة|حكم اللجنة', 'the verdict is|the outcome is'],
          choices: {
            accepted: {
              label: ['قبول الرسالة والتوصية بمنح الدرجة', 'Accepted as submitted'],
              tone: 'positive',
              cues: [
                'دون تعديلات|بدون تعديلات|قبول الرسالة كما هي|بصورتها الحالية',
                'without corrections|with no corrections|accepted as it stands',
              ],
            },
            accepted_with_corrections: {
              label: ['قبولها مع تعديلات', 'Accepted with corrections'],
              tone: 'positive',
              cues: [
                'مع إجراء التعديلات|مع إجراء بعض التعديلات|مع تعديلات|مع التعديلات|بعد إجراء التعديلات',
                'with minor corrections|with corrections|subject to corrections|subject to minor corrections|with minor revisions',
              ],
            },
            re_examination: {
              label: ['إعادة مناقشتها بعد استكمال النقص', 'Re-examination'],
              tone: 'warning',
              cues: [
                'إعادة المناقشة|إعادة مناقشتها|استكمال أوجه النقص',
                'revise and resubmit|second defence|second viva',
              ],
            },
            rejected: {
              label: ['عدم قبولها', 'Rejected'],
              tone: 'negative',
              cues: [
                'عدم قبول الرسالة|رفض الرسالة|عدم صلاحية الرسالة',
                'thesis is not accepted|reject the thesis',
              ],
            },
          },
        },
        grade: {
          label: ['التقدير', 'Grade'],
          cues: ['بتقدير|الرسالة تقدير', 'with a grade of|the grade is'],
        },
        correctionDeadline: {
          label: ['موعد تسليم التعديلات', 'Correction deadline'],
          type: 'date',
          cues: [
            'تسليم التعديلات|في موعد أقصاه|في مدة لا تتجاوز',
            'corrections are due|submit the corrections by|no later than',
          ],
        },
        verifier: {
          label: ['المفوَّض بالتحقق', 'Verifier'],
          cues: [
            'وتفويض|يتحقق منها|يراجع التعديلات',
            'verified by|checked by|to the satisfaction of',
          ],
        },
      },
    }),
    defineTable('corrections', {
      heading: ['التعديلات المطلوبة', 'Required corrections'],
      hint: [
        'ما ألزمت به اللجنة مع موضعه من الرسالة، دون الاقتراحات الاختيارية.',
        'What the committee required and where in the thesis, without optional suggestions.',
      ],
      cues: [
        'التعديلات المطلوبة|يجب تعديل|يلزم تعديل|إعادة صياغة|تحديث المراجع|لازم تعدل|لازم تعدلي|لازم تضيف|لازم تضيفي|تعديل العنوان|نضيف إلى|الخطأ نفسه|تصحيح الجداول|النسخة المعدلة',
        'required corrections|you must revise|you need to add|must be corrected|needs to be rewritten|update the references|list of corrections|ought to be in the thesis',
      ],
      columns: {
        chapterOrPage: ['الموضع', 'Chapter or page'],
        correction: ['التعديل', 'Correction'],
      },
    }),
    ...HIDDEN_TOPIC_SECTIONS,
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
  ],
  signatureRoles: [
    // The rapporteur of an examining committee presides over it.
    { ...ROLES.rapporteur, holder: 'chair' },
    defineRole('other', ['المناقش الداخلي', 'Internal examiner'], 'المناقِشة الداخلية'),
    defineRole('other', ['المناقش الخارجي', 'External examiner'], 'المناقِشة الخارجية'),
  ],
})
