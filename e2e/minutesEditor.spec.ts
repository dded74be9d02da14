import { AxeBuilder } from '@axe-core/playwright'
import { SAMPLE_LINES, SAMPLE_PHRASES } from '@tadween/backend/test/sampleMeeting.ts'
import { expect, test } from './support/fixtures.ts'
import {
  createSampleRecords,
  fillInputs,
  FULL_PAGE_HEIGHT,
  getDialog,
  getEditorPath,
  getRow,
  openMeetingEditor,
  openNewItem,
  pressDialogButton,
  rerunMinutes,
  runJob,
  selectTemplate,
  submitSheet,
} from './support/minutes.ts'
import { createMeetingRecords, createSeedAudio } from './support/records.ts'
import { getButton, getVisibleText, openTab } from './support/steps.ts'

test.use({ deviceOptions: { launchPath: null, height: FULL_PAGE_HEIGHT } })

const { budgetAction, websiteAction } = SAMPLE_PHRASES

test('edits to every section kind outlast template and language changes, a re-run and a restart', async ({
  device,
  page,
  t,
}) => {
  const path = await openMeetingEditor(device, 'team-meeting')
  await getRow(device, 'Minutes: Team meeting').click()
  await submitSheet(device, { Body: 'Typed body', Venue: 'Typed venue' })
  await getRow(device, /^Venue$/).click()
  await submitSheet(device, { Venue: 'Typed field' })
  for (const [heading, label, text] of [
    ['Summary', 'Text', 'Typed paragraph'],
    ['Attendance', 'Name', 'Typed attendee'],
    ['Agenda', 'Item', 'Typed topic'],
    ['Team updates', 'Name', 'Typed row'],
    ['Discussion', 'Text', 'Typed discussion'],
    ['Decisions', 'Text', 'Typed decision'],
    ['Deferred topics', 'Text', 'Typed list item'],
  ]) {
    await openNewItem(device, heading)
    await submitSheet(device, { [label]: text })
  }
  await getRow(device, budgetAction.en).click()
  await submitSheet(device, { Action: 'Typed action' })
  await getRow(device, websiteAction.en).click()
  await pressDialogButton(device, t('common.delete'))
  await expect(getRow(device, /Typed/)).toHaveCount(10)
  const expectedTexts = await getRow(device, /Typed/).allTextContents()

  await getButton(page, 'Team meeting').click()
  await selectTemplate(device, 'Board of directors')
  await runJob(device, () => pressDialogButton(device, t('templates.fill')))
  await expect(getRow(device, 'Typed decision')).toContainText('Resolution 3')
  await getButton(page, 'Board of directors').click()
  await selectTemplate(device, 'Team meeting')

  await getButton(page, 'English').click()
  await runJob(device, () => page.getByRole('radio', { name: 'Arabic' }).click())
  await expect(getRow(device, 'ترجمة: Typed action')).toHaveCSS('direction', 'rtl')
  await getButton(page, 'Arabic').click()
  await page.getByRole('radio', { name: 'English' }).click()
  await expect(getButton(page, 'English')).toBeVisible()

  await rerunMinutes(device)
  await device.relaunchApp(path)
  await expect(getRow(device, /Typed/)).toHaveText(expectedTexts)
  await expect(getRow(device, new RegExp(`${budgetAction.en}|${websiteAction.en}`))).toHaveCount(0)
})

test('items are reordered, and a deletion is undone in place', async ({ device, page, t }) => {
  await openMeetingEditor(device, 'team-meeting')
  const actions = getRow(device, new RegExp(`${budgetAction.en}|${websiteAction.en}`))
  await getRow(device, websiteAction.en).click()
  await pressDialogButton(device, t('minutes.moveUp'))
  await expect(getDialog(device)).toContainText('(1 of 2)')
  await pressDialogButton(device, t('common.delete'))
  await expect(actions).toHaveCount(1)
  await getButton(page, t('common.undo')).click()
  await expect(actions).toContainText([websiteAction.en, budgetAction.en])
})

