import { SAMPLE_PEOPLE, SAMPLE_PHRASES } from '@tadween/backend/test/sampleMeeting.ts'
import { expect, test } from './support/fixtures.ts'
import { createMeetingRecords, createSeedAudio } from './support/records.ts'
import {
  fillPickerField,
  getButton,
  getVisibleText,
  openTab,
  processRecording,
  selectMenuItem,
  selectOption,
} from './support/steps.ts'

const START_TIME = '2027-03-10T10:00:00+03:00'
const { budgetAction, websiteAction, title } = SAMPLE_PHRASES

function getRow(page, name) {
  return page.getByRole('button', { name })
}

async function seedMeeting(device, language) {
  const records = await createMeetingRecords(language, {
    createdAt: new Date(START_TIME).toISOString(),
    durationSec: 100,
  })
  await device.seedRecords({ ...records, audio: await createSeedAudio(100) }, '/tasks')
}

for (const language of ['ar', 'en']) {
  test.describe(language, () => {
    test.use({ deviceOptions: { language, startTime: START_TIME } })

    test('acceptance check 7: actions become tasks with their owners, and progress 100 means done', async ({
      device,
      page,
      t,
    }) => {
      await device.importAudio(30)
      await page.getByRole('radio', { name: t(`common.languages.${language}`) }).click()
      await processRecording(device)
      await getButton(page, t('common.back')).click()
      await openTab(page, t('common.tabs.Tasks'))
      await expect(page.getByRole('checkbox')).toHaveCount(2)
      await expect(getRow(page, budgetAction[language])).toContainText(
        SAMPLE_PEOPLE.firstOwner[language]
      )
      await expect(getRow(page, websiteAction[language])).toContainText(
        SAMPLE_PEOPLE.secondOwner[language]
      )

      await getRow(page, budgetAction[language]).click()
      const slider = page.getByRole('slider')
      const { width } = await slider.boundingBox()
      await slider.click({ position: { x: language === 'ar' ? 2 : width - 2, y: 20 } })
      await expect(page.getByRole('radio', { name: t('tasks.statuses.done') })).toBeChecked()
      await getButton(page, t('common.save')).click()
      await expect(getButton(page, `${t('tasks.statuses.done')} 1`)).toBeVisible()
      await expect(page.getByRole('checkbox', { name: budgetAction[language] })).toBeChecked()
    })

    test('acceptance check 12: deleting a recording keeps its tasks, unlinked', async ({
      device,
      page,
      t,
    }) => {
      await seedMeeting(device, language)
      await getRow(page, budgetAction[language]).click()
      await getRow(page, t('detail.playFrom', { time: '00:40' })).click()
      await expect
        .poll(async () => Number(await page.getByRole('slider').getAttribute('aria-valuenow')))
        .toBeGreaterThan(40_000)

      await selectMenuItem(device, t('detail.delete'))
      await getButton(page, t('common.delete')).click()
      await expect(page.getByLabel(t('tasks.titleLabel'))).toHaveValue(budgetAction[language])
      await expect(getVisibleText(page, title[language])).toBeHidden()
      await getButton(page, t('common.back')).click()
      await expect(page.getByRole('checkbox')).toHaveCount(2)
      await openTab(page, t('common.tabs.Home'))
      await expect(getVisibleText(page, t('home.emptyTitle'))).toBeVisible()
    })
  })
}

test.describe('offline', () => {
  test.use({ deviceOptions: { startTime: START_TIME } })

  test('a task is validated, guarded against discarding, completed and deleted with undo', async ({
    device,
    page,
    t,
  }) => {
    await device.setState({ isAirplaneMode: true })
    await openTab(page, t('common.tabs.Tasks'))
    await getButton(page, t('tasks.add')).click()
    await page.getByLabel(t('tasks.owner')).fill('Huda')
    await getButton(page, t('common.save')).click()
    await expect(getVisibleText(page, t('tasks.titleRequired'))).toBeVisible()
    await getButton(page, t('common.back')).click()
    await getButton(page, t('common.keepEditing')).click()
    await page.getByLabel(t('tasks.titleLabel')).fill(' Book the hall ')
    await fillPickerField(device, t('tasks.due'), '٢٠٢٧-٠٣-١١')
    await getButton(page, t('common.save')).click()
    await expect(getRow(page, 'Book the hall Tomorrow Huda')).toBeVisible()

    await page.getByRole('checkbox').click()
    await expect(page.getByRole('checkbox')).toBeChecked()
    await getButton(page, t('common.undo')).click()
    await expect(page.getByRole('checkbox')).not.toBeChecked()

    await getRow(page, 'Book the hall').click()
    await getButton(page, t('tasks.delete')).click()
    await expect(getVisibleText(page, t('tasks.emptyTitle'))).toBeVisible()
    await getButton(page, t('common.undo')).click()
    await expect(getRow(page, 'Book the hall Tomorrow Huda')).toBeVisible()
  })

  test('with notifications denied a due task raises the badge, turns overdue and can be filtered', async ({
    device,
    page,
    t,
  }) => {
    await device.setPermission('notifications', 'blocked')
    await seedMeeting(device, 'en')
    await device.setState({ isAirplaneMode: true })
    await expect(getRow(page, budgetAction.en)).toContainText('Tomorrow')
    await page.clock.fastForward('23:00:00')
    await expect(page.getByRole('tab', { name: 'Tasks 1' })).toBeVisible()
    await page.clock.fastForward('16:00:00')
    await expect(getRow(page, budgetAction.en)).toContainText('Overdue')

    await selectOption(page, t('tasks.recording'), title.en)
    await selectOption(page, t('tasks.due'), t('tasks.dueFilters.overdue'))
    await expect(page.getByRole('checkbox')).toHaveCount(1)
    await selectOption(page, t('tasks.priority'), 'Low')
    await getButton(page, t('tasks.clearFilters')).click()
    await expect(page.getByRole('checkbox')).toHaveCount(2)
  })
})
