import { SAMPLE_PHRASES } from '@tadween/backend/test/sampleMeeting.ts'
import { expect, test } from './support/fixtures.ts'
import {
  fillInputs,
  FULL_PAGE_HEIGHT,
  getDialog,
  getRow,
  openMeetingEditor,
  openNewItem,
  pressDialogButton,
  runJob,
  submitSheet,
} from './support/minutes.ts'
import { createMeetingRecords, createRecording } from './support/records.ts'
import {
  getButton,
  getVisibleText,
  openTab,
  processRecording,
  selectMenuItem,
} from './support/steps.ts'

test.use({ deviceOptions: { launchPath: null, height: FULL_PAGE_HEIGHT } })

const { budgetAction, websiteAction } = SAMPLE_PHRASES

async function selectLanguage({ page }, name) {
  await getButton(page, name === 'Arabic' ? 'English' : 'Arabic').click()
  await page.getByRole('radio', { name }).click()
}

/** Delays the submission of jobs until the returned function is called. */
async function blockJobRequests(page) {
  let unblock
  const unblocked = new Promise((resolve) => (unblock = resolve))
  await page.route(/\/jobs$/, (route) => unblocked.then(() => route.continue()))
  return async () => unblock()
}

test('offline, the other language is a marked copy, and an update keeps its own translations', async ({
  device,
  page,
  t,
}) => {
  await openMeetingEditor(device, 'team-meeting')
  await device.setState({ isAirplaneMode: true })
  await selectLanguage(device, 'Arabic')
  await expect(getDialog(device)).toContainText(t('minutes.language.copyReasons.offline'))
  await pressDialogButton(device, t('minutes.language.copy'))
  for (const [action, text] of [
    [budgetAction, 'وضع الخطة'],
    [websiteAction, 'تدقيق الموقع'],
  ]) {
    await getRow(device, action.en).filter({ hasText: 'يحتاج إلى ترجمة' }).click()
    await submitSheet(device, { Action: text })
  }

  await selectLanguage(device, 'English')
  await getRow(device, budgetAction.en).click()
  await expect(page.getByText(t('minutes.language.outOfDateTitle'))).toHaveCount(0)
  await submitSheet(device, { Action: 'Prepare both plans' })
  await device.setState({ isAirplaneMode: false })
  await selectLanguage(device, 'Arabic')
  await expect(getRow(device, 'وضع الخطة')).toContainText('تغيّر في النسخة الأخرى')
  await getButton(page, t('minutes.language.update')).click()
  await runJob(device, () => pressDialogButton(device, t('minutes.language.replace')))
  await expect(getRow(device, 'ترجمة: Prepare both plans')).toBeVisible()
  await expect(getRow(device, 'تدقيق الموقع')).toBeVisible()
  await expect(getRow(device, 'يحتاج إلى ترجمة')).toHaveCount(0)
})

test('a translation that arrives mid-edit leaves the typing in its own language', async ({
  device,
  page,
  t,
}) => {
  await openMeetingEditor(device, 'team-meeting')
  const unblockRequests = await blockJobRequests(page)
  await selectLanguage(device, 'Arabic')
  await expect(getVisibleText(page, t('processing.translating'))).toBeVisible()
  await getRow(device, budgetAction.en).click()
  await fillInputs(device, { Action: 'Draft' })
  await runJob(device, unblockRequests)
  await page.keyboard.type(' the plan')
  await submitSheet(device)
  await expect(getVisibleText(page, t('minutes.language.outOfDateTitle'))).toBeVisible()
  await expect(getRow(device, budgetAction.ar)).toBeVisible()
  await selectLanguage(device, 'English')
  await expect(getRow(device, 'Draft the plan')).toBeVisible()
})

