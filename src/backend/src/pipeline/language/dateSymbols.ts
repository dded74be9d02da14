import { compileCues, findCues, hasCue } from './cues.ts'
import { createPhrase, type Phrase } from './phrase.ts'
import { readNumber, type NumberToken } from './spokenNumbers.ts'

/** International, Levantine and Iraqi, Moroccan, and Algerian and Tunisian names. */
const MONTHS = [
  'january, jan, [ب|ل]يناير, [ب|ل]كانون [ال]ثاني, جانفي',
  'february, feb, [ب|ل]فبراير, [ب|ل]شباط, فيفري',
  'march, [ب|ل]مارس, [ب|ل]آذار',
  'april, [ب|ل]أبريل, [ب|ل]نيسان, أفريل',
  'may {be|have|not|need|want|well|i|we}, [ب|ل]مايو, [ب|ل]أيار, ماي',
  'june, [ب|ل]يوني(و|ه), [ب|ل]حزيران, جوان',
  'july, [ب|ل]يولي(و|ه|وز), [ب|ل]تموز, جويلية',
  'august, [ب|ل]أغسطس, آب, غشت, أوت',
  'september, sept, [ب|ل]سبتمبر, [ب|ل]أيلول, شتنبر',
  'october, oct, [ب|ل]أكتوبر, [ب|ل]تشرين [ال]أول',
  'november, nov, [ب|ل]نوفمبر, [ب|ل]تشرين [ال]ثاني, نونبر',
  'december, dec, [ب|ل]ديسمبر, [ب|ل]كانون [ال]أول, دجنبر',
]
// prettier-ignore
const HIJRI_MONTHS = [
  '[ال]محرم, muharram', 'صفر, safar', 'ربيع [ال]أول', 'ربيع [ال](آخر|ثاني)',
  'جماد[ى] [ال]أول[ى]', 'جماد[ى] [ال](آخر|ثاني)[ة]', 'رجب, rajab', 'شعبان, shaban',
  'رمضان, ramadan', 'شوال, shawwal', '[ذو|ذي] القعدة', '[ذو|ذي] الحجة',
]
const ARTICLE = '(ال|لل|بال|هال|عال)'
/** «الثلاث» and «الأربع» are also numerals, so they are weekdays only beside other words of time. */
const defineNumeralWeekday = (word: string) =>
  `[ل](يوم|نهار) ال${word}, (قبل|لحد|لغاية|آخرك|عندك[م]|جاهز[ة]) ال${word}$, لل${word}$, ${ARTICLE}${word} <ال(جاي|ياي|صبح|عصر|ظهر)|اللي جاي|بالكثير|بالليل|[ب|ه|ح](ي|ت)(كون|بقى) (عند|جاهز)*>`
/** «أحد» is Sunday only with the article: «أحد الأعضاء» is "one of the members". */
const WEEKDAYS = [
  `sunday, ${ARTICLE}أحد, [ل](يوم|نهار) (الحد|لحد), (ال|لل)حد {الأدنى|الأقصى|الأعلى|من|المسموح|المالي|الائتماني|اليومي|الشهري|السنوي|النظامي|القانوني|ده}`,
  'monday, (ال|لل|هال|عال)[ا]ثنين, (يوم|نهار) [ا|ل]ثنين {وعشرين|من}',
  `tuesday, ${ARTICLE}(ثلاثاء|ثلوث), ${defineNumeralWeekday('ثلاث[ة]')}`,
  `wednesday, ${ARTICLE}(أربعاء|ربوع), [ل](يوم|نهار) لاربع, لاربعاء, ${defineNumeralWeekday('أربع[ة]')}`,
  `thursday, (${ARTICLE}|ل)خميس, خميس <الأسبوع>, [ل]يوم الحميس`,
  'friday, (ال|لل|عال)جمعة',
  `saturday, ${ARTICLE}سبت`,
]
/** Dialects join the numbers 3 to 10 to «أيام», as in «خمستيام». */
const DAY_COUNT_STEMS = ['ثل[ا][ث]', '[أ]ربع', 'خمس', 'س[ت]', 'سبع', 'ثم[ا]ن', 'تسع', 'عشر']

