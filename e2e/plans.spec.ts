import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import type { Device } from './support/Device.ts'
import { expect, test } from './support/fixtures.ts'
import { createRecording, createSeedAudio } from './support/records.ts'
import { signIn, submitSignIn } from './support/signIn.ts'
import { getButton, getVisibleText, processRecording } from './support/steps.ts'

async function subscribeToPlan({ page, t }: Device, plan: PaidPlan) {
  const name = t(`plans.names.${plan}`)
  await page.getByRole('radio', { name }).click()
  await getButton(page, t('plans.subscribe', { plan: name })).click()
}

async function expectAllowance({ page, t }: Device, count: number) {
  const minutes = t('common.minuteCount', { count })
  await expect(page.getByRole('radio', { name: t('plans.current') })).toContainText(minutes)
}

test('a guest who is short of minutes signs in, pays and is back at the recording', async ({
  device,
  page,
  t,
  stack,
}) => {
  const recording = createRecording({ durationSec: 45 * 60 })
  await device.seedRecords(
    { recording: [recording], audio: await createSeedAudio(20) },
    `/recordings/${recording.id}`
  )
  await getButton(page, t('processing.process')).click()
  await getButton(page, t('processing.viewPlans')).click()
  await expect(page.getByRole('radio')).toContainText([
    /Free.*30 minutes/,
    /Starter.*120 minutes.*19\.99/,
    /Pro.*400 minutes.*49\.99/,
    /Business.*1,?200 minutes.*129\.99/,
  ])

  await subscribeToPlan(device, 'starter')
  await submitSignIn(device, stack)
  await expect(page).toHaveURL(new RegExp(`/recordings/${recording.id}`))
  await processRecording(device)
  await device.launchApp()
  await expect(getVisibleText(page, '1/120')).toBeVisible()
})

test.describe('in Arabic', () => {
  test.use({ deviceOptions: { language: 'ar', launchPath: null } })

  test('only a paid purchase changes the plan, also when the server hears of it late', async ({
    device,
    page,
    t,
    stack,
  }) => {
    await signIn(device, stack)
    await device.launchApp('/plans')
    await getButton(page, t('plans.restore')).click()
    await expect(getVisibleText(page, t('plans.nothingToRestore'))).toBeVisible()

    await device.setState({ purchaseOutcome: 'cancelled' })
    await subscribeToPlan(device, 'starter')
    await device.setState({ purchaseOutcome: 'failed' })
    await subscribeToPlan(device, 'starter')
    await expect(getVisibleText(page, t('plans.purchaseFailed'))).toBeVisible()
    await device.setState({ purchaseOutcome: 'pending' })
    await subscribeToPlan(device, 'starter')
    await expect(getVisibleText(page, t('plans.pending.title'))).toBeVisible()
    await expectAllowance(device, 30)

    await page.route('**/billing/verify', (route) => route.abort())
    await device.setState({ purchaseOutcome: 'purchased' })
    await subscribeToPlan(device, 'pro')
    await expect(getVisibleText(page, t('plans.unverified.message'))).toBeVisible()
    await expectAllowance(device, 30)
    await device.killApp()
    await page.unrouteAll()
    await device.launchApp('/plans')
    await expectAllowance(device, 400)

    await subscribeToPlan(device, 'business')
    await expectAllowance(device, 1200)
  })
})
