import { createId } from '@tadween/domain/ids.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTimeZone } from '#src/app/deviceState.ts'
import { RecordGate } from '#src/components/RecordGate.tsx'
import { EventEditor } from '#src/features/calendar/EventEditor.tsx'
import type { ScreenProps } from '#src/navigation/routes.ts'

/** One hour long, from `requestedStart` or else from the next whole hour. */
function createEmptyEvent(timeZone: string, requestedStart = ''): CalendarEvent {
  const now = new Date()
  const start = new Date(Date.parse(requestedStart) || startOfHour(addHours(now, 1)))
  return {
    id: createId(),
    recordingId: null,
    kind: 'manual',
    sourceRange: null,
    title: '',
    location: null,
    start: start.toISOString(),
    end: addHours(start, 1).toISOString(),
    timeZone,
    isAllDay: false,
    reminderMin: null,
    isEdited: true,
    updatedAt: now.toISOString(),
  }
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const { eventId, start } = route.params ?? {}
  const [newEvent] = useState(() => createEmptyEvent(timeZone, start))
  if (!eventId) return <EventEditor event={newEvent} title={t('calendar.newTitle')} />
  return (
    <RecordGate
      kind="event"
      id={eventId}
      title={t('calendar.edit')}
      missingTitle={t('calendar.missingTitle')}
      keepsDeletedRecord
    >
      {(event) => <EventEditor event={event} title={t('calendar.edit')} />}
    </RecordGate>
  )
}
