import type { Outcome } from '@tadween/domain/minutes/schema.ts'
import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'
import { BODY, CONCLUSION, NO_OBJECTION } from './discourse.ts'

/** The first person plural of the imperfect, with the future markers of each dialect. */
const WE = '[راح|رح|غادي|باش|سوف] [س|ب|ه|ح|م|غ|غا|ك]ن'
const RULING_VERB = defineChoice(`
  [ب|ك][ي|ت](قرر|وافق|صادق|رفض|فوض|حسم)[ت|ا|ات|وا], [ب|ك](ا|ي|ت)(عتمد|تفق|قر|ستبعد|وصي|ختار|نتخب|ستلم)[ت|ا|وا], أوصت, صدق[ت], (ارتأ|انته|ارتض)(ى|ت), رأت, قبلت
  (خلص|صوت|أجاز|أجمع|أيد|أجل|أرجأ|استقر|توصل|أحال)[ت], تبن(ى|ت), [ب|ك](ي|ت)(جيز|ؤيد|ؤجل|أجل|رجئ|قبل|رشح|نسب|منح|حيل|تبنى|تريث|كتفي), ^قبل
`)
const RULED =
  '(decided|agreed|resolved|approved|adopted|endorsed|ratified|voted|(settled|landed) on|rejected|concluded|chosen|opted|determined)'
const RULES =
  '(decide|agree|resolve|approve|adopt|endorse|ratify|ratifie|accept|reject|decline|defer|recommend|authorise|authorize|appoint|award|confirm|grant|uphold|refuse|elect|select|choose)[s]'
/** The verdicts that a meeting gives, as adjectives. */
const VERDICT = '(معتمد|مرفوض|مقبول|ملغي|ملغا|لاغي|مؤجل|مستبعد|مقصي|مصادق|محسوم)[ة|ين]'
const MOTION = '(المقترح|الاقتراح|التوصية|القرار)'
const MATTER = '[ال|هال](موضوع|أمر|نقاش|كلام|حكي|حجي|مسألة|بند|سالفة|قصة|حكاية)'
const ADVERB =
  '[all|now|also|hereby|therefore|accordingly|formally|unanimously|just|both|so|duly|deemed]'
const EVERYONE = '(الكل|كلنا|الجميع|جميعنا|كلهم|كله|كلكم|كلكن|كلشي|كلياتنا|كاملين|كلاتنا|الأغلبية)'
const POSITIVE_ADJECTIVE = `${defineChoice(`
  تمام, حلو, ممتاز, عظيم, زين, وجيه, سديد, معقول, مناسب, سليم, كويس, منيح, مزيان, باهي, سمح, طيب, جيد, صح, مظبوط, منطقي, عدل, عال, مليح, مضبوط, هايل, صائب, موفق, مقنع
`)}[ة]`
const MANNER_ADVERB = '(كذا|كده|كدا|هيك|جذي|كذي|هيج|هيجي|هكا|هكاك|هكي|هكذا)'
const DEMONSTRATIVE = '(هذا|هاد|هادا|ده|دا|دي|هيدا|هيدي|هذي|هذه|هادي|هاي|هادشي)'

const COUNT =
  '(#|ثلاثة|أربعة|خمسة|ستة|سبعة|ثمانية|تسعة|one|two|three|four|five|six|seven|eight|nine|nothing|nil)'
const ANYONE = '(حد|حدا|أحد|زول|واحد)'
const OBJECTION_CALL = defineChoice(`
  (${ANYONE}|في|فيه|أكو|فما|كاين|كاش|أي|من|مين|منو|شكون|هل (من|هناك|يوجد)) [عنده|عندو|لديه|له|أي|شي] ([ب]يعترض|معترض|اعتراض[ات]|مانع|معارض|مخالف|تحفظ[ات]|objection), ${ANYONE} (عنده|عندو|له|إله|لديه) (كلام|رأي|تحفظ|ملاحظة|مشكلة) [ثاني|آخر|غير [${DEMONSTRATIVE}|${MANNER_ADVERB}]], ${ANYONE} ضد
  any (objection*|pushback|dissent*|concerns|opposition), (anyone|anybody) [got a|have a|speaking] (problem [with that]|object*|against|disagree*|opposed|unhappy|not (happy|on board))
`)
const NONE =
  '([hearing|seeing] none|no|nope|nobody|no one|لا [أحد|يوجد]|لأ|ماكو|مفيش|مافي|محد[ش]|أبدا|والو|(ما|ولا|حتى) (حد|حدا|أحد|واحد|في|فيه|كاين[ش]|فماش))'
export const OBJECTION_CALL_CUES = compileCues(OBJECTION_CALL)
/** A question to the whole meeting, with or without a question mark. */
export const CONSENT_CALL_CUES = compileCues(`
  [هل] [${EVERYONE}] [أ](موافق|مت[ا]فق|متفاهم|توافق|راضي)(ين|ون|وا|ات) [كلكم|على (ذلك|هذا|${MANNER_ADVERB})]$, اتفقنا$, (وش|شو|إيش|شنو|آش) (قلت|تقول|بتقول)(وا|و|م|ون) {في|عن|ل*|ب*}, قلت(وا|و) إيه$, شتقولون$
  [are|is] (we|we all|everyone|everybody|all|that) (agree[d]|happy|content|comfortable|good|ok|okay|together|on board|in agreement|with me|(on|up) for that) [with that|members|then]$, works for (everyone|everybody|both [sides])$, (can|may) i take (it|that) [as] *
`)
export const EVERYONE_CUES = compileCues(
  `{كله|كلهم} ${EVERYONE}, everyone, everybody, all of us, (we|we're) all, ^all {right|the}, all *$`
)
export const NONE_CUES = compileCues(`^${NONE}$, ^أبدا`)

