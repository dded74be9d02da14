import type { Priority } from '@tadween/domain/primitives.ts'
import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'
import { ARABIC_WORK_STEM, ARABIC_WORK_VERB, ENGLISH_WORK_VERB, OBJECT_SUFFIX } from './work.ts'

const YOU = '[أنت|أنتي|نتا|نتي|حضرتك]'
const FUTURE = '(راح|رح|غادي|غادية|باش|سوف|بده|بدو|بدها)'
/** Verbs of speaking in the meeting, of perception and of state, which assign no work. */
const ARABIC_NON_TASK = `([س|ب|ه|ح|غ|ك](ي|ت|أ|ن)|ب)${defineChoice(`
  قول*, كول, عتذر*, تفضل*, شرح*, حدثنا, كلمنا, حكي(لنا|لكم), حكي (لنا|لكم|عن), عرض (لنا|علينا|لكم|عليكم), عرف*, سمع*, قصد*, عتقد*, ظن*, ذكر*, تذكر*, حب*, بغى, بي, ريد*, رى, شاركنا, نضم, تأخر*, غيب, سافر, كون, ساد*, قترح*, وافق*, تفق, شكر*, ستاهل*, سلم$, عطيك*, قدر*, ستأذن*, زعل, فرح, نبسط, توقع, فضل, داوم, خاف, خشى, تمنى, فهم, حتاج, فكر, كتفي, رأس, ترأس, باشر يوم, رجع من, بدأ <بتقرير|بالبند|بعرض>, متنع, تحفظ, صوت, درى, دري*
`)}`
const NON_TASK = defineChoice(`
  check my (calendar|diary|notes), chair, note that, mention, understand, appreciate, enjoy, notice, live with, get a (shock|surprise), confirm (that|the * (is|was|*s)), assure, be {(doing|working|thinking|sending|preparing|handling|taking|leading|sharing|looking|responsible|in charge|in touch|on to|onto)} *, know, tell (us|you), remember, recall, say, think, like, love, hate, want, agree, disagree, see, join, need, probably, never, not, have to, kill me, correct me, admit, bet, try$
  (walk|take|talk|run) (us|you) through, present$, explain, speak {to|with} *, show (us|you), give (us|you) (an|a) [quick|brief] (update|overview), start {the|on} *, begin, go {through|back|and} *, go ... detail, now, abstain, second, vote, move {the} *, move the (motion|recommendation|resolution|amendment), propose, support, approve, accept, stop, leave, keep (it|this) (short|brief), come, miss, just, let {... know} *, draw {up} *, receive, get$
`)
const NOT_VERB =
  '{يا|يعني|يوم|يمكن|يلا|يالله|تمام|ترى|تقريبا|تحت|تاني*|تالت*|تلات*|تسع*|تمان*|تقرير*|توه|توها|تبع*}'
const TAKE_ON = '[س|ه|ح|ب|غ|غا|ك](ي|ت)(تولى|تولي|تكفل|تكلف|ستلم|مسك|قوم|لتزم|تعهد)[ن]'

export const NON_TASK_CUES = compileCues(`^[أن] (${NON_TASK}|${ARABIC_NON_TASK})`)

