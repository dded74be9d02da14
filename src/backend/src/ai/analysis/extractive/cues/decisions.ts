import type { Outcome } from '@tadween/domain/minutes/schema.ts'
import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'
import { BODY, CONCLUSION, NO_OBJECTION } from './discourse.ts'

/** The first person plural of the imperfect, with the future markers of each dialect. */
const WE = '[راح|رح|غادي|باش|سوف] [س|ب|ه|ح|م|غ|غا|ك]ن'
const RULING_VERB = defineChoice(`
  [ب|ك][ي|ت](قرر|وافق|صادق|رفض|فوض)[ت|ا], [ب|ك](ا|ي|ت)(عتمد|تفق|قر|ستبعد|وصي)[ت], أوصت, صدقت, ارتأ(ى|ت), انته(ى|ت), قبلت
  (خلص|صوت|أجاز|أجمع|اختار|أيد|أجل|أرجأ|استقر|حسم)[ت], [ب](ي|ت)(جيز|ؤيد|ؤجل|رجئ|قبل|رشح|نسب)
`)
const RULED =
  '(decided|agreed|resolved|approved|adopted|endorsed|ratified|voted|(settled|landed) on|rejected|concluded|chosen|opted)'
const RULES =
  '(decide|agree|resolve|approve|adopt|endorse|ratify|ratifie|accept|reject|decline|defer|recommend|authorise|authorize|appoint|award|confirm)[s]'
const ADVERB = '[all|now|also|hereby|therefore|formally|unanimously|just|both]'
const EVERYONE = '(الكل|كلنا|الجميع|كلهم|كله|كلكم|كلشي|كلياتنا)'
const POSITIVE_ADJECTIVE = `${defineChoice(`
  تمام, حلو, ممتاز, عظيم, زين, وجيه, سديد, معقول, مناسب, سليم, كويس, منيح, مزيان, باهي, سمح, طيب, جيد, صح, مظبوط, منطقي, عدل, عال
`)}[ة]`
const MANNER_ADVERB = '(كذا|كده|كدا|هيك|جذي|هيج|هكا|هكذا)'
const DEMONSTRATIVE = '(هذا|هاد|هادا|ده|دا|هيدا|هذي|هاي)'

const OBJECTION_CALL = defineChoice(`
  (حد|حدا|أحد|في|فيه|أكو|زول|فما|كاين|هل (من|هناك)) [عنده|عندو|أي|شي] (معترض|اعتراض|مانع), (حد|حدا|أحد|زول) عنده (كلام|رأي)
  any (objection*|pushback|dissent), (is that|are we [all]) agreed, (anyone|anybody) [got a|have a] (problem [with that]|object*|against|disagree*|opposed)
`)
const NONE = '(no|none|nope|nobody|no one|لا|لأ|ماكو|مفيش|محد|أبدا|ما (حدا|في|كاين))'
export const OBJECTION_CALL_CUES = compileCues(OBJECTION_CALL)
export const NONE_CUES = compileCues(`^${NONE}$, ^أبدا`)

/** Cues that open the statement of a decision. */
export const RULING_CUES = compileCues(`
  ${RULING_VERB} ${BODY}, ${BODY} ${RULING_VERB}, ${BODY} موافق[ة|ين|ون] على, تقرر, أنا (اعتمدت|قررت|وافقت)
  (قرر|[ا]ت[ا]فق|[ا]تفاهم|توافق|وافق|صادق|أقرر|أقري|استقري|رسي|فوض|أجمع|أجز|ارتأي)نا, (اعتمد|حسم)نا*, (خلصنا|انتهينا|توصلنا) [إذن] إلى, استقر (الرأي|رأي*|الأمر), وقع (اختيار*|الاختيار), (أخذنا|خذينا|خدنا|اتخذنا) [ال]قرار[ا], (متفقين|متفاهمين) (على|إن*|${WE}__*)
  (تم|تمت|جرى|صار|حصلت|صدرت) (الاتفاق|الموافقة|المصادقة|التصديق|اعتماد|الاعتماد|إقرار|رفض|قبول|انتخاب|تأجيل)
  (^|${CONCLUSION} )(قرارنا|توصيتنا|اتفاقنا|قراري|توجيهي), ^(القرار|التوصية|التوجيه|الاتفاق) (هو|هي|إن[ه|و|نا]|كالتالي|الآتي|اللي *نا), ((القرار|الرأي|الكلام) النهائي|${CONCLUSION} (القرار|التوصية|التوجيه)) {عند*|بيد*|مو|مش|ليس}, (قرار|توصية|حكم) ${BODY} (هو|هي|إن*), (أ|ن)وجه ب*
  (we|we've|we have|${BODY} [has|have]) ${ADVERB} ${RULED} {(on|upon|to)$}, (we {decide}|${BODY}) ${ADVERB} ${RULES}, (we're|we are|everyone's|everybody's|${BODY}[_s] [is|are]) [all] (agreed|decided|in agreement|(content|minded) to)
  (it's|it is|it was|it has been|it's been) ${ADVERB} (decided|agreed|resolved|settled), ^(resolved|agreed|decided) (that|to), (we have|we've) [got|reached|come to] [a|an] (consensus|agreement|decision)
  (the|our|my) [final|joint|formal|unanimous] (decision|resolution|recommendation|verdict|ruling|agreement|call) [of ${BODY}] [then|here] is, (^|so |then |final )decision {on|making|about|was|is (not|still|pending)}
`)

