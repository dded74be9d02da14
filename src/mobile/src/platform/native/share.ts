import * as fs from '@dr.pogodin/react-native-fs'
import { createId } from '@tadween/domain/ids.ts'
import Share, { Social } from 'react-native-share'
import type { SharedFile, ShareService } from '#src/platform/services/documents.ts'
import { toAbsolutePath } from './paths.ts'
import { guardWrite } from './storageErrors.ts'

export function createShareService(): ShareService {
  // Android's file provider covers the cache directory and not the documents directory.
  const shareDirectory = `${fs.CachesDirectoryPath}/shared`
  // The receiving app reads a copy after the share sheet closes, so copies stay until the next
  // launch. `unlink` rejects when there are none.
  const cleanup = fs.unlink(shareDirectory).catch(() => {})

  function copyToCache({ path, fileName }: SharedFile): Promise<string> {
    const directory = `${shareDirectory}/${createId()}`
    return guardWrite(async () => {
      await cleanup
      await fs.mkdir(directory)
      await fs.copyFile(toAbsolutePath(path), `${directory}/${fileName}`)
      return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`
    })
  }

  return {
    async shareFile(file) {
      await Share.open({ url: await copyToCache(file), type: file.mediaType, failOnCancel: false })
    },
    async shareText({ subject, text }) {
      await Share.open({ subject, message: text, failOnCancel: false })
    },
    async composeEmail({ subject, body, attachment }) {
      const url = await copyToCache(attachment)
      const draft = { subject, message: body, url, type: attachment.mediaType }
      // iOS appends the URL's extension to `filename`.
      const filename = attachment.fileName.replace(/\.[^.]*$/, '')
      await Share.shareSingle({ ...draft, social: Social.Email, filename }).catch(() =>
        Share.open({ ...draft, failOnCancel: false })
      )
    },
  }
}
