import { createContext, use } from 'react'
import type { AppServices } from './services.ts'

export const AppContext = createContext<AppServices | null>(null)

export function useApp(): AppServices {
  const services = use(AppContext)
  if (!services) throw new Error('useApp must be called inside AppContext')
  return services
}
