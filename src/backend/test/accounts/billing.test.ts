import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { loadStoreVerifiers } from '#src/features/billing/settings.ts'
import { generateAudio } from '../audio.ts'
import { startTestServer } from '../testServer.ts'
import { createBackupClient } from './backupClient.ts'
import { createCertificateChain } from './certificateChain.ts'
import { CYCLE_MS, startLocalStores } from './localStores.ts'
import { createTestClock, DAY_MS, HOUR_MS, MINUTE_MS } from './testClock.ts'

const clock = createTestClock()
const stores = await startLocalStores(clock)
const audio = await generateAudio(5)
let server

beforeAll(async () => {
  server = await startTestServer({
    getCurrentTime: clock.getCurrentTime,
    storeVerifiers: stores.createVerifiers(),
  })
})
beforeEach(() => {
  stores.outage.isActive = false
  clock.advanceTime(MINUTE_MS)
})
afterAll(() => Promise.all([server.close(), stores.close()]))

const verifyReceipt = (client, json) => client.requestJson('POST', '/billing/verify', { json })
const consumeMinute = (client) => client.processAudio(audio)

async function createPurchase(store, fields?) {
  const client = await createBackupClient(server)
  return {
    client,
    ...(await stores.purchasePlan(store, { accountId: client.account.id, ...fields })),
  }
}

/** An account on Starter that has used one minute. */
async function createSubscriber(store) {
  const purchase = await createPurchase(store)
  await verifyReceipt(purchase.client, purchase.receipt)
  await consumeMinute(purchase.client)
  return purchase
}

describe.each(['app_store', 'google_play'])('%s', (store) => {
  test('a purchase raises the allowance, and replaying it refills nothing', async () => {
    const { client, receipt } = await createSubscriber(store)
    const cycleEnd = new Date(clock.getNowMs() + CYCLE_MS).toISOString()
    clock.advanceTime(MINUTE_MS)
    for (const entitlement of await Promise.all([
      verifyReceipt(client, receipt),
      verifyReceipt(client, receipt),
    ])) {
      expect(entitlement).toMatchObject({
        plan: 'starter',
        allowanceMin: 120,
        usedMin: 1,
        cycleEnd,
      })
    }
  })

  test.each([
    ['a renewal resets the minutes', { isRenewed: true }, { plan: 'starter', usedMin: 0 }],
    [
      'a grace period keeps the plan and its usage',
      { state: 'grace' },
      { plan: 'starter', usedMin: 1 },
    ],
    ['a failed payment returns to Free', { state: 'onHold' }, { plan: 'free' }],
    ['an expiry returns to Free', {}, { plan: 'free', allowanceMin: 30 }],
  ])('at the end of the cycle %s', async (_name, { isRenewed, state = 'active' }, expected) => {
    const { client, receipt, subscription } = await createSubscriber(store)
    clock.advanceTime(CYCLE_MS)
    Object.assign(subscription, { state }, isRenewed && { paidAtMs: clock.getNowMs() })
    const laterClient = await createBackupClient(server, client.account.email)
    expect(await laterClient.getEntitlement()).toMatchObject(expected)
    expect(await verifyReceipt(laterClient, receipt)).toMatchObject(expected)
  })

  test('a refund returns to Free within an hour, and the old receipt does not undo it', async () => {
    const { client, receipt, subscription } = await createSubscriber(store)
    subscription.state = 'refunded'
    clock.advanceTime(HOUR_MS)
    const laterClient = await createBackupClient(server, client.account.email)
    expect((await laterClient.getEntitlement()).plan).toBe('free')
    expect((await verifyReceipt(laterClient, receipt)).plan).toBe('free')
  })

  test('a store outage at renewal keeps the plan for 3 days without new minutes, and ends no subscription', async () => {
    const { client, receipt, subscription } = await createSubscriber(store)
    async function getLaterEntitlement(delayMs) {
      clock.advanceTime(delayMs)
      return (await createBackupClient(server, client.account.email)).getEntitlement()
    }
    stores.outage.isActive = true
    await expect(verifyReceipt(client, receipt)).rejects.toThrow('store_unavailable')
    expect(await getLaterEntitlement(CYCLE_MS + DAY_MS)).toMatchObject({
      plan: 'starter',
      usedMin: 1,
    })
    expect(await getLaterEntitlement(3 * DAY_MS)).toMatchObject({ plan: 'free' })
    stores.outage.isActive = false
    subscription.paidAtMs += CYCLE_MS
    expect(await getLaterEntitlement(HOUR_MS)).toMatchObject({ plan: 'starter', usedMin: 0 })
  })

  test('a receipt serves one account, and after its deletion another with the same usage', async () => {
    const { client, receipt } = await createPurchase(store)
    const otherClient = await createBackupClient(server)
    await expect(verifyReceipt(otherClient, receipt)).rejects.toThrow('receipt_in_use')
    await verifyReceipt(client, receipt)
    await consumeMinute(client)
    await expect(verifyReceipt(otherClient, receipt)).rejects.toThrow('receipt_in_use')

    await client.requestJson('DELETE', '/account')
    clock.advanceTime(MINUTE_MS)
    expect(await verifyReceipt(otherClient, receipt)).toMatchObject({ plan: 'starter', usedMin: 1 })
    await expect(verifyReceipt(await createBackupClient(server), receipt)).rejects.toThrow(
      'receipt_in_use'
    )
  })

  test('of two accounts that claim a redeemed offer at once, one gets it', async () => {
    const { client, receipt } = await createPurchase(store, { accountId: undefined })
    const clients = [client, await createBackupClient(server)]
    const results = await Promise.allSettled(
      clients.map((claimant) => verifyReceipt(claimant, receipt))
    )
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  })

  test('another product is refused, and so is a test purchase unless it is allowed', async () => {
    const otherProduct = await createPurchase(store, { plan: 'app.tadween.other' })
    await expect(verifyReceipt(otherProduct.client, otherProduct.receipt)).rejects.toThrow(
      'invalid_receipt'
    )
    const { client, receipt } = await createPurchase(store, { isTest: true })
    await expect(verifyReceipt(client, receipt)).rejects.toThrow('invalid_receipt')
    const verifiers = stores.createVerifiers({ allowsTestPurchases: true })
    expect(await verifiers[store](receipt.receipt)).toMatchObject({
      plan: 'starter',
      isActive: true,
    })
  })

  test("an unsigned receipt, such as the development store's, is refused", async () => {
    const client = await createBackupClient(server)
    const fakeSubscription = {
      subscriptionId: '1',
      plan: 'business',
      accountId: client.account.id,
      purchasedAt: clock.getCurrentTime(),
    }
    for (const receipt of [JSON.stringify(fakeSubscription), 'unknown-token', '..']) {
      await expect(verifyReceipt(client, { store, receipt })).rejects.toThrow('invalid_receipt')
    }
  })
})