/** The task follows the cue, and `@` is its owner. */
export const ASSIGNMENT_CUES = compileCues(`
  [س|ب|ه|ح|م|ك](ي|ت|ن|أ)(كلف|فوض|وكل)[و|وا] [المجلس|اللجنة] [*] @ [و @], (كلفنا|كلفت|بكلف|تكليف|بتكليف) @ [و @], (يعهد|نعهد|عهدنا|نحيل|يحال|تحال|يسند|تسند|نسند|أسندنا|نوكل|يوكل|توكل|أوكلنا|يناط|تناط) ... (إلى|ل|ب) @ [مهمة], [ب|م|ك](نطلب|أطلب|يطلب|نرجو|أرجو|يرجى|ننتظر|نأمل)[و] من @, (مطلوب|المطلوب|بطلب) من @
  @ [و @] ${YOU} [هو|هي] [اللي] [${FUTURE}] ${TAKE_ON}, @ (تكفل|تكلف|تعهد|تطوع|التزم)[ت|ي] [لنا|لينا] <ب*>, ${TAKE_ON} [*] @ [و @]
  @ ${YOU} [هو|هي] [*كون] [ال](مسؤول|مسئول|مكلف)[ة] (عن|على|<ب*|(ي|ت)___*|عن(ه|ها)>), @ ${YOU} (عليك|عليكي|عليج|عليه|عليها|مهمتك|(مهمت|مسؤوليت)(ه|و|ها)|مطلوب منك|مطلوب منه|مطلوب منها|خاصك|خاصو|خاصها|يلزمك) {السلام|أمر|نور}
  (^|يجب |يتعين )على @, (مهمة|تكليف|أكشن|action) [item] (ل|على) @, @ ${YOU} لازم, ^خل[ي|وا] @ <(ي|ت)${ARABIC_WORK_VERB}>
  @ [and @] [you] (will|shall|'ll|you'll) [also|then|please] {you|${NON_TASK}}, @ (is|'s|are|you're|you are) (going to|gonna|to|requested to|expected to) {${NON_TASK}|* (on|next|for|this) {the|it|that} *}, (^|and |so |then )@ [and @] to {${NON_TASK}|the|a|my|your|you|@}
  @ (is|'s|you're|you are) [hereby] (tasked (with|to)|(mandated|directed|requested|instructed|delegated|nominated|assigned) to|responsible for|in charge of|charged with|asked to|down for|down to|on the hook for|taking [on]|handling|owning|leading [on]), @ [you] [then] <(have|has) (until|till)>, @ [you] [only] (owns|own|takes|take (up|on|charge of|care of)|take the lead [on|على]|handles|leads on|needs to|has to|must) {${NON_TASK}|a *$|{over|it|that|this} *$}, @ [has] [kindly] (agreed|volunteered|offered|undertakes) to
  action [item|point] [is] [for|on|to|with] @ [to], (ask|asking|asks|like|want|need|task|direct|directs|instruct|instructs|assign|assigning|request|requesting|authorise[s]|authorize[s]) @ (to|with), (let's|we'll) (have @|get @ to), put[ting] @ down (for|to), @ you're on <the>, let @ {know|speak|finish|talk|explain|in|go|have}, putting @ on, over to @ to {present|talk|take|walk|give|tell|explain}, @ owes (us|me)
`)

/** The task precedes the cue, or is the one just discussed. */
export const HANDOVER_CUES = compileCues(`
  (من مسؤولية|برقبة|بذمة|مسؤولية|على عاتق|من نصيب|بعهدة|في عهدة) @, (برقبت|بعهدت|مسؤوليت|مهمت)(ك|ج) [يا] @, @ ... (مسؤوليت|مسئوليت|مهمت|برقبت|بعهدت|بذمت|على عاتق|في عهدت)(ك|كم|ج), ([س|ه|ح|ب](ي|ت)|ب)(تولاه|تولاها|مسكه|مسكها|ستلمه|ستلمها|اخذها|اخذه) @, @ [${FUTURE}] [س|ه|ح|ب](ي|ت)(تولاه|تولاها|مسكه|مسكها|ستلمها|اخذها)
  *(خل|خلي|حول|نقل|عطي|سند)(ها|ه|وها) [على|عند|ل|إلى|مع] @, (موكول[ة]|مسند[ة]|منوط[ة]) (إلى|ل|ب) @, (ي|ت)ؤول ... إلى @, (براس|برأس)(ك|ج) [يا] @, @ (صار|صارت) (عند|علي)(ك|ج), (تروح|يروح|تنتقل|ينتقل|تصير|يصير|بتصير|تبقى) (على|عند|ل|إلى|مع) @
  (goes|go|moves|passes|falls|assigned|reassigned) to @, (is|that's|it's|one's|sits|stays) (on|with) @, are on @, @ ... falls to you, (one|a job|a task) for @, (is|that's|it's|one's|are) yours @, @ your (homework|task|action|job) is, (give|assign|hand|leave) (it|that|this) [one] [over] (to|with) @, @ ... (that's|it's|is|are|one's) (yours|on you), @ that's you, i meant @$, (أقصد|قصدي) @$, @ <* [*] [*] [*] [*] ... (sits|rests|stays) with you>, be *ed by @, (owner|lead) is @, is @ 's <due|by>, @ 's (bucket|plate|job|task|action|responsibility|court)
  @ ... (ده|دي|هذا|هذي|هاي) (بتاعك|بتاعتك|شغلك|شغلتك|مالتك|حقتك|تبعك|ديالك|متاعك)
`)

/** Too common to be an assignment, unless with a deadline, an acceptance or a correction. */
export const WEAK_HANDOVER_CUES = compileCues(
  `(عند|على|يم) @, ^{... [ب|م|ه|ح|س](أ|ن|ب)(نسق|تواصل|تابع|حكي|تكلم|قعد|جلس|جتمع|تفق|راجع|شتغل)*} ... مع @, ^{تسلم*|يسلم*|تفضل*}(ي|ت)(عد|___*) @, @ (you've|'s) got, (ي|ت)___*(ه|ها|هم) ${YOU} @, (عليك|عندك|عليكي|عليج) [يا] @`
)

