import type { Outcome } from '@tadween/domain/minutes/schema.ts'
import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'
import { BODY, CONCLUSION, NO_OBJECTION } from './discourse.ts'

/** The first person plural of the imperfect, with the future markers of each dialect. */
const WE = '[راح|رح|غادي|باش|سوف] [س|ب|ه|ح|م|غ|غا|ك]ن'
const RULING_VERB = defineChoice(`
  [ي|ت]قرر[ت], [ي|ت]وافق[ت], (أوصى|أوصت|يوصي|توصي), (ا|ي|ت)عتمد[ت], (أ|ي|ت)قر[ت], [ي|ت]صادق[ت], صدقت, (ا|ي|ت)تفق[ت], [ي|ت]رفض[ت], [ي|ت]فوض[ت], ارتأ(ى|ت)
  (بي|بت|كي|كت)(قرر|وافق|وصي|عتمد|صادق|رفض), (انتهى|انتهت|خلص|خلصت), صوت[ت], (أجاز|أجمع|اختار|استبعد|أيد|فوض|أجل|أرجأ|استقر|حسم|أمن)[ت], (ي|ت)(جيز|ؤيد|ستبعد|ؤجل|رجئ|قبل|رشح), قبلت
`)
const RULED =
  '(decided|agreed|resolved|approved|adopted|endorsed|ratified|voted|settled on|rejected|concluded)'
const RULES =
  '(decide|agree|resolve|approve|adopt|endorse|ratify|ratifie|accept|reject|decline|defer|recommend|authorise|authorize|appoint|award|confirm)[s]'
const ADVERB = '[all|now|also|hereby|therefore|formally|unanimously|just|both]'

const OBJECTION_CALL = defineChoice(`
  (حد|حدا|أحد|في|فيه|أكو|زول|شي حد|فما) [عنده|عندو] (معترض|اعتراض|مانع)
  any (objection*|pushback|dissent), (anyone|anybody) [got a|have a] (problem [with that]|object*|against|disagree*|opposed)
`)
export const OBJECTION_CALL_CUES = compileCues(OBJECTION_CALL)
export const NONE_CUES = compileCues(
  '^(no|none|nope|nobody|no one|done|لا|لأ|ماكو|مفيش|محد|ما (حدا|في|كاين))$, ^أبدا'
)

/** Cues that open the statement of a decision. */
export const RULING_CUES = compileCues(`
  ${RULING_VERB} ${BODY}, ${BODY} ${RULING_VERB}
  قررنا, اتفقنا, تفقنا, اتفاهمنا, تفاهمنا, توافقنا, اعتمدنا*, وافقنا, صادقنا, أقررنا, أقرينا, استقرينا, استقر (الرأي|رأي*), رسينا[ه|ها], حسمنا*, (أخذنا|خذينا|خدنا|اتخذنا) [ال]قرار[ا], أنا (اعتمدت|قررت|وافقت), ${BODY} موافق[ة|ين|ون] على, تقرر, متفقين (على|إن*)
  (تم|تمت|جرى|صار) (الاتفاق|الموافقة|المصادقة|التصديق|اعتماد|الاعتماد|إقرار|رفض|قبول|انتخاب|تأجيل)
  (^|${CONCLUSION} )(قرارنا|توصيتنا|اتفاقنا|قراري|توجيهي), (^|صار |طلع )(القرار|التوصية|التوجيه|الاتفاق) (هو|هي|إن[ه|و|نا]|كالتالي|الآتي|اللي *نا), (صار|طلع) (القرار|الاتفاق), (القرار|الرأي|الكلام) النهائي, ${CONCLUSION} (القرار|التوصية|التوجيه), (قرار|توصية|حكم) ${BODY} (هو|هي|إن*), (أ|ن)وجه ب*
  (we|we've|we have|${BODY} [has|have]) ${ADVERB} ${RULED} {(on|upon|to)$}, (we {decide}|${BODY}) ${ADVERB} ${RULES}, (we're|we are|everyone's|everybody's) [all] (agreed|decided|in agreement)
  (it's|it is|it was|it has been|it's been) ${ADVERB} (decided|agreed|resolved|settled), ^(resolved|agreed|decided) (that|to)
  (the|our|my) [final|joint|formal|unanimous] (decision|resolution|recommendation|verdict|ruling|agreement|call) [of ${BODY}] [then|here] is, (^|so |then |final )decision {on|making|about|was|is (not|still|pending)}
  تافقنا, (حصلت|صدرت) الموافقة, (متفقين|متفاهمين) ${WE}__*, ${BODY} ([ب](ي|ت)نسب|(ي|ت)رى), (ي|ت)(نسب|رى) ${BODY}, ${CONCLUSION} ${WE}(ثبت|لغي|وقف|ؤجل|أجل|مدد|قبل|ختار|ستبعد)*
  وقع (اختيار*|الاختيار), فوضنا, أجمعنا, أجزنا, ارتأينا, (خلصنا|انتهينا|توصلنا) [إذن] إلى, (رسى|رسا|استقر) (الأمر|الاختيار|العطاء), انعقد (الرأي|الإجماع), ^(يقر|يجاز|يصادق) {على}, ^(أقر|اعتمد|أجيز) (المقترح|الاقتراح|القرار)
  (we have|we've got|there's|there is|we've reached) [a] (consensus|agreement|deal), (we've|we have) (landed on|zeroed in on|finalised|finalized|shortlisted|chosen|opted|picked|selected), (we|we're|we are|${BODY} [is|are]) (content|minded) to, ${BODY} (is|are) happy (to|with|for)
  (we've|we have) (come to|reached) (an|a) (agreement|decision)
`)

