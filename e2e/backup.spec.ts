import { createSampleSource } from '@tadween/dev/documents/sampleSource.ts'
import type { Device } from './support/Device.ts'
import { expect, test } from './support/fixtures.ts'
import { queryPhone, readPhoneAudio, readPhoneRecords } from './support/phoneData.ts'
import { createMeetingRecords, createRecording, createSeedAudio } from './support/records.ts'
import { signIn, waitForBackup } from './support/signIn.ts'
import { getButton, getVisibleText, processRecording } from './support/steps.ts'

async function restoreBackup({ page, t }: Device) {
  await getButton(page, t('backup.restore')).click()
  await expect(getVisibleText(page, t('backup.restored'))).toBeVisible()
}

function getAutomaticSwitch({ page, t }: Device) {
  return page.getByRole('switch', { name: t('backup.automatic') })
}

test('acceptance check 11: a new phone restores every record, and the audio when it is played', async ({
  device,
  openDevice,
  page,
  t,
  stack,
}) => {
  const { branding } = await createSampleSource('team-meeting', 'ar')
  const meeting = await createMeetingRecords('ar', { durationSec: 30 })
  await device.seedRecords({ ...meeting, branding: [branding], audio: await createSeedAudio(30) })
  await device.importAudio(20)
  await processRecording(device)
  await signIn(device, stack)
  await waitForBackup(device)
  await getAutomaticSwitch(device).click()
  await expect(getVisibleText(page, t('backup.pendingTitle'))).toBeVisible()
  await getButton(page, t('backup.backUpNow')).click()
  await waitForBackup(device)
  const expectedRecords = await readPhoneRecords(device)
  const expectedAudio = await readPhoneAudio(device)
  expect(Object.values(expectedRecords).map((rows) => rows.length)).toEqual([2, 2, 2, 2, 4, 4, 1])
  expect(expectedAudio).toHaveLength(2)

  const newDevice = await openDevice({ launchPath: null })
  await signIn(newDevice, stack)
  await restoreBackup(newDevice)
  expect(await readPhoneRecords(newDevice)).toEqual(expectedRecords)
  await expect(getAutomaticSwitch(newDevice)).not.toBeChecked()
  expect(await readPhoneAudio(newDevice)).toEqual([])

  for (const [recordingId] of await queryPhone(newDevice, 'select id from recordings')) {
    await newDevice.launchApp(`/recordings/${recordingId}`)
    await getButton(newDevice.page, t('detail.play')).click()
    await expect(
      newDevice.page.getByRole('slider', { name: t('detail.position') })
    ).toHaveAttribute('aria-valuenow', /^[1-9]/)
  }
  expect(await readPhoneAudio(newDevice)).toEqual(expectedAudio)
})

test('a restore shows its progress, and continues after the app is killed', async ({
  device,
  page,
  t,
  stack,
}) => {
  const recording = [1, 2, 3, 4].map((index) => createRecording({ title: `Meeting ${index}` }))
  const segments = [{ startMs: 0, endMs: 1000, text: 'كلمة '.repeat(70_000) }]
  const transcript = recording.map(({ id, updatedAt }) => ({
    id,
    recordingId: id,
    segments,
    edited: false,
    updatedAt,
  }))
  await device.seedRecords({ recording, transcript })
  await signIn(device, stack)
  await waitForBackup(device)
  const expectedRecords = await readPhoneRecords(device)

  // Every page after the first stays unanswered.
  await page.route(/snapshot\?cursor=[1-9]/, () => {})
  await device.reinstallApp({ keepsKeychain: true })
  await expect(getVisibleText(page, 'Meeting 1')).toBeVisible()
  await device.openLink('tadween://backup')
  await expect(
    page.getByRole('progressbar', { name: t('backup.statuses.pulling') })
  ).toHaveAttribute('aria-valuenow', '75')
  await device.killApp()
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await device.launchApp('/backup')
  await expect.poll(() => queryPhone(device, 'select count(*) from transcripts')).toEqual([[4]])
  expect(await readPhoneRecords(device)).toEqual(expectedRecords)
})

test('a due date and an event reminder keep their time when restored west of UTC', async ({
  device,
  openDevice,
  stack,
}) => {
  const date = `${new Date().getFullYear() + 1}-03-15`
  const meeting = await createMeetingRecords('en')
  const task = meeting.task.slice(0, 1).map((item) => ({ ...item, due: date }))
  const times = { start: `${date}T07:00:00.000Z`, end: `${date}T08:00:00.000Z` }
  const event = meeting.event.slice(-1).map((item) => ({ ...item, ...times, title: 'Site visit' }))
  await device.seedRecords({ ...meeting, task, event })
  await signIn(device, stack)
  await waitForBackup(device)

  const newDevice = await openDevice({ timeZone: 'America/Chicago' })
  await newDevice.setPermission('notifications', 'granted')
  await signIn(newDevice, stack)
  await restoreBackup(newDevice)
  expect(await queryPhone(newDevice, 'select due from tasks')).toEqual([[date]])
  async function listEventReminderTimes() {
    const { scheduledNotifications } = await newDevice.getState()
    return scheduledNotifications
      .filter(({ title }) => title.includes('Site visit'))
      .map(({ fireAtMs }) => new Date(fireAtMs).toISOString())
  }
  await expect.poll(listEventReminderTimes).toEqual([`${date}T06:45:00.000Z`])
})

test('a title that loses to another phone is recovered from the Backup screen', async ({
  device,
  openDevice,
  page,
  t,
  stack,
}) => {
  const recording = createRecording({ title: 'Typed on this phone' })
  await device.seedRecords({ recording: [recording] })
  await signIn(device, stack)
  await waitForBackup(device)
  const otherDevice = await openDevice({ launchPath: null })
  await otherDevice.seedRecords({ recording: [{ ...recording, title: 'Typed later elsewhere' }] })
  await signIn(otherDevice, stack)
  await waitForBackup(otherDevice)

  await restoreBackup(device)
  expect(await queryPhone(device, 'select title from recordings')).toEqual([
    ['Typed later elsewhere'],
  ])
  await page.getByRole('button', { name: recording.title }).click()
  await getButton(page, t('backup.conflicts.reinstate')).click()
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, recording.title)).toBeVisible()
})