test('text is stored while its sheet is still open, and reaches the task', async ({
  device,
  page,
}) => {
  const path = await openMeetingEditor(device, 'team-meeting')
  await getRow(device, budgetAction.en).click()
  await pressDialogButton(device, 'Huda Salem')
  await fillInputs(device, { Action: '' })
  await page.keyboard.type('Draft the plan')
  await expect(page.locator('#root').getByText('Draft the plan')).toBeAttached()
  await device.relaunchApp(path)
  await expect(getRow(device, 'Draft the plan')).toContainText('Huda Salem')
  await device.openLink('tadween://tasks')
  await expect(page.getByRole('checkbox', { name: 'Draft the plan' })).toBeVisible()
})

test('a failed save is shown, and succeeds later although the editor was left', async ({
  device,
  page,
  t,
}) => {
  const path = await openMeetingEditor(device, 'team-meeting')
  await getRow(device, budgetAction.en).click()
  await device.setState({ storageLevel: 'full' })
  await submitSheet(device, { Action: 'Draft the plan' })
  await expect(getRow(device, 'Draft the plan')).toBeVisible()
  await getButton(page, t('common.back')).click()
  await getRow(device, SAMPLE_PHRASES.title.en).click()
  await openTab(page, t('detail.tabs.minutes'))
  await expect(getVisibleText(page, t('minutes.saveFailed'))).toBeVisible()
  await device.setState({ storageLevel: 'available' })
  await expect(getVisibleText(page, t('minutes.saveFailed'))).toBeHidden({ timeout: 90_000 })
  await device.relaunchApp(path)
  await expect(getRow(device, 'Draft the plan')).toBeVisible()
})

test('a typed amount is parsed or refused, and its words are calculated', async ({
  device,
  page,
  t,
}) => {
  await openMeetingEditor(device, 'bid-evaluation-committee')
  await getRow(device, /^Amount$/).click()
  await submitSheet(device, { Amount: '١٫٢٥ مليون ريال' })
  await expect(page.getByText(/one million,? two hundred (and )?fifty thousand/i)).toBeVisible()

  await getRow(device, '1,250,000').click()
  await fillInputs(device, { Amount: '90' })
  await submitSheet(device, { Amount: '90 coins' })
  await expect(getDialog(device).getByRole('alert')).toContainText('currency')
  await pressDialogButton(device, t('common.close'))
  await pressDialogButton(device, t('common.discard'))
  await expect(getRow(device, '1,250,000')).toBeVisible()
})

test('dates and times are picked, typed in either calendar, and cleared', async ({
  device,
  page,
  t,
}) => {
  await openMeetingEditor(device, 'team-meeting')
  await getRow(device, /^Time/).click()
  await page.getByRole('button', { name: 'Date:' }).click()
  await submitSheet(device, { [t('common.pickers.dateInput')]: '31/2/2027' })
  await expect(getDialog(device).getByRole('alert')).toContainText('valid day')
  await fillInputs(device, { [t('common.pickers.dateInput')]: '١ رمضان ١٤٤٨' })
  await expect(page.getByRole('radio', { name: 'Monday 8 February 2027' })).toBeChecked()
  await pressDialogButton(device, t('common.pickers.nextMonth'))
  await page.getByRole('radio', { name: '31 March 2027' }).click()

  await page.getByRole('button', { name: 'Time:' }).click()
  for (const name of ['PM', '12', '45'])
    await page.getByRole('radio', { name, exact: true }).click()
  await submitSheet(device)
  await submitSheet(device)
  await expect(getRow(device, /^(Date|Time)/)).toHaveText(['Date31 March 2027', 'Time12:45 PM'])

  await getRow(device, budgetAction.en).click()
  await page.getByRole('button', { name: 'Due:' }).click()
  await pressDialogButton(device, t('common.clear'))
  await submitSheet(device)
  await expect(getRow(device, budgetAction.en)).toContainText('To fill: Due')
})