/** Cues that follow or stand for the thing decided, or that have other senses in long speech. */
export const CLOSURE_CUES = compileCues(`
  (هذا|هاد|هادا|ده|دا|هيدا|هذي|هاي|هذاكا) [هو] (المعتمد|هو القرار|القرار النهائي|قرار ${BODY}$|قرار[نا|ي]$|النهائي|نهائي|آخر كلام), (قرار|كلام) نهائي, (معتمد|معتمدة|يعتمد|تعتمد)$, ^معتمد, موافق عليه[ا], (اعتمد|أقر|قبل|رفض|مقبول|مرفوض|موافقة)[ت|ة] ... (بالإجماع|بالأغلبية)
  (is|are|that's|it's|stand[s]) ${ADVERB} (approved|adopted|carried|ratified|agreed|decided|settled|rejected|deferred|endorsed|defeated), that's (final|a decision|the decision|our decision)
  (motion|resolution|amendment|that|it) [is] (carries|carried|passes|passed|fails|falls|lost) {to|on|in|a|the|down|off|through|out|into}, ayes have it, consider (it|that) (adopted|approved|agreed|decided|settled), as (agreed|approved|carried)$, ^(carried|approved|resolved|decided|settled), so (ordered|resolved), decision (made|taken)
  (هذا|هاد|ده|هيدا) (فاينل|final), (هذا|هاد|ده|هيدا) رأي ${BODY}, (^|من * )approved$, (got|have|has|gets|give it) (the|a) (green light|go ahead)
  [${WE}|ا]عتمدوا, ${WE}(عتمد|قرر|وصي|صادق)*, (^|${CONCLUSION} |نحن |إحنا )${WE}(قر|وافق|رفض)[و|وا], ${WE}مشي[و|وا] (على|<ب*>|مع) {كذا|كده|كدا|هيك|جذي|هيج|هكا|هالأساس}, يعتمد {على|عليه|عليها|ذلك|هذا}, تعتمد {على|عليه|عليها}
  (we're|we are) (going (with|ahead|for)|approving|rejecting|adopting|finalising|finalizing|selecting|sticking (with|to)), (we'll|we will|we're gonna|we're going to|we shall|we|let's) (go (with|ahead with)|proceed with|move (forward|ahead) with|stick with|settle on|approve|adopt) {that|it}, (we'll|we will) go for {that|it}
  (^|و)(هذا|هاد|ده|هيدا) القرار$, (نال|حاز|حظي)[ت] [على] [ب]موافقة, (عدى|عدت|مر|مرت|مشى|مشت) بال(إجماع|أغلبية), (is|are) (refused|granted|selected|shortlisted|appointed|elected), it's a (yes|go), good to go
  (ما|مفيش|مافي|ماكو|بدون|بلا) [في|فيها|بيها] (نقاش|رجعة|كلام تاني)$, وانتهينا$, صار قرار$, end of (discussion|story)$
  it is fixed
`)

