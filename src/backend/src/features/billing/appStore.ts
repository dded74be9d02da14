import type { KeyObject } from 'node:crypto'
import { Environment, SignedDataVerifier, Status, Type } from '@apple/app-store-server-library'
import { findProductPlan } from '@tadween/domain/api/billing.ts'
import { decodeJwt, SignJWT } from 'jose'
import { z } from 'zod'
import { createReceiptError, requestStore, type StoreVerifier } from './StoreVerifier.ts'

export interface AppStoreOptions {
  bundleId: string
  appAppleId: number
  /** The pinned root. A transaction's own root certificate is never trusted. */
  rootCertificate: Buffer
  issuerId: string
  keyId: string
  privateKey: KeyObject
  allowsTestPurchases: boolean
  apiUrls: { production: string; sandbox: string }
}

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  type: z.literal(Type.AUTO_RENEWABLE_SUBSCRIPTION),
  environment: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
  appAccountToken: z.string().optional(),
})

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
})

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
})

/**
 * The signed transaction proves which subscription the device holds. It cannot show a later renewal
 * or refund, so the subscription's state comes from the App Store Server API.
 */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const { rootCertificate, bundleId, appAppleId, apiUrls } = options

  function createDataVerifier(signedData: string): SignedDataVerifier {
    const isSandbox =
      options.allowsTestPurchases && decodeJwt(signedData).environment === Environment.SANDBOX
    const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION
    // Offline checks date the chain at `signedDate`, so a stored receipt outlives its certificate.
    return new SignedDataVerifier([rootCertificate], false, environment, bundleId, appAppleId)
  }

  async function verifyTransaction(signedData: string) {
    try {
      return transactionSchema.parse(
        await createDataVerifier(signedData).verifyAndDecodeTransaction(signedData)
      )
    } catch (cause) {
      throw createReceiptError(
        `it is not a subscription that the App Store signed for ${bundleId}`,
        cause
      )
    }
  }

  function createApiToken(): Promise<string> {
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey)
  }

  return async (receipt) => {
    const { originalTransactionId: id, environment } = await verifyTransaction(receipt)
    const apiUrl = environment === Environment.SANDBOX ? apiUrls.sandbox : apiUrls.production
    const { data: groups } = await requestStore(
      `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(id)}`,
      { headers: { Authorization: `Bearer ${await createApiToken()}` } },
      statusResponseSchema
    )
    const latest = groups
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === id)
    if (!latest) throw createReceiptError('the App Store does not list its subscription')
    const transaction = await verifyTransaction(latest.signedTransactionInfo)
    const plan = findProductPlan(transaction.productId)
    if (!plan) throw createReceiptError(`productId ${transaction.productId} is not a plan`)
    const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD
    const renewal = isInGracePeriod
      ? await createDataVerifier(receipt).verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
      : undefined
    const isWithdrawn = transaction.revocationDate !== undefined || transaction.isUpgraded
    return {
      id,
      plan,
      accountId: transaction.appAccountToken,
      paymentId: transaction.transactionId,
      paidAt: new Date(transaction.purchaseDate),
      expiresAt: new Date(renewal?.gracePeriodExpiresDate ?? transaction.expiresDate),
      isActive: (latest.status === Status.ACTIVE || isInGracePeriod) && !isWithdrawn,
    }
  }
}
