import { expect, test } from './support/fixtures.ts'
import { queryPhone, readPhoneAudio } from './support/phoneData.ts'
import { createRecording, createSeedAudio } from './support/records.ts'
import { SAMPLE_EMAIL, signIn, submitSignIn, waitForBackup } from './support/signIn.ts'
import { getButton, getVisibleText, waitForElapsedSec } from './support/steps.ts'

const TITLE = 'Budget committee'

async function createBatch() {
  return {
    recording: [createRecording({ title: TITLE, durationSec: 5 })],
    audio: await createSeedAudio(5),
  }
}

test.describe('in Arabic', () => {
  test.use({
    deviceOptions: { language: 'ar', launchPath: '/account', startTime: new Date().toISOString() },
  })

  test('sign-in names each error beside its field, resends, and takes Arabic-Indic and Persian digits', async ({
    device,
    page,
    t,
    stack,
  }) => {
    const emailInput = page.getByRole('textbox', { name: t('account.email') })
    const codeInput = page.getByRole('textbox', { name: t('account.code') })
    async function submitEmail(email: string) {
      await emailInput.fill(email)
      await getButton(page, t('account.sendCode')).click()
    }
    async function submitCode(digits: string) {
      const code = await stack.readSignInCode(SAMPLE_EMAIL)
      await codeInput.pressSequentially(
        code.replace(/\d/g, (digit) => digits.charAt(Number(digit)))
      )
      await expect(getVisibleText(page, SAMPLE_EMAIL)).toBeVisible()
    }

    await submitEmail('secretary@')
    await expect(getVisibleText(page, t('account.invalidEmail'))).toBeVisible()
    await device.setState({ isAirplaneMode: true })
    await submitEmail(SAMPLE_EMAIL)
    await expect(getVisibleText(page, t('errors.network'))).toBeVisible()
    await device.setState({ isAirplaneMode: false })
    await submitEmail(' Secretary@Example.com ')

    const firstCode = await stack.readSignInCode(SAMPLE_EMAIL)
    await codeInput.fill(firstCode === '000000' ? '000001' : '000000')
    await expect(getVisibleText(page, t('errors.invalid_code'))).toBeVisible()
    await page.clock.fastForward(30_000)
    await getButton(page, t('account.resend')).click()
    await expect(codeInput).toHaveValue('')
    await expect(getButton(page, t('account.resend'))).toBeHidden()
    await submitCode('٠١٢٣٤٥٦٧٨٩')

    await getButton(page, t('account.signOut')).click()
    await page
      .getByLabel(t('account.signOutTitle'))
      .getByRole('button', { name: t('account.signOut') })
      .click()
    await submitEmail(SAMPLE_EMAIL)
    await submitCode('۰۱۲۳۴۵۶۷۸۹')
  })
})

test('signing out warns of items that are not backed up and hides them, and an expired session hides nothing', async ({
  device,
  page,
  t,
  stack,
}) => {
  await device.seedRecords(await createBatch())
  await page.route('**/backup/changes', (route) => route.abort())
  await signIn(device, stack)
  await expect(getVisibleText(page, t('backup.statuses.failed'))).toBeVisible()

  await device.launchApp('/account')
  await getButton(page, t('account.signOut')).click()
  const dialog = page.getByLabel(t('account.signOutTitle'))
  await expect(dialog).toContainText(t('account.notBackedUp', { count: 2 }))
  await dialog.getByRole('button', { name: t('account.signOut') }).click()
  await expect(getButton(page, t('account.sendCode'))).toBeVisible()
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, t('home.emptyMessage'))).toBeVisible()

  await page.unrouteAll()
  await signIn(device, stack)
  await waitForBackup(device)
  await stack.server.context.database.$client.query('delete from sessions')
  await device.launchApp()
  await expect(getVisibleText(page, t('account.expiredTitle'))).toBeVisible()
  await expect(getVisibleText(page, TITLE)).toBeVisible()
  await getButton(page, t('account.signIn')).click()
  await submitSignIn(device, stack)
  await expect(page.getByText(t('account.expiredTitle'))).toHaveCount(0)
})

test('deleting the account first offers the audio that is only on the server, and leaves the data with the guest', async ({
  device,
  openDevice,
  t,
  stack,
}) => {
  await device.seedRecords(await createBatch())
  await signIn(device, stack)
  await waitForBackup(device)
  const newDevice = await openDevice({ launchPath: '/account' })
  const { page } = newDevice
  await submitSignIn(newDevice, stack)

  await getButton(page, t('account.delete')).click()
  await expect(getVisibleText(page, t('account.serverOnlyAudio', { count: 1 }))).toBeVisible()
  await getButton(page, t('account.downloadAudio', { megabyteCount: 1 })).click()
  await expect(getVisibleText(page, t('account.everythingOnPhone'))).toBeVisible()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('account.delete') })
    .click()
  await getButton(page, t('account.deleteConfirm')).click()

  await expect(getButton(page, t('account.sendCode'))).toBeVisible()
  await getButton(page, t('common.back')).click()
  await expect(getVisibleText(page, TITLE)).toBeVisible()
  expect(await queryPhone(newDevice, 'select owner_id, backup_state from recordings')).toEqual([
    ['guest', 'local'],
  ])
  expect(await readPhoneAudio(newDevice)).toEqual(await readPhoneAudio(device))
})

test.describe('without a worker', () => {
  test.use({ stackOptions: { workerCount: 0 } })

  test('deletion waits for a job, and signing out waits for a recording', async ({
    device,
    page,
    t,
    stack,
  }) => {
    const batch = await createBatch()
    await device.seedRecords(batch, `/recordings/${batch.recording[0]?.id}`)
    await getButton(page, t('processing.process')).click()
    await device.openLink('tadween://account')
    await submitSignIn(device, stack)
    await device.launchApp('/account')
    await getButton(page, t('account.delete')).click()
    await expect(getVisibleText(page, t('account.everythingOnPhone'))).toBeVisible()
    await expect(getVisibleText(page, t('account.finishProcessingFirst'))).toBeVisible()
    await expect(
      page.getByRole('dialog').getByRole('button', { name: t('account.delete') })
    ).toBeDisabled()

    await device.killApp()
    await device.tapWidget()
    await waitForElapsedSec(page, 1)
    await device.openLink('tadween://account')
    await getButton(page, t('account.signOut')).click()
    await expect(getVisibleText(page, t('account.finishRecordingFirst'))).toBeVisible()
  })
})
