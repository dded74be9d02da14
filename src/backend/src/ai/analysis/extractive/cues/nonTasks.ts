import { compileCues } from '#src/pipeline/language/cues.ts'
import { ARABIC_WORK_VERB, ENGLISH_WORK_VERB } from './work.ts'

/** The work is already someone's routine. */
export const STANDING_DUTY_CUES = compileCues(`
  @ (always|usually|normally), for years, (every|each) * (anyway|as usual|as always), @ {will|to} *s ... (every|each) (day|week|month|quarter|term|year|*day)
  (@ [ب|ك](ي|ت)|أنا [*] (أ|ب))___* ... (كل (يوم|أسبوع|شهر|سنة|فصل|أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت)|من (زمان|سنين|سنوات|أسبوع|شهر|فترة)|كالعادة|دايما|دائما)
`)
export const MEETING_STEP_CUES = compileCues(`
  (pull|bring) up (the|that|your), (hand|pass) ... (round|around|down), <(you|please) read> * read {... (meter*|through|over|and|before)}, count the (votes|hands|ballots), keep time, briefly, in (the chat|a (minute|moment|second)), (cover|come to) ... later, باختصار, بإيجاز, في (دقيقة|دقيقتين|دقائق), [ب|ع]الشات, هذا البند, share (the|your) (dashboard|slides|deck|board)$
  [ا|ت](قرا|قري|قرئي|تلو|تل)[ي] (لنا|لينا|علينا), [ت]وزع[ي] ... (علينا|على (الأعضاء|الحضور|الحاضرين)), [ت](ناد|نادي|دخل|دخلي) [لنا] ال(مرشح|طالب|ضيف|متقدم)[ة], [ا|ت]فتح[ي] [لنا] (ملف|صفحة|جدول) ال*, [ت](عد|حسب)[ي] (الأصوات|الأيدي), [ا|ت](سجل|كتب|ثبت|دون)[ي] (اعتراض|تحفظ|غياب|حضور|انسحاب)*, [ا|ت](عط|عطي|دي|نطي)نا (ملخص|فكرة|نبذة|لمحة|موجز)*
  (next|this|first|last) item, phones (on|off|away), شير, [ا](كتب|سجل|ثبت|دون|قيد)[ي]ها [عندك] يا @$, (on|onto) [the] [big] (screen|projector), share [*] [*] screen, (على ال|عال|فال|في ال)(شاشة|بروجكتر|داتا شو), call ... to order, (on|to|at) page, your (phones|hands|seats), sign (your|the attendance), *فتح[ي] (التقرير|الملف|العرض), (update|brief|lead) us, read (out|us|the (minutes|motion|resolution)), (tak|do)* the (minutes|notes), (call|put) [it to] (the|a) (vote|question|roll)
  [س|ب|ه|ح](ي|ت)(قرأ|تلو|وضح|عرض|شرح|لخص)[ي|ين] (لنا|علينا|لينا), [س](ي|ت)(عرض|ستعرض) (@|تقرير*), فل(ي|ت)تفضل, بعد قليل, [ا](سجل|كتب|ثبت|دون)[ي] ... (في ال|بال)محضر$
`)
export const WISH_CUES = compileCues(
  '^(ألا|أفلا) (ينبغي|يجب|يلزم), one day$, to be (more|less|better), someday, some day, (يا ريت|ياريت|يا ليت|ليت|لازم|يجب|خاص) [على] (الناس|الكل|كل|كلنا|الواحد|الجميع), (people|everyone|everybody|we all) (need|needs|has|have) to, في يوم من الأيام, يوما ما'
)
export const TRAILING_CONDITION_CUES = compileCues(`
  ^{... (see|ask|check|find|know|confirm|establish)} ... (if|unless) {you|that*|possible|it's (okay|ok|alright)|i|need*|necessary|nobody|no one}
  ^{... *(شوف|سأل|تأكد|عرف|تحقق|ستفسر|شيك)*} ... (إذا|لو|في حال) {سمح*|تكرم*|ممكن|أمكن|بتريد|تقدر*|ما|بد*|تب*|حب*|تحب*|لزم|احتاج*}
`)

export const LAUGHTER_CUES = compileCues(
  "*ههه*, هاها*, خخخ*, [ب|ك|كن](أ|ن|ب)(مزح|هزر|تغشمر|تشاقى|فدلك), haha*, ha ha, lol, laughs, laughter, (just|only|i'm) (kidding|joking)"
)
/** The person is relieved of a task. */
export const RELEASE_CUES = compileCues(
  "@ (you're|you are|is|'s) (off the hook|excused)$, @ [أنت|أنتي] معف(ى|اة|ية)$"
)

/** «لا يا فهد، ...» answers Fahd's argument. */
export const REBUTTAL_CUES = compileCues('^لا يا @ {أنت*|أنا|آني|خل*}')
export const PROHIBITION_CUES = compileCues(`
  (^|@ )(لا|ما|بلاش) ت${ARABIC_WORK_VERB}[ش] {إلا|غير} {... (إلا|غير)}, (^|@ )مت${ARABIC_WORK_VERB}ش
  (^|@ )[please|you] (don't|do not|needn't|mustn't) [(need|have) to] ${ENGLISH_WORK_VERB}
`)
/** The request or promise is that of a document, or of an earlier time. */
export const QUOTATION_CUES = compileCues(`
  (كتب|كتبت|كتبوا|تنص|ينص|تقول|يقول|مكتوب) [لنا|فيه|فيها] <يرجى|نرجو|نأمل|يلتزم|على أن*>
  (says|said|wrote|writes|reads|states) <please|kindly|we will|we'll|i will|i'll>, @ was (going|meant|supposed) to, (كلفنا|كلفت|طلبنا من) @ ... (أمس|امبارح|و[قد ](سلم|أنجز|خلص)[ت][ه|ها])
`)
/** A journey, attendance or an event in someone's life, with no work attached. */
export const PERSONAL_EVENT_CUES = compileCues(`
  (@|أنا|آني) [راح|رح|سوف|غادي|باش] [س|ب|ه|ح|غ][ي|ت|أ](سافر|تقاعد|تزوج|تجوز|ولد|صل|زورنا|رجع من|ناقش رسالت*|حضر ال(مؤتمر|عزاء|جنازة|عرس|فرح)) {... (و[ب|س|ه|ح](ي|ت|أ|ب)__*|عشان|حتى|باش|ل___*)}
  can you make (it|*day), [ب]تقدر[ي|ين] (تحضر|تجي|تيجي)[ي|ين] (يوم|معنا|معانا|الاجتماع)
  (will|'ll|i'll|going to) (attend|arrive|retire|graduate|fly|travel|(start|return|finish) <on *day|in|from|next|tomorrow>) {... (and|to ${ENGLISH_WORK_VERB})}
`)
export const THIRD_PARTY_CUES = compileCues(`
  @ (من|تبع|بتاع|حق) ال(وزارة|بنك|شركة|بلدية|مديرية|هيئة|محافظة|أمانة), (مندوب|ممثل)[ة] ال* @
  @ (from|at|of) the (bank|ministry|council|county|city|agency|supplier|vendor|insurer[s]|regulator) <will|is>, ^(the|their) (applicant|auditor|landlord|inspector|lawyer|solicitor|rep) @
`)