/** The task starts with the last word of the cue. */
export const FUTURE_TASK_CUES = compileCues(`
  @ [و @] ${YOU} [هو|هي] [اللي] (${FUTURE} {${ARABIC_NON_TASK}} (ي|ت)__*|{${ARABIC_NON_TASK}|هيك|هيدا|هيدي|حتى|حيث|حين|ستة|ستين|هيئة|حياك*|سيد*|سيار*|سيب(ك|ي|و|ه|نا)*} (س|ه|ح|غ|غا)(ي|ت)__*|(ع|ش|با)(ي|ت)${ARABIC_WORK_VERB})
`)
export const PRESENT_TASK_CUES = compileCues(`
  @ [و @] ${YOU} [هو|هي|كمان|بعد|برضو|أيضا] [اللي] ${NOT_VERB} {${ARABIC_NON_TASK}} ([ب](ي|ت)|{بال*|بو*|بن*|باقي|بدون|بخير|بتاع*|بعد*|بكر*|بصراح*} ب_)__*, @ (can|should) {be|have|know|you|we|i|tell|say|see|confirm|correct|explain} *, @ (is|'s) {going|joining|coming|leaving|being|nodding|saying|asking} *ing
`)
/** In formal Arabic the verb precedes its subject. */
export const VERB_FIRST_TASK_CUES = compileCues(`{${ARABIC_NON_TASK}} (س|سوف |على أن )(ي|ت)__* @`)
/** A task that is attached to a decision. */
export const PROVISO_TASK_CUES = compileCues('على أن (ي|ت)__* @')
const ARABIC_OFFICE = defineChoice(`
  [ال](أمين|أمان|مقرر|سكرتير|سكرتاري|إدار|مدير|وكيل|منسق|مشرف|مرشد|محاسب|دائر|وحد|شعب|مصلح)[ة], قسم, مكتب, رئيس[ة] (قسم|وحدة|مصلحة), الشؤون, الموارد
`)
/** The owner is an office or a department, which stays in the text. */
export const OFFICE_TASK_CUES = compileCues(`
  ^([س|ه|ح|ب](ي|ت|ن)كلف|كلفنا|(نطلب|يطلب|مطلوب) من|(يعهد|نعهد) إلى|[س](ي|ت)تولى) ${ARABIC_OFFICE}, ^على ${ARABIC_OFFICE} ... (أن|إعداد|رفع|تزويد*|موافا*|مخاطبة|تعميم|متابعة), ^${ARABIC_OFFICE} [ال*] [ال*] ${TAKE_ON}
  ^[the|our] [*] (clerk|secretary|secretariat|treasurer|registrar|bursar|staff|management|officers|finance|legal|hr|procurement) [madam|sir] (will|shall|(is|are) [directed|requested|asked] to) <${ENGLISH_WORK_VERB}>
`)

