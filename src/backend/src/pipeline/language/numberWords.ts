import { foldSpelling } from './phrase.ts'

export interface NumberWord {
  value: number
  isOrdinal?: boolean
  /** Multiplies the number before it: hundred, thousand, million. */
  isScale?: boolean
}

/** In each list the forms of one value are joined by `/`, and the values are consecutive. */
const UNITS = [
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'واحد/واحدة اثنين/اثنان/اثنتين/اثنتان/ثنين/ثنتين/اثنا/اثني/اثنتي/جوج ثلاث/ثلاثة أربع/أربعة/ربعة خمس/خمسة ست/ستة سبع/سبعة ثمان/ثماني/ثمانية/ثمنية تسع/تسعة/تسعود عشر/عشرة',
]
const TENS = [
  'twenty thirty forty fifty sixty seventy eighty ninety',
  'عشرين/عشرون ثلاثين/ثلاثون أربعين/أربعون/ربعين خمسين/خمسون ستين/ستون سبعين/سبعون ثمانين/ثمانون تسعين/تسعون',
]
const ORDINALS = [
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
  'أول/أولى/حادي/حادية/فاتح ثاني/ثانية ثالث/ثالثة رابع/رابعة خامس/خامسة سادس/سادسة سابع/سابعة ثامن/ثامنة تاسع/تاسعة عاشر/عاشرة',
]
/** Dialects contract 11 to 19 into one word, such as «خمستاشر», «خمسطعش» or «خمسطاش». */
const TEEN_STEMS =
  'حد/احد/هد/ايد/اد اثن/ثن/اطن/طن ثلاث/ثلث/ثلا/ثل/طل اربع/ربع/اربا خمس/خمص ست/س/ص سبع/سبا ثمان/ثمن تسع/تسا'
const TEEN_ENDINGS = ['', 'ت', 'ط'].flatMap((link) =>
  ['عش', 'عشر', 'اش', 'اشر', 'اعش', 'اعشر'].map((ending) => link + ending)
)
const HUNDRED_STEMS = 'ثلاث/ثلث اربع/ربع خمس ست سبع ثمان/ثمن/ثماني تسع'
const HUNDRED_ENDINGS = ['مية', 'مائة', 'ميت']

function listSeries(
  series: string,
  firstValue: number,
  increment: number,
  { endings = [''], ...flags }: Omit<NumberWord, 'value'> & { endings?: string[] } = {}
): [string, NumberWord][] {
  return series.split(' ').flatMap((forms, index) => {
    const numberWord = { value: firstValue + index * increment, ...flags }
    return forms
      .split('/')
      .flatMap((form) => endings.map((ending) => foldSpelling(form + ending)))
      .map((word): [string, NumberWord] => [word, numberWord])
  })
}

export const NUMBER_WORDS: ReadonlyMap<string, NumberWord> = new Map([
  ['zero', { value: 0 }],
  ['thirtieth', { value: 30, isOrdinal: true }],
  ...UNITS.flatMap((series) => listSeries(series, 1, 1)),
  ...TENS.flatMap((series) => listSeries(series, 20, 10)),
  ...ORDINALS.flatMap((series) => listSeries(series, 1, 1, { isOrdinal: true })),
  ...listSeries(TEEN_STEMS, 11, 1, { endings: TEEN_ENDINGS }),
  ...listSeries(HUNDRED_STEMS, 300, 100, { endings: HUNDRED_ENDINGS }),
  ...listSeries('مئتين/مئتان/مئتي/مائتين/مائتان/مائتي/ميتين', 200, 0),
  ...listSeries('ألفين/ألفان/ألفي', 2e3, 0),
  ...listSeries('مليونين/مليونان/مليوني', 2e6, 0),
  ...listSeries('hundred/مئة/مائة/ميت', 100, 0, { isScale: true }),
  ...listSeries('thousand/ألف/ألفا/آلاف/تلاف', 1e3, 0, { isScale: true }),
  ...listSeries('lakh/lakhs', 1e5, 0, { isScale: true }),
  ...listSeries('million/مليون/مليونا/ملايين', 1e6, 0, { isScale: true }),
  ...listSeries('crore/crores', 1e7, 0, { isScale: true }),
  ...listSeries('billion/مليار/مليارات', 1e9, 0, { isScale: true }),
])
