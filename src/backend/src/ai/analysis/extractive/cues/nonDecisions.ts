import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'

const SAID = '(قل|كل|حكي|حجي|تكلم|اتكلم|هضر|ذكر|كتب|قرر|اتفق|اعتمد)(ت|نا)*'

/** Withdraws what was just settled, whether or not something replaces it. */
export const RETRACTION_CUES = compileCues(`
  (اشطب|شطب|امسح)(ي|وا|و)[ه|ها], (اشطب|امسح|نشطب)(ه|ها), ^اشطب, (شيل|احذف|امح|انس|الغ|عوف|سيب|اشطب|امسح)* [من] (ما|اللي) ${SAID}, (غير|بدل|عدل|صحح)(يها|وها), (لا|ما) (تكتب|تسجل|تثبت)(ي|وا|و)[ه|ها][ش]
  ([أ|ب|ن|بن|من|كن]سحب|سحبت|سحبنا) (كلام*|كلمت*|حكي*|حجي*|قول*|الموافقة|موافقت*|الاعتماد|اعتماد*|ما|اللي|ذلك), (سحبت|سحبنا|أسحب|بسحب)(ه|ها)$, (أ|ن|من|بن)تراجع, (رجعت|رجعنا|تراجعت|تراجعنا|عدلت|عدلنا|(أ|ن|ب)(عدل|رجع)) (عنه[ا]|عن (ذلك|هذا|رأي*|قول*)|فيه[ا]$), (أ|ن)(رجع|عدل) عن <ال*>
  (كأني|كأنني|كأننا|كني|اعتبرو(ني|نا)|اعتبر(ني|يني)) [ما|لم] (${SAID}|أقل), غيرنا$, (بطلنا|هونا|هونت) {ن*}, [ال](كلام|حكي|قرار|توصية|اتفاق)* ... (لاغي|لاغ|ملغي|ملغى)[ة], كأن* ... لم (ي|ت)كن, (رديت|أرد) (كلمت*|كلام*), أستدرك, [ا](تسرع|ستعجل|تعجل|زرب)(ت|نا), ([ي|ا]ختلف|[ا]تغير)[ت] [كل] ال(وضع|أمر|موضوع|كلام|حكي|حسبة|صورة), (الوضع|الأمر|الموضوع|الكلام) [كده|كذا] (اختلف|يختلف|اتغير), (هذا|ده|دا|هاد|هيدا|هادشي) [ب|ك](يغير|يبدل) (كل*|ال*)
  (i|we|i'll) (withdraw|retract|reverse|unsay) (it|that|what|my|the), take back (that|what|my|the), (cross|rub|score) (that|it) out, (scrub|belay|bin|erase|delete|unminute) (that|what), ^[no] (scrub|strike|forget), un (decide|approve|agree)*, un(approve|decide|settle|lock|do) (that|it), (rewind|reverse|retract) that
  (i|we) (was|were|'ve been) (too|a bit) (quick|hasty|fast), spoke too (soon|quickly), jumped the gun, (that|this) (changes|alters) (things|everything|it|matters|the picture), (that's|that is) (a different (story|matter)|different$|off$|out$), that (kills|sinks|scuppers|rules out), (pretend|forget) i [never|didn't] (said|say|spoke), ignore me, u turn, backtrack*
`)

/** A speaker stops the meeting before it moves on. */
export const INTERRUPTION_CUES = compileCues(`
  ^[*] [*] (لحظة|لحظات|دقيقة|ثانية <بس|واحدة|وحدة>|[ا]ستن(ى|وا)|بلاتي|أقيف|مهلا|رويدك|على (كيفك|مهلك|رسلك|هونك)|روق|اصبر[ي|وا]|سامحني|معليش|معلش|عذرا|عفوا|[ال]معذرة|اسمحل*|اسمح[ي|وا] لي|[ب]عد إذنك|آسف[ة]|سوري|حيلك|شوي شوي)
  قبل (ما|أن|لا) *(كتب|سجل|عتمد|ثبت|دون)*, (لا|ما) [ب]يجوز*, حرام, ^بس (ترى|ترا), ^actually, انتبه[ي|وا], خلي بالك
  (hang|hold) on, ^[*] (wait|sorry|whoa|careful), (just a|one) (minute|moment|second|sec), excuse me, point of order, before (you|we|i|that) (write|minute|record|lock|commit|goes|do), (snag|catch|trouble|problem) [with that] is, you [do] (know|realise|realize) (the|that)
`)

