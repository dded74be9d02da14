import { ARABIC_TENS } from '../minutes/amountInWords.ts'
import type { ListMarker } from './model.ts'

// prettier-ignore
const ORDINAL_STEMS = ['', 'حادي', 'ثاني', 'ثالث', 'رابع', 'خامس', 'سادس', 'سابع', 'ثامن', 'تاسع', 'عاشر']
// prettier-ignore
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']

/** «الأول», «الحادي عشر», «الثاني والعشرون». From 100 onward it returns digits. */
export function formatArabicOrdinal(number: number): string {
  if (number === 1) return 'الأول'
  if (number <= 10) return `ال${ORDINAL_STEMS[number]}`
  if (number >= 100) return String(number)
  const unit = `ال${ORDINAL_STEMS[number % 10]}`
  if (number < 20) return `${unit} عشر`
  const tens = `ال${ARABIC_TENS[Math.floor(number / 10)]}`
  return number % 10 === 0 ? tens : `${unit} و${tens}`
}

/** «أولًا», «حادي عشر». */
function formatArabicEnumerator(number: number): string {
  const indefinite = formatArabicOrdinal(number).replace(/(^| و)ال/g, '$1')
  return number <= 10 ? `${indefinite}\u064Bا` : indefinite
}

export function formatListMarker({ format, number }: ListMarker): string {
  switch (format) {
    case 'bullet':
      return '•'
    case 'decimal':
      return `${number}.`
    case 'serial':
      return String(number)
    case 'roman':
      return `${'X'.repeat(Math.floor(number / 10))}${ROMAN_UNITS[number % 10]}.`
    case 'arabicOrdinal':
      return `${formatArabicEnumerator(number)}:`
  }
}
