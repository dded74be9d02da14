import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export const DETAIL_TABS = ['transcript', 'summary', 'minutes', 'tasks'] as const
export type DetailTab = (typeof DETAIL_TABS)[number]

export type TabParams = {
  Home: undefined
  Tasks: undefined
  Calendar: undefined
  Settings: undefined
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Recorder: undefined
  /** With `positionMs` the screen plays from that moment. `query` filters the transcript. */
  RecordingDetail: { recordingId: string; tab?: DetailTab; positionMs?: number; query?: string }
  MinutesEditor: { recordingId: string }
  /** Without `recordingId` the picker sets the default template. */
  TemplatePicker: { recordingId?: string } | undefined
  Export: { recordingId: string }
  /** The preview and the suggested roles follow `templateId`, or else the default template. */
  Branding: { templateId?: string } | undefined
  /** Without `taskId` the screen creates a task, linked to `recordingId` when that is given. */
  TaskEditor: { taskId?: string; recordingId?: string } | undefined
  EventDetail: { eventId: string }
  EventEditor: { eventId?: string; start?: string } | undefined
  Account: undefined
  /** With `recordingId` a purchase returns to that recording. */
  Plans: { recordingId?: string } | undefined
  Backup: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
