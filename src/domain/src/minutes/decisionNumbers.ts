import { calendarDateSchema } from '../primitives.ts'
import type { Branding } from '../records/branding.ts'
import { normalizeDigits } from '../text/normalize.ts'
import { toHijriDate } from '../time/format.ts'
import type { Minutes } from './schema.ts'
import { hasText } from './sectionValues.ts'

type YearCalendar = Branding['decisionYearCalendar']

function getMeetingYear({ identity }: Minutes, yearCalendar: YearCalendar): string | undefined {
  const date = calendarDateSchema.safeParse(identity.gregorianDate?.value).data
  if (yearCalendar === 'gregorian') return date?.slice(0, 4)
  const typedYear = /\d{4}/.exec(normalizeDigits(identity.hijriDate?.value ?? ''))?.[0]
  return typedYear ?? (date && String(toHijriDate(date).year))
}

/**
 * Maps each decision's id to `index/sessionNumber/year`, without the missing parts. Approved minutes
 * keep their frozen numbers. A blank decision does not print, so it takes no number.
 */
export function getDecisionNumbers(
  minutes: Minutes,
  yearCalendar: YearCalendar
): Map<string, string> {
  const sessionNumber = normalizeDigits(minutes.identity.sessionNumber?.value.trim() ?? '')
  const year = getMeetingYear(minutes, yearCalendar)
  return new Map(
    minutes.decisions.filter(hasText).map(({ id, frozenNumber }, index) => {
      const isFrozen = minutes.approvalStatus === 'approved' && frozenNumber
      return [
        id,
        isFrozen ? frozenNumber : [index + 1, sessionNumber, year].filter(Boolean).join('/'),
      ]
    })
  )
}
