import { createSampleMinutes } from '@tadween/domain/templates/samples/createSample.ts'
import { expect, test } from './support/fixtures.ts'
import { getDialog, getRow, selectTemplate } from './support/minutes.ts'
import { getVisibleText, openTab, processRecording } from './support/steps.ts'

test('templates are found by category and search, and previewed in both languages', async ({
  device,
  page,
  t,
}) => {
  await device.openLink('tadween://templates')
  await expect(getRow(device, 'Team meeting')).toContainText(t('templates.current'))
  await openTab(page, t('templates.categories.government'))
  await expect(getRow(device, 'Municipal council')).toBeVisible()
  const searchBox = page.getByRole('searchbox', { name: t('templates.search') })
  await searchBox.fill('zzz')
  await expect(getVisibleText(page, t('templates.noResultsTitle'))).toBeVisible()
  await searchBox.fill('مناقشه الرساله')
  await getRow(device, 'Thesis defence').click()

  for (const language of ['ar', 'en']) {
    await openTab(page, t(`common.languages.${language}`))
    const [attendee] = createSampleMinutes('thesis-defence', language).attendees
    await expect(page.frameLocator('iframe').locator('body')).toContainText(attendee.name)
  }
  await openTab(page, t('templates.sections'))
  await expect(getDialog(device)).toContainText(t('minutes.hidden'))
})

test('a recording starts with the default template, and is processed with its own choice', async ({
  device,
  page,
  t,
}) => {
  await device.openLink('tadween://templates')
  await selectTemplate(device, 'Project status')
  await device.importAudio(30)
  await getRow(device, 'Project status').click()
  await selectTemplate(device, 'Board of directors')
  await processRecording(device)
  await openTab(page, t('detail.tabs.minutes'))
  await expect(getVisibleText(page, 'Minutes: Board of directors')).toBeVisible()
})
