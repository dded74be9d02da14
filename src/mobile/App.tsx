import { useEffect, useState, type ComponentType } from 'react'
import { AppProviders } from '#src/app/AppProviders.tsx'
import { startAppServices, type AppServices } from '#src/app/services.ts'
import { StartupError } from '#src/app/StartupError.tsx'
import { AppNavigation } from '#src/navigation/AppNavigation.tsx'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'

/** Starts the app's services on `platformServices` and returns its root component. */
export function createApp(platformServices: PlatformServices): ComponentType {
  const startup = startAppServices(platformServices).catch((error: unknown) => {
    console.error(error)
    return 'failed' as const
  })

  return function App() {
    const [services, setServices] = useState<AppServices | 'failed' | null>(null)
    useEffect(() => void startup.then(setServices), [])

    if (services === null) return null
    if (services === 'failed') return <StartupError />
    return (
      <AppProviders services={services}>
        <AppNavigation />
      </AppProviders>
    )
  }
}
