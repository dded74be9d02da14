import { PipelineError } from '@tadween/backend/pipeline/PipelineError.ts'
import { computeSha256 } from '@tadween/backend/test/ApiClient.ts'
import { generateAudio } from '@tadween/backend/test/audio.ts'
import { fakeTranscriber } from '@tadween/backend/test/fakeTranscriber.ts'
import { SAMPLE_LINES, SAMPLE_PHRASES } from '@tadween/backend/test/sampleMeeting.ts'
import { pickFile } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'
import {
  getButton,
  getVisibleText,
  openTab,
  processRecording,
  selectOption,
  waitForMinutes,
} from './support/steps.ts'

async function expectMeter({ page, t }, expectedText) {
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, expectedText)).toBeVisible()
}

function importFile({ page, t }, fileName, bytes) {
  return pickFile(page, () => getButton(page, t('home.import')).click(), { fileName, bytes })
}

test('acceptance check 3: a 3-minute English recording is processed for 3 of 30 minutes', async ({
  device,
  page,
  t,
}) => {
  await device.importAudio(180)
  await expect(getVisibleText(page, 'Uses 3 minutes · 30 minutes left')).toBeVisible()
  await processRecording(device)

  await expect(getVisibleText(page, SAMPLE_LINES.opening.en)).toBeVisible()
  for (const tab of ['summary', 'minutes']) {
    await openTab(page, t(`detail.tabs.${tab}`))
    await expect(getVisibleText(page, SAMPLE_PHRASES.budgetDecision.en).first()).toHaveCSS(
      'direction',
      'ltr'
    )
  }
  await expectMeter(device, '3/30')
  await expect(page.getByRole('button', { name: SAMPLE_PHRASES.title.en })).toContainText('Ready')
})

test('acceptance check 4: preferred Arabic output gives right-to-left Arabic minutes', async ({
  device,
  page,
  t,
}) => {
  await openTab(page, t('common.tabs.Settings'))
  await selectOption(page, t('settings.preferredOutput'), t('common.languages.ar'))
  await selectOption(page, t('settings.outputMode'), t('settings.outputModes.preferred'))
  await openTab(page, t('common.tabs.Home'))

  await device.importAudio(30)
  await processRecording(device)
  await expect(getVisibleText(page, SAMPLE_LINES.opening.en)).toBeVisible()
  await openTab(page, t('detail.tabs.minutes'))
  const decision = getVisibleText(page, SAMPLE_PHRASES.budgetDecision.ar).first()
  await expect(decision).toHaveCSS('direction', 'rtl')
  await expect(decision.locator('..')).toHaveCSS('direction', 'rtl')
})

test('acceptance check 5: with 28 of 30 minutes used, 5 more are blocked with an upgrade prompt', async ({
  device,
  page,
  t,
}) => {
  await device.importAudio(28 * 60)
  await processRecording(device)
  await expectMeter(device, '28/30')

  const uploadUrls = []
  page.on('request', (request) => request.method() === 'PUT' && uploadUrls.push(request.url()))
  await device.importAudio(5 * 60)
  await getButton(page, t('processing.process')).click()
  await expect(page.getByRole('dialog')).toContainText(t('processing.upgradeTitle'))
  await getButton(page, t('processing.notNow')).click()
  await expectMeter(device, '28/30')
  await expect(getVisibleText(page, t('home.statuses.recorded'))).toBeVisible()
  expect(uploadUrls).toEqual([])
})

for (const language of ['ar', 'en']) {
  test(`acceptance check 6: a job queued offline completes once online (${language})`, async ({
    openDevice,
  }) => {
    const device = await openDevice({ language })
    const { page, t } = device
    await device.setState({ isAirplaneMode: true })
    await device.importAudio(30)
    await getButton(page, t('processing.process')).click()
    await expect(getVisibleText(page, t('home.statuses.waiting'))).toBeVisible()

    await device.relaunchApp()
    await expect(getVisibleText(page, t('home.statuses.waiting'))).toBeVisible()
    await device.setState({ isAirplaneMode: false })
    await expect(getVisibleText(page, t('home.statuses.ready'))).toBeVisible()
    await expect(getVisibleText(page, '1/30')).toBeVisible()
  })
}

test('a 402 leaves the recording recorded and blocks no other job', async ({ device, page, t }) => {
  await device.setState({ isAirplaneMode: true })
  for (const durationSec of [960, 959]) {
    await device.importAudio(durationSec)
    await getButton(page, t('processing.process')).click()
    await expect(getVisibleText(page, t('processing.waitingDetail'))).toBeVisible()
    await getButton(page, t('common.back')).click()
  }
  await device.setState({ isAirplaneMode: false })
  await expect(getVisibleText(page, t('home.statuses.ready'))).toBeVisible()
  await getVisibleText(page, t('home.statuses.recorded')).click()
  await expect(getButton(page, t('processing.viewPlans'))).toBeVisible()
  await expectMeter(device, '16/30')
})