export const REQUEST_CUES = compileCues(`
  [هل|واش] ([ب]تقدر|بتلحق|تكدر|تنجم|تروم|تستطيع)[ي|ين|و|وا|ون], يمديك, (فيك|فيكي) {الخير|البركة}, [هل] [أ](يمكنك|يمكنكم|بإمكانك|بإمكانكم) [أن], هل (يمكن|لك|لكم) أن, هل (تتكرم|تتفضل)*, (لو|إذا) ممكن, ممكن [حضرتك|يا @|لو سمحت*] <ت*>, هلا <___*ت*>, (يا ريت|ياريت|ليتك|يا ليت|ياليت|حبذا) [لو], لو (سمحت|سمحتي|تكرمت|تكرمتي|تتكرم), إذا (سمحت|سمحتي|بتريد), من فضلك, عافاك, الله يجازيك, تكفى, تكفين, بالله, يعيشك
  (ما|لا) (عليك|عليج|عليكي) أمر, لا هنت, (بلا|بدون|من غير) (زحمة|أمر) [عليك], أبيك, أبيج, أبغاك, أبغيك, أبغيج, باغ(ن|ي)ك, أباك, أريدج, نبيك, نبغاك, أريدك, (أبا|أريد|نريد|أبغى|نبغى|أبي|نبي|بدي|بدنا|عايز*|عاوز*|محتاج*|داير*|نحتاج|أحتاج|أطلب|نحب|بغيت|بغينا|نأمل|آمل|ننتظر|أنتظر|مستني*) (منك*|منج|من (حضرتك|سيادتك|سعادتك)), عليك الله, (بدي|بدنا) (ياك|ياكي|إياك), (عايز|عاوز|محتاج|داير)(ك|اك|ينك|اكي), بغيتك, بغيناك, نحبك, أرجو [منك] [أن], لا (تنسى|تنسين) [يا @] <[أن] ت${ARABIC_WORK_VERB}>, <(ي|ت)كون[وا] (على مكتبي|عندي|على طاولتي)> *, يرجى, الله (يخليك|يعافيك|يسعدك)
  @ you might {be|have|not|want|like|remember|recall|know|think|as}, (can|could|would|will|might) you [please|maybe|just|also|possibly|kindly|perhaps] [be able to|mind], (are|would) you [be] (able|happy|willing|okay|ok|[all] right|alright|free|good) to, see to it [that], why don't you, do you want to <take|${ENGLISH_WORK_VERB}>, any chance [of|you could|you can], do you (mind|think you could), i (need|want) you to, (i'd|i would) like you to, (can|could|may) (i|we) (ask you to|get you to|trouble you (to|for)), (can|could|may) i leave [you to], (i'd|i would) be grateful if you [could|would], (be|good) enough to, if you (could|can|would$), please {don't|do not|note|go|continue|press|stand|be|take a seat}, kindly, i (need|want) (a|an|the|that|those|your), make sure [you], @ see that, don't forget to, (can|could) @
  (كم|جم|قديش|شحال|شكد|شقد|قداش) (يبغى|يبغا|يبا|يبي|بد|تحتاج|محتاج|يلزم|خاص)* [لك|وقت] [يا @] [عشان|حتى|باش], (متى|إمتى|إيمتى|وقتاش|شوكت) <[ب|ه|ح](ي|ت)(خلص|جهز|سلم|عطي|بعت|رسل|طلع)*>, [ب|ه|ح](ي|ت)(خلص|جهز|سلم)* (متى|إمتى|إيمتى), [ب|ه|ح](ي|ت)اخذ (منك|معك|معاك) (كم|قد|قديش), how (soon|quickly) (can|could) you, how long (do|will|would) you need to, when (can|will) (i|we) (see|have|get|expect), when (can|could) <... be (ready|done)>, (would|will|could) you$
`)

/** An imperative right after the name. The task starts with the last word of the cue. */
export const IMPERATIVE_CUES = compileCues(`
  @ ${YOU} [كمان|بعد|برضو] [ا]${ARABIC_WORK_STEM}(ي[${OBJECT_SUFFIX}]|ل(ي|نا|ينا)), @ ${YOU} {[ا](قول|قل|حكي|شرح|سمح|عرض)*|قال*|ذكر*} __* <لي|لنا|لينا>
  (^|so |and |then |you )@ [you] [just|also] ${ENGLISH_WORK_VERB}[s] <the|a|an|me|us|them|it|that|those|your|out|up|to|all|every*>
`)

export const LEADING_IMPERATIVE_CUES = compileCues(
  `^[ا]${ARABIC_WORK_VERB} <... يا @>, ^[ا]${ARABIC_WORK_STEM}[ي]ل(ي|نا|ه|ها|هم) <... @>`
)

/** With nobody addressed, "when does it end?" asks for a fact. */
export const END_DATE_QUESTION_CUES = compileCues(
  '(متى|إمتى|إيمتى|وقتاش|شوكت) [ب|ه|ح]يخلص, [ب|ه|ح]يخلص (متى|إمتى|إيمتى)'
)

export const VOLUNTEER_CALL_CUES = compileCues(`
  (مين|من|منو|شكون) [اللي] [ممكن|يقدر|بيقدر|فيه|${FUTURE}] {${ARABIC_NON_TASK}|يضمن|يصدق|يؤيد|يعارض|يعترض} [س|ه|ح|ب|غ|غا|ع|ش]ي__*, منو الب__*
  who (can|will|could|wants to|would like to), who's (going to|gonna|{missing|joining|calling|speaking|chairing|coming|paying} <*ing>), (can|could|would) (someone|somebody|anyone|anybody), any volunteer[s] [to|for]
`)

