import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'

const ITEM = '(بند|نقطة|موضوع|محور|فقرة|ملف|مسألة|قضية|بوينت|آيتم|سلايد|جند|topic|item|point)'
const GENERIC_NOUN = `(${ITEM}|شي|شيء|إشي|حاجة|شغلة|أمر)`
const ORDINAL =
  '(أول|أولى|لولى|لول|أولاني|ثاني|ثالث|رابع|خامس|سادس|سابع|ثامن|تاسع|عاشر|أخير|آخر|تالي|موالي|جاي)[ة]'
const NUMBER =
  '(#|one|two|three|four|five|six|seven|eight|nine|ten|واحد|اثنين|ثلاثة|أربعة|خمسة|ستة|ون|تو|ثري|فور)'
const ENGLISH_ORDINAL = '(first|second|third|fourth|fifth|sixth|seventh|next|last|final)'
const ARABIC_LINK =
  '[والأخير[ة]] [عندنا|معنا|معانا|عنا] [اليوم|النهاردة] [[في|على|من] [ف|ب|ع](جدول (الأعمال|أعمالنا)|جدولنا|الجدول|الأجندة|ال agenda|اجتماعنا|جلستنا|مباحثاتنا)] [هو|هي|وهو|وهي|عن|حول|بخصوص|بشأن|يخص|تخص]'
const ENGLISH_LINK =
  '[on (the|our|my) (agenda|list)|of business] [for] [today|tonight] [then] [which] [is]'

const NOW = '(الآن|الحين|دحين|ذلحين|هلأ|هلق*|هسة|هسا|هسع|دلوقت[ي]|دابا|توا|تو|درك|دروك|بقى)'
const REMAINS = '(باقي|بقي|يبقى|تبقى|بقات|بقت|فاضل|فضل|ضل|ضايل|عاد|مازال|بقى|الفاضل)[ت|ة|لنا]'
const WITH_US = '(عندنا|لدينا|لنا|لينا|عنا|عدنا|معانا)'
const WE = '[خلونا|خلينا|خل] [ل|س|ب|ه|ح|م|غ]ن'
const ADVERB = `[${NOW}|أولا|[ب]الأول|مباشرة|طوالي|على طول|بسرعة|[جدول] أعمالنا|جدول الأعمال|اجتماعنا|جلستنا]`
const WE_MOVE = `${WE}(نتقل|تنقل|خش|دخل|دوز|تعدى|تعدا|عدي|جي|يجي|يي|أتي|مر|تحول|صل|وصل|دش|روح|فوت)[و|وا] ${ADVERB}`
const WE_START = `${WE}(بدأ|بدي|بتدي|بتدئ|بلش|ستهل|ستفتح|فتتح|نطلق|ختم|ختتم)[و|وا] ${ADVERB}`