/** Formulas with which a meeting adopts what was just said. */
export const ADOPTION_CUES = compileCues(`
  ${NO_OBJECTION}, توكلنا على الله, على (بركة|خيرة) الله, هو كذلك, فليكن, ليكن, ${WE}مشي[و|وا|ها|ه] [على] (كذا|كده|كدا|هيك|جذي|هيج|هكا|هكذا|عليه[ا]|فيه[ا]|بيه[ا]|هالأساس)
  (الكل|كلنا|الجميع|كلهم|كله|كلكم|كلشي) (موافق|متفق|مع|يهز)*, ${WE}(أخذ|اخد) (ب[ا]قتراح*|برأي*|بكلام*|فيه|بيه|به), ${WE}(سوي|عمل|دير)[و|وا|ها] (كذا|كده|هيك|جذي|هيج|هكا), (هيك|كذا|كده) (منعمل|نسوي|نعمل), عين العقل, ^[*] [*] [*] [*] [*] صار$
  nod(s|ding), so be it, (let's|we'll|we will) (do|go with) (that|it|this), that goes in,  done deal, that's (the plan|what we'll do), make it so, (everyone's|everybody's|we're all|all) (happy|on board|in favour|in favor|agreed), ^{what|how|as|so|that's|yeah|yes|well|i|and|but|if|there|here|no|maybe|but} * [*] it is [then]$, ^[مفيش مشكلة] (sold|deal) {with|is|in|to|for}
  (الكل|كلنا|الجميع|كلهم|كلكم) (راضي*|يؤيد*|على), [ف]ليثبت,  (خلص|خلاص|صافي) (مشيت|مشت|مشي|تم)$
  (محل|موضع) (اتفاق|إجماع), أجيز$, (ما في|مافي|ماكو|مفيش) (زول|حد|حدا|أحد) (معترض|ضد), (كلنا|الكل) (أوكي|ok|okay|تمام|معاك|معك|وياك), (الناس|الجماعة) (الكل|كلها|كلهم) (موافق|متفق|متفاهم)*, متفاهمين
  (lock|locking) (it|that) in, (that's|it's) (a go|unanimous|sorted|locked), (that|which) settles (it|that), (all|everyone|everybody) (agree[s|d]|(is|are) (fine|okay|ok|good|aligned|happy)), we're aligned, (let's|we'll) (run|proceed) with (that|it)
  توكل(ي|وا) على الله, مشي الحال, ${OBJECTION_CALL} (لا|لأ|ماكو|أبدا|ما (حدا|في|كاين)|مفيش|محد|no|none|nobody)
  [ونحن] نقبل(ه|ها|بذلك)$
`)

/** Agreement that adopts only an explicit proposal. */
export const ASSENT_CUES = compileCues(`
  موافق[ة|ين|ون], متفق[ة|ين|ون], (أنا|إحنا) (معك|معاك|وياك)*, (فكرة|اقتراح|رأي|كلام|كلامك) (حلو|ممتاز|زين|وجيه|سديد|معقول|سليم|كويس|منيح|مزيان|طيب|جيد|صح|مظبوط|منطقي)[ة], خوش (فكرة|حجي|رأي), ^[تمام|طيب|ماشي|إي|إيه|زين] (خلاص|خلص|صافي|واخا|صار), ماشي الحال, داكور[دو], نعم الرأي, ^(منيح|ممتاز|معقول|مناسب|حلو)[ة]
  ^[yes|yeah|okay|fine|good|right] agreed, (good|great) (idea|call|plan|shout), (that|it) works, works for (me|us|everyone), (sounds|makes) (good|sense|sensible|right), fine by (me|us), (fine|good|happy|okay|ok) with (that|it), same here, (i|we) agree$
`)