test('bad audio gets a reason, costs nothing and is kept', async ({ device, page, t }) => {
  await importFile(device, 'empty.m4a', Buffer.alloc(0))
  await expect(getVisibleText(page, t('errors.audio_empty'))).toBeVisible()

  await importFile(device, 'notes.mp3', Buffer.from('This is not audio.'))
  await getButton(page, t('processing.process')).click()
  await expect(getVisibleText(page, t('errors.audio_unreadable'))).toBeVisible()
  await expectMeter(device, '0/30')

  await device.importAudio(10, { isSilent: true })
  await getButton(page, t('processing.process')).click()
  await expect(getVisibleText(page, t('errors.no_speech'))).toBeVisible()
  await expectMeter(device, '0/30')

  await device.importAudio(4 * 3600 + 600, { isSilent: true })
  await expect(getVisibleText(page, t('errors.audio_too_long'))).toBeVisible()
  await expectMeter(device, '0/30')
  await expect(getVisibleText(page, t('home.statuses.failed'))).toHaveCount(3)
})

test('an upload killed part-way resumes from the offset that the server holds', async ({
  device,
  page,
  t,
}) => {
  const audio = await generateAudio(600, { extension: 'wav' })
  const chunks = []
  let isConnectionDropped = false
  let hasRelaunched = false
  await page.route('**/media/*', async (route) => {
    const bytes = route.request().postDataBuffer()
    if (bytes && !hasRelaunched && Buffer.concat(chunks).length > 0.4 * audio.length) {
      isConnectionDropped = true
      return route.abort()
    }
    if (bytes) chunks.push(bytes)
    await route.continue()
  })
  await importFile(device, 'meeting.wav', audio)
  await getButton(page, t('processing.process')).click()
  await expect.poll(() => isConnectionDropped).toBe(true)
  await device.killApp()
  hasRelaunched = true
  await device.launchApp()

  await expect(getVisibleText(page, t('home.statuses.ready'))).toBeVisible({ timeout: 90_000 })
  expect(computeSha256(Buffer.concat(chunks))).toBe(computeSha256(audio))
})

test('a lost reply and a kill before the acknowledgement charge once and store one result', async ({
  device,
  page,
  t,
}) => {
  await page.route(
    '**/jobs',
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 }
  )
  await page.route('**/acknowledge', (route) => route.abort())
  await device.importAudio(90)
  const result = page.waitForResponse(
    async (response) =>
      response.url().includes('/jobs/') && (await response.json()).state === 'done',
    { timeout: 90_000 }
  )
  await getButton(page, t('processing.process')).click()
  await result
  await device.killApp()
  await page.unroute('**/acknowledge')
  await Promise.all([page.waitForResponse('**/acknowledge'), device.launchApp()])

  await expect(getVisibleText(page, '2/30')).toBeVisible()
  await getVisibleText(page, t('home.statuses.ready')).click()
  await openTab(page, t('detail.tabs.tasks'))
  await expect(getVisibleText(page, SAMPLE_PHRASES.budgetAction.en)).toHaveCount(1)
})

test.describe('with a recogniser that fails after its first chunk', () => {
  let rejectChunk = null
  const transcriber = {
    ...fakeTranscriber,
    transcribeChunk(request) {
      if (rejectChunk || request.chunk.windows[0][0].startMs === 0)
        return fakeTranscriber.transcribeChunk(request)
      return new Promise((_resolve, reject) => (rejectChunk = reject))
    },
  }
  test.use({ stackOptions: { transcriber } })

  test('the first lines show early, the failure shows its reason, and Retry completes', async ({
    device,
    page,
    t,
  }) => {
    await device.importAudio(60)
    await getButton(page, t('processing.process')).click()
    await expect(getVisibleText(page, SAMPLE_LINES.opening.en)).toBeVisible()
    await expect(getVisibleText(page, 'Step 1 of 12')).toBeVisible()

    await expect.poll(() => rejectChunk).not.toBeNull()
    rejectChunk(new PipelineError('model_unavailable', 'SPEECH_MODEL could not be loaded'))
    await expect(getVisibleText(page, t('errors.model_unavailable'))).toBeVisible()
    await getButton(page, t('common.retry')).click()
    await waitForMinutes(device)
    await expect(getVisibleText(page, SAMPLE_LINES.opening.en)).toHaveCount(1)
    await expectMeter(device, '1/30')
  })
})