/** Cues that announce a topic by themselves. The topic follows the cue. */
export const TOPIC_CUES = compileCues(`
  (ال|بال|لل|فال|عال|ال )${GENERIC_NOUN} (ال${ORDINAL}|(اللي |الذي |ال)(بعد|عقب|ورا|يلي)(ه|و|ها)|[رقم] ${NUMBER}) ${ARABIC_LINK}, [ب|ل]${ORDINAL} ${GENERIC_NOUN} ${ARABIC_LINK}, [ب|ل](بند|موضوع|محور|نقطت|فقرت|ملف)نا ال${ORDINAL} ${ARABIC_LINK}, ${ORDINAL} ال(بنود|نقاط|مواضيع|موضوعات|محاور|فقرات) ${ARABIC_LINK}, بند [رقم] ${NUMBER}
  ${WE_MOVE} {لو|لما|لأن*|لا|لك*} (إلى|على|في|حق|ل|<ل*|عال*>), ${WE_START} {بسم|باسم|ب[ي]ه[ا]|بس|بعد*|بدري|بكير|بكر*} (في|بي|<ب*>)
  ^(أولا|أخيرا), ^[*] (ثانيا|ثالثا|رابعا|خامسا|سادسا), ^يلي(ه|ها| ذلك) [${ITEM}], ^اللي (بعد|عقب)(ه|و|ها)
  ^${REMAINS} ([${WITH_US}] ${ITEM}|${WITH_US} <ال*>), ^(فيما|في ما) (يتعلق|يخص), ^[أما] (بالنسبة|بخصوص), ((خلونا|خلينا) ... |^(بدنا|بغينا|نبي|نبغى|عايزين) |${NOW} [ب|م])ن(تكلم|حكي|حجي|تحدث|هضر)[و] [أول] ${ADVERB} (عن|في|على|<ب___*>), (فيما|في ما|بما|^ما) يستجد [من أعمال] [${WITH_US}], [ل|س|ب|ه|ح|م]نناقش
  [agenda] item [number] ${NUMBER} ${ENGLISH_LINK}, (agenda point [number]|^(agenda|[agenda] number|point [number]|نمرة|نمبر)) ${NUMBER} ${ENGLISH_LINK}, ${ENGLISH_ORDINAL} [agenda] (item['s]|topic['s]|point|matter|report <is>|agenda|order of business|up|on the (agenda|list)) ${ENGLISH_LINK}, (^|okay |so |the )${ENGLISH_ORDINAL} (thing|one|piece|bit) [i've got|i have] {i|we|you|that|tomorrow|in|on {the|my|our} *|was|of|(mon|tues|wednes|thurs|fri|sun)day} ${ENGLISH_LINK}
  (moving|(let's|let us|we|we'll) (move|proceed)) (on [to]|onto|to|along [to]), we now (go|move|come|turn) to, (أبدأ|أبتدي|ببلش) <بال*|ب___*ات>, (turning|(let's|let us|let me|i'd like to|we'll) turn|we turn|^we come|coming|^switching|switching gears) [now|first|next] to, (brings|takes) us [on] to [number ${NUMBER}], (let's|let us|we'll|we will|shall we|^we|we (can|could)|i want to|i'd like to) (start [off]|begin|kick [things] off|open|get (going|started)|finish|wrap up) (with|بال), (kick|start) us off with, starting with, ^[under] (old|new|unfinished) business, ^next we have, let's (talk about|discuss), ^(on to|onto|finally|(first|second|third|last)ly|next is|first is|last but not least)
`)
/** Cues that announce a topic only at a break in the meeting. The topic follows the cue. */
export const TRANSITION_CUES = compileCues(`
  ^[*] [*] ${NOW} {[ب|م]نشوف}, ^${REMAINS} [${WITH_US}], ^بعد ${WITH_US}, ^وصلنا (إلى|<ل*>), ^[*] [*] {الجلسة|الاجتماع|الدورة|السنة|الفصل|الربع|الأسبوع|الدور} ال___* ال(أول|أولى|ثاني|ثانية|ثالث|ثالثة|رابع|رابعة) {ل*}, ^رقم ${NUMBER}, ^(أمامنا|${WITH_US}) (أولا|كمان|أيضا|بعد), (أول|ثاني|آخر|ختام)ها, ^[ال|ب|بال|في ال](بداية|ختام) [مع], (أول|آخر) ما (ن* (به|فيه)|${WITH_US}), (مقدمة|رأس) جدول *
  ^[تعالوا] ${WE}___* ${ADVERB} (<ب[ال]|بال*|لل*|عال*>|لي), ^${WE}___* (أولا|الأول), (خلونا|خلينا) في, نستمع [أولا|الآن] إلى, (فين|وين|أين) وصلنا [في], يبق إلا, ^أما, ^(عندنا|أمامنا) ... ${ITEM}, ^بعد (ذلك|داك|ده|كده|هيك) [${WITH_US}], ^(بعدين|بعدها|(بعده|عقبه) <ال*>|ثم|وراها|عقبها|في الآخر|ختاما) [${WITH_US}]
  ^... [ل|ب](موضوع|مسألة|سالفة|حكاية|قصة|ملف|بند) {ثاني|آخر}, ${GENERIC_NOUN} (ثاني|ثانية|آخر|أخرى|أخير|أخيرة), ^[ال]${ORDINAL}, ^[${NOW}] [ب|م]ن(شوف|بص|سير|مشي|رجع|حكي|تكلم|اخذ)[و] ${ADVERB} [على|في|لي|عن]
  (عطينا|عطنا|احكيلنا|احكي لنا|حدثنا|حدثينا|قول[ي] لنا|قولنا|قوليلنا|خبرنا|خبرينا|طمنا|طمنينا|(أ|ن)سمع [أول]) [عن|على]
  ^... now [then|for|to|we have], ^(first|second|third|next|last) {year|time|week|month|quarter|term|*day} [off] [on (the|your|our|my) *] [is|was|we'll take] [a|an], (switching|shifting|changing) (gears|tack), (that|which) [just] leaves [us with], top of the (agenda|list) [is], (big|main) (one|item|business) [today|tonight] is, ^(two|three|four|five) {of|*s|point|hundred|thousand|percent|in|for|to} [is], we'll take up, ^then there's, ^and then, (other|remaining|more|last) (matter|item|thing|topic|business) ${ENGLISH_LINK}, lot ${NUMBER}, (question|matter|subject) of
  (let's|let us) (do|take [up]|get (into|to)|go to|jump to|dive into|look at), where are we (on|with), (tell|take|walk|talk|run|update|brief) us (about|through|on)
`)
/** A question or invitation that opens a subject named beside it. */
export const STATUS_QUESTION_CUES = compileCues(`
  (وش|شو|إيش|إيه|شنو|كيف|شلون|ما|واش) (صار|حصل|[ال]وضع*|[ال]أخبار*|عندنا في|[ال]خبر*|سالف*|قص*|حكاي*|الجديد), شخبار*, شصار, (أخبار*|عامل[ة]) إيه, (فين|وين|أين|لوين) وصل*, وصل* (لفين|لوين|لإيه), [ا]تفضل[ي]
  where are we, how (is|are|did), how's, what's (the (latest|status|story)|happening), [any] (update|news), over to you, give us
`)
/** The topic precedes the cue, as in "the accounts first". */
export const TRAILING_TRANSITION_CUES = compileCues(
  `(${NOW}|أولا|first|next|now|to (start|begin) [with])$`
)
/** «نقدر نبدأ بشعبة واحدة» starts a piece of work, not a topic. */
export const MODAL_CUES = compileCues(
  "([ب|م]نقدر*|ممكن|نضطر|فينا|لازم|يمكن|أن|قبل ما|بعد ما|لما|لو|إذا|حتى|عشان|أين|دي|ده|هي|كان[ت]|يجوز|بجوز|might|if|when|until|was|were|that's)$, ^(لو|إذا) {سمحت*|ما|ماكو|مفيش} *"
)
export const OTHER_BUSINESS_CUES = compileCues(
  '[في|ب]ما يستجد [من] [أعمال], any (other|general) business, aob'
)

