import { zodResolver } from '@hookform/resolvers/zod'
import {
  applyEventForm,
  eventFormSchema,
  toEventForm,
  type EventForm,
} from '@tadween/domain/calendar/eventForm.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { useFormExit } from '#src/components/useFormExit.ts'
import { saveRecord } from '#src/db/records.ts'
import { EventFields } from './EventFields.tsx'

export function EventEditor({ event, title }: { event: CalendarEvent; title: string }) {
  const { t } = useTranslation()
  const { database, reminders } = useApp()
  const { control, getValues, handleSubmit, formState } = useForm<EventForm>({
    resolver: zodResolver(eventFormSchema),
    defaultValues: toEventForm(event),
  })
  const exitForm = useFormExit(formState.isDirty)

  async function saveEvent(form: EventForm) {
    await database.write((scope) => saveRecord(scope, 'event', applyEventForm(event, form)))
    exitForm()
    await reminders.requestPermission()
  }

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveEvent)} />}
    >
      <ScrollContent>
        <EventFields control={control} getValues={getValues} />
      </ScrollContent>
    </Screen>
  )
}
