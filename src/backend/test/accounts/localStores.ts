import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { serve } from '@hono/node-server'
import { PLAN_PRODUCT_IDS } from '@tadween/domain/api/billing.ts'
import { Hono } from 'hono'
import { jwtVerify } from 'jose'
import { createAppStoreVerifier } from '#src/features/billing/appStore.ts'
import { createGooglePlayVerifier } from '#src/features/billing/googlePlay.ts'
import { createCertificateChain } from './certificateChain.ts'
import { DAY_MS } from './testClock.ts'

export const CYCLE_MS = 30 * DAY_MS

const APP_ID = 'app.tadween'
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`
const GRACE_PERIOD_MS = 6 * DAY_MS
const APPLE_STATUSES = { active: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 }
const PLAY_STATES = {
  active: 'ACTIVE',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
}

/** Serves both stores' server APIs on a free loopback port, and returns the real verifiers for it. */
export async function startLocalStores({ getNowMs }) {
  const chain = createCertificateChain()
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const playAccessToken = randomUUID()
  const subscriptions = new Map()
  const outage = { isActive: false }

  function getState({ state, paidAtMs }) {
    return state === 'active' && paidAtMs + CYCLE_MS <= getNowMs() ? 'expired' : state
  }

  function createTransaction({ id, plan, accountId, paidAtMs, state, isTest }) {
    return {
      bundleId: APP_ID,
      environment: isTest ? 'Sandbox' : 'Production',
      originalTransactionId: id,
      transactionId: `${id}-${paidAtMs}`,
      productId: PLAN_PRODUCT_IDS[plan] ?? plan,
      type: 'Auto-Renewable Subscription',
      appAccountToken: accountId?.toUpperCase(),
      purchaseDate: paidAtMs,
      expiresDate: paidAtMs + CYCLE_MS,
      revocationDate: state === 'refunded' ? getNowMs() : undefined,
      signedDate: getNowMs(),
    }
  }

  const app = new Hono()
    .onError((_error, c) => c.json({}, 401))
    .use((c, next) => (outage.isActive ? c.json({}, 503) : next()))
    .get('/:environment/inApps/v1/subscriptions/:id', async (c) => {
      const token = c.req.header('Authorization').replace('Bearer ', '')
      await jwtVerify(token, appleKeys.publicKey, {
        audience: 'appstoreconnect-v1',
        issuer: 'issuer',
        requiredClaims: ['bid', 'iat', 'exp'],
      })
      const subscription = subscriptions.get(c.req.param('id'))
      const transaction = createTransaction(subscription)
      const { environment, signedDate, expiresDate } = transaction
      if (environment !== c.req.param('environment')) return c.json({ errorCode: 4040010 }, 404)
      const lastTransaction = {
        originalTransactionId: subscription.id,
        status: APPLE_STATUSES[getState(subscription)],
        signedTransactionInfo: await chain.signPayload(transaction),
        signedRenewalInfo: await chain.signPayload({
          environment,
          signedDate,
          gracePeriodExpiresDate: expiresDate + GRACE_PERIOD_MS,
        }),
      }
      return c.json({
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
      })
    })
    .post('/token', async (c) => {
      const { assertion } = await c.req.parseBody()
      await jwtVerify(assertion, googleKeys.publicKey, {
        audience: c.req.url,
        issuer: 'billing@example.com',
        requiredClaims: ['scope', 'iat', 'exp'],
      })
      return c.json({ access_token: playAccessToken, expires_in: 3599, token_type: 'Bearer' })
    })
    .use(`${PLAY_PATH}/*`, (c, next) =>
      c.req.header('Authorization') === `Bearer ${playAccessToken}` ? next() : c.json({}, 401)
    )
    .get(`${PLAY_PATH}/subscriptionsv2/tokens/:token`, (c) => {
      const subscription = subscriptions.get(c.req.param('token'))
      if (!subscription) return c.json({ error: { code: 400, message: 'Invalid Value' } }, 400)
      const { productId, transactionId, expiresDate } = createTransaction(subscription)
      const { state, accountId, isAcknowledged, isTest, replacedId } = subscription
      const expiryTime = new Date(expiresDate + (state === 'grace' ? GRACE_PERIOD_MS : 0))
      return c.json({
        subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[getState(subscription)]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
        linkedPurchaseToken: replacedId,
        testPurchase: isTest ? {} : undefined,
        lineItems: [
          {
            productId,
            ...(state !== 'pending' && { expiryTime, latestSuccessfulOrderId: transactionId }),
          },
        ],
      })
    })
    .post(`${PLAY_PATH}/subscriptions/:productId/tokens/:action`, (c) => {
      subscriptions.get(c.req.param('action').match(/^(.+):acknowledge$/)[1]).isAcknowledged = true
      return c.body(null, 204)
    })
  const httpServer = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 })
  await once(httpServer, 'listening')
  const apiUrl = `http://127.0.0.1:${httpServer.address().port}`

  return {
    chain,
    outage,
    createTransaction,
    createVerifiers: ({
      allowsTestPurchases = false,
      rootCertificate = chain.rootCertificate,
    } = {}) => ({
      app_store: createAppStoreVerifier({
        bundleId: APP_ID,
        appAppleId: 1,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: appleKeys.privateKey,
        apiUrls: { production: `${apiUrl}/Production`, sandbox: `${apiUrl}/Sandbox` },
        rootCertificate,
        allowsTestPurchases,
      }),
      google_play: createGooglePlayVerifier({
        packageName: APP_ID,
        clientEmail: 'billing@example.com',
        privateKey: googleKeys.privateKey,
        tokenUrl: `${apiUrl}/token`,
        apiUrl,
        allowsTestPurchases,
      }),
    }),
    /** Changing the returned `subscription` changes what the store answers. */
    async purchasePlan(store, fields) {
      const subscription = {
        id: randomUUID(),
        plan: 'starter',
        state: 'active',
        paidAtMs: getNowMs(),
        ...fields,
      }
      subscriptions.set(subscription.id, subscription)
      const receipt =
        store === 'app_store'
          ? await chain.signPayload(createTransaction(subscription))
          : subscription.id
      return { subscription, receipt: { store, receipt } }
    },
    close: () => httpServer.close(),
  }
}