const VOLUNTEERING = defineChoice(`
  (خل|سيب|اترك)(ي|و|وا) ... (عليا|عليي), هات* (لي|ليا), (سيبو|خلو|[ا]تركو)لي, على عاتقي, (برقبتي|بعهدتي|بذمتي)$, {خلاص|خلص*|خلال|خلف*}(خل|سيب|[ا]ترك|حط|عوف|دعو)* (علي|عليي|يمي|عليا|عليه أني|عندي|لي), ازهل*, (خل|سيب|اترك)*لي أنا, (أتولى|أتكفل|بتكفل|نتكلف|آخذ*) [(في|ب|بي)(ه|ها)] أنا, هات(ه|ها) عندي, (أنا|آني) نتلهى, هات(ه|ها|وه|وها) أنا, أنا (لها|أتولا*|أتولى|أتكفل|بتكفل|نتكلف|آخذها|باخدها), (عندي|علي|عليا|يمي) (هذي|هاي|دي|أنا) {ال*}, (دي|ده|دا|هذي|هذه|هاي|هيدي|هادي) (عليا|عليي|عندي|يمي|شغلتي|شغلي|مهمتي|مسؤوليتي)
  (leave|put) ... (with me|to me|me down), give (it|that) (to me|here), {fault*|mistake*|idea*|mug*|pen*|phone*} *'s mine$, (i'll|i will|i can) (take|own|handle|pick up) (the|on|care), i don't mind *ing, i volunteer, (i'm|i am) happy to {${NON_TASK}}
`)
export const VOLUNTEER_CUES = compileCues(VOLUNTEERING)
const THANKS = defineChoice(
  'شكرا, مشكور[ة], تسلم[ي|ين], يسلمو[ا], ممنونت*, ممنونك, أشكرك, نشكرك, يزاك, يعطيك[ي], الله (يحفظك|يعطيك|يجزاك|يقويك|يبارك), بارك الله, جزاك, كفو, مرسي, ميرسي, ممنون[ين], عاشت, يعيشك, متشكر[ين|ة], (كثر|يكثر) [الله] خيرك, ما (قصرت|تقصر)[ي|ين], أحسنت[ي], جزيت*, بيض الله, appreciate[d], thanks, thank you, cheers, perfect, great, brilliant'
)
export const THANKS_CUES = compileCues(THANKS)
export const THANKED_CUES = compileCues(
  `${THANKS} [{و|and|now|so} *] [{و|and|now|so} *] [يا] @ {'s|'ll|is|you|you'll|can|could|will|would|what*|over|go|أنت*|[ا]تفضل*}, ^[*] [*] [*] يا @$`
)

/** Words with which a person takes on a task. */
export const UNDERTAKING_CUES = compileCues(`
  أبشر[ي|وا], ^[سامع*] حاضر[ة|ين] {معنا|معانا|@}, من (عيوني|عيني|عينيا|عنيا), بخدمتك[م], تأمر[ين], على (الراس|راسي|عيني|خشمي|هالخشم), (تكرم|تكرمي) [عينك], [ت]تدلل*, تامر*, تحت أمرك, بكل سرور, على الرحب, ^(عنيا|عيوني|عينيا), ولا يهمك, ${VOLUNTEERING}, سأ___*(ها|هم), أنا [*] (ب|ه|ح)___*(ها|هم), فالك طيب, اعتبر(ه|ها|يه|يها), ^(تم|صار)$, ^سم
  will do, ^i (will|can)$, [i'm] on it$, consider it done, (happy|glad) to, can do, (i'll|i will|i can) (do|take|handle|own|pick|sort) (it|that|this), you'll have (it|them), you got it, sure thing, too easy, no (bother|drama|dramas|wahala), go on then
`)
export const AFFIRMATION_CUES = compileCues(`
  ^(مفهوم|علم|جاهز[ة|ين]|مسجل|نعم|إيه|إي|أيوه|أيوا|آه|أكيد|طبعا|تمام|ماشي|طيب|أوكي|واخا|باهي|زين|إنزين|سمح|حسنا|بالتأكيد|تم|صار|خلاص|أقدر|بقدر|ممكن|إن شاء الله|إنشالله|بإذن الله|ما (في|فيه|عندي|كاين) (مشكلة|مشكل|مانع)|مفيش مشكلة|ما كاش مشكل|ما عليه|ما يخالف|ميخالف|مايخالف|نوتد|إشطا|قشطة|مريقل|وخا|إي نعم|طيب|ولا يهمك)
  ^(aye|no worries|yes|yeah|ya|yep|sure|okay|ok|of course|certainly|absolutely|definitely|no problem|not a problem|fine|alright|all right|got it|noted|done|gladly)
`)
export const REFUSAL_CUES = compileCues(`
  better not, not (ours|(our|my) (job|department|area|remit)), (مش|مو|مب|ماشي|ليس[ت]) [من] (شغل|شغلت|اختصاص|مسؤوليت|صلاحيت)(ي|نا), ليتني, wish i could, (ما|مش|لا|لن|مو) [راح|رح] (أقدر|بقدر|هقدر|حقدر|أكدر|أستطيع|فيني|يمديني|قادر[ة]|فاضي[ة]|ألحق|ألحك|يصلح|هلحق|بلحق|نقدرش|أتمكن|عندي[ش] (وقت|صلاحية|خبرة)), مقدرش, ما نقدروش, اعذرني, اعفيني, اعفني, اعفوني, ما (عم|قاعد[ة]) [أ|ب]لحق, صعب [علي], للأسف, إجازتي, (أنا|عندي|@) ... (مسافر[ة]|إجازة|بإجازة|مشغول[ة]|مضغوط[ة]|سفر|غرقان[ة]|مزنوق[ة]|منتدب[ة]|مجاز[ة]|دورة|مأمورية|كونجي)
  i (can't|cannot|won't|couldn't), i'm (afraid|away|out|off|swamped|on leave|on vacation|on holiday|on jury duty|travel*|slammed|buried|tied up|not), i am (on leave|away|not), i'd rather not, ^no {problem|worries}, (don't|do not) have (the|time|access)
`)

