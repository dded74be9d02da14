import { compileCues, createWordSet, defineChoice } from '#src/pipeline/language/cues.ts'

export const BODY = defineChoice(`
  (المجلس|اللجنة) {ال(أعلى|عليا|مركزي|وزاري|وطني|سابق|قديم)[ة]}, مجلسنا, لجنتنا, الجمع العام, العمومية, الجمعية [العامة|العمومية], الهيئة, الفريق, الأعضاء, الحضور, الحاضرون, المجتمعون, الجميع, الجانبان, الجانبين, الطرفان, الطرفين, الوفدان, مجلس (الإدارة|القسم|الكلية)
  (the|this) (board|committee|council|panel|team|group|meeting|house|assembly|trustees|members|directors|examiners|governors|parties|agencies), (both|the two) (sides|parties|delegations), ^(board|committee|council|panel|members)
`)

/** Words that announce the conclusion of a discussion. */
export const CONCLUSION = defineChoice(`
  خلاص, خلص {${BODY}}, إذن, أجل, عجل, عيل, لعد, يبقى, صافي, معناها, معناتها, معناته, مالا, إمالا, عجب <ن*>, وعليه, لكان, بناء (عليه|على ذلك), لذلك, لذا, بالمحصلة, (عشان|علشان|مشان) (كذا|كده|كدا|هيك|جذي)
  then, khalas, in that case, therefore, accordingly
`)

/** Words with which the chair resumes after a question has been answered. */
export const RESUMPTION_CUES = compileCues(
  `{then} ${CONCLUSION}, زين, تمام, طيب, بالإجماع, بالأغلبية, right, good, okay`
)

export const HESITATIONS = createWordSet(
  'um uh erm er mm hmm uhm umm ah اه آه امم ممم إمم ااا يعني'
)

export const LEAD_IN_CUES = compileCues(`
  ${CONCLUSION}
  و, طيب, طب, تمام, ماشي [الحال], زين, إنزين, أوكي, أوك, ديل, حسنا, واخا, باهي, مزيان, منيح, كويس, حلو, ممتاز, جميل, عظيم, خوش, سمح, ناهي, مليح, واضح, صحيح, صح
  بقى, فهو, فهي, نعم, أيوه, أيوا, أيا, هيه, إيه, إي, آه, يعني, والله, بصراحة, طبعا, يلا, يالله, المهم, عموما, بس, ترى, على فكرة, بسم الله [الرحمن الرحيم], شكرا, يا (جماعة|إخوان|شباب), هلأ, هسة, دابا, الحين, دحين, دلوقتي, توا, الآن
  okay, ok, kay, so, and, but, well, right, all right, alright, fine, good, great, lovely, perfect, excellent, yes, yeah, yep, oh, wow, um, uh, erm, mm, hmm
  grand, aye, ta, cheers, righto, noted, now, anyway, also, honestly, basically, actually, look, i mean, you know, thanks, thank you, no worries, fair enough, very (well|good)
`)

export const TRAILING_CUES = compileCues(`
  إن شاء الله, إنشاء الله, إنشالله, بإذن الله, لو (سمحت|سمحتي|تكرمت|تكرمتي), إذا (سمحت|ممكن|بتريد), من فضلك, عافاك, الله (يخليك|يعافيك|يحفظك|يسلمك), يا (جماعة|إخوان), تمام, ماشي, خلاص, يعني, شكرا, [ا]تفضل[ي] [يا] [@], يا @, و
  please, thanks, thank you, okay, ok, right, then, yeah, um, uh, and, so, you know, over to you, go ahead, for (me|us), as well
`)

