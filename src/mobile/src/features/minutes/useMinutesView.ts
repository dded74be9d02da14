import type { Language } from '@tadween/domain/language.ts'
import { applyComputedValues } from '@tadween/domain/minutes/computedValues.ts'
import { getMinutesTemplate } from '@tadween/domain/minutes/minutesTemplate.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Branding } from '@tadween/domain/records/branding.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { getBranding } from '#src/features/branding/repository.ts'
import { findCurrentMinutes, findOtherVersion } from './repository.ts'

export interface MinutesView {
  template: Template
  /** With computed values, and with the edits that could not be saved yet. */
  minutes: Minutes
  otherVersion: Minutes | null
  /** The recording's title, when the user typed it. */
  meetingTitle?: string
  yearCalendar: Branding['decisionYearCalendar']
}

/**
 * The current minutes, or the version in `language` when that is given. `view` is null until
 * `query` has loaded, and when the recording has no minutes.
 */
export function useMinutesView(recording: Recording, language?: Language) {
  const recordingId = recording.id
  const meetingTitle = recording.isTitleEdited ? recording.title : undefined
  const { data: yearCalendar = 'gregorian' } = useDatabaseQuery(
    ['decisionYearCalendar'],
    async (scope) => (await getBranding(scope)).decisionYearCalendar
  )
  const query = useDatabaseQuery(['minutesVersions', recordingId], async (scope) => {
    const current = await findCurrentMinutes(scope, recordingId)
    return { current, other: current && (await findOtherVersion(scope, current)) }
  })
  const { current = null, other = null } = query.data ?? {}
  const [stored, otherVersion] =
    other && other.language === language ? [other, current] : [current, other]
  const unsavedEdits = useStore(useApp().minutesAutosave.store, (state) => state.failure?.edits)
  const view = useMemo((): MinutesView | null => {
    if (!stored) return null
    const minutes = (unsavedEdits ?? [])
      .filter(({ minutesId }) => minutesId === stored.id)
      .reduce((result, { edit }) => edit(result), stored)
    const template = getMinutesTemplate(minutes)
    return {
      template,
      minutes: applyComputedValues(template, minutes),
      otherVersion,
      meetingTitle,
      yearCalendar,
    }
  }, [stored, otherVersion, meetingTitle, unsavedEdits, yearCalendar])
  return { query, view }
}