export const CIRCUMSTANCE_CUES = compileCues(
  "أنا, آني, عندي, راني, تراني, حقي, حقتي, تبعي, بتاعي, بتاعتي, ديالي, متاعي, مالتي, i'm, i am, i've got, i have, my"
)

/** The speaker's own promise. The task starts with the last word of an Arabic cue. */
export const ENGLISH_PROMISE_CUES = compileCues(`
  (i'll|i [myself] will|i shall|i undertake to|i'm going to|i am going to|i'm gonna|i can|let me) [also|then|personally] {${NON_TASK}}
`)
export const ARABIC_PROMISE_CUES = compileCues(`
  {${ARABIC_NON_TASK}|سأل*|ساع(ة|ت*|ات)|سابق*|ساد*|سائ*|سامع*|سامح*|ساكن*|ساكت*|ساري*|ساخن*|ساح*|سابع*} سأ__*, (راح|رح|سوف) {${ARABIC_NON_TASK}|ال____*} أ__*, (أنا|آني) [@] [اللي|بنفسي|شخصيا] [${FUTURE}] {${ARABIC_NON_TASK}|{نبعث*|نثبت*} ن__*ت[ه|ها|هم]|ال*|بصراحة|أصلا|بقول|بشوف|أشوف|بعرف|بال*|بس|هنا|حاسس|حاضر*|آسف*} {حاسب*|حاط*|باعت*|ناسي*}(أ|ب|ه|ح|ن|غن)___*, (خلوني|خليني|دعوني|سيبوني) [أنا] أ___*, أكفيكم, (أتعهد|ألتزم|نتعهد|نلتزم) <_*>
  ((س|ه|ح|ش|ب)أ|ه|غن|غان)${ARABIC_WORK_VERB}, (أ|ب|ح|ن)${ARABIC_WORK_VERB} <أنا|آني|بنفسي>, من (جهتي|ناحيتي|طرفي|جانبي) [${FUTURE}] {${ARABIC_NON_TASK}|ال*} (أ|ب|ه|ح|ن)___*
`)
export const COMMITMENT_CUES = compileCues(
  `i'll, i (will|shall), (س|ه|ح)أ___*, ${FUTURE} (أ|ن)__*, أنا (ه|ح)___*`
)
export const IMPLICIT_PROMISE_CUES = compileCues(`
  (أ|ب|ح)${ARABIC_WORK_STEM}${OBJECT_SUFFIX}, (^|يهمك |أبشر* |حاضر )(أ|ب|ح)${ARABIC_WORK_STEM}, (أ|ب|ح|[ب|م|س|ه|ح]ن)${ARABIC_WORK_VERB} <(ل|لي)(ك|كم|كن)|لحضرتك|لسيادتك|لسعادتك>, [ب|م|س|ه|ح]ن${ARABIC_WORK_STEM}[ل](ك|كم|كن)
  (we'll|we will) (send|email|get|give|forward) you, (we'll|we will) (revert|get back to you|come back to you)
`)
export const DELIVERY_CUES = compileCues(`
  [س|ب|ه|ح|غ](ي|ت|ب)(كون|بقى)[ون|وا|و] (عند(ك|ج|كم|كن)|عند (حضرتك|سيادتك)|(قدام|أمام)(ك|كم)|أمام (سيادت|سعادت|معالي)*|بين (يدي|أيدي)*|على (مكتب|طاولت|إيميل|بريد)(ك|كم)), [س|ب|ه|ح](ي|ت)[و]صل(ك|كم|كن), [ب|ه|ح](تلقا|تلاقي|تلقون|تجدون)(ه|ها|هم)
  (يمي|عندي|عليا|عليي) ... [ب|ه|ح](ي|ت)(خلص|كون (جاهز|خالص|حاضر)*)
  (you'll|you will) (have|get) (it|them|that|the|a), will reach you from (me|my), (will|it'll|they'll) be (with you|on your desk|in your inbox*)
`)
/** The verb's object is a pronoun. */
export const ANAPHORA_CUES = compileCues(
  `^[*] * (it|them|those|so|that$|that <by|before|for|to|today|tomorrow|out|off|up>), ^____*(ه|ها|هم), ^* (ب|بي|في)(ه|ها|هم)`
)
/** The speaker adds a task of their own, and does not answer the previous one. */
export const NEW_MATTER_CUES = compileCues(
  "^و(أنا|آني|ال*), ^أما, من (جهتي|ناحيتي|طرفي|جانبي), ^and (i|i'll|the), there's also, for my part, meanwhile, in the meantime, separately"
)
/** Work that is done after a meeting, so that a promise of it counts without a deadline. */
export const FOLLOW_THROUGH_CUES = compileCues(`
  ^{share|check|confirm|call|write|sign|review|update (you|us)|brief you} ${ENGLISH_WORK_VERB}, ^(e mail|write (up|to)|raise|(check|confirm|take [it|this] up) with|(speak|talk) (to|with)|get (in touch|back to|on to|onto))
  ^[س|ب|ه|ح|غ|ش][أ|ن]{(قدم|كمل|لخص|حلل|قارن|طلب|طلع|وصل|نزل|حضر|صحح|عمل|جيب|غير|سجل|سلم|قفل|وجد|علق|نقل|خلص|ودي|حسب|جرب|حط|دير|سوي|تكفل|صدر)*}${ARABIC_WORK_VERB}, ^(أتعهد|ألتزم), ^[س|ب|ه|ح|غ|ش][أ|ن]{(قدم|لخص|طلع|كمل)*}${ARABIC_WORK_STEM}(${OBJECT_SUFFIX}| (لكم|ليكم))
`)