test('an App Store transaction needs the pinned chain, a valid signature and this app', async () => {
  const { subscription, receipt } = await stores.purchasePlan('app_store')
  const transaction = stores.createTransaction(subscription)
  const [header, , signature] = receipt.receipt.split('.')
  const changedPayload = Buffer.from(
    JSON.stringify({ ...transaction, expiresDate: 4e12 })
  ).toString('base64url')
  const invalidReceipts = [
    createCertificateChain().signPayload(transaction),
    `${header}.${changedPayload}.${signature}`,
    `${header}.${changedPayload}.`,
    ...[
      { bundleId: 'app.other' },
      { environment: 'Xcode' },
      { type: 'Consumable' },
      { signedDate: Date.UTC(2041, 0) },
    ].map((changes) => stores.chain.signPayload({ ...transaction, ...changes })),
  ]
  for (const invalidReceipt of await Promise.all(invalidReceipts)) {
    await expect(
      stores.createVerifiers({ allowsTestPurchases: true }).app_store(invalidReceipt)
    ).rejects.toMatchObject({ code: 'invalid_receipt' })
  }
  const otherPurposeChain = createCertificateChain({ leafOid: '1.2.3.4' })
  const verifiers = stores.createVerifiers(otherPurposeChain)
  await expect(
    verifiers.app_store(await otherPurposeChain.signPayload(transaction))
  ).rejects.toMatchObject({ code: 'invalid_receipt' })
})

test('a pending Google Play purchase changes nothing, and is acknowledged once paid', async () => {
  const { client, receipt, subscription } = await createPurchase('google_play', {
    state: 'pending',
  })
  expect((await verifyReceipt(client, receipt)).plan).toBe('free')
  expect(subscription.isAcknowledged).toBeUndefined()
  subscription.state = 'active'
  expect((await verifyReceipt(client, receipt)).plan).toBe('starter')
  expect(subscription.isAcknowledged).toBe(true)
})

test('a Google Play plan change ends the subscription that it replaces', async () => {
  const { client, receipt, subscription } = await createPurchase('google_play', {
    plan: 'business',
  })
  await verifyReceipt(client, receipt)
  const change = await stores.purchasePlan('google_play', {
    plan: 'pro',
    accountId: client.account.id,
    replacedId: subscription.id,
  })
  expect(await verifyReceipt(client, change.receipt)).toMatchObject({
    plan: 'pro',
    allowanceMin: 400,
  })
})

test('a store without settings has no verifier, and incomplete settings are named', () => {
  expect(loadStoreVerifiers({ APP_STORE_KEY_ID: ' ' })).toEqual({})
  expect(() => loadStoreVerifiers({ APP_STORE_KEY_ID: 'key' })).toThrow(
    'APP_STORE_ROOT_CERTIFICATE_FILE is required'
  )
  const settings = {
    GOOGLE_PLAY_PACKAGE_NAME: 'app.tadween',
    GOOGLE_PLAY_KEY_FILE: import.meta.filename,
  }
  expect(() => loadStoreVerifiers(settings)).toThrow(/GOOGLE_PLAY_KEY_FILE: .* service account/)
})
