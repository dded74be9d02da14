import { Platform } from 'react-native'
import { RecordingNotificationManager } from 'react-native-audio-api'
import type { RecordingNotificationText } from '#src/platform/services/audio.ts'

/** The notification starts the service without which Android records silence in the background. */
export async function showRecordingNotification(
  text: RecordingNotificationText,
  { isPaused }: { isPaused: boolean }
): Promise<void> {
  if (Platform.OS !== 'android') return
  await RecordingNotificationManager.show({
    title: isPaused ? text.pausedTitle : text.recordingTitle,
    contentText: text.body,
    paused: isPaused,
    pauseActionTitle: text.pauseAction,
    resumeActionTitle: text.resumeAction,
    stopActionTitle: text.stopAction,
    showStopAction: true,
    usesChronometer: true,
    smallIconResourceName: 'ic_mark',
    deepLinkUri: 'tadween://record',
  })
}

export async function hideRecordingNotification(): Promise<void> {
  if (Platform.OS === 'android') await RecordingNotificationManager.hide()
}

/** Each button acts on the native recorder before `listener` is called. */
export function addCommandListener(listener: (command: 'pause' | 'resume' | 'stop') => void) {
  const manager = RecordingNotificationManager
  manager.addEventListener('recordingNotificationPause', () => listener('pause'))
  manager.addEventListener('recordingNotificationResume', () => listener('resume'))
  manager.addEventListener('recordingNotificationStop', () => listener('stop'))
}