/** Approval that counts only in a short reply with no reservation, after which the meeting moves on. */
export const PRAISE_CUES = compileCues(`
  تمام, ماشي, زين, خوش, منيح[ة], باهي, مزيان, ممتاز[ة], عظيم, حلو[ة], أحسن, الفل, عال, مظبوط, مضبوط, معقول, مناسب, في محله, (الكل|كلنا|الجميع), تم, أوكي, موافقين
  perfect, brilliant, excellent, lovely, great, love (it|that), like (it|that), hear hear, fine, sensible, absolutely, definitely, (everyone|everybody), done
`)
export const DESCRIPTION_CUES = compileCues("^(it's|it is|that's|that is|they're|it was|كان[ت])")
export const RESERVATION_CUES = compileCues(
  'بس, لكن, ولكن, إلا أن*, غير أن*, أما, بعدين, لاحقا, but, though, however, except, later, would'
)

export const MOTION_CUES = compileCues(`
  [أ|ن|ب|بن|كن]قترح, اقتراحي, مقترحي, عندي (اقتراح|مقترح|فكرة), (المقترح|الاقتراح) [هو], نصوت[و] على, التصويت على, [أ|ن]طرح ... للتصويت, (i'm|i am|we're) (asking for|proposing|requesting)
  (i|i'll) [would|will] (propose|move {on|to}|suggest|recommend) [that] [we], i'd [like to] (propose|move|suggest|recommend) [that] [we], (my|the) (proposal|suggestion|motion) is [that|to] [we], (can|may) i (suggest|propose) [that] [we]
`)

export const PROPOSAL_CUES = compileCues(`
  [أنا] (أقول|أشوف|أرى|بقول|بشوف|شايف|شايفة|أكول|نقول|نشوف) [إن|إنه|إنو], [من|في] رأيي, برأيي, (وش|شو|إيش|إيه|شنو|ما) (رأيكم|رايكم|رأيكن|قولكم) [لو], شرايكم, (ليش|ليه|علاش) (ما|لا), لماذا لا, (طب|طيب) ما, ماذا (لو|عن), حبذا لو, (يا ليت|يا ريت|ياريت) <ن*>, ودي, ما تيجوا, أحسن
  خل(ونا|ينا|نا|يونا|ي|ل), (الأفضل|الأحسن|الأنسب|الحل|الأولى|أحسن) [شي|حل|حاجة] [أن|إنه|إننا], ما (لها|له|لنا|في|فيه) إلا
  let's [just], let us, why (don't we|not) [just], (what|how) about [we], what if we, (we|we'd) (should|could|ought to|better) [just], (shall|should|could|can|can't|couldn't) we [just], i'd (say|want|rather|like|go), i (say|vote|reckon) [we], better (to|we), ^maybe we
`)

export const CONCLUSION_CUES = compileCues(
  `^[*] [*] {then (the|they|he|she|it|i|there|you)|يبقى (إحنا|أنت|هو|هي|عندنا)} ${CONCLUSION}, then$, بناء على ما (تقدم|سبق), في ضوء (ذلك|ما (تقدم|سبق)), من ثم, (okay|ok|right|fine|alright) so we, ^fine, (عكل|على كل) حال, الخلاصة, الزبدة, بالمحصلة, آخر الكلام, bottom line`
)