/** Cues that follow or stand for the thing decided, or that have other senses in long speech. */
export const CLOSURE_CUES = compileCues(`
  ${DEMONSTRATIVE} [هو] (المعتمد|قرار[نا|ي] [${BODY}]$|القرار النهائي|[ال]نهائي|آخر كلام|رأي ${BODY}), (قرار|كلام) نهائي, (صار|صدر|اتخذ|اتاخد) [ال]قرار$, ^... (معتمد|معتمدة)$, ^معتمد, موافق عليه[ا], ^(أقر|اعتمد|أجيز) [المقترح|الاقتراح]$, (اعتمد|أقر|أجيز|قبل|رفض|مقبول|مرفوض|موافقة)[ت|ة] ... (بالإجماع|بالأغلبية)
  اعتمدو(ا|ه|ها), ${WE}(عتمد|قرر|وصي|صادق)*, (^|${CONCLUSION} |نحن |إحنا )${WE}(قر|وافق|رفض)[و|وا], ${WE}مشي[و|وا] (على|<ب*>|مع) {${MANNER_ADVERB}}, (ي|ت)عتمد {على|عليه|عليها|ذلك|هذا}
  (is|are|that's|it's|stand[s]) ${ADVERB} (approved|adopted|carried|ratified|agreed|decided|settled|rejected|refused|granted|deferred|endorsed|defeated|elected), that's (final|a decision|the decision|our decision)
  (motion|resolution|amendment|that|it) [is] (carries|carried|passes|passed|fails|falls|lost) {to|on|in|a|the|down|off|through|out|into}, ayes have it, consider (it|that) (adopted|approved|agreed|decided|settled), as (agreed|approved|carried)$, ^(carried|approved|resolved|decided|settled), so (ordered|resolved), decision (made|taken)
  (we're|we are) (going (with|ahead|for)|approving|rejecting|adopting|sticking (with|to)), (we'll|we will|we're gonna|we're going to|we shall|we|let's) (go (with|ahead with)|proceed with|move (forward|ahead) with|stick with|settle on|approve|adopt) {that|it}
`)

/** Formulas with which a meeting adopts what was just said. */
export const ADOPTION_CUES = compileCues(`
  ${NO_OBJECTION}, ${OBJECTION_CALL} ${NONE}, توكل(نا|ي|وا) على الله, على (بركة|خيرة) الله, هو كذلك, ليكن [ذلك|كذلك]$, مشي الحال, (محل|موضع) (اتفاق|إجماع)
  ${EVERYONE} (موافق|مت[ا]فق|متفاهم|مع|ويا|راضي|يؤيد|أوكي)*, ${WE}(أخذ|اخد) (ب[ا]قتراح*|برأي*|بكلام*|فيه|بيه|به), ${WE}(مشي|سوي|عمل|دير)[و|وا|ها|ه] [على] ${MANNER_ADVERB}, ${WE}مشي[و|وا] (عليه|فيه|بيه)[ا]
  so be it, nod(s|ding), (let's|we'll|we will) (do|go with|run with|proceed with) (that|it|this), that's (the plan|what we'll do), (that|which) settles (it|that), (lock|locking) (it|that) in
  (everyone|everybody|all)['s] [is|are] (happy|on board|in favour|in favor|agree[s|d]|fine|aligned), ^{what|how|as|so|that's|yeah|yes|well|i|and|but|if|there|here|no|maybe} * [*] it is [then]$
`)

