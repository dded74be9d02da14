import { DAY_MINUTES } from '@tadween/domain/calendar/calendarDays.ts'
import type { TFunction } from 'i18next'

const LEAD_TIMES_MIN = [0, 5, 10, 15, 30, 60, 120, DAY_MINUTES, 2 * DAY_MINUTES]

export function formatLeadTime(leadMin: number, t: TFunction): string {
  if (leadMin === 0) return t('reminders.atTime')
  if (leadMin % DAY_MINUTES === 0)
    return t('reminders.daysBefore', { count: leadMin / DAY_MINUTES })
  return leadMin % 60 === 0
    ? t('reminders.hoursBefore', { count: leadMin / 60 })
    : t('reminders.minutesBefore', { count: leadMin })
}

export function listLeadTimeOptions(t: TFunction) {
  return LEAD_TIMES_MIN.map((value) => ({ value, label: formatLeadTime(value, t) }))
}
