import { storeReceiptSchema } from '@tadween/domain/api/billing.ts'
import { expect } from 'vitest'
import { collectEvents } from './device.ts'

const ACCOUNT_ID = '3f0c9a52-6d1e-4b7a-9c84-1e2d3f4a5b6c'

export function testBilling(test) {
  test('lists the plans in order, with prices', async ({ billing }) => {
    const displayPrice = expect.stringMatching(/\d/)
    expect(await billing.listPlans()).toEqual(
      ['starter', 'pro', 'business'].map((plan) => ({ plan, displayPrice }))
    )
  })

  test('a plan change leaves one active receipt', async ({ billing }) => {
    await billing.purchase('starter', ACCOUNT_ID)
    const { receipt } = await billing.purchase('pro', ACCOUNT_ID)
    await billing.finishPurchase(storeReceiptSchema.parse(receipt))
    expect(await billing.listActiveReceipts()).toMatchObject([{ store: receipt.store }])
    expect(await billing.restore()).toMatchObject([{ store: receipt.store }])
  })

  test('a cancelled or failed purchase changes nothing', async ({ billing }, harness) => {
    harness.setPurchaseOutcome('cancelled')
    expect(await billing.purchase('pro', ACCOUNT_ID)).toEqual({ status: 'cancelled' })
    harness.setPurchaseOutcome('failed')
    await expect(billing.purchase('pro', ACCOUNT_ID)).rejects.toThrow()
    expect(await billing.listActiveReceipts()).toEqual([])
  })

  test('a pending purchase delivers its receipt when approved', async ({ billing }, harness) => {
    const receipts = collectEvents(billing.subscribeToReceipts)
    harness.setPurchaseOutcome('pending')
    expect(await billing.purchase('pro', ACCOUNT_ID)).toEqual({ status: 'pending' })
    expect(receipts).toEqual([])
    await harness.approvePendingPurchase()
    expect(storeReceiptSchema.array().parse(receipts)).toHaveLength(1)
  })
}
