import { createSampleSource } from '@tadween/dev/documents/sampleSource.ts'
import { createItems, createSource } from '@tadween/domain/test/documentSources.ts'
import { readDocx } from '@tadween/domain/test/readDocx.ts'
import {
  getDocumentPreview,
  openExportScreen,
  readPdf,
  shareDocument,
} from './support/documents.ts'
import { readMailDraft } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'
import { createSampleRecords } from './support/minutes.ts'
import { createMeetingRecords, createRecording } from './support/records.ts'
import { getButton, getVisibleText } from './support/steps.ts'

test('acceptance check 10: Email draft opens the composer with the PDF attached, offline', async ({
  device,
  page,
  t,
}) => {
  const { id } = createRecording()
  const records = await createMeetingRecords('ar', {
    id,
    title: 'مراجعة الميزانية',
    isTitleEdited: true,
  })
  await device.seedRecords(records, `/recordings/${id}`)
  await device.setState({ isAirplaneMode: true })

  const draft = await readMailDraft(page, () => getButton(page, t('detail.emailDraft')).click())

  expect(draft.subject).toMatch(/^محضر مراجعة الميزانية/)
  expect(draft.body).toContain('عمر خالد')
  expect(draft.attachments).toMatchObject([
    { mediaType: 'application/pdf', fileName: expect.stringMatching(/^محضر.*\.pdf$/) },
  ])
  const pdf = await readPdf(draft.attachments[0]!.bytes)
  expect(pdf.sizeMm).toEqual([210, 297])
  expect(pdf.text).toContain('محضر')
  expect(pdf.text).toContain('خالد')
})

test('a long PDF has the letterhead, table header and page number on each page', async ({
  device,
}) => {
  const pastedText = 'R&D <5% <b>bold</b>'
  const actions = createItems(
    ...Array.from({ length: 200 }, (_, index) => ({
      text: `Step ${index + 1}: \0${pastedText}\f`,
      priority: 'low' as const,
    }))
  )
  const source = createSource('team-meeting', 'en', { actions })
  await openExportScreen(device, source)

  const { text, pageTexts } = await readPdf((await shareDocument(device)).bytes)

  expect(text.match(/Step \d+: R&D <5% <b>bold<\/b>/g)).toEqual(
    actions.map((_, index) => `Step ${index + 1}: ${pastedText}`)
  )
  expect(pageTexts.length).toBeGreaterThan(5)
  pageTexts.forEach((pageText, index) => {
    expect(pageText).toContain(source.branding.letterheadLines[0])
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`)
    expect(pageText.includes('Priority')).toBe(pageText.includes(pastedText))
  })
})

test('the options change the preview and the attached Word file', async ({ device, page, t }) => {
  const source = createSampleSource('thesis-defence', 'en')
  const { minutes, branding } = source
  branding.signatureRows = [{ name: 'Branding Signatory', role: 'Dean' }]
  const hiddenText = minutes.discussions[0]!.text
  await openExportScreen(device, source)
  await expect(getDocumentPreview(page)).toContainText('Branding Signatory')
  await expect(getDocumentPreview(page)).not.toContainText(hiddenText)

  await page.getByRole('radio', { name: t('export.formats.docx') }).click()
  await getButton(page, t('export.options')).click()
  for (const name of [t('export.letterhead'), t('export.draftMark'), t('export.hiddenSections')]) {
    await page.getByRole('switch', { name }).click()
  }
  await page.getByRole('button', { name: t('export.signatorySources.branding') }).click()
  await page.getByRole('radio', { name: t('export.signatorySources.attendees') }).click()
  await getButton(page, t('common.close')).click()
  await expect(getDocumentPreview(page)).toContainText(hiddenText)

  const draft = await readMailDraft(page, () => getButton(page, t('export.emailDraft')).click())
  const { body, header, footer, images } = readDocx(draft.attachments[0]!.bytes)
  expect([header?.text, images]).toEqual(['', []])
  expect(`${draft.subject} ${footer?.text}`).not.toContain('Draft')
  expect(body?.text).toContain(hiddenText)
  expect(body?.text.split('Signatures')[1]).toContain(minutes.attendees[0]!.name)
  expect(body?.text).not.toContain('Branding Signatory')
})

test('warnings do not block an export, and a failed export says why', async ({
  device,
  page,
  t,
}) => {
  const actions = createItems({ text: 'حجز القاعة', priority: 'low' as const, needsReview: true })
  await openExportScreen(device, createSource('team-meeting', 'ar', { actions }))

  await getButton(page, t('export.warningCount', { count: 2 })).click()
  await expect(page.getByRole('dialog')).toContainText('حجز القاعة')
  await expect(page.getByRole('dialog')).toContainText(t('export.needsReview'))
  await getButton(page, t('common.close')).click()

  await page.getByRole('radio', { name: t('export.formats.docx') }).click()
  await device.setState({ storageLevel: 'full' })
  await getButton(page, t('common.share')).click()
  await expect(getVisibleText(page, t('errors.storage_full'))).toBeVisible()

  await device.setState({ storageLevel: 'available' })
  expect(readDocx((await shareDocument(device)).bytes).body?.text).toContain('حجز القاعة')
})

test('a recording without minutes leads back to the recording', async ({ device, page, t }) => {
  const recording = createRecording()
  await device.seedRecords({ recording: [recording] }, `/recordings/${recording.id}/export`)

  await expect(getVisibleText(page, t('export.noMinutesTitle'))).toBeVisible()
  await getButton(page, t('export.openRecording')).click()
  await expect(getButton(page, t('processing.process'))).toBeVisible()
})

test('Email draft asks before it attaches unchecked items', async ({ device, page, t }) => {
  const { records, minutes } = createSampleRecords('team-meeting', 'en')
  minutes.attendees[0].needsReview = true
  await device.seedRecords(records, `/recordings/${minutes.recordingId}?tab=minutes`)

  await getButton(page, t('detail.emailDraft')).click()
  await expect(page.getByRole('dialog')).toContainText(t('export.needsReview'))
  const draft = await readMailDraft(page, () => getButton(page, t('export.continueAnyway')).click())

  expect(draft.attachments).toMatchObject([{ mediaType: 'application/pdf' }])
})

test('Branding opened from an export suggests the roles of its template', async ({
  device,
  page,
  t,
}) => {
  const { records, minutes } = createSampleRecords('department-council', 'en')
  await device.seedRecords(records, `/recordings/${minutes.recordingId}/export`)

  await getButton(page, t('export.addLetterhead')).click()

  await expect(
    getVisibleText(page, t('branding.addRoles', { template: 'Department council' }))
  ).toBeVisible()
})