const NEXT = '(ال(قادم|مقبل|جاي|ياي|تالي|ماجي|موالي)[ة|ي]|اللي (جاي[ة]|بعد*))'
export const NEXT_MEETING_CUES = compileCues(`
  [ال|لل](اجتماع|جلسة|جلست|لقاء|لقاؤ|لقائ|لقا|دورة|دورت|جولة|جولت|موعد|ميتنج|ميتنغ|meeting|sync|قعدة|قعدت|كعدت|جمعت|يمعت|إحاطة|مراجعة|ريفيو|review|مجلس)[نا] ${NEXT}, [س|ب|ه|ح|م|غ]ن(لتقي|جتمع|تجمع|تقابل|تلاقى|تلاقا|شوفكم)[و|وا], موعدنا, (اجتماع|جلسة) [ال]متابعة, (يجتمع|تجتمع|ينعقد|تنعقد) (المجلس|اللجنة)
  ^{الأسبوع} ال* ${NEXT} <[يوم] ال(أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت)>, date of the next, we're (back|next together), أشوفكم, [ب|م]نرجع [ب|م]ن(قعد|جلس), [ب|ه|ح]ن(قعد|جلس) (ثاني|مرة ثانية), (ي|ت)عاود ... (الانعقاد|الاجتماع), back here, ^same time, same time (next|on|in), (تعقد|يعقد) (الجلسة|الاجتماع), get [back] together, (connect|speak|talk|convene|gather|sit|sync|catch up) again, (next [*]|tomorrow's) (meeting|session|sitting|call|review|sync|stand up|standup|check in|catch up|briefing|agm), our next one, meet (again|next|on), reconvene, reconnect, regroup, follow up (meeting|call), see you [all] (on|next)
`)

const LOCATION = defineChoice(`
  [ال|ب|بال|ف|فال](قاعة|غرفة|مقر|مكتب|مبنى|مسرح|ديوان)
`)
const ENGLISH_LOCATION =
  '[the] [*] [*] (room|boardroom|hall|chamber|chambers|office|offices|library|headquarters)'
