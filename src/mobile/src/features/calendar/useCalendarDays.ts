import { useTimeZone } from '#src/app/deviceState.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { listCalendarDays } from './repository.ts'

export function useCalendarDays(dates: string[]) {
  const timeZone = useTimeZone()
  return useDatabaseQuery(
    ['calendarDays', dates, timeZone],
    (scope) => listCalendarDays(scope, dates, timeZone),
    { keepsPreviousData: true }
  )
}