test('minutes are written by hand, offline, for a recording longer than the allowance', async ({
  device,
  page,
  t,
}) => {
  const recording = createRecording({ durationSec: 3600 })
  await device.seedRecords({ recording: [recording] }, `/recordings/${recording.id}`)
  await device.setState({ isAirplaneMode: true })
  await openTab(page, t('detail.tabs.minutes'))
  await getButton(page, t('minutes.writeByHand')).click()
  await openNewItem(device, 'Attendance')
  await fillInputs(device, { Name: 'Layla Hassan' })
  await pressDialogButton(device, t('minutes.addAnother'))
  await submitSheet(device, { Name: 'Majed Hassan' })
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, /Hassan/)).toHaveText(['Layla Hassan', 'Majed Hassan'])
  await expect(getButton(page, t('detail.emailDraft'))).toBeVisible()
})

test('a continued meeting inherits its roster, number and follow-up, which are exported', async ({
  device,
  page,
  t,
}) => {
  const previous = await createMeetingRecords('en', {
    title: 'March meeting',
    createdAt: '2020-03-01T07:00:00.000Z',
  })
  const [minutes] = previous.minutes
  minutes.identity.sessionNumber = { value: '7', valueOrigin: 'user' }
  minutes.attendees.push({
    id: 'layla',
    name: 'Layla Hassan',
    status: 'present',
    valueOrigin: 'user',
  })
  Object.assign(previous.task[0], { status: 'in_progress', progress: 40 })
  await device.seedRecords(previous)
  await device.importAudio(30)
  await getRow(device, t('minutes.setup.previous')).click()
  await page.getByRole('radio', { name: 'March meeting' }).click()
  await getRow(device, t('minutes.setup.vocabulary')).click()
  await getDialog(device).getByRole('textbox').fill(' Nafath، Etimad\n')
  await pressDialogButton(device, t('common.save'))
  const [request] = await Promise.all([page.waitForRequest(/\/jobs$/), processRecording(device)])
  expect(request.postDataJSON().vocabulary).toEqual(
    expect.arrayContaining(['Nafath', 'Etimad', 'Layla Hassan'])
  )

  await getButton(page, t('detail.editMinutes')).click()
  await expect(getVisibleText(page, 'Session 8')).toBeVisible()
  await expect(getRow(device, t('minutes.flags.needsReview'))).toContainText(['Layla Hassan'])
  await expect(getRow(device, /^Omar Khalid/)).toHaveText('Omar KhalidPresent')
  await getButton(page, t('detail.export')).click()
  await expect(page.frameLocator('iframe').getByText('40% complete')).toBeVisible()
})

test('Replace all counts, corrects every record, and is undone', async ({ device, page, t }) => {
  const records = await createMeetingRecords('ar', { title: 'لقاء هدى وعمر' })
  await device.seedRecords(records, `/recordings/${records.recording[0].id}`)
  await selectMenuItem(device, t('detail.replaceAll'))
  await fillInputs(device, { Find: 'عُمر', 'Replace with': 'عمّار' })
  await expect(page.getByRole('switch', { name: 'وعمر' })).toContainText('2 matches')
  await getRow(device, /^Replace \d+ matches/).click()
  await expect(getVisibleText(page, 'لقاء هدى وعمّار')).toBeVisible()
  await getButton(page, t('common.undo')).click()
  await expect(getVisibleText(page, 'لقاء هدى وعمر')).toBeVisible()
  await expect(getVisibleText(page, /عمّار/)).toHaveCount(0)

  await selectMenuItem(device, t('detail.replaceAll'))
  await fillInputs(device, { Find: 'عمر', 'Replace with': 'عمّار' })
  await getRow(device, /^Replace \d+ matches/).click()
  for (const tab of ['transcript', 'summary', 'minutes', 'tasks']) {
    await openTab(page, t(`detail.tabs.${tab}`))
    await expect(getVisibleText(page, /عمّار خالد/).first()).toBeVisible()
    await expect(getVisibleText(page, /عمر خالد/)).toHaveCount(0)
  }
})