export const UNOWNED_TASK_CUES = compileCues(`
  (لازم|فاضل|باقي|نحتاج|نبي|نبغى|بدنا|محتاجين|عايزين|خاص|خاصنا|نريد|يلزم) (أحد|حد|حدا|واحد|شي واحد|شي حد|زول|شخص|من) <[ب]ي__*|من*>, (أحد|حد|حدا) لازم
  (someone|somebody|one of us) [really|still|also] (needs to|has to|should|must|ought to|will need to|will have to) [really] {really|do something|tell (him|her|them)|invent}, (someone's|somebody's) got to, (need|get) (someone|somebody) to
`)
/** An instruction to record the task that was just stated. */
export const RECORD_TASK_CUES = compileCues(`
  *(سجل|كتب|حط|قيد|ضيف|دون|درج)* ... (مهمة|كمهمة|تكليف[ا]|كتكليف|[بال|فال|ال]مهام|التكليفات|المطلوب|أكشن|action|task)
  (put|add|note|log|record|take|capture|minute|mark|make) ... (an action|action item|action point|(on|to) the [action|to do] (list|log|tracker)|a to do|a task|a job), that's an action, (open|unassigned) action, ^action [item|point]
  *(ثبت|سجل|كتب|قيد)*ها (بالمحضر|في المحضر|(في|مع|ضمن) التكاليف), [ا](ثبت|سجل|كتب|قيد|دون)(وها|يها)$, [على أن] (تسمى|تحدد|يحدد|يسمى) ... لاحقا, [we'll|we will] (find|assign|sort out) (an|the) owner, (بدون|بلا|من غير) (مسؤول|أونر|owner|assignee), *ن(شوف|حدد)* [بعدين|لاحقا] (مين|من|منو|شكون|المسؤول), whoever (gets|can|has|is), no owner, owner (we will|we'll|to be|tbd|tbc), unassigned
`)
export const OBLIGATION_CUES = compileCues(`
  لازم, يجب [أن], ينبغي [أن], يلزم, يتعين, لا بد (من|أن), لابد [من], ضروري, خاص[نا], we (need|have) to, we must
  مطلوب, ينراد, يبيله[ا], يحتاج, محتاج[ة|ين], عايزين, بدنا, نبي, نبغى, نبا, نريد, دايرين, (need|needs|has|have) to (be|go out), (need|needs) *ing, must be, should be
  بدها, بده, يلزمنا, يبغى ل*, يبي ل*, (we|we'll) [also|still] need
  (wants|want) {*thing} *ing, to be done, ^(يبقى|بقي) (استكمال|تحديث|إعداد|إرسال)
`)

