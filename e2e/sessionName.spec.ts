import { expect, test } from './support/fixtures.ts'
import { getRow, runJob, submitSheet } from './support/minutes.ts'
import { createMeetingRecords, createRecording } from './support/records.ts'
import { getButton, selectMenuItem, waitForMinutes } from './support/steps.ts'

for (const [isTitleEdited, expectedTitle] of [
  [false, 'Physics Council – Session 5'],
  [true, 'Budget'],
]) {
  test(`naming the session ${isTitleEdited ? 'keeps a typed' : 'replaces a suggested'} title, also after a re-run`, async ({
    device,
    page,
    t,
  }) => {
    const { id } = createRecording()
    const records = await createMeetingRecords('en', { id, title: 'Budget', isTitleEdited })
    const heading = page.getByRole('heading', { name: expectedTitle, exact: true })
    await device.seedRecords(records, `/recordings/${id}`)

    await getButton(page, t('detail.editMinutes')).click()
    await getRow(device, 'To fill').first().click()
    await submitSheet(device, { Body: 'Physics Council', 'Session no.': '٥' })
    await getButton(page, t('common.back')).click()
    await expect(heading).toBeVisible()

    await runJob(device, () => selectMenuItem(device, t('processing.rerun')))
    await waitForMinutes(device)
    await expect(heading).toBeVisible()
  })
}
