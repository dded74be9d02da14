import type { Language } from '../language.ts'

/** The forms that an Arabic noun takes after a number. */
export interface ArabicCountedNoun {
  singular: string
  dual: string
  plural: string
  accusative: string
  isFeminine: boolean
}

export interface CurrencyUnit {
  ar: ArabicCountedNoun
  en: { singular: string; plural: string }
}

export interface Currency {
  major: CurrencyUnit
  minor: CurrencyUnit
  fractionDigitCount: 2 | 3
  /** Symbols and short names that select this currency in typed input. */
  aliases: string[]
}

/** `forms` is `singular|dual|plural|accusative`. */
export function defineCountedNoun(forms: string): ArabicCountedNoun {
  const [singular = '', dual = '', plural = '', accusative = ''] = forms.split('|')
  return { singular, dual, plural, accusative, isFeminine: singular.endsWith('ة') }
}

function defineUnit(arabicForms: string, singular: string, plural = `${singular}s`): CurrencyUnit {
  return { ar: defineCountedNoun(arabicForms), en: { singular, plural } }
}

/** The adjective agrees with the noun, and is feminine singular after a non-human plural. */
function defineNationalUnit(
  noun: string,
  nounPlural: string,
  adjective: string,
  englishName: string,
  englishPlural?: string
): CurrencyUnit {
  return defineUnit(
    `${noun} ${adjective}|${noun}ان ${adjective}ان|${nounPlural} ${adjective}ة|${noun}\u064Bا ${adjective}\u064Bا`,
    englishName,
    englishPlural
  )
}

const FILS = defineUnit('فلس|فلسان|فلوس|فلسًا', 'fils', 'fils')
const CENT = defineUnit('سنت|سنتان|سنتات|سنتًا', 'cent')

/** By ISO 4217 code. A bare "riyal" is Saudi, like the templates' legal defaults. */
export const CURRENCIES: Record<string, Currency> = {
  SAR: {
    major: defineNationalUnit('ريال', 'ريالات', 'سعودي', 'Saudi riyal'),
    minor: defineUnit('هللة|هللتان|هللات|هللة', 'halala'),
    fractionDigitCount: 2,
    aliases: ['ريال', 'ريالا', 'ريالات', 'ر.س', '\u20C1', 'SR', 'riyal', 'riyals'],
  },
  AED: {
    major: defineNationalUnit('درهم', 'دراهم', 'إماراتي', 'UAE dirham'),
    minor: FILS,
    fractionDigitCount: 2,
    aliases: ['درهم', 'درهما', 'دراهم', 'د.إ', 'dirham', 'dirhams'],
  },
  QAR: {
    major: defineNationalUnit('ريال', 'ريالات', 'قطري', 'Qatari riyal'),
    minor: defineUnit('درهم|درهمان|دراهم|درهمًا', 'dirham'),
    fractionDigitCount: 2,
    aliases: ['ر.ق', 'QR'],
  },
  OMR: {
    major: defineNationalUnit('ريال', 'ريالات', 'عماني', 'Omani rial'),
    minor: defineUnit('بيسة|بيستان|بيسات|بيسة', 'baisa', 'baisa'),
    fractionDigitCount: 3,
    aliases: ['ر.ع'],
  },
  KWD: {
    major: defineNationalUnit('دينار', 'دنانير', 'كويتي', 'Kuwaiti dinar'),
    minor: FILS,
    fractionDigitCount: 3,
    aliases: ['د.ك', 'KD'],
  },
  BHD: {
    major: defineNationalUnit('دينار', 'دنانير', 'بحريني', 'Bahraini dinar'),
    minor: FILS,
    fractionDigitCount: 3,
    aliases: ['د.ب', 'BD'],
  },
  JOD: {
    major: defineNationalUnit('دينار', 'دنانير', 'أردني', 'Jordanian dinar'),
    minor: FILS,
    fractionDigitCount: 3,
    aliases: ['JD'],
  },
  EGP: {
    major: defineNationalUnit('جنيه', 'جنيهات', 'مصري', 'Egyptian pound'),
    minor: defineUnit('قرش|قرشان|قروش|قرشًا', 'piastre'),
    fractionDigitCount: 2,
    aliases: ['جنيه', 'جنيها', 'جنيهات', 'ج.م'],
  },
  MAD: {
    major: defineNationalUnit('درهم', 'دراهم', 'مغربي', 'Moroccan dirham'),
    minor: defineUnit('سنتيم|سنتيمان|سنتيمات|سنتيمًا', 'centime'),
    fractionDigitCount: 2,
    aliases: ['د.م'],
  },
  USD: {
    major: defineNationalUnit('دولار', 'دولارات', 'أمريكي', 'US dollar'),
    minor: CENT,
    fractionDigitCount: 2,
    aliases: ['$', 'US$', 'دولار', 'دولارا', 'دولارات', 'dollar', 'dollars'],
  },
  EUR: {
    major: defineUnit('يورو|اثنان يورو|يورو|يورو', 'euro'),
    minor: CENT,
    fractionDigitCount: 2,
    aliases: ['€'],
  },
  GBP: {
    major: defineNationalUnit('جنيه', 'جنيهات', 'إسترليني', 'pound sterling', 'pounds sterling'),
    minor: defineUnit('بنس|بنسان|بنسات|بنسًا', 'penny', 'pence'),
    fractionDigitCount: 2,
    aliases: ['£'],
  },
}

/** Accepted in typed input and printed as a code. */
export const OTHER_CURRENCY_CODES = `DZD IQD LBP LYD MRU SDG SOS SYP TND YER DJF KMF AUD BRL CAD CHF
  CNY DKK HKD IDR INR JPY KES KRW MXN MYR NGN NOK NZD PHP PKR PLN RUB SEK SGD TRY ZAR`.split(/\s+/)

export function getCurrencyName(currencyCode: string, language: Language): string {
  return (language === 'ar' && CURRENCIES[currencyCode]?.major.ar.singular) || currencyCode
}

/** Splits a canonical `money` value. `currencyCode` is empty when the value names no currency. */
export function splitMoney(value: string): { amount: number; currencyCode: string } {
  const [amount, currencyCode = ''] = value.split(' ')
  return { amount: amount ? Number(amount) : NaN, currencyCode }
}
