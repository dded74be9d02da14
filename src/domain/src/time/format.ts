import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date'
import { millisecondsInHour } from 'date-fns/constants'
import { format } from 'date-fns/format'
import { arSA } from 'date-fns/locale/ar-SA'
import { enGB } from 'date-fns/locale/en-GB'
import { parseISO } from 'date-fns/parseISO'
import type { Language } from '../language.ts'

export const DATE_LOCALES = { ar: arSA, en: enGB }

// prettier-ignore
const HIJRI_MONTH_NAMES: Record<Language, string[]> = {
  ar: ['محرم', 'صفر', 'ربيع الأول', 'ربيع الآخر', 'جمادى الأولى', 'جمادى الآخرة',
    'رجب', 'شعبان', 'رمضان', 'شوال', 'ذو القعدة', 'ذو الحجة'],
  en: ['Muharram', 'Safar', 'Rabi I', 'Rabi II', 'Jumada I', 'Jumada II',
    'Rajab', 'Shaban', 'Ramadan', 'Shawwal', 'Dhu al-Qadah', 'Dhu al-Hijjah'],
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(
  calendarDate: string,
  language: Language,
  pattern = 'd MMMM yyyy'
): string {
  return format(parseISO(`${calendarDate}T12:00`), pattern, { locale: DATE_LOCALES[language] })
}

export function formatClockTime(clockTime: string, language: Language): string {
  return format(parseISO(`2000-01-01T${clockTime}`), 'h:mm a', { locale: DATE_LOCALES[language] })
}

/** Converts to the Umm al-Qura calendar. `month` starts at 1. */
export function toHijriDate(calendarDate: string): { year: number; month: number; day: number } {
  const { year, month, day } = toCalendar(parseDate(calendarDate), new IslamicUmalquraCalendar())
  return { year, month, day }
}

export function getHijriMonthName(month: number, language: Language): string {
  return HIJRI_MONTH_NAMES[language][month - 1] ?? ''
}

/** Has no era suffix, which the caller's sentence supplies. */
export function formatHijriDate(calendarDate: string, language: Language): string {
  const { year, month, day } = toHijriDate(calendarDate)
  return `${day} ${getHijriMonthName(month, language)} ${year}`
}

/** `mm:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const clock = new Date(Math.max(0, durationMs)).toISOString().slice(14, 19)
  const hourCount = Math.floor(durationMs / millisecondsInHour)
  return hourCount > 0 ? `${hourCount}:${clock}` : clock
}