/** Any word of the vocabulary of deciding, whatever the sentence around it. */
export const DECISION_WORD_CUES = compileCues(`
  [ال]قرار[ا|نا|ي], *عتمد* {عند|لدى|من|على|منذ}, [بال|ال|ب]اعتماد, (بال|ال|ب)(موافقة|توصية|اتفاق), (مت[ا]فق|متفاهم|موافق)(ين|ون), [ان|م]حس[و]م[ت|ة], نهائي[ا], رسمي[ا], فاينل, (اختيار|رأي)نا, [بال]إجماع, بال(أغلبية|أكثرية)
  (مرفوض|مقبول|ممنوع|ملغي|مؤجل|مستبعد)[ة] {من (قبل|طرف)|عند}, (قبل|رفض|اختر|ثبت|أجل|[أ]لغي|استبعد)نا, ${WE}(ثبت|لغي|ؤجل|أجل|قبل|ختار|ستبعد)*, انتهينا$, (أقر|أجيز|استقر)[ت], ^(اكتب|سجل|ثبت|دون)(ي|وا), ^لي(دون|ثبت|سجل)
  approve[d], agree[d|s] {to|with}, in agreement, aligned, on board, done deal, decided, decision, final$, settled, officially, lock[ed|ing] in, consensus, unanimous[ly], sign[ed|ing] off, green light, go[es] ahead, we've landed, (making|make) (the|a) call, (is|are|gets|stands) (suspended|cancel*|extended|frozen|postponed|banned|awarded|fixed)
`)

/** A speaker's own agreement. */
export const ASSENT_CUES = compileCues(`
  (موافق|مت[ا]فق|متفاهم)[ة|ين|ون], (أ|ن)(وافق|ؤيد)ك*, (أنا|إحنا) (معك|معاك|وياك)*, (فكرة|اقتراح|رأي|كلام*) ${POSITIVE_ADJECTIVE}, خوش *, ماشي الحال, داكور[دو], نعم الرأي, عين العقل
  ^[yes|yeah|okay|fine|good|right] agreed, (good|great) (idea|call|plan|shout), (that|it) works, works for (me|us|everyone), (sounds|makes) (good|sense|sensible|right), fine by (me|us), (fine|good|happy|okay|ok) with (that|it), (i|we) agree$, (i|we) concur, (sold|deal) {with|is|in|to|for|the|out}
`)

/** Approval that counts only in a short reply. */
export const PRAISE_CUES = compileCues(`
  {صح|طيب} ${POSITIVE_ADJECTIVE}, ماشي, أحسن, تم, أوكي, خلاص, خلص, صافي, واخا, صار
  perfect, brilliant, excellent, lovely, great, love (it|that), hear hear, fine, sensible, absolutely, definitely, done
`)
/** The matter stays open, or is for someone else to decide. */
export const PENDING_CUES = compileCues(`
  *ن(فكر|نتظر|ستنى|نطر|تريث|حتاج|عاني)[و|وا], (ب|في )انتظار, منتظرين, مستنيين, (الموضوع|الأمر|النقاش) [*] (مفتوح|معلق), للحين, (لحد|حتى|إلى) (الآن|هلأ|هسة|دلوقتي), القرار [النهائي] [مو|مش|ليس] (عند|بيد|يرجع|يعود)*, (ما|لم|بدون|دون) [*] [إلى] [ل]قرار
  think (about|it over), wait[ing] (for|on|and see), await*, (leave|keep|remains|still) ... open {until|till|on|*day*|all|around}, (rests|lies) with, up to (the|them), no decision, undecided
`)
export const RESERVATION_CUES = compileCues(
  '^بس, لكن, إلا أن*, غير أن*, بعدين, لاحقا, لسه, لسا, but, though, however, except, later, yet'
)

