import { expect, test } from './support/fixtures.ts'
import { createRecording } from './support/records.ts'
import {
  getButton,
  getVisibleText,
  processRecording,
  readDurationSec,
  readElapsedSec,
  waitForElapsedSec,
} from './support/steps.ts'

/** Pausing first makes the timer's value exact on a slow machine too. */
async function stopAndExpectTimerDuration(device) {
  const { page, t } = device
  await getButton(page, t('recorder.pause')).click()
  await expect(getButton(page, t('recorder.resume'))).toBeVisible()
  const elapsedSec = await readElapsedSec(page)
  await getButton(page, t('recorder.stop')).click()
  const durationSec = await readDurationSec(device)
  expect(Math.abs(durationSec - elapsedSec)).toBeLessThanOrEqual(2)
  return durationSec
}

test('acceptance check 1: recording continues while the device is locked', async ({
  device,
  page,
  t,
}) => {
  await expect(getVisibleText(page, 'No recordings yet')).toBeVisible()
  await getButton(page, t('home.record')).click()
  await waitForElapsedSec(page, 30)
  await device.setState({ isScreenLocked: true })
  await page.waitForTimeout(20_000)
  await device.setState({ isScreenLocked: false })

  const durationSec = await stopAndExpectTimerDuration(device)
  expect(durationSec).toBeGreaterThanOrEqual(48)
  expect(durationSec).toBeLessThan(60)
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, t('home.statuses.recorded'))).toHaveCount(1)
})

test('acceptance check 2: the widget opens the Recorder already recording', async ({
  device,
  page,
  t,
}) => {
  await device.killApp()
  await device.tapWidget()
  await waitForElapsedSec(page, 3)

  await getButton(page, t('common.back')).click()
  await expect(page.getByRole('searchbox')).toBeVisible()
  await device.tapWidget()
  await expect(getButton(page, t('recorder.stop'))).toBeVisible()
  expect(await readElapsedSec(page)).toBeGreaterThanOrEqual(3)
})

test('a link opens the Recorder without starting the microphone', async ({ device, page, t }) => {
  await device.launchApp('/record')
  await expect(getVisibleText(page, t('recorder.statuses.idle'))).toBeVisible()
  await getButton(page, t('recorder.start')).click()
  await waitForElapsedSec(page, 1)
})

test('a denied microphone is explained, with a link to the system settings', async ({
  device,
  page,
  t,
}) => {
  await device.setPermission('microphone', 'blocked')
  await getButton(page, t('home.record')).click()
  await expect(getVisibleText(page, t('recorder.startFailures.permission.title'))).toBeVisible()
  await getButton(page, t('common.openSystemSettings')).click()
  await expect.poll(async () => (await device.getState()).isSystemSettingsOpen).toBe(true)
})

test('a recording under 2 seconds is discarded with a notice', async ({ page, t }) => {
  // Stop is pressed from inside the page, so that a slow test process cannot miss the 2 seconds.
  await page.evaluate((label) => {
    new MutationObserver(() => {
      document.querySelector(`[aria-label="${label}"]:not([aria-disabled])`)?.click()
    }).observe(document.body, { subtree: true, childList: true, attributes: true })
  }, t('recorder.stop'))
  await getButton(page, t('home.record')).click()
  await expect(getVisibleText(page, t('recorder.tooShort'))).toBeVisible()
  await expect(getVisibleText(page, t('home.emptyTitle'))).toBeVisible()
})

test('a call and a lost microphone pause one recording, which keeps every part', async ({
  device,
  page,
  t,
}) => {
  await getButton(page, t('home.record')).click()
  await waitForElapsedSec(page, 2)
  await device.setState({ isInCall: true })
  await expect(getVisibleText(page, t('recorder.pauseReasons.interruption'))).toBeVisible()
  await device.setState({ isInCall: false })
  await waitForElapsedSec(page, (await readElapsedSec(page)) + 2)

  await device.setState({ isScreenLocked: true })
  await device.failCapture()
  await expect(device.getNotificationBanners()).toContainText(t('recorder.tapToResume'))
  await device.setState({ isScreenLocked: false })
  await getButton(page, t('recorder.resume')).click()
  await waitForElapsedSec(page, (await readElapsedSec(page)) + 2)

  expect(await stopAndExpectTimerDuration(device)).toBeGreaterThanOrEqual(5)
})

test('the end of a call does not resume a recording that the user paused', async ({
  device,
  page,
  t,
}) => {
  await getButton(page, t('home.record')).click()
  await waitForElapsedSec(page, 3)
  await device.sendRecorderCommand('pause')
  await expect(getVisibleText(page, t('recorder.pauseReasons.user'))).toBeVisible()
  await device.setState({ isInCall: true })
  await device.setState({ isInCall: false })
  await expect(getVisibleText(page, t('recorder.pauseReasons.user'))).toBeVisible()
  await device.sendRecorderCommand('stop')
  expect(await readDurationSec(device)).toBeGreaterThanOrEqual(2)
})

test('a recording is recovered after the app is killed, and keeps its typed title', async ({
  device,
  page,
  t,
}) => {
  await getButton(page, t('home.record')).click()
  await page.getByLabel(t('recorder.titleLabel')).fill('لجنة الجودة')
  await page.getByRole('radio', { name: t('common.languages.ar') }).click()
  await waitForElapsedSec(page, (await readElapsedSec(page)) + 7)
  await device.relaunchApp()

  await expect(getVisibleText(page, t('recorder.notices.recovered.title'))).toBeVisible()
  await getButton(page, t('common.ok')).click()
  await getVisibleText(page, 'لجنة الجودة').click()
  expect(await readDurationSec(device)).toBeGreaterThanOrEqual(4)
  await processRecording(device)
  await expect(page.getByRole('heading', { name: 'لجنة الجودة' })).toBeVisible()
  await expect(getVisibleText(page, /^صباح الخير/)).toBeVisible()
})

test('low storage stops the recording with its audio saved', async ({ device, page, t }) => {
  await getButton(page, t('home.record')).click()
  await waitForElapsedSec(page, 6)
  await device.setState({ storageLevel: 'low' })
  await expect(getVisibleText(page, t('recorder.notices.storageLow.title'))).toBeVisible()
  await getButton(page, t('common.ok')).click()
  expect(await readDurationSec(device)).toBeGreaterThanOrEqual(3)

  await getButton(page, t('common.back')).click()
  await getButton(page, t('home.record')).click()
  await expect(getVisibleText(page, t('recorder.startFailures.storage.title'))).toBeVisible()
})

test('an error in a screen does not stop the recording', async ({ device, page, t }) => {
  // An unknown time zone makes Home throw while it formats the row's date.
  await device.seedRecords({ recording: [createRecording({ timeZone: 'Invalid/Zone' })] })
  await expect(getVisibleText(page, t('common.errorTitle'))).toBeVisible()
  await device.tapWidget()
  await waitForElapsedSec(page, 1)
  await getButton(page, t('common.back')).click()
  await getButton(page, t('common.retry')).click()
  await expect(getVisibleText(page, t('common.errorTitle'))).toBeVisible()

  await waitForElapsedSec(page, (await readElapsedSec(page)) + 3)
  await page.getByRole('timer').click()
  expect(await stopAndExpectTimerDuration(device)).toBeGreaterThanOrEqual(3)
})
