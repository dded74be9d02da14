import type { Entitlement } from '@tadween/domain/api/entitlement.ts'
import type { Health } from '@tadween/domain/api/health.ts'
import { getCurrentEntitlement } from '@tadween/domain/rules/allowance.ts'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'

/** The last known balance. Before the server's first answer it is the unused free allowance. */
export function useEntitlement(): Entitlement {
  const { entitlement, clock } = useApp()
  return getCurrentEntitlement(useStore(entitlement.store).value, new Date(clock.getNowMs()))
}

/** Null until the server has answered once. */
export function useHealth(): Health | null {
  return useStore(useApp().health.store).value
}