export const MOTION_CUES = compileCues(`
  [أ|ن|ب|بن|كن]قترح, اقتراحي, مقترحي, عندي (اقتراح|مقترح|فكرة), (المقترح|الاقتراح) [هو], نصوت[و] على, التصويت على, [أ|ن]طرح ... للتصويت, (i'm|i am|we're) (asking for|proposing|requesting)
  (i|i'll) [would|will] (propose|move {on|to}|suggest|recommend) [that] [we], i'd [like to] (propose|move|suggest|recommend) [that] [we], (my|the) (proposal|suggestion|motion) is [that|to] [we], (can|may) i (suggest|propose) [that] [we]
`)

export const PROPOSAL_CUES = compileCues(`
  [أنا] (أقول|أشوف|أرى|بقول|بشوف|شايف|شايفة|أكول|نقول) [إن|إنه|إنو], [من|في] رأيي, برأيي, (وش|شو|إيش|إيه|شنو|ما) (رأيكم|رأيكن|قولكم) [لو], شرايكم, (ليش|ليه|علاش) (ما|لا), لماذا لا, (طب|طيب) ما, ماذا (لو|عن), حبذا لو, (يا ليت|يا ريت|ياريت) <ن*>, ودي, ما تيجوا
  خل(ونا|ينا|نا|يونا|ي|ل), (الأفضل|الأحسن|الأنسب|الأسلم|الحل|^الأولى|^أحسن) [شي|حل|حاجة] [أن|إنه|إننا], ما (لها|له|لنا|أمامنا) إلا
  let's [just], let us, why (don't we|not) [just], (what|how) about [we], what if we, (we|we'd) (should|could|ought to|better) [just], (shall|should|could|can|can't|couldn't) we [just], ^could ... not, i'd (say|want|rather|like|go), i (say|vote|reckon) [we], better (to|we), ^maybe we, (happy|content|willing) to <approve|adopt|accept|agree>
`)

export const CONCLUSION_CUES = compileCues(`
  ^[*] [*] {then (the|they|he|she|it|i|there|you)|يبقى (إحنا|أنت|هو|هي|عندنا)} ${CONCLUSION}, ^then (the|it's), then$, بناء على ما (تقدم|سبق), في ضوء (ذلك|ما (تقدم|سبق)), (okay|ok|right|fine|alright) so we, ^fine, الخلاصة, الزبدة, bottom line
`)

/** Words that end a discussion wherever they stand in the sentence. */
export const FINALITY_CUES = compileCues('خلاص, خلص, صافي, عيل, لعد, إمالا')
/** The meeting itself is the subject. */
export const BODY_ACTION_CUES = compileCues(`
  ^${BODY} (___*ت|[ب|ك](ي|ت)___*), ^(___*ت|(ي|ت)___*) ${BODY}, (^[*] (قرار|رأي|توصية)|decision of|view of) ${BODY}, ^كما (ي|ت)(وصي|قرر|وافق)
`)

/** Nouns and verbs of thought that have the form of `WE` and a verb. */
const NOT_WE_VERB = `{${defineChoice(`
  [ب|م]ن(تمنى|أمل|عتقد|عرف|شكر*|ريد|حتاج|بي|بغى|قول|قدر*|تفهم|فضل|شوف*|سمع*), نعم, نموذج*, نفس*, نسب*, نسيت, نحن[ا], نقط*, نت(يج|ائج|ايج)*, نص[ف|ها|هم|اب|يب], نها(ي|ر)*, نظام*, نسخ*, ناقص*, ناس, نوفمبر
  من(ه|ها|هم|كم|ذ|يح*|طق*|اسب*|اقش*|افس*|اقص*|تصف|تدب*|ظر*|تج*|صة|هج*), هن(ا*|ي), سن(ة|ين|تين|وات), بن(ت*|د|ك|ات), كن(ا|ت), حنا
`)}}`
const WE_VERB = `${NOT_WE_VERB} [س|ب|ه|ح|م|غ|غا]ن___*`
const CHANGE_VERB =
  '(take|make|give|keep|leave|drop|cancel|close|buy|hire|extend|refuse|postpone|raise|cut|cap|move|switch|stop|offer|hold|grant)'
const NOT_VERB = '{يعني|يمكن|يعطيك*|يوم*|تمام|ترى|تفضل*|تقريبا|تسلم*|ت(لات|سع|مان|اني|الت)*|ت__ي_*}'

