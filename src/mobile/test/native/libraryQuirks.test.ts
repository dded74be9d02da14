import { createElement } from 'react'
import { expect, test, vi } from 'vitest'
import { NoWritableCalendarError } from '#src/platform/services/scheduling.ts'
import { StorageFullError } from '#src/platform/services/storage.ts'
import { PRINT_REQUEST, writeAttachment } from '../contracts/documents.ts'
import { CALENDAR_EVENT, REMINDER } from '../contracts/scheduling.ts'
import { deviceCalendar } from './doubles/calendarEvents.ts'
import { fileExchange } from './doubles/fileExchange.ts'
import { moduleState } from './doubles/localModules.ts'
import { notificationCenter } from './doubles/notifee.ts'
import { printer } from './doubles/rendering.ts'
import { stores } from './doubles/stores.ts'
import { createNativeHarness } from './harness.ts'

test('a locked keychain rejects instead of reporting the key as absent', async () => {
  const { keychain } = createNativeHarness('ios').services
  stores.isKeychainLocked = true
  await expect(keychain.getItem('deviceId')).rejects.toThrow('not allowed')
})

test('SQLite and the picker report full storage as StorageFullError', async () => {
  const { services, setStorageFull, selectFile } = createNativeHarness('ios')
  setStorageFull(true)
  selectFile({ fileName: 'memo.m4a', bytes: Uint8Array.of(1) })
  await expect(services.sqlite.executeQuery('VACUUM', [])).rejects.toThrow(StorageFullError)
  await expect(services.picker.pickFile('audio')).rejects.toThrow(StorageFullError)
})

test('Android uses an exact alarm once the user allows it', async () => {
  const { notifications } = createNativeHarness('android').services
  expect(await notifications.exactAlarms.checkIsAllowed()).toBe(false)
  notificationCenter.areExactAlarmsAllowed = true
  await notifications.schedule({ ...REMINDER, fireAtMs: Date.now() + 60_000 })
  expect(notificationCenter.scheduled.get(REMINDER.id).trigger.alarmManager).toEqual({ type: 3 })
})

test.each([
  ['ios', 'مراجعة <b> R&D'],
  ['android', 'مراجعة &lt;b> R&amp;D'],
])('a notification title stays text on %s', async (os, expectedTitle) => {
  await createNativeHarness(os).services.notifications.show(REMINDER)
  expect(notificationCenter.shown.get(REMINDER.id).title).toBe(expectedTitle)
})

test('a tap before the navigator subscribes is the initial URL, once', async () => {
  const { services, setForeground, tapNotification } = createNativeHarness('android')
  await services.notifications.show(REMINDER)
  setForeground(false)
  tapNotification(REMINDER.id)
  expect(await services.notifications.getInitialUrl()).toBe(REMINDER.url)
  expect(await services.notifications.getInitialUrl()).toBeNull()
})

test.each([
  ['android', '2027-03-15T00:00:00.000Z', '2027-03-16T00:00:00.000Z'],
  ['ios', '2027-03-15T05:00:00.000Z', '2027-03-16T04:59:59.000Z'],
])(
  'an all-day event from Riyadh keeps its date on %s in Chicago',
  async (os, startDate, endDate) => {
    const { calendar, permissions } = createNativeHarness(os).services
    await permissions.request('calendar')
    const id = await calendar.saveEvent({
      ...CALENDAR_EVENT,
      isAllDay: true,
      start: '2027-03-14T21:00:00Z',
      end: '2027-03-15T21:00:00Z',
    })
    expect(deviceCalendar.events.get(id)).toMatchObject({ allDay: true, startDate, endDate })
  }
)

test('a phone with only read-only calendars throws NoWritableCalendarError', async () => {
  const { calendar } = createNativeHarness('android').services
  deviceCalendar.calendars.pop()
  await expect(calendar.saveEvent(CALENDAR_EVENT)).rejects.toThrow(NoWritableCalendarError)
})

test('the email draft falls back to the share sheet without a mail app', async () => {
  const { services } = createNativeHarness('ios')
  const attachment = await writeAttachment(services)
  fileExchange.hasMailApp = false
  await services.share.composeEmail({ subject: 'Minutes', body: 'Attached', attachment })
  expect(fileExchange.sharedItems).toMatchObject([
    { target: 'sheet', subject: 'Minutes', fileName: attachment.fileName },
  ])
})

test('margins go in the options on iOS and in the page style on Android', async () => {
  await createNativeHarness('ios').services.documents.printPdf(PRINT_REQUEST)
  expect(printer.requests).toMatchObject([{ html: PRINT_REQUEST.html, paddingTop: 110 }])
  await createNativeHarness('android').services.documents.printPdf(PRINT_REQUEST)
  expect(printer.requests[0].html).toContain('@page{margin:110pt 57pt 40pt 0pt}')
})

test('a page that never loads times out and does not block the next one', async () => {
  const { documents } = createNativeHarness('ios').services
  printer.doesPageLoad = false
  const assertion = expect(documents.printPdf(PRINT_REQUEST)).rejects.toThrow('timed out')
  await vi.advanceTimersByTimeAsync(61_000)
  await assertion
  printer.doesPageLoad = true
  expect(await documents.printPdf(PRINT_REQUEST)).toBeInstanceOf(Uint8Array)
})

test('the document preview runs no script and follows no link', async () => {
  const { services, render } = createNativeHarness('ios')
  const tree = await render(createElement(services.documents.Preview, { html: '<p>محضر</p>' }))
  const { props } = tree.toJSON()
  expect(props).toMatchObject({ javaScriptEnabled: false, originWhitelist: ['*'] })
  expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true)
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false)
})

test('a transaction is finished only by finishPurchase', async () => {
  const { billing } = createNativeHarness('ios').services
  const { receipt } = await billing.purchase('pro', crypto.randomUUID())
  await billing.listActiveReceipts()
  expect(moduleState.finishedTransactionIds).toEqual([])
  await billing.finishPurchase(receipt)
  expect(moduleState.finishedTransactionIds).toEqual([moduleState.activeTransactionIds[0]])
})