/** Cues that open the statement of a decision. */
export const RULING_CUES = compileCues(`
  ${RULING_VERB} ${BODY}, ${BODY} ${RULING_VERB}, ${BODY} (موافق|متفق|مجمع|مصادق)[ة|ين|ون] (على|<عال*|إن*>), [ا]تقرر, أنا (اعتمدت|قررت|وافقت|حسمت|أعتمد|أقرر)
  (قرر|[ا]ت[ا]فق|[ا]تفاهم|توافق|وافق|صادق|أقرر|أقري|استقري|رسي|فوض|أجمع|أجز|ارتأي)نا, أمنا على, (اعتمد|حسم)نا*, (خلصنا|انتهينا|توصلنا|نخلص|ننتهي) [إذن] إلى, (استقر|رسى|اجتمع|اتفق|اتجه)[ت] (الرأي|الآراء|رأي*|الأمر), (الرأي|رأينا) (استقر|رسى|رسا), وقع (اختيار*|الاختيار), (أخذنا|خذينا|خدنا|اتخذنا|طلعنا|خرجنا|وصلنا|نطلع) [ال|ب|ل](قرار|اتفاق)[ا|نا], (مت[ا]فق|متفاهم)(ين|ون) (على|إن*|${WE}__*)
  (تم|تمت|جرى|صار|حصلت|صدرت|وقع[ت]) (الاتفاق|التوافق|[ال]ترسية|استبعاد|الموافقة|المصادقة|التصديق|اعتماد|الاعتماد|إقرار|رفض|قبول|انتخاب|تأجيل)
  (^|${CONCLUSION} )(قرارنا|توصيتنا|اتفاقنا|قراري|توجيهي), (قرارنا|توصيتنا) (هو|هي|إن*), ^(القرار|التوصية|التوجيه|الاتفاق) (هو|هي|كالتالي|الآتي|اللي *نا), (القرار|التوصية|^التوجيه|^الاتفاق) إن[ه|و|نا], ((القرار|الرأي|الكلام) النهائي|${CONCLUSION} (القرار|التوصية|التوجيه)) {عند*|بيد*|مو|مش|ليس}, (قرار|توصية|حكم) ${BODY} (هو|هي|إن*), (^[لا] |${CONCLUSION} )(قرار|توصية) ${BODY} {كان*|السابق*|رقم|الصادر*|اللي|الذي}, (أ|ن)وجه ب*
  (we|we've|we have|${BODY} [has|have]) ${ADVERB} ${RULED} {(on|upon|to)$}, (we {decide}|${BODY}) ${ADVERB} ${RULES}, (council|board|committee) resolves, (we're|we are|everyone's|everybody's|${BODY}[_s] [is|are]) [all] (agreed|decided|in agreement|(content|minded) to)
  (it's|it is|it was|it has been|it's been) ${ADVERB} (decided|agreed|resolved|settled), (^|be it )(resolved|agreed|decided) (that|to), (i've|i have) decided, (i'm|i am) (approving|authori*ing|declaring|ruling), i [hereby] (approve|authorise|authorize|rule) <the|a|an|that>, (we have|we've) [got|reached|come to] [a|an] (consensus|agreement|decision)
  {the recommendation} (the|our|my) [final|joint|formal|unanimous] (decision|resolution|recommendation|verdict|ruling|agreement|call|consensus|outcome|sense <of>) [of ${BODY}] [then|here] is, ${BODY}'s (decision|position|recommendation|verdict|view|pick|choice) is, (^|so |then |final |ال )decision {on|making|about|was|is (not|still|pending)}
`)

