import { moveFile } from '@dr.pogodin/react-native-fs'
import * as DocumentPicker from '@react-native-documents/picker'
import { createId } from '@tadween/domain/ids.ts'
import * as ImagePicker from 'expo-image-picker'
import type { PickerService } from '#src/platform/services/documents.ts'
import { writeToPath } from './files.ts'
import { parseFileUrl } from './paths.ts'
import { guardWrite } from './storageErrors.ts'

interface CachedFile {
  url: string
  fileName: string
}

async function pickAudio(): Promise<CachedFile | null> {
  const { pick, keepLocalCopy, types, errorCodes, isErrorWithCode } = DocumentPicker
  const [document] = await pick({ type: [types.audio, types.video] }).catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  })
  if (!document) return null
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: createId() }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') throw new Error(`Cannot copy the picked file: ${copy.copyError}`)
  return { url: copy.localUri, fileName: document.name ?? 'audio' }
}

/** The system's photo picker runs in its own process and needs no permission. */
async function pickImage(): Promise<CachedFile | null> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Makes iOS transcode HEIC to JPEG.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  })
  const asset = assets?.[0]
  return asset ? { url: asset.uri, fileName: asset.fileName ?? 'image' } : null
}

export const picker: PickerService = {
  async pickFile(kind) {
    const file = await guardWrite(kind === 'audio' ? pickAudio : pickImage)
    if (!file) return null
    // The audio library chooses its decoder by the extension.
    const extension = /\.[a-z0-9]+$/.exec(file.fileName.toLowerCase())?.[0] ?? ''
    const path = `imports/${createId()}${extension}`
    await writeToPath(path, (target) => moveFile(parseFileUrl(file.url), target))
    return { path, fileName: file.fileName }
  },
}
