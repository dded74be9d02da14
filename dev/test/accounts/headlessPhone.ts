import { createEmailAddress, readSignInCode } from '@tadween/backend/test/accounts.ts'
import type { PlatformServices } from '@tadween/mobile/platform/PlatformServices.ts'
import { createAppCore } from '@tadween/mobile/app/core.ts'
import { startAccountService } from '@tadween/mobile/features/auth/accountService.ts'
import { startBackup } from '@tadween/mobile/features/backup/backupService.ts'
import { startPlans } from '@tadween/mobile/features/plans/plansService.ts'
import { startProcessing } from '@tadween/mobile/features/processing/processingService.ts'
import { createFakeBilling, type PurchaseOutcome } from '../../billing/fakeBilling.ts'
import { createPhoneStorage, type PhoneStorage } from './phoneStorage.ts'

interface PhoneRequest {
  /** The method and path, such as `POST /backup/changes`. */
  route: string
  init: RequestInit
}

interface PhoneConditions {
  /** Decides whether and when each request is sent, and what comes back. */
  interceptRequest?: (
    request: PhoneRequest,
    sendRequest: () => Promise<Response>
  ) => Promise<Response>
  /** The error that remains in the app's clock after its correction to the server's. */
  clockSkewMs?: number
  purchaseOutcome?: PurchaseOutcome
}

export type HeadlessPhone = Awaited<ReturnType<typeof startHeadlessPhone>>

/** Runs the app's services, without screens, in this process. Pass `storage` again to relaunch. */
export async function startHeadlessPhone(
  serverUrl: string,
  existingStorage?: PhoneStorage,
  conditions: PhoneConditions = {}
) {
  const storage = existingStorage ?? (await createPhoneStorage())
  const networkListeners: ((isOnline: boolean) => void)[] = []
  const foregroundListeners: ((isForeground: boolean) => void)[] = []
  let isKilled = false

  /** After a kill no call into the device returns, so the app's code stops where it is. */
  function suspendOnKill<Service extends object>(service: Service): Service {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      (...args: unknown[]) => (isKilled ? new Promise(() => {}) : method(...args)),
    ])
    return Object.fromEntries(methods)
  }

  function fetchResponse(url: string, init: RequestInit): Promise<Response> {
    async function sendRequest() {
      const response = await fetch(url, init)
      const headers = new Headers(response.headers)
      headers.set('Date', new Date(Date.now() + (conditions.clockSkewMs ?? 0)).toUTCString())
      return Object.defineProperty(response, 'headers', { value: headers })
    }
    const route = `${init.method} ${url.replace(serverUrl, '')}`
    return conditions.interceptRequest?.({ route, init }, sendRequest) ?? sendRequest()
  }

  const billing = createFakeBilling({
    storage: storage.billingStore,
    getOutcome: () => conditions.purchaseOutcome ?? 'purchased',
    openSubscriptionSettings() {},
  })
  const platform: Partial<PlatformServices> = {
    serverUrl,
    billing,
    sqlite: suspendOnKill(storage.sqlite),
    files: suspendOnKill(storage.files),
    keychain: suspendOnKill(storage.keychain),
    settingsStore: suspendOnKill(storage.settingsStore),
    network: suspendOnKill({
      fetch: fetchResponse,
      subscribe: (listener) => (networkListeners.push(listener), () => {}),
    }),
    device: {
      getLanguageTag: () => 'en',
      getTimeZone: () => 'Asia/Riyadh',
      applyLanguage() {},
      subscribeToForeground: (listener) => (foregroundListeners.push(listener), () => {}),
    },
  }
  const core = await createAppCore(platform as PlatformServices)

  return {
    ...core,
    account: await startAccountService(core),
    backup: startBackup(core),
    plans: startPlans(core),
    processing: startProcessing(core),
    billing,
    storage,
    conditions,
    setOnline: (isOnline: boolean) => networkListeners.forEach((listener) => listener(isOnline)),
    async killApp(): Promise<void> {
      if (isKilled) return
      isKilled = true
      foregroundListeners.forEach((listener) => listener(false))
      // The savepoint opens a transaction when none is open, so that the rollback always has one.
      await storage.sqlite.executeQuery('savepoint kill; rollback', [])
    },
  }
}

/** Returns the email address. The server must run in this process. */
export async function signInPhone(phone: HeadlessPhone, email = createEmailAddress()) {
  await phone.account.requestCode(email)
  await phone.account.signIn({ email, code: readSignInCode(email) })
  await phone.session.completeAdoption()
  return email
}
