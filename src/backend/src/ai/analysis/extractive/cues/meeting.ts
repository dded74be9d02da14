import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'

const ITEM = '(بند|نقطة|موضوع|محور|فقرة|ملف|مسألة|جند|topic|item|point)'
const THING = `(${ITEM}|شي|شيء|إشي|حاجة|شغلة)`
const ORDINAL =
  '(أول|أولى|لولى|لول|أولاني|ثاني|ثالث|رابع|خامس|سادس|سابع|ثامن|تاسع|عاشر|أخير|آخر|تالي|موالي|جاي)[ة]'
const NUMBER =
  '(#|one|two|three|four|five|six|seven|eight|nine|ten|واحد|اثنين|ثلاثة|أربعة|خمسة|ستة)'
const ENGLISH_ORDINAL = '(first|second|third|fourth|fifth|sixth|seventh|next|last|final)'
const ARABIC_LINK =
  '[والأخير[ة]] [عندنا|معنا|معانا|عنا] [اليوم|النهاردة] [(في|على|من) (جدول الأعمال|الجدول|الأجندة)] [هو|هي|وهو|وهي|عن|حول|بخصوص|بشأن|يخص|تخص]'
const ENGLISH_LINK =
  '[on (the|our|my) (agenda|list)|of business] [for] [today|tonight] [then] [which] [is]'

/** The topic follows the cue. */
export const TOPIC_CUES = compileCues(`
  (ال|بال|لل|فال|عال)${THING} (ال${ORDINAL}|اللي (بعد|عقب|ورا)*|[رقم] ${NUMBER}) ${ARABIC_LINK}, [ب|ل]${ORDINAL} ${THING} ${ARABIC_LINK}, بند [رقم] ${NUMBER}
  [خلونا|خلينا] [ل|س|ب|ه|ح|م|غ]ن(نتقل|تنقل|خش|دخل|دوز|تعدى|تعدا|جي|يجي|أتي|مر|تحول|صل|وصل|دش|روح|فوت)[و|وا] [الآن|الحين|هلأ|هلق|هسة|دلوقتي|دابا|توا|بقى] (إلى|على|في|ل), [ل|س|ب|ه|ح|م]ن(نتقل|دوز|جي|يجي|بدأ|بدا|بتدي|بلش|ستهل)[و|وا] [الآن|الحين|هلأ|هلق|هسة|دلوقتي|دابا|توا|بقى|أولا|أعمالنا|اجتماعنا|جلستنا] <ب*|ل*>
  ^(أولا|ثانيا|ثالثا|رابعا|خامسا|أخيرا), ^(باقي|بقي|فاضل|ضل|ظل) [عندنا|لنا|عنا] ${ITEM}
  [agenda] item [number] ${NUMBER} ${ENGLISH_LINK}, ^(number|point) ${NUMBER} ${ENGLISH_LINK}, ${ENGLISH_ORDINAL} [agenda] (item|topic|point|order of business|up|on the (agenda|list)) ${ENGLISH_LINK}, (^|okay |so |the |right )${ENGLISH_ORDINAL} (thing|one) {i|we|you|that|tomorrow|in|on|was|monday|tuesday|wednesday|thursday|friday|sunday} ${ENGLISH_LINK}
  (moving|let's move|let us move|we move|we'll move) (on [to]|onto|to), (turning|let's turn|we turn|we come|coming) [now] to, (brings|takes) us [on] to [number ${NUMBER}], (let's|let us|we'll|we will|shall we) (start|begin|kick off|open) with, starting with, let's (talk about|discuss), ^(on to|onto|finally|lastly|next is|first is|last but not least)
  ^اللي بعد(ه|و|ها), ^(بقى|باقي|بقي|فاضل|ضل|ظل) (عندنا|لنا|عنا|لينا), ^(نروح|نمشيو) [الآن|الحين] (إلى|على|ل), نمشي (لي|ل|إلى) موضوع,  (switching|shifting) [gears] to, ^now for
  ^(فيما|في ما) (يتعلق|يخص), ^[أما] (بالنسبة|بخصوص), ^[عندنا|نشوف] موضوع {ثاني|آخر}, ^بعد (ذلك|داك|كده), (خلونا|خلينا) [في الأول|الحين|أول] (نتكلم|نحكي|نناقش) [عن|في], [ل|س|ب|ه|ح|م]نناقش, [ل|س|ب|ه|ح|م]ن(وصل|صل|فوت|تعدى|تعداو|تحول)[و|وا] [الآن|توا] <ل*>
  top of the agenda [is], moving (along|right along), ^to the (question|matter) of, (one|the) (remaining|other|last) (matter|item) is, that leaves, ^(next|now) we have, let's (take up|get into|go to|jump to|dive into)
  (فين|وين|أين) وصلنا (في|ب), ^خلونا في, where are we (on|with)
`)
/** «نقدر نبدأ بشعبة واحدة» starts a piece of work, not a topic. */
export const MODAL_CUES = compileCues(
  '([ب|م]نقدر*|ممكن|فينا|لازم|يمكن|أن|قبل ما|بعد ما|لما|لو|إذا|حتى|عشان|can|could|might|if|when|until)$'
)
export const OTHER_BUSINESS_CUES = compileCues(
  'ما يستجد [من] [أعمال], any (other|general) business, aob'
)

const NEXT = '(ال(قادم|مقبل|جاي|ياي|تالي|ماجي)[ة]|اللي (جاي[ة]|بعد*))'
export const NEXT_MEETING_CUES = compileCues(`
  [ال|لل](اجتماع|جلسة|جلست|لقاء|لقاؤ|لقائ|لقا|دورة|دورت|جولة|جولت|موعد|ميتنج|ميتنغ|meeting|sync|قعدة|إحاطة)[نا] ${NEXT}, [س|ب|ه|ح|م|غ]ن(لتقي|جتمع|تقابل|تلاقى|تلاقا|شوفكم)[و|وا], موعدنا, (اجتماع|جلسة) [ال]متابعة, (يجتمع|تجتمع|ينعقد|تنعقد) (المجلس|اللجنة)
  date of the next, we're (back|next together), أشوفكم, [ب|م]نرجع (نقعد|نجلس), back here, same time (next|on|in), (تعقد|يعقد) (الجلسة|الاجتماع), (connect|speak|talk|convene|gather|sync|catch up) again, next [*] (meeting|session|call|review|sync|check in|catch up|briefing), meet (again|next|on), reconvene, regroup, follow up (meeting|call), see you [all] (on|next)
`)

const PLACE = defineChoice(`
  [ال|ب|بال|ف|فال](قاعة|غرفة|مقر|مكتب|مبنى|مسرح|ديوان)
`)
const ENGLISH_PLACE =
  '[the] [*] [*] (room|boardroom|hall|chamber|chambers|office|offices|library|headquarters)'
export const VENUE_CUES = compileCues(
  `${PLACE} [رقم] [#|ال*] [ال*], (in|at) ${ENGLISH_PLACE} [#|_ {_*}]`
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
