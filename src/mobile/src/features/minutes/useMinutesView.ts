import { applyComputedValues } from '@tadween/domain/minutes/computedValues.ts'
import { getMinutesTemplate } from '@tadween/domain/minutes/minutesTemplate.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Branding } from '@tadween/domain/records/branding.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import { useMemo } from 'react'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { getBranding } from '#src/features/branding/repository.ts'
import { findCurrentMinutes } from './repository.ts'

export interface MinutesView {
  template: Template
  /** With computed values, and with the edits that could not be saved yet. */
  minutes: Minutes
  yearCalendar: Branding['decisionYearCalendar']
}

/** `view` is null until `query` has loaded, and when the recording has no minutes. */
export function useMinutesView(recordingId: string) {
  const { data: yearCalendar = 'gregorian' } = useDatabaseQuery(
    ['decisionYearCalendar'],
    async (scope) => (await getBranding(scope)).decisionYearCalendar
  )
  const query = useDatabaseQuery(['currentMinutes', recordingId], (scope) =>
    findCurrentMinutes(scope, recordingId)
  )
  const storedMinutes = query.data
  const view = useMemo((): MinutesView | null => {
    if (!storedMinutes) return null
    const minutes = storedMinutes
    const template = getMinutesTemplate(minutes)
    return { template, minutes: applyComputedValues(template, minutes), yearCalendar }
  }, [storedMinutes, yearCalendar])
  return { query, view }
}
