import { vi } from 'vitest'
import { audioFiles } from './doubles/audioFiles.ts'
import * as audioPlayback from './doubles/audioPlayback.ts'
import { audioRecording } from './doubles/audioRecording.ts'
import { calendarEvents } from './doubles/calendarEvents.ts'
import { documentPicker, imagePicker, share } from './doubles/fileExchange.ts'
import { fileSystem } from './doubles/fileSystem.ts'
import { expo } from './doubles/localModules.ts'
import { notifee } from './doubles/notifee.ts'
import { permissions } from './doubles/permissions.ts'
import { htmlToPdf, imageManipulator } from './doubles/rendering.ts'
import { asyncStorage, keychain, sqlite } from './doubles/stores.ts'
import { localization, netInfo, reactNative } from './doubles/system.ts'

vi.doMock('@dr.pogodin/react-native-fs', () => fileSystem)
vi.doMock('@notifee/react-native', () => notifee)
vi.doMock('@react-native-async-storage/async-storage', () => ({ default: asyncStorage }))
vi.doMock('@react-native-community/netinfo', () => ({ default: netInfo }))
vi.doMock('@react-native-documents/picker', () => documentPicker)
vi.doMock('expo', () => expo)
vi.doMock('expo-image-manipulator', () => imageManipulator)
vi.doMock('expo-image-picker', () => imagePicker)
vi.doMock('expo-localization', () => localization)
vi.doMock('expo-sqlite', () => sqlite)
vi.doMock('react-native', () => reactNative)
vi.doMock('react-native-audio-api', () => ({ ...audioFiles, ...audioPlayback, ...audioRecording }))
vi.doMock('react-native-calendar-events', () => ({ default: calendarEvents }))
vi.doMock('react-native-html-to-pdf', () => htmlToPdf)
vi.doMock('react-native-keychain', () => keychain)
vi.doMock('react-native-permissions', () => permissions)
vi.doMock('react-native-share', () => share)
vi.doMock('react-native-webview', () => ({ WebView: 'WebView' }))