/** Cues that follow or stand for the thing decided, or that have other senses in long speech. */
export const CLOSURE_CUES = compileCues(`
  ${DEMONSTRATIVE} [هو|هي] (المعتمد|(قرار|اتفاق|توصية|توصيت|توجيه)[نا|ي|ا] [[من] ${BODY}|كلنا|مني]$|هو القرار$|القرار النهائي|[ال]نهائي|آخر كلام|رأي ${BODY}), (قرار|كلام) نهائي, (صار|صدر|اتخذ|اتاخد|اعتبر*|سجل*|اكتب*) [ال]قرار[ا]$, اعتبر*(ه|ها) (معتمد*|approved)
  ^[*] [*] [*] (معتمد|معتمدة)$, ^معتمد, (موافق|مصادق|متفق) عليه[ا], ^(أقر|أجيز|انعتمد)[ت], ^اعتمد[ت]$, صودق, ووفق, (أجز|أقرر|ثبت|قبل)نا(ه|ها), (أقر|اعتمد|أجيز|قبل|رفض|مر|مرق|نجح|فاز|عدى|داز|مشى|سقط)[ت] ${MOTION}, ${MOTION} (مر|مرق|نجح|عدى|داز|مقبول), (اعتمد|أقر|أجيز|قبل|رفض|مر|نجح|عد[ى]|مش[ى]|داز|تم|موافق|${VERDICT})[ت|ة] <... (بالإجماع|بالأغلبية|بالأكثرية)>
  ([ان|ات]حسم|حسم|انتهى|انتهت|قضي|[ات|ان]قفل|تسكر)[ت] ${MATTER}$, ${MATTER} (منتهي|محسوم|[ان|ات]حسم|اتقفل)[ة|ت], (ما فيه[ا]|مفيهاش|بدون|بلا|من غير|لا) (نقاش|رجعة|جدال|فصال)
  ^اعتمدوا, اعتمدو(ه|ها|ا ${DEMONSTRATIVE}$), ${WE}(عتمد|قرر|وصي|صادق)*, (^|${CONCLUSION} |نحن |إحنا )${WE}(قر|وافق|رفض)[و|وا], (${WE}(مشي|مضي|ستقر)[و|وا]|${CONCLUSION} (ماشيين|مشينا)) (على|<ب*|عال*>|مع|في) {${MANNER_ADVERB}}, (ي|ت)عتمد {على|عليه|عليها|ذلك|هذا}, ^(ي|ت)(صادق|وافق) على, ^[أنا] (موافق[ة]|أوافق) على {كلام*|رأي*|اللي|ما|ذلك|${DEMONSTRATIVE}}
  (is|are|that's|it's|they're|stand[s]) ${ADVERB} (approved|adopted|carried {out|over|forward}|ratified|agreed|decided|settled|rejected|refused|granted|deferred|endorsed|defeated|elected|declined|denied|upheld|tabled), (that's|that is|it's|this is) (final|official|unanimous|(a|the|our|my) (decision|ruling|resolution|recommendation)|(the|my) call$)
  (motion|resolution|amendment|proposal|that|it) [is] (carries|carried|passes|passed|fails|falls|lost) {to|on|in|a|the|down|off|through|out|into}, ayes have it, (passes|carries|carried)$, (motion|that|it) (goes|is) through$, (consider|call|take) (it|that) (adopted|approved|agreed|decided|settled), as (agreed|approved|carried|adopted|decided|resolved|(a|our) decision)$, ^carried <unanimous*|by|with|then|thank*|${COUNT}>, ^(approved|resolved|decided|settled|adopted), so (ordered|resolved), decision['s] (made|taken)
  (we're|we are) (going (with|ahead|for)|approving|rejecting|adopting|sticking (with|to)), (we'll|we will|we're gonna|we're going to|we shall|we|let's) (go (with|ahead with)|proceed with|move (forward|ahead) with|stick with|settle on|approve|adopt) {that|it}, we'll (recommend|award|appoint|accept|reject|decline), end of (discussion|story|debate)
`)

/** Formulas with which a meeting adopts what was just said. */
export const ADOPTION_CUES = compileCues(`
  ${NO_OBJECTION}, ${OBJECTION_CALL} ${NONE}, [ا|ن]ت[و]كل[نا|ي|وا] (على الله|عالله), مشينا على ${MANNER_ADVERB}, ^${DEMONSTRATIVE} [هو] ال(كلام|صواب|حكي|رأي|حل)$, ${EVERYONE} ((رافع|رفع)* [إ]يد*|(هاز|[ب]يهز)* راس*), توكلنا, على (بركة|خيرة) الله, على البركة, هو كذلك, به نأخذ, (ثبت|سجل|اكتب|دون|قيد)(و|ي)(ه|ها) (في |ب|ف)المحضر, ليكن [ذلك|كذلك]$, مشي الحال, (محل|موضع) (اتفاق|إجماع)
  ${EVERYONE} (موافق|مت[ا]فق|متفاهم|راضي|[ي|ن|م]ؤيد|[ي|ن]وافق|أوكي|قابل)*, ${EVERYONE} ((مع|ويا)[ك|اك|ه|ها|اه|اها]|على (هالرأي|نفس الرأي|رأي واحد)), ب(اتفاق|موافقة) (الجميع|الكل), ${WE}(أخذ|اخد) (ب[ا]قتراح*|بمقترح*|برأي*|بكلام*|فيه|بيه|به), ${WE}(مشي|سوي|عمل|دير|خلي)[و|وا|ها|ه|وها] [على] ${MANNER_ADVERB}, (${WE}مشي[و|وا]|ماشيين|مشينا|امشوا|امضوا) (عليه|فيه|بيه)[ا], ${DEMONSTRATIVE} اللي (${WE}(عمل|سوي|دير)*|[راح|رح] [ب|ه|ح]ي(صير|حصل|مشي))
  so be it, nod(s|ding), (let's|we'll|we will) (do|go with|run with|proceed with|go for|try) (that|it|this), that's (the plan|that|what we'll do|what we're doing), (that|which) settles (it|that), (lock|locking) (it|that) in, make it so, that's (all of us|everyone|everybody|all (three|four|five|six))$, you have (our|my|the *) (blessing|approval|backing|go ahead)
  (everyone|everybody|all|both)['s] [is|are] (happy|content|on board|in favour|in favor|in agreement|agree[s|d]|fine|aligned)
`)
/** "Tuesday it is" names the choice that it adopts. */
export const CHOICE_CUES = compileCues(
  "(^|then |so ){what|how|as|so|that's|yeah|yes|well|i|and|but|if|there|here|no|maybe|course} [*] [*] {what|how|as|where|way|think|course|sure|know|that|but|and|yes|hope} * it is [then]$"
)