export const VENUE_CUES = compileCues(
  `${LOCATION} [رقم] [#|ال*] [ال*], (in|at) ${ENGLISH_LOCATION} [#|_ {_*}]`
)
export const CONVENING_CUES = compileCues(`
  [ال]منعقد[ة], [ن|ي|ت]عقد, [ي|ت]نعقد, نجتمع, مجتمع(ين|ون), اجتماعنا, جلستنا, (نرحب|أرحب|أهلا|مرحبا) (بكم|بيكم|فيكم)
  (we're|we are) (meeting|here|gathered|sitting), [being] held, convened, welcome
`)

/** The title starts with the last word of the cue. */
export const TITLE_CUES = compileCues(`
  (هذا|هذي|هذه|هاد|هاي|ده|دي|هيدا|نفتتح|أفتتح|نفتح|نفتتحو|نبدأ|افتتاح|(بكم|بيكم|فيكم|الله) في) [هو|هي] [أعمال|أشغال] [ال](اجتماع|جلسة|دورة|مناقشة|لقاء|جولة)
  (welcome [everyone|everybody|all] to|this is|i call|calling|i declare) (the|our|this|today's) <... (meeting|review|session|call|committee|council|board|viva|standup|sync|panel)> *
`)
export const TITLE_END_CUES = compileCues(`
  معكم, معنا, معانا, ويانا, أنا, حاضر*, الحضور, بحضور, برئاسة, المقدمة, المنعقد*, اليوم, في (قاعة|مقر|مكتب), @, i'm, i, we, we're, we've, to order, open, for our, already, with, so, thanks, today, let's, present
`)

export const OFFICE_CUES = {
  chair: compileCues(`
    @ [بصفتي] (رئيس|رئيسة|رئيسا) (اللجنة|المجلس|الجلسة|الاجتماع|الجمعية|مجلس|للجنة|للمجلس|للجلسة), @ رئيسا, (برئاسة|يرأس*|يترأس*|ترأس*|تترأس*) [الجلسة|الاجتماع|اللجنة] @, @ [و](أترأس|أرأس|برأس)
    @ [and] [i'm|i am|is|i'll be] (chairing|in the chair|presiding), @ [as|the|your|our] (chair|chairman|chairwoman|chairperson), chaired by @
  `),
  secretary: compileCues(`
    @ [عضو|عضوة] [هو|هي] [و](أمين|أمينة|أمينا|مقرر|مقررة|مقررا|سكرتير|سكرتيرة|كاتب|كاتبة) (السر|سر|للسر|اللجنة|المجلس|الجلسة|الاجتماع|للجنة|للمجلس) {@}, @ (مقررا|مقررة|المقرر|المقررة), (أمين|أمينة|مقرر|مقررة) (السر|اللجنة|المجلس) @, @ *(كتب|دون|سجل|مسك)* المحضر
    @ [from * [*]] [is] [here] [as] [our|the] [company|board|committee] (secretary|clerk|rapporteur), @ [is|'s] (taking|on|doing) [the] (minutes|notes), @ [is] (minuting|clerking), (secretary|clerk) @
  `),
}
export const SELF_INTRODUCTION_CUES = compileCues(
  "(أنا|آني|معكم|معاكم|وياكم|اسمي|محدثكم|محدثتكم|شخصي) @, (i'm|i am|my name is|my name's|this is|myself) @"
)
export const VOCATIVE_CUES = compileCues(`
  يا @, ([ا]تفضل[ي]|شكرا|مشكور[ة]|هلا|أهلا|أهلين|مرحبا|حياك|الخير|النور|تسلم[ي]) @, @ [ا]تفضل[ي]
  (hi|hello|hey|morning|afternoon|evening|welcome|thanks|thank you|go ahead|over to you|sorry) @, @ go ahead
`)
export const PROXY_CUES = compileCues(
  '(وكل|وكلت|فوض|فوضت|أناب|أنابت|ينوب|تنوب) [عنه|عنها] @, proxy to @, represented by @'
)
/** The person is talked about, whatever else the sentence says of attendance. */
export const MENTION_CUES = compileCues(`
  (ب|ل|إلى|عن|*تصل*|*كلم*|قابلت|شفت|سألت|تحيات|سلام|مكان|بدل) @, @ (قال*|يسلم|بيسلم|كلمني)
  (to|about|for|replacing|(spoke|talked|talking|met) with|met|saw|asked|told) @, @ (said|says|told)
`)
