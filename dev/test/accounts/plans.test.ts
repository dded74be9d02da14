import { waitUntil } from '@tadween/backend/test/waitUntil.ts'
import { expect, test, vi } from 'vitest'
import { signInPhone } from './headlessPhone.ts'
import { observeRequests, setUpPhoneTests } from './phoneActions.ts'

const { launchPhone, launchAccountPhones } = await setUpPhoneTests()

const getCachedPlan = (phone) => phone.entitlement.store.getState().value?.plan

test('a cancelled, failed or pending purchase changes nothing until the store approves it', async () => {
  const [phone] = await launchAccountPhones(1)
  for (const [outcome, expected] of [
    ['cancelled', 'cancelled'],
    ['failed', 'UserFacingError'],
    ['pending', 'pending'],
  ]) {
    phone.conditions.purchaseOutcome = outcome
    expect(await phone.plans.purchasePlan('pro').catch((error) => error.name)).toBe(expected)
    expect((await phone.entitlement.fetchValue()).plan).toBe('free')
  }
  await phone.billing.approvePendingPurchase()
  await waitUntil(
    () => getCachedPlan(phone) === 'pro' && !phone.plans.store.getState().unfinishedPurchase
  )
})

test('a purchase paid while the server is unreachable stays unfinished, and is verified at the next launch', async () => {
  const [phone] = await launchAccountPhones(1)
  const finishPurchase = vi.spyOn(phone.billing, 'finishPurchase')
  observeRequests(phone, () => 'dropRequest')
  expect(await phone.plans.purchasePlan('business')).toBe('unverified')
  expect(finishPurchase).not.toHaveBeenCalled()
  await phone.killApp()
  const relaunchedPhone = await launchPhone(phone.storage)
  await waitUntil(() => getCachedPlan(relaunchedPhone) === 'business')
})

test("another account on the phone neither gets the store's subscription nor pays to change it", async () => {
  const [phone] = await launchAccountPhones(1)
  expect(await phone.plans.purchasePlan('starter')).toBe('verified')
  await phone.account.signOut()
  await signInPhone(phone)
  const purchase = vi.spyOn(phone.billing, 'purchase')
  await expect(phone.plans.restorePurchases()).rejects.toMatchObject({ code: 'receipt_in_use' })
  await expect(phone.plans.purchasePlan('pro')).rejects.toMatchObject({ code: 'receipt_in_use' })
  expect(purchase).not.toHaveBeenCalled()
  expect((await phone.entitlement.fetchValue()).plan).toBe('free')
})