/** A statement of what "we" will do, or of how things are to be. */
export const COURSE_OF_ACTION_CUES = compileCues(`
  (^|${CONCLUSION} ){نعم|نتمنى|نأمل|نعتقد|نعرف|نشكر*|نريد|نحتاج|نبي|نبغى|نقول|منطق*|نفس*|نسب*|نسيت|نحن|نحنا|نقط*|نتيج*|نتائج|نتايج|نص*|نهاي*|نظام*|نسخ*|ناقص*|من*ه|منها|منهم|منذ|هنا*|سنة|سنين|سنوات|بنت*|بند|بنك|كنا|كنت} ${WE}__*
  [ب|ه|ح](ي|ت)(صير|كون|بقى|تم|ولي) {عندك|عندكم}, [س]يتم, (ي|ت)(منع|ؤجل|لغى|وقف|قبل|ستبعد|منح|خصص|حال), ل(ي|ت)كن, ^لازم
  (we'll|we will|we're going to|we're gonna|we shall|let's) {have|be|see|need|get|know|talk|look|hope|say|keep in mind|think|try|not forget}, (we're|we are) {going|doing|talking|looking|getting|running|waiting|seeing|trying} *ing, (then|so) we {*ed|*n't|lost|went|spent|made|took|saw|have|had|are|were|can|could|need|know|do|don't|got|did|all}, (stays|stay|remains|will stay)
  ${CONCLUSION} {عندنا|علينا|معانا|كلنا|إحنا} ___*نا, {منطق*|مناسب*|مناقش*|منافس*} (من|هن|حن|سن)___*(ه|ها|هم|هن), (باش|راح|رح|غادي) ن__*
  ^we (grant|keep|drop|cancel|close|buy|hire|extend|refuse|postpone|raise|cut|move|switch|stop), (goes|go) ahead
  (خلاص|خلص|صافي|عيل|لعد|أجل|إمالا|لكان) ... {يعني|يمكن|يعطيك*|تمام|ترى|تفضل*|نتيج*|نفس*} [ب|ه|ح](ي|ت|ن)___*
`)

export const SUMMING_UP_CUES = compileCues(
  '^(طيب|تمام|زين|إنزين|حسنا|ماشي|باهي|واخا|أوكي|okay|ok|right|alright|all right|so|good|very well)'
)

/** The stronger members of `CONCLUSION_CUES` and `COURSE_OF_ACTION_CUES`. */
export const FINALITY_CUES = compileCues(
  'خلاص, خلص, صافي, عيل, لعد, ^[*] [*] (أجل|يبقى|إمالا|مالا|لكان), that settles it'
)
export const COMMITMENT_CUES = compileCues(`
  ^{هنا*|سنة|سنين|سنوات|حنا} (هن|حن|سن|غن)___*, ^(باش|راح|رح|غادي) ن__*, (س|ه|ح)يتم, ^(ي|ت)(منع|ؤجل|لغى|ستبعد|منح|خصص|حال), [ف]ل(ي|ت)كن
`)

export const DECISION_WORD_CUES = compileCues(`
  ^[ال]قرار[نا] {مو|مش|مب|ليس|ما|من|عند|بيد*}, متفقين, موافقين, (معتمد|مرفوض|مقبول|ممنوع|ملغي|مؤجل|مستبعد)[ة], (قبل|رفض|اختر|ثبت|أجل|ألغي|لغي|استبعد)نا, نهائي[ا], رسمي[ا], رأي ${BODY}, اعتبارا من, ابتداء من, من (الآن فصاعدا|(اليوم|هنا|الحين|هلأ|هسة) (ورايح|وطالع))
  approved, final, settled, official[ly], locked, confirmed, effective (today|immediately|from|tomorrow|*day), from now on, going forward, with immediate effect, (is|are|stands) (suspended|cancelled|canceled|extended|frozen|postponed|banned|awarded)
  ^${BODY} {الجاي*|القادم*} (___*ت|[ب](ي|ت)___*), (اختيار|رأي)نا, [بال]إجماع, بالأغلبية, consensus, unanimous[ly], sign[ed|ing] off, (lock|locking) in, greenlit
  ^{(حصل|اطلع|اشتغل|لف|مر|عدي|تعود|رد|دور|تكلم|حكي|صرف|عثر|كن|إحن|عند|عد|بد|خلي|خلو|كل|قدر|حاول|جرب|بدأ|بدي|قعد)*} ___*نا (على|ن___*), (انحسم|محسوم|حسم)[ت|ة], انتهينا$, انتهى (الموضوع|الأمر|النقاش), صار معلوم, green light, aligned on, consider ... (approved|agreed|settled)
  ^(أقر|اعتمد|أجيز)[ت] {على}, مقصى, ^(اكتب|سجل)(ي|وا)
  ^[ف]لي(دون|ثبت|سجل)
`)

