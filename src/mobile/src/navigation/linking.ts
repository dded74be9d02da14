import type { LinkingOptions } from '@react-navigation/native'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import type { StackParams } from './routes.ts'

export const LINK_PREFIX = 'tadween://'

export function createLinking({
  links,
  notifications,
}: PlatformServices): LinkingOptions<StackParams> {
  return {
    prefixes: [LINK_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Home: '', Tasks: 'tasks', Calendar: 'calendar', Settings: 'settings' } },
        Recorder: 'record',
        RecordingDetail: { path: 'recordings/:recordingId', parse: { positionMs: Number } },
        MinutesEditor: 'recordings/:recordingId/minutes',
        Export: 'recordings/:recordingId/export',
        TemplatePicker: 'templates',
        Branding: 'branding',
        TaskEditor: 'task/:taskId?',
        EventDetail: 'events/:eventId',
        EventEditor: 'event-editor/:eventId?',
        Account: 'account',
        Plans: 'plans',
        Backup: 'backup',
      },
    },
    getInitialURL: async () => (await notifications.getInitialUrl()) ?? links.getInitialUrl(),
    subscribe(listener) {
      const subscriptions = [
        links.subscribeToUrls(listener),
        notifications.subscribeToTaps(listener),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}
