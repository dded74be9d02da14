import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'

export function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`
}

/** Not percent-encoded, because the audio library does not decode. Stored paths are ASCII. */
export function toFileUrl(path: string): string {
  return `file://${toAbsolutePath(path)}`
}

export function parseFileUrl(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/+/, '/'))
}
