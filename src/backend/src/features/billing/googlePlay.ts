import type { KeyObject } from 'node:crypto'
import { findProductPlan } from '@tadween/domain/api/billing.ts'
import { SignJWT } from 'jose'
import { z } from 'zod'
import { createReceiptError, requestStore, type StoreVerifier } from './StoreVerifier.ts'

export interface GooglePlayOptions {
  packageName: string
  clientEmail: string
  privateKey: KeyObject
  tokenUrl: string
  apiUrl: string
  allowsTestPurchases: boolean
}

/** A cancelled subscription stays paid until its `expiryTime`. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`
)
const TOKEN_EXPIRY_MARGIN_SEC = 60

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() })

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().default(new Date(0)),
      latestSuccessfulOrderId: z.string().default(''),
    })
  ),
})

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`
  let cachedToken = { value: '', expiresAtMs: 0 }

  async function getAccessToken(): Promise<string> {
    if (cachedToken.expiresAtMs > Date.now()) return cachedToken.value
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(options.clientEmail)
      .setAudience(options.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey)
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    })
    const token = await requestStore(options.tokenUrl, { method: 'POST', body }, accessTokenSchema)
    const expiresAtMs = Date.now() + (token.expires_in - TOKEN_EXPIRY_MARGIN_SEC) * 1000
    cachedToken = { value: token.access_token, expiresAtMs }
    return cachedToken.value
  }

  return async (purchaseToken) => {
    // The token becomes a path segment.
    if (!/^[\w-][\w.-]*$/.test(purchaseToken))
      throw createReceiptError('it is not a purchase token')
    const headers = {
      Authorization: `Bearer ${await getAccessToken()}`,
      'Content-Type': 'application/json',
    }
    const purchaseUrl = `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`
    const purchase = await requestStore(purchaseUrl, { headers }, purchaseSchema, [400, 404, 410])
    if (purchase.testPurchase && !options.allowsTestPurchases)
      throw createReceiptError('it is a test purchase')
    // A deferred plan change lists both plans, and only the one in force has the latest expiry.
    const [item] = purchase.lineItems.toSorted(
      (first, second) => +second.expiryTime - +first.expiryTime
    )
    const plan = findProductPlan(item?.productId)
    if (!item || !plan) throw createReceiptError(`productId ${item?.productId} is not a plan`)
    const acknowledgeUrl = `${purchasesUrl}/subscriptions/${item.productId}/tokens/${purchaseToken}:acknowledge`
    const acknowledgePurchase = async () =>
      void (await requestStore(
        acknowledgeUrl,
        { method: 'POST', headers, body: '{}' },
        z.unknown()
      ))
    return {
      id: purchaseToken,
      plan,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      paymentId: item.latestSuccessfulOrderId,
      expiresAt: item.expiryTime,
      isActive: PAID_STATES.includes(purchase.subscriptionState),
      replacedId: purchase.linkedPurchaseToken,
      ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
        acknowledgePurchase,
      }),
    }
  }
}
