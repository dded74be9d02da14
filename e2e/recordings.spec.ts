import { SAMPLE_LINES, SAMPLE_PHRASES } from '@tadween/backend/test/sampleMeeting.ts'
import { readDownload } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'
import { createMeetingRecords, createSeedAudio } from './support/records.ts'
import {
  getButton,
  getVisibleText,
  openTab,
  selectMenuItem,
  waitForMinutes,
} from './support/steps.ts'

const DURATION_SEC = 300
let audio

test.beforeEach(async ({ device }) => {
  audio = await createSeedAudio(DURATION_SEC)
  const [english, arabic] = await Promise.all(
    ['en', 'ar'].map((language) => createMeetingRecords(language, { durationSec: DURATION_SEC }))
  )
  await device.seedRecords(
    [{ ...english, audio }, arabic],
    `/recordings/${english.recording[0].id}`
  )
})

async function expectPlaybackFrom({ page, t }, startSec) {
  const slider = page.getByRole('slider', { name: t('detail.position') })
  await expect(async () => {
    const positionSec = Number(await slider.getAttribute('aria-valuenow')) / 1000
    expect(positionSec).toBeGreaterThan(startSec)
    expect(positionSec).toBeLessThan(startSec + 20)
  }).toPass({ timeout: 20_000 })
}

test('a decision, a transcript line and the slider each play from their moment', async ({
  device,
  page,
  t,
}) => {
  await getVisibleText(page, SAMPLE_PHRASES.websiteDecision.en).last().click()
  await expectPlaybackFrom(device, 210)
  await openTab(page, t('detail.tabs.transcript'))
  await getVisibleText(page, SAMPLE_LINES.budgetTopic.en).click()
  await expectPlaybackFrom(device, 30)
  await page.getByRole('slider').click()
  await expectPlaybackFrom(device, 148)
  await getButton(page, t('detail.speed', { rate: 1 })).click()
  await expect(getVisibleText(page, '1.25×')).toBeVisible()
})

test('an edited line and a renamed speaker survive a free re-run and a relaunch', async ({
  device,
  page,
  t,
}) => {
  const editedText = `${SAMPLE_LINES.opening.en} <b>R&D</b> joins later.`
  await openTab(page, t('detail.tabs.transcript'))
  await getButton(page, t('detail.editLineAt', { time: '00:00' })).click()
  await page.getByRole('textbox', { name: t('detail.lineText') }).fill(editedText)
  await page.getByRole('textbox', { name: t('detail.speaker') }).fill('The chair')
  await getButton(page, t('common.save')).click()
  await expect(page.getByRole('button', { name: SAMPLE_LINES.budgetTopic.en })).toContainText(
    'The chair'
  )

  const balance = await page.getByText(/^\d+\/30$/).textContent()
  await Promise.all([
    page.waitForResponse('**/acknowledge'),
    getButton(page, t('processing.rerun')).click(),
  ])
  await waitForMinutes(device)
  await expect(getVisibleText(page, t('detail.editedNotice'))).toBeHidden()

  await device.relaunchApp()
  await expect(getVisibleText(page, balance)).toBeVisible()
  await page.getByRole('searchbox').fill('JOINS')
  await expect(getVisibleText(page, SAMPLE_PHRASES.title.ar)).toBeHidden()
  await getVisibleText(page, SAMPLE_PHRASES.title.en).click()
  await expect(getVisibleText(page, editedText)).toBeVisible()
  await expect(getVisibleText(page, SAMPLE_LINES.budgetTopic.en)).toBeHidden()
})

test('a renamed recording shares its audio, transcript and summary under the new title', async ({
  device,
  page,
  t,
}) => {
  await selectMenuItem(device, t('detail.editDetails'))
  await page.getByLabel(t('recorder.titleLabel')).fill('Budget: 3/2027')
  await getButton(page, t('common.save')).click()
  await expect(page.getByRole('heading', { name: 'Budget: 3/2027' })).toBeVisible()

  const shareItem = (key) => readDownload(page, () => selectMenuItem(device, t(key)))
  const audioFile = await shareItem('detail.shareAudio')
  expect(audioFile.fileName).toBe('Budget 3-2027.flac')
  expect(audioFile.bytes.toString('base64')).toBe(audio.base64)
  expect(String((await shareItem('detail.shareTranscript')).bytes)).toContain(
    `[00:30] Huda Salem: ${SAMPLE_LINES.budgetTopic.en}`
  )
  expect(String((await shareItem('detail.shareSummary')).bytes)).toContain(
    `• ${SAMPLE_PHRASES.budgetDecision.en}`
  )
})

test('removing the only copy of the audio says so and keeps the minutes', async ({
  device,
  page,
  t,
}) => {
  await selectMenuItem(device, t('detail.removeAudio'))
  await expect(page.getByRole('dialog')).toContainText('only copy')
  await getButton(page, t('detail.removeAudioConfirm')).click()
  await getVisibleText(page, SAMPLE_PHRASES.budgetDecision.en).last().click()
  await expect(getVisibleText(page, t('errors.audio_missing'))).toBeVisible()
})

test('full storage shows a message and keeps what was typed', async ({ device, page, t }) => {
  await selectMenuItem(device, t('detail.editDetails'))
  await page.getByLabel(t('recorder.titleLabel')).fill('Quality committee')
  await device.setState({ storageLevel: 'full' })
  await getButton(page, t('common.save')).click()
  await expect(getVisibleText(page, t('errors.storage_full'))).toBeVisible()
  await device.setState({ storageLevel: 'available' })
  await getButton(page, t('common.save')).click()
  await expect(page.getByRole('heading', { name: 'Quality committee' })).toBeVisible()
})