/** A segment that ends with one of these continues in the next. */
export const UNFINISHED_CUES = compileCues(`
  (في|من|إلى|عن|أن|إنه|إنو|بأن|و|ال|أو|خلال|قبل|بعد|حتى|لحد|لغاية|الساعة|الذي|التي|اللي|أقصاه|موعد|بتاريخ|بمبلغ|راح|رح|غادي|باش|لازم|سوف|عبد)$
  (قرر|قررت|قررنا|اتفقنا على|نعتمد|يكلف|تكلف|نكلف|يتولى|تتولى|يوصي|توصي|وافق|وافقت) [${BODY}] [بالإجماع|بالأغلبية|بإجماع *|بأغلبية *] [على]$
  *(تفق|وافق|صادق|ستقر)* على$, ${BODY} (approves|authori*s|adopts|recommends)$, ال(دكتور|أستاذ|مهندس|سيد)[ة]$, (يكلف|تكلف|نكلف|يتولى|تتولى) @$
  (the|a|an|of|and|or|by|from|our|their|your|within|before|until|than)$, @ (will|to)$, (agreed|decided|resolves|resolved|going|needs|need|has|have|is) (to|that)$
`)

/** A segment that starts with one of these continues the previous one. */
export const CONTINUATION_CUES = compileCues(`
  ^(خلال|في موعد|بموعد|أقصاه|بحد أقصى|بتاريخ|بمبلغ|على أن|وذلك|إلى حين|لحين|بشرط|شريطة|لمدة|اعتبارا من|ابتداء من|قبل (يوم|نهاية|آخر|تاريخ))
  ^(by {the way|and}|subject to|provided that|from (the|next)|of {course}|within|no later than|until|than)
`)

/** Each of the following voids a cue that comes after it in the same clause. */
export const CONDITION_CUES = compileCues(`
  لو {من|سمحت|سمحتي|سمحتم|سمحتوا|تكرمت|تكرمتي|ممكن|تسمح|تقدر|تقدرين}, لولا, لوكان, (إذا|إيلا|إلا كان|إن كان) {سمحت|سمحتي|سمحتم|ممكن|بتريد|تقدر|تقدرين|هيك|كذا|كده|كدا|جذي|كذي|هيج|هكا|قرارنا|خلاص|خلص}, في حال[ة], بحال, لما, متى ما, لنفترض, نفرض, على فرض, كون
  if {you (can|could|would|don't mind)|possible}, unless, suppose, supposing, assuming, once, whether, until, had we, were we, should (the|they|it|that), in case, when, before we
`)
export const HEDGE_CUES = compileCues(`
  يمكن, ربما, (ما|لا) (أظن|أعتقد|بظن|أتوقع|أذكر), ممكن, احتمال, بلكي, بركي, يجوز, بجوز, لعل*, قد {نال*|تقرر|تم|تمت|توافق|نص} (ن|ي|ت)*, [أ|ن]تمنى, يا ريت, ياريت, ليت[نا|ه|ها|هم|ني], كان (المفروض|لازم|ودي|بدنا), كنا
  maybe, perhaps, might, may, could, would, *'d, probably, possibly, hopefully, wish, hope, ideally, wonder*, i guess, i suppose, not sure
`)
const MONTH =
  '(january|february|march|april|may|june|july|august|september|october|november|december)'
