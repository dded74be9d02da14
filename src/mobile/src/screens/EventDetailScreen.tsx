import { useNavigation } from '@react-navigation/native'
import { formatHijriDate } from '@tadween/domain/time/format.ts'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { useTimeZone } from '#src/app/deviceState.ts'
import { AppText } from '#src/components/AppText.tsx'
import { IconButton } from '#src/components/Button.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { RecordGate } from '#src/components/RecordGate.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { saveRecord, updateDeviceFields, type LocalRecord } from '#src/db/records.ts'
import {
  formatEventDates,
  formatEventTimes,
  formatFullDate,
} from '#src/features/calendar/calendarText.ts'
import { DeviceCalendarButton } from '#src/features/calendar/DeviceCalendarButton.tsx'
import { deleteEvent } from '#src/features/calendar/generatedEvents.ts'
import { RecordingLinkRow } from '#src/features/recordings/RecordingLinkRow.tsx'
import { formatLeadTime } from '#src/features/reminders/leadTime.ts'
import { ReminderPermissionBanner } from '#src/features/reminders/ReminderPermissionBanner.tsx'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

function EventDetail({ event }: { event: LocalRecord<'event'> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { database, feedback } = useApp()
  const language = useLanguage()
  const timeZone = useTimeZone()
  const reminderLeadMin = useSetting('reminderLeadMin')
  const hasReminder = event.kind !== 'meeting'
  const isInOtherZone = !event.isAllDay && event.timeZone !== timeZone

  async function deleteEventWithUndo() {
    await database.write((scope) => deleteEvent(scope, event))
    navigation.goBack()
    feedback.showUndoToast(t('calendar.deleted'), () =>
      database.write(async (scope) => {
        await saveRecord(scope, 'event', event)
        await updateDeviceFields(scope, 'event', event.id, { deviceEventId: event.deviceEventId })
      })
    )
  }

  return (
    <Screen
      title={t(`calendar.kinds.${event.kind}`)}
      actions={
        <>
          <IconButton
            icon="pencil"
            iconSize={20}
            label={t('calendar.edit')}
            onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
          />
          <IconButton
            variant="muted"
            icon="trash-2"
            label={t('calendar.delete')}
            onPress={deleteEventWithUndo}
          />
        </>
      }
      footer={<DeviceCalendarButton event={event} />}
    >
      <ScrollContent>
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        <RowGroup>
          <ListRow
            icon="calendar"
            title={formatEventDates(event, timeZone, (date) => formatFullDate(date, language))}
            subtitle={formatEventDates(event, timeZone, (date) => formatHijriDate(date, language))}
          />
          <ListRow
            icon="clock"
            title={formatEventTimes(event, timeZone, language, t)}
            subtitle={
              isInOtherZone
                ? `${formatEventTimes(event, event.timeZone, language, t)} (${event.timeZone})`
                : undefined
            }
          />
          {event.location ? <ListRow icon="map-pin" title={event.location} /> : null}
          {hasReminder && (
            <ListRow icon="bell" title={formatLeadTime(event.reminderMin ?? reminderLeadMin, t)} />
          )}
        </RowGroup>
        {event.recordingId && (
          <RecordingLinkRow recordingId={event.recordingId} sourceRange={event.sourceRange} />
        )}
        {hasReminder && <ReminderPermissionBanner />}
      </ScrollContent>
    </Screen>
  )
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation()
  return (
    <RecordGate
      kind="event"
      id={route.params.eventId}
      title={t('calendar.kinds.manual')}
      missingTitle={t('calendar.missingTitle')}
    >
      {(event) => <EventDetail event={event} />}
    </RecordGate>
  )
}