/** The decision itself is in the next sentence. */
export const ANNOUNCEMENT_CUES = compileCues(`
  (making|make) (the|a) (call|decision)$, here's (the|my|our) (decision|call|plan)$, here's what we'll do$, (القرار|قرارنا|التوصية) (كالتالي|كالآتي|الآتي|التالي)$, ما (يلي|يأتي)$
`)

export const SECOND_THOUGHT_CUES = compileCues(`
  ^(لحظة|استنى|استنوا|ثانية|دقيقة|أوه|عفوا|مهلا), لا (خلاص|خلص|أجل|عيل|لعد|صافي), هونا, نسيت, نسينا, فاتني, فاتنا, راحت عن بالي, (معك|معاك|عندك)[ي] [ال]حق, ^(صادق|صادقة|صدقت|صج), بدل, بدلا, بدال, تصحيح, أستدرك
  ^(wait|hang on|hold on|oh|actually), i forgot, good (catch|point), you're right, correction, instead, in that case
`)

export const REJECTION_CUES = compileCues(`
  [ن|ي|ت]رفض[ت|نا], مرفوض[ة], [ب]عدم (الموافقة|قبول), سقط (الاقتراح|المقترح), reject[s|ed], decline[s|d], defeated, (motion|resolution|amendment|that|it) [is] (fails|falls|lost) {to|on}
`)

export const OBJECTION_CUES = compileCues(`
  ^لا {خلاص|خلص|أجل|عيل|لعد|صافي|بأس|مانع|اعتراض|أرى|يوجد|خلاف}, ما (ينفع*|يصير|بيصير|بيزبط|نقدر|فينا|أتفق|أوافق|أظن|أعتقد|يمكنش), مينفعش, (مش|مو|مب|غير|ماني|لست) (موافق|مقتنع|وقت|مناسب|ممكن)*, لا (أوافق|أتفق|يمكن*|يسعنا|نستطيع|أؤيد|نؤيد), سابق[ة] لأوان*, محد ثنى, صعب[ة], مستحيل, [أ|ب|كن]سحب[ت] (الاقتراح|اقتراحي|كلامي), سيبك, بلاها, بلاش, ولا كأني, انس(ى|وا)*
  ^no {objection*|argument*|problem|dissent|worries|corrections|one}, (don't|do not) (think|agree), disagree, won't work, can't, forget it, withdraw*, not (now|today|this|yet), never mind, rather not, no seconder, lapses, ما [ب]تزبط, لسه بدري, better not, so no$, too (expensive|late|risky|soon)
`)

/** Steps of the meeting itself, which are not decisions. */
export const PROCEDURE_CUES = compileCues(`
  ${WE}(بدأ|بدا|بتدي|بلش|نتقل|خش|دوز|ختم|ختتم|صوت|سمع|ستمع|شوف|ناقش|تكلم|تحدث|تناول|ستعرض|حكي|لتقي|جتمع|تقابل|تلاقا)[و|وا], ${WE}(كمل|رفع الجلسة|أخذ استراحة|أخذ بريك)$
  (we'll|we will|let's|let us|shall we|we're going to) [just|now] (start|begin|move on|get started|vote|take a (vote|break|look)|wrap|finish|see|hear|talk|discuss|look at|go (on|through|round|around)|come (back|to)|meet|crack on|leave it there|stop there)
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
  نصوت*, [ال|لل]تصويت, (من|مين|منو|شكون) (يؤيد|موافق|مع[اها|ها]), يرفع (يده|إيده|يدو|إيدو), (those|all) in (favour|favor), show of hands, (a|the) vote, ^[i] second[ed] [that|it]$, any (against|opposed|abstentions)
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