test('the quorum follows attendance, and approval locks the numbered decisions', async ({
  device,
  page,
  t,
}) => {
  await openMeetingEditor(device, 'board-of-directors')
  await getRow(device, 'Minutes: Board').click()
  await submitSheet(device, { 'Session no.': '7', 'Number of members': '٥' })
  await expect(getRow(device, t('minutes.quorum.met'))).toContainText('3 of 5')
  await getRow(device, /^Sara Nasser/).click()
  await page.getByRole('switch', { name: 'Not a member' }).click()
  await submitSheet(device)
  await expect(getRow(device, t('minutes.quorum.notMet'))).toContainText('2 of 5')

  await getRow(device, 'Resolution 1/7/').click()
  await pressDialogButton(device, 'By majority')
  await submitSheet(device, { For: '2.5' })
  await expect(getVisibleText(page, t('minutes.wholeNumber'))).toBeVisible()
  await submitSheet(device, { For: '4' })
  await getRow(device, 'to check').click()
  await expect(getDialog(device)).toContainText(/no quorum.*More votes were counted/)
  await pressDialogButton(device, t('common.close'))

  for (const [step, expectedRowCount] of [
    ['approve', 0],
    ['reopen', 1],
  ]) {
    await getButton(page, t(`minutes.${step}`)).click()
    await pressDialogButton(device, t(`minutes.${step}`))
    await expect(getRow(device, 'Resolution 1/7/')).toHaveCount(expectedRowCount)
    await expect(getVisibleText(page, /By majority · For 4/)).toBeVisible()
  }
})

test('marked items and suggestions are checked against their audio and cleared', async ({
  device,
  page,
  t,
}) => {
  const records = await createMeetingRecords('en', { durationSec: 60 })
  const [minutes] = records.minutes
  minutes.generationMethod = 'extractive'
  minutes.actions[0].needsReview = true
  const suggestion = { ...minutes.discussions[0], text: 'Leave the office move for later' }
  minutes.sections = { 'deferred-topics': { suggestions: [suggestion] } }
  await device.seedRecords(
    { ...records, audio: await createSeedAudio(60) },
    getEditorPath(minutes.recordingId)
  )
  await expect(getVisibleText(page, t('minutes.quoted'))).toBeVisible()

  await getButton(page, t('minutes.acceptSuggestion')).click()
  await expect(getRow(device, suggestion.text)).toBeVisible()
  await getButton(page, t('minutes.confirmNone', { heading: 'Team updates' })).click()
  await expect(getVisibleText(page, 'None.')).toBeVisible()

  await getRow(device, '1 point to check').click()
  await getDialog(device).getByText(budgetAction.en).click()
  await expect(getDialog(device)).toContainText(SAMPLE_LINES.budgetAction.en)
  await pressDialogButton(device, t('detail.playFrom', { time: '00:24' }))
  await pressDialogButton(device, t('detail.pause'))
  await pressDialogButton(device, t('minutes.review.confirm'))
  await submitSheet(device)
  await expect(getVisibleText(page, t('minutes.review.doneTitle'))).toBeVisible()
})

test('the Arabic editor and its sheets have no serious accessibility violations', async ({
  openDevice,
}) => {
  const device = await openDevice({ language: 'ar', colorScheme: 'dark', width: 320 })
  const { records, minutes } = createSampleRecords('team-meeting', 'ar')
  await device.seedRecords(records, getEditorPath(minutes.recordingId))
  const listViolations = async () =>
    (await new AxeBuilder({ page: device.page }).analyze()).violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact)
    )
  const actionRow = getRow(device, minutes.actions[0].text)
  await expect(actionRow).toBeAttached()
  expect(await listViolations()).toEqual([])
  await actionRow.click()
  expect(await listViolations()).toEqual([])
})
