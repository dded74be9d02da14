const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so a normalised key bounds the cache.
  const key = timeZone.toLowerCase()
  const formatter =
    formattersByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    })
  formattersByTimeZone.set(key, formatter)
  return formatter
}

/**
 * The UTC offset of `timeZone` at `instantMs`, to the minute. @internationalized/date is unsafe for
 * this: it reads the zone of launch from `Date`, which is wrong after travel, and other zones from
 * `formatToParts`, which Hermes only approximates on iOS. The weekday stands in for the date
 * because it is the same in every calendar.
 */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(instantMs)
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) => text.includes(name))
  // The 24-hour setting of an iPhone can override the locale's hour cycle.
  const [, hourText, minuteText, dayPeriod] = /(\d+):(\d+)\s*([AP]M)?/.exec(text) ?? []
  if (weekdayIndex < 0 || !hourText) {
    throw new Error(`Cannot parse the time "${text}" formatted for timeZone ${timeZone}.`)
  }
  const hour = (Number(hourText) % (dayPeriod ? 12 : 24)) + (dayPeriod === 'PM' ? 12 : 0)
  const instant = new Date(instantMs)
  const dayOffset = ((weekdayIndex - instant.getUTCDay() + 8) % 7) - 1
  const hourOffset = dayOffset * 24 + hour - instant.getUTCHours()
  return (hourOffset * 60 + Number(minuteText) - instant.getUTCMinutes()) * 60_000
}