/** Any word of the vocabulary of deciding, whatever the sentence around it. */
export const DECISION_WORD_CUES = compileCues(`
  [ال]قرار[ا|نا|ي], *عتمد* {عند|لدى|من|على|منذ}, [بال|ال|ب]اعتماد, (بال|ال|ب)(موافقة|توصية|اتفاق), بإجماع, توصيت(ه|ها|نا), (مت[ا]فق|متفاهم|موافق)(ين|ون), [ان|م]حس[و]م[ت|ة], نهائي[ا], رسمي[ا], [ال]فاينل, ديل, (اختيار|رأي)نا, [بال]إجماع, بال(أغلبية|أكثرية)
  (${VERDICT}|ممنوع[ة]) {من (قبل|طرف)|عند|لدى|منذ}, (قبل|رفض|اختر|ثبت|أجل|[أ]لغي|استبعد)نا[ه|ها], (ان|ات)(رفض|قبل|لغى|لغ)[ت], (سكر|قفل|حسم|أغلق)نا ${MATTER}, ${WE}(ثبت|لغي|ؤجل|أجل|رجئ|قبل|ختار|ستبعد|رسي|رشح|كتفي|فوض)*, (انتهينا|والسلام)$, (أقر|أجيز|استقر)[ت], بعد ال(مداولة|مناقشة|نقاش|تداول), ^(اكتب|سجل|ثبت|دون|قيد)(ي|وا), ثبتو(ه|ها), نفذوا, موافقة$, ^done <ال*|*ن___*>, ^deal, (اكتب|سجل|ثبت|دون|قيد)* (في |ب|ف)المحضر, ^لي(دون|ثبت|سجل)
  approve[d], agree[d|s] {to|with}, in agreement, aligned, on board, (done|have a) deal, decided, decision, final$, settled, officially, lock[ed|ing] in, consensus, sense of the (house|meeting|room), hereby, by [a] majority, unanimous[ly], sign[ed|ing] off, green light, go[es] ahead, we've landed, (making|make) (the|a) call, (is|are|gets|stands) ${ADVERB} (suspended|cancel*|extended|frozen|postponed|banned|awarded|fixed|accepted|disqualified|waived|scrapped|appointed|sanctioned|held over|adjourned to|withdrawn), confirmed$, (minute|record) (that|it), let the (record|minutes) (show|reflect), (it's|that's) a (yes|no|go|deal)
`)

/** The thing decided was said earlier, and is only pointed to. */
export const REFERENCE_CUES = compileCues(`
  [ب|ع](المقترح|الاقتراح), [ب](مقترح|اقتراح|رأي|كلام)(ك|كم|ج|ه|ها| @| ال(دكتور|أستاذ|مهندس)[ة]), [ب]${DEMONSTRATIVE} ال(رأي|كلام|حل|فكرة|أساس|صيغة), [ب|ع]هال(رأي|كلام|حكي|اقتراح|أساس), (قرار|قرارا|قرارنا) [[من] ${BODY}]$
  (the|that|this|your) (motion|proposal|suggestion|idea)
`)

/** A speaker's own agreement. */
export const ASSENT_CUES = compileCues(`
  (موافق|مت[ا]فق|متفاهم)[ة|ين|ون], مت[ا]فقات, (أ|ن)(وافق|ؤيد)ك*, نقبل(ه|ها), (أحسن|أفضل|أنسب) (حل|رأي|شي), (أنا|إحنا) (معك|معاك|وياك)*, (أنا|إحنا|كلنا) (مع|معها|معاها|وياها) [${DEMONSTRATIVE}]$, (فكرة|اقتراح|رأي|كلام*) ${POSITIVE_ADJECTIVE}, خوش *, ماشي الحال, داكور[دو], نعم الرأي, ^${DEMONSTRATIVE} ([ال](معقول[ة]|صواب|أعدل|أنسب|أسلم|أصح)|هي$), (أيوه|إي|إيه) ${MANNER_ADVERB}, أمرنا لله, ما [ب](دها|دا|يبيلها|تحتاج) (اثنين|حكي|كلام|نقاش), عين (العقل|الصواب), (أثني|بثني|نثني), لا بأس, عجب[ت]ني, (ما عندي[ش]|معنديش) (مشكلة|إشكال|مانع), (يناسب|بيناسب|مناسب ل)نا, ^وأنا (كمان|بعد|كذلك|مع|أيضا|هم|برضه)
  ^[yes|yeah|okay|fine|good|right] agreed, (good|great) (idea|call|plan|shout), (that|it) works, works for (me|us|everyone), (sounds|makes) (good|sense|sensible|right), fine by (me|us), (fine|good|happy|okay|ok) with (that|it), (i|we) agree$, (i|we) concur, (is|that's|seems) fair$, (i'm|we're) (in|for it|on board)$, (can|could) live with, suits (me|us), (i|i'd|we) (support|back|second) (that|it), go for it, (sold|deal) {with|is|in|to|for|the|out}
`)

