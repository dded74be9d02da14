import { signInSchema, tokenPairSchema, type Account } from '@tadween/domain/api/auth.ts'
import { createId } from '@tadween/domain/ids.ts'
import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore } from 'zustand'
import { createApiClient } from '#src/api/client.ts'
import { ApiError } from '#src/api/errors.ts'
import type { ServerClock } from '#src/api/serverClock.ts'
import { createTransport, type Transport } from '#src/api/transport.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import type { KeyValueStore } from '#src/platform/services/storage.ts'

const DEVICE_ID_KEY = 'deviceId'
const CREDENTIALS_KEY = 'credentials'

const credentialsSchema = signInSchema.extend({
  /** `deleted` lasts until the account's data on this phone has moved to the guest. */
  status: z.enum(['adopting', 'signedIn', 'expired', 'deleted']),
})

type Credentials = z.infer<typeof credentialsSchema>

export interface SessionState {
  status: 'guest' | Credentials['status']
  account: Account | null
  /** The outboxes wait while this is false. */
  canSendRequests: boolean
}

export type Session = Awaited<ReturnType<typeof loadSession>>

async function loadDeviceId(keychain: KeyValueStore): Promise<string> {
  const storedId = await keychain.getItem(DEVICE_ID_KEY)
  if (storedId) return storedId
  const deviceId = createId()
  await keychain.setItem(DEVICE_ID_KEY, deviceId)
  return deviceId
}

function createState(credentials: Credentials | null): SessionState {
  const { status = 'guest', account = null } = credentials ?? {}
  return { status, account, canSendRequests: status === 'guest' || status === 'signedIn' }
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401
}

export function createSignedOutError(accountId: string | undefined): ApiError {
  return new ApiError(401, 'sign_in_required', `Account ${accountId} is not signed in`)
}

export async function loadSession(platform: PlatformServices, clock: ServerClock) {
  const { keychain } = platform
  const deviceTransport = createTransport(platform, await loadDeviceId(keychain), clock)
  const deviceApi = createApiClient(deviceTransport)
  const storedText = await keychain.getItem(CREDENTIALS_KEY)
  let credentials = credentialsSchema.safeParse(JSON.parse(storedText ?? 'null')).data ?? null
  const store = createStore(() => createState(credentials))
  const guestRequests = new Set<Promise<unknown>>()
  const runKeychainUpdate = pLimit(1)
  let activeRefresh: Promise<void> | null = null
  let activeAdoption: Promise<void> | null = null

  /** Tokens reach the keychain before their first use, which invalidates the previous pair. */
  function updateCredentials(
    update: (current: Credentials | null) => Credentials | null
  ): Promise<void> {
    return runKeychainUpdate(async () => {
      const next = update(credentials)
      if (next === credentials) return
      if (next) await keychain.setItem(CREDENTIALS_KEY, JSON.stringify(next))
      else await keychain.removeItem(CREDENTIALS_KEY)
      credentials = next
      store.setState(createState(next))
    })
  }

  function requireCredentials(accountId: string): Credentials {
    if (credentials?.account.id !== accountId) throw createSignedOutError(accountId)
    return credentials
  }

  async function refreshTokens({ refreshToken }: Credentials): Promise<void> {
    const changes = await deviceApi
      .requestJson(
        { method: 'POST', path: '/auth/refresh', json: { refreshToken } },
        tokenPairSchema
      )
      .catch((error: unknown) => {
        if (!isUnauthorized(error)) throw error
        return { status: error.code === 'account_deleted' ? 'deleted' : 'expired' } as const
      })
    await updateCredentials((current) =>
      current?.refreshToken === refreshToken ? { ...current, ...changes } : current
    )
  }

  /** Never sends a request as anyone but `accountId`, whoever signs in meanwhile. */
  function createAccountTransport(accountId: string): Transport {
    return async (request, readBody) => {
      const sendRequest = ({ accessToken }: Credentials) =>
        deviceTransport(
          { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } },
          readBody
        )
      const sent = requireCredentials(accountId)
      const isStale = () => requireCredentials(accountId).accessToken === sent.accessToken
      try {
        return await sendRequest(sent)
      } catch (error) {
        if (!isUnauthorized(error) || sent.status === 'expired') throw error
        if (isStale())
          await (activeRefresh ??= refreshTokens(sent).finally(() => (activeRefresh = null)))
        if (isStale()) throw error
        return sendRequest(requireCredentials(accountId))
      }
    }
  }

  async function adoptGuest(accountId: string): Promise<void> {
    // A guest request that arrived after the adoption would leave its job or audio with the guest.
    await Promise.allSettled(guestRequests)
    await createApiClient(createAccountTransport(accountId)).sendRequest({
      method: 'POST',
      path: '/account/adopt',
    })
    await updateCredentials((current) =>
      current?.account.id === accountId && current.status === 'adopting'
        ? { ...current, status: 'signedIn' }
        : current
    )
  }

  async function completeAdoption(): Promise<void> {
    if (credentials?.status !== 'adopting') return
    await (activeAdoption ??= adoptGuest(credentials.account.id).finally(
      () => (activeAdoption = null)
    ))
  }

  /** Sends as whoever is signed in, or as the guest. */
  const transport: Transport = async (request, readBody) => {
    if (credentials) {
      const accountTransport = createAccountTransport(credentials.account.id)
      await completeAdoption()
      return accountTransport(request, readBody)
    }
    const response = deviceTransport(request, readBody)
    guestRequests.add(response)
    return response.finally(() => guestRequests.delete(response))
  }

  return {
    store,
    transport,
    deviceApi,
    createAccountTransport,
    completeAdoption,
    updateCredentials,
  }
}
