import type { PlatformServices } from '@tadween/mobile/platform/PlatformServices.ts'
import { seedDatabase } from '../seeding/seedDatabase.ts'
import { fakeBilling } from '../services/billing.ts'
import { captureFailureEvents, linkEvents, recorderEvents } from './deviceEvents.ts'
import { deviceStore, setPermission } from './deviceState.ts'
import { relaunchWithTask } from './launchTasks.ts'

/** The controls of the simulated phone, used by the panel and by the tests. */
export function createSimulator(platformServices: PlatformServices) {
  return {
    platformServices,
    deviceStore,
    setPermission,
    relaunchWithTask,
    seedDatabase,
    openLink: linkEvents.emit,
    failCapture: captureFailureEvents.emit,
    approvePendingPurchase: fakeBilling.approvePendingPurchase,
    tapWidget() {
      deviceStore.setState({ isScreenLocked: false, widgetTappedAtMs: Date.now() })
      linkEvents.emit('tadween://record')
    },
    sendRecorderCommand(command: 'pause' | 'resume' | 'stop') {
      recorderEvents.emit({ type: 'command', command })
    },
  }
}

export type Simulator = ReturnType<typeof createSimulator>

declare global {
  interface Window {
    simulator: Simulator
  }
  interface WindowEventMap {
    simulatorready: CustomEvent<Simulator>
  }
}
