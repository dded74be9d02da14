import AxeBuilder from '@axe-core/playwright'
import { createId } from '@tadween/domain/ids.ts'
import { expect, test } from './support/fixtures.ts'
import { createMeetingRecords } from './support/records.ts'

test.describe('on a wide window', () => {
  test.use({ deviceOptions: { width: 1360, height: 880, launchPath: null } })

  test('samples load once, play, and are removed by a reinstall', async ({ page, t }) => {
    const phone = page.frameLocator('iframe[name=phone]')
    const sampleTitles = phone.getByText(/\((sample|مثال|synthetic speech|صوت اصطناعي)\)/)
    await page.goto('/')
    await expect(phone.getByText(t('home.emptyMessage'))).toBeVisible()

    await page.getByRole('button', { name: 'Load sample meetings' }).click()
    await expect(sampleTitles).toHaveCount(6)
    await phone.getByText('Library renovation status (sample)').click()
    await phone.getByRole('button', { name: t('detail.play'), exact: true }).click()
    await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuenow', /[1-9]/)

    await page.getByRole('button', { name: 'Load sample meetings' }).click()
    await expect(phone.getByRole('button', { name: t('home.import') })).toBeVisible()
    await expect(sampleTitles).toHaveCount(6)

    page.once('dialog', (dialog) => dialog.accept())
    await page.getByRole('button', { name: 'Reinstall the app' }).click()
    await expect(phone.getByText(t('home.emptyMessage'))).toBeVisible()
  })

  test('the panel drives the phone and shows its mail', async ({ page, stack, t }) => {
    const phone = page.frameLocator('iframe[name=phone]')
    await page.goto('/')
    await expect(page.getByText('The fake AI is in use')).toBeVisible()
    await expect(phone.getByText(t('home.emptyMessage'))).toBeVisible()

    await page.getByRole('switch', { name: 'Microphone' }).click()
    await page.getByRole('button', { name: 'Tap widget' }).click()
    await expect(phone.getByText(t('recorder.startFailures.permission.title'))).toBeVisible()

    await page.getByRole('switch', { name: 'Microphone' }).click()
    await page.getByRole('button', { name: 'Tap widget' }).click()
    await expect(
      phone.getByRole('status').getByText(t('recorder.statuses.recording'), { exact: true })
    ).toBeVisible()
    await page.getByRole('button', { name: 'Incoming call' }).click()
    await expect(phone.getByText(t('recorder.pauseReasons.interruption'))).toBeVisible()

    await page.request.post('/api/auth/code', {
      headers: { 'X-Device-Id': createId() },
      data: { email: 'secretary@example.com' },
    })
    const signInCode = await stack.readSignInCode('secretary@example.com')
    await expect(page.getByText(signInCode, { exact: true })).toBeVisible()
    expect((await new AxeBuilder({ page }).include('.panel').analyze()).violations).toEqual([])
  })
})

test('a second tab waits for the first, then opens the same data', async ({ device, page }) => {
  await device.seedRecords(await createMeetingRecords('en', { title: 'Budget review' }))
  const secondPage = await device.context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByText('Tadween is open in another tab')).toBeVisible()

  await page.close()
  await expect(secondPage.getByText('Budget review')).toBeVisible()
})

test('the server re-runs a seeded recording at no charge', async ({ device, page, stack }) => {
  const records = await createMeetingRecords('en')
  await device.seedRecords(records)
  const [request] = await Promise.all([
    page.waitForRequest('**/api/entitlement'),
    device.launchApp(),
  ])
  const client = stack.server.createClient(request.headers()['x-device-id'])

  const [{ recordingId, segments }] = records.transcript
  const jobId = await client.createJob({ recordingId, transcript: { segments } })
  expect(await client.waitForJob(jobId)).toMatchObject({
    state: 'done',
    result: { minutesCharged: 0 },
  })
})

test('a killed app is not told that it left the foreground', async ({ device, page }) => {
  await page.evaluate(() => {
    const { subscribeToForeground } = window.simulator.platformServices.device
    subscribeToForeground((isForeground) => localStorage.setItem('isForeground', `${isForeground}`))
  })
  await device.setState({ isScreenLocked: true })
  await device.setState({ isScreenLocked: false })
  await device.relaunchApp()
  expect(await page.evaluate(() => localStorage.getItem('isForeground'))).toBe('true')
})

test('the development endpoints refuse a request from another site', async ({ stack }) => {
  const headers = { 'Sec-Fetch-Site': 'cross-site' }
  const response = await fetch(`${stack.previewUrl}/dev/status`, { headers })
  expect(response.status).toBe(403)
})
