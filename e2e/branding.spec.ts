import { SAMPLE_LOGO_PATH } from '@tadween/dev/documents/sampleSource.ts'
import { DEFAULT_BRANDING } from '@tadween/domain/records/branding.ts'
import { createSource } from '@tadween/domain/test/documentSources.ts'
import { findElements, readDocx, readTableText } from '@tadween/domain/test/readDocx.ts'
import type { Device } from './support/Device.ts'
import { getDocumentPreview, openExportScreen, shareDocument } from './support/documents.ts'
import { pickFile, type DownloadedFile } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'
import { getButton, getVisibleText } from './support/steps.ts'

test.use({ deviceOptions: { language: 'ar', launchPath: '/branding' } })

function chooseLogo({ page, t }: Device, file: string | DownloadedFile) {
  const button = getButton(page, t('branding.chooseLogo')).or(
    getButton(page, t('branding.changeLogo'))
  )
  return pickFile(page, () => button.click(), file)
}

function getSignatoryField({ page, t }: Device, key: 'name' | 'role', number: number) {
  return page.getByRole('textbox', { name: t(`branding.numbered.${key}`, { number }) })
}

test('acceptance check 9: a Word file has the logo, the letterhead and two signature rows', async ({
  device,
  page,
  t,
}) => {
  const signatories = [
    ['هند السالم', 'الرئيسة'],
    ['عمر خالد', 'أمين السر'],
  ] as const
  await openExportScreen(device, {
    ...createSource('team-meeting', 'ar'),
    branding: DEFAULT_BRANDING,
  })

  await getButton(page, t('export.addLetterhead')).click()
  await chooseLogo(device, SAMPLE_LOGO_PATH)
  await expect(getButton(page, t('branding.changeLogo'))).toBeVisible()
  await page.getByRole('textbox', { name: t('branding.organisationName') }).fill('جامعة الأفق')
  await page.getByRole('textbox', { name: t('branding.line', { number: 2 }) }).fill('إدارة R&D')
  for (const [index, [name, role]] of signatories.toReversed().entries()) {
    await getButton(page, t('branding.addSignatory')).click()
    await getSignatoryField(device, 'name', index + 1).fill(name)
    await getSignatoryField(device, 'role', index + 1).fill(role)
  }
  await getButton(page, t('branding.numbered.moveUp', { number: 2 })).click()
  await getButton(page, t('common.back')).click()
  await expect(getDocumentPreview(page).locator('main tr').last()).toContainText('أمين السر')
  await page.getByRole('radio', { name: t('export.formats.docx') }).click()
  const { fileName, bytes } = await shareDocument(device)

  const { body, header, images } = readDocx(bytes)
  expect(fileName).toMatch(/^محضر.*\.docx$/)
  expect(images.map((image) => Buffer.from(image).toString('latin1', 1, 4))).toEqual(['PNG'])
  expect(findElements(header, 'w:drawing')).toHaveLength(1)
  expect(findElements(header, 'w:p').flatMap(({ text }) => text || [])).toEqual([
    'جامعة الأفق',
    'إدارة R&D',
  ])
  expect(readTableText(findElements(body, 'w:tbl').at(-1))).toEqual([
    ['الاسم', 'الصفة', 'التوقيع'],
    ...signatories.map((signatory) => [...signatory, '']),
  ])
})

test('a large photo is scaled down, and stays when the next file is not an image', async ({
  device,
  page,
  t,
}) => {
  const photoUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 1000 }).toDataURL(
      'image/jpeg'
    )
  )
  const logo = getDocumentPreview(page).locator('img')
  await chooseLogo(device, {
    fileName: 'photo.png',
    bytes: Buffer.from(photoUrl.split(',')[1]!, 'base64'),
  })
  await expect(logo).toHaveAttribute('src', /^data:image\/jpeg/)
  await expect(logo).toHaveJSProperty('naturalWidth', 600)

  await chooseLogo(device, { fileName: 'logo.png', bytes: Buffer.from('%PDF-1.7') })
  await expect(getVisibleText(page, t('branding.notAnImage'))).toBeVisible()
  await device.relaunchApp('/branding')
  await expect(logo).toHaveJSProperty('naturalHeight', 150)

  await getButton(page, t('branding.removeLogo')).click()
  await expect(logo).toHaveCount(0)
  await getButton(page, t('common.undo')).click()
  await expect(logo).toHaveCount(1)
})

test('edits reach the preview and survive a restart without a Save button', async ({
  device,
  page,
  t,
}) => {
  const preview = getDocumentPreview(page)
  await page.getByRole('button', { name: 'مُعِدّ المحضر' }).click()
  await getSignatoryField(device, 'name', 1).fill('هند السالم')
  await getButton(page, t('branding.numbered.remove', { number: 1 })).click()
  await getButton(page, t('common.undo')).click()
  await page.getByRole('switch', { name: t('branding.basmala') }).click()
  await page.getByRole('button', { name: t('branding.digitStyle') }).click()
  await page.getByRole('radio', { name: t('branding.digitStyles.arabic_indic') }).click()
  await page.getByRole('textbox', { name: t('branding.organisationName') }).fill('المدرسة 25')
  await expect(preview).toContainText('المدرسة ٢٥')

  await device.relaunchApp('/branding')
  await expect(preview).toContainText('بسم الله الرحمن الرحيم')
  await expect(page.getByRole('textbox', { name: t('branding.organisationName') })).toHaveValue(
    'المدرسة 25'
  )
  await expect(getSignatoryField(device, 'name', 1)).toHaveValue('هند السالم')
  await expect(getSignatoryField(device, 'role', 1)).toHaveValue('مُعِدّ المحضر')
})
