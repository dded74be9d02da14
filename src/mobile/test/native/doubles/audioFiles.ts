import type * as Library from 'react-native-audio-api'
import { readPhoneFile, writePhoneFile } from './fileSystem.ts'
import type { Double } from './phone.ts'

export const BUFFER_DURATION_MS = 100
const MAX_OPEN_FILE_COUNT = 256

/** A finalised audio file is a JSON array with the capture time, or the defect, of each buffer. */
export type RecordedBuffer = number | 'silence' | 'wrong pitch'

/** The library does not percent-decode. */
const toPath = (url: string) => url.replace('file://', '')

export function readBuffers(url: string): RecordedBuffer[] {
  return JSON.parse(readPhoneFile(toPath(url)).toString())
}

export const audioFiles = {
  getAudioDuration: async (url) => (readBuffers(String(url)).length * BUFFER_DURATION_MS) / 1000,
  async concatAudioFiles(inputUrls, outputUrl) {
    if (inputUrls.length > MAX_OPEN_FILE_COUNT) throw new Error('Too many open files')
    if (!outputUrl.endsWith('.m4a')) throw new Error('Unsupported output extension')
    writePhoneFile(toPath(outputUrl), JSON.stringify(inputUrls.flatMap(readBuffers)))
    return outputUrl
  },
} satisfies Double<typeof Library>
