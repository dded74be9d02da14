import { compileCues } from '#src/pipeline/language/cues.ts'

export const DEADLINE_LEAD_CUES = compileCues(`
  [في|ب]موعد[ه|ها|ك], الموعد, ميعاد, آخر [مهلة|موعد|أجل], صباح, مساء, من [هنا], لنهار, ليوم, لين, غايته, حدك, ماكسيموم, (مع|عند)(ك|كم), أقصى [حد|شي|حاجة], أقصاها, أقصاه, [ب]حد أقصى, كحد أقصى, ذلك, قبل, [ل]حد, لغاية, حتى, بحلول, [ب]تاريخ, يوم, نهار, في, آخرك, (لا|ما) (ي|ت)(تجاوز|تعدى|تأخر) [عن], ال, deadline, الديدلاين
  by, before, on [or], for, until, due, no later than, this, latest, the, close of (business|play), first thing, end of day, eod
`)

export const DEADLINE_QUESTION_CUES = compileCues(`
  ^[*] [*] [ل|إلى |لحد |لين ](متى|إمتى|إيمتى|ميتين|وقتاش|شوكت|فوقاش) [*] [*]$, ^[*] (by|for|till|until) when$, ^[*] when [by|for]$, when (do|would) you (need|want|like), what's (the|my) deadline, ^[*] how soon$
`)

/** The date after one of these is not the deadline. */
export const EXCLUDED_DATE_CUES = compileCues(
  '(not|instead of|rather than|after|مو|مش|مب|وليس|بدل|بدال|بدلا من|بعد|عقب) [on|this|the|يوم]$'
)
/** The date after one of these belongs to an event that the task is about. */
export const EVENT_DATE_CUES = compileCues(`
  (book|reserve|hire) (the|a|an|us) ... for [the]$, (reschedule|postpone|cancel|move) (the|this)$, *حجز* [*] [*] ليوم$, عن (حادث|واقع|اجتماع|جلس)[ة] [يوم]$
  (for|about) (the|our|their) {[*] (meeting|board|committee|council)} [*] * on [the]$, (tell|inform|notify|remind|announce)* ... that {the$}_*
  (ل|عن |بخصوص )(حفل|حفلة|رحلة|زيارة|اختبار|امتحان|ورشة|فعالية) [يوم]$, (اللي|المقرر|المقررة) [في] [يوم]$, *(بلغ|خبر|خطر)* [*] [*] [ب](أن|أنه|إنو) ال*
`)
/** After one of these, the next meeting is the deadline. */
export const MEETING_LIMIT_CUES = compileCues(
  'قبل, في, إلى, لحد, لغاية, حتى, (ل|ب)*(جلس|اجتماع)*, by, before, for, at, to, of, until'
)
export const EXTENSION_CUES = compileCues(`
  (خل|خلي|خلوها|نخلي|اجعل|لنجعل|مد|مدد)(ه|ها) {علي*|عند*}, (أمهل|مهل)*ني, (الأسلم|أضمن|أريح|أنسب), ضيق, (ما|مش) [ب|ه][أ]لحق
  make (it|that), (can|could|may) (i|we) (have|say|push|do), is (tight|better|safer|more realistic), *'s (tight|better|safer), would be (better|safer|easier)
`)
export const FIRST_STEP_CUES = compileCues(
  '[س|ب|ه|ح][أ|ن](بدأ|بدي|بتدي|بلش|باشر|شرع), start[ed], begin, get (going|cracking)'
)

export const DEADLINE_TAIL_CUES = compileCues(
  '[الأمر|الموضوع|هذا|هو] (عاجل|مستعجل|ضروري), بالكثير, كحد أقصى, على أبعد تقدير, at the latest, latest, itself, eod'
)

export const TIME_LIMIT_CUES = compileCues(`
  قبل, لحد, لغاية, بحلول, خلال, غضون, [ب]ظرف, أقصاه, أقصى, بالكثير, مهلة, آخر[ك], نهاية, يتجاوز, جاهز[ة], الديدلاين
  by, before, due, within, later than, latest, deadline, ready
`)