export const NEEDED_AMOUNT_CUES = compileCues(
  'need [about|another] * [*] (per cent|percent|%|thousand|million)'
)

export const REASSIGNMENT_CUES = compileCues(`
  (بدل|بدال|بدلا من|بدلا عن|عوض|عوضا عن|مكان|بمكان|بلاصة|فبلاصة|مب|مو|مش|ماشي|وليس) @, (بدله|بدلها|بداله|بدالها|بدالك|بدلك|بدلا (منه|منها|منك|عنه|عنها|عنك)|عوضه|مكانك), *(عفي|عفى|شيل|سحب)* [من|عن] @
  instead {of}, i meant @$, (أقصد|قصدي) @$, instead of @, (rather than|in place of|not) @, take[s] [it|that] over, reassign*, off the hook, off (your|his|her) plate
`)
export const CANCELLATION_CUES = compileCues(`
  *(لغي|لغاء|شطب)* (المهمة|مهمة|التكليف|تكليف), (cancel|drop|scrap|strike) (that|the) [*] [*] (action|task)
`)

export const PRIORITY_CUES: [Priority, RegExp][] = [
  [
    'low',
    compileCues(
      '(مش|مو|مب|غير|ما هو) (مستعجل|عاجل)*, على (مهلك|راحتك), أولوية منخفضة, no (rush|hurry), not urgent, low priority, when you get a chance'
    ),
  ],
  [
    'high',
    compileCues(
      'عاجل[ة|ا], مستعجل[ة], فورا, حالا, ضروري, بأسرع, أولوية (قصوى|عالية), urgent[ly], asap, as soon as possible, immediately, right away, (top|high) priority'
    ),
  ],
]

export const PASSIVE_OBLIGATION_CUES = compileCues(`
  (يت|تت|ين|تن)___*, (لازم|يجب|يتعين|يلزم|ينبغي|مطلوب|ينراد) [كذلك|أيضا] (ت|إ)___*, (need|needs|has|have|must) [to] (be *ed|be sent|be done|go out), (need|needs) *ing, get ... *ed, (يبي|يبغى) (لنا|له|لها)
`)
export const ADDITION_CUES = compileCues('^و*, كذلك, أيضا, كمان, برضو, ^and, also, still')

/** Work that is reported as done is not a task. */
export const COMPLETION_CUES = compileCues(`
  أمس, امبارح, مبارح, البارح[ة], (خلص|أنهي|سلم|أرسل|بعث|رفع|أنجز|جهز|كمل)(ت|نا|وا)[ه|ها|هم], انتهي(ت|نا) من, كان[ت]
  already, yesterday, (has|have|had|'s|i've|we've) (sent|done|finished|completed|submitted), (was|were) {going}
  @ (خلص|أنهى|أنجز|سلم|كمل|انتهى) * و*, @ {[ب|ه|ح|س](ي|ت)*|ليت|ياريت} ___*ت, (@|^i) {need} *ed, (@|^i) sent, (أنا|آني) ات___*ت, (أنا|آني) {[ب|ه|ح]أ*|هبعت|ببعت|أبعت|نبعت} ___*ت
`)

export const HABIT_CUES = compileCues(`
  كل (يوم|أسبوع|شهر|سنة|عام|صباح|فصل|مرة|ترم), دايما, دائما, عادة, كالعادة, بالعادة, متعود[ة|ين], يوميا, من (زمان|سنين), أصلا, كده كده
  always, usually, normally, routinely, anyway, (every|each) (day|morning|week|month|quarter|term|year|*day)
`)

export const PERSONAL_CUES = compileCues(
  'مسافر[ة], [ب]إجازة, إجازت*, عرس*, زواج*, ميلاد*, [ب]ترقية, *تقاعد, متأخر[ا|ة], resign, (his|her|my) (kids|son|daughter), holiday, vacation, birthday, wedding, retir*, leaving, away'
)
