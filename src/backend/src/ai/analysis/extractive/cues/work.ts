import { compileCues, defineChoice } from '#src/pipeline/language/cues.ts'

const defineWordChoice = (words: string) => defineChoice(words.replaceAll(' ', ','))

/** Imperfect stems of the verbs of office work, without the letter that marks the person. */
export const ARABIC_WORK_STEM = defineWordChoice(`
  رسل بعث طرش دز صيفط ودي وصل سلم رفع قدم حيل حول عمم وزع نشر علن علق نزل طلع صدر زود وافي بلغ خبر خطر
  خاطب راسل كاتب فاتح كلم تصل تواصل خابر هضر نسق فاوض تفاوض ستفسر تابع لاحق زور جيب وفر أمن دبر شتري شري طلب حجز صرف سدد
  كتب صيغ صوغ حرر جهز حضر وجد هيئ زهب رتب نظم صمم رسم ترجم طبع صور نسخ عبي عبئ فرغ لخص وثق أرشف سجل درج جدول
  راجع دقق فحص شيك عاين تأكد تحقق ختبر جرب قارن درس حلل قيس حسب حصر حصي جرد جمع فرز سعر
  حدث عدل صحح صلح ظبط زبط قاد غير بدل جدد ركب نظف نقل سوي عمل دير نفذ نجز كمل ستكمل خلص تولى تكفل درب عيد حط قفل
`)
const PRONOUN = '(ه|ها|هم|هن|و|ك|كم|كن|ني|نا)'
const BENEFICIARY = '(ل|لي)(ي|نا|ك|ج|كم|كن|كو|ه|ها|هم)'
/** An object pronoun, a beneficiary, or both. */
export const OBJECT_SUFFIX = `(${PRONOUN}[${BENEFICIARY}]|${BENEFICIARY})`
export const ARABIC_WORK_VERB = `${ARABIC_WORK_STEM}[ي|ين][${OBJECT_SUFFIX}]`

export const ENGLISH_WORK_VERB = `([re]${defineWordChoice(`
  send email circulate forward distribute draft write prepare produce update revise amend review rework check verify confirm
  book schedule arrange organise organize order buy fix repair replace renew install cancel call ring phone contact chase ping submit lodge
  share publish post print file collect gather compile collate translate notify inform invite brief finalise finalize investigate research
  sign mail escalate upload document issue obtain reconcile inspect liaise coordinate negotiate change correct test deploy patch
  audit survey register enrol apply request recruit advertise procure source dispatch redo calculate
`)}|(put|pull|get) together|(draw|set|type|follow|line|round|mock|work) up|(find|reach|work|sort|figure) out|(look|dig) into|report back|(talk|speak) to (the|them|him|her))`

export const WORK_VERB_CUES = compileCues(
  `[س|ب|با|ه|ح|غ|غا|ش|ع](ي|ت|أ|ن)${ARABIC_WORK_VERB}, ${ENGLISH_WORK_VERB}[s|ing]`
)

/** Verbal nouns and products of office work. Their stems also match other forms of the word. */
export const TASK_WORDS = `
  تحديث تجهيز إعداد يعد كتابة رفع إرسال يبعث يطرش يدز يصيفط مراجعة مخاطبة مراسلة تواصل حجز يجمع حصر جرد إحصاء تصليح إصلاح ترجمة صياغة
  متابعة تنسيق تسليم طباعة توزيع تعميم تعديل فحص تصوير تعليق نشر شراء تركيب تغيير استبدال ترتيب تحضير إبلاغ اتصال يتصل تأكد تحقق تدقيق
  تنظيم تصميم توثيق يسوي تجديد أرشفة مقارنة استكمال يظبط يخلص يكمل ينزل يودي يكلم توفير تأمين تزويد موافاة تنظيف صيانة تقرير خطاب جدول قائمة كشف مسودة
  circulate write prepare update revise schedule arrange organise organize replace chase submit share file compile translate notify verify invite
  finalise finalize investigate escalate follow report order check book review sign print fix repair renew
`
