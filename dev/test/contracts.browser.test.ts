import { describeContracts } from '@tadween/mobile/test/contracts/describeContracts.ts'
import PostalMime from 'postal-mime'
import { createRoot } from 'react-dom/client'
import { onTestFinished, vi } from 'vitest'
import { createPlatformServices } from '../preview/createPlatformServices.ts'
import { createSimulator } from '../preview/simulator/createSimulator.ts'
import { notificationTapEvents } from '../preview/simulator/deviceEvents.ts'

const services = createPlatformServices()
const { deviceStore, ...simulator } = createSimulator(services)

function interceptDownloads() {
  const clickLink = vi.spyOn(HTMLAnchorElement.prototype, 'click').mockImplementation(() => {})
  return async function readLastDownload() {
    const { download, href } = clickLink.mock.contexts.at(-1)
    return { fileName: download, content: await (await fetch(href)).text() }
  }
}

function selectFile(selection) {
  vi.spyOn(HTMLInputElement.prototype, 'click').mockImplementation(function () {
    const transfer = new DataTransfer()
    if (selection) transfer.items.add(new File([selection.bytes], selection.fileName))
    this.files = transfer.files
    this.dispatchEvent(new Event(selection ? 'change' : 'cancel'))
  })
}

describeContracts(() => {
  localStorage.clear()
  deviceStore.setState(deviceStore.getInitialState())
  onTestFinished(() => void vi.restoreAllMocks())
  const readLastDownload = interceptDownloads()
  const listShownNotifications = () => deviceStore.getState().shownNotifications

  return {
    services,
    selectFile,
    openLink: simulator.openLink,
    failCapture: simulator.failCapture,
    approvePendingPurchase: simulator.approvePendingPurchase,
    readSharedItem: readLastDownload,
    // The simulated fault ends with the segment.
    repairCapture() {},
    act: (update) => update(),
    waitUntil: (assertion) => vi.waitFor(assertion, { timeout: 30_000 }),
    render(element) {
      const root = createRoot(document.createElement('div'))
      root.render(element)
      onTestFinished(() => root.unmount())
    },
    setForeground: (isForeground) => deviceStore.setState({ isScreenLocked: !isForeground }),
    setOnline: (isOnline) => deviceStore.setState({ isAirplaneMode: !isOnline }),
    setInCall: (isInCall) => deviceStore.setState({ isInCall }),
    setStorageFull: (isFull) =>
      deviceStore.setState({ storageLevel: isFull ? 'full' : 'available' }),
    setPurchaseOutcome: (purchaseOutcome) => deviceStore.setState({ purchaseOutcome }),
    blockPermission: (name) => simulator.setPermission(name, 'blocked'),
    tapWidget: ({ ageMs = 0 } = {}) =>
      deviceStore.setState({ widgetTappedAtMs: Date.now() - ageMs }),
    listShownNotificationIds: () => listShownNotifications().map(({ id }) => id),
    tapNotification: (id) =>
      notificationTapEvents.emit(listShownNotifications().find((shown) => shown.id === id).url),
    async readCalendarEvent() {
      const { content } = await readLastDownload()
      const [, year, month, day, hour, minute] = /DTSTART:(....)(..)(..)T(..)(..)00Z/.exec(content)
      const title = /SUMMARY:(.*)/.exec(content)[1]
      return { title, startMs: Date.UTC(year, month - 1, day, hour, minute) }
    },
    async readMailDraft() {
      const { subject, text, attachments } = await PostalMime.parse(
        (await readLastDownload()).content
      )
      const [{ filename, content }] = attachments
      return {
        subject,
        body: text.trim(),
        fileName: filename,
        content: new TextDecoder().decode(content),
      }
    },
  }
})
