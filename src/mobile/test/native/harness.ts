import { act } from 'react'
import { create } from 'react-test-renderer'
import { onTestFinished, vi } from 'vitest'
import { audioInput, pressNotificationButton } from './doubles/audioRecording.ts'
import { deviceCalendar } from './doubles/calendarEvents.ts'
import { fileExchange } from './doubles/fileExchange.ts'
import { completePurchase, moduleState } from './doubles/localModules.ts'
import { notificationCenter, tapNotification } from './doubles/notifee.ts'
import { phone, resetPhone } from './doubles/phone.ts'
import { emitNetworkState } from './doubles/system.ts'
import './installDoubles.ts'

const { createNativeServices } = await import('#src/platform/native/createNativeServices.ts')

export const OPERATING_SYSTEMS = ['ios', 'android']
const TRUETYPE_SIGNATURE = '\0\x01\0\0\0\0'
const MAX_WAIT_STEP_COUNT = 600

export const launchApp = () => createNativeServices('https://api.example.com/')

/** The native adapters over the library doubles, on a fake clock. */
export function createNativeHarness(os) {
  vi.useFakeTimers({
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  })
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true)
  vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true)
  onTestFinished(() => void vi.useRealTimers())
  resetPhone(os)
  for (const fileName of ['Amiri_400Regular.ttf', 'Amiri_700Bold.ttf']) {
    const directory = os === 'ios' ? '/bundle' : '/assets/fonts'
    phone.files.set(`${directory}/${fileName}`, Buffer.from(TRUETYPE_SIGNATURE + fileName))
  }
  const openLink = (url) => phone.events.emit('url', { url })

  return {
    services: launchApp(),
    act,
    openLink,
    tapNotification,
    pressNotificationButton,
    async waitUntil(assertion) {
      for (let stepIndex = 0; stepIndex < MAX_WAIT_STEP_COUNT; stepIndex++) {
        try {
          return await assertion()
        } catch {
          await vi.advanceTimersByTimeAsync(100)
        }
      }
      return assertion()
    },
    render: (element) => act(async () => create(element)),
    setForeground(isForeground) {
      for (const state of ['inactive', isForeground ? 'active' : 'background']) {
        phone.appState = state
        phone.events.emit('appState', state)
      }
    },
    setOnline(isOnline) {
      phone.isConnected = isOnline
      emitNetworkState()
    },
    setInCall(isInCall) {
      phone.isInCall = isInCall
      const event = { type: isInCall ? 'began' : 'ended', shouldResume: !isInCall }
      if (audioInput.isObservingInterruptions) phone.events.emit('interruption', event)
    },
    failCapture: () => (audioInput.fault = 'broken'),
    repairCapture: () => (audioInput.fault = null),
    setStorageFull: (isStorageFull) => (phone.isStorageFull = isStorageFull),
    blockPermission: (name) => phone.permissions.set(name, 'blocked'),
    tapWidget({ ageMs = 0 } = {}) {
      moduleState.requestTimeMs = Date.now() - ageMs
      phone.events.emit('onRequest')
    },
    listShownNotificationIds: () => [...notificationCenter.shown.keys()],
    readCalendarEvent(id) {
      const { title, startDate } = deviceCalendar.events.get(id)
      return { title, startMs: Date.parse(startDate) }
    },
    selectFile: (selection) => (fileExchange.selection = selection),
    readSharedItem: () => fileExchange.sharedItems.at(-1),
    readMailDraft: () => fileExchange.sharedItems.find(({ target }) => target === 'mail'),
    setPurchaseOutcome: (outcome) => (moduleState.purchaseOutcome = outcome),
    approvePendingPurchase: () => phone.events.emit('onTransaction', completePurchase()),
  }
}
