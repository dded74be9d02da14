import { compileCues, createWordSet } from '#src/pipeline/language/cues.ts'
import { ENGLISH_WORK_VERB } from './work.ts'

/** In the slot cues, `§` is a word that is in no list of names, and is one because of where it stands. */
export const TITLE_SLOT_CUES = compileCues(`
  [ب|ل]*ل(دكتور|أستاذ|مهندس|مستشار|باشمهندس)[ة] §, (^|و|@ )(دكتور|أستاذ|مهندس|باشمهندس)[ة] §, (ميس|مستر|مدام|أبلة|آنسة|الآنسة|السيدة|السيد|السي|لالة|حجي) §
  (dr|mr|mrs|ms|prof|professor|councillor|councilor|cllr) §
`)
export const OWNER_SLOT_CUES = compileCues(`
  (يكلف|نكلف|تكليف|كلفنا) § ب*, ^[و] § (يتولى|تتولى)
  ^[and|so] § ((can|could|would|will|are) you|you're going to|you are (directed|requested|to)|please _*|kindly|go and), ^[and|so] § (will|is to|is going to) ${ENGLISH_WORK_VERB}, (thanks|thank you) §$
`)
/** Too weak alone: the word must also occur in the roll call. */
export const ADDRESS_SLOT_CUES = compileCues(`
  (يا|شكرا|مشكور[ة]|تسلم[ي]|[ا]تفضل[ي]) §, ^[و] § (أنت|أنتي|نتا|نتي|حضرتك|ممكن|لو سمحت*|فيك[ي]|راح|رح|غادي|please|[س|ب|ه|ح|غ](ي|ت)___*)
  (thanks|thank you|over to you|to you) §$, § (can|could|would|will) you, ^[and|so|okay] § (will|you|you're|you'll|please|kindly|is going to|is to|to {the|a} *)
`)
export const ROLL_CALL_SLOT_CUES = compileCues(`
  @ (و|and) §, (أنا|آني|معكم|معاكم|محدثكم|معنا|معانا|ويانا|معي|معايا|وياي|حاضر*|حضر*|بحضور|الحضور) § (ال*|و*)
  (myself|my name is|my name's|apologies from|no sign of) §
`)
export const SUBJECT_SLOT_CUES = compileCues('(^|و |and )§')

/** Ordinary nouns that are titles directly before a name. */
export const RANK_CUES = compileCues(`
  [ب|ل]*ل(رائد|مقدم|عميد|ملازم|نائب|عضو|ربان|شيف|حكيم|فاضل|حج)[ة], مسيو, حج, سيادة, سعادة, حضرة, معالي, engineer, engr, architect, barrister, advocate, alhaji, alhaja, reverend, honourable, judge, madam, sister, pastor, captain, sergeant, commissioner, trustee, alderman
`)

export const PLURAL_CUES = compileCues(
  '{*لاين|*لفون|*ليفون|اونلاين} ___*(ين|ون|وا), (اعتذر|غاب|تغيب)(ا|و), (معتذر|غائب|يعتذر)ان, are, send, have, both, all'
)
/** "Callum's review" mentions Callum, while "Callum's online" states his attendance. */
export const POSSESSIVE_CUES = compileCues(
  "@ 's {a|an|the|our|on|in|at|out|off|away|up|here|not|with|also|just|got|sent|been|online|remote|absent|present|sick|ill|apolog*|*ing|*ed} *"
)
export const WELCOME_CUES = compileCues('[ب|م|ك](أ|ن)رحب[و] [*] ب @')

/** Words after a name or title that are not part of the name. */
export const NON_NAME_WORDS = createWordSet(`
  رئيس رئيسة رئيسا نائب نائبة مدير مديرة عضو عضوة عضوا أمين أمينة أمينا مقرر مقررة مقررا سكرتير سكرتيرة كاتب كاتبة ممثل ممثلة ممثلا مندوب مندوبة وكيل وكيلة
  عميد عميدة مشرف مشرفة مناقش مسؤول مسؤولة منسق منسقة مرشد مرشدة موجه موجهة معلم معلمة محاسب مراقب مراجع مدقق استشاري مقاول أخصائي أخصائية خبير
  مساعد مشارك زائر جديد جديدة مالي قانوني داخلي خارجي تنفيذي مقيم والد والدة ولي أعضاء إخوان أخوات شباب جماعة زملاء سادة ناس باقي نصاب
  قال قالت طلب طلبت قدم قدمت ذكر ذكرت سأل وصل وصلت داخل داخلة متصل متصلة جاي جاية مسافر مسافرة مريض بعث أرسل بلغ اتصل
  عضوية يمي جنبي حضرتك سعادتك سيادتك اخد اخذ شخصي أيا سهلا عبر وجود وزير وفد سعادة معالي اليوم النهاردة رب ريت ليت سلام نهار عم أخي سيدي ستي ريس فندم باشا طويل بني ابني بنتي حبيبي عزيزي عزيز فاضل محترم كرام
  meanwhile however otherwise likewise excellent brilliant super cool noted listen look next last tomorrow plus sure colleagues everyone councillors
  sir ma ma'am mate boss team chairman chairperson mayor round around members colleagues chief executive officer president vice chair chairing secretary clerk director manager head lead treasurer finance sales legal today tonight sends sent called taking representing
`)

/** Given names that are also ordinary words. They are names only after a title or in a roll call. */
export const AMBIGUOUS_NAMES = createWordSet(`
  علي منى عمر حسن سالم سليم سعيد صالح عادل كريم جمال كمال صلاح جميل أمين أمينة أمل نور هدى فرح رجاء دعاء آية أسماء مبارك يحيى عامر توفيق طاهر صادق وسام هناء بهاء مالك كامل ربيع آلاء باسم شهد زيد عوض جاد وجدي رحاب رائد رفيق لينا حسناء علياء حصة فاضل رياض عدي سامية مي جهاد حبيب زينة عزة ألفة حميد مختار فريد نادر حكيم مجيد ماهر هادي آمنة رحمة نجاة فهمي إخلاص الطيب الفاتح الهادي المنصف الحبيب الصادق الطاهر المصطفى الحسين الحسن
  نجيب أسعد طلعت عزت رأفت بهجت عصمت وجيه أزهار تغريد ختام العربي مطر وحيد مؤمن غالب فايز فايزة زهرة إسلام انتصار سماح جميلة رضا عزيز عزيزة رؤى ضحى فرحان شاكر صابر مأمون منتصر مجاهد محجوب تحسين تيسير خيري شكري ستار يمنى يسرى أحلام إلهام خضر مثنى حسان نجاح حياة ولاء السعدية ملاك منة
  will mark bill grace frank sue pat rose joy dawn ray rob jack nick faith hope jean penny amber robin georgia casey finn sandy iris don max jan grant dean drew
`)
