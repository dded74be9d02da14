import {
  RECORD_REQUEST_TIMEOUT_MS,
  type LinkService,
} from '@tadween/mobile/platform/services/device.ts'
import { linkEvents, notificationTapEvents } from '../simulator/deviceEvents.ts'
import { deviceStore, selectIsForeground } from '../simulator/deviceState.ts'

const initialUrl =
  location.pathname === '/' ? null : `tadween:/${location.pathname}${location.search}`

/** In a browser React Navigation follows the history and ignores its `subscribe` option. */
function pushLinkToHistory(url: string) {
  const path = url.replace('tadween://', '/')
  if (path === location.pathname + location.search) return
  history.pushState(null, '', path)
  dispatchEvent(new PopStateEvent('popstate'))
}

linkEvents.subscribe(pushLinkToHistory)
notificationTapEvents.subscribe(pushLinkToHistory)

export const links: LinkService = {
  getInitialUrl: async () => initialUrl,
  subscribeToUrls: linkEvents.subscribe,
  async consumeRecordRequest() {
    const state = deviceStore.getState()
    if (state.widgetTappedAtMs === null || !selectIsForeground(state)) return false
    deviceStore.setState({ widgetTappedAtMs: null })
    return Date.now() - state.widgetTappedAtMs <= RECORD_REQUEST_TIMEOUT_MS
  },
  subscribeToRecordRequests: (listener) =>
    deviceStore.subscribe(
      (state) => state.widgetTappedAtMs,
      (tappedAtMs) => {
        if (tappedAtMs !== null) listener()
      }
    ),
}
