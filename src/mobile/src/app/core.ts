import { entitlementSchema } from '@tadween/domain/api/entitlement.ts'
import { healthSchema } from '@tadween/domain/api/health.ts'
import { QueryClient } from '@tanstack/react-query'
import { loadCachedResource } from '#src/api/cachedResource.ts'
import { createApiClient } from '#src/api/client.ts'
import { loadServerClock } from '#src/api/serverClock.ts'
import { createFeedback } from '#src/components/feedback/feedback.ts'
import { openDatabase } from '#src/db/database.ts'
import { refreshQueriesOnWrite } from '#src/db/useDatabaseQuery.ts'
import { loadSession } from '#src/features/auth/session.ts'
import { loadSettings } from '#src/features/settings/settingsService.ts'
import { createI18n } from '#src/i18n/createI18n.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import { createDeviceStateStore } from './deviceState.ts'

/** What every feature's service is built on. It imports no view, so it also runs in Node. */
export type AppCore = Awaited<ReturnType<typeof createAppCore>>

export async function createAppCore(platform: PlatformServices) {
  const clock = await loadServerClock(platform.settingsStore)
  const [database, settings, session] = await Promise.all([
    openDatabase(platform.sqlite, clock.getNowMs),
    loadSettings(platform, clock),
    loadSession(platform, clock),
  ])
  const api = createApiClient(session.transport)
  const [i18n, entitlement, health] = await Promise.all([
    createI18n(settings, platform.device),
    loadCachedResource(api, platform.settingsStore, '/entitlement', entitlementSchema),
    loadCachedResource(api, platform.settingsStore, '/health', healthSchema),
  ])
  const deviceState = createDeviceStateStore(platform)
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  })
  refreshQueriesOnWrite(database, queryClient)

  /** Calls `listener` whenever requests that could not be sent may now succeed. */
  function subscribeToReconnect(listener: () => void): void {
    deviceState.subscribe((state, previousState) => {
      const hasResumed = state.isForeground && !previousState.isForeground
      if (state.isOnline && (hasResumed || !previousState.isOnline)) listener()
    })
    session.store.subscribe((state, previousState) => {
      if (state.canSendRequests && !previousState.canSendRequests) listener()
    })
  }

  return {
    platform,
    clock,
    database,
    settings,
    session,
    api,
    i18n,
    entitlement,
    health,
    deviceState,
    queryClient,
    feedback: createFeedback(i18n),
    subscribeToReconnect,
  }
}