const TOMORROW = '(الغد|غدا|غدوة|غدوا|بكرة|بكرا|باكر|باجر)'

/** The first entry that matches at a position wins. */
const DATE_WORDS: [symbol: string, cueList: string, number?: number][] = [
  ['BOTH', '(أنتو|أنتم|أنتوا|أنتما|إحنا|نحن|هما|بين) ال[ا]ثنين'],
  ['EVERY', 'every, each, كل [يوم|نهار]'],
  ['OFFSET', `بعد بعد ${TOMORROW}`, 3],
  ['OFFSET', `[the] day after tomorrow, [ل](بعد|عقب|عكب|ورا|غير) (غد|${TOMORROW})`, 2],
  ['OFFSET', `tomorrow, [ل]${TOMORROW}, (يوم|صباح|مساء|ظهر) غد`, 1],
  [
    'FROM_NOW',
    'from (today|now), من (اليوم|الآن|الحين|النهاردة|دلوقتي|هلأ|هلق|هسة|هسا|دابا|توا|تاريخه)',
  ],
  [
    'TODAY',
    'today, tonight, this (afternoon|arvo|evening), end of [the] day, (نهاية|آخر) (الدوام|النهار), اليوم, [ه]الليلة, النهاردة, النهاردا, (هذا|هاد|هذه) (المساء|العشية), هالمسا',
    0,
  ],
  [
    'SAME_DAY',
    'eod, cob, (by *|later) this morning, close of (play|business), (by|before) (noon|midday|lunch|lunchtime), within (the|an) hour, قبل (الظهر|العصر|المغرب|العشاء), (خلال|غضون) (ساعة|ساعتين)',
  ],
  ...WEEKDAYS.map((cueList, index): [string, string, number] => ['WEEKDAY', cueList, index]),
  ...MONTHS.map((cueList, index): [string, string, number] => ['MONTH', cueList, index + 1]),
  ...HIJRI_MONTHS.map((cueList, index): [string, string, number] => ['HIJRI', cueList, index + 1]),
  ['WORKDAYS', '(working|business) day[s], (يوم|يومي|يومين|أيام) (عمل|دوام)'],
  ['MONTH_END', "month's (out|end), month is out"],
  ['HOURS', 'hours, ساعة'],
  ['MIDDLE', '[ل|ب](منتصف|نص|نصف)', 15],
  ...DAY_COUNT_STEMS.map((stem, index): [string, string, number] => [
    'DAYS',
    `${stem}ت[أ]يام`,
    index + 3,
  ]),
  ['DAYS', '[ب]يومين, يومان, نهارين', 2],
  ['WEEKS', '[ب][أ]سبوعين, أسبوعان, جمعتين, سيمانتين, fortnight', 2],
  ['MONTHS', '[ب]شهرين, شهران', 2],
  ['DAYS', 'day[s], [ل|ب]يوم, يوما, [ت]أيام, تيام, نهار'],
  // With the article, the word names a calendar period and has no length.
  ['WEEKS', `${ARTICLE}أسبوع`, 0],
  ['WEEKS', "week[s|'s], [ب]أسبوع, أسابيع, جمعة, سمانة, [ال|ل]سيمان(ة|ات)"],
  ['THIS_MONTH', '(بال|فال)شهر {ال(قادم|مقبل|جاي|ياي|ماضي)}, [من] الجاري'],
  ['MONTHS', `${ARTICLE}شهر`, 0],
  ['MONTHS', 'month[s], [ب]شهر, أشهر, [ت]شهور'],
  ['YEARS', 'year, [ال|هال]سنة, [ال|ل]عام'],
  ['NEXT', 'next, coming {*day}, ال(قادم|مقبل|جاي|ياي|ماجي)[ة], (اللي|الي) (جاي|ياي)[ة]'],
  ['END', 'end, last day, [ل|ب]آخر [يوم], [ل|ب]نهاية, متم, انقضاء'],
  ['PAST', 'last, ago, since, منذ, ال(ماضي|فائت|سابق|منصرم)[ة], (اللي|الي) (فات|راح|طاف|داز)[ت]'],
  [
    'WITHIN',
    'within, in, inside, خلال, غضون, [ب]ظرف, في (بحر|أجل|حدود|مدة|ظرف), في <يومين|أسبوعين|شهرين>, (ب|ف)(أجل|حدود|مدة), بعد, عقب, ورا, كمان, [ال]مهل(ة|ته|تها|تك|تكم), (داخل|عندك|عندكم) أجل, لا (ي|ت)تجاوز, أقصاها, (مع|معا|عند|قدام|أمام)(ك|كي|كم|ه|ها), (هنا|دابا|هون) [ل], [أ](عط|عطي|مهل|مهلي|دي|نطي)[و]ني, give (me|us|it), you (have|get)',
  ],
  ['OF', 'of, من'],
  ['THE', 'the, this, في, ديال, د, هذا, هذه, هاد, ده, دي, الحالي, الموافق, ال'],
]