/** A verb that says what "we" will do. */
export const JOINT_ACTION_CUES = compileCues(`
  ${WE_VERB}, (we'll|we will|we're going to|we're gonna|we shall|let's) {have|be|see|need|get|know|talk|look|hope|say|keep in mind|think|try|not forget}, (we're|we are) {going|doing|talking|looking|getting|running|waiting|seeing|trying} *ing
  we {*ed|*n't|lost|went|spent|made|took|saw|said|have|had|are|were|can|could|should|would|might|need|know|think|want|do|got|did|all|also|still|only|just|never} *
`)
/** The sentence opens with such a verb, or with an order to the whole meeting. */
export const DIRECTIVE_CUES = compileCues(`
  ^[راح|رح|غادي|باش|سوف] ${WE_VERB}, ^ل(ي|ت)كن, ^(خل|شيل|وقف|الغ|أجل|كنسل)وا, ^__*و(ه|ها), ^لا بد, ^(ي|ت)(منع|ؤجل|لغى|ستبعد|منح|خصص|حال|غلق|رفع|مدد), ^(we'll|we will|we're going to), ^we ${CHANGE_VERB}, ^${CHANGE_VERB} (the|it|them|all)
`)
/** An impersonal ruling, as in «يُغلق المختبر». */
export const IMPERSONAL_CUES = compileCues(`^${NOT_VERB} [س](ي|ت)___* {@}`)
/** A statement of how things are to be from now on. */
export const NEW_STATE_CUES = compileCues(`
  [ب|ه|ح|س](ي|ت)(صير|كون|بقى|ضل|تم|ولي|روح) {عندك|عندكم}, [ب|ه|ح](يت|تت|ين|تن)___*, (ي|ت)(منع|ؤجل|لغى|وقف|قبل|ستبعد|منح|خصص|حال)
  stay[s], remains, goes (to|on|up), gets, moves to, will be, (is|are|it's) [now] ___*ed
`)
export const POLICY_CUES = compileCues(`
  (اعتبارا|ابتداء|بدءا) من, من * (فصاعدا|ورايح|وطالع|وجاي), من (اليوم|الحين|النهاردة|هسة)
  effective (immediately|from|tomorrow|next|*day), from (now on|here on|today), going forward, with immediate effect, (starting|as of) (today|next|*day)
`)
/** A statement of how things are. */
export const DESCRIPTION_CUES = compileCues(`
  ^(عندنا|عنا|عدنا|لدينا|معانا|في[ه|ها]|أكو|كاين[ة]|هناك|هذا|هذي|هاي|ده|دي|هو|هي|لأن*), عندي, عنده[ا|م], أنا, آني
  ^(it's|it is|that's|that is|they|they're|he|she|there's|there|because|we have|we've got), i, i'm, i've, my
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
  ^لا {خلاص|خلص|أجل|عيل|لعد|صافي|بأس|مانع|اعتراض|أرى|يوجد|خلاف}, ما (ينفع*|يصير|بيصير|بيزبط|نقدر|فينا|أتفق|أوافق|أظن|أعتقد|يمكنش), مينفعش, (مش|مو|مب|غير|ماني|لست) (موافق|مقتنع|وقت|مناسب|ممكن)*, لا (أوافق|أتفق|يمكن*|يسعنا|نستطيع|أؤيد|نؤيد), سابق[ة] لأوان*, صعب[ة], مستحيل, [أ|ب|كن]سحب[ت] (الاقتراح|اقتراحي|كلامي), سيبك, بلاها, بلاش, انس(ى|وا)*
  ^no {objection*|argument*|problem|dissent|worries|corrections|one}, (don't|do not) (think|agree), disagree, won't work, can't, forget it, withdraw*, not (now|today|this|yet), never mind, rather not, no seconder, lapses, ما [ب]تزبط, better not, too (expensive|late|risky|soon)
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
  نصوت*, [ال|لل]تصويت, (من|مين|منو|شكون) (يؤيد|موافق|مع[اها|ها]), *رفع* (يده|إيده|يدو|إيدو|أيدي*), hands [up] for, (those|all) in (favour|favor), show of hands, (a|the) vote, ^[i] second[ed] [that|it]$, any (against|opposed|abstentions)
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
