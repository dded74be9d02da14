import { createApp } from '@tadween/mobile/App.tsx'
import type { Root } from 'react-dom/client'
import { Notice } from './controls/Notice.tsx'
import { createPlatformServices } from './createPlatformServices.ts'
import { createSimulator } from './simulator/createSimulator.ts'
import { takeLaunchTask } from './simulator/launchTasks.ts'
import { SystemOverlay } from './simulator/SystemOverlay.tsx'

export async function launchApp(root: Root): Promise<void> {
  const runLaunchTask = takeLaunchTask()
  if (runLaunchTask) {
    root.render(<Notice textKey="preparing" />)
    await runLaunchTask().catch((error: unknown) => {
      root.render(<Notice textKey="preparationFailed" detail={String(error)} />)
      throw error
    })
  }

  const platformServices = createPlatformServices()
  // With `?stopped` the device runs without the app, which leaves its storage free for seeding.
  if (location.search !== '?stopped') {
    const App = createApp(platformServices)
    // A phone has its fonts before the first frame.
    await Promise.all([...document.fonts].map((font) => font.load()))
    root.render(
      <>
        <App />
        <SystemOverlay />
      </>
    )
  }
  window.simulator = createSimulator(platformServices)
  parent.dispatchEvent(new CustomEvent('simulatorready', { detail: window.simulator }))
}
