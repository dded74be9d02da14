import { normalizeText } from '../text/normalize.ts'
import { CURRENCIES, OTHER_CURRENCY_CODES } from './currencies.ts'
import { rejectInput, type ParseResult } from './parseResult.ts'

/** Doubles hold 15 significant decimal digits exactly. */
const MAX_DIGIT_COUNT = 15

// prettier-ignore
const SCALE_EXPONENTS = new Map([
  ['الف', 3], ['الفا', 3], ['الاف', 3], ['thousand', 3], ['k', 3],
  ['مليون', 6], ['مليونا', 6], ['ملايين', 6], ['million', 6], ['m', 6],
  ['مليار', 9], ['مليارا', 9], ['مليارات', 9], ['billion', 9], ['bn', 9],
])

const NUMBER_FORMATS = [
  /^(\d*)(?:[.٫](\d+))?$/,
  /^([1-9]\d{0,2}(?:[,٬' ]\d{3})+)(?:[.٫](\d+))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?$/,
  /^(\d+),(\d{1,2})$/,
]
const PERCENT_UNIT = /^(%|٪|percent|per cent|(في |ب)ال(مايه|ميه))?$/

function toCurrencyKey(name: string): string {
  return normalizeText(name).replace(/[. ]/g, '')
}

function findCurrencyCode(name: string): string | undefined {
  const key = toCurrencyKey(name)
  const [code] =
    Object.entries(CURRENCIES).find(([isoCode, { major, aliases }]) =>
      [major.ar.singular, major.ar.plural, major.ar.accusative, major.en.singular, major.en.plural]
        .concat(aliases, isoCode)
        .some((alias) => toCurrencyKey(alias) === key)
    ) ?? []
  return code ?? OTHER_CURRENCY_CODES.find((otherCode) => otherCode === key.toUpperCase())
}

/** `text` is in `normalizeText` form. */
export function parseNumber(text: string, type: 'number' | 'percent' | 'money'): ParseResult {
  const match = /^([-+]?) ?(\D*?) ?([-+]?)((?:^[.٫]|\d)(?:[\d.,٫٬' ]*\d)?) ?(\D*)$/.exec(
    text.replace(/[−–]/g, '-').replace(/،/g, ',')
  )
  if (!match) return rejectInput('invalid_number')
  const [, outerSign, prefix = '', innerSign, numeral = '', suffix = ''] = match
  const [firstWord = '', ...laterWords] = suffix.split(' ')
  const exponent = SCALE_EXPONENTS.get(firstWord) ?? 0
  const unit = `${prefix} ${exponent ? laterWords.join(' ') : suffix}`.trim()

  const currencyCode = type === 'money' && unit ? findCurrencyCode(unit) : ''
  if (currencyCode === undefined) return rejectInput('unknown_currency')
  if (type === 'number' && unit) return rejectInput('invalid_number')
  if (type === 'percent' && !PERCENT_UNIT.test(unit)) return rejectInput('invalid_number')

  const parts = NUMBER_FORMATS.map((format) => format.exec(numeral)).find(Boolean)
  if (!parts) return rejectInput('invalid_number')
  // "1.250" is 1250 where the dot groups digits, and 1.25 in a currency with three decimals.
  if (exponent === 0 && /^[1-9]\d{0,2}\.\d{3}$/.test(numeral)) {
    const isAmbiguous =
      type === 'money'
        ? CURRENCIES[currencyCode]?.fractionDigitCount !== 3
        : type === 'number' && numeral.endsWith('0')
    if (isAmbiguous) return rejectInput('ambiguous_number')
  }

  const fraction = (parts[2] ?? '').padEnd(exponent, '0')
  const integerDigits = `${(parts[1] ?? '').replace(/\D/g, '')}${fraction.slice(0, exponent)}`
  const integer = integerDigits.replace(/^0+/, '') || '0'
  const decimals = fraction.slice(exponent).replace(/0+$/, '')
  if (integer.length + decimals.length > MAX_DIGIT_COUNT) return rejectInput('number_too_long')

  const magnitude = decimals ? `${integer}.${decimals}` : integer
  const sign = (outerSign || innerSign) === '-' && magnitude !== '0' ? '-' : ''
  return { value: `${sign}${magnitude} ${currencyCode}`.trim() }
}
