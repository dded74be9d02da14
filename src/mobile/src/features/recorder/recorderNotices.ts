import type { AppCore } from '#src/app/core.ts'
import { LINK_PREFIX } from '#src/navigation/linking.ts'
import type { RecordingNotificationText } from '#src/platform/services/audio.ts'

const NOTIFICATION_ID = 'recorder'
const PERMISSION_REQUESTED_KEY = 'recorderNotificationsRequested'

export type RecorderNotice = 'limitReached' | 'storageLow' | 'saveFailed' | 'recovered'

/** Tells the user what happened to a recording, also while the phone is locked on the table. */
export function createRecorderNotices({ i18n, feedback, deviceState, platform }: AppCore) {
  function notifyInBackground(title: string, body: string, path: string): void {
    if (deviceState.getState().isForeground) return
    platform.notifications
      .show({
        id: NOTIFICATION_ID,
        title,
        body,
        url: LINK_PREFIX + path,
        channelName: i18n.t('recorder.title'),
      })
      .catch(console.warn)
  }

  return {
    getNotificationText: (): RecordingNotificationText => ({
      recordingTitle: i18n.t('recorder.statuses.recording'),
      pausedTitle: i18n.t('recorder.statuses.paused'),
      body: i18n.t('recorder.notificationBody'),
      pauseAction: i18n.t('recorder.pause'),
      resumeAction: i18n.t('recorder.resume'),
      stopAction: i18n.t('recorder.stop'),
    }),

    /** Called after a recording has started, so that the prompt never delays one. */
    async requestPermissionOnce(): Promise<void> {
      if (await platform.settingsStore.getItem(PERMISSION_REQUESTED_KEY)) return
      await platform.settingsStore.setItem(PERMISSION_REQUESTED_KEY, 'true')
      await platform.permissions.request('notifications')
    },

    showNotice(notice: RecorderNotice): void {
      const title = i18n.t(`recorder.notices.${notice}.title`)
      const message = i18n.t(`recorder.notices.${notice}.message`)
      notifyInBackground(title, message, '')
      void feedback.requestConfirmation({
        title,
        message,
        confirmLabel: i18n.t('common.ok'),
        cancelLabel: null,
      })
    },

    showDiscardNotice: () => feedback.showToast(i18n.t('recorder.tooShort')),
    offerResume: () =>
      notifyInBackground(
        i18n.t('recorder.statuses.paused'),
        i18n.t('recorder.tapToResume'),
        'record'
      ),
    withdrawResumeOffer: () =>
      void platform.notifications.cancel(NOTIFICATION_ID).catch(console.warn),
  }
}