export const RECALL_CUES = compileCues(`
  ([ب](اجتماع|جلست|دورت)*|[ب]ال(اجتماع|جلسة|مرة|سنة|عام|شهر|أسبوع|فصل|ترم|دورة|جولة|لقاء|ربع|موسم|صيف|شتاء|ولاية|عهدة)|^(في ال|بال)*) (ال(ماضي|سابق|فائت|فايت|منصرم)[ة]|(اللي|الي|لي) (فات|راح|طاف|داز|قبل)*|الفات[ت])
  سابقا, سبق (أن|وأن|و*), من (زمان|سنة|سنتين|شهرين), (^من شهر|من شهر$), قبل (سنة|سنتين|شهر|شهرين|عام|عامين|فترة|كده), (قبل|منذ) * (سنوات|سنين|أعوام), وقتها, حينها, آنذاك, يومها, [ت|ب|بت|كت]تذكر(ون|وا|و|ين), فاكر[ين|ة], [أ]ذكركم, للتذكير, عقلتو, كما تعلمون, للعلم, كنا قد, كان[ت] [${BODY}] قد
  last (time|meeting|year|month|week|term|quarter|session|spring|summer|autumn|fall|winter|${MONTH}), (previous|earlier) (meeting|session), back in, ^in [the] (${MONTH}|20__), ago, previously, originally, at the time, (was|were) supposed to, (you|i|you'll) [may|will] (recall|remember), remember [when|that] we, reminder
  ^العام {القادم|المقبل|الجاي|الدراسي|المالي}, (المجلس|اللجنة) ال(سابق|قديم)[ة]
  عملول, ع[ا]من[ا]ول, [ال]عام [ال]أول, عام اللي فات
  في (اجتماع|جلسة|دورة) {اليوم|النهاردة}, في ال(دورة|جلسة|جولة) ال{حالية}*, at (the|our) * meeting
`)
export const HABIT_CUES = compileCues(
  '[بال|في ال]عادة, دائما, دايما, ديما, usually, normally, typically, (we|they) always'
)
export const PAST_CUES = compileCues('was, were, كان[ت|وا], ^(أنا|آني) ___*ت[ه|ها]')
/** "Voted in 2023": a date right after the verb says when something was decided. */
export const DATED_CUES = compileCues(`
  ^[that|it|this] (in|في|سنة|عام) (19__|20__|${MONTH})
`)
export const REPORT_CUES = compileCues(`
  [ي|ت|بي|بت|كي]قول(ون|وا|و), يقول, بيقول, يكول[ون], قال[ت|وا], (سمعت|سمعنا) <إن*|من|عن>, إشاعة
  (he|she|they|@|somebody|someone) (said|says|say|told), i heard, rumour*, rumor*, apparently, as if
`)
export const QUESTION_CUES = compileCues(`
  ^(هل|واش|متى|إمتى|إيمتى|وقتاش|شوكت|ليش|ليه|لماذا|علاش|كيف|إزاي|شلون|كيفاش|وين|فين|أين|مين|منو|شكون|وش|شو|إيش|شنو|ماذا|كم|قديش|شحال|شكد|شكثر|بكام)
  ^[*] (هو|مش|مو|مب) (إحنا|أنت|أنتو|أنتم|كنا), ^يعني (قرر|اتفق|وافق|اعتمد)(وا|تو|توا|تم), أليس*, (ولا|أم|لو|أو) (لا|لأ|لسه|لسا|لسع|بعد*|إيه|شو|شنو|وش|كيف|مازال|عاد*)$, ولا (أنا|ده|هذا), لو (آني|أنا) غلطان*, or not$, ^is it true, مش كده$
  ^[wait|sorry] {(can|may) i take it|is that agreed * *} (did|didn't|do|does|have|haven't|has|are|aren't|is|isn't|was|wasn't|were|should|shall|can|could|would|will) (we|you|they|it|that|this|there|i|he|she|anyone|anybody|everyone|everybody|@)
  ^(did|does|has|is|was|are) the, ^[wait|sorry] (what {we|i}|what's|who|who's|whose|why|how|where|which {is|means}|when (did|do|is|will|can)), or (did|was|am|have) (i|we|that), (didn't|haven't|hadn't|weren't|did|have) we$
`)
/** "If nobody objects" is a formula of adoption, not a condition or a negation. */
export const NO_OBJECTION = defineChoice(`
  [إذا|لو|ما دام|مادام|طالما|بما أن*] (ما|لا|مفيش|مافي|مافيش|ماكو|محد|ماحد|محدش|ليس|دون|بدون|حتى) [أحد|حد|حدا|واحد] [في|فيه|بش|شي|عليه[ا]|فما[ش]|كاين[ش]|كاش|يوجد|أشوف|شايف[ة]|أرى|أسمع|هناك|عنده|عندو|عندكم|عندنا|عنا] [أي|حتى|أحد|حد] (اعتراض*|معترض*|[م]مانع|[م]عارض|[م]خالف|خلاف|تحفظ[ات]$|[ب]يعترض|[ب]يختلف)
  (إذا|لو|ما دام|طالما) (ما|مفيش|ماكو) [في|فيه|عندكم] (ملاحظ*|تعديل*)
  [if] [there's|there are|there is|hearing|seeing] no (objection*|dissent|argument*), [if] (nobody|no one) (objects|disagrees|minds|[is] against), (nobody's|no one's) (objecting|against|arguing|disagreeing)
`)
export const NO_OBJECTION_CUES = compileCues(NO_OBJECTION)

