import type { RecorderEvent } from '@tadween/mobile/platform/services/audio.ts'
import type { Unsubscribe } from '@tadween/mobile/platform/services/device.ts'

function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    emit: (payload: Payload) => listeners.forEach((listener) => listener(payload)),
    subscribe(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

export const linkEvents = createEmitter<string>()
export const notificationTapEvents = createEmitter<string>()
export const recorderEvents = createEmitter<RecorderEvent>()
export const captureFailureEvents = createEmitter()
