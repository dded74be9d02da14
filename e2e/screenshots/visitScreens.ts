import { extractiveAnalyzer } from '@tadween/backend/ai/analysis/extractive/extractiveAnalyzer.ts'
import { createSampleSource } from '@tadween/dev/documents/sampleSource.ts'
import { createSampleBatches } from '@tadween/dev/samples/createSampleBatches.ts'
import type { Language } from '@tadween/domain/language.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import type { Device } from '../support/Device.ts'
import { submitSignIn, waitForBackup } from '../support/signIn.ts'
import type { TestStack } from '../support/stack.ts'
import { getButton, getVisibleText, openTab, waitForElapsedSec } from '../support/steps.ts'

const STABLE_MS = 300

interface VisitOptions {
  device: Device
  stack: TestStack
  language: Language
  /** Called while the screen or state named `screenName` is showing. */
  onScreen: (screenName: string) => Promise<void>
}

/** Walks through every screen and its main states, on a device that starts empty. */
export async function visitScreens({ device, stack, language, onScreen }: VisitOptions) {
  const { page, t } = device

  async function visitScreen(screenName: string, expectedText: string, path?: string) {
    if (path !== undefined) await device.openLink(`tadween://${path}`)
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor()
    await page
      .getByRole('progressbar', { name: t('common.loading') })
      .first()
      .waitFor({ state: 'hidden' })
    await page.waitForTimeout(STABLE_MS)
    await onScreen(screenName)
  }

  await visitScreen('home-empty', t('home.emptyTitle'))
  await visitScreen('tasks-empty', t('tasks.emptyTitle'), 'tasks')

  const batches = await createSampleBatches(
    { now: new Date().toISOString(), timeZone: 'Asia/Riyadh' },
    extractiveAnalyzer
  )
  const ownBatches = batches.filter((batch) => batch.recording[0].languageHint === language)
  const meeting = ownBatches.find((batch) => batch.minutes)
  const recordingPath = `recordings/${meeting.recording[0].id}`
  const template = getTemplate(meeting.minutes[0].templateId)
  const { branding } = createSampleSource(template.id, language)
  await device.seedRecords([...ownBatches, { branding: [branding] }])

  await visitScreen('home', t('home.statuses.ready'))
  await visitScreen('recording-summary', t('detail.summaryGroups.decisions'), recordingPath)
  await openTab(page, t('detail.tabs.transcript'))
  await visitScreen('recording-transcript', meeting.transcript[0].segments[0].text)
  await openTab(page, t('detail.tabs.minutes'))
  await visitScreen('recording-minutes', t('minutes.quoted'))
  await openTab(page, t('detail.tabs.tasks'))
  await visitScreen('recording-tasks', t('tasks.statuses.open'))
  await visitScreen('minutes-editor', t('minutes.saved'), `${recordingPath}/minutes`)
  await visitScreen('export', 'PDF', `${recordingPath}/export`)
  await visitScreen('branding', t('branding.title'), 'branding')
  await visitScreen('templates', t('templates.categories.education'), 'templates')
  await page.getByRole('searchbox').fill(template.name[language])
  await page.getByRole('button', { name: template.name[language] }).first().click()
  await visitScreen('template-preview', t('templates.use'))
  await getButton(page, t('common.close')).click()

  await visitScreen('tasks', t('tasks.statuses.open'), 'tasks')
  await visitScreen('task-editor', t('tasks.progress'), `task/${meeting.task[0].id}`)
  await visitScreen('calendar-month', t('calendar.views.month'), 'calendar')
  for (const view of ['week', 'day'] as const) {
    await openTab(page, t(`calendar.views.${view}`))
    await visitScreen(`calendar-${view}`, t('calendar.allDayShort'))
  }
  await visitScreen('event', t('calendar.addToDevice'), `events/${meeting.event.at(-1).id}`)
  await visitScreen(
    'event-editor',
    t('calendar.startDate'),
    `event-editor/${meeting.event.at(-1).id}`
  )
  await visitScreen('settings', t('settings.uiLanguage'), 'settings')

  await visitScreen(
    'recording-unprocessed',
    t('processing.introduction'),
    `recordings/${ownBatches.at(-1).recording[0].id}`
  )
  await device.setState({ isAirplaneMode: true })
  await getButton(page, t('processing.process')).click()
  await visitScreen('recording-offline', t('processing.waitingDetail'))
  await getButton(page, t('common.back')).click()
  await visitScreen('home-offline', t('home.offline'))
  await device.setState({ isAirplaneMode: false })
  await device.importAudio(5, { isSilent: true })
  await getButton(page, t('processing.process')).click()
  await visitScreen('recording-failed', t('errors.no_speech'))

  await visitScreen('plans', t('plans.names.business'), 'plans')
  await visitScreen('account-sign-in', t('account.sendCode'), 'account')
  await submitSignIn(device, stack, `secretary.${language}@example.com`)
  await device.openLink('tadween://backup')
  await waitForBackup(device)
  await visitScreen('backup', t('backup.backUpNow'))
  await visitScreen('account', '@example.com', 'account')

  await device.setPermission('microphone', 'blocked')
  await device.tapWidget()
  await visitScreen('recorder-denied', t('recorder.startFailures.permission.title'))
  await device.setPermission('microphone', 'granted')
  await getVisibleText(page, t('recorder.start')).click()
  await waitForElapsedSec(page, 5)
  await visitScreen('recorder', t('recorder.stop'))
}
