import { formatCalendarDate } from '@tadween/domain/time/format.ts'
import { readDownload } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'
import { createMeetingRecords } from './support/records.ts'
import {
  fillPickerField,
  getButton,
  getVisibleText,
  openTab,
  selectOption,
} from './support/steps.ts'

const DEVICE_OPTIONS = { startTime: '2027-03-16T08:00:00+03:00', launchPath: '/calendar' }
test.use({ deviceOptions: DEVICE_OPTIONS })

async function expectReminderTimes(device, expectedTimes) {
  await expect
    .poll(async () =>
      (await device.getState()).scheduledNotifications.map(({ fireAtMs }) =>
        new Date(fireAtMs).toISOString()
      )
    )
    .toEqual(expectedTimes)
}

for (const [language, title] of [
  ['ar', 'مجلس القسم'],
  ['en', 'Department council'],
]) {
  test(`acceptance check 8: an event shows in Week and Month, and its reminder fires (${language})`, async ({
    openDevice,
  }) => {
    const device = await openDevice({ language })
    const { page, t } = device
    const dayName = formatCalendarDate('2027-03-17', language, 'EEEE d MMMM yyyy')
    await getButton(page, t('calendar.add')).click()
    await page.getByLabel(t('calendar.titleLabel')).fill(title)
    await fillPickerField(device, t('calendar.startDate'), '2027-03-17')
    await fillPickerField(device, t('calendar.startTime'), '10:00 am')
    await getButton(page, t('common.save')).click()

    await openTab(page, t('calendar.views.week'))
    await expect(page.getByRole('group', { name: dayName })).toContainText(title)
    await openTab(page, t('calendar.views.month'))
    await page
      .getByRole('radio', { name: `${dayName}, ${t('calendar.eventCount', { count: 1 })}` })
      .click()
    await expect(getVisibleText(page, title)).toBeVisible()

    await expectReminderTimes(device, ['2027-03-17T06:45:00.000Z'])
    await page.clock.pauseAt('2027-03-17T06:44:50Z')
    await expect(device.getNotificationBanners()).toHaveCount(0)
    await page.clock.fastForward(11_000)
    await page.clock.resume()
    await device.getNotificationBanners().filter({ hasText: title }).click()
    await expect(page.getByRole('heading', { name: title })).toBeVisible()
  })
}

test('an empty hour starts an event, whose errors show inline and whose reminder follows the setting', async ({
  device,
  page,
  t,
}) => {
  await openTab(page, t('calendar.views.day'))
  await page.getByRole('group').click({ position: { x: 50, y: 11.5 * 60 } })
  await fillPickerField(device, t('calendar.endTime'), '10:00 am')
  await getButton(page, t('common.save')).click()
  await expect(page.getByRole('alert')).toHaveText([
    t('calendar.titleRequired'),
    t('calendar.endBeforeStart'),
  ])

  await page.getByLabel(t('calendar.titleLabel')).fill('Audit')
  await fillPickerField(device, t('calendar.endTime'), '13:30')
  await expect(page.getByRole('alert')).toHaveCount(0)
  await getButton(page, t('common.save')).click()
  await expect(getButton(page, 'Audit, 11:00 AM – 1:30 PM')).toBeVisible()

  await openTab(page, t('common.tabs.Settings'))
  await selectOption(page, t('settings.reminderLeadMin'), '1 hour before')
  await expectReminderTimes(device, ['2027-03-16T07:00:00.000Z'])
})

test('an agreed follow-up is copied to the device calendar once, and deleted with undo', async ({
  device,
  page,
  t,
}) => {
  const records = await createMeetingRecords('en', { createdAt: '2027-03-15T07:00:00.000Z' })
  const { title } = records.event.find((event) => event.kind === 'follow_up')
  await device.seedRecords(records, '/calendar')
  await expect(page.getByRole('radio', { name: '15 March 2027, 1 event' })).toBeVisible()
  await page.getByRole('radio', { name: '29 March 2027, 1 event' }).click()
  await getVisibleText(page, title).click()

  await device.setPermission('calendar', 'blocked')
  await getButton(page, t('calendar.addToDevice')).click()
  await expect(page.getByRole('dialog')).toContainText(t('calendar.permissionTitle'))
  await getButton(page, t('common.cancel')).click()
  await device.setPermission('calendar', 'granted')
  const readEventId = async (key) =>
    /UID:(.+)/.exec((await readDownload(page, () => getButton(page, t(key)).click())).bytes)[1]
  expect(await readEventId('calendar.addToDevice')).toBe(
    await readEventId('calendar.updateOnDevice')
  )

  await getButton(page, t('calendar.delete')).click()
  await expect(getVisibleText(page, t('calendar.emptyDay'))).toBeVisible()
  await getButton(page, t('common.undo')).click()
  await getVisibleText(page, title).click()
  await expect(getButton(page, t('calendar.updateOnDevice'))).toBeVisible()
})
