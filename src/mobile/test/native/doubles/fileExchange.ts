import type * as DocumentPicker from '@react-native-documents/picker'
import type * as ImagePicker from 'expo-image-picker'
import { basename, extname } from 'node:path/posix'
import type * as Share from 'react-native-share'
import { readPhoneFile, writePhoneFile } from './fileSystem.ts'
import { defineState, phone, type Double } from './phone.ts'

export const fileExchange = defineState(() => ({
  hasMailApp: true,
  selection: null as { fileName: string; bytes: Uint8Array } | null,
  sharedItems: [] as { target: string; fileName?: string; content?: string }[],
}))

function cacheSelection(): string {
  writePhoneFile('/caches/picked file', Buffer.from(fileExchange.selection?.bytes ?? []))
  return 'file:///caches/picked%20file'
}

export const documentPicker = {
  types: { audio: 'audio/*', video: 'video/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  async pick() {
    const { selection } = fileExchange
    if (!selection) throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' })
    return [{ uri: 'content://documents/1', name: selection.fileName }]
  },
  keepLocalCopy: async () => [
    phone.isStorageFull
      ? { status: 'error', copyError: 'The copy failed' }
      : { status: 'success', localUri: cacheSelection() },
  ],
} satisfies Double<typeof DocumentPicker>

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  async launchImageLibraryAsync() {
    const { selection } = fileExchange
    if (!selection) return { canceled: true, assets: null }
    return { canceled: false, assets: [{ uri: cacheSelection(), fileName: selection.fileName }] }
  },
} satisfies Double<typeof ImagePicker>

function deliverItem(target: 'sheet' | 'mail', options: Share.ShareOptions) {
  const { url, filename, subject, message } = options
  const item = { target, subject, body: message }
  if (!url) return void fileExchange.sharedItems.push({ ...item, content: message })
  const path = decodeURIComponent(new URL(url).pathname)
  if (phone.os === 'android' && !path.startsWith('/caches/')) throw new Error('The URI is null')
  const iosMailFileName = filename ? filename + extname(url) : basename(url)
  const fileName = phone.os === 'ios' && target === 'mail' ? iosMailFileName : basename(path)
  fileExchange.sharedItems.push({ ...item, fileName, content: readPhoneFile(path).toString() })
}

export const share = {
  Social: { Email: 'email' },
  default: {
    /** The user dismisses every share sheet. */
    async open(options) {
      deliverItem('sheet', options)
      if (options.failOnCancel !== false) throw new Error('User did not share')
      return { success: false }
    },
    async shareSingle(options) {
      if (!fileExchange.hasMailApp) throw new Error('Mail services are not available.')
      deliverItem('mail', options)
      return { success: true }
    },
  },
} satisfies Double<typeof Share>