/** Approval that counts only in a short reply. */
export const PRAISE_CUES = compileCues(`
  {صح|طيب} ${POSITIVE_ADJECTIVE}, ماشي, أحسن, تم, أوكي, خلاص, خلص, صافي, واخا, صار, مية [بال]مية
  perfect, brilliant, excellent, lovely, great, love (it|that), hear hear, fine, sensible, absolutely, definitely, done
`)
/** The matter stays open, or is for someone else to decide. */
export const PENDING_CUES = compileCues(`
  *ن(فكر|نتظر|ستنى|نطر|تريث|حتاج|عاني)[و|وا], ${WE}(رجع|عود)[و] (له|لها|إليه|إليها|ليه|ليها), (ب|في )انتظار, منتظرين, مستنيين, (الموضوع|الأمر|النقاش) [*] (مفتوح|معلق), للحين, (لحد|حتى|إلى) (الآن|هلأ|هسة|دلوقتي), القرار [النهائي] [مو|مش|ليس] (عند|بيد|يرجع|يعود)*, (ما|لم|بدون|دون) [*] [إلى] [ل]قرار
  think (about|it over), wait[ing] (for|on|and see), await*, (leave|keep|remains|still) ... open {until|till|on|*day*|all|around}, (rests|lies) with, up to (the|them), no decision, undecided
`)
export const RESERVATION_CUES = compileCues(
  '^بس, لكن, إلا أن*, غير أن*, بعدين, لاحقا, لسه, لسا, but, though, however, except, later, yet'
)

export const MOTION_CUES = compileCues(`
  [أ|ن|ب|بن|كن]قترح, اقتراحي, مقترحي, مطلبي, عندي (اقتراح|مقترح|فكرة), ^(المقترح|الاقتراح) [هو], نصوت[و] على, التصويت على, [أ|ن]طرح ... للتصويت, (i'm|i am|we're) (asking for|proposing|requesting)
  (i|i'll) [would|will] (propose|move {on|to}|suggest|recommend) [that] [we], i'd [like to] (propose|move|suggest|recommend) [that] [we], (my|the) (proposal|suggestion|motion|recommendation) is [that|to] [we], (can|may) i (suggest|propose) [that] [we]
`)

export const PROPOSAL_CUES = compileCues(`
  [أنا] (أقول|أشوف|أرى|بقول|بشوف|شايف|شايفة|أكول|نقول) {${EVERYONE}} [إن|إنه|إنو], [من|في] رأيي, برأيي, (أنا أ|ب)فضل <ن*|إن*>, أنا (أ|ب)فضل, (وش|شو|إيش|إيه|شنو|ما) (رأيكم|رأيكن|قولكم) [لو], شرايكم, (ليش|ليه|علاش) (ما|لا), لماذا لا, (طب|طيب) ما, ماذا (لو|عن), حبذا لو, (يا ليت|يا ريت|ياريت) <ن*>, ودي <ن*|إن*|لو>, ما تيجوا
  خل(ونا|ينا|نا|يونا|ي|ل), (الأفضل|الأحسن|الأنسب|الأسلم|الحل|^الأولى|^أحسن) [شي|حل|حاجة] [أن|إنه|إننا], ما (لها|له|لنا|أمامنا) إلا, ([ب|م]نقدر*|نكدر|نجمو|فينا) <ن*>, (بإمكاننا|يمكننا)
  let's [just], let us, why (don't we|not) [just], (what|how) about [we], what if we, (we|we'd) (should|could|ought to|better) [just], (shall|should|could|can|can't|couldn't) we [just], ^could ... not, i'd (say|want|rather|like|go), i (say|vote|reckon) [we], better (to|we), (one|another|the other) (option|idea|possibility) is [that|to] [we], ^maybe we, (happy|content|willing) to <approve|adopt|accept|agree>
`)

export const CONCLUSION_CUES = compileCues(`
  ^[*] [*] {then (they|he|she|i|there|you)|يبقى (إحنا|أنت|هو|هي|عندنا|أن)} ${CONCLUSION}, then$, بناء على ما (تقدم|سبق), في ضوء (ذلك|ما (تقدم|سبق)), ^[okay|ok|right|fine|alright] so {i|you|what|that|it|there|far|if|just|this}, ^fine, الخلاصة, الزبدة, bottom line
`)

/** Words that end a discussion wherever they stand in the sentence. */
export const FINALITY_CUES = compileCues('خلاص, خلص, صافي, عيل, لعد, [إ]مالا, إذن, khalas')
/** A verb of deciding, whose subject may be this meeting or anyone else. */
export const DECIDING_VERB_CUES = compileCues(
  `{^صادق} [ي|ت](قرر|وافق|صادق|وصي)[ت|ات|وا], (اعتمد|أقر)[ت|ات|وا], (has|have) ${RULED}, ${RULED} (to|that)`
)
/** The meeting itself is the subject. */
export const BODY_ACTION_CUES = compileCues(`
  ^${BODY} (___*ت|[ب|ك](ي|ت)___*), ^(___*ت|(ي|ت)___*) ${BODY}, (^[*] (قرار|رأي|توصية)|decision of|view of) ${BODY}, ^كما (ي|ت)___*
  ^${BODY} (objects|supports|opposes|requires|directs|finds|favo*s|wishes|will)
`)

