import { compileCues } from '#src/pipeline/language/cues.ts'

export const RUN_ON_REFUSAL_CUES = compileCues(`
  سامح(ني|يني|وني), اعذر(ني|يني|وني), اعف(يني|ني|وني), (أنا|آني|راني) [*] [*] (مسافر[ة]|[ب]إجازة|مشغول[ة])
  i'm (afraid|on leave|on holiday|on vacation|on jury duty), sorry i (can't|won't)
`)

/** A reply that turns an offer down. */
export const DECLINE_CUES = compileCues(`
  (ما|لا|بلاش) ت(تعب|كلف|عذب|غلب|زحم|شغل)* (نفس|حال|روح|عمر|خاطر|بال)*, متتعب*, ^(بارك|كثر|يعطيك|تسلم|مشكور|شكرا|جزاك|الله)* ... (ما يحتاج|بس|لكن*), خل(يك|ك) (مرتاح|بعيد)*, ^(مش|مو|مب) (هلأ|هسة|الحين|دلوقتي|وقته), ^(خل|خلي|خلو|أجل)ها (بعدين|لبعدين|عنك)
  (don't|needn't) trouble, but no, no (thanks|thank you), (kind|good|generous|sweet) [of you|offer] [@] but, (thanks|thank you|appreciate (it|that)) [@] but, please don't$, leave (it|that) for now, we already have
`)
export const WITHDRAWAL_CUES = compileCues(`
  (ما|لا|مفيش|ماكو|ماله|مالوش|ملوش|مافي|ما عاد) [في|فيه|له|لها|إله] (داعي|لزوم), لا حاجة, ما (يحتاج|يلزم|بدها)$, (انس|انسي|انسوا) (الموضوع|اللي|ما), انس(اه|يه|اها|يها), بلاها, بلاش$, [أ|ب]سحب[ت] (طلبي|الطلب|التكليف)
  no need, (don't|needn't) bother, won't be necessary, (forget|scratch|drop|skip) (it|that), never mind, wait no, leave it then, hold (off|fire)
`)
export const ALREADY_DONE_CUES = compileCues(`
  ^[أنا|قد] [أ](رسل|بعث|سلم|خلص|رفع|طرش|دزي|نجز)(ت|نا)(ه|ها|هم|و)
  already [been] (sent|gone|done|booked|ordered), ^(i|i've|we|we've) (sent|did|done|booked|ordered|submitted) (it|them|that)
`)
/** A reply that opens with one of these disputes what was just said. */
export const DISPUTE_CUES = compileCues(`
  ^(لحظة|لحظه|ثانية واحدة|استن(ى|ي|وا)|انتظر[ي|وا]|اصبر[ي|وا]|بلاتي|مهلا|لكن*|ولكن*|غير أن*|إلا أن*|بس {خلاص|كده|هيك|كذا})
  ^(wait|hang on|hold on|but|sorry|except|only if)
`)
export const NEGATIVE_REPLY_CUES = compileCues(`
  ^(لا|لأ) {بأس|مانع|اعتراض|يوجد|خلاف|هنت*|عدمنا*|خلا|تنس*|ننس*|يهمك|بد|شك|إله|حول|شيء|تتأخر*}
  ^(no {objection*|argument*|problem*|worries|bother|drama*|wahala|rush|hurry|later|doubt|one|other|more|further|*s}|not {a|at|bad|to worry|only|much})
`)
/** An offer binds its speaker only when it is taken up. */
export const OFFER_CUES = compileCues("i (can|could), (i'm|i am) happy to, i don't mind")
export const CONDITIONAL_OFFER_CUES = compileCues(`
  (إذا|لو|إن) (بدك|بدكم|بدكن|تبون|تبغون|تحبون|تحبوا|حبيتوا|حابين|تريدون|تردون|عايزين|شئتم|أردتم|بغيتو)
  if (you|you'd) (like|want|prefer|wish), if (that|it) (helps|would help)
`)
/** The owner is spoken of, and not spoken to. */
export const THIRD_PERSON_CUES = compileCues(
  'و @ [*] [ب](ي|ت)___*, @ [بعد|كمان] [ب]ي___*, @ (بعد|كمان) [ب]ت___*, (عند|على|يم) @'
)
export const FORMAL_ASSIGNMENT_CUES = compileCues(
  '(ي|ت)(كلف|تولى|فوض) @, (يعهد|يسند|تسند) ... @, @ is [hereby] (directed|instructed|tasked|requested|to), action [item] [for|on] @'
)
/** A consequence that is drawn from the last remark, often in jest. */
export const RETORT_CUES = compileCues('^(then|in that case|عيل|أجل|لعد|لكان)')