/** Greetings and the running of the room, which do not belong in minutes. */
export const HOUSEKEEPING_CUES = compileCues(`
  السلام عليكم, وعليكم السلام, (صباح|مساء) (الخير|النور), يعطيكم العافية, مع [ألف] [ال]سلامة, جزاكم الله, (رفعت|نرفع|ترفع) الجلسة, انتهى الاجتماع, الصلاة والسلام
  [ال](مكيف|تكييف|شباك|مايك|ميكروفون|ميكرو|بروجكتر|قهوة|شاي|شاهي|أتاي|كرك), *(سكر|قفل|فتح|سد|غلق)* (الباب|النافذة), *(رفع|علي|وطي|قصر)* (الصوت|صوتك), *(كبر|شارك|عرض)* (الشاشة|الخط), الشريحة, [ت]ناول(ني|يني), [ب]تسمع(ني|ينا|ونا|وني|نا), سامع(ني|ين|يني|ينا)
  good (morning|afternoon|evening), ^(morning|afternoon|evening)$, thanks (everyone|everybody|all), thank you (all|everyone|everybody), adjourned, meeting [is] closed, (call|declare) (this|the) meeting
  [un]mute[d], (hear|see) (me|us|you), speak up, (my|your) screen, (next|previous|that|this) slide, scroll, zoom in, pass [me] the, (close|shut|open|get) the (door|window|blinds|lights), coffee, tea, biscuit*, say that again, repeat that, (walk|take|talk) (us|me) through, (tell|remind|show) (us|me)
`)

export const VAGUENESS_CUES = compileCues(
  "i [don't] think, kind of, kinda, sort of, you know {the}, i mean, i guess, (it's|was|just|so|and) like, ^like, or (something|whatever), i don't know, dunno"
)

/** Words that start a new turn or sentence in speech without punctuation. */
export const TURN_START_CUES = compileCues(`
  ثانيا, ثالثا, رابعا, خامسا, وأخيرا, أما *, وأنا, ومن (جانبي|جهتي|ناحيتي), أبشر[ي], من عيوني, (أحسنت|مشكور[ة]|شكرا|thanks|thank you) [يا] @, (yes|yeah|yep|sure|okay|fine) i'll, (ولو|وإذا) {سمح*|ممكن|ما|تكرم*} *
  @ {يوم|يعني|يمكن|تقرير*} [س|ب|ه|ح](ي|ت)___*, @ (أبي|أبغى|نريد|نحتاج|بدي|عايز*), @ (you|you'll|i need|i'll need|i want), وعلى @
  [أنت|أنتي] يا @ {و*}, @ (ممكن|لو سمحت*|[ب]تقدر*|فيك|فيكي|عافاك|ما علي* أمر|أرجو), (طيب|طب|إنزين|خلاص|صافي|عيل|لعد), و(لازم|مطلوب|عايزين|بدنا|خاص), أنا (ه|ح|سأ|راح|رح)*
  @ (can|could|would|will) you, @ (please|kindly), (okay|right|alright) so, and (i'll|i will|i shall), (and|also) (someone|somebody)
`)
/** A cue after one of these is its object, and opens no clause. */
export const GOVERNING_CUES = compileCues(
  '(على|مع|عند|بدل|ل|ب|هو|هي|*ك|شكرا|تسلم*|to|at|for|with|on|in|that|is|as)$'
)

/** How many earlier decisions or tasks a recap may repeat. */
export const MAX_RECAP_ITEM_COUNT = 20
export const RECAP_CUES = compileCues(
  '(أ|ن|ب|من)لخص*, نلم, للتلخيص, للتأكيد, نراجع اللي, recap*, to (sum up|summarise|summarize), just to confirm'
)