/** Nouns and verbs of thought that have the form of `WE` and a verb. */
const NOT_WE_VERB = `{${defineChoice(`
  [ب|م]ن(تمنى|أمل|عتقد|عرف|شكر*|ريد|حتاج|بي|بغى|قول|قدر*|كدر*|تفهم|فضل|شوف*|سمع*|رحب|عتذر|لاحظ|واجه|ظن), نعم, نموذج*, نفس*, نسب*, نسيت, نحن[ا], نقط*, نت(يج|ائج|ايج)*, نص[ف|ها|هم|اب|يب], نها(ي|ر)*, نظام*, نسخ*, ناقص*, ناس, [ه|ح|س|ب|م]ن*(ات|ية|ين), نا(ز|يم|وي|جح)*, نوع*, نشاط*, نقاش*, نجاح*, نائب*, نظر*, نوفمبر
  من(ه|ها|هم|كم|ذ|يح*|طق*|اسب*|اقش*|افس*|اقص*|تصف|تدب*|ظر*|تج*|صة|صب*|هج*|ظم*|زل*|دوب*), هن(ا*|ي), سن(ة|ين|تين|وات), بن(ت*|د|ك|ات), كن(ا|ت), حنا
`)}}`
const WE_VERB = `${NOT_WE_VERB} [س|ب|ه|ح|م|غ|غا]ن(___*|حط|مد|ضم|سد)`
const CHANGE_VERB = defineChoice(`
  take, make, give, keep, leave, drop, cancel, close, buy, hire, extend, refuse, postpone, raise, cut, cap, move, switch, stop, offer, hold, grant
  freeze, pause, suspend, scrap, waive, renew, replace, split, merge, limit, ban, allow, defer, delay, push, reduce, increase, sell, shut, reopen, retire, write off
`)
const PASSIVE_RULING =
  '(ي|ت)(شكل|منع|ؤجل|رجأ|لغى|ستبعد|منح|خصص|حال|غلق|رفع|مدد|وقف|قبل|رفض|عفى|سمح|حظر|كتفى|صرف|جدد|خفض|ستبدل|علق|جمد|رسى|حذف|ضاف|عاد|لزم|ستثنى|فسخ|خصم|طبق|مد|نقل|قام|حول|عدل|حدد|ثبت|رحل|فرض|حتسب|طرح)'
const NOT_ACTION =
  '{all|have|be|see|need|get|know|talk|look|hope|say|keep in mind|think|try|not forget}'
const NOT_VERB = '{يعني|يمكن|يعطيك*|يوم*|تمام|ترى|تفضل*|تقريبا|تسلم*|ت(لات|سع|مان|اني|الت)*|ت__ي_*}'

/** A verb that says what "we" will do. */
export const JOINT_ACTION_CUES = compileCues(`
  ${WE_VERB}, (we'll|we will|we won't|we're going to|we're gonna|we shall|let's) ${NOT_ACTION}, (we're|we are) [not] {going|doing|talking|looking|getting|running|waiting|seeing|trying} *ing
  we {*ed|*n't|lost|went|spent|made|took|saw|said|have|had|are|were|can|could|should|would|might|need|know|think|want|do|got|did|all|also|still|only|just|never} *
`)
/** The sentence opens with such a verb, or with an order to the whole meeting. */
export const DIRECTIVE_CUES = compileCues(`
  (خلاص|خلص|صافي|عيل|لعد|إذن) ${WE_VERB}, ^[(ما|مش) <راح|رح|غادي|(ب|ه|ح)ن*>|لن] [راح|رح|غادي|باش|سوف] ${WE_VERB}, ^ل(ي|ت)كن, ^فل(ي|ت|ن)___*, ^(خل|شيل|وقف|الغ|أجل|كنسل)وا, ^__*و(ه|ها), ^لا بد, ^${PASSIVE_RULING}, (ي|ت)(ستبعد|لغى|رجأ|حال), ^(we'll|we will|we're going to) ${NOT_ACTION}, ^[no] we're [not] ${CHANGE_VERB}*ing, ^(we|(then|so) (let's|let us)) ${CHANGE_VERB}, ^${CHANGE_VERB} (the|it|them|all)
`)
/** An impersonal ruling, as in «يُغلق المختبر». */
export const IMPERSONAL_CUES = compileCues(`^${NOT_VERB} [س](ي|ت)___* {@}`)
/** A statement of how things are to be from now on. */
export const NEW_STATE_CUES = compileCues(`
  [ب|ه|ح|س](ي|ت)(صير|صبح|كون|بقى|ضل|ظل|فضل|ستمر|تم|ولي|روح) {عندك|عندكم}, [ب|ه|ح](يت|تت|ين|تن)___*, ${PASSIVE_RULING}
  stay[s], remains, (goes|comes) (to|on|out|off|back), (go|goes|come|comes) (up|down), gets, becomes, move[s] to, go off, wins, (will|shall) be, (is|are) to be, (is|are|*'s) ${ADVERB} (___*ed|shut|cut|frozen|off$|out$)
`)
export const POLICY_CUES = compileCues(`
  (اعتبارا|ابتداء|بدءا|بداية) من, من * (فصاعدا|وصاعدا|ورايح|وطالع|وجاي|لقدام), من (اليوم|الحين|النهاردة|هسة|هسا|هسع|توا|هلق|هلأ|الآن|دلوقتي|دابا|دحين|ذلحين|الليلة|بكرة|بكرا|باجر|غدوة|الغد), من [أول|بداية] ال* ال(جاي|ياي|قادم|مقبل)[ة]
  effective (immediately|from|tomorrow|next|*day), from (now on|here on|tomorrow|next|*day), henceforth, going forward, with (immediate effect|effect from), (starting|as of) (now|today|next|*day)
`)
/** The limits and terms that a decision sets. */
export const TERM_CUES = compileCues(`
  لكل, فقط, بس$, لمدة, بشرط, على أن, بحد أقصى, بسقف, على (حساب|نفقة), بدل, بدلا, بدال, عوض, إلزامي[ة], إجباري[ة], لحد[ي], لين, لغاية, لآخر, لنهاية, لحين, إلى حين, الباقي, [ك]تجربة, احتياط, مؤقتا
  instead, pending, the rest, until, till, subject to, up to, no more, only, on condition, provided, as [a] (reserve|trial|pilot)
`)
/** A prohibition and its exception, as in "no deliveries until it is paid". */
export const RESTRICTION_CUES = compileCues(`
  (ما|لا|لن|مفيش|مافي|ماكو|ممنوع|محد) {عند*|أعرف|أدري|كان*|إله} * ... (إلا|قبل ما|قبل أن|دون|بدون|من غير), ^(no|nothing|nobody) * ... (until|unless|without)
`)
/** A statement of how things are. */
export const DESCRIPTION_CUES = compileCues(`
  ^(عندنا|عنا|عدنا|لدينا|معانا|في[ه|ها]|أكو|كاين[ة]|هناك|هذا|هذي|هاي|ده|دي|هو|هي|لأن*), عندي, عنده[ا|م], أنا, آني
  ^(it's|it is|that's|that is|they|they're|he|she|there's|there|because|we have|we've got), i, i'm, i've, my
`)

