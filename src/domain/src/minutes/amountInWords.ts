import { toCardinal } from 'n2words/en-GB'
import type { Language } from '../language.ts'
import {
  CURRENCIES,
  defineCountedNoun,
  splitMoney,
  type ArabicCountedNoun,
  type CurrencyUnit,
} from './currencies.ts'

// The Arabic converters of n2words and to-words give the counted noun the wrong case and number.

// prettier-ignore
const MASCULINE_UNITS = ['', 'واحد', 'اثنان', 'ثلاثة', 'أربعة', 'خمسة', 'ستة', 'سبعة', 'ثمانية', 'تسعة', 'عشرة', 'أحد عشر', 'اثنا عشر']
// prettier-ignore
const FEMININE_UNITS = ['', 'إحدى', 'اثنتان', 'ثلاث', 'أربع', 'خمس', 'ست', 'سبع', 'ثماني', 'تسع', 'عشر', 'إحدى عشرة', 'اثنتا عشرة']
export const ARABIC_TENS = [
  '',
  '',
  'عشرون',
  'ثلاثون',
  'أربعون',
  'خمسون',
  'ستون',
  'سبعون',
  'ثمانون',
  'تسعون',
]
// prettier-ignore
const HUNDREDS = ['', 'مائة', 'مائتان', 'ثلاثمائة', 'أربعمائة', 'خمسمائة', 'ستمائة', 'سبعمائة', 'ثمانمائة', 'تسعمائة']
const SCALES: [number, ArabicCountedNoun][] = [
  [1e12, defineCountedNoun('تريليون|تريليونان|تريليونات|تريليونًا')],
  [1e9, defineCountedNoun('مليار|ملياران|مليارات|مليارًا')],
  [1e6, defineCountedNoun('مليون|مليونان|ملايين|مليونًا')],
  [1e3, defineCountedNoun('ألف|ألفان|آلاف|ألفًا')],
]
const MAX_AMOUNT = 1e13

function spellBelowHundred(count: number, isFeminine: boolean): string {
  const units = isFeminine ? FEMININE_UNITS : MASCULINE_UNITS
  if (count <= 12) return units[count] ?? ''
  const unit = units[count % 10] ?? ''
  if (count < 20) return `${unit} ${isFeminine ? 'عشرة' : 'عشر'}`
  const tens = ARABIC_TENS[Math.floor(count / 10)] ?? ''
  return unit ? `${unit === 'ثماني' ? 'ثمانٍ' : unit} و${tens}` : tens
}

/** A word that governs the next noun loses its tanwin, and a dual its final nun. */
function toConstructState(words: string): string {
  return words.replace(/\u064Bا$/, '').replace(/ان$/, 'ا')
}

/** The last two digits of `count` decide the form of `noun`. */
function spellArabicCount(count: number, noun: ArabicCountedNoun | null): string {
  if (count === 0) return noun ? `صفر ${noun.singular}` : 'صفر'
  const leadingParts = SCALES.flatMap(([scale, scaleNoun]) => {
    const groupCount = Math.floor(count / scale) % 1000
    // «مائتان وألف» would read as 1,200, so 201,000 names its scale twice.
    const separateCount = groupCount % 100 <= 2 ? groupCount % 100 : 0
    return [groupCount - separateCount, separateCount]
      .filter(Boolean)
      .map((partCount) => spellArabicCount(partCount, scaleNoun))
  })
  const leading = [...leadingParts, HUNDREDS[Math.floor(count / 100) % 10]]
    .filter(Boolean)
    .join(' و')
  const remainder = count % 100
  if (remainder === 0) return noun ? `${toConstructState(leading)} ${noun.singular}` : leading

  let trailing = spellBelowHundred(remainder, noun?.isFeminine ?? false)
  if (noun && remainder <= 2) trailing = remainder === 1 ? noun.singular : noun.dual
  else if (noun) trailing += ` ${remainder <= 10 ? noun.plural : noun.accusative}`
  return leading ? `${leading} و${trailing}` : trailing
}

function spellUnitCount(count: number, unit: CurrencyUnit | null, language: Language): string {
  if (language === 'en') {
    const name = count === 1 ? unit?.en.singular : unit?.en.plural
    return name ? `${toCardinal(count)} ${name}` : toCardinal(count)
  }
  const words = spellArabicCount(count, unit?.ar ?? null)
  if (!unit || count % 100 !== 1) return words
  return `${words} ${unit.ar.isFeminine ? 'واحدة' : 'واحد'}`
}

/**
 * Spells a canonical `money` value as on a cheque. Returns null for a negative amount, and for one
 * whose fraction cannot be stated exactly in the currency's minor unit.
 */
export function formatAmountInWords(value: string, language: Language): string | null {
  const { amount, currencyCode } = splitMoney(value)
  if (!(amount >= 0 && amount < MAX_AMOUNT)) return null
  const currency = CURRENCIES[currencyCode]
  const fixedAmount = amount.toFixed(currency?.fractionDigitCount ?? 0)
  if (Number(fixedAmount) !== amount) return null

  const [majorCount = 0, minorCount = 0] = fixedAmount.split('.').map(Number)
  const parts: string[] = []
  if (majorCount > 0 || minorCount === 0) {
    parts.push(spellUnitCount(majorCount, currency?.major ?? null, language))
  }
  if (currency && minorCount > 0) parts.push(spellUnitCount(minorCount, currency.minor, language))
  const words = [parts.join(language === 'ar' ? ' و' : ' and '), currency ? '' : currencyCode]
    .join(' ')
    .trim()
  return language === 'ar'
    ? `فقط ${words} لا غير`
    : `${words.charAt(0).toUpperCase()}${words.slice(1)} only`
}