const SYMBOL_CUES = DATE_WORDS.map(([symbol, cueList, number]) => ({
  symbol,
  number,
  cues: compileCues(cueList),
}))

const LINKING_SYMBOLS = ['FROM_NOW', 'NEXT', 'END', 'PAST', 'WITHIN', 'MIDDLE', 'OF', 'THE']
const ANCHOR_CUES = compileCues(
  DATE_WORDS.flatMap(([symbol, cueList]) => (LINKING_SYMBOLS.includes(symbol) ? [] : cueList))
    .concat('#, [ب]تاريخ, قبل, لغاية, لحد, أقصاه, حتى, the (*th|first|second|third|twenty|thirty)')
    .join(',')
)

/** Every date has one of a few anchor words, and most sentences have none. */
export function mayHoldDate(phrase: Phrase): boolean {
  return hasCue(phrase, ANCHOR_CUES)
}

/** Replaces numbers and date words by upper-case symbols, so that one grammar serves every dialect. */
export function convertToDateSymbols(phrase: Phrase): Phrase<NumberToken> {
  const matchesByIndex = new Map<number, { token: NumberToken; endIndex: number }>()
  for (const { symbol, number, cues } of SYMBOL_CUES.toReversed()) {
    for (const { startIndex, endIndex } of findCues(phrase, cues)) {
      const start = phrase.tokens[startIndex]?.start ?? 0
      const end = phrase.tokens[endIndex - 1]?.end ?? 0
      matchesByIndex.set(startIndex, { token: { value: symbol, number, start, end }, endIndex })
    }
  }
  const tokens: NumberToken[] = []
  let nextIndex = 0
  phrase.tokens.forEach((token, index) => {
    if (index < nextIndex) return
    const symbolMatch = matchesByIndex.get(index)
    const numberMatch = symbolMatch ? undefined : readNumber(phrase.tokens, index)
    // «عشرين الشهر» is a day of the month, and «عشرين شهر» a duration.
    const endsDayOfMonth =
      token.value === 'الشهر' &&
      tokens.at(-1)?.value === 'NUMBER' &&
      !/NEXT|PAST/.test(matchesByIndex.get(index + 1)?.token.value ?? '')
    if (endsDayOfMonth) tokens.push({ ...token, value: 'THIS_MONTH' })
    else if (numberMatch) {
      tokens.push({ ...numberMatch.token, value: classifyNumber(numberMatch.token) })
    } else tokens.push(symbolMatch?.token ?? token)
    nextIndex = (symbolMatch ?? numberMatch)?.endIndex ?? 0
  })
  return createPhrase(tokens)
}

function classifyNumber({ number = 0, isOrdinal }: NumberToken): string {
  if (!Number.isInteger(number) || number < 1) return 'AMOUNT'
  if ((number >= 1400 && number < 1500) || (number >= 1990 && number < 2100)) return 'YEAR'
  if (number > 366) return 'AMOUNT'
  return isOrdinal ? 'ORDINAL' : 'NUMBER'
}