/** The decision itself is in the next sentence. */
export const ANNOUNCEMENT_CUES = compileCues(`
  ^(اللي|الرأي [اللي]|الكلام اللي|ما) [ال](صفي|رسي|وصل|توصل|طلع|خرج|خلص|انتهي|استقر*)نا (عليه|إليه|له|ليه*|فيه|به|بيه), ^اللي (راح |رح |غادي |ب|ه|ح)ن*ه (هو|إن*)
  (making|make) (the|a) (call|decision)$, here's (the|my|our) (decision|call|plan)$, here's what (we'll do|we're doing|we're going to do), (القرار|قرارنا|التوصية) (كالتالي|كالآتي|الآتي|التالي)$, ما (يلي|يأتي)$
`)

export const ADDITION_CUES = compileCues('^و_*, ^كما, ^كذلك, ^and, also')

export const SECOND_THOUGHT_CUES = compileCues(`
  (ما كان عندي|ما عندي|معنديش) (خبر|علم|فكرة), (ما كنت|ماكنتش|مكنتش|لم أكن) (أعرف|أدري|أعلم|بعرف|عارف*), ما (انتبهت|دريت), (غاب|فات)[ت] (عني|علي|عن بالي), ^(لحظة|أوف|يوه|استنى|استنوا|ثانية|دقيقة|أوه|عفوا|مهلا), لا (خلاص|خلص|أجل|عيل|لعد|صافي), هونا, نسيت, نسينا, فات[ت](ني|نا), راحت عن بالي, (معك|معاك|عندك)[ي] [ال]حق, ^(صادق|صادقة|صدقت|صج), بدل, بدلا, بدال, تصحيح, أستدرك
  ^(wait|hang on|hold on|oh|actually), (i|i'd) forgot*, i (didn't|did not|hadn't) (know|reali*), (good|fair) (catch|point), you're right, correction, instead, in that case
`)

export const REJECTION_CUES = compileCues(`
  [ن|ي|ت]رفض[ت|نا], مرفوض[ة], [ب]عدم (الموافقة|قبول), سقط (الاقتراح|المقترح), reject[s|ed], decline[s|d], defeated, (motion|resolution|amendment|that|it) [is] (fails|falls|lost) {to|on}
`)

export const OBJECTION_CUES = compileCues(`
  ^لا {خلاص|خلص|أجل|عيل|لعد|صافي|بأس|مانع|اعتراض|أرى|يوجد|خلاف}, ما ([ب](ي|ت)(نفع*|صير|صلح|ستوي)|بيزبط|نروم|نكدر|نقدر|فينا|أتفق|أوافق|أظن|أعتقد|يمكنش), مينفعش, (مش|مو|مب|غير|ماني|لست) (موافق|مقتنع|وقت|مناسب|ممكن|وارد)*, لا (أوافق|أتفق|يمكن*|يسعنا|نستطيع|أؤيد|نؤيد), سابق[ة] لأوان*, صعب[ة], مستحيل, [أ|ب|كن]سحب[ت] (الاقتراح|اقتراحي|كلامي), سيبك, بلاها, بلاش, انس(ى|وا)*
  ^no {objection*|argument*|problem|dissent|worries|corrections|one}, (don't|do not) (think|agree), disagree, won't work, non starter, cannot, can't, forget it, drop (that|the) idea, withdraw*, not (now|today|this|yet), never mind, rather not, no seconder, lapses, ما [ب]تزبط, better not, too (expensive|late|risky|soon)
`)

