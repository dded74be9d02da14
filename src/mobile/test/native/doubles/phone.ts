import { EventEmitter } from 'node:events'
import type { AppStateStatus } from 'react-native'

const createInitialState = () => ({
  appState: 'active' as AppStateStatus,
  isConnected: true,
  isInCall: false,
  isStorageFull: false,
  permissions: new Map<string, 'granted' | 'blocked'>(),
  files: new Map<string, Buffer>(),
  directories: new Set(['/documents', '/caches', '/bundle']),
  events: new EventEmitter(),
})

/** The state of the operating system, shared by the library doubles. */
export const phone = { os: 'ios' as 'ios' | 'android', ...createInitialState() }

const resetCallbacks: (() => void)[] = []

/** State that `resetPhone` restores before each test. */
export function defineState<State extends object>(createState: () => State): State {
  const state = createState()
  resetCallbacks.push(() => Object.assign(state, createState()))
  return state
}

export function resetPhone(os: typeof phone.os): void {
  Object.assign(phone, createInitialState(), { os })
  resetCallbacks.forEach((resetState) => resetState())
}

export function addPhoneListener<Payload>(eventName: string, listener: (payload: Payload) => void) {
  phone.events.on(eventName, listener)
  return { remove: () => void phone.events.off(eventName, listener) }
}

/** Any subset of a library's declared API. Names, parameters and result fields are checked. */
export type Double<Api> = Api extends abstract new (...args: never[]) => infer Instance
  ? Partial<Omit<Api, 'prototype'>> & { prototype?: Double<Instance> }
  : Api extends (...args: infer Args) => infer Result
    ? (...args: Args) => Double<Result>
    : Api extends Promise<infer Value>
      ? Promise<Double<Value>>
      : Api extends object
        ? { [Key in keyof Api]?: Double<Api[Key]> }
        : Api extends string
          ? `${Api}`
          : Api