const REGULATION = defineChoice(`
  لائحة, لايحة, لوائح, نظام, قانون, مادة, تعليمات, تعميم, دليل, عقد, وثيقة, كراسة, سياسة, منشور, مذكرة, فصل, شروط, مواصفة, بروتوكول, خطاب, كتاب
`)
const ENGLISH_REGULATION = defineChoice(`
  policy, act, law, rule[s], regulation[s], bylaw[s], constitution, manual, handbook, contract, lease, agreement, order[s], guidance, guideline[s], code, standard, charter, letter, email, report, clause, section, article
`)

/** The words after these are a document's, not the meeting's. */
export const CITATION_CUES = compileCues(`
  ال${REGULATION} ... ([ب|ك](ي|ت)(نص|قول|كول|حكي|شترط)|بحكي|بقول|واضح[ة]|صريح[ة]), (ي|ت)(نص|قول|قضي|شترط) [ال]${REGULATION}, نص[ت] ال${REGULATION}, ^(مكتوب|جاء|ورد) (في|فيه[ا]|بال*|فال*|هنا|عند*), ^(حسب|بحسب) ال${REGULATION}, أقرأ (لكم|عليكم), بالنص, بالحرف
  ${ENGLISH_REGULATION} [*] [*] (says|say|reads|states|stipulates|requires|provides|is clear), ^(clause|section|article|rule|paragraph|bylaw|standing order) *, it says, (i|and i) quote, ^according to
`)

/** The chair lists what the meeting has already settled. */
export const SUMMARY_CUES = compileCues(`
  أعيد عليكم, حصيل(ة|تنا), الحصيلة, [ال]خلاصة, الزبدة, باختصار, ملخص*, (زي|مثل|متل|كيف|كيما) ما (قلنا|اتفقنا|حكينا), كما (قلنا|اتفقنا|ذكرنا), ^(المهم|يعني) (قلنا|اتفقنا|قررنا|اعتمدنا|خرجنا|طلعنا), (خرجنا|طلعنا) اليوم
  (that's|that is) what we (settled|agreed|decided), ^so (that was|that's|we've got), in (short|summary), as (we|already) (said|agreed|decided), to wrap up, read* (that|it|them) back
`)

/** A speaker returns to an earlier topic. */
export const RETURN_CUES = compileCues(`
  [أ|ن|ب|من|بن](رجع|عود)[و|كم] [شوي|شوية|قليلا|بس] (<لل*|لموضوع|لبند|لنقطة|لسالفة|لحكاية|لقصة>|إلى), [بال]عودة إلى, [بال|لل|ال](بند|نقطة|موضوع|جند|فقرة) (السابق[ة]|الفات|اللي (فات|قبل|راح)*)
  (go|going|come|coming|circle|circling|jump|jumping) back, ^back (to|on), revisit*, reopen* (that|the|item)
`)

/** The subject of a report that a body has decided. A meeting's own ruling seldom starts so. */
export const THIRD_PARTY_RULING_CUES = compileCues(`
  ^(مجلس ال*|الهيئة|الجمعية) <(قرر|وافق|صادق|اعتمد|أقر|رفض|صوت)[ت]>
  ^the (board|council|trustees|directors|governors) <[has|have] [already|just] (decided|agreed|approved|voted|rejected)>
`)

/** Agreement with a person or with a statement of fact. */
export const OPINION_CUES = compileCues(`
  (مت[ا]فق[ة|ين|ون]|[أ|ن|ب|بن|من|كن]ت[ا]فق) (مع|ويا)*, (أ|ن|ب|م)وافق(ك|ج|كم|كي|ينك), (مت[ا]فق(ين|ون)|نتفق|مجمع(ين|ون)) [جميعا|كلنا] [على] (إن|إنه|إنو|بلي), (أ|ن)(قر|عترف) بأن*, كلام(ك|كم|ج) (صح*|مظبوط|سليم)
  i [*] (agree|concur), agree[d] with, (we|everyone|everybody) [can] [all] agree[s] [that|on that] <it's|it is|it was|there's|there is|this is|that's|... (is|are|was|were)>
`)

export const JOKE_CUES = compileCues(`
  ههه*, هاها*, [أ|ب|كن]مزح, بهزر, [أ]تغشمر, [أ]تشاقى, نفدلك, نكتة, مزحة, ضحك$
  haha*, ha ha, lol, laugh(s|ter|ing), kidding, joking
`)