/** Steps of the meeting itself, which are not decisions. */
export const PROCEDURE_CUES = compileCues(`
  ${WE}(بدأ|بدا|بتدي|بلش|نتقل|خش|دوز|ختم|ختتم|صوت|سمع|ستمع|شوف|ناقش|تكلم|تحدث|تناول|ستعرض|حكي|لتقي|جتمع|تقابل|تلاقا)[و|وا], ${WE}(كمل|رفع الجلسة|أخذ استراحة|أخذ بريك)$, ${WE}(قف|قيف|وقف|توقف|أخذ|اخد|ستريح|رتاح)[و] [*] (دقائق|دقايق|استراحة|بريك|للصلاة), ${WE}(قدم|أخر|ؤخر)[و] [ال](بند|فقرة|نقطة)
  (we'll|we will|let's|let us|shall we|we're going to) [just|now] (start|begin|move (on|into)|get started|vote|take a (vote|break|look)|wrap|finish|see|hear|talk|discuss|look at|go (on|next|through|round|around)|come (back|to)|meet|crack on|leave it there|stop there|take * minutes|break for|take the * (first|ahead))
`)

export const REVERSAL_CUES = compileCues(`
  (نرجع|نتراجع|نعدل|رجعنا|تراجعنا|أتراجع|أرجع|منرجع|منتراجع|نتراجعو|نرجعو|العدول|يعدل|تعدل|عدلنا|الرجوع) [${BODY}] (عن|في|على) (كلام*|قرار*|القرار|اللي|ما|ذلك|توصيت*|التوصية|اتفاق*) [الأول*|السابق*|قلناه]
  *(لغي|لغاء|لغى|سحب|شطب|نسى|نسوا|نسو|نقض|نغير|عدل|صحح|بدل)* [${BODY}] (القرار|قرار*|كلام*|الكلام|التوصية|توصيت*|التوجيه|اتفاق*|الاتفاق|(اللي|ما) (قل|اتفق|قرر|حكي)*) [الأول*|السابق*|عليه], (القرار|الكلام|كلامنا|قرارنا|التوصية) [الأول*|السابق*] (ملغ*|لاغ*), (بدل|بدلا من|عوض|خلافا ل*) (القرار|قرار*|اللي|ما (قل|اتفق|قرر)*), نعيد النظر
  (scratch|scrap|forget|strike|ignore|disregard|cancel) (that|what (i|we) [just] (said|agreed|decided)) [earlier], (rescind|revok|overturn|supersed)*, (revers*|undo) (that|the|our|my), chang* (of plan[s]|(my|our) mind[s]), take (that|it) back, on second thought[s], (earlier|previous|first) (decision|resolution), after all$, go[ing] back on
  (كنسل|الغ|انس|اشطب|امسح|شيل|شل)(وا|و) [هال*|الكلام|اللي] [هذا|ده|دا]
  (رجعت|رجعنا|تراجعت) (في|عن|ب) كلام*, (رجعت|رجعنا) بكلام*, (غيرت|غيرنا|بدلت|بدلنا) (رأي*|الرأي), (بلاش|انسوا|انسى|خلوا عنكم|سيبكم من) (اللي|الكلام), ^(scratch|scrap|forget) {it}, i stand corrected, let me (reverse|walk) (that|myself), (withdraw|retract) (that|the|our) (decision|resolution|approval)
`)

/** In order of precedence. */
export const OUTCOME_CUES: [Outcome, RegExp][] = [
  ['rejected', REJECTION_CUES],
  ['deferred', compileCues('[ب]تأجيل, [ب]إرجاء, *ن(ؤجل|أجل|رجئ)*, defer[s|red], postpone[s|d]')],
  ['referred', compileCues('[ب]إحالة, نحيل*, refer[s|red]')],
  [
    'approved',
    compileCues(
      '[ن|ي|ت]وافق[ت|نا], [ال|بال](موافقة|مصادقة), [ن|ي|ت]صادق[ت|نا], approve[s|d], endorse[s|d], ratified, carried, carries'
    ),
  ],
]

export const VOTE_CALL_CUES = compileCues(`
  نصوت*, [ال|لل]تصويت, (من|مين|منو|شكون) ([ب]يؤيد|[ب]يوافق|موافق|متافق|مع[اها|ها]|ويا[ه|ها]), *(رفع|هز)* ([إ]يد(ه|و|ها|يها)|أيدي*), hands (up|for), ^hands$, (those|all|who's) in (favour|favor), show of hands, (a|the) vote, ^[i] second[ed] [that|it]$, any (against|opposed|abstentions)
`)
/** Words of the ballot itself, which say nothing of its subject. */
export const BALLOT_CUES = compileCues(`
  * (أصوات|صوتا), صوت[ين|ان], مقابل, [ال](أيادي|أيدي), مرفوعة, (ممتنع|معارض)[ين|ون], abstention[s], abstain*, aye[s], nay[s], opposed, second[ed]$, ^[hands] ${COUNT} ((من|out of|to) ${COUNT}|<and @>)
`)
export const VOTE_COUNT_CUES = {
  forCount: compileCues(
    '[ال](موافق|مؤيد)[ة|ين|ون|ا], [ب]موافقة, وافق, مع, لصالح, بنعم, for, in (favour|favor), aye[s], yes'
  ),
  againstCount: compileCues(
    '[ال](معارض|معترض|رافض)[ة|ين|ون|ان|ا], [ا]عتراض, عارض, ضد, مقابل, against, opposed, nay[s], noes'
  ),
  abstainCount: compileCues(
    '[ال]ممتنع[ة|ين|ون|ان|ا], امتناع, امتنع[ت|وا], abstention[s], abstain[ed|ing|s]'
  ),
}
